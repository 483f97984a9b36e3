import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useDialogs } from '../../components/dialog-provider';
import { useToast } from '../../components/toast-provider';
import { useProGate } from '../../components/use-pro-gate';
import { useServices } from '../../services/services-context';
import { placeStamp } from '../../state/place-stamp';
import { readStamps, removeStamp, saveStamp } from '../../storage/stamp-repository';
import { useEnsureEditable } from '../sign-together/use-ensure-editable';

/** Returns the saved stamps, which are null while they load, and the actions on them. */
export function useStamps({ onPlaced }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const services = useServices();
  const { askConfirmation, runBusyTask, showError } = useDialogs();
  const showToast = useToast();
  const checkProGate = useProGate();
  const ensureEditable = useEnsureEditable();
  const [stamps, setStamps] = useState(null);

  useEffect(() => {
    readStamps(services).then(setStamps, error => {
      setStamps([]);
      showError(error);
    });
  }, [services, showError]);

  async function placeIfAllowed(getStamp) {
    if (checkProGate({ feature: 'stamps' }) && (await ensureEditable())) {
      await runBusyTask({ title: t('stamps.placing') }, async () => {
        await dispatch(placeStamp(await getStamp()));
        showToast(t('stamps.placed'));
        onPlaced();
      });
    }
  }

  async function deleteStamp(stamp) {
    const isConfirmed = await askConfirmation({
      title: t('stamps.delete.title'),
      message: t('stamps.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await removeStamp(services, stamp.id).then(() => {
        setStamps(stamps.filter(({ id }) => id !== stamp.id));
        showToast(t('stamps.deleted'));
      }, showError);
    }
  }

  return {
    stamps,
    placeSavedStamp: stamp => placeIfAllowed(() => stamp),
    saveAndPlaceDesign: design => placeIfAllowed(() => saveStamp(services, design)),
    deleteStamp,
  };
}
