import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { Header } from '../../components/header';
import { Screen, ScreenContent } from '../../components/screen';
import { useSwipeBackDisabled } from '../../components/use-swipe-back-disabled';
import { getRegionPaperSize } from '../../model/paper-sizes';
import { useServices } from '../../services/services-context';
import { getUnfinishedPhotoDirectory, NEW_DOCUMENT } from '../../storage/unfinished-photos';
import { PhotoReview } from './photo-review';
import { ScanIllustration } from './scan-illustration';
import { SourceButtons } from './source-buttons';
import { useCreatePdf } from './use-create-pdf';
import { usePhotoList } from './use-photo-list';

/** The route's documentId, if any, is the open document, which gets the photos as pages. */
export function PhotosScreen({ route }) {
  const destination = route.params?.documentId ?? NEW_DOCUMENT;
  const addsToOpenDocument = destination !== NEW_DOCUMENT;
  const { t } = useTranslation();
  const services = useServices();
  const [paperSize] = useState(() => getRegionPaperSize(services.localeProvider.getLocale()));
  const directory = getUnfinishedPhotoDirectory(services);
  const photoList = usePhotoList({ destination, directory, paperSize });
  const { photos, addPhotos } = photoList;
  const createPdf = useCreatePdf({ photos, destination, directory, paperSize });
  const title = t(addsToOpenDocument ? 'photos.addPages' : 'photos.title');
  useSwipeBackDisabled();

  if (photos.length === 0) {
    return (
      <Screen testID="photos-screen">
        <Header title={title} />
        <ScreenContent>
          <EmptyState
            illustration={<ScanIllustration />}
            title={t('photos.empty.title')}
            message={t('photos.empty.message')}
          >
            <SourceButtons onChoose={addPhotos} />
          </EmptyState>
        </ScreenContent>
      </Screen>
    );
  }
  return (
    <Screen testID="photos-screen">
      <PhotoReview title={title} photoList={photoList}>
        <Button
          label={t(addsToOpenDocument ? 'photos.addToDocument' : 'photos.create')}
          onPress={createPdf}
        />
      </PhotoReview>
    </Screen>
  );
}
