import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DocumentViewport } from '../../canvas/document-viewport';
import { DraftOverlay } from '../../canvas/draft-overlay';
import { MIN_TOUCH_TARGET, SPACING } from '../../theme/tokens';
import { PageNavigator } from '../editor/page-navigator';
import { SignerBoxes } from './signer-boxes';

/** The pages with the signers' boxes and no editing tool. children lie over the pages. */
export function SessionViewport({ activeSignerId, children, ...viewportProps }) {
  const { left, right } = useSafeAreaInsets();
  return (
    <DocumentViewport
      testID="session-viewport"
      bottomInset={MIN_TOUCH_TARGET + SPACING.lg}
      style={{ marginLeft: left, marginRight: right }}
      {...viewportProps}
    >
      <DraftOverlay />
      <SignerBoxes activeSignerId={activeSignerId} />
      {children}
      <View style={styles.navigator}>
        <PageNavigator />
      </View>
    </DocumentViewport>
  );
}

const styles = StyleSheet.create({
  navigator: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    bottom: SPACING.sm,
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
});
