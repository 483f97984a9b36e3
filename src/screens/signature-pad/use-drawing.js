import { useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

/**
 * Holds the finished strokes of an InkCanvas. The UI thread draws from sharedStrokes and reports
 * each new stroke through onStrokesChange, so React renders once a stroke rather than once a frame.
 */
export function useDrawing(initialStrokes = []) {
  const sharedStrokes = useSharedValue(initialStrokes);
  const [strokes, setStrokes] = useState(initialStrokes);
  const [clearedStrokes, setClearedStrokes] = useState([]);
  const isEmpty = strokes.length === 0;

  function replaceStrokes(nextStrokes) {
    sharedStrokes.set(nextStrokes);
    setStrokes(nextStrokes);
  }

  function clearStrokes() {
    setClearedStrokes(strokes);
    replaceStrokes([]);
  }

  /** Removes the last stroke, or on an empty pad restores what was cleared. */
  function undoChange() {
    if (isEmpty) {
      replaceStrokes(clearedStrokes);
      setClearedStrokes([]);
    } else {
      replaceStrokes(strokes.slice(0, -1));
    }
  }

  return {
    strokes,
    sharedStrokes,
    isEmpty,
    canUndo: !isEmpty || clearedStrokes.length > 0,
    onStrokesChange: setStrokes,
    clearStrokes,
    undoChange,
  };
}
