import { PDFName } from 'pdf-lib';
import {
  buildFormPdf,
  buildTextFieldPdf,
  formatForm,
  formatPageRef,
  formatStream,
  formatText,
  PAGE_SIZE,
  WIDGET_RECT,
} from '../../test-utils/pdf-fixtures';
import {
  loadWithPdfLib,
  measureEdgeError,
  measureInkBounds,
  readFirstPage,
} from '../../test-utils/pdf-inspection';
import { createPdfWorkspace } from '../../test-utils/pdf-workspace';
import { renderPdfPage } from '../../test-utils/pdfjs';
import { createTemporaryDirectory } from '../../test-utils/temporary-directory';

const MODES = ['flat', 'editable'];
const FILLED_BOX = formatForm('0 0 200 20 re f');

const { exportBytes, exportFlat, exportEditable } = createPdfWorkspace(createTemporaryDirectory());

describe('widgets missing from /Fields', () => {
  const source = buildTextFieldPdf('', { acroForm: '/Fields []' });

  it('are filled', async () => {
    expect((await readFirstPage(await exportFlat(source, { name: 'Dana' }))).text).toBe('Dana');
  });

  it('return to the field tree in an editable export', async () => {
    const output = await loadWithPdfLib(await exportEditable(source, { name: 'Dana' }));

    expect(output.getForm().getTextField('name').getText()).toBe('Dana');
  });
});

describe('a field whose widgets have different on-states', () => {
  const source = buildFormPdf({
    widgets: [
      '/Parent 21 0 R /Rect [10 10 30 30] /AS /1 /AP << /N << /1 20 0 R >> >>',
      '/Parent 21 0 R /AS /Off /AP << /N << /2 20 0 R >> >>',
    ],
    objects: { 20: FILLED_BOX, 21: '<< /FT /Btn /T (status) /V /1 /Kids [10 0 R 11 0 R] >>' },
    acroForm: '/Fields [21 0 R]',
  });

  it('draws only the chosen box', async () => {
    expect(await measureInkBounds(await exportFlat(source, { status: '2' }))).toEqual(WIDGET_RECT);
  });

  it('stores the chosen state and clears the other', async () => {
    const output = await loadWithPdfLib(await exportEditable(source, { status: '2' }));

    const { acroField } = output.getForm().getField('status');
    const states = acroField.getWidgets().map(widget => widget.getAppearanceState());
    expect([acroField.V(), ...states].map(String)).toEqual(['/2', '/Off', '/2']);
  });
});

describe('appearance geometry', () => {
  it.each([
    ['reversed /Rect corners', '/Rect [250 120 50 100]', FILLED_BOX],
    ['a /BBox unlike /Rect', '', formatForm('30 40 10 10 re f', '/BBox [30 40 40 50]')],
    ['a /Matrix', '', formatForm('0 0 200 20 re f', '/Matrix [0 2 -2 0 7 9]')],
    ['no /Subtype', '', formatStream('0 0 200 20 re f', '/BBox [0 0 200 20]')],
  ])('maps an appearance with %s onto the widget', async (_, entries, appearance) => {
    const source = buildTextFieldPdf(`/AP << /N 20 0 R >> ${entries}`, {
      objects: { 20: appearance },
    });

    expect(await measureInkBounds(await exportFlat(source))).toEqual(WIDGET_RECT);
  });

  it('runs text upward in a widget with /MK /R 90', async () => {
    const source = buildTextFieldPdf('/Rect [50 20 70 180] /MK << /R 90 >>');

    const ink = await measureInkBounds(await exportFlat(source, { name: 'HHHHHHHH' }));

    expect(ink.height).toBeGreaterThan(5 * ink.width);
    expect(ink.y + ink.height).toBeGreaterThan(175);
  });
});

describe('widgets with no usable appearance', () => {
  it.each([
    ['no /AP', ''],
    ['a state that is not a stream', '/AP << /N << /Yes << >> >> >>'],
    ['an empty stream', '/AP << /N << /Yes 20 0 R >> >>'],
    ['a missing font', '/AP << /N << /Yes 21 0 R >> >>'],
    ['an empty state name', '/AP << /N << / 20 0 R >> >>'],
  ])('draws a mark in a check box with %s', async (_, entries) => {
    const source = buildFormPdf({
      widgets: [`/FT /Btn /T (agrees) /Rect [50 100 70 120] ${entries}`],
      objects: { 20: formatForm('q Q'), 21: formatForm('BT /ZaDb 12 Tf (4) Tj ET') },
    });

    const ink = await measureInkBounds(await exportFlat(source, { agrees: 'Yes' }));

    expect(measureEdgeError(ink, { ...WIDGET_RECT, width: 20 })).toBeLessThan(4);
  });

  it('flattens an empty signature field to nothing', async () => {
    const output = await exportFlat(buildFormPdf({ widgets: ['/FT /Sig /T (signature)'] }));

    expect(await measureInkBounds(output)).toBeNull();
  });

  it('draws a value that the source stores but does not show', async () => {
    expect((await readFirstPage(await exportFlat(buildTextFieldPdf('/V (Dana)')))).text).toBe(
      'Dana',
    );
  });
});

describe('annotation flags', () => {
  it.each([
    ['Hidden', 2],
    ['NoView', 36],
  ])('does not draw a %s widget', async (_, flags) => {
    const output = await exportFlat(buildTextFieldPdf(`/F ${flags}`), { name: 'Dana' });

    expect(await measureInkBounds(output)).toBeNull();
  });

  it.each([
    ['drops a screen-only', 0, ''],
    ['keeps a printing', 4, 'Reset'],
  ])('%s button', async (_, flags, expected) => {
    const source = buildFormPdf({
      widgets: [`/FT /Btn /Ff 65536 /T (reset) /F ${flags} /AP << /N 20 0 R >>`],
      objects: { 20: formatForm(formatText('Reset')) },
    });

    expect((await readFirstPage(await exportFlat(source))).text).toBe(expected);
  });

  it('draws a value entered in a non-printing widget', async () => {
    const output = await exportFlat(buildTextFieldPdf('/F 0'), { name: 'Dana' });

    expect((await readFirstPage(output)).text).toBe('Dana');
  });

  it('makes a filled widget printable in an editable export', async () => {
    const output = await exportEditable(buildTextFieldPdf('/F 0'), { name: 'Dana' });

    expect((await readFirstPage(output)).widgets[0].annotationFlags).toBe(4);
  });
});

describe('what the user did not change', () => {
  it('renders as in the source', async () => {
    const source = buildFormPdf({
      widgets: [
        '/FT /Tx /T (name) /V (Dana) /AP << /N 20 0 R >>',
        '/FT /Btn /T (agrees) /Rect [50 40 250 60] /AS /On /V /On /AP << /N << /On 21 0 R >> >>',
      ],
      objects: { 20: formatForm(`1 1 198 18 re S ${formatText('Dana', 77)}`), 21: FILLED_BOX },
    });
    const expected = buildFormPdf({
      widgets: [],
      objects: {
        101: formatStream(`51 101 198 18 re S ${formatText('Dana', 127, 105)} 50 40 200 20 re f`),
      },
    });

    expect(await renderPdfPage(await exportFlat(source))).toEqual(await renderPdfPage(expected));
  });

  it.each([
    ['/MK', '/MK << /BC [0] >>'],
    ['its own appearance', '/AP << /N 20 0 R >>'],
  ])('keeps the border that a filled field has from %s', async (_, entries) => {
    const source = buildTextFieldPdf(entries, {
      objects: { 20: formatForm('0.5 0.5 199 19 re S') },
    });

    expect(await measureInkBounds(await exportFlat(source, { name: 'Dana' }))).toEqual(WIDGET_RECT);
  });
});

describe('form structure', () => {
  it.each(MODES)('keeps a page that a field names as its parent in %s mode', async mode => {
    const output = await exportBytes(buildTextFieldPdf(`/Parent ${formatPageRef(0)}`), { mode });

    expect(await readFirstPage(output)).toMatchObject(PAGE_SIZE);
  });

  it('separates equally named widgets that are their own parents', async () => {
    const source = buildFormPdf({
      widgets: ['/FT /Tx /T (0) /Parent 10 0 R', '/FT /Tx /T (0) /Parent 11 0 R'],
    });

    const output = await exportEditable(source, { 'Parent11.0': 'Dana' });

    expect((await readFirstPage(output)).widgets).toMatchObject([
      { fieldName: 'Parent10.0', fieldValue: '' },
      { fieldName: 'Parent11.0', fieldValue: 'Dana' },
    ]);
  });

  it('leaves links as the only annotations of a flat export', async () => {
    const source = buildTextFieldPdf('', {
      page: '/Annots [10 0 R 20 0 R 77 0 R]',
      objects: {
        20: '<< /Subtype /Link /Rect [0 0 9 9] /A << /S /URI /URI (https://example.com) >> >>',
      },
    });

    const output = await loadWithPdfLib(await exportFlat(source, { name: 'Dana' }));

    const annotations = output.getPage(0).node.Annots().asArray();
    const subtypes = annotations.map(ref => output.context.lookup(ref).get(PDFName.of('Subtype')));
    expect(subtypes.map(String)).toEqual(['/Link']);
    expect(output.catalog.AcroForm()).toBeUndefined();
  });

  it.each(MODES)('removes /XFA and usage rights in %s mode', async mode => {
    const source = buildTextFieldPdf('', {
      acroForm: '/XFA 20 0 R',
      catalog: '/Perms << /UR3 << /Type /Sig >> >>',
      objects: { 20: formatStream('<datasets/>') },
    });

    expect((await exportBytes(source, { mode })).toString('latin1')).not.toMatch(
      /XFA|datasets|UR3/,
    );
  });

  it('exports a form whose /DA is a stream', async () => {
    const source = buildTextFieldPdf('', { acroForm: '/DA 20 0 R', objects: { 20: FILLED_BOX } });

    const output = await exportEditable(source, { name: 'Dana' });

    expect((await readFirstPage(output)).widgets[0].fieldValue).toBe('Dana');
  });

  it('lists every font that a /DA names in /DR', async () => {
    const output = await loadWithPdfLib(
      await exportEditable(buildTextFieldPdf('/DA (/Lost 9 Tf)')),
    );

    const fonts = output.catalog.AcroForm().lookup(PDFName.of('DR')).lookup(PDFName.of('Font'));
    expect(fonts.keys().map(String)).toEqual(['/Helv', '/Lost']);
  });
});
