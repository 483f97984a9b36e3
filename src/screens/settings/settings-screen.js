import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { ProBadge } from '../../components/badge';
import { Header } from '../../components/header';
import { LinkRow } from '../../components/link-row';
import { ListGroup, SectionTitle } from '../../components/list-group';
import { ListRow } from '../../components/list-row';
import { Screen, ScreenContent } from '../../components/screen';
import { SegmentedControl } from '../../components/segmented-control';
import { useSettingsUpdate } from '../../components/use-settings-update';
import { LANGUAGES } from '../../i18n/create-i18n';
import { selectIsProOwned } from '../../state/entitlement-slice';
import { selectSettings } from '../../state/settings-slice';
import { AppLockRow } from './app-lock-row';
import { useEraseAllData } from './use-erase-all-data';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const isProOwned = useSelector(selectIsProOwned);
  const eraseAllData = useEraseAllData();
  const proBadge = !isProOwned && <ProBadge />;
  return (
    <Screen testID="settings-screen">
      <Header title={t('settings.title')} />
      <ScreenContent>
        <ListGroup>
          <LinkRow
            icon="fountain-pen-tip"
            label={t('pro.title')}
            description={t(isProOwned ? 'settings.proOwned' : 'pro.subtitle')}
            onPress={() => navigation.navigate('Pro')}
          />
          <LinkRow
            icon="draw"
            label={t('settings.savedSignatures')}
            onPress={() => navigation.navigate('SavedSignatures')}
          />
          <AppLockRow />
        </ListGroup>
        <SettingChoice name="language" values={LANGUAGES} />
        <SettingChoice name="colorScheme" values={['light', 'dark']} />
        <ListGroup>
          <LinkRow
            icon="palette-outline"
            label={t('settings.colorTheme')}
            badge={proBadge}
            onPress={() => navigation.navigate('Themes')}
          />
          <LinkRow
            icon="brush"
            label={t('pro.features.inkStyles.label')}
            badge={proBadge}
            onPress={() => navigation.navigate('InkStyles')}
          />
        </ListGroup>
        <ListGroup title={t('settings.appSection')} footnote={t('settings.noBackup')}>
          <LinkRow label={t('settings.about.title')} onPress={() => navigation.navigate('About')} />
          <ListRow
            label={t('settings.erase.label')}
            trailingIcon="trash-can-outline"
            isDestructive
            onPress={eraseAllData}
          />
        </ListGroup>
      </ScreenContent>
    </Screen>
  );
}

/** Chooses a setting among values, or 'system' to follow the device. */
function SettingChoice({ name, values }) {
  const { t } = useTranslation();
  const settings = useSelector(selectSettings);
  const saveSettings = useSettingsUpdate();
  const label = t(`settings.${name}.label`);
  const options = ['system', ...values].map(value => ({
    value,
    label: t(`settings.${name}.${value}`),
  }));
  return (
    <>
      <SectionTitle>{label}</SectionTitle>
      <SegmentedControl
        label={label}
        options={options}
        value={settings[name]}
        onChange={value => saveSettings({ [name]: value })}
      />
    </>
  );
}
