import { BlendMode } from '@shopify/react-native-skia';
import { renderImage } from './render-surface';
import { getImageSize } from './skia-images';

function blendShiftedCopies(image, blendMode, { x, y }) {
  return renderImage(getImageSize(image), (canvas, paint) => {
    paint.setBlendMode(blendMode);
    canvas.drawImage(image, 0, 0);
    canvas.drawImage(image, x, y, paint);
    canvas.drawImage(image, -x, -y, paint);
  });
}

/**
 * Returns image without its dark strokes thinner than 2 × radius: a dilation and then an erosion.
 * On a raster surface, shifted copies are several times faster than Skia's morphology filters.
 */
export function removeDarkStrokes(image, radius) {
  let result = image;
  for (const blendMode of [BlendMode.Lighten, BlendMode.Darken]) {
    for (let reach = 0; reach < radius; reach = 2 * reach + 1) {
      const shift = Math.min(reach + 1, radius - reach);
      const rowResult = blendShiftedCopies(result, blendMode, { x: shift, y: 0 });
      if (result !== image) {
        result.dispose();
      }
      result = blendShiftedCopies(rowResult, blendMode, { x: 0, y: shift });
      rowResult.dispose();
    }
  }
  return result;
}

/**
 * Returns image with its transparent areas filled: by the colors that lie at one of distances, in
 * pixels and nearest first, or else by fallbackColor, `[red, green, blue]` from 0 to 1.
 */
export function extendColors(image, { distances, fallbackColor }) {
  return renderImage(getImageSize(image), (canvas, paint) => {
    paint.setBlendMode(BlendMode.DstOver);
    canvas.drawImage(image, 0, 0);
    for (const shift of distances.flatMap(distance => [distance, -distance])) {
      canvas.drawImage(image, shift, 0, paint);
      canvas.drawImage(image, 0, shift, paint);
    }
    canvas.drawColor(Float32Array.of(...fallbackColor, 1), BlendMode.DstOver);
  });
}
