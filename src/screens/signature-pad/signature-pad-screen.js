import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useDialogs } from '../../components/dialog-provider';
import { SegmentedControl } from '../../components/segmented-control';
import { useToast } from '../../components/toast-provider';
import { useDiscardConfirmation } from '../../components/use-discard-confirmation';
import { useSwipeBackDisabled } from '../../components/use-swipe-back-disabled';
import { describeError } from '../../i18n/describe-error';
import { SIGNATURE_KINDS } from '../../model/signatures';
import { useServices } from '../../services/services-context';
import { rememberInk, selectInk } from '../../state/ink-settings';
import { selectMyDetails } from '../../state/my-details-slice';
import { writeSignature } from '../../storage/signature-repository';
import { SigningOptions } from '../signing/signing-options';
import { usePlaceSignature } from '../signing/use-place-signature';
import { describeDiscardQuestion, SignatureComposer } from './signature-composer';
import { useDrawing } from './use-drawing';
import { useInkStyleGate } from './use-ink-style-gate';

/** Params: kind, and a signing target if the open document is to be signed as well. */
export function SignaturePadScreen({ navigation, route }) {
  const placesInDocument = route.params.target !== undefined;
  const { t } = useTranslation();
  const showToast = useToast();
  const checkInkStyleGate = useInkStyleGate();
  const placeSignature = usePlaceSignature();
  const { isSaving, saveSignature } = useSaveSignature({ isOptional: placesInDocument });
  const { name } = useSelector(selectMyDetails);
  const initialInk = useSelector(selectInk);
  const [kind, setKind] = useState(route.params.kind);
  const [target, setTarget] = useState(route.params.target);
  const drawing = useDrawing();
  // The composer asks on Cancel. This asks when a file from another app replaces the screen.
  const allowLeaving = useDiscardConfirmation(!drawing.isEmpty, describeDiscardQuestion(t));
  useSwipeBackDisabled();

  function closePad() {
    allowLeaving();
    navigation.goBack();
  }

  async function submitSignature(signature, ink) {
    if (!checkInkStyleGate(signature.inkStyleId) || !(await saveSignature(signature, ink))) {
      return;
    }
    closePad();
    if (placesInDocument) {
      placeSignature(signature, target);
    } else {
      showToast(t(`signatures.saved.added.${kind}`));
    }
  }

  return (
    <SignatureComposer
      title={t(`signatures.new.${kind}`)}
      kind={kind}
      drawing={drawing}
      initialName={name}
      initialInk={initialInk}
      hasInkStyles
      submitLabel={t(placesInDocument ? 'signatures.pad.saveAndPlace' : 'common.save')}
      isBusy={isSaving}
      leading={
        <SegmentedControl
          label={t('signatures.pad.kindLabel')}
          options={SIGNATURE_KINDS.map(value => ({ value, label: t(`signatures.kinds.${value}`) }))}
          value={kind}
          onChange={setKind}
        />
      }
      onSubmit={submitSignature}
      onCancel={closePad}
    >
      {placesInDocument && <SigningOptions kind={kind} target={target} onChange={setTarget} />}
    </SignatureComposer>
  );
}

/**
 * saveSignature resolves with whether to go on. If isOptional, the user can go on after a failure.
 * isSaving then stays true, so that a second tap cannot sign again while the screen closes.
 */
function useSaveSignature({ isOptional }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const services = useServices();
  const { askConfirmation, showError } = useDialogs();
  const [isSaving, setIsSaving] = useState(false);

  async function explainFailure(error) {
    if (!isOptional) {
      await showError(error);
      return false;
    }
    return askConfirmation({
      title: describeError(t, error).title,
      message: t('signatures.pad.saveFailed'),
      confirmLabel: t('signatures.pad.placeOnly'),
    });
  }

  async function saveSignature(signature, ink) {
    setIsSaving(true);
    try {
      dispatch(rememberInk(ink));
      await writeSignature(services, signature);
      return true;
    } catch (error) {
      const shouldContinue = await explainFailure(error);
      setIsSaving(shouldContinue);
      return shouldContinue;
    }
  }

  return { isSaving, saveSignature };
}
