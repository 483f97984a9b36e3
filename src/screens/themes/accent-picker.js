import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ColorSwatch } from '../../components/color-swatch';
import { ColorWheelSheet } from '../../components/color-wheel-sheet';
import { ListRow } from '../../components/list-row';
import { buildTheme } from '../../theme/build-theme';
import { useTheme } from '../../theme/theme-context';
import { SPACING } from '../../theme/tokens';

const PRESET_ACCENTS = {
  teal: '#00a3a3',
  green: '#3f9d2c',
  orange: '#f0780c',
  pink: '#e5398b',
  purple: '#7c4dff',
};

/** accentColor is a hex color, or null for the accent of the theme with themeId. */
export function AccentPicker({ themeId, accentColor, onChange }) {
  const { t } = useTranslation();
  const { colorScheme } = useTheme();
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const themeAccent = buildTheme({ colorScheme, themeId }).colors.accent;
  return (
    <>
      <View role="radiogroup" style={styles.swatches}>
        <ColorSwatch
          color={themeAccent}
          label={t('settings.accent.fromTheme')}
          isSelected={accentColor === null}
          onPress={() => onChange(null)}
        />
        {Object.entries(PRESET_ACCENTS).map(([name, color]) => (
          <ColorSwatch
            key={name}
            color={color}
            label={t(`signatures.color.names.${name}`)}
            isSelected={color === accentColor}
            onPress={() => onChange(color)}
          />
        ))}
      </View>
      <ListRow
        label={t('settings.accent.custom')}
        trailingIcon="eyedropper-variant"
        onPress={() => setIsWheelOpen(true)}
      />
      <ColorWheelSheet
        isOpen={isWheelOpen}
        onClose={() => setIsWheelOpen(false)}
        title={t('settings.accent.title')}
        color={accentColor ?? themeAccent}
        onChange={onChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  swatches: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.sm,
    paddingTop: SPACING.sm,
  },
});
