import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useDialogs } from '../../components/dialog-provider';
import { useToast } from '../../components/toast-provider';
import { useProGate } from '../../components/use-pro-gate';
import { useServices } from '../../services/services-context';
import { placeStamp } from '../../state/place-stamp';
import { readStamps, removeStamp, saveStamp } from '../../storage/stamp-repository';
import { useEnsureEditable } from '../sign-together/use-ensure-editable';

/** Returns the saved stamps and the actions on them. Placing one returns to the editor. */
export function useStamps() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const services = useServices();
  const { askConfirmation, runBusyTask, showError } = useDialogs();
  const showToast = useToast();
  const checkProGate = useProGate();
  const ensureEditable = useEnsureEditable();
  const [stamps, setStamps] = useState(() => readStamps(services));

  async function placeIfAllowed(getStamp) {
    if (checkProGate({ feature: 'stamps' }) && (await ensureEditable())) {
      await runBusyTask({ title: t('stamps.placing') }, async () => {
        await dispatch(placeStamp(await getStamp()));
        showToast(t('stamps.placed'));
        navigation.goBack();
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
      await removeStamp(services, stamp.id).then(() => showToast(t('stamps.deleted')), showError);
      setStamps(readStamps(services));
    }
  }

  return {
    stamps,
    placeSavedStamp: stamp => placeIfAllowed(() => stamp),
    saveAndPlaceDesign: design => placeIfAllowed(() => saveStamp(services, design)),
    deleteStamp,
  };
}
