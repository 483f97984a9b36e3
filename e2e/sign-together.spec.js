import range from 'lodash/range';
import { SIGNATURE_LINE_Y } from '../dev/samples/agreement';
import { buildScannedLease } from '../dev/samples/scanned-lease';
import { hasInkInRect } from '../test-utils/ink-pixels';
import * as renderer from '../test-utils/pdfjs';
import { exportDocument, openFile } from './support/documents';
import { tapPagePoint } from './support/editor';
import { holdAndDrag } from './support/hold-and-drag';
import {
  assignLineOnPage,
  enterSignerNames,
  selectSigner,
  SIGNER_NAMES,
} from './support/sign-together';
import { drawAndSubmit } from './support/signatures';
import { expect, test } from './support/test';

const [ANA, SAM] = SIGNER_NAMES;
const LEASE_PAGE_COUNT = 12;
const ON_SIGNATURE_LINE = { x: 190, y: SIGNATURE_LINE_Y - 14 };

/** pageNumber is one of the last pages in the thumbnail strip. */
async function placeBoxOnPage(phone, pageNumber) {
  const viewport = phone.page.getByTestId('session-viewport');
  await viewport.getByTestId('page-counter').tap();
  await viewport.getByTestId('thumbnail-strip').hover();
  await phone.page.mouse.wheel(1000, 0);
  await viewport.getByRole('button', { name: `Page ${pageNumber}`, exact: true }).tap();
  await viewport.getByTestId('page-counter').tap();
  await tapPagePoint(phone, ON_SIGNATURE_LINE, { pageNumber });
}

async function startTurn(phone, name) {
  await expect(phone.getText(`Hand the phone to ${name}`)).toBeVisible();
  await phone.tapControl(`I'm ${name}, start`);
}

test("acceptance 8: the second signer cannot touch the first one's box", async ({
  phone,
  page,
}) => {
  await openFile(phone, 'agreement');
  await enterSignerNames(phone);
  await page.getByTestId('confirm-signers').tap();
  await assignLineOnPage(phone, 1, { lineCount: 3 });
  await selectSigner(phone, SAM);
  await tapPagePoint(phone, { x: 200, y: SIGNATURE_LINE_Y + 70 });
  await phone.tapControl('Start signing');

  await startTurn(phone, ANA);
  await phone.tapControl('Go to my first box');
  await phone.tapControl('Sign here');
  await drawAndSubmit(phone);
  await phone.tapControl('Finish');

  await startTurn(phone, SAM);
  await phone.tapControl('Go to my first box');
  await tapPagePoint(phone, ON_SIGNATURE_LINE);
  await expect(phone.getText(`This box belongs to ${ANA}`)).toBeVisible();
  await phone.tapControl('Sign here');
  await drawAndSubmit(phone);
  await phone.tapControl('Finish');

  await expect(phone.getText('Everyone has signed')).toBeVisible();
});

test("the owner drags a signer's box", async ({ phone, page }) => {
  const box = page
    .getByTestId('session-viewport')
    .getByRole('img', { name: `Signature for ${ANA}` });
  const point = { x: 300, y: 300 };
  await openFile(phone, 'agreement');
  await enterSignerNames(phone);
  await page.getByTestId('confirm-signers').tap();
  await tapPagePoint(phone, point);
  await tapPagePoint(phone, point);
  const initialY = (await box.boundingBox()).y;

  await holdAndDrag(phone, page.getByTestId('selection-outline'), { offset: { x: 0, y: 80 } });

  await expect.poll(async () => (await box.boundingBox()).y - initialY).toBeCloseTo(80, -1);
});

async function signLease(phone, { name, signaturePageNumber }) {
  await startTurn(phone, name);
  await phone.tapControl('Go to my first box');
  for (const pageNumber of range(1, LEASE_PAGE_COUNT + 1)) {
    if (pageNumber === signaturePageNumber) {
      await phone.tapControl('Sign here');
      await drawAndSubmit(phone);
    }
    await phone.tapControl('Initial here');
    if (pageNumber === 1) {
      await drawAndSubmit(phone, { loopCount: 2 });
    }
  }
  await phone.tapControl('Finish');
}

test('two tenants initial every page of a scanned lease and sign it, with a relaunch between them', async ({
  phone,
  page,
}) => {
  const tenants = [
    { name: ANA, signaturePageNumber: 11, initialsX: 541 },
    { name: SAM, signaturePageNumber: 12, initialsX: 489 },
  ];
  await openFile(phone, { name: 'Lease.pdf', bytes: await buildScannedLease(renderer) });
  await enterSignerNames(phone);
  await page.getByTestId('confirm-signers').tap();
  for (const { name, signaturePageNumber } of tenants) {
    await selectSigner(phone, name);
    await phone.tapControl('Initials on every page', 'checkbox');
    await placeBoxOnPage(phone, signaturePageNumber);
  }
  await phone.tapControl('Start signing');

  await signLease(phone, tenants[0]);
  await expect(phone.getText(`Hand the phone to ${SAM}`)).toBeVisible();
  await phone.launchApp();
  await signLease(phone, tenants[1]);
  await phone.tapControl('This is my phone, continue');
  const { bytes } = await exportDocument(phone);

  for (const { signaturePageNumber, initialsX } of tenants) {
    const signatureRect = { x: 120, y: SIGNATURE_LINE_Y - 34, width: 230, height: 26 };
    expect(await hasInkInRect(bytes, signaturePageNumber - 1, signatureRect)).toBe(true);
    for (const pageIndex of range(LEASE_PAGE_COUNT)) {
      expect(
        await hasInkInRect(bytes, pageIndex, { x: initialsX, y: 746, width: 46, height: 24 }),
      ).toBe(true);
    }
  }
});
