import { assignLine } from '../../src/model/box-assignment';
import { editDraft, resetDraft, selectDraft, undoEdit } from '../../src/state/draft-slice';
import { selectSelectedPlacementId, viewportMoved } from '../../src/state/editor-slice';
import { sourceAdded } from '../../src/state/open-document-slice';
import { pageAnalysisSlice } from '../../src/state/page-analysis-slice';
import { selectUnsignedSignatureLines } from '../../src/state/signature-lines';
import { createSigningTarget, placeSignature } from '../../src/state/signing';
import { createStore } from '../../src/state/store';
import { buildDraft, SOURCE_ID } from '../../test-utils/builders';
import { buildLine, SIGNATURE } from '../../test-utils/signing';
import { createTestDevice } from '../../test-utils/test-device';

const DRAFT = buildDraft({ pageCount: 5 });
const LINES = [
  { id: 'first', dateRect: { x: 400, y: 604, width: 120, height: 16 } },
  { id: 'second' },
  { id: 'third' },
  { id: 'witness', isForOtherParty: true },
  { id: 'initials', kind: 'initials' },
].map((line, index) => buildLine({ ...line, pageId: DRAFT.pages[index].id }));

let store;

beforeEach(() => {
  store = createStore(createTestDevice().createServices());
  store.dispatch(resetDraft(DRAFT));
  for (const line of LINES) {
    const analysis = { signatureLines: [line] };
    store.dispatch(
      pageAnalysisSlice.actions.pageAnalyzed({ documentId: null, pageId: line.pageId, analysis }),
    );
  }
});

function signTarget(targetOverrides) {
  const target = { ...createSigningTarget(), ...targetOverrides };
  return store.dispatch(placeSignature({ signature: SIGNATURE, target, language: 'en' }));
}

const listUnsignedIds = () => selectUnsignedSignatureLines(store.getState()).map(line => line.id);

it('signs only the tapped line at first', () => {
  signTarget({ lineId: 'second' });

  expect(listUnsignedIds()).toEqual(['first', 'third', 'witness', 'initials']);
});

it("signs another party's line when it is the tapped one", () => {
  signTarget({ lineId: 'witness' });

  expect(listUnsignedIds()).not.toContain('witness');
});

it('signs the page in view when no line was tapped', () => {
  store.dispatch(viewportMoved({ pageId: DRAFT.pages[2].id, x: 300, y: 200 }));

  expect(signTarget().placements).toMatchObject([{ pageId: DRAFT.pages[2].id }]);
});

describe('Apply to all', () => {
  it("skips initials lines and other parties' lines", () => {
    signTarget({ appliesToAll: true });

    expect(listUnsignedIds()).toEqual(['witness', 'initials']);
  });

  it("skips a witness's signature field", () => {
    const widgets = [{ pageIndex: 0, rect: { ...LINES[0].rect, y: 100 }, rotationDeg: 0 }];
    const fields = [{ name: 'attester', type: 'signature', tooltip: 'Witness signature', widgets }];
    store.dispatch(sourceAdded({ sourceId: SOURCE_ID, source: { fields } }));

    signTarget({ appliesToAll: true });

    expect(listUnsignedIds()).toContain(`${DRAFT.pages[0].id}/attester/0`);
  });

  it('skips a deselected line', () => {
    signTarget({ appliesToAll: true, excludedLineIds: ['second'] });

    expect(listUnsignedIds()).toContain('second');
  });

  it('skips a line that is signed already', () => {
    signTarget({ lineId: 'second' });

    expect(signTarget({ appliesToAll: true }).placements).toHaveLength(2);
  });

  it('skips a line that is assigned to a signer', () => {
    store.dispatch(
      editDraft(draft => assignLine(draft, { signerId: 'sam', line: LINES[1], sources: {} })),
    );

    expect(signTarget({ appliesToAll: true }).placements).toHaveLength(2);
  });

  it('stores the path once', () => {
    signTarget({ appliesToAll: true });

    expect(JSON.stringify(selectDraft(store.getState())).split(SIGNATURE.path)).toHaveLength(2);
  });

  it('selects the signature on the tapped line', () => {
    const { placements } = signTarget({ appliesToAll: true, lineId: 'third' });

    expect(selectSelectedPlacementId(store.getState())).toBe(placements[2].id);
  });

  it('is one undo step, with its dates', () => {
    signTarget({ appliesToAll: true });

    store.dispatch(undoEdit());

    expect(selectDraft(store.getState())).toEqual(DRAFT);
  });
});
