import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { OptionCard } from '../../components/option-card';
import { Sheet } from '../../components/sheet';
import { getExportFileName, suggestBaseName } from '../../model/file-names';
import { selectOpenDocumentTitle } from '../../state/documents-slice';
import { selectDraft } from '../../state/draft-slice';
import { SPACING } from '../../theme/tokens';
import { MissingSignersNotice } from '../sign-together/missing-signers-notice';
import { SignatureRuleNotice } from '../tax-forms/signature-rule-notice';
import { ExportButtons } from './export-buttons';
import { ExportSummary, ExportThumbnail } from './export-summary';
import { FileNameField } from './file-name-field';
import { useSendExport } from './use-send-export';
import { useSignedWarning } from './use-signed-warning';
import { useStagedExport } from './use-staged-export';

const EXPORT_MODES = ['flat', 'editable'];

/** Shares, saves or prints the open document. children are warnings about its content. */
export function ExportSheet({ isOpen, onClose, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // A sheet covers every screen, so it is hidden while the preview has the focus.
  const isFocused = useIsFocused();
  const isActive = useSignedWarning(isOpen, onClose);
  const draft = useSelector(state => (isActive ? selectDraft(state) : null));
  const title = useSelector(selectOpenDocumentTitle);
  const [mode, setMode] = useState('flat');
  const [typedName, setTypedName] = useState(null);
  const { byteCount, takeStagedExport } = useStagedExport({ draft, mode });
  const sendExport = useSendExport();
  const name = typedName ?? suggestBaseName(title);
  const openPreview = () => navigation.navigate('ExportPreview');

  async function handleSend(channel) {
    if (await sendExport({ channel, fileName: getExportFileName(name, title) }, takeStagedExport)) {
      onClose();
    }
  }

  return (
    <Sheet
      isOpen={draft !== null && isFocused}
      onClose={onClose}
      title={t('export.title')}
      subtitle={<ExportSummary byteCount={byteCount} onPreview={openPreview} />}
      leading={<ExportThumbnail onPreview={openPreview} />}
    >
      <FileNameField title={title} initialName={name} onChangeName={setTypedName} />
      <ModeOptions selectedMode={mode} onChange={setMode} />
      {children}
      <MissingSignersNotice />
      <SignatureRuleNotice />
      <ExportButtons onSend={handleSend} />
    </Sheet>
  );
}

function ModeOptions({ selectedMode, onChange }) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" style={styles.modes}>
      {EXPORT_MODES.map(mode => (
        <View key={mode} style={styles.mode}>
          <OptionCard
            label={t(`export.modes.${mode}.label`)}
            description={t(`export.modes.${mode}.description`)}
            isSelected={mode === selectedMode}
            onPress={() => onChange(mode)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  modes: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  mode: { flexGrow: 1, flexBasis: 280 },
});
