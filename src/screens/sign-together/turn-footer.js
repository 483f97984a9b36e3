import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { ViewportFooter } from '../../canvas/viewport-footer';
import { AppText } from '../../components/app-text';
import { Button } from '../../components/button';
import { ButtonRow } from '../../components/button-row';
import { useDialogs } from '../../components/dialog-provider';
import { finishTurn, restartTurn } from '../../state/signing-session';
import { MAX_BAR_FONT_SCALE } from '../../theme/tokens';

function describeTurn(t, { phase, nextBox, boxCount, filledCount }, pages) {
  if (!nextBox) {
    return t('together.turn.review');
  }
  if (phase === 'reading') {
    return t('together.turn.read');
  }
  const pageNumber = pages.findIndex(page => page.id === nextBox.pageId) + 1;
  return t('together.turn.progress', { current: filledCount + 1, total: boxCount, pageNumber });
}

/** The signer's next step. turn is the result of useTurn. */
export function TurnFooter({ turn, pages }) {
  const { t } = useTranslation();
  const status = (
    <AppText
      aria-live="polite"
      variant="detail"
      color="textSecondary"
      align="center"
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
    >
      {describeTurn(t, turn, pages)}
    </AppText>
  );
  return (
    <ViewportFooter status={status}>
      {turn.nextBox ? (
        <NextBoxButton turn={turn} />
      ) : (
        <FinishButtons isDisabled={turn.phase === 'advancing'} />
      )}
    </ViewportFooter>
  );
}

function NextBoxButton({ turn: { phase, nextBox, filledCount, showNextBox, fillBox } }) {
  const { t } = useTranslation();
  if (phase === 'reading') {
    const label = t(filledCount === 0 ? 'together.turn.begin' : 'together.turn.resume');
    return <Button label={label} onPress={showNextBox} />;
  }
  // While advancing, a second tap would fill a box that has not been shown yet.
  return (
    <Button
      icon="draw"
      label={t(`together.turn.fill.${nextBox.kind}`)}
      isDisabled={phase === 'advancing'}
      onPress={() => fillBox(nextBox)}
    />
  );
}

function FinishButtons({ isDisabled }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { askConfirmation, showError } = useDialogs();

  async function confirmRestart() {
    const isConfirmed = await askConfirmation({
      title: t('together.turn.restartTitle'),
      message: t('together.turn.restartMessage'),
      confirmLabel: t('together.turn.restart'),
      isDestructive: true,
    });
    if (isConfirmed) {
      dispatch(restartTurn());
    }
  }

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('together.turn.restart')}
        isDisabled={isDisabled}
        onPress={confirmRestart}
      />
      <Button
        label={t('together.turn.finish')}
        isDisabled={isDisabled}
        onPress={() => dispatch(finishTurn()).catch(showError)}
      />
    </ButtonRow>
  );
}
