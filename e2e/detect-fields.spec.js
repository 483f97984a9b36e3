import { buildPrintedForm, PRINTED_FORM_POINTS } from '../dev/samples/printed-form';
import { readPdfPages } from '../test-utils/pdfjs';
import { exportDocument, openFile } from './support/documents';
import { tapPagePoint, tapTool, typeIntoField } from './support/editor';
import { expect, test } from './support/test';

test('detects the fields of a printed form and exports only what was typed', async ({ phone }) => {
  const bytes = await buildPrintedForm();
  await phone.setOutcomes({ storeAccount: 'owns Pro' });
  await phone.launchApp();
  await openFile(phone, { name: 'Application.pdf', bytes });

  await tapTool(phone, 'detected');
  await expect(phone.getText('21 fields')).toBeVisible();
  await tapPagePoint(phone, PRINTED_FORM_POINTS.email);
  await expect(phone.getText('20 fields')).toBeVisible();
  await phone.tapControl('Keep fields');
  await phone.page.getByTestId('detect-fields').waitFor({ state: 'detached' });
  await typeIntoField(phone, PRINTED_FORM_POINTS.fullName, 'Ana Rivera');
  const { pages } = await exportDocument(phone);

  const [sourcePage] = await readPdfPages(bytes);
  expect(pages[0].textItems.slice(sourcePage.textItems.length)).toMatchObject([
    { text: 'Ana Rivera', x: expect.closeTo(108, -0.5), y: expect.closeTo(161, -0.5) },
  ]);
});
