import { format } from 'date-fns/format';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import { readPdfPages, renderPdfPage } from '../test-utils/pdfjs';
import { exportDocument, openFile } from './support/documents';
import { typeIntoField } from './support/editor';
import { saveMyDetails } from './support/my-details';
import { drawAndPlaceSignature } from './support/signatures';
import { readFormFile, startTaxForm } from './support/tax-forms';
import { expect, test } from './support/test';

// Measured on the printed W-9, in points from the top left, so that they do not depend on the map.
const W_9_AREAS = {
  name: { x: 58, y: 116, width: 518, height: 16 },
  cityLine: { x: 58, y: 308, width: 330, height: 16 },
  ssn: { x: 417, y: 372, width: 159, height: 24 },
  signature: { x: 120, y: 579, width: 200, height: 17 },
  date: { x: 402, y: 576, width: 174, height: 24 },
};

function getTextInArea({ textItems }, { x, y, width, height }) {
  return textItems
    .filter(item => item.x >= x && item.x <= x + width && item.y >= y && item.y <= y + height)
    .map(item => item.text)
    .join('');
}

function countInkPixels(image, { x, y, width, height }) {
  const getRow = rowIndex => image.pixels.subarray(rowIndex * image.width + x).subarray(0, width);
  return sumBy(
    range(y, y + height),
    rowIndex => getRow(rowIndex).filter(gray => gray < 200).length,
  );
}

test('acceptance 2: a W-9 filled on the page saves flat, with no fields or watermark', async ({
  phone,
}) => {
  await startTaxForm(phone, { formId: 'w-9', action: 'fillOnPage' });
  await typeIntoField(phone, W_9_AREAS.name, 'Ana Rivera');

  const { pages } = await exportDocument(phone);

  const blankPages = await readPdfPages((await readFormFile('w-9')).bytes);
  const listTexts = pdfPages =>
    pdfPages.flatMap(page => page.textItems.map(item => item.text)).sort();
  expect(getTextInArea(pages[0], W_9_AREAS.name)).toContain('Ana Rivera');
  expect(pages.flatMap(page => page.widgets)).toEqual([]);
  expect(listTexts(pages)).toEqual([...listTexts(blankPages), 'Ana Rivera'].sort());
});

test('acceptance 3: the W-9 wizard is free once, and then opens the Pro screen', async ({
  phone,
}) => {
  const enterText = (label, text) => phone.page.getByLabel(label, { exact: true }).fill(text);
  async function goToNextStep(expectedTitle) {
    await phone.tapControl('Next');
    await expect(phone.getControl(expectedTitle, 'heading')).toBeVisible();
  }

  await startTaxForm(phone, { formId: 'w-9', action: 'answerStepByStep' });
  await phone.tapControl('Yes', 'radio');
  await goToNextStep('How are you taxed?');
  await phone.getText('Individual or sole proprietor').tap();
  await goToNextStep('What name is on your tax return?');
  await enterText('Full name', 'Ana Rivera');
  await goToNextStep('What is your address?');
  await enterText('Street address', '418 Pecan Street');
  await enterText('City', 'Austin');
  await enterText('State', 'texas');
  await enterText('ZIP code', '78701');
  await goToNextStep('What is your taxpayer ID?');
  await phone.tapControl('Social Security number or ITIN', 'radio');
  await enterText('SSN or ITIN', '012345678');
  await goToNextStep('Are you subject to backup withholding?');
  await goToNextStep('Who asked you for this form?');
  await goToNextStep('Review your answers');
  await phone.tapControl('Fill the form');

  const { pages } = await exportDocument(phone);
  expect(getTextInArea(pages[0], W_9_AREAS.cityLine)).toContain('Austin, TX 78701');
  expect(getTextInArea(pages[0], W_9_AREAS.ssn).replace(/\D/g, '')).toBe('012345678');

  await phone.launchApp();
  await startTaxForm(phone, { formId: 'w-9', action: 'answerStepByStep' });
  await expect(phone.page.getByTestId('pro-screen')).toBeVisible();
});

test('a client’s W-9 is filled, signed, dated and shared in five taps', async ({ phone }) => {
  await saveMyDetails(phone);
  await openFile(phone, 'vendorForm');
  await drawAndPlaceSignature(phone);
  await phone.tapControl('Back');
  await phone.receiveFile(await readFormFile('w-9'));

  await phone.page.getByTestId('one-tap-fill').tap();
  await phone.getText('Sign here').tap();
  await phone.tapControl('Signature 1');
  await phone.tapControl('Done');
  const { bytes } = await phone.captureFile('Share');

  const [page] = await readPdfPages(bytes);
  expect(getTextInArea(page, W_9_AREAS.name)).toContain('Ana Rivera');
  expect(getTextInArea(page, W_9_AREAS.ssn).replace(/\D/g, '')).toBe('123456789');
  expect(getTextInArea(page, W_9_AREAS.date)).toContain(format(new Date(), 'MM/dd/yyyy'));
  expect(countInkPixels(await renderPdfPage(bytes), W_9_AREAS.signature)).toBeGreaterThan(50);
});
