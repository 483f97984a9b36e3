import { VENDOR_FORM_RECTS } from '../dev/samples/vendor-form';
import { addDocuments, exportDocument, openFile, readDraftGeneration } from './support/documents';
import { getPageTextInput, tapPagePoint } from './support/editor';
import { interpolatePath } from './support/phone';
import { expect, test } from './support/test';

test('acceptance 1: a fresh install shows "No documents yet" and three start buttons', async ({
  phone,
}) => {
  const startButtons = phone.page.getByTestId('no-documents').getByRole('button');

  await expect(phone.getText('No documents yet')).toBeVisible();
  await expect(startButtons).toHaveText([/Open file/, /Photos\/Scan to PDF/, /Tax forms/]);
});

test('a swipe deletes a document after a confirmation', async ({ phone }) => {
  await addDocuments(phone, ['agreement']);
  const { y } = await phone.getText('Service agreement').boundingBox();

  await phone.dragFingers(interpolatePath({ x: 300, y }, { x: 120, y }));
  // Chromium takes a tap this soon after a swipe as stopping its fling.
  await phone.getControl('Delete').click();

  await expect(phone.getText('No documents yet')).toBeVisible();
});

test('a crash restores text that was still being typed', async ({ phone }) => {
  await openFile(phone, 'vendorForm');
  await tapPagePoint(phone, VENDOR_FORM_RECTS.fullName);
  await getPageTextInput(phone).fill('Ana Rivera');
  await expect.poll(() => readDraftGeneration(phone)).toBeGreaterThan(1);

  await phone.launchApp();
  await phone.getText('Vendor registration').tap();

  const { pages } = await exportDocument(phone);
  expect(pages[0].text).toContain('Ana Rivera');
});
