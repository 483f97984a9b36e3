import { ASCENT, LINE_HEIGHT, measureText } from '../fonts/page-font-metrics';

/** Returns the size in points of the box that holds text. Only "\n" breaks a line. */
export function measurePlacedText(text, fontSize) {
  const lines = text.split('\n');
  return {
    width: Math.max(...lines.map(line => measureText(line, fontSize))),
    height: lines.length * LINE_HEIGHT * fontSize,
  };
}

/** Returns one `{ text, x, y }` run for each line. y is the baseline, from the top of the box. */
export function layoutPlacedText(text, fontSize) {
  return text.split('\n').map((line, index) => ({
    text: line,
    x: 0,
    y: (ASCENT + index * LINE_HEIGHT) * fontSize,
  }));
}
