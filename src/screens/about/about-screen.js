import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/app-text';
import { useDialogs } from '../../components/dialog-provider';
import { Header } from '../../components/header';
import { Icon } from '../../components/icon';
import { IconTile } from '../../components/icon-tile';
import { LinkRow } from '../../components/link-row';
import { ListGroup } from '../../components/list-group';
import { ListRow } from '../../components/list-row';
import { Screen, ScreenContent } from '../../components/screen';
import { SUPPORT_EMAIL } from '../../config';
import { useServices } from '../../services/services-context';
import { createThemedStyles } from '../../theme/theme-context';
import { RADIUS, SPACING } from '../../theme/tokens';

const STATEMENT_ICONS = {
  privacy: 'shield-lock-outline',
  signatures: 'draw',
  taxForms: 'bank-outline',
};

function buildSupportMailUrl({ subject, body }) {
  return `mailto:${SUPPORT_EMAIL}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`;
}

export function AboutScreen({ navigation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { deviceInfo, mailComposer } = useServices();
  const { showAlert } = useDialogs();
  const version = deviceInfo.getAppVersion();

  async function contactSupport() {
    const body = `\r\n\r\nInkfield ${version}, ${deviceInfo.getSystemVersion()}`;
    const isMailOpen = await mailComposer.openMailUrl(
      buildSupportMailUrl({ subject: t('settings.about.mailSubject'), body }),
    );
    if (!isMailOpen) {
      showAlert({
        title: t('settings.about.noMailTitle'),
        message: t('settings.about.noMailMessage', { address: SUPPORT_EMAIL }),
      });
    }
  }

  return (
    <Screen testID="about-screen">
      <Header title={t('settings.about.title')} />
      <ScreenContent>
        <View style={styles.identity}>
          <View style={styles.appIcon}>
            <Icon name="fountain-pen-tip" size={44} color="headerAccent" />
          </View>
          <AppText variant="title">Inkfield</AppText>
          <AppText variant="detail" color="textSecondary">
            {t('settings.about.version', { version })}
          </AppText>
        </View>
        <ListGroup>
          <LinkRow
            icon="email-outline"
            label={t('settings.about.contactSupport')}
            onPress={contactSupport}
          />
          <LinkRow
            icon="license"
            label={t('settings.about.licenses')}
            onPress={() => navigation.navigate('Licenses')}
          />
        </ListGroup>
        <ListGroup>
          {Object.entries(STATEMENT_ICONS).map(([topic, icon]) => (
            <ListRow
              key={topic}
              leading={<IconTile name={icon} />}
              label={t(`settings.about.${topic}.title`)}
              labelWeight="semibold"
              description={t(`settings.about.${topic}.text`)}
            />
          ))}
        </ListGroup>
      </ScreenContent>
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  identity: { alignItems: 'center', paddingVertical: SPACING.sm },
  appIcon: {
    padding: SPACING.lg,
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.header,
  },
}));
