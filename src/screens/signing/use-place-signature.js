import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { useToast } from '../../components/toast-provider';
import { selectDraft, undoToDraft } from '../../state/draft-slice';
import { placeSignature } from '../../state/signing';

/** Returns a function of (signature, target) that signs the open document and offers Undo. */
export function usePlaceSignature() {
  const { t, i18n } = useTranslation();
  const { dispatch, getState } = useStore();
  const showToast = useToast();

  return function placeAndAnnounce(signature, target) {
    const unsignedDraft = selectDraft(getState());
    const result = dispatch(placeSignature({ signature, target, language: i18n.language }));
    if (result === null) {
      return;
    }
    const messageKey = `signatures.${result.isDated ? 'placedAndDated' : 'placed'}.${signature.kind}`;
    showToast(t(messageKey, { count: result.placements.length }), {
      label: t('common.undo'),
      onPress: () => dispatch(undoToDraft(unsignedDraft)),
    });
  };
}
