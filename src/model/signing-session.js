// Sign together. draft.signingSession is `{ id, isCounted, signers }`, and a signer is
// `{ id, name, signedAt, isDeclined }`. A signer's boxes are the placements with their signerId.
import { createId } from './create-id';
import { removePlacements } from './placements';
import { emptyBoxes, isBoxFilled, listBoxesToSign } from './signer-boxes';

export const MIN_SIGNER_COUNT = 2;
export const MAX_SIGNER_COUNT = 6;

const WAITING_STATUS = { signedAt: null, isDeclined: false };

export const listSigners = draft => draft.signingSession?.signers ?? [];

export function getSignerStatus({ signedAt, isDeclined }) {
  if (signedAt !== null) {
    return 'signed';
  }
  return isDeclined ? 'declined' : 'waiting';
}

export const listMissingSigners = draft =>
  listSigners(draft).filter(signer => signer.signedAt === null);

/** Returns the signer whose turn it is, or undefined after the last turn. */
export function findNextSigner(draft) {
  return listSigners(draft).find(signer => getSignerStatus(signer) === 'waiting');
}

/** A document is frozen from a signer's first mark, so that it cannot change under a signature. */
export function isFrozen(draft) {
  return (
    listSigners(draft).some(signer => signer.signedAt !== null) ||
    (draft.signingSession !== null &&
      draft.placements.some(placement => placement.signerId !== null && isBoxFilled(placement)))
  );
}

/**
 * Starts a session, or changes its signers. entries are `{ name, id? }`; the boxes of a signer whose
 * id is not among them are removed.
 */
export function setSigners(draft, entries) {
  if (entries.length < MIN_SIGNER_COUNT || entries.length > MAX_SIGNER_COUNT) {
    throw new RangeError(
      `entries.length is ${entries.length}, expected ${MIN_SIGNER_COUNT} to ${MAX_SIGNER_COUNT}`,
    );
  }
  const signers = entries.map(({ id = createId(), name }) => ({ id, name, ...WAITING_STATUS }));
  const signerIds = signers.map(signer => signer.id);
  return {
    ...removePlacements(
      draft,
      ({ signerId }) => signerId !== null && !signerIds.includes(signerId),
    ),
    signingSession: { id: createId(), isCounted: false, ...draft.signingSession, signers },
  };
}

export function removeSession(draft) {
  return { ...removePlacements(draft, ({ signerId }) => signerId !== null), signingSession: null };
}

function updateSession(draft, changes) {
  return { ...draft, signingSession: { ...draft.signingSession, ...changes } };
}

function updateSigner(draft, signerId, changes) {
  const signers = listSigners(draft).map(signer =>
    signer.id === signerId ? { ...signer, ...changes } : signer,
  );
  return updateSession(draft, { signers });
}

/** Records that the session has been counted against the free limit, so it can always be finished. */
export const markCounted = draft => updateSession(draft, { isCounted: true });

/** A copy of a document has a session of its own, which the original's free use does not cover. */
export function markUncounted(draft) {
  return draft.signingSession === null ? draft : updateSession(draft, { isCounted: false });
}

/** Ends a turn. Returns draft itself while one of the signer's boxes is empty. */
export function markSigned(draft, { signerId, signedAt }) {
  if (!listBoxesToSign(draft, signerId).every(isBoxFilled)) {
    return draft;
  }
  return markCounted(updateSigner(draft, signerId, { signedAt }));
}

/** Returns the draft as it was before the signer's turn. */
export function resetSigner(draft, signerId) {
  return updateSigner(emptyBoxes(draft, signerId), signerId, WAITING_STATUS);
}

export function markDeclined(draft, signerId) {
  return updateSigner(resetSigner(draft, signerId), signerId, { isDeclined: true });
}

function resetSigners(draft, signers) {
  return signers.reduce((nextDraft, signer) => resetSigner(nextDraft, signer.id), draft);
}

/** Gives each signer who declined another turn. */
export const reopenSession = draft => resetSigners(draft, listMissingSigners(draft));

/** Unfreezes the document. The signers and their boxes stay, so that they can sign again. */
export const clearSessionSignatures = draft => resetSigners(draft, listSigners(draft));
