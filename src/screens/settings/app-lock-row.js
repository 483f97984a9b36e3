import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useDialogs } from '../../components/dialog-provider';
import { IconTile } from '../../components/icon-tile';
import { SwitchRow } from '../../components/switch-row';
import { useAuthentication } from '../../components/use-authentication';
import { useSettingsUpdate } from '../../components/use-settings-update';
import { useServices } from '../../services/services-context';
import { selectSettings } from '../../state/settings-slice';

export function AppLockRow() {
  const { t } = useTranslation();
  const { authenticator } = useServices();
  const { showAlert } = useDialogs();
  const authenticateOwner = useAuthentication();
  const saveSettings = useSettingsUpdate();
  const { isAppLockEnabled } = useSelector(selectSettings);

  async function setAppLock(isEnabled) {
    const { hasDeviceLock } = await authenticator.getCapabilities();
    if (isEnabled && !hasDeviceLock) {
      showAlert({
        title: t('settings.lock.unavailableTitle'),
        message: t('settings.lock.unavailableMessage'),
      });
    } else if (
      await authenticateOwner(
        t(isEnabled ? 'settings.lock.enablePrompt' : 'settings.lock.disablePrompt'),
      )
    ) {
      saveSettings({ isAppLockEnabled: isEnabled });
    }
  }

  return (
    <SwitchRow
      leading={<IconTile name="lock-outline" />}
      label={t('settings.lock.label')}
      description={t('settings.lock.description')}
      isOn={isAppLockEnabled}
      onChange={setAppLock}
    />
  );
}
