import {
  buildCommentPdf,
  buildTextFieldPdf,
  formatForm,
  WIDGET_RECT,
} from '../../test-utils/pdf-fixtures';
import { measureInkBounds } from '../../test-utils/pdf-inspection';
import { createPdfWorkspace } from '../../test-utils/pdf-workspace';
import { createTemporaryDirectory } from '../../test-utils/temporary-directory';

const ANNOTATION_ENTRIES = '/OC 30 0 R /AP << /N 20 0 R >>';

const { exportFlat, openBytes, writeDisplayBytes } = createPdfWorkspace(createTemporaryDirectory());

describe.each([
  ['hidden', '/OFF [30 0 R]', null],
  ['visible', '', WIDGET_RECT],
])('a %s layer', (_, configuration, expected) => {
  const options = {
    objects: { 20: formatForm('0 0 200 20 re f'), 30: '<< /Type /OCG /Name (Draft) >>' },
    catalog: `/OCProperties << /OCGs [30 0 R] /D << ${configuration} >> >>`,
  };

  it('applies to its stamp in the display PDF', async () => {
    const pdf = await openBytes(buildCommentPdf(`/Subtype /Stamp ${ANNOTATION_ENTRIES}`, options));

    expect(await measureInkBounds(await writeDisplayBytes(pdf))).toEqual(expected);
  });

  it('applies to its widget in a flat export', async () => {
    const output = await exportFlat(buildTextFieldPdf(ANNOTATION_ENTRIES, options));

    expect(await measureInkBounds(output)).toEqual(expected);
  });
});
