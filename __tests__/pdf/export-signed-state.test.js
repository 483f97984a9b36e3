import { buildFormPdf, buildPdf, formatForm, formatText } from '../../test-utils/pdf-fixtures';
import { measureInkBounds, readFirstPage } from '../../test-utils/pdf-inspection';
import { buildSignaturePlacement, buildTextPlacement } from '../../test-utils/pdf-placements';
import { createPdfWorkspace } from '../../test-utils/pdf-workspace';
import { createTemporaryDirectory } from '../../test-utils/temporary-directory';

const MODES = ['flat', 'editable'];

const { exportBytes, openBytes } = createPdfWorkspace(createTemporaryDirectory());

describe('signed state', () => {
  const digitallySigned = buildFormPdf({
    widgets: [
      '/FT /Sig /T (approval) /V << /Type /Sig /ByteRange [0 1 2 3] >> /AP << /N 20 0 R >>',
    ],
    objects: { 20: formatForm(formatText('Signed by Dana')) },
  });

  it.each([
    ['a signature', buildSignaturePlacement(), true],
    ['an empty signature box', buildSignaturePlacement({ signatureId: null }), false],
    ['text', buildTextPlacement('Dana'), false],
  ])('of an export with %s', async (_, placement, expected) => {
    const output = await exportBytes(buildPdf(), { placements: [placement] });

    expect((await openBytes(output)).isSigned).toBe(expected);
  });

  it('keeps the look of a digital signature, without the data that rewriting breaks', async () => {
    const output = await exportBytes(digitallySigned, { mode: 'editable' });

    expect((await readFirstPage(output)).text).toBe('Signed by Dana');
    expect(output.includes('ByteRange')).toBe(false);
  });

  describe('with removesSignatures', () => {
    const exportTemplate = source =>
      exportBytes(source, { mode: 'editable', removesSignatures: true });

    it('empties a signed field', async () => {
      const template = await exportTemplate(digitallySigned);

      expect((await openBytes(template)).fields).toMatchObject([
        { name: 'approval', isSigned: false },
      ]);
      expect(template.includes('Dana')).toBe(false);
    });

    it.each(MODES)('drops the signature, date and TINs of an earlier %s export', async mode => {
      const placements = [
        buildSignaturePlacement(),
        buildTextPlacement('01/04/2027', { kind: 'date' }),
        buildTextPlacement('SSN 123-45-6789'),
        buildTextPlacement('12-3456789'),
      ];

      const template = await exportTemplate(await exportBytes(buildPdf(), { mode, placements }));

      expect(await measureInkBounds(template)).toBeNull();
      expect((await openBytes(template)).isSigned).toBe(false);
    });

    it('drops a TIN that a flat export drew in several fields', async () => {
      const form = buildFormPdf({ widgets: ['a', 'b', 'c'].map(name => `/FT /Tx /T (${name})`) });
      const fieldValues = { a: '12', b: '3456789', c: '12 Elm St' };

      const template = await exportTemplate(await exportBytes(form, { fieldValues }));

      expect((await readFirstPage(template)).text).toBe('12 Elm St');
    });

    it('keeps the other text of an earlier export', async () => {
      const earlierExport = await exportBytes(buildPdf(), {
        placements: [buildTextPlacement('Unit 4')],
      });

      expect((await readFirstPage(await exportTemplate(earlierExport))).text).toBe('Unit 4');
    });
  });
});
