import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialogs } from '../../components/dialog-provider';
import { useServices } from '../../services/services-context';
import { readSignatures, removeSignature } from '../../storage/signature-repository';

/**
 * Saved signatures are read when they are shown, and are never in the store. signatures is null
 * until loadSignatures, which also resolves with them, has succeeded.
 */
export function useSavedSignatures() {
  const { t } = useTranslation();
  const services = useServices();
  const { askConfirmation, showError } = useDialogs();
  const [signatures, setSignatures] = useState(null);

  const loadSignatures = useCallback(async () => {
    const savedSignatures = await readSignatures(services);
    setSignatures(savedSignatures);
    return savedSignatures;
  }, [services]);

  async function deleteSignature({ id, kind }) {
    const isConfirmed = await askConfirmation({
      title: t(`signatures.saved.deleteTitle.${kind}`),
      message: t('signatures.saved.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await removeSignature(services, id).then(loadSignatures).catch(showError);
    }
  }

  return { signatures, loadSignatures, deleteSignature };
}
