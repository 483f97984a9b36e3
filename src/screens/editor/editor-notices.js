import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { Notice } from '../../components/notice';
import { SaveErrorNotice } from '../../components/save-error-notice';
import { selectOpenDocument } from '../../state/open-document-slice';

const selectHasCalculatedFields = state =>
  Object.values(selectOpenDocument(state).sources).some(source => source.hasCalculatedFields);

/** The banners above the pages. While isTyping, only a failed save is shown. */
export function EditorNotices({ isTyping }) {
  const { t } = useTranslation();
  const { left, right } = useSafeAreaInsets();
  const hasCalculatedFields = useSelector(selectHasCalculatedFields);
  const [isDismissed, setIsDismissed] = useState(false);
  const style = [styles.banner, { paddingLeft: left, paddingRight: right }];
  return (
    <>
      <SaveErrorNotice style={style} />
      {hasCalculatedFields && !isDismissed && !isTyping && (
        <Notice
          icon="calculator-variant-outline"
          message={t('editor.calculatedFields')}
          action={{ label: t('common.ok'), onPress: () => setIsDismissed(true) }}
          style={style}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ banner: { borderRadius: 0 } });
