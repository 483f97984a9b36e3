import { tapTool } from './editor';
import { translateToEnglish } from './translation';

export const SIGNER_NAMES = ['Ana Rivera', 'Sam Ortiz'];

/** From the editor, opens Sign together and types SIGNER_NAMES. */
export async function enterSignerNames(phone, { t = translateToEnglish } = {}) {
  await tapTool(phone, 'together');
  for (const [index, name] of SIGNER_NAMES.entries()) {
    await phone.getControl(t('together.names.label', { number: index + 1 }), 'textbox').fill(name);
  }
}

export function selectSigner(phone, name) {
  return phone.page.getByRole('radio', { name }).tap();
}

/** Gives the selected signer the signature line on page pageNumber, of the document's lineCount. */
export async function assignLineOnPage(phone, pageNumber, { lineCount, t = translateToEnglish }) {
  await phone.tapControl(t('together.boxes.lines'));
  // The rows move for as long as the search adds to them.
  await phone.getText(t('signatures.lines.found', { count: lineCount })).waitFor();
  await phone.page
    .getByRole('checkbox', { name: t('common.pageNumber', { number: pageNumber }) })
    .tap();
  await phone.tapControl(t('common.done'));
}
