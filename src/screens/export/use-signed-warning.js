import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector, useStore } from 'react-redux';
import { useDialogs } from '../../components/dialog-provider';
import { selectHasSignedSource } from '../../state/export-document';

/**
 * Returns confirmExport(), which warns if the open document was already signed, and resolves with
 * whether the export may proceed.
 */
export function useExportConfirmation() {
  const { t } = useTranslation();
  const store = useStore();
  const { askConfirmation } = useDialogs();

  return async function confirmExport() {
    if (!selectHasSignedSource(store.getState())) {
      return true;
    }
    return askConfirmation({
      title: t('export.signedWarning.title'),
      message: t('export.signedWarning.message'),
      confirmLabel: t('common.continue'),
    });
  };
}

/** Warns once isRequested if the PDF was already signed. Returns whether the export may proceed. */
export function useSignedWarning(isRequested, onCancel) {
  const confirmExport = useExportConfirmation();
  const needsWarning = useSelector(state => isRequested && selectHasSignedSource(state));
  const [isConfirmed, setIsConfirmed] = useState(false);

  const showWarning = useEffectEvent(async () => {
    const shouldContinue = await confirmExport();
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
