import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { ItemMenu } from '../../components/item-menu';
import { selectDocument } from '../../state/documents-slice';
import { DOCUMENTS } from '../../storage/document-paths';
import { useExportConfirmation } from '../export/use-signed-warning';
import { useSaveAsTemplate } from '../templates/use-save-as-template';
import { useDocumentActions } from './use-document-actions';

/** The menu of one document, on Home and in the editor. onPrint and onDeleted are optional. */
export function DocumentMenu({
  documentId,
  onExport,
  onPrint,
  onOpenPages,
  onDeleted,
  ...sheetProps
}) {
  const { t } = useTranslation();
  const summary = useSelector(state => selectDocument(state, documentId));
  const { requestRename, createDuplicate, requestDeletion } = useDocumentActions();
  const saveAsTemplate = useSaveAsTemplate();
  const confirmExport = useExportConfirmation();
  if (!summary) {
    return null;
  }

  async function handlePrint() {
    if (await confirmExport()) {
      onPrint();
    }
  }

  async function handleDelete() {
    if (await requestDeletion(summary)) {
      onDeleted?.();
    }
  }

  const actionGroups = [
    [
      { icon: 'pencil-outline', label: t('common.rename'), onPress: () => requestRename(summary) },
      { icon: 'content-copy', label: t('home.duplicate'), onPress: () => createDuplicate(summary) },
      {
        icon: 'file-star-outline',
        label: t('templates.saveAs'),
        onPress: () => saveAsTemplate(summary),
      },
    ],
    [
      { icon: 'export-variant', label: t('home.shareOrSave'), onPress: onExport },
      { icon: 'printer-outline', label: t('export.print'), onPress: onPrint && handlePrint },
      { icon: 'file-multiple-outline', label: t('home.pages'), onPress: onOpenPages },
    ].filter(action => action.onPress),
    [
      {
        icon: 'trash-can-outline',
        label: t('common.delete'),
        onPress: handleDelete,
        isDestructive: true,
      },
    ],
  ];
  return (
    <ItemMenu
      collection={DOCUMENTS}
      summary={summary}
      actionGroups={actionGroups}
      {...sheetProps}
    />
  );
}
