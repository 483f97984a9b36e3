import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useDialogs } from '../../components/dialog-provider';
import { useRestartApp } from '../../components/restart-context';
import { useServices } from '../../services/services-context';
import { discardUnsavedDrafts } from '../../state/autosave';
import { eraseAllData } from '../../storage/erase-all-data';

/** Returns a function that asks for confirmation, erases all stored data and restarts the app. */
export function useEraseAllData() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const services = useServices();
  const restartApp = useRestartApp();
  const { askConfirmation, runBusyTask, showError } = useDialogs();

  return async function confirmErasure() {
    const isConfirmed = await askConfirmation({
      title: t('settings.erase.title'),
      message: t('settings.erase.message'),
      confirmLabel: t('settings.erase.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await runBusyTask({ title: t('settings.erase.busy') }, async () => {
        await dispatch(discardUnsavedDrafts());
        // A failure leaves part of the data erased, so the app restarts after that message too.
        await eraseAllData(services).catch(showError);
        restartApp();
      });
    }
  };
}
