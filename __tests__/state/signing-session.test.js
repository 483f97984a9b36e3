import { listBoxesToSign } from '../../src/model/signer-boxes';
import { clearSessionSignatures, findNextSigner } from '../../src/model/signing-session';
import { saveOpenDraft } from '../../src/state/autosave';
import { duplicateDocument } from '../../src/state/document-actions';
import { editDraft, selectCanUndo, selectDraft, undoEdit } from '../../src/state/draft-slice';
import { selectRemainingUses } from '../../src/state/entitlement-slice';
import { openDocument } from '../../src/state/open-document';
import {
  declineTurn,
  endGuestSigning,
  finishTurn,
  selectIsFrozen,
  selectIsGuestSigning,
  selectIsSessionCounted,
  SIGN_TOGETHER_REQUEST,
  signBox,
  startGuestSigning,
  startTurn,
} from '../../src/state/signing-session';
import { readSignatures } from '../../src/storage/signature-repository';
import { launchStore, launchWithDocument } from '../../test-utils/launch-store';
import { addSession, SIGNATURE } from '../../test-utils/signing';

let app;
let dispatch;
let getState;

beforeEach(async () => {
  app = await launchWithDocument('agreement');
  ({ dispatch, getState } = app.store);
  dispatch(editDraft(addSession));
});

const getRemainingUses = () => selectRemainingUses(getState(), SIGN_TOGETHER_REQUEST);

function signNextBox() {
  const draft = selectDraft(getState());
  const [box] = listBoxesToSign(draft, findNextSigner(draft).id);
  dispatch(startTurn());
  dispatch(signBox({ boxId: box.id, signature: { ...SIGNATURE, id: box.id }, language: 'en' }));
}

async function completeNextTurn() {
  signNextBox();
  await dispatch(finishTurn());
}

it('does not enter guest mode when the session cannot be saved', async () => {
  app.device.outcomes.disk = 'full';

  await expect(dispatch(startGuestSigning())).rejects.toMatchObject({ code: 'storage-full' });

  expect(selectIsGuestSigning(getState())).toBe(false);
});

describe('in guest mode', () => {
  beforeEach(() => dispatch(startGuestSigning()));

  it('offers no undo', () => {
    signNextBox();

    expect(selectCanUndo(getState())).toBe(false);
  });

  it("does not save a guest's signature for the owner", async () => {
    await completeNextTurn();

    expect(await readSignatures(app.services)).toEqual([]);
  });

  it('stays in guest mode after a relaunch', async () => {
    const { store } = await launchStore(app.device);

    expect(selectIsGuestSigning(store.getState())).toBe(true);
  });

  it('keeps a finished turn through a crash', async () => {
    await completeNextTurn();

    const { store } = await launchStore(app.device);
    await store.dispatch(openDocument(app.documentId));

    expect(findNextSigner(selectDraft(store.getState())).id).toBe('sam');
  });

  it('launches normally once the owner has left', async () => {
    await dispatch(endGuestSigning());

    const { store } = await launchStore(app.device);

    expect(selectIsGuestSigning(store.getState())).toBe(false);
  });

  it('removes the marks of an unfinished turn when the owner leaves', async () => {
    signNextBox();

    await dispatch(endGuestSigning());

    expect(selectDraft(getState()).signatures).toEqual({});
  });

  it('does not let undo bring cleared signatures back', async () => {
    await completeNextTurn();
    await dispatch(endGuestSigning());
    dispatch(editDraft(clearSessionSignatures));

    dispatch(undoEdit());

    expect(selectIsFrozen(getState())).toBe(false);
  });

  it('keeps the free session when the first signer declines', async () => {
    signNextBox();

    await dispatch(declineTurn());

    expect(getRemainingUses()).toBe(1);
  });

  it('uses the free session when the first signer signs', async () => {
    await completeNextTurn();

    expect(getRemainingUses()).toBe(0);
  });

  it('keeps the free session when the first signature cannot be saved', async () => {
    app.device.outcomes.disk = 'full';

    await completeNextTurn();

    expect(getRemainingUses()).toBe(1);
  });

  it('does not extend the free session to a duplicate of the document', async () => {
    await completeNextTurn();
    await dispatch(endGuestSigning());

    await dispatch(openDocument(await dispatch(duplicateDocument(app.documentId))));

    expect(selectIsSessionCounted(getState())).toBe(false);
  });

  it("relaunches into guest mode while an unfinished turn's marks are still stored", async () => {
    signNextBox();
    await dispatch(saveOpenDraft());
    app.device.outcomes.disk = 'full';
    await dispatch(endGuestSigning());

    const { store } = await launchStore(app.device);

    expect(selectIsGuestSigning(store.getState())).toBe(true);
  });
});
