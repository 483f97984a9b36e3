import { addInitialsToEveryPage, removeBox } from '../../src/model/box-assignment';
import { isEditAllowed } from '../../src/model/edit-permissions';
import { setFieldValues } from '../../src/model/field-values';
import { addPlacements, updatePlacement } from '../../src/model/placements';
import { listBoxesToSign } from '../../src/model/signer-boxes';
import {
  clearSessionSignatures,
  markDeclined,
  reopenSession,
  resetSigner,
} from '../../src/model/signing-session';
import { buildPlacement, SOURCE_ID } from '../../test-utils/builders';
import { addSession, completeTurn, fillFirstBox } from '../../test-utils/signing';

const OWNER = { isGuest: false, signerId: null };
const ANA = { isGuest: true, signerId: 'ana' };
const SAM = { isGuest: true, signerId: 'sam' };

const unsignedDraft = addSession();
const frozenDraft = completeTurn(unsignedDraft, 'ana');
const getBoxId = signerId => listBoxesToSign(unsignedDraft, signerId)[0].id;
const canApply = (actor, draft, edit) => isEditAllowed(draft, edit(draft), actor);

const DOCUMENT_EDITS = Object.entries({
  'change a field': draft => setFieldValues(draft, SOURCE_ID, { rent: '1' }),
  'add a mark': draft => addPlacements(draft, [buildPlacement()]),
  'delete a page': draft => ({ ...draft, pages: draft.pages.slice(0, -1) }),
  "move the first signer's box": draft => updatePlacement(draft, getBoxId('ana'), { x: 0 }),
  "remove the second signer's box": draft => removeBox(draft, getBoxId('sam')),
  'add boxes': draft => addInitialsToEveryPage(draft, 'sam'),
  'drop the session': draft => ({ ...draft, signingSession: null }),
});

describe('a signer', () => {
  it('can fill their own boxes and finish', () => {
    expect(canApply(SAM, frozenDraft, draft => completeTurn(draft, 'sam'))).toBe(true);
  });

  it('can decline', () => {
    expect(canApply(SAM, frozenDraft, draft => markDeclined(draft, 'sam'))).toBe(true);
  });

  it.each(DOCUMENT_EDITS)('cannot %s', (_description, edit) => {
    expect(canApply(SAM, frozenDraft, edit)).toBe(false);
  });

  it("cannot fill another signer's box", () => {
    expect(canApply(ANA, unsignedDraft, draft => fillFirstBox(draft, 'sam'))).toBe(false);
  });

  it("cannot clear another signer's signature", () => {
    expect(canApply(SAM, frozenDraft, clearSessionSignatures)).toBe(false);
  });

  it('cannot sign before their turn', () => {
    expect(canApply(SAM, unsignedDraft, draft => fillFirstBox(draft, 'sam'))).toBe(false);
  });

  it('cannot change their boxes after finishing', () => {
    expect(canApply(ANA, frozenDraft, draft => resetSigner(draft, 'ana'))).toBe(false);
  });
});

it('lets nobody sign between turns', () => {
  const guest = { isGuest: true, signerId: null };

  expect(canApply(guest, frozenDraft, draft => fillFirstBox(draft, 'sam'))).toBe(false);
});

describe('the owner', () => {
  it.each(DOCUMENT_EDITS)('can %s before the first signature', (_description, edit) => {
    expect(canApply(OWNER, unsignedDraft, edit)).toBe(true);
  });

  it.each(DOCUMENT_EDITS)('cannot %s after the first signature', (_description, edit) => {
    expect(canApply(OWNER, frozenDraft, edit)).toBe(false);
  });

  it("cannot fill a signer's box", () => {
    expect(canApply(OWNER, unsignedDraft, draft => fillFirstBox(draft, 'ana'))).toBe(false);
  });

  it('can clear all of the signatures', () => {
    expect(canApply(OWNER, frozenDraft, clearSessionSignatures)).toBe(true);
  });

  it('cannot clear only one of them', () => {
    expect(
      canApply(OWNER, completeTurn(frozenDraft, 'sam'), draft => resetSigner(draft, 'sam')),
    ).toBe(false);
  });

  it('can resume after a signer has declined', () => {
    expect(canApply(OWNER, markDeclined(frozenDraft, 'sam'), reopenSession)).toBe(true);
  });
});
