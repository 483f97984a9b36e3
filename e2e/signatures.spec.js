import { SIGNATURE_LINE_Y } from '../dev/samples/agreement';
import { hasInkInRect } from '../test-utils/ink-pixels';
import { exportDocument, openFile } from './support/documents';
import { drawAndPlaceSignature, drawAndSubmit, drawOnPad } from './support/signatures';
import { expect, test } from './support/test';

const ABOVE_SIGNATURE_LINE = { x: 110, y: SIGNATURE_LINE_Y - 26, width: 240, height: 24 };

test('acceptance 5: Apply to all signature lines signs all three', async ({ phone }) => {
  await openFile(phone, 'agreement');
  await phone.tapControl('Sign');
  await phone.page.getByRole('switch', { name: '3 found in this document', checked: false }).tap();
  await drawAndSubmit(phone);
  await expect(phone.getText('Signed and dated 3 lines')).toBeVisible();

  const { bytes } = await exportDocument(phone);

  for (const pageIndex of [0, 1, 2]) {
    expect(await hasInkInRect(bytes, pageIndex, ABOVE_SIGNATURE_LINE)).toBe(true);
  }
});

test('a saved signature takes two taps from a tag to a signed and dated line', async ({
  phone,
}) => {
  await openFile(phone, 'agreement');
  await drawAndPlaceSignature(phone);

  await phone.tapControl('Sign here');
  await phone.tapControl('Signature 1');

  await expect(phone.getText('Signed and dated')).toBeVisible();
});

test('a drawing survives turning the phone and the wide pad', async ({ phone, page }) => {
  await phone.tapControl('Settings');
  await page.getByRole('button', { name: 'Saved signatures' }).tap();
  await phone.tapControl('New signature');
  await drawOnPad(phone);
  const drawnImage = await page.getByTestId('ink-canvas').screenshot();

  await page.setViewportSize({ width: 844, height: 390 });
  await phone.tapControl('Wide pad');
  await page.setViewportSize({ width: 390, height: 844 });
  await phone.tapControl('Done');

  await expect(phone.getControl('Clear')).toBeVisible();
  await expect
    .poll(async () => drawnImage.equals(await page.getByTestId('ink-canvas').screenshot()))
    .toBe(true);
});
