import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { useDialogs } from '../../components/dialog-provider';
import { Sheet } from '../../components/sheet';
import { createSigningTarget } from '../../state/signing';
import { useEnsureEditable } from '../sign-together/use-ensure-editable';
import { SavedSignatureCard } from '../signature-pad/saved-signature-card';
import { useSavedSignatures } from '../signature-pad/use-saved-signatures';
import { SigningOptions } from './signing-options';
import { usePlaceSignature } from './use-place-signature';

/**
 * Returns `{ startSigning, signingSheet }`. startSigning({ kind, lineId }) offers the saved
 * signatures of that kind in signingSheet, which the caller renders, or opens the pad if none exists.
 */
export function useSigning() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showError } = useDialogs();
  const ensureEditable = useEnsureEditable();
  const placeSignature = usePlaceSignature();
  const { signatures, loadSignatures, deleteSignature } = useSavedSignatures();
  const [isOpen, setIsOpen] = useState(false);
  const [kind, setKind] = useState('signature');
  const [target, setTarget] = useState(createSigningTarget);

  function openPad(params) {
    setIsOpen(false);
    navigation.navigate('SignaturePad', params);
  }

  async function startSigning(request) {
    if (!(await ensureEditable())) {
      return;
    }
    // A signature can still be drawn when the saved ones cannot be read.
    const savedSignatures = await loadSignatures().catch(error => showError(error).then(() => []));
    const initialTarget = createSigningTarget(request.lineId);
    if (savedSignatures.some(signature => signature.kind === request.kind)) {
      setKind(request.kind);
      setTarget(initialTarget);
      setIsOpen(true);
    } else {
      openPad({ kind: request.kind, target: initialTarget });
    }
  }

  function chooseSignature(signature) {
    setIsOpen(false);
    placeSignature(signature, target);
  }

  const signingSheet = (
    <Sheet
      isOpen={isOpen}
      onClose={() => setIsOpen(false)}
      title={t(`signatures.choose.${kind}`)}
      subtitle={t('signatures.choose.hint')}
    >
      {signatures
        ?.filter(signature => signature.kind === kind)
        .map((signature, index) => (
          <SavedSignatureCard
            key={signature.id}
            signature={signature}
            number={index + 1}
            onChoose={chooseSignature}
            onDelete={deleteSignature}
          />
        ))}
      <SigningOptions kind={kind} target={target} onChange={setTarget} />
      <Button
        variant="secondary"
        icon="plus"
        label={t(`signatures.new.${kind}`)}
        onPress={() => openPad({ kind, target })}
      />
    </Sheet>
  );

  return { startSigning, signingSheet };
}
