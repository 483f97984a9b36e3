import range from 'lodash/range';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { INK_COLORS } from '../model/placements';
import { useTheme } from '../theme/theme-context';
import { ColorSwatch, SWATCH_SIZE } from './color-swatch';
import { ColorWheelSheet } from './color-wheel-sheet';

const HUES = range(0, 360, 20);
const HUE_WEDGE_PATH = 'M0 0 L-0.25 -1.2 L0.25 -1.2 Z';

/** Black, blue and a custom color from the wheel. Colors are '#rrggbb'. */
export function ColorSwatches({ color, onChange }) {
  const { t } = useTranslation();
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const isCustom = !Object.values(INK_COLORS).includes(color);
  return (
    <View role="radiogroup" aria-label={t('signatures.color.title')} style={styles.row}>
      {Object.entries(INK_COLORS).map(([name, inkColor]) => (
        <ColorSwatch
          key={name}
          color={inkColor}
          label={t(`signatures.color.names.${name}`)}
          isSelected={inkColor === color}
          onPress={() => onChange(inkColor)}
        />
      ))}
      <ColorSwatch
        label={t('signatures.color.custom')}
        isSelected={isCustom}
        onPress={() => setIsWheelOpen(true)}
      >
        <HueWheelIcon centerColor={isCustom ? color : null} />
      </ColorSwatch>
      <ColorWheelSheet
        isOpen={isWheelOpen}
        onClose={() => setIsWheelOpen(false)}
        title={t('signatures.color.title')}
        color={color}
        onChange={onChange}
      />
    </View>
  );
}

function HueWheelIcon({ centerColor }) {
  const { colors } = useTheme();
  return (
    <Svg width={SWATCH_SIZE} height={SWATCH_SIZE} viewBox="-1 -1 2 2">
      {HUES.map(hue => (
        <Path
          key={hue}
          d={HUE_WEDGE_PATH}
          fill={`hsl(${hue}, 90%, 52%)`}
          transform={`rotate(${hue})`}
        />
      ))}
      {centerColor && (
        <Circle r={0.62} fill={centerColor} stroke={colors.paper} strokeWidth={0.1} />
      )}
    </Svg>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
