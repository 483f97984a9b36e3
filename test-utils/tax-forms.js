import { buildSampleTaxForm } from '../dev/samples/tax-forms';
import { OFF_STATE } from '../src/model/field-values';
import { getTaxForm, TAX_FORMS } from '../src/tax-forms/catalog';
import { getFormValues } from '../src/tax-forms/form-source';
import { resolveQuestions } from '../src/tax-forms/questions';
import { buildDraft, SOURCE_ID } from './builders';

export const GUIDED_FORM_IDS = TAX_FORMS.filter(form => form.fieldMap).map(form => form.id);

const SAMPLE_ANSWERS_BY_TYPE = {
  ssn: '123-45-6789',
  itin: '912-70-3456',
  ein: '01-2345678',
  tin: '234-56-7890',
  zip: '02134',
  state: 'MA',
  phone: '(512) 555-0147',
  date: '03/04/2026',
  count: '2',
  percent: '10',
  periods: '2023-2025',
  checkbox: true,
};

/** Returns 'f1_01[0]' for 'topmostSubform[0].Page1[0].f1_01[0]'. Tests name fields this way. */
export const getShortName = fieldName => fieldName.split('.').at(-1);

/** Builds a draft and the form source of a catalog form that arrived with valuesByShortName. */
export function buildFormDraft(formId, valuesByShortName = {}) {
  const form = getTaxForm(formId);
  const fields = form.layout.map(({ name, type, isReadOnly = false, ...widget }) => ({
    name,
    type,
    isReadOnly,
    maxLength: widget.maxLength,
    value: valuesByShortName[getShortName(name)] ?? (type === 'checkbox' ? OFF_STATE : ''),
    widgets: [widget],
  }));
  return {
    draft: buildDraft({ pageCount: form.pageCount }),
    formSource: { sourceId: SOURCE_ID, form, fields },
  };
}

/** Returns the values that are not blank, by short name. */
export function getFilledValues(draft, formSource) {
  return Object.fromEntries(
    Object.entries(getFormValues(draft, formSource))
      .filter(([, value]) => value !== '' && value !== OFF_STATE)
      .map(([name, value]) => [getShortName(name), value]),
  );
}

export function getSampleAnswer({ type, options }) {
  return type === 'choice' ? options[0].value : (SAMPLE_ANSWERS_BY_TYPE[type] ?? 'Sample');
}

/** Resolves a form's questions with answers, and a valid sample answer for every other input. */
export function answerEveryQuestion(form, answers = {}) {
  return resolveQuestions(form.fieldMap, answers, getSampleAnswer);
}

export async function buildSampleFormFile(formId) {
  const form = getTaxForm(formId);
  return { name: form.fileName, bytes: await buildSampleTaxForm(form) };
}
