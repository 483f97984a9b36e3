import clamp from 'lodash/clamp';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenContent, ScreenFooter } from '../../components/screen';
import { SPACING } from '../../theme/tokens';

const PAD_HEIGHT_FRACTION = 0.29;
const PAD_HEIGHT_RANGE = [200, 360];

/**
 * Puts the pad between leading and children in an upright window, and beside them in a wide one.
 * renderPad receives the pad's style.
 */
export function ComposerLayout({ tabs, leading, renderPad, padHeight, footer, children }) {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isSideBySide = width > height;
  const stackedHeight = padHeight ?? clamp(height * PAD_HEIGHT_FRACTION, ...PAD_HEIGHT_RANGE);
  const sideMargins = {
    marginLeft: insets.left + SPACING.lg,
    marginBottom: Math.max(insets.bottom, SPACING.sm) + SPACING.sm,
  };
  return (
    <View style={styles.row}>
      {isSideBySide && renderPad([styles.sidePad, sideMargins])}
      <SafeAreaInsetsContext value={isSideBySide ? { ...insets, left: 0 } : insets}>
        <View style={styles.column}>
          {tabs}
          <ScreenContent>
            {leading}
            {!isSideBySide && renderPad({ height: stackedHeight })}
            {children}
          </ScreenContent>
          <ScreenFooter>{footer}</ScreenFooter>
        </View>
      </SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
  sidePad: { flex: 1.1, marginTop: SPACING.lg, marginRight: SPACING.sm },
});
