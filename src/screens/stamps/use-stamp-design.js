import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialogs } from '../../components/dialog-provider';
import { useDiscardConfirmation } from '../../components/use-discard-confirmation';
import { importPhoto } from '../../imaging/photo-files';
import { renderStampPreview } from '../../imaging/stamp-image';
import { useServices } from '../../services/services-context';
import { removeTemporaryPath } from '../../storage/directories';
import { usePhotoPicker } from '../photos/use-photo-picker';
import { usePhotoDirectory } from './use-photo-directory';

/**
 * Holds the stamp being made, or null: a design (imaging/stamp-image.js) with `isCropping` and, after
 * the first crop, `preview`. Nothing of it outlives the screen.
 */
export function useStampDesign() {
  const { t } = useTranslation();
  const { fileSystem } = useServices();
  const { askConfirmation, runBusyTask } = useDialogs();
  const parentDirectory = usePhotoDirectory();
  const pickPhotoFiles = usePhotoPicker();
  const [design, setDesign] = useState(null);
  const discardQuestion = {
    title: t('stamps.discard.title'),
    message: t('stamps.discard.message'),
  };
  // discardDesign asks on Back. This asks when a file from another app replaces the screen.
  const allowLeaving = useDiscardConfirmation(design !== null, discardQuestion);
  const runImaging = task => runBusyTask({ title: t('photos.preparing') }, task);

  async function startDesign(source) {
    const [file] = await pickPhotoFiles(source, { isSingle: true });
    if (file) {
      await runImaging(async () => {
        const photo = await importPhoto(fileSystem, { path: file.path, parentDirectory });
        setDesign({ photo, removesBackground: true, isCropping: true });
      });
      await removeTemporaryPath(fileSystem, file.path);
    }
  }

  function updateDesign(changes) {
    const nextDesign = { ...design, ...changes, isCropping: false };
    return runImaging(async () =>
      setDesign({ ...nextDesign, preview: await renderStampPreview(fileSystem, nextDesign) }),
    );
  }

  async function discardDesign() {
    const isConfirmed = await askConfirmation({
      ...discardQuestion,
      cancelLabel: t('common.keepEditing'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      setDesign(null);
    }
  }

  return {
    design,
    startDesign,
    updateDesign,
    updatePhoto: changes => updateDesign({ photo: { ...design.photo, ...changes } }),
    startCropping: () => setDesign({ ...design, isCropping: true }),
    cancelCropping: () => setDesign(design.preview ? { ...design, isCropping: false } : null),
    discardDesign,
    allowLeaving,
  };
}
