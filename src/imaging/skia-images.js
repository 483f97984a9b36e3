// The caller disposes each image that these functions return.
import {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
} from '@shopify/react-native-skia';
import { fitSize } from '../page-layout/fit-size';
import { AppError } from '../services/app-error';
import { getQuadToRectHomography } from './perspective';
import { renderImage } from './render-surface';
import { runInSkiaScope } from './skia-scope';

const MAX_PIXEL_COUNT = 52e6;

export function getImageSize(image) {
  return { width: image.width(), height: image.height() };
}

/** Like fitSize, in whole pixels. */
export function fitPixelSize(size, bounds) {
  const { width, height } = fitSize(size, bounds);
  return { width: Math.max(1, Math.round(width)), height: Math.max(1, Math.round(height)) };
}

/** Returns size, reduced if its longer side exceeds maxLength. */
export function limitPixelSize(size, maxLength) {
  const length = Math.min(maxLength, Math.max(size.width, size.height));
  return fitPixelSize(size, { width: length, height: length });
}

/**
 * Returns the upright image, or throws 'photo-unreadable'. Skia's decoder (SkCodecImageGenerator)
 * applies the EXIF orientation on every platform, so it must not be applied again.
 */
export function decodeImage(base64) {
  return runInSkiaScope(track => {
    const image = Skia.Image.MakeImageFromEncoded(track(Skia.Data.fromBase64(base64)));
    if (!image) {
      throw new AppError('photo-unreadable', 'the data is not in a supported image format');
    }
    // Only the header has been read so far.
    const { width, height } = getImageSize(image);
    if (width * height > MAX_PIXEL_COUNT) {
      image.dispose();
      throw new AppError(
        'photo-unreadable',
        `${width} × ${height} exceeds ${MAX_PIXEL_COUNT} pixels`,
      );
    }
    return image;
  });
}

export function resizeImage(image, size) {
  return renderImage(size, (canvas, paint) => {
    canvas.scale(size.width / image.width(), size.height / image.height());
    canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Linear, paint);
  });
}

/** Returns the part of image inside quad, straightened to size. It is transparent beyond image. */
export function cropImage(image, quad, size) {
  return renderImage(size, (canvas, paint) => {
    canvas.concat(getQuadToRectHomography(quad, size));
    canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.None, paint);
  });
}

/** JPEG has no transparency, and its encoder would turn transparent pixels black. */
export function flattenOnWhite(image) {
  return renderImage(getImageSize(image), canvas => {
    canvas.clear(Skia.Color('white'));
    canvas.drawImage(image, 0, 0);
  });
}

export function blurImage(image, sigma) {
  return renderImage(getImageSize(image), (canvas, paint, track) => {
    paint.setImageFilter(track(Skia.ImageFilter.MakeBlur(sigma, sigma, TileMode.Clamp, null)));
    canvas.drawImage(image, 0, 0, paint);
  });
}

/** Returns four bytes a pixel: red, green, blue and unpremultiplied alpha. */
export function readRgbaPixels(image) {
  return image.readPixels(0, 0, {
    ...getImageSize(image),
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
}
