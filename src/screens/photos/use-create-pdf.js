import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useDialogs } from '../../components/dialog-provider';
import { useToast } from '../../components/toast-provider';
import { useDiscardConfirmation } from '../../components/use-discard-confirmation';
import { writePageJpeg } from '../../imaging/photo-pages';
import { formatDate, getToday } from '../../model/date-formats';
import { writePhotoPdf } from '../../pdf/write-photo-pdf';
import { useServices } from '../../services/services-context';
import { appendPdfPages } from '../../state/append-pdf-pages';
import { saveOpenDraft } from '../../state/autosave';
import { importDocument } from '../../state/import-document';
import { NEW_DOCUMENT, writeUnfinishedPhotos } from '../../storage/unfinished-photos';
import { processInOrder } from './process-in-order';

/**
 * Returns createPdf(), which turns photos into a new document or into pages of the open one, and
 * leaves the screen. Leaving in any other way asks before the photos are discarded.
 */
export function useCreatePdf({ photos, destination, directory, paperSize }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const services = useServices();
  const { runBusyTask } = useDialogs();
  const showToast = useToast();
  const clearPhotos = () => writeUnfinishedPhotos(services, destination, []);
  const allowLeaving = useDiscardConfirmation(photos.length > 0, {
    title: t('photos.discard.title', { count: photos.length }),
    message: t('photos.discard.message'),
    onDiscard: clearPhotos,
  });
  const addsToOpenDocument = destination !== NEW_DOCUMENT;
  const path = `${directory}/photos.pdf`;

  async function addToOpenDocument(signal) {
    await dispatch(appendPdfPages({ path, signal }));
    // Until the draft is saved, the photos are the only stored copy of the new pages.
    if (await dispatch(saveOpenDraft())) {
      clearPhotos();
    }
    showToast(t('pages.added', { count: photos.length }));
    allowLeaving();
    navigation.goBack();
  }

  async function openAsNewDocument(signal) {
    const title = t('photos.documentTitle', { date: formatDate(getToday(), 'PP', i18n.language) });
    const documentId = await dispatch(importDocument({ path, name: `${title}.pdf`, signal }));
    clearPhotos();
    allowLeaving();
    navigation.replace('Editor', { documentId });
  }

  return function createPdf() {
    const title = t(addsToOpenDocument ? 'pages.adding' : 'photos.creating');
    return runBusyTask({ title, canCancel: true }, async ({ signal, onProgress }) => {
      const pages = await processInOrder(photos, { signal, onProgress }, photo =>
        writePageJpeg(services.fileSystem, photo, paperSize),
      );
      await writePhotoPdf(services, { pages, outputPath: path, signal });
      await (addsToOpenDocument ? addToOpenDocument(signal) : openAsNewDocument(signal));
    });
  };
}
