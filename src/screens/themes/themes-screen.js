import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/button';
import { Header } from '../../components/header';
import { ListGroup } from '../../components/list-group';
import { Notice } from '../../components/notice';
import { Screen, ScreenContent, ScreenFooter } from '../../components/screen';
import { useToast } from '../../components/toast-provider';
import { useProGate } from '../../components/use-pro-gate';
import { useSettingsUpdate } from '../../components/use-settings-update';
import { selectCanUseFeature } from '../../state/entitlement-slice';
import { selectSavedThemeChoice, themePreviewChanged } from '../../state/theme-preview-slice';
import { COLOR_THEMES } from '../../theme/color-themes';
import { SPACING } from '../../theme/tokens';
import { AccentPicker } from './accent-picker';
import { ThemeSample } from './theme-sample';
import { ThemeTile } from './theme-tile';

export function ThemesScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const checkProGate = useProGate();
  const saveSettings = useSettingsUpdate();
  const canKeepTheme = useSelector(state => selectCanUseFeature(state, { feature: 'themes' }));
  const savedChoice = useSelector(selectSavedThemeChoice);
  const [themeId, setThemeId] = useState(savedChoice.themeId);
  const [accentColor, setAccentColor] = useState(savedChoice.accentColor);
  const isChanged = themeId !== savedChoice.themeId || accentColor !== savedChoice.accentColor;

  useFocusEffect(
    useCallback(() => {
      dispatch(themePreviewChanged({ themeId, accentColor }));
      return () => dispatch(themePreviewChanged(null));
    }, [dispatch, themeId, accentColor]),
  );

  function keepTheme() {
    if (checkProGate({ feature: 'themes' }) && saveSettings({ themeId, accentColor })) {
      showToast(t('settings.themeSaved'));
      navigation.goBack();
    }
  }

  return (
    <Screen testID="themes-screen">
      <Header title={t('settings.colorTheme')} />
      <ScreenContent>
        <ListGroup title={t('settings.theme')}>
          <View role="radiogroup" style={styles.tiles}>
            {Object.keys(COLOR_THEMES).map(id => (
              <ThemeTile
                key={id}
                themeId={id}
                isSelected={id === themeId}
                onPress={() => setThemeId(id)}
              />
            ))}
          </View>
        </ListGroup>
        <ListGroup title={t('settings.accent.title')} footnote={t('settings.accent.footnote')}>
          <AccentPicker themeId={themeId} accentColor={accentColor} onChange={setAccentColor} />
        </ListGroup>
        <ThemeSample />
        {!canKeepTheme && <Notice icon="eye-outline" message={t('settings.themePreview')} />}
      </ScreenContent>
      <ScreenFooter>
        <Button
          label={t(canKeepTheme ? 'common.save' : 'settings.keepWithPro')}
          isDisabled={!isChanged}
          onPress={keepTheme}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', paddingHorizontal: SPACING.sm, paddingVertical: SPACING.md },
});
