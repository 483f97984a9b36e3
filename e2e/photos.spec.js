import range from 'lodash/range';
import { VENDOR_FORM_RECTS } from '../dev/samples/vendor-form';
import { renderPdfPage } from '../test-utils/pdfjs';
import { buildSamplePhoto, drawPhoto } from '../test-utils/photos';
import { exportDocument } from './support/documents';
import { tapTool, typeIntoField } from './support/editor';
import { holdAndDrag } from './support/hold-and-drag';
import { drawAndPlaceSignature } from './support/signatures';
import { expect, test } from './support/test';

/** Returns the lowest gray level in a rectangle of a rendered page. */
function getDarkestLevel(image, { x, y, width, height }) {
  const getRow = row => image.pixels.subarray(row * image.width + x, row * image.width + x + width);
  return Math.min(...range(y, y + height).map(row => Math.min(...getRow(row))));
}

test('a tilted, shadowed photo becomes a straight page that is filled, signed and exported', async ({
  phone,
}) => {
  await phone.tapControl('Photos/Scan');
  await phone.pickFiles('Take a photo', [await buildSamplePhoto('form')]);
  await phone.tapControl('Create PDF');

  await tapTool(phone, 'text');
  await typeIntoField(phone, { x: 70, y: 145 }, 'Ana Rivera');
  await drawAndPlaceSignature(phone);
  const { bytes, pages } = await exportDocument(phone);

  expect(pages).toMatchObject([{ width: 612, height: 792, text: 'Ana Rivera' }]);
  expect(bytes.length).toBeLessThan(500_000);
  const image = await renderPdfPage(bytes);
  const { x, y, width, height } = VENDOR_FORM_RECTS.services;
  for (const ruleX of [x + 10, x + width - 20]) {
    const bottomRule = { x: ruleX, y: y + height - 4, width: 10, height: 8 };
    expect(getDarkestLevel(image, bottomRule)).toBeLessThan(200);
  }
  const shadowedMargin = { x: 20, y: 670, width: 570, height: 100 };
  expect(getDarkestLevel(image, shadowedMargin)).toBeGreaterThan(245);
});

test('a shot survives a relaunch and becomes a PDF', async ({ phone }) => {
  const photo = drawPhoto({ width: 85, height: 110 }, context => context.fillRect(0, 0, 10, 10));
  await phone.tapControl('Photos/Scan');
  await phone.pickFiles('Take a photo', [photo]);
  await phone.getControl('Create PDF').waitFor();

  await phone.launchApp();
  await phone.tapControl('Continue');
  await phone.tapControl('Create PDF');
  const image = await renderPdfPage((await exportDocument(phone)).bytes);

  expect(getDarkestLevel(image, { x: 0, y: 0, width: 50, height: 50 })).toBeLessThan(50);
});

test('a dragged corner changes what the page shows', async ({ phone }) => {
  const photo = drawPhoto({ width: 85, height: 110 }, context => context.fillRect(0, 0, 10, 10));
  await phone.tapControl('Photos/Scan');
  await phone.pickFiles('Choose photos', [photo]);
  await phone.tapControl('Crop');

  await holdAndDrag(phone, phone.getControl('Top left corner'), { offset: { x: 60, y: 60 } });
  await phone.tapControl('Done');
  await phone.tapControl('Create PDF');
  const image = await renderPdfPage((await exportDocument(phone)).bytes);

  expect(getDarkestLevel(image, { x: 0, y: 0, width: 100, height: 100 })).toBeGreaterThan(245);
});
