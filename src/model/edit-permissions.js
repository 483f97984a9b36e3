// Who may change what. Every edit, undo and redo of the open draft is checked here.
import isEqual from 'lodash/isEqual';
import {
  clearSessionSignatures,
  findNextSigner,
  isFrozen,
  markCounted,
  reopenSession,
  resetSigner,
} from './signing-session';

// The drafts must be equal apart from the marks and the status of the signer whose turn it is.
function isGuestEditAllowed(draft, nextDraft, signerId) {
  if (findNextSigner(draft)?.id !== signerId) {
    return false;
  }
  const removeTurn = turnDraft => markCounted(resetSigner(turnDraft, signerId));
  return isEqual(removeTurn(draft), removeTurn(nextDraft));
}

// The owner never fills a signer's box, and changes nothing under a signature.
function isOwnerEditAllowed(draft, nextDraft) {
  if (!isFrozen(draft)) {
    return !isFrozen(nextDraft);
  }
  return (
    isEqual(nextDraft, clearSessionSignatures(draft)) || isEqual(nextDraft, reopenSession(draft))
  );
}

/** actor is `{ isGuest, signerId }`. A guest has no signerId between turns. */
export function isEditAllowed(draft, nextDraft, actor) {
  return actor.isGuest
    ? isGuestEditAllowed(draft, nextDraft, actor.signerId)
    : isOwnerEditAllowed(draft, nextDraft);
}
