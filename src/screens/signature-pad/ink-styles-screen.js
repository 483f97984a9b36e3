import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../components/app-text';
import { Button } from '../../components/button';
import { useDialogs } from '../../components/dialog-provider';
import { Header } from '../../components/header';
import { Screen } from '../../components/screen';
import { useToast } from '../../components/toast-provider';
import { useSwipeBackDisabled } from '../../components/use-swipe-back-disabled';
import { rememberInk, selectInk, selectLockedInkStyleIds } from '../../state/ink-settings';
import { ComposerLayout } from './composer-layout';
import { DrawingPad } from './drawing-pad';
import { InkControls } from './ink-controls';
import { InkStylePicker } from './ink-style-picker';
import { buildSampleStrokes } from './sample-strokes';
import { useDrawing } from './use-drawing';
import { useInkStyleGate } from './use-ink-style-gate';

const SAMPLE_STROKES = buildSampleStrokes({ loopCount: 4, loopWidth: 60, loopHeight: 80 });

/** A live preview. The choice is only this screen's state until the user keeps it. */
export function InkStylesScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const { showError } = useDialogs();
  const checkInkStyleGate = useInkStyleGate();
  const drawing = useDrawing(SAMPLE_STROKES);
  const [ink, setInk] = useState(useSelector(selectInk));
  const isLocked = useSelector(selectLockedInkStyleIds).includes(ink.styleId);
  useSwipeBackDisabled();

  function keepInk() {
    if (!checkInkStyleGate(ink.styleId)) {
      return;
    }
    try {
      dispatch(rememberInk(ink));
      showToast(t('signatures.inkStyles.kept'));
      navigation.goBack();
    } catch (error) {
      showError(error);
    }
  }

  return (
    <Screen testID="ink-styles-screen">
      <Header title={t('signatures.inkStyles.title')} />
      <ComposerLayout
        leading={
          <AppText variant="detail" color="textSecondary">
            {t('signatures.inkStyles.intro')}
          </AppText>
        }
        renderPad={style => <DrawingPad drawing={drawing} ink={ink} style={style} />}
        footer={
          <Button
            label={t(isLocked ? 'signatures.inkStyles.unlock' : 'signatures.inkStyles.keep')}
            onPress={keepInk}
          />
        }
      >
        <InkControls ink={ink} onChange={setInk} />
        <InkStylePicker ink={ink} onChange={setInk} />
      </ComposerLayout>
    </Screen>
  );
}
