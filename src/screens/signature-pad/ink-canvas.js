import { Canvas, Group, Line, Path } from '@shopify/react-native-skia';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp, useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { toSkiaMatrix } from '../../canvas/shape';
import { formatOutlines, outlineStrokes, PATH_UNITS_PER_PAD_UNIT } from '../../model/ink-outline';
import { extendStroke } from '../../model/ink-strokes';
import { invertMatrix, transformPoint } from '../../page-layout/matrix';
import { useTheme } from '../../theme/theme-context';
import { computePadLayout, PAD_MARGIN } from './pad-geometry';

const PATH_TO_PAD_TRANSFORM = [{ scale: 1 / PATH_UNITS_PER_PAD_UNIT }];

function buildInkPath(strokes, ink) {
  'worklet';
  // The leading move keeps the path data valid while there is no stroke.
  return `M0 0${formatOutlines(outlineStrokes(strokes, ink), { x: 0, y: 0 })}`;
}

function createInkGesture({ activeStroke, sharedStrokes, onStrokesChange, size, viewToPad }) {
  function addTouch({ x, y }) {
    'worklet';
    const point = transformPoint(viewToPad, {
      x: clamp(x, PAD_MARGIN, size.width - PAD_MARGIN),
      y: clamp(y, PAD_MARGIN, size.height - PAD_MARGIN),
    });
    activeStroke.set(extendStroke(activeStroke.get(), { ...point, timeMs: Date.now() }));
  }

  // Also runs for a tap, which never activates the pan, and for a cancelled touch.
  function finishStroke() {
    'worklet';
    if (activeStroke.get().length > 0) {
      const strokes = sharedStrokes.get().concat([activeStroke.get()]);
      sharedStrokes.set(strokes);
      activeStroke.set([]);
      scheduleOnRN(onStrokesChange, strokes);
    }
  }

  return Gesture.Pan()
    .withTestId('ink-gesture')
    .minDistance(0)
    .maxPointers(1)
    .onBegin(addTouch)
    .onUpdate(addTouch)
    .onFinalize(finishStroke);
}

/** A drawing surface that fills its parent. drawing is the result of useDrawing. */
export function InkCanvas({ drawing, ink, isRotated = false }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { strokes, sharedStrokes, onStrokesChange } = drawing;
  const [size, setSize] = useState({ width: 0, height: 0 });
  const activeStroke = useSharedValue([]);
  const finishedPath = useDerivedValue(() => buildInkPath(sharedStrokes.get(), ink));
  const activePath = useDerivedValue(() => buildInkPath([activeStroke.get()], ink));

  const { padToView, ruleStart, ruleEnd } = computePadLayout({ size, strokes, isRotated });
  const viewToPad = invertMatrix(padToView);
  const gesture = createInkGesture({
    activeStroke,
    sharedStrokes,
    onStrokesChange,
    size,
    viewToPad,
  });

  function handleLayout({ nativeEvent: { layout } }) {
    setSize({ width: layout.width, height: layout.height });
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={t('signatures.pad.canvasLabel')}
        testID="ink-canvas"
        collapsable={false}
        onLayout={handleLayout}
        style={styles.fill}
      >
        <Canvas style={styles.fill}>
          <Group matrix={toSkiaMatrix(padToView)}>
            <Line p1={ruleStart} p2={ruleEnd} color={colors.paperRule} strokeWidth={1} />
            <Group transform={PATH_TO_PAD_TRANSFORM} color={ink.color}>
              <Path path={finishedPath} />
              <Path path={activePath} />
            </Group>
          </Group>
        </Canvas>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
