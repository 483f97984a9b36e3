import { useNavigation } from '@react-navigation/native';
import mapValues from 'lodash/mapValues';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'react-redux';
import { useDialogs } from '../../components/dialog-provider';
import { useToast } from '../../components/toast-provider';
import { appendBlankPage, movePage, removePage, rotatePage } from '../../model/pages';
import { useServices } from '../../services/services-context';
import { appendPdfPages } from '../../state/append-pdf-pages';
import { editDraft, selectDraft, undoToDraft } from '../../state/draft-slice';
import { selectOpenDocument } from '../../state/open-document-slice';
import { removeTemporaryPath } from '../../storage/directories';
import { useEnsureEditable } from '../sign-together/use-ensure-editable';

/** Returns the edits of the Pages screen. Each asks first if Sign together has frozen the document. */
export function usePageActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dispatch, getState } = useStore();
  const { documentPicker, fileSystem } = useServices();
  const { runBusyTask, showError } = useDialogs();
  const showToast = useToast();
  const ensureEditable = useEnsureEditable();

  function appendPickedPdf({ path }) {
    return runBusyTask({ title: t('pages.adding'), canCancel: true }, async options => {
      const { pageCount } = await dispatch(appendPdfPages({ path, ...options })).finally(() =>
        removeTemporaryPath(fileSystem, path),
      );
      showToast(t('pages.added', { count: pageCount }));
    });
  }

  const actions = {
    movePage(page, toIndex) {
      dispatch(editDraft(draft => movePage(draft, { pageId: page.id, toIndex })));
      AccessibilityInfo.announceForAccessibility(t('pages.moved', { number: toIndex + 1 }));
    },
    rotatePage: page => dispatch(editDraft(draft => rotatePage(draft, page.id))),
    deletePage(page) {
      const previousDraft = selectDraft(getState());
      dispatch(editDraft(draft => removePage(draft, page.id)));
      showToast(t('pages.deleted'), {
        label: t('common.undo'),
        onPress: () => dispatch(undoToDraft(previousDraft)),
      });
    },
    addBlankPage() {
      dispatch(editDraft(appendBlankPage));
      showToast(t('pages.added', { count: 1 }));
    },
    addPhotos: () =>
      navigation.navigate('Photos', { documentId: selectOpenDocument(getState()).documentId }),
    addPdf: () => documentPicker.pickPdf().then(file => file && appendPickedPdf(file), showError),
  };

  return mapValues(actions, runAction => async (...args) => {
    if (await ensureEditable()) {
      await runAction(...args);
    }
  });
}
