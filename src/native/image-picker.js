import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { AppError } from '../services/app-error';
import { moveToCache } from './file-system';
import { getUriPath } from './paths';

// A page that fills three quarters of the photo still has 200 dpi.
const MAX_PHOTO_EDGE_PIXELS = 3200;

const PHOTO_OPTIONS = {
  mediaType: 'photo',
  // iOS converts HEIC to JPEG only when quality is below 1.
  quality: 0.9,
  maxWidth: MAX_PHOTO_EDGE_PIXELS,
  maxHeight: MAX_PHOTO_EDGE_PIXELS,
};

// The library never rejects. Its response has errorCode, didCancel or assets.
function collectPhotos({ errorCode, errorMessage, assets = [] }, failureCode) {
  if (errorCode) {
    throw new AppError(failureCode, errorMessage ?? `the image picker reported '${errorCode}'`);
  }
  return Promise.all(assets.map(({ uri }) => moveToCache(getUriPath(uri))));
}

export const imagePicker = {
  async pickPhotos({ selectionLimit }) {
    const response = await launchImageLibrary({ ...PHOTO_OPTIONS, selectionLimit });
    return collectPhotos(response, 'picker-error');
  },

  async takePhoto() {
    const response = await launchCamera({ ...PHOTO_OPTIONS, presentationStyle: 'fullScreen' });
    const [photo = null] = await collectPhotos(response, 'camera-unavailable');
    return photo;
  },
};
