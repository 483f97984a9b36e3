import { readFile } from 'node:fs/promises';
import { findOfficialPdf } from '../../scripts/tax-forms/directories';
import { getTaxForm } from '../../src/tax-forms/catalog';
import { buildSampleFormFile } from '../../test-utils/tax-forms';
import { translateToEnglish } from './translation';

/** Resolves with the official PDF as `{ name, bytes }` if it is on this computer, or else the sample. */
export async function readFormFile(formId) {
  const { fileName } = getTaxForm(formId);
  const path = findOfficialPdf(fileName);
  return path ? { name: fileName, bytes: await readFile(path) } : buildSampleFormFile(formId);
}

/** From Home, opens the library and taps a form's 'fillOnPage' or 'answerStepByStep' action. */
export async function startTaxForm(phone, { formId, action, t = translateToEnglish }) {
  await phone.tapControl(t('home.taxForms'));
  await phone.page
    .getByTestId(`tax-form-${formId}`)
    .getByRole('button', { name: t(`taxForms.${action}`) })
    .tap();
}
