import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { DocumentViewport } from '../../canvas/document-viewport';
import { useViewport } from '../../canvas/viewport-context';
import { selectSelectedPlacement } from '../../state/editor-selectors';
import { selectActiveTool, selectRevealRequest, viewportMoved } from '../../state/editor-slice';
import { analyzePage, findPageRules } from '../../state/page-analysis';
import { MIN_TOUCH_TARGET, SPACING } from '../../theme/tokens';
import { SignerBoxes } from '../sign-together/signer-boxes';
import { EditorOverlay } from './editor-overlay';
import { FloatingControls } from './floating-controls';
import { PageTextInput } from './page-text-input';
import { SelectionControls } from './selection-controls';
import { SignHereTags } from './sign-here-tags';
import { useChoiceSheet } from './use-choice-sheet';
import { usePageTouches } from './use-page-touches';

// Pages that only scroll past are not analyzed.
const ANALYSIS_DELAY_MS = 250;

/** Finds the labels and signature lines of the mounted pages and, if needsRules, their rules. */
function usePageAnalysis(needsRules) {
  const dispatch = useDispatch();
  const { mountedFrames } = useViewport();
  useEffect(() => {
    const timer = setTimeout(() => {
      for (const { page } of mountedFrames) {
        dispatch(analyzePage(page.id));
        if (needsRules) {
          dispatch(findPageRules(page.id));
        }
      }
    }, ANALYSIS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [dispatch, mountedFrames, needsRules]);
}

/** children lie over the pages but under the selection, whose handles must stay within reach. */
function EditingLayers({ focus, onSign, children }) {
  const selectedPlacement = useSelector(selectSelectedPlacement);
  const hasActiveTool = useSelector(selectActiveTool) !== null;
  const dragResult = useSharedValue(null);
  usePageAnalysis(hasActiveTool || Boolean(selectedPlacement));

  return (
    <>
      <EditorOverlay focus={focus} selectedPlacement={selectedPlacement} dragResult={dragResult} />
      <SignerBoxes />
      {!hasActiveTool && <SignHereTags onSign={onSign} />}
      {focus && <PageTextInput focus={focus} />}
      {children}
      {selectedPlacement && (
        <SelectionControls
          key={selectedPlacement.id}
          placement={selectedPlacement}
          dragResult={dragResult}
        />
      )}
    </>
  );
}

/**
 * The pages, and everything that the user does on them. onSign receives a signature line. children
 * are bars. They lie over the top of the pages, which therefore stay still when a bar comes or goes.
 */
export function EditorCanvas({ focus, onSign, children }) {
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const revealRequest = useSelector(selectRevealRequest);
  const { openChoices, choiceSheet } = useChoiceSheet();
  const touchHandlers = usePageTouches({ onChoose: openChoices, onSign });
  const controlsBottom = Math.max(insets.bottom, SPACING.lg);
  const [barsHeight, setBarsHeight] = useState(0);

  function handleBarsLayout({ nativeEvent: { layout } }) {
    // A screen that another one covers can be laid out with no size.
    if (layout.width > 0) {
      setBarsHeight(layout.height);
    }
  }

  return (
    <View style={styles.container}>
      <View onLayout={handleBarsLayout} style={styles.bars} testID="editor-bars">
        {children}
      </View>
      <DocumentViewport
        topInset={barsHeight}
        bottomInset={controlsBottom + MIN_TOUCH_TARGET + SPACING.sm}
        revealRequest={revealRequest}
        onSettle={center => dispatch(viewportMoved(center))}
        style={{ marginLeft: insets.left, marginRight: insets.right }}
        testID="editor-viewport"
        {...touchHandlers}
      >
        <EditingLayers focus={focus} onSign={onSign}>
          {!focus && <FloatingControls bottom={controlsBottom} />}
        </EditingLayers>
      </DocumentViewport>
      {choiceSheet}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, zIndex: 0 },
  bars: { position: 'absolute', left: 0, top: 0, right: 0, zIndex: 1 },
});
