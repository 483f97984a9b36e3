import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialogs } from './dialog-provider';

/**
 * Asks before the user leaves a screen while hasUnsavedWork. dialogProps replace the default title
 * and message, and onDiscard runs once the user has confirmed. Returns allowLeaving(), to call once
 * the work is saved and before navigating.
 */
export function useDiscardConfirmation(hasUnsavedWork, { onDiscard, ...dialogProps } = {}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { askConfirmation } = useDialogs();
  const isLeavingAllowedRef = useRef(false);

  function confirmDiscard() {
    return askConfirmation({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      cancelLabel: t('common.keepEditing'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
      ...dialogProps,
    });
  }

  usePreventRemove(hasUnsavedWork, async ({ data }) => {
    if (isLeavingAllowedRef.current) {
      navigation.dispatch(data.action);
    } else if (await confirmDiscard()) {
      onDiscard?.();
      navigation.dispatch(data.action);
    }
  });

  return function allowLeaving() {
    isLeavingAllowedRef.current = true;
  };
}
