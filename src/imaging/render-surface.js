// All images are drawn on one surface. On a phone, a canvas cannot be disposed and keeps its
// surface's pixels until it is garbage-collected, so a surface for each image would accumulate.
import { ClipOp, Skia } from '@shopify/react-native-skia';
import { runInSkiaScope } from './skia-scope';

// The long side of an A4 page at 200 dpi.
const SURFACE_LENGTH_PIXELS = 2339;

let surface = null;

/** Returns an image of size on which draw(canvas, paint, track) has drawn. draw must not nest calls. */
export function renderImage({ width, height }, draw) {
  if (Math.max(width, height) > SURFACE_LENGTH_PIXELS) {
    throw new RangeError(`size ${width} × ${height} exceeds ${SURFACE_LENGTH_PIXELS} pixels`);
  }
  // A raster surface needs no GPU context, so it also works while the app is in the background.
  surface ??= Skia.Surface.Make(SURFACE_LENGTH_PIXELS, SURFACE_LENGTH_PIXELS);
  const canvas = surface.getCanvas();
  const bounds = { x: 0, y: 0, width, height };
  canvas.save();
  try {
    canvas.clipRect(bounds, ClipOp.Intersect, false);
    canvas.clear(Skia.Color('transparent'));
    runInSkiaScope(track => draw(canvas, track(Skia.Paint()), track));
  } finally {
    canvas.restore();
  }
  return surface.makeImageSnapshot(bounds);
}

/** Releases the surface's 22 MB until the next renderImage call. */
export function releaseRenderSurface() {
  surface?.dispose();
  surface = null;
}
