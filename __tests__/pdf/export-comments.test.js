import { buildPlacement } from '../../test-utils/builders';
import {
  buildCommentPdf,
  buildPdf,
  buildTextFieldPdf,
  formatForm,
  formatWidget,
  WIDGET_RECT,
} from '../../test-utils/pdf-fixtures';
import { measureInkBounds, readFirstPage } from '../../test-utils/pdf-inspection';
import { buildTextPlacement } from '../../test-utils/pdf-placements';
import { createPdfWorkspace } from '../../test-utils/pdf-workspace';
import { createTemporaryDirectory } from '../../test-utils/temporary-directory';

const WHITE_BOX = formatForm('1 g 0 0 200 20 re f');

const { exportBytes, exportFlat } = createPdfWorkspace(createTemporaryDirectory());

describe('a white-out box', () => {
  const source = buildCommentPdf('/Subtype /Square /AP << /N 20 0 R >>', {
    objects: { 20: WHITE_BOX },
  });

  it('does not hide a placement on it', async () => {
    const placements = [buildPlacement({ x: WIDGET_RECT.x, y: WIDGET_RECT.y })];

    expect(await measureInkBounds(await exportBytes(source, { placements }))).not.toBeNull();
  });

  it('does not hide the value of a field on it', async () => {
    const form = buildTextFieldPdf('', {
      page: '/Annots [10 0 R 20 0 R]',
      objects: { 20: formatWidget('/Subtype /Square /AP << /N 21 0 R >>'), 21: WHITE_BOX },
    });

    expect(await measureInkBounds(await exportFlat(form, { name: 'Dana' }))).not.toBeNull();
  });

  it('stays an annotation when no placement overlaps it', async () => {
    const output = await exportBytes(source, { placements: [buildPlacement({ x: 0, y: 0 })] });

    expect((await readFirstPage(output)).annotations).toMatchObject([{ subtype: 'Square' }]);
  });
});

it('draws the placements of an earlier editable export into a flat one', async () => {
  const placements = [buildTextPlacement('Dana')];
  const editable = await exportBytes(buildPdf(), { mode: 'editable', placements });

  expect(await readFirstPage(await exportFlat(editable))).toMatchObject({
    text: 'Dana',
    annotations: [],
  });
});
