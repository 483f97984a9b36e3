import {
  buildFormPdf,
  buildTextFieldPdf,
  formatForm,
  formatStream,
  WIDGET_RECT,
} from '../../../test-utils/pdf-fixtures';
import { createPdfWorkspace } from '../../../test-utils/pdf-workspace';
import { createTemporaryDirectory } from '../../../test-utils/temporary-directory';

const { openBytes } = createPdfWorkspace(createTemporaryDirectory());
const readFirstField = async bytes => (await openBytes(bytes)).fields[0];

it('reads a text field and its widget in page space', async () => {
  const bytes = buildTextFieldPdf('/V (Dana) /TU (Your name) /Ff 2 /Q 1 /DA (/F 9 Tf 0 0 1 rg)');

  expect(await readFirstField(bytes)).toMatchObject({
    name: 'name',
    type: 'text',
    value: 'Dana',
    tooltip: 'Your name',
    isRequired: true,
    widgets: [
      { pageIndex: 0, rect: WIDGET_RECT, fontSize: 9, color: '#0000ff', alignment: 'center' },
    ],
  });
});

it('takes the name, type and value from ancestors', async () => {
  const bytes = buildFormPdf({
    widgets: ['/Parent 20 0 R'],
    objects: { 20: '<< /T (city) /V (Reno) /Parent 21 0 R >>', 21: '<< /T (home) /FT /Tx >>' },
  });

  expect(await readFirstField(bytes)).toMatchObject({
    name: 'home.city',
    type: 'text',
    value: 'Reno',
  });
});

it.each([
  ['escapes', '(a \\(b\\) (c) \\351)', 'a (b) (c) é'],
  ['UTF-16 with white space', '<FEFF 0141 0075>', 'Łu'],
  ['UTF-8', '<EFBBBFC581>', 'Ł'],
])('decodes a value in %s', async (_, source, expected) => {
  expect((await readFirstField(buildTextFieldPdf(`/V ${source}`))).value).toBe(expected);
});

it('reads a value that is stored as a stream', async () => {
  const bytes = buildTextFieldPdf('/V 20 0 R', { objects: { 20: formatStream('C:\\notes') } });

  expect((await readFirstField(bytes)).value).toBe('C:\\notes');
});

it('decodes an on-state with lowercase escapes', async () => {
  const bytes = buildFormPdf({ widgets: ['/FT /Btn /T (a) /AP << /N << /S#c3#ad 3 0 R >> >>'] });

  expect((await readFirstField(bytes)).widgets[0].onState).toBe('Sí');
});

it.each([
  ['that caption', '(8) Tj', 'cross'],
  ['lines', '0 0 m 9 9 l S', 'cross'],
  ['a character of a subset font', '<01> Tj', 'check'],
])(
  'reads the mark of a box that has the caption of a cross and shows %s',
  async (_, content, expected) => {
    const bytes = buildFormPdf({
      widgets: ['/FT /Btn /T (a) /MK << /CA (8) >> /AP << /N << /Yes 20 0 R >> >>'],
      objects: { 20: formatForm(content) },
    });

    expect((await readFirstField(bytes)).widgets[0].markStyle).toBe(expected);
  },
);

it('lists a hidden field with no widgets', async () => {
  expect((await readFirstField(buildTextFieldPdf('/F 2'))).widgets).toEqual([]);
});

it('does not list a push button', async () => {
  const pdf = await openBytes(buildFormPdf({ widgets: ['/FT /Btn /Ff 65536 /T (print)'] }));

  expect(pdf.fields).toEqual([]);
});

it('reports calculated fields', async () => {
  const pdf = await openBytes(buildTextFieldPdf('', { acroForm: '/CO [10 0 R]' }));

  expect(pdf.hasCalculatedFields).toBe(true);
});
