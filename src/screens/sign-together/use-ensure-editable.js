import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { useDialogs } from '../../components/dialog-provider';
import { clearSessionSignatures } from '../../model/signing-session';
import { editDraft } from '../../state/draft-slice';
import { selectIsFrozen } from '../../state/signing-session';

/**
 * Returns ensureEditable(), which resolves with whether the open document can be edited. If it is
 * frozen, the user is asked to clear the signatures of its Sign together session.
 */
export function useEnsureEditable() {
  const { t } = useTranslation();
  const store = useStore();
  const { askConfirmation } = useDialogs();

  return useCallback(async () => {
    if (!selectIsFrozen(store.getState())) {
      return true;
    }
    const isConfirmed = await askConfirmation({
      title: t('together.frozen.title'),
      message: t('together.frozen.message'),
      confirmLabel: t('together.frozen.confirm'),
      isDestructive: true,
    });
    return isConfirmed && store.dispatch(editDraft(clearSessionSignatures));
  }, [askConfirmation, store, t]);
}
