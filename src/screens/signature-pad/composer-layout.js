import clamp from 'lodash/clamp';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenContent, ScreenFooter } from '../../components/screen';
import { SPACING } from '../../theme/tokens';

const PAD_HEIGHT_FRACTION = 0.29;
const PAD_HEIGHT_RANGE = [200, 360];
// Below this height, which an open keyboard causes, the bars would leave no room for the input.
const MIN_HEIGHT_FOR_BARS = 240;

/**
 * Puts the pad between leading and children in an upright window, and beside them in a wide one.
 * renderPad receives the pad's style.
 */
export function ComposerLayout({ tabs, leading, renderPad, padHeight, footer, children }) {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [hasRoomForBars, setHasRoomForBars] = useState(true);
  const isSideBySide = width > height;
  const stackedHeight = padHeight ?? clamp(height * PAD_HEIGHT_FRACTION, ...PAD_HEIGHT_RANGE);
  const sideMargins = {
    marginLeft: insets.left + SPACING.lg,
    marginBottom: Math.max(insets.bottom, SPACING.sm) + SPACING.sm,
  };
  return (
    <View
      style={styles.row}
      onLayout={event => setHasRoomForBars(event.nativeEvent.layout.height >= MIN_HEIGHT_FOR_BARS)}
    >
      {isSideBySide && renderPad([styles.sidePad, sideMargins])}
      <SafeAreaInsetsContext value={isSideBySide ? { ...insets, left: 0 } : insets}>
        <View style={styles.column}>
          {hasRoomForBars && tabs}
          <ScreenContent>
            {leading}
            {!isSideBySide && renderPad({ height: stackedHeight })}
            {children}
          </ScreenContent>
          {hasRoomForBars && <ScreenFooter>{footer}</ScreenFooter>}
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
