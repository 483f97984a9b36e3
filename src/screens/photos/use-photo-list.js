import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialogs } from '../../components/dialog-provider';
import { useToast } from '../../components/toast-provider';
import { describeError } from '../../i18n/describe-error';
import { importPhoto } from '../../imaging/photo-files';
import { writePagePreview } from '../../imaging/photo-pages';
import { getNextRotation, placeAtIndex } from '../../model/pages';
import { useServices } from '../../services/services-context';
import { removeTemporaryPath } from '../../storage/directories';
import { processInOrder } from './process-in-order';
import { usePhotoPicker } from './use-photo-picker';

function describeSkippedPhotos(t, skippedNumbers, total) {
  if (total === 1) {
    return describeError(t, { code: 'photo-unreadable' });
  }
  const values = { count: skippedNumbers.length, numbers: skippedNumbers.join(', '), total };
  return { title: t('photos.skipped.title', values), message: t('photos.skipped.message', values) };
}

/** Holds the photos that will become pages. Each has a `preview`, the result of writePagePreview. */
export function usePhotoList({ directory, paperSize }) {
  const { t } = useTranslation();
  const { fileSystem } = useServices();
  const { runBusyTask, showAlert } = useDialogs();
  const showToast = useToast();
  const pickPhotoFiles = usePhotoPicker();
  const [photos, setPhotos] = useState([]);
  const [selectedIndex, setSelectedIndex] = useState(0);

  const placePhoto = (photo, index) => setPhotos(list => placeAtIndex(list, photo, index));
  const dropPhoto = photo => setPhotos(list => list.filter(({ id }) => id !== photo.id));

  function runForEach(items, processItem) {
    return runBusyTask({ title: t('photos.preparing'), canCancel: items.length > 1 }, options =>
      processInOrder(items, options, processItem),
    );
  }

  async function addPreview(photo) {
    return { ...photo, preview: await writePagePreview(fileSystem, photo, paperSize) };
  }

  /** Resolves with null for an unreadable photo, so that the others are still added. */
  async function readPhoto(path, source) {
    try {
      const isCropped = source === 'scanner';
      return await addPreview(
        await importPhoto(fileSystem, { path, parentDirectory: directory, isCropped }),
      );
    } catch (error) {
      if (error.code !== 'photo-unreadable') {
        throw error;
      }
      return null;
    }
  }

  /** Adds photos from source at the end, or in place of replacedPhoto. */
  async function addPhotos(source, replacedPhoto) {
    const files = await pickPhotoFiles(source, { isSingle: Boolean(replacedPhoto) });
    const startIndex = replacedPhoto ? photos.indexOf(replacedPhoto) : photos.length;
    const skippedNumbers = [];
    let addedCount = 0;
    await runForEach(files, async file => {
      const photo = await readPhoto(file.path, source);
      if (photo) {
        placePhoto(photo, startIndex + addedCount);
        setSelectedIndex(startIndex);
        addedCount += 1;
      } else {
        skippedNumbers.push(files.indexOf(file) + 1);
      }
    });
    if (replacedPhoto && addedCount > 0) {
      dropPhoto(replacedPhoto);
    }
    if (skippedNumbers.length > 0) {
      showAlert(describeSkippedPhotos(t, skippedNumbers, files.length));
    }
    await Promise.all(files.map(({ path }) => removeTemporaryPath(fileSystem, path)));
  }

  function updatePhotos(changedPhotos, changes) {
    return runForEach(changedPhotos, async photo =>
      placePhoto(await addPreview({ ...photo, ...changes }), photos.indexOf(photo)),
    );
  }

  function removePhoto(photo) {
    dropPhoto(photo);
    showToast(t('photos.removed'), {
      label: t('common.undo'),
      onPress: () => placePhoto(photo, photos.indexOf(photo)),
    });
  }

  return {
    photos,
    selectedPhoto: photos[selectedIndex] ?? photos.at(-1),
    selectPhoto: photo => setSelectedIndex(photos.indexOf(photo)),
    addPhotos,
    updatePhotos,
    rotatePhoto: photo => updatePhotos([photo], { rotation: getNextRotation(photo.rotation) }),
    movePhoto: placePhoto,
    removePhoto,
  };
}
