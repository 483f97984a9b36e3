import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ColorPicker from 'react-native-wheel-color-picker';
import { INK_COLORS } from '../model/placements';
import { SPACING } from '../theme/tokens';
import { Button } from './button';
import { ColorSwatch } from './color-swatch';
import { Sheet } from './sheet';

// The presets are also the screen-reader alternative to the wheel.
const PRESET_COLORS = {
  red: '#c62828',
  orange: '#c25400',
  green: '#17693b',
  teal: '#00717d',
  purple: '#6a2fb5',
  pink: '#b8236b',
};

/** Calls onChange with '#rrggbb' each time the user chooses a color. */
export function ColorWheelSheet({ isOpen, onClose, title, color, onChange }) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title} isContentPanEnabled={false}>
      <ColorChooser color={color} onChange={onChange} onClose={onClose} />
    </Sheet>
  );
}

function ColorChooser({ color, onChange, onClose }) {
  const { t } = useTranslation();
  // At the brightness of black, every point of the wheel would be black.
  const [wheelColor, setWheelColor] = useState(
    color === INK_COLORS.black ? INK_COLORS.blue : color,
  );
  // The picker also reports a color after its layout and after a change of its color prop.
  const isDraggingRef = useRef(false);

  function handleWheelChange(nextColor) {
    if (isDraggingRef.current) {
      isDraggingRef.current = false;
      onChange(nextColor);
    }
  }

  function choosePreset(presetColor) {
    isDraggingRef.current = false;
    setWheelColor(presetColor);
    onChange(presetColor);
  }

  return (
    <View style={styles.chooser}>
      <View aria-hidden testID="color-wheel" style={[styles.column, styles.wheel]}>
        <ColorPicker
          color={wheelColor}
          onInteractionStart={() => (isDraggingRef.current = true)}
          onColorChangeComplete={handleWheelChange}
          thumbSize={32}
          sliderSize={32}
          swatches={false}
          noSnap
          useNativeLayout
        />
      </View>
      <View style={styles.column}>
        <View role="radiogroup" style={styles.presets}>
          {Object.entries(PRESET_COLORS).map(([name, presetColor]) => (
            <ColorSwatch
              key={name}
              color={presetColor}
              label={t(`signatures.color.names.${name}`)}
              isSelected={presetColor === color}
              onPress={() => choosePreset(presetColor)}
            />
          ))}
        </View>
        <Button label={t('common.done')} onPress={onClose} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chooser: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.lg },
  column: { flexGrow: 1, flexBasis: 270, gap: SPACING.md },
  wheel: { height: 240 },
  presets: { flexDirection: 'row', justifyContent: 'space-between' },
});
