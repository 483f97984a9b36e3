import { buildPrintedForm, PRINTED_FORM_POINTS } from '../../dev/samples/printed-form';
import { addPlacements, createTextPlacement } from '../../src/model/placements';
import { getDistanceToBox } from '../../src/page-layout/box-geometry';
import { previewPageFields } from '../../src/state/detected-fields';
import { editDraft, selectDraft } from '../../src/state/draft-slice';
import { launchWithDocument } from '../../test-utils/launch-store';
import { buildPrintedPage, buildScan } from '../../test-utils/printed-pages';
import { skewBitmap } from '../../test-utils/simulate-photo';

async function openPage(bytes) {
  const { store } = await launchWithDocument({ name: 'Form.pdf', bytes });
  const [page] = selectDraft(store.getState()).pages;
  return {
    page,
    previewFields: pageChanges => store.dispatch(previewPageFields({ ...page, ...pageChanges })),
    addToDraft: placements => store.dispatch(editDraft(draft => addPlacements(draft, placements))),
  };
}

it('finds nothing new on a second run', async () => {
  const { previewFields, addToDraft } = await openPage(await buildPrintedForm());

  addToDraft(await previewFields());

  expect(await previewFields()).toEqual([]);
});

it('skips a line on which the user has placed text', async () => {
  const { page, previewFields, addToDraft } = await openPage(await buildPrintedForm());
  const { x, y } = PRINTED_FORM_POINTS.fullName;

  addToDraft([createTextPlacement({ pageId: page.id, x, y: y - 5, content: 'Ana Rivera' })]);

  expect((await previewFields()).map(({ label }) => label)).not.toContain('Full name');
});

it('skips a line that has a form field', async () => {
  const bytes = await buildPrintedPage(({ page, drawText }) => {
    drawText(`Name: ${'_'.repeat(30)}\n\nCity: ${'_'.repeat(30)}`, { y: 100 });
    const field = page.doc.getForm().createTextField('name');
    field.addToPage(page, { x: 88, y: 692, width: 160, height: 14, borderWidth: 0 });
  });
  const { previewFields } = await openPage(bytes);

  expect(await previewFields()).toMatchObject([{ label: 'City' }]);
});

it('turns the fields of a skewed scan with its print', async () => {
  const alterBitmap = bitmap => skewBitmap(bitmap, 2);
  const { previewFields } = await openPage(
    await buildScan(await buildPrintedForm(), { alterBitmap }),
  );

  const [placement] = await previewFields();

  expect(placement.rotationDeg).toBeCloseTo(2, 1);
});

it('reads a sideways scan as the user has turned it', async () => {
  const { page, previewFields } = await openPage(
    await buildScan(await buildPrintedForm(), { rotation: 90 }),
  );
  const { x, y } = PRINTED_FORM_POINTS.fullName;

  const [placement] = await previewFields({ rotation: 270 });

  expect(placement.rotationDeg).toBe(90);
  expect(getDistanceToBox(placement, { x: page.width - y, y: x })).toBe(0);
});

it('finds nothing on a blank page', async () => {
  const { previewFields } = await openPage(await buildPrintedForm());

  expect(await previewFields({ sourceId: null, sourcePageIndex: null })).toEqual([]);
});
