import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { ActionBar, ActionBarItem } from '../../components/action-bar';
import { useDialogs } from '../../components/dialog-provider';
import { HeaderIconButton } from '../../components/header';
import { Screen } from '../../components/screen';
import { useServices } from '../../services/services-context';
import { selectDocuments } from '../../state/documents-slice';
import { DocumentList } from './document-list';
import { DocumentMenu } from './document-menu';
import { NoDocuments } from './no-documents';
import { useImportFile } from './use-import-file';
import { WordmarkHeader } from './wordmark-header';

export function HomeScreen({ navigation }) {
  const { documentPicker } = useServices();
  const { showError } = useDialogs();
  const importFile = useImportFile();
  const summaries = useSelector(selectDocuments);
  const [menu, setMenu] = useState({ documentId: null, isOpen: false });

  const openMenu = useCallback(documentId => setMenu({ documentId, isOpen: true }), []);
  const openEditor = useCallback(
    (documentId, action) => navigation.navigate('Editor', { documentId, action }),
    [navigation],
  );

  async function openFile() {
    const file = await documentPicker.pickPdf();
    const documentId = file && (await importFile(file));
    if (documentId) {
      openEditor(documentId);
    }
  }
  const handleOpenFile = () => openFile().catch(showError);

  return (
    <Screen testID="home-screen">
      <HomeBars onOpenFile={handleOpenFile} onNavigate={navigation.navigate} />
      {summaries.length === 0 ? (
        <NoDocuments onOpenFile={handleOpenFile} />
      ) : (
        <DocumentList summaries={summaries} onOpen={openEditor} onOpenMenu={openMenu} />
      )}
      <DocumentMenu
        {...menu}
        onClose={() => setMenu(current => ({ ...current, isOpen: false }))}
        onExport={() => openEditor(menu.documentId, 'export')}
        onOpenPages={() => openEditor(menu.documentId, 'pages')}
      />
    </Screen>
  );
}

function HomeBars({ onOpenFile, onNavigate }) {
  const { t } = useTranslation();
  return (
    <>
      <WordmarkHeader
        left={
          <HeaderIconButton
            icon="card-account-details-outline"
            label={t('details.title')}
            onPress={() => onNavigate('MyDetails')}
          />
        }
        right={
          <HeaderIconButton
            icon="cog-outline"
            label={t('settings.title')}
            onPress={() => onNavigate('Settings')}
          />
        }
      />
      <ActionBar>
        <ActionBarItem icon="folder-open-outline" label={t('home.openFile')} onPress={onOpenFile} />
        <ActionBarItem
          icon="camera-outline"
          label={t('home.photos')}
          onPress={() => onNavigate('Photos')}
        />
        <ActionBarItem
          icon="bank-outline"
          label={t('home.taxForms')}
          onPress={() => onNavigate('TaxForms')}
        />
        <ActionBarItem
          icon="file-star-outline"
          label={t('templates.title')}
          onPress={() => onNavigate('Templates')}
        />
      </ActionBar>
    </>
  );
}
