import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useDialogs } from './dialog-provider';
import { useToast } from './toast-provider';

/**
 * Returns the actions that documents and templates share. renameItem(id, title) and deleteItem(id)
 * create thunks, and keyPrefix selects the translations.
 */
export function useItemActions({ keyPrefix, renameItem, deleteItem }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { askConfirmation, askText, runBusyTask, showError } = useDialogs();
  const showToast = useToast();

  async function requestRename(summary) {
    const title = await askText({
      title: t(`${keyPrefix}.renameTitle`),
      label: t('home.nameLabel'),
      initialValue: summary.title,
    });
    if (title !== null) {
      await dispatch(renameItem(summary.id, title)).catch(showError);
    }
  }

  /** Resolves with true if the item was deleted. */
  async function requestDeletion(summary) {
    const isConfirmed = await askConfirmation({
      title: t('home.deleteTitle', { title: summary.title }),
      message: t(`${keyPrefix}.deleteMessage`),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return false;
    }
    return runBusyTask({ title: t('home.deleting') }, async () => {
      await dispatch(deleteItem(summary.id));
      showToast(t(`${keyPrefix}.deleted`));
      return true;
    });
  }

  return { requestRename, requestDeletion };
}
