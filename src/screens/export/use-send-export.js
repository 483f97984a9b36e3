import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useDialogs } from '../../components/dialog-provider';
import { useToast } from '../../components/toast-provider';
import { deliverExport } from '../../state/export-document';

/**
 * Returns sendExport({ channel, fileName }, getStagedExport), which shows the progress of
 * getStagedExport({ signal, onProgress }), explains any failure, and resolves with whether the file
 * was delivered.
 */
export function useSendExport() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { runBusyTask, showError } = useDialogs();
  const showToast = useToast();

  return async function sendExport(destination, getStagedExport) {
    const busyOptions = { title: t('export.preparing'), canCancel: true };
    const stagedExport = await runBusyTask(busyOptions, getStagedExport);
    try {
      if (stagedExport && (await dispatch(deliverExport(stagedExport, destination)))) {
        showToast(t(`export.delivered.${destination.channel}`));
        return true;
      }
    } catch (error) {
      showError(error);
    }
    return false;
  };
}
