import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useDialogs } from '../../components/dialog-provider';
import { useToast } from '../../components/toast-provider';
import { useProGate } from '../../components/use-pro-gate';
import {
  selectIsSessionCounted,
  SIGN_TOGETHER_REQUEST,
  startGuestSigning,
} from '../../state/signing-session';

/** Returns checkSessionGate(). A session in which someone has signed can always be finished. */
export function useSessionGate() {
  const isCounted = useSelector(selectIsSessionCounted);
  const checkProGate = useProGate();
  return () => isCounted || checkProGate(SIGN_TOGETHER_REQUEST);
}

/** Returns startSession(), which replaces the current screen with the open draft's session. */
export function useStartSession() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const { runBusyTask } = useDialogs();
  const checkSessionGate = useSessionGate();

  async function enterGuestMode() {
    await dispatch(startGuestSigning());
    navigation.replace('GuestSigning');
    // This also replaces any toast of the owner's that still offers an action.
    showToast(t('together.boxes.started'));
  }

  return function startSession() {
    if (checkSessionGate()) {
      // The busy dialog blocks Back, and any edit that the save would miss.
      runBusyTask({ title: t('together.title') }, enterGuestMode);
    }
  };
}
