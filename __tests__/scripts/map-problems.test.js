import { listMapProblems } from '../../scripts/tax-forms/map-problems';
import { buildFormDraft, getShortName } from '../../test-utils/tax-forms';

function listProblemsAfterChange(shortName, changeField) {
  const { form, fields } = buildFormDraft('w-9').formSource;
  const changedFields = fields.flatMap(field =>
    getShortName(field.name) === shortName ? changeField(field) : field,
  );
  return listMapProblems(form.fieldMap, changedFields);
}

it.each([
  ['a field that the PDF lacks', 'f1_10[0]', () => [], 'has no field'],
  [
    'an on-state that the PDF lacks',
    'c1_1[1]',
    field => ({ ...field, widgets: [{ onState: '1' }] }),
    "no on-state '2'",
  ],
  [
    'a field of another type',
    'f1_10[0]',
    field => ({ ...field, type: 'checkbox' }),
    'expected text',
  ],
  [
    'a comb of another length',
    'f1_12[0]',
    field => ({ ...field, maxLength: 3 }),
    'hold 3-3-4 digits',
  ],
  [
    'a field that the map omits',
    'f1_10[0]',
    field => [field, { ...field, name: 'extra' }],
    "does not cover field 'extra'",
  ],
])('reports %s', (_, shortName, changeField, expectedText) => {
  expect(listProblemsAfterChange(shortName, changeField)).toEqual([
    expect.stringContaining(expectedText),
  ]);
});
