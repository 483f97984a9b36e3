import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useDialogs } from '../../components/dialog-provider';
import { Header, HeaderIconButton } from '../../components/header';
import { useToast } from '../../components/toast-provider';
import { useAuthentication } from '../../components/use-authentication';
import { endGuestSigning } from '../../state/signing-session';

/** Returns leaveSession(), the only way out of guest mode. It authenticates the phone's owner. */
export function useLeaveSession() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const authenticateOwner = useAuthentication();
  return async function leaveSession() {
    if (await authenticateOwner(t('together.leave.prompt'))) {
      await dispatch(endGuestSigning());
    } else {
      showToast(t('together.leave.failed'));
    }
  };
}

export function GuestHeader({ title, right }) {
  const { t } = useTranslation();
  const { askConfirmation } = useDialogs();
  const leaveSession = useLeaveSession();

  async function confirmLeaving() {
    const isConfirmed = await askConfirmation({
      title: t('together.leave.title'),
      message: t('together.leave.message'),
      confirmLabel: t('together.leave.confirm'),
    });
    if (isConfirmed) {
      await leaveSession();
    }
  }

  return (
    <Header
      title={title ?? t('together.title')}
      left={
        <HeaderIconButton
          icon="lock-outline"
          label={t('together.leave.label')}
          onPress={confirmLeaving}
        />
      }
      right={right}
    />
  );
}
