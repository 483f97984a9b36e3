import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useDialogs } from '../../components/dialog-provider';
import { selectHasSignedSource } from '../../state/export-document';

/** Warns once isRequested if the PDF was already signed. Returns whether the export may proceed. */
export function useSignedWarning(isRequested, onCancel) {
  const { t } = useTranslation();
  const { askConfirmation } = useDialogs();
  const needsWarning = useSelector(state => isRequested && selectHasSignedSource(state));
  const [isConfirmed, setIsConfirmed] = useState(false);

  const showWarning = useEffectEvent(async () => {
    const shouldContinue = await askConfirmation({
      title: t('export.signedWarning.title'),
      message: t('export.signedWarning.message'),
      confirmLabel: t('common.continue'),
    });
    setIsConfirmed(shouldContinue);
    if (!shouldContinue) {
      onCancel();
    }
  });

  useEffect(() => {
    if (!needsWarning) {
      return undefined;
    }
    showWarning();
    return () => setIsConfirmed(false);
  }, [needsWarning]);

  return isRequested && (!needsWarning || isConfirmed);
}
