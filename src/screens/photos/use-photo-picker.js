import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';
import { useDialogs } from '../../components/dialog-provider';
import { useServices } from '../../services/services-context';

/**
 * Returns pickPhotoFiles(source, { isSingle }), where source is 'scanner', 'camera' or 'library'.
 * It resolves with `[{ path }]`, which is empty after a cancellation or a failure that it explains.
 */
export function usePhotoPicker() {
  const { t } = useTranslation();
  const { cameraPermission, documentScanner, imagePicker } = useServices();
  const { askConfirmation, showError } = useDialogs();

  async function offerCameraSettings() {
    const isConfirmed = await askConfirmation({
      title: t('photos.cameraDenied.title'),
      message: t('photos.cameraDenied.message'),
      confirmLabel: t('photos.cameraDenied.openSettings'),
      cancelLabel: t('photos.cameraDenied.notNow'),
    });
    if (isConfirmed) {
      await cameraPermission.openSettings();
    }
  }

  async function openSource(source, isSingle) {
    if (source === 'library') {
      return imagePicker.pickPhotos({ selectionLimit: isSingle ? 1 : 0 });
    }
    if ((await cameraPermission.requestPermission()) === 'denied') {
      await offerCameraSettings();
      return [];
    }
    return source === 'scanner'
      ? documentScanner.scanPages()
      : compact([await imagePicker.takePhoto()]);
  }

  return async function pickPhotoFiles(source, { isSingle }) {
    try {
      return await openSource(source, isSingle);
    } catch (error) {
      showError(error);
      return [];
    }
  };
}
