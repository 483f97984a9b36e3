// Skia renders these components in its own React tree, which has none of the app's contexts.
import {
  FilterMode,
  Glyphs,
  Group,
  ImageShader,
  MipmapMode,
  Path,
  Rect,
} from '@shopify/react-native-skia';
import { measureText } from '../fonts/page-font-metrics';
import { getBoxToPageMatrix } from '../page-layout/page-geometry';

const IMAGE_SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.Linear };

/** Converts a matrix of page-layout/matrix.js to Skia's row-major 3 x 3 form. */
export function toSkiaMatrix([a, b, c, d, e, f]) {
  'worklet';
  return [a, c, e, b, d, f, 0, 0, 1];
}

// Glyphs advance by the layout's own metrics, because Skia's advances are rounded by hinting.
function layoutGlyphs({ text, x, y }, font, scale) {
  const glyphIds = font.getGlyphIDs(text);
  const fontSize = font.getSize();
  let glyphX = x / scale;
  return [...text].flatMap((character, index) => {
    const glyph = { id: glyphIds[index], pos: { x: glyphX, y: y / scale } };
    glyphX += measureText(character, fontSize);
    return glyph.id === 0 ? [] : [glyph];
  });
}

function TextShape({ shape, resources: { font } }) {
  const scale = shape.fontSize / font.getSize();
  const glyphs = shape.runs.flatMap(run => (run.text ? layoutGlyphs(run, font, scale) : []));
  return <Glyphs font={font} glyphs={glyphs} color={shape.color} transform={[{ scale }]} />;
}

function PathShape({ shape: { path, color, scaleX, scaleY } }) {
  return <Path path={path} color={color} transform={[{ scaleX }, { scaleY }]} />;
}

// A shader, because Skia's Image ignores mipmaps and so breaks the thin lines of a reduced stamp.
function ImageShape({ shape: { imageId, width, height }, resources: { imagesById } }) {
  const image = imagesById[imageId];
  const rect = { x: 0, y: 0, width, height };
  return image ? (
    <Rect rect={rect}>
      <ImageShader
        image={image}
        rect={rect}
        fit="fill"
        tx="clamp"
        ty="clamp"
        sampling={IMAGE_SAMPLING}
      />
    </Rect>
  ) : null;
}

const COMPONENTS_BY_TYPE = { text: TextShape, path: PathShape, image: ImageShape };

/**
 * Draws a shape of page-layout/placement-shapes.js (or null) in box, inside a Skia Canvas. Text and
 * images need resources: `{ font, imagesById }`.
 */
export function Shape({ shape, box, resources }) {
  if (shape === null) {
    return null;
  }
  const Component = COMPONENTS_BY_TYPE[shape.type];
  // The export clips a field's text to its box.
  const clip = shape.isOverflowing
    ? { x: 0, y: 0, width: box.width, height: box.height }
    : undefined;
  return (
    <Group matrix={toSkiaMatrix(getBoxToPageMatrix(box))} clip={clip}>
      <Component shape={shape} resources={resources} />
    </Group>
  );
}
