import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { PageAnchor } from '../../canvas/page-anchor';
import { CoveredLayer } from '../../components/covered-layer';
import { useDialogs } from '../../components/dialog-provider';
import { FadeInView } from '../../components/fade-in-view';
import { HeaderTextButton } from '../../components/header';
import { Icon } from '../../components/icon';
import { Notice } from '../../components/notice';
import { ProgressBar } from '../../components/progress-bar';
import { Screen } from '../../components/screen';
import { DEFAULT_INK } from '../../model/ink-styles';
import { declineTurn } from '../../state/signing-session';
import { createThemedStyles } from '../../theme/theme-context';
import { RADIUS, SHADOWS, SPACING } from '../../theme/tokens';
import { SignatureComposer } from '../signature-pad/signature-composer';
import { useDrawing } from '../signature-pad/use-drawing';
import { GuestHeader } from './guest-header';
import { SessionViewport } from './session-viewport';
import { TurnFooter } from './turn-footer';
import { useTurn } from './use-turn';

const POINTER_SIZE = 28;

/** One signer reads the document and fills their own boxes. */
export function SignerTurn({ draft, signer }) {
  const { t } = useTranslation();
  const turn = useTurn(draft, signer);
  return (
    <>
      <CoveredLayer isCovered={turn.padBox !== null}>
        <Screen testID="signer-turn">
          <GuestHeader title={signer.name} right={<DeclineButton />} />
          <ProgressBar
            label={t('together.turn.progressLabel')}
            fraction={turn.filledCount / turn.boxCount}
          />
          <SessionViewport
            activeSignerId={signer.id}
            revealRequest={turn.revealRequest}
            onTap={turn.handleTap}
          >
            {turn.nextBox && <BoxPointer key={turn.nextBox.id} box={turn.nextBox} />}
          </SessionViewport>
          <TurnFooter turn={turn} pages={draft.pages} />
        </Screen>
      </CoveredLayer>
      {turn.padBox && (
        <GuestPad
          kind={turn.padBox.kind}
          name={signer.name}
          onSubmit={turn.submitPad}
          onCancel={turn.closePad}
        />
      )}
    </>
  );
}

function GuestPad({ kind, name, onSubmit, onCancel }) {
  const { t } = useTranslation();
  const drawing = useDrawing();
  return (
    <FadeInView style={StyleSheet.absoluteFill}>
      <SignatureComposer
        title={t(`together.turn.padTitle.${kind}`)}
        kind={kind}
        drawing={drawing}
        initialName={name}
        initialInk={DEFAULT_INK}
        submitLabel={t('together.turn.place')}
        onSubmit={onSubmit}
        onCancel={onCancel}
      >
        <Notice icon="shield-lock-outline" message={t('together.turn.padPrivacy')} />
      </SignatureComposer>
    </FadeInView>
  );
}

function BoxPointer({ box }) {
  const styles = useStyles();
  return (
    <PageAnchor pageId={box.pageId} box={box} style={styles.pointerFrame}>
      <View style={styles.pointer}>
        <Icon name="arrow-down" size={20} color="onHighlight" />
      </View>
    </PageAnchor>
  );
}

function DeclineButton() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { askConfirmation } = useDialogs();

  async function confirmDecline() {
    const isConfirmed = await askConfirmation({
      title: t('together.turn.declineTitle'),
      message: t('together.turn.declineMessage'),
      confirmLabel: t('together.turn.decline'),
      isDestructive: true,
    });
    if (isConfirmed) {
      dispatch(declineTurn());
    }
  }

  return <HeaderTextButton label={t('together.turn.decline')} onPress={confirmDecline} />;
}

const useStyles = createThemedStyles(colors => ({
  pointerFrame: { alignItems: 'center', pointerEvents: 'none' },
  pointer: {
    position: 'absolute',
    top: -POINTER_SIZE - SPACING.md,
    width: POINTER_SIZE,
    height: POINTER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.highlight,
    boxShadow: SHADOWS.card,
  },
}));
