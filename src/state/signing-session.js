// The turns of Sign together. The rules are in model/signing-session.js.
import { fillBox } from '../model/signer-boxes';
import {
  findNextSigner,
  isFrozen,
  markDeclined,
  markSigned,
  reopenSession,
  resetSigner,
} from '../model/signing-session';
import { AppError } from '../services/app-error';
import { removeGuestDocumentId, writeGuestDocumentId } from '../storage/guest-signing-repository';
import { saveOpenDraft } from './autosave';
import { editDraft, resetDraft, selectDraft } from './draft-slice';
import { placementSelected } from './editor-slice';
import { consumeFreeUse } from './entitlement-slice';
import {
  activeSignerChanged,
  guestDocumentChanged,
  selectGuestSigning,
} from './guest-signing-slice';
import { selectOpenDocument } from './open-document-slice';
import { createDateContext } from './signing';

export const SIGN_TOGETHER_REQUEST = { feature: 'signTogether' };

export const selectIsGuestSigning = state => selectGuestSigning(state).documentId !== null;

export const selectIsFrozen = state => selectDraft(state) !== null && isFrozen(selectDraft(state));

export const selectIsSessionCounted = state =>
  selectDraft(state)?.signingSession?.isCounted === true;

/** Enters guest mode. The session is saved first, because a relaunch must find it. */
export function startGuestSigning() {
  return async (dispatch, getState, services) => {
    dispatch(editDraft(reopenSession));
    const isSaved = await dispatch(saveOpenDraft());
    const { documentId, saveErrorCode } = selectOpenDocument(getState());
    if (!isSaved) {
      throw new AppError(saveErrorCode, `the draft of documentId '${documentId}' was not saved`);
    }
    writeGuestDocumentId(services, documentId);
    dispatch(placementSelected(null));
    dispatch(guestDocumentChanged(documentId));
  };
}

export function startTurn() {
  return (dispatch, getState) => {
    dispatch(activeSignerChanged(findNextSigner(selectDraft(getState())).id));
  };
}

/** Applies edit(draft, signerId) as the signer who holds the phone. */
function editAsSigner(edit) {
  return (dispatch, getState) => {
    const { signerId } = selectGuestSigning(getState());
    if (signerId !== null) {
      dispatch(editDraft(draft => edit(draft, signerId)));
    }
  };
}

export function signBox({ boxId, signature, language }) {
  return (dispatch, _getState, services) => {
    const dateContext = createDateContext(services, language);
    dispatch(
      editAsSigner((draft, signerId) =>
        fillBox(draft, { signerId, boxId, signature, dateContext }),
      ),
    );
    services.haptics.triggerFeedback('success');
  };
}

export const restartTurn = () => editAsSigner(resetSigner);

function endTurn(edit) {
  return dispatch => {
    dispatch(editAsSigner(edit));
    dispatch(activeSignerChanged(null));
    return dispatch(saveOpenDraft());
  };
}

export const declineTurn = () => endTurn(markDeclined);

/** The first signer to finish uses up a free session. */
export function finishTurn() {
  return async (dispatch, getState) => {
    const wasCounted = selectIsSessionCounted(getState());
    const signedAt = new Date().toISOString();
    const saving = dispatch(
      endTurn((draft, signerId) => markSigned(draft, { signerId, signedAt })),
    );
    const isFirstSignature = !wasCounted && selectIsSessionCounted(getState());
    // Counting only a saved signature means that a crash cannot cost the free session.
    if ((await saving) && isFirstSignature) {
      dispatch(consumeFreeUse(SIGN_TOGETHER_REQUEST));
    }
  };
}

/** Resolves with whether the stored draft is free of an unfinished turn's marks. */
function discardUnfinishedTurn() {
  return async (dispatch, getState) => {
    const draft = selectDraft(getState());
    if (draft === null || !findNextSigner(draft)) {
      return true;
    }
    dispatch(startTurn());
    return dispatch(endTurn(resetSigner));
  };
}

/** Leaves guest mode. A signer who has not finished has not agreed, so their marks are removed. */
export function endGuestSigning() {
  return async (dispatch, getState, services) => {
    // A full disk must not lock the owner out, so a failed save only keeps the stored guest mode.
    if (await dispatch(discardUnfinishedTurn())) {
      removeGuestDocumentId(services);
    }
    dispatch(resetDraft(selectDraft(getState())));
    dispatch(guestDocumentChanged(null));
  };
}
