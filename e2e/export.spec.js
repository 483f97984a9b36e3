import { VENDOR_FORM_RECTS } from '../dev/samples/vendor-form';
import { renderPdfPage } from '../test-utils/pdfjs';
import { exportDocument, openFile } from './support/documents';
import { typeIntoField } from './support/editor';
import { drawAndPlaceSignature } from './support/signatures';
import { expect, test } from './support/test';

function hasStagedExport(phone) {
  return phone.page.evaluate(async () => {
    const { appDirectory, cacheDirectory, hasPath, listDirectory } =
      window.preview.services.fileSystem;
    const [documentId] = await listDirectory(`${appDirectory}/documents`);
    return hasPath(`${cacheDirectory}/documents/${documentId}/exports`);
  });
}

/** Cuts the network. Static files still load, because on a phone they are in the app's bundle. */
async function enableAirplaneMode({ page }) {
  await page
    .context()
    .route(/\.(ttf|pfb|m?js)(\?.*)?$/, async route =>
      route.fulfill({ response: await route.fetch() }),
    );
  await page.context().setOffline(true);
  expect(await page.evaluate(() => navigator.onLine)).toBe(false);
}

async function countInkPixels({ bytes }) {
  return (await renderPdfPage(bytes)).pixels.filter(gray => gray < 200).length;
}

test('acceptance 7: exporting a signed PDF warns, and Cancel leaves no file', async ({ phone }) => {
  const downloads = [];
  phone.page.on('download', download => downloads.push(download));
  await openFile(phone, 'signed');

  await phone.tapControl('Done');
  await expect(
    phone.getText('This PDF is already signed; changes may invalidate it'),
  ).toBeVisible();
  await phone.tapControl('Cancel');

  await expect(phone.getControl('Done')).toBeVisible();
  expect(downloads).toEqual([]);
  expect(await hasStagedExport(phone)).toBe(false);
});

test('acceptance 11: a form is filled, signed and saved in airplane mode', async ({ phone }) => {
  await enableAirplaneMode(phone);
  await openFile(phone, 'vendorForm');
  await typeIntoField(phone, VENDOR_FORM_RECTS.fullName, 'Łukasz Núñez');
  const unsignedFile = await exportDocument(phone);

  await drawAndPlaceSignature(phone);
  const file = await exportDocument(phone);

  expect(file.name).toBe('Vendor registration.pdf');
  expect(file.pages[0].text).toContain('Łukasz Núñez');
  expect(await countInkPixels(file)).toBeGreaterThan((await countInkPixels(unsignedFile)) + 50);
});
