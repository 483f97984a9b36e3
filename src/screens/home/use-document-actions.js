import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useDialogs } from '../../components/dialog-provider';
import { useToast } from '../../components/toast-provider';
import { useItemActions } from '../../components/use-item-actions';
import { deleteDocument, duplicateDocument, renameDocument } from '../../state/document-actions';

export function useDocumentActions() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { runBusyTask } = useDialogs();
  const showToast = useToast();
  const itemActions = useItemActions({
    keyPrefix: 'home',
    renameItem: renameDocument,
    deleteItem: deleteDocument,
  });

  function createDuplicate(summary) {
    return runBusyTask({ title: t('home.duplicating') }, async () => {
      await dispatch(duplicateDocument(summary.id));
      showToast(t('home.duplicated'));
    });
  }

  return { ...itemActions, createDuplicate };
}
