import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { AppText } from '../../components/app-text';
import { Button } from '../../components/button';
import { Icon } from '../../components/icon';
import { ScreenContent, ScreenFooter } from '../../components/screen';
import { useAuthentication } from '../../components/use-authentication';
import { useBackHandler } from '../../components/use-back-handler';
import { appUnlocked } from '../../state/lock-slice';
import { createThemedStyles } from '../../theme/theme-context';
import { RADIUS, SPACING } from '../../theme/tokens';

export function LockPrompt() {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const authenticateOwner = useAuthentication();
  const [isPrompting, setIsPrompting] = useState(true);

  async function unlockApp(options) {
    setIsPrompting(true);
    try {
      if (await authenticateOwner(t('settings.lock.prompt'), options)) {
        dispatch(appUnlocked());
      }
    } finally {
      setIsPrompting(false);
    }
  }

  const unlockOnMount = useEffectEvent(unlockApp);
  useEffect(() => {
    Keyboard.dismiss();
    unlockOnMount();
  }, []);

  // Back must not navigate the screens behind the lock.
  useBackHandler(true, () => BackHandler.exitApp());

  return (
    <>
      <ScreenContent contentStyle={styles.content}>
        <View style={styles.iconCircle}>
          <Icon name="lock-outline" size={48} color="headerAccent" />
        </View>
        <AppText role="heading" variant="display" color="onHeader" align="center">
          {t('settings.lock.title')}
        </AppText>
        <AppText variant="detail" color="onHeaderSecondary" align="center">
          {t('settings.lock.message')}
        </AppText>
      </ScreenContent>
      <ScreenFooter>
        <Button
          variant="onHeader"
          label={t('settings.lock.unlock')}
          isBusy={isPrompting}
          onPress={() => unlockApp()}
        />
        <Button
          variant="textOnHeader"
          label={t('settings.lock.usePasscode')}
          isDisabled={isPrompting}
          onPress={() => unlockApp({ prefersPasscode: true })}
        />
      </ScreenFooter>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: { alignItems: 'center', justifyContent: 'center' },
  iconCircle: {
    padding: SPACING.xl,
    marginTop: SPACING.xl,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.headerSurface,
  },
}));
