import { createTextPlacement } from '../../src/model/placements';
import { selectIncompleteEntries, selectTaggedLines } from '../../src/state/editor-entries';
import { insertPlacements } from '../../src/state/editor-placement-edits';
import { selectPages } from '../../src/state/editor-selectors';
import { buildAlteredForm } from '../../test-utils/altered-form';
import { buildPlacement } from '../../test-utils/builders';
import { launchWithDocument } from '../../test-utils/launch-store';
import { fillFields } from '../../test-utils/open-draft';

const LONG_TEXT = 'Rivera '.repeat(60);

let file;

beforeAll(async () => {
  file = await buildAlteredForm(form => form.getField('zip').setText(LONG_TEXT));
});

async function openForm() {
  const { store } = await launchWithDocument(file);
  const [{ id: pageId }] = selectPages(store.getState());
  const insertPlacement = placement => store.dispatch(insertPlacements([{ ...placement, pageId }]));
  return {
    store,
    insertPlacement,
    listIncompleteEntries: () => selectIncompleteEntries(store.getState(), 'en'),
    listTaggedLines: () => selectTaggedLines(store.getState(), 'en', [pageId]),
  };
}

describe('incomplete entries', () => {
  it.each([
    ['overflows', LONG_TEXT],
    ['has a character that the font lacks', 'Austin 🏠'],
  ])('include a value that %s', async (_description, city) => {
    const { store, listIncompleteEntries } = await openForm();

    fillFields(store, { fullName: 'Ana Rivera', city });

    expect(listIncompleteEntries().map(entry => entry.input.field.name)).toEqual(['city']);
  });

  it.each([
    ['runs off the page', LONG_TEXT],
    ['has only characters that the font lacks', '李明'],
  ])('include placed text that %s', async (_description, content) => {
    const { insertPlacement, listIncompleteEntries } = await openForm();

    insertPlacement(createTextPlacement({ x: 100, y: 700, content }));

    expect(listIncompleteEntries()).toMatchObject([{ placement: { content } }]);
  });

  it('leave out an overflowing value that came with the file', async () => {
    const { listIncompleteEntries } = await openForm();

    expect(listIncompleteEntries()).toEqual([]);
  });
});

it.each([
  ['has no tag under text', 700, 0],
  ['keeps its tag beside text', 740, 1],
])('a signature line %s', async (_description, y, expectedCount) => {
  const { insertPlacement, listTaggedLines } = await openForm();
  insertPlacement(buildPlacement({ kind: 'signature', signatureId: null, y: 700, width: 200 }));

  insertPlacement(createTextPlacement({ x: 100, y, content: 'Ana Rivera' }));

  expect(listTaggedLines()).toHaveLength(expectedCount);
});
