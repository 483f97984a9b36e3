import { usePreventRemove } from '@react-navigation/native';
import noop from 'lodash/noop';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { Screen, ScreenContent } from '../../components/screen';
import { useBackHandler } from '../../components/use-back-handler';
import { useSwipeBackDisabled } from '../../components/use-swipe-back-disabled';
import { describeError } from '../../i18n/describe-error';
import { findNextSigner } from '../../model/signing-session';
import { selectDraft } from '../../state/draft-slice';
import { activeSignerChanged, selectGuestSigning } from '../../state/guest-signing-slice';
import { openDocument } from '../../state/open-document';
import { selectOpenDocument } from '../../state/open-document-slice';
import { selectIsGuestSigning, startTurn } from '../../state/signing-session';
import { useTheme } from '../../theme/theme-context';
import { GuestHeader } from './guest-header';
import { HandBack, HandOver } from './hand-over';
import { SignerTurn } from './signer-turn';

/**
 * Everything that a guest can see. It opens no other route, and cannot be removed until the owner
 * ends guest mode. After a relaunch it is the only route, so it opens the document itself.
 */
export function GuestSigningScreen({ navigation }) {
  const dispatch = useDispatch();
  const isGuestSigning = useSelector(selectIsGuestSigning);
  const [documentId] = useState(useSelector(selectGuestSigning).documentId);
  useSwipeBackDisabled();
  usePreventRemove(isGuestSigning, noop);
  useBackHandler(isGuestSigning, () => dispatch(activeSignerChanged(null)));

  useEffect(() => {
    if (isGuestSigning) {
      dispatch(openDocument(documentId));
    } else if (navigation.canGoBack()) {
      navigation.goBack();
    } else {
      navigation.reset({
        index: 1,
        routes: [{ name: 'Home' }, { name: 'Editor', params: { documentId } }],
      });
    }
  }, [dispatch, documentId, isGuestSigning, navigation]);

  // After a rendering error the screen restarts at the hand-over, from which the owner can leave.
  useEffect(
    () => () => {
      dispatch(activeSignerChanged(null));
    },
    [dispatch],
  );

  return <GuestStep documentId={documentId} />;
}

function GuestStep({ documentId }) {
  const dispatch = useDispatch();
  const draft = useSelector(selectDraft);
  const { signerId } = useSelector(selectGuestSigning);
  const openDocumentState = useSelector(selectOpenDocument);

  if (openDocumentState.documentId !== documentId || openDocumentState.status !== 'ready') {
    return (
      <OpeningDocument
        errorCode={openDocumentState.errorCode}
        onRetry={() => dispatch(openDocument(documentId))}
      />
    );
  }
  const signer = findNextSigner(draft);
  if (!signer) {
    return <HandBack draft={draft} />;
  }
  if (signer.id !== signerId) {
    return <HandOver draft={draft} signer={signer} onStart={() => dispatch(startTurn())} />;
  }
  return <SignerTurn draft={draft} signer={signer} />;
}

function OpeningDocument({ errorCode, onRetry }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Screen>
      <GuestHeader />
      <ScreenContent>
        {errorCode === null ? (
          <ActivityIndicator size="large" color={colors.accent} style={styles.spinner} />
        ) : (
          <EmptyState icon="file-alert-outline" {...describeError(t, { code: errorCode })}>
            <Button label={t('common.retry')} onPress={onRetry} />
          </EmptyState>
        )}
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ spinner: { flex: 1 } });
