import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { AppText } from '../../components/app-text';
import { useDialogs } from '../../components/dialog-provider';
import { ItemMenu } from '../../components/item-menu';
import { ItemRow } from '../../components/item-row';
import { useItemActions } from '../../components/use-item-actions';
import { useSummaryDescription } from '../../components/use-summary-description';
import { deleteTemplate, renameTemplate, startDocumentFromTemplate } from '../../state/templates';
import { TEMPLATES } from '../../storage/document-paths';

export function TemplateRow({ summary }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { runBusyTask } = useDialogs();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { requestRename, requestDeletion } = useItemActions({
    keyPrefix: 'templates',
    renameItem: renameTemplate,
    deleteItem: deleteTemplate,
  });
  const handleDelete = () => requestDeletion(summary);

  function startDocument() {
    return runBusyTask({ title: t('templates.starting') }, async () => {
      const documentId = await dispatch(startDocumentFromTemplate(summary.id));
      navigation.replace('Editor', { documentId });
    });
  }

  const actionGroups = [
    [
      { icon: 'file-plus-outline', label: t('templates.start'), onPress: startDocument },
      { icon: 'pencil-outline', label: t('common.rename'), onPress: () => requestRename(summary) },
    ],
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
    <>
      <ItemRow
        collection={TEMPLATES}
        summary={summary}
        onOpen={startDocument}
        onOpenMenu={() => setIsMenuOpen(true)}
        onDelete={handleDelete}
      >
        <AppText variant="caption" color="textSecondary">
          {useSummaryDescription(summary)}
        </AppText>
      </ItemRow>
      <ItemMenu
        collection={TEMPLATES}
        summary={summary}
        actionGroups={actionGroups}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}
