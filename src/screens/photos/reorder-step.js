import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { ScreenFooter } from '../../components/screen';
import { StepHeader } from '../../components/step-header';
import { PageList } from '../pages/page-list';
import { PhotoImage } from './photo-image';

export function ReorderStep({ photoList, onClose }) {
  const { t } = useTranslation();

  function openPhoto(photo) {
    photoList.selectPhoto(photo);
    onClose();
  }

  return (
    <>
      <StepHeader title={t('photos.reorder')} onBack={onClose} />
      <PageList
        pages={photoList.photos}
        Thumbnail={PhotoImage}
        describePage={photo => t(`photos.filters.${photo.filter}`)}
        onOpen={openPhoto}
        onMove={photoList.movePhoto}
        onRotate={photoList.rotatePhoto}
        onDelete={photoList.removePhoto}
      />
      <ScreenFooter>
        <Button label={t('common.done')} onPress={onClose} />
      </ScreenFooter>
    </>
  );
}
