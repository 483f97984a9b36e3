import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { FadeInView } from '../../components/fade-in-view';
import { Header } from '../../components/header';
import { Screen, ScreenContent } from '../../components/screen';
import { useSwipeBackDisabled } from '../../components/use-swipe-back-disabled';
import { describeError } from '../../i18n/describe-error';
import { selectDocument } from '../../state/documents-slice';
import { closeDocument, openDocument } from '../../state/open-document';
import { selectOpenDocument } from '../../state/open-document-slice';
import { useTheme } from '../../theme/theme-context';
import { EditorWorkspace } from './editor-workspace';
import { BUSY_DELAY_MS } from '../../theme/tokens';

/** Keeps documentId open while the screen is mounted, and returns its status. */
function useOpenDocument(documentId) {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const isStored = useSelector(state => Boolean(selectDocument(state, documentId)));
  const status = useSelector(state => {
    const openDocumentState = selectOpenDocument(state);
    return openDocumentState.documentId === documentId ? openDocumentState.status : 'closed';
  });

  // An earlier editor of the same document closes it when its exit animation ends.
  const needsOpening = isFocused && isStored && status === 'closed';
  useEffect(() => {
    if (needsOpening) {
      dispatch(openDocument(documentId));
    }
  }, [dispatch, documentId, needsOpening]);

  useEffect(
    () => () => {
      dispatch(closeDocument(documentId));
    },
    [dispatch, documentId],
  );

  return status;
}

function OpeningError({ documentId }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const code = useSelector(state => selectOpenDocument(state).errorCode);
  return (
    <ScreenContent>
      <EmptyState icon="file-alert-outline" {...describeError(t, { code })}>
        <Button label={t('common.retry')} onPress={() => dispatch(openDocument(documentId))} />
      </EmptyState>
    </ScreenContent>
  );
}

function OpeningIndicator() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <FadeInView delayMs={BUSY_DELAY_MS} style={styles.indicator}>
      <ActivityIndicator
        accessibilityLabel={t('editor.opening')}
        size="large"
        color={colors.accent}
      />
    </FadeInView>
  );
}

export function EditorScreen({ route }) {
  const { documentId, action } = route.params;
  const status = useOpenDocument(documentId);
  const title = useSelector(state => selectDocument(state, documentId)?.title);
  useSwipeBackDisabled();

  return (
    <Screen testID="editor-screen">
      {status === 'ready' ? (
        <EditorWorkspace key={documentId} documentId={documentId} title={title} action={action} />
      ) : (
        <>
          <Header title={title} />
          {status === 'failed' ? <OpeningError documentId={documentId} /> : <OpeningIndicator />}
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ indicator: { flex: 1, justifyContent: 'center' } });
