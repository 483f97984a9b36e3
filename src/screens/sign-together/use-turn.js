import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { findTappedBox } from '../../canvas/find-tapped-box';
import { useToast } from '../../components/toast-provider';
import { isBoxFilled, listBoxesToSign } from '../../model/signer-boxes';
import { listSigners } from '../../model/signing-session';
import { getBoxBounds } from '../../page-layout/box-geometry';
import { signBox } from '../../state/signing-session';

// Long enough to see a mark land before the pages move on to the next box.
const ADVANCE_DELAY_MS = 450;

/**
 * Guides signer through their boxes. phase is 'reading' until they ask for the first one, 'atBox'
 * once nextBox has been shown, and 'advancing' just after a box is filled. padBox is the box for
 * which the pad is open, or null.
 */
export function useTurn(draft, signer) {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const [phase, setPhase] = useState('reading');
  const [padBox, setPadBox] = useState(null);
  const [revealRequest, setRevealRequest] = useState(null);
  const boxes = listBoxesToSign(draft, signer.id);
  const filledBoxes = boxes.filter(isBoxFilled);
  const nextBox = boxes.find(box => !isBoxFilled(box));

  function showNextBox() {
    setPhase('atBox');
    if (nextBox) {
      setRevealRequest({ pageId: nextBox.pageId, rect: getBoxBounds(nextBox) });
    }
  }

  const handleAdvance = useEffectEvent(showNextBox);
  useEffect(() => {
    if (phase !== 'advancing') {
      return undefined;
    }
    const timer = setTimeout(() => handleAdvance(), ADVANCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [phase]);

  function applySignature(box, signature) {
    dispatch(signBox({ boxId: box.id, signature, language: i18n.language }));
    setPadBox(null);
    setPhase('advancing');
  }

  /** The first box of a kind opens the pad, and the others take the same mark. */
  function fillBox(box) {
    const earlierBox = filledBoxes.find(({ kind }) => kind === box.kind);
    if (earlierBox) {
      applySignature(box, draft.signatures[earlierBox.signatureId]);
    } else {
      setPadBox(box);
    }
  }

  function handleTap(tap) {
    const box = findTappedBox(
      draft.placements.filter(({ signerId }) => signerId !== null),
      tap,
    );
    if (!box) {
      return false;
    }
    if (box.signerId !== signer.id) {
      const { name } = listSigners(draft).find(({ id }) => id === box.signerId);
      showToast(t('together.turn.otherBox', { name }));
    } else if (box.kind === 'date') {
      showToast(t('together.turn.dateBox'));
    } else if (!isBoxFilled(box)) {
      fillBox(box);
    }
    return true;
  }

  return {
    phase,
    nextBox,
    boxCount: boxes.length,
    filledCount: filledBoxes.length,
    revealRequest,
    padBox,
    showNextBox,
    fillBox,
    handleTap,
    submitPad: signature => applySignature(padBox, signature),
    closePad: () => setPadBox(null),
  };
}
