import countBy from 'lodash/countBy';
import mapKeys from 'lodash/mapKeys';
import { buildFieldHints } from '../../src/tax-forms/field-hints';
import { buildFormDraft, getShortName } from '../../test-utils/tax-forms';

function getHints(formId, values, language = 'en') {
  const { draft, formSource } = buildFormDraft(formId, values);
  return mapKeys(buildFieldHints(draft, formSource, language), (_, name) => getShortName(name));
}

it('labels a field in the app’s language', () => {
  expect(getHints('w-9', {}, 'es')['f1_10[0]'].label).toBe('Números de cuenta');
});

it.each([
  ['a blank form', {}, 'f1_11[0]'],
  ['a form with an EIN begun', { 'f1_14[0]': '01' }, 'f1_15[0]'],
  ['a corporation', { 'c1_1[1]': '2' }, 'f1_15[0]'],
])('requires one of the SSN and the EIN for %s', (_, values, expectedName) => {
  const hints = getHints('w-9', values);

  expect(['f1_11[0]', 'f1_15[0]'].filter(name => hints[name].isRequired)).toEqual([expectedName]);
});

it('requires the LLC letter only when the LLC box is checked', () => {
  expect(getHints('w-9')['f1_03[0]'].isRequired).toBe(false);
  expect(getHints('w-9', { 'c1_1[5]': '6' })['f1_03[0]'].isRequired).toBe(true);
});

it('suggests the business name for line 1 of a corporation’s W-9', () => {
  expect(getHints('w-9', { 'c1_1[1]': '2' })['f1_01[0]'].detailKey).toBe('businessName');
});

it('requires no TIN on a blank W-7', () => {
  expect(Object.values(getHints('w-7')).filter(hint => hint.isTin && hint.isRequired)).toEqual([]);
});

it('groups the SS-4’s exclusive boxes', () => {
  expect(countBy(getHints('ss-4'), 'exclusiveGroup')).toMatchObject({
    entityType: 16,
    reason: 9,
    activity: 12,
  });
});

it('lets W-7 box h be checked beside another reason', () => {
  expect(getHints('w-7')['c1_9[0]'].exclusiveGroup).toBeUndefined();
});

it('groups the exclusive boxes of a form that has no map', () => {
  expect(countBy(getHints('w-9-es'), 'exclusiveGroup')).toMatchObject({ c1_1: 7 });
});
