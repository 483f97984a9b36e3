// Turns photos (photo-files.js) into pages. paperSize is a portrait `{ width, height }` in points.
import { ImageFormat } from '@shopify/react-native-skia';
import { createId } from '../model/create-id';
import { fitSize } from '../page-layout/fit-size';
import {
  encodeDisplayJpeg,
  getCropAspectRatio,
  getCropQuad,
  getDisplayPath,
  getOriginalPath,
  processImageFile,
} from './photo-files';
import { PHOTO_FILTERS } from './photo-filters';
import { cropImage, getImageSize, limitPixelSize, resizeImage } from './skia-images';
import { runInSkiaScope } from './skia-scope';

const PAGE_DPI = 200;
const PREVIEW_DPI = 96;
const THUMBNAIL_LENGTH_PIXELS = 280;
const MAX_PAGE_BYTES = 490_000;
// At some other qualities, such as 45 and 20, quantization turns white paper slightly gray.
const JPEG_QUALITIES = [80, 60, 40, 25];
const MAX_STRETCH = 0.06;

/** Returns the sizes, in points, of the photo's page and of its picture on that page. */
function layOutPage(photo, paperSize) {
  const aspectRatio = getCropAspectRatio(photo);
  const pageSize =
    aspectRatio > 1 ? { width: paperSize.height, height: paperSize.width } : paperSize;
  // A sheet of the same paper fills the page, although its measured shape is never exact.
  const isSamePaper = Math.abs((aspectRatio * pageSize.height) / pageSize.width - 1) <= MAX_STRETCH;
  const pictureSize = isSamePaper ? pageSize : fitSize({ width: aspectRatio, height: 1 }, pageSize);
  return { pageSize, pictureSize };
}

function renderPicture(image, photo, { paperSize, dpi }) {
  const { width, height } = layOutPage(photo, paperSize).pictureSize;
  const pixelSize = {
    width: Math.ceil((width * dpi) / 72),
    height: Math.ceil((height * dpi) / 72),
  };
  return runInSkiaScope(track =>
    PHOTO_FILTERS[photo.filter](track(cropImage(image, getCropQuad(photo, image), pixelSize))),
  );
}

function encodePageJpeg(image) {
  let base64;
  for (const quality of JPEG_QUALITIES) {
    base64 = image.encodeToBase64(ImageFormat.JPEG, quality);
    if ((base64.length * 3) / 4 <= MAX_PAGE_BYTES) {
      break;
    }
  }
  return base64;
}

export const getPreviewPath = ({ directory, preview }) => `${directory}/${preview.id}.jpg`;
export const getPreviewThumbnailPath = ({ directory, preview }) =>
  `${directory}/${preview.id}-thumbnail.jpg`;

/** Writes the pictures that the screen shows. Returns photo with a new `preview`, `{ id, size }`. */
export async function writePagePreview(fileSystem, photo, paperSize) {
  const { size, base64, thumbnailBase64 } = await processImageFile(
    fileSystem,
    getDisplayPath(photo),
    (image, track) => {
      const picture = track(renderPicture(image, photo, { paperSize, dpi: PREVIEW_DPI }));
      const thumbnailSize = limitPixelSize(getImageSize(picture), THUMBNAIL_LENGTH_PIXELS);
      return {
        size: getImageSize(picture),
        base64: encodeDisplayJpeg(picture),
        thumbnailBase64: encodeDisplayJpeg(track(resizeImage(picture, thumbnailSize))),
      };
    },
  );
  // Image caches by path, so each preview has new names.
  const previewedPhoto = { ...photo, preview: { id: createId(), size } };
  await fileSystem.writeBase64(getPreviewPath(previewedPhoto), base64);
  await fileSystem.writeBase64(getPreviewThumbnailPath(previewedPhoto), thumbnailBase64);
  return previewedPhoto;
}

/**
 * Writes the page at full resolution and returns it as writePhotoPdf takes it. The JPEG is encoded
 * from pixels, so it has none of the photo's EXIF tags, such as the location.
 */
export async function writePageJpeg(fileSystem, photo, paperSize) {
  const base64 = await processImageFile(fileSystem, getOriginalPath(photo), (image, track) =>
    encodePageJpeg(track(renderPicture(image, photo, { paperSize, dpi: PAGE_DPI }))),
  );
  const jpegPath = `${photo.directory}/page.jpg`;
  await fileSystem.writeBase64(jpegPath, base64);
  return { jpegPath, ...layOutPage(photo, paperSize).pageSize };
}
