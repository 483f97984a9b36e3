import { TAX_FORMS } from '../../src/tax-forms/catalog';
import { recognizeForm } from '../../src/tax-forms/recognize-form';
import { buildFormDraft } from '../../test-utils/tax-forms';

function buildSource(formId, values) {
  const { form, fields } = buildFormDraft(formId, values).formSource;
  return { pageCount: form.pageCount, fields };
}

function changeWidget(source, fieldIndex, changes) {
  const field = source.fields[fieldIndex];
  const widgets = [{ ...field.widgets[0], ...changes }];
  return { ...source, fields: source.fields.with(fieldIndex, { ...field, widgets }) };
}

it('recognizes each catalog form as itself', () => {
  const formIds = TAX_FORMS.map(form => form.id);

  expect(formIds.map(formId => recognizeForm(buildSource(formId))?.id)).toEqual(formIds);
});

it('tells the Spanish 8821 from the English one, which has the same field names', () => {
  const [english, spanish] = [buildSource('8821'), buildSource('8821-es')];
  const listNames = source => source.fields.map(field => field.name).sort();

  expect(listNames(spanish)).toEqual(listNames(english));
  expect(recognizeForm(spanish).fieldMap).toBeNull();
});

it('recognizes a copy that the sender has filled in', () => {
  expect(recognizeForm(buildSource('w-9', { 'f1_09[0]': 'Northwind' })).id).toBe('w-9');
});

it('recognizes a copy without its pages of instructions', () => {
  expect(recognizeForm({ ...buildSource('w-9'), pageCount: 1 }).id).toBe('w-9');
});

it('recognizes a copy with an added signature field', () => {
  const { pageCount, fields } = buildSource('w-9');
  const signatureField = { name: 'Signature1', type: 'signature', widgets: [] };

  expect(recognizeForm({ pageCount, fields: [...fields, signatureField] }).id).toBe('w-9');
});

it.each([
  ['another page count', source => ({ ...source, pageCount: 4 })],
  ['a missing field', source => ({ ...source, fields: source.fields.slice(1) })],
  [
    'an extra field',
    source => ({ ...source, fields: [...source.fields, { ...source.fields[0], name: 'extra' }] }),
  ],
  [
    'a moved field',
    source => changeWidget(source, 0, { rect: { x: 59, y: 106, width: 517, height: 14 } }),
  ],
  ['another on-state', source => changeWidget(source, 2, { onState: '2' })],
])('does not recognize a revision with %s', (_, changeSource) => {
  expect(recognizeForm(changeSource(buildSource('w-9')))).toBeNull();
});
