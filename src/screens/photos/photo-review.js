import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionBar, ActionBarItem } from '../../components/action-bar';
import { Header } from '../../components/header';
import { Sheet } from '../../components/sheet';
import { SHADOWS } from '../../theme/tokens';
import { CropStep } from './crop-step';
import { FilterPicker } from './filter-picker';
import { PhotoImage } from './photo-image';
import { PhotoStrip } from './photo-strip';
import { PreviewLayout } from './preview-layout';
import { ReorderStep } from './reorder-step';
import { SourceButtons } from './source-buttons';

/** Shows each photo of photoList (usePhotoList) as its page will look. children is the main action. */
export function PhotoReview({ title, photoList, children }) {
  const { t } = useTranslation();
  const { photos, selectedPhoto } = photoList;
  const [step, setStep] = useState(null);
  const [sourceSheet, setSourceSheet] = useState({ isOpen: false });
  const closeStep = () => setStep(null);
  const closeSourceSheet = () => setSourceSheet({ ...sourceSheet, isOpen: false });

  async function applyCrop(quad) {
    await photoList.updatePhotos([selectedPhoto], { quad });
    closeStep();
  }

  function chooseSource(source) {
    closeSourceSheet();
    photoList.addPhotos(source, sourceSheet.replacedPhoto);
  }

  function renderPreview(size) {
    const position = { current: photos.indexOf(selectedPhoto) + 1, total: photos.length };
    return (
      <View accessible role="img" aria-label={t('common.pageProgress', position)}>
        <PhotoImage page={selectedPhoto} {...size} isFullSize style={styles.page} />
      </View>
    );
  }

  if (step === 'crop') {
    return (
      <CropStep
        photo={selectedPhoto}
        hint={t('photos.cropHint')}
        onApply={applyCrop}
        onCancel={closeStep}
      />
    );
  }
  if (step === 'reorder') {
    return <ReorderStep photoList={photoList} onClose={closeStep} />;
  }
  return (
    <>
      <Header title={title} />
      <ActionBar>
        <ActionBarItem icon="crop" label={t('photos.crop')} onPress={() => setStep('crop')} />
        <ActionBarItem
          icon="rotate-right"
          label={t('photos.rotate')}
          onPress={() => photoList.rotatePhoto(selectedPhoto)}
        />
        <ActionBarItem
          icon="camera-retake-outline"
          label={t('photos.retake')}
          onPress={() => setSourceSheet({ isOpen: true, replacedPhoto: selectedPhoto })}
        />
        <ActionBarItem
          icon="swap-vertical"
          label={t('photos.reorder')}
          isDisabled={photos.length === 1}
          onPress={() => setStep('reorder')}
        />
        <ActionBarItem
          icon="trash-can-outline"
          label={t('photos.remove')}
          onPress={() => photoList.removePhoto(selectedPhoto)}
        />
      </ActionBar>
      <PreviewLayout renderPreview={renderPreview} action={children}>
        <FilterPicker photoList={photoList} />
        <PhotoStrip
          photos={photos}
          selectedPhoto={selectedPhoto}
          onSelect={photoList.selectPhoto}
          onAdd={() => setSourceSheet({ isOpen: true })}
        />
      </PreviewLayout>
      <Sheet
        isOpen={sourceSheet.isOpen}
        onClose={closeSourceSheet}
        title={t(sourceSheet.replacedPhoto ? 'photos.replacePage' : 'photos.addPages')}
      >
        <SourceButtons onChoose={chooseSource} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ page: { boxShadow: SHADOWS.card } });
