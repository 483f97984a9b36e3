import { useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

/**
 * Holds the finished strokes of an InkCanvas. The UI thread draws from sharedStrokes and reports
 * each new stroke through onStrokesChange, so React renders once a stroke rather than once a frame.
 */
export function useDrawing(initialStrokes = []) {
  const sharedStrokes = useSharedValue(initialStrokes);
  const [strokes, setStrokes] = useState(initialStrokes);

  function replaceStrokes(nextStrokes) {
    sharedStrokes.set(nextStrokes);
    setStrokes(nextStrokes);
  }

  return {
    strokes,
    sharedStrokes,
    isEmpty: strokes.length === 0,
    onStrokesChange: setStrokes,
    clearStrokes: () => replaceStrokes([]),
    undoStroke: () => replaceStrokes(strokes.slice(0, -1)),
  };
}
