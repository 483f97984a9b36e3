import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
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

/** startSession starts or resumes the open draft's session, in place of the current screen. */
export function useStartSession() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const { showError } = useDialogs();
  const checkSessionGate = useSessionGate();
  const [isStarting, setIsStarting] = useState(false);

  async function startSession() {
    if (!checkSessionGate()) {
      return;
    }
    setIsStarting(true);
    try {
      await dispatch(startGuestSigning());
      navigation.replace('GuestSigning');
      // This also replaces any toast of the owner's that still offers an action.
      showToast(t('together.boxes.started'));
    } catch (error) {
      setIsStarting(false);
      showError(error);
    }
  }

  return { isStarting, startSession };
}
