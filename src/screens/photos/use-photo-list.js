import intersection from 'lodash/intersection';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialogs } from '../../components/dialog-provider';
import { useToast } from '../../components/toast-provider';
import { importPhoto } from '../../imaging/photo-files';
import { writePagePreview } from '../../imaging/photo-pages';
import { getNextRotation, insertAtIndex } from '../../model/pages';
import { useServices } from '../../services/services-context';
import { processInOrder } from './process-in-order';
import { usePhotoImport } from './use-photo-import';
import { usePhotoPicker } from './use-photo-picker';
import { useUnfinishedPhotos } from './use-unfinished-photos';

/** Holds the photos that will become pages. Each has a `preview`: see writePagePreview. */
export function usePhotoList({ destination, directory, paperSize }) {
  const { t } = useTranslation();
  const { fileSystem } = useServices();
  const { runBusyTask } = useDialogs();
  const showToast = useToast();
  const pickPhotoFiles = usePhotoPicker();
  const importFiles = usePhotoImport();
  const [photos, setPhotos] = useUnfinishedPhotos(destination);
  const [selectedIndex, setSelectedIndex] = useState(0);

  const insertPhoto = (photo, index) => setPhotos(list => insertAtIndex(list, photo, index));
  const removeFromList = photo => setPhotos(list => list.filter(({ id }) => id !== photo.id));
  const addPreview = photo => writePagePreview(fileSystem, photo, paperSize);

  /** Adds photos from source at the end, or in place of replacedPhoto. */
  async function addPhotos(source, replacedPhoto) {
    const files = await pickPhotoFiles(source, { isSingle: Boolean(replacedPhoto) });
    const startIndex = replacedPhoto ? photos.indexOf(replacedPhoto) : photos.length;
    const isCropped = source === 'scanner';
    const addedFiles = [];
    await importFiles(files, async file => {
      const photo = await addPreview(
        await importPhoto(fileSystem, { path: file.path, parentDirectory: directory, isCropped }),
      );
      addedFiles.push(file);
      // A file that is added on a retry still takes its position in the picked order.
      insertPhoto(photo, startIndex + intersection(files, addedFiles).indexOf(file));
      setSelectedIndex(startIndex);
    });
    if (replacedPhoto && addedFiles.length > 0) {
      removeFromList(replacedPhoto);
    }
  }

  function updatePhotos(changedPhotos, changes) {
    const canCancel = changedPhotos.length > 1;
    return runBusyTask({ title: t('photos.preparing'), canCancel }, options =>
      processInOrder(changedPhotos, options, async photo =>
        insertPhoto(await addPreview({ ...photo, ...changes }), photos.indexOf(photo)),
      ),
    );
  }

  function removePhoto(photo) {
    removeFromList(photo);
    showToast(t('photos.removed'), {
      label: t('common.undo'),
      onPress: () => insertPhoto(photo, photos.indexOf(photo)),
    });
  }

  return {
    photos,
    selectedPhoto: photos[selectedIndex] ?? photos.at(-1),
    selectPhoto: photo => setSelectedIndex(photos.indexOf(photo)),
    addPhotos,
    updatePhotos,
    rotatePhoto: photo => updatePhotos([photo], { rotation: getNextRotation(photo.rotation) }),
    movePhoto: insertPhoto,
    removePhoto,
  };
}
