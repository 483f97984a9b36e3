import { colord } from 'colord';
import memoize from 'lodash/memoize';
import { createEmbeddedFont } from './embedded-font';
import { formatFillColor, formatOperator, formatPath, formatXObject } from './operators';
import { canHelveticaDraw, createStandardFont } from './standard-font';

const formatShapeColor = memoize(color => {
  const { r, g, b } = colord(color).toRgb();
  return formatFillColor([r / 255, g / 255, b / 255]);
});

function paintText({ runs, fontSize, color }, boxHeight, font) {
  const formatRun = ({ text, x, y }) =>
    `1 0 0 1 ${formatOperator('Tm', [x, boxHeight - y])} <${font.encodeText(text)}> Tj`;
  const setup = `${formatShapeColor(color)} /InkfieldFont ${formatOperator('Tf', [fontSize])}`;
  return {
    content: `BT ${setup}\n${runs.map(formatRun).join('\n')}\nET`,
    resources: { Font: { InkfieldFont: font.ref } },
  };
}

function paintPath({ path, scaleX, scaleY, color }, boxHeight) {
  const transform = formatOperator('cm', [scaleX, 0, 0, -scaleY, 0, boxHeight]);
  return { content: `${formatShapeColor(color)} ${transform}\n${formatPath(path)}\nf` };
}

function paintImage({ width, height }, boxHeight, imageRef) {
  return {
    content: formatXObject('Image', [width, 0, 0, height, 0, boxHeight - height]),
    resources: { XObject: { Image: imageRef } },
  };
}

/** Paints the shapes of placement-shapes.js for one output. Call embedFont after the last shape. */
export function createShapePainter(revision, refsByImageId = new Map()) {
  const standardFont = createStandardFont(revision);
  const embeddedFont = createEmbeddedFont(revision);

  /** Returns `{ content, resources }`, with the origin at the bottom left of the shape's box. */
  function paintShape(shape, boxHeight) {
    if (shape.type === 'path') {
      return paintPath(shape, boxHeight);
    }
    if (shape.type === 'image') {
      return paintImage(shape, boxHeight, refsByImageId.get(shape.imageId));
    }
    const runs = shape.runs.map(({ text, x, y }) => ({ text: text.normalize('NFC'), x, y }));
    const font = runs.every(run => canHelveticaDraw(run.text)) ? standardFont : embeddedFont;
    return paintText({ ...shape, runs }, boxHeight, font);
  }

  return { paintShape, embedFont: embeddedFont.embedFont };
}
