import {
  addBoxAtPoint,
  addInitialsToEveryPage,
  assignLine,
  removeBox,
} from '../../src/model/box-assignment';
import { listBoxesToSign } from '../../src/model/signer-boxes';
import { SIGNERS_SCHEMA } from '../../src/model/signers-schema';
import { getOverlapFraction } from '../../src/model/signing-geometry';
import {
  clearSessionSignatures,
  findNextSigner,
  listMissingSigners,
  markDeclined,
  markSigned,
  removeSession,
  reopenSession,
  setSigners,
} from '../../src/model/signing-session';
import { getCenter } from '../../src/page-layout/box-geometry';
import { transformPoint } from '../../src/page-layout/matrix';
import { getPageToDisplayMatrix } from '../../src/page-layout/page-geometry';
import { buildDraft } from '../../test-utils/builders';
import { addSession, buildLine, completeTurn, fillFirstBox } from '../../test-utils/signing';

const draft = addSession();
const listBoxes = ({ placements }, kind) => placements.filter(box => box.kind === kind);

describe('signers', () => {
  const validateNames = (...names) =>
    SIGNERS_SCHEMA.validate({ signers: names.map(name => ({ name })) });

  it.each([1, 7])('cannot number %i', signerCount => {
    expect(() => setSigners(draft, Array(signerCount).fill({ name: 'Ana' }))).toThrow(RangeError);
  });

  it('need a name', () => {
    expect(validateNames('Ana', '  ').error.message).toBe('together.names.required');
  });

  it('need names that differ by more than case and accents', () => {
    expect(validateNames('José', ' jose').error.message).toBe('together.names.repeated');
  });

  it('take their boxes with them when they are removed', () => {
    const { placements } = setSigners(draft, [{ id: 'ana', name: 'Ana' }, { name: 'Lee' }]);

    expect(placements.map(box => box.signerId)).toEqual(['ana', 'ana']);
  });
});

describe('boxes', () => {
  const line = buildLine({ dateRect: { x: 400, y: 604, width: 120, height: 16 } });
  const assignment = { signerId: 'ana', line, sources: {}, dateFormat: 'MM/dd/yyyy' };

  it('include the date of an assigned line', () => {
    expect(assignLine(buildDraft(), assignment).placements).toMatchObject([
      { kind: 'signature', signerId: 'ana', ...line.rect },
      { kind: 'date', signerId: 'ana', ...line.dateRect },
    ]);
  });

  it("lose a line's date together with its signature box", () => {
    const assignedDraft = assignLine(buildDraft(), assignment);

    expect(removeBox(assignedDraft, assignedDraft.placements[0].id).placements).toEqual([]);
  });

  it('stand on the printed rule that was tapped', () => {
    const point = { pageId: draft.pages[0].id, x: 110, y: 503 };
    const rules = [{ x: 100, y: 500, width: 250 }];

    const [box] = addBoxAtPoint(buildDraft(), {
      signerId: 'ana',
      kind: 'signature',
      point,
      rules,
    }).placements;

    expect({ left: box.x, bottom: box.y + box.height }).toEqual({ left: 100, bottom: 500 });
  });

  it('for initials go on each page once', () => {
    const initialedDraft = addInitialsToEveryPage(addInitialsToEveryPage(draft, 'ana'), 'ana');

    expect(listBoxes(initialedDraft, 'initials').map(box => box.pageId)).toEqual(
      draft.pages.map(page => page.id),
    );
  });

  it("for two signers' initials do not overlap", () => {
    const boxes = listBoxes(
      ['ana', 'sam'].reduce(addInitialsToEveryPage, buildDraft()),
      'initials',
    );

    expect(getOverlapFraction(...boxes)).toBe(0);
  });

  it('for initials go at the bottom right of a rotated page', () => {
    const page = { ...draft.pages[0], rotation: 90 };

    const [box] = addInitialsToEveryPage(buildDraft({ pages: [page] }), 'ana').placements;

    expect(transformPoint(getPageToDisplayMatrix(page), getCenter(box))).toEqual({
      x: expect.closeTo(744),
      y: expect.closeTo(578),
    });
  });

  it('are visited in reading order', () => {
    const boxes = listBoxesToSign(
      addSession(addInitialsToEveryPage(buildDraft({ pageCount: 2 }), 'ana')),
      'ana',
    );

    expect(boxes.map(box => box.kind)).toEqual(['signature', 'initials', 'initials']);
  });

  it('are visited from the displayed top of a rotated page', () => {
    const turnedDraft = addSession(buildDraft({ pages: [{ ...draft.pages[0], rotation: 180 }] }));

    const boxes = listBoxesToSign(addInitialsToEveryPage(turnedDraft, 'ana'), 'ana');

    expect(boxes.map(box => box.kind)).toEqual(['signature', 'initials']);
  });
});

describe('a turn', () => {
  it("dates only the signer's own date boxes", () => {
    expect(listBoxes(fillFirstBox(draft, 'ana'), 'date').map(box => box.content)).toEqual([
      '03/04/2027',
      '',
    ]);
  });

  it('cannot finish while a box is empty', () => {
    expect(markSigned(draft, { signerId: 'ana', signedAt: '2027-03-04T10:00:00Z' })).toBe(draft);
  });

  it('passes to the next signer', () => {
    expect(findNextSigner(completeTurn(draft, 'ana')).id).toBe('sam');
  });

  it('that is declined leaves no mark', () => {
    const declinedDraft = markDeclined(fillFirstBox(draft, 'ana'), 'ana');

    expect({ ...declinedDraft, signingSession: null }).toEqual({ ...draft, signingSession: null });
  });

  it('that was declined comes again when the session resumes', () => {
    const endedDraft = completeTurn(markDeclined(draft, 'ana'), 'sam');

    expect(findNextSigner(reopenSession(endedDraft)).id).toBe('ana');
  });
});

describe('a session', () => {
  const completeDraft = ['ana', 'sam'].reduce(completeTurn, draft);

  it('leaves nothing behind when it is removed', () => {
    expect(removeSession(draft)).toEqual(buildDraft({ pageCount: 3 }));
  });

  it('misses nobody once all boxes are signed', () => {
    expect(listMissingSigners(completeDraft)).toEqual([]);
  });

  it('returns to its start, still counted, when its signatures are cleared', () => {
    expect(clearSessionSignatures(completeDraft)).toEqual({
      ...draft,
      signingSession: { ...draft.signingSession, isCounted: true },
    });
  });
});
