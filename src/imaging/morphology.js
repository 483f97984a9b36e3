import { BlendMode, Skia } from '@shopify/react-native-skia';
import { renderImage } from './render-surface';
import { blurImage, getImageSize } from './skia-images';
import { runInSkiaScope } from './skia-scope';

// A color matrix acts on unpremultiplied color, so raising alpha keeps a faint pixel's full color.
const RAISE_ALPHA_MATRIX = [1, 0, 0, 0, 0, 0, 1, 0, 0, 0, 0, 0, 1, 0, 0, 0, 0, 0, 10, -0.5];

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
 * Returns image with its transparent areas filled: by the nearby colors within about sigma pixels,
 * and farther away by fallbackColor, `[red, green, blue]` from 0 to 1.
 */
export function extendColors(image, { sigma, fallbackColor }) {
  return runInSkiaScope(track => {
    const blurredImage = track(blurImage(image, sigma));
    return renderImage(getImageSize(image), (canvas, paint) => {
      paint.setColorFilter(track(Skia.ColorFilter.MakeMatrix(RAISE_ALPHA_MATRIX)));
      canvas.clear(Float32Array.of(...fallbackColor, 1));
      canvas.drawImage(blurredImage, 0, 0, paint);
      canvas.drawImage(image, 0, 0);
    });
  });
}
