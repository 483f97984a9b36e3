import range from 'lodash/range';
import { VENDOR_FORM_RECTS } from '../dev/samples/vendor-form';
import { centerBox, getBoxBounds } from '../src/page-layout/box-geometry';
import { createRotation, transformPoint } from '../src/page-layout/matrix';
import { getBoxToPageMatrix } from '../src/page-layout/page-geometry';
import { renderPdfPage } from '../test-utils/pdfjs';
import { exportDocument, openFile } from './support/documents';
import {
  closeKeyboardBar,
  getElementCenter,
  getPageTextInput,
  getScreenPoint,
  tapPagePoint,
  tapTool,
  waitForViewport,
} from './support/editor';
import { saveMyDetails } from './support/my-details';
import { interpolatePath } from './support/phone';
import { launchWithRenderCounter } from './support/render-counter';
import { expect, test } from './support/test';

const BLANK_POINT = { x: 300, y: 540 };
const ABOVE_SIGNATURE_LINE = { x: 70, y: 612, width: 200, height: 16 };

// The outer corners of a check mark in a unit square.
const CHECK_CORNERS = [
  [0.04, 0.58],
  [0.15, 0.47],
  [0.85, 0.1],
  [0.97, 0.2],
  [0.38, 0.92],
];

/** Resolves with the dark points of the first page within rect, half a point apart. */
async function listInkPoints(bytes, rect) {
  const { width, pixels } = await renderPdfPage(bytes, { pixelsPerPoint: 2 });
  const listPixels = (start, length) => range(Math.floor(2 * start), 2 * (start + length));
  return listPixels(rect.y, rect.height).flatMap(y =>
    listPixels(rect.x, rect.width)
      .filter(x => pixels[y * width + x] < 128)
      .map(x => ({ x: x / 2, y: y / 2 })),
  );
}

/** Returns the left, right, top and bottom edges of points. */
function getEdges(points) {
  return ['x', 'y'].flatMap(axis => {
    const values = points.map(point => point[axis]);
    return [Math.min(...values), Math.max(...values)];
  });
}

function getFieldValues({ widgets }) {
  return Object.fromEntries(widgets.map(widget => [widget.fieldName, widget.fieldValue]));
}

async function addSelectedCheck(phone) {
  await tapTool(phone, 'check');
  await tapPagePoint(phone, BLANK_POINT);
  await phone.tapControl('Stop adding');
  await tapPagePoint(phone, BLANK_POINT);
}

test('acceptance 4: one tap inserts the saved name into the name field', async ({ phone }) => {
  await saveMyDetails(phone);
  await openFile(phone, 'vendorForm');

  await tapPagePoint(phone, VENDOR_FORM_RECTS.fullName);
  await phone.tapControl('Ana Rivera');

  await expect(getPageTextInput(phone)).toHaveValue('Ana Rivera');
  expect((await exportDocument(phone)).pages[0].text).toContain('Ana Rivera');
});

test('acceptance 6: a rotated and resized check mark keeps its position and angle in the export', async ({
  phone,
}) => {
  await openFile(phone, 'agreement');
  await addSelectedCheck(phone);

  const center = await getElementCenter(phone, 'selection-outline');
  const rotateHandle = await getElementCenter(phone, 'rotate-handle');
  const arm = transformPoint(createRotation(43), {
    x: rotateHandle.x - center.x,
    y: rotateHandle.y - center.y,
  });
  await phone.dragFingers(
    interpolatePath(rotateHandle, { x: center.x + arm.x, y: center.y + arm.y }),
  );
  const resizeHandle = await getElementCenter(phone, 'resize-handle');
  const { scale } = await getScreenPoint(phone, BLANK_POINT);
  // At 45 degrees the diagonal is vertical: this grows the 12 pt mark to 60 pt from its top corner.
  const diagonalGrowth = 48 * Math.SQRT2;
  await phone.dragFingers(
    interpolatePath(resizeHandle, { ...resizeHandle, y: resizeHandle.y + diagonalGrowth * scale }),
  );
  const { bytes } = await exportDocument(phone);

  const expectedBox = centerBox(
    { width: 60, height: 60, rotationDeg: 45 },
    { x: BLANK_POINT.x, y: BLANK_POINT.y + diagonalGrowth / 2 },
  );
  const expectedEdges = getEdges(
    CHECK_CORNERS.map(([x, y]) =>
      transformPoint(getBoxToPageMatrix(expectedBox), { x: x * 60, y: y * 60 }),
    ),
  );
  const edges = getEdges(await listInkPoints(bytes, getBoxBounds(expectedBox)));
  expect(
    Math.max(...edges.map((edge, index) => Math.abs(edge - expectedEdges[index]))),
  ).toBeLessThan(1.5);
});

test('every type of field is filled on the page and exported', async ({ phone, page }) => {
  await openFile(phone, 'vendorForm');

  await tapPagePoint(phone, VENDOR_FORM_RECTS.transfer);
  await tapPagePoint(phone, { x: VENDOR_FORM_RECTS.certification.x - 15, y: 570 });
  await tapPagePoint(phone, VENDOR_FORM_RECTS.paymentTerms);
  await phone.tapControl('Net 30', 'radio');
  await tapPagePoint(phone, VENDOR_FORM_RECTS.ssn);
  await getPageTextInput(phone).pressSequentially('012-34-5678\n');
  await expect(phone.getText('Field 10 of 10')).toBeVisible();
  await page.keyboard.type('Diseño\nPrint');
  const { pages } = await exportDocument(phone, { mode: 'Editable' });

  expect(getFieldValues(pages[0])).toMatchObject({
    paymentMethod: '1',
    certification: 'Yes',
    paymentTerms: ['Net 30'],
    ssn: '012345678',
    services: 'Diseño\nPrint',
  });
});

test('a screen-reader user fills, signs and exports with controls found by role and name', async ({
  phone,
  page,
}) => {
  await openFile(phone, 'vendorForm');

  await phone.tapControl('More');
  await phone.tapControl('Fields');
  await page.getByRole('textbox', { name: 'Full name' }).fill('Ana Rivera');
  await phone.tapControl('Bank transfer', 'radio');
  await page.getByRole('button', { name: /^Sign here ./ }).tap();
  await phone.tapControl('Type', 'tab');
  await phone.getControl('Your name', 'textbox').fill('Ana Rivera');
  await phone.tapControl('Save and place');
  await expect(page.getByRole('button', { name: /^Signature \d+% from the left/ })).toBeVisible();
  await phone.tapControl('Back');
  const { bytes, pages } = await exportDocument(phone, { mode: 'Editable' });

  expect(getFieldValues(pages[0])).toMatchObject({ fullName: 'Ana Rivera', paymentMethod: '1' });
  expect(await listInkPoints(bytes, ABOVE_SIGNATURE_LINE)).not.toEqual([]);
});

test('the pages stay still when the toolbar returns after typing', async ({ phone }) => {
  await openFile(phone, 'vendorForm');
  await tapPagePoint(phone, VENDOR_FORM_RECTS.ssn);
  await expect(getPageTextInput(phone)).toBeFocused();
  const { y } = await getScreenPoint(phone, VENDOR_FORM_RECTS.ssn);

  await closeKeyboardBar(phone);

  await expect(phone.getControl('More')).toBeVisible();
  expect((await getScreenPoint(phone, VENDOR_FORM_RECTS.ssn)).y).toBeCloseTo(y);
});

test('text typed on the page is exported where it was tapped', async ({ phone }) => {
  await openFile(phone, 'agreement');

  await tapTool(phone, 'text');
  await tapPagePoint(phone, BLANK_POINT);
  await getPageTextInput(phone).pressSequentially('Unit 4B');
  await closeKeyboardBar(phone);
  const { pages } = await exportDocument(phone);

  const { x, y } = pages[0].textItems.find(item => item.text === 'Unit 4B');
  expect(Math.hypot(x - BLANK_POINT.x, y - 4 - BLANK_POINT.y)).toBeLessThan(2);
});

test('a tap on a signature line, away from its tag, starts signing', async ({ phone }) => {
  await openFile(phone, 'vendorForm');
  await expect(phone.getControl('Sign here')).toBeVisible();

  await tapPagePoint(phone, { x: 340, y: 625 });

  await expect(phone.getText('New signature')).toBeVisible();
});

test('the caret stays in view when the keyboard takes half of the screen', async ({
  phone,
  page,
}) => {
  await openFile(phone, 'vendorForm');
  await tapPagePoint(phone, VENDOR_FORM_RECTS.services);

  await page.setViewportSize({ width: 390, height: 400 });

  const { x, y } = VENDOR_FORM_RECTS.services;
  const barTop = (await page.getByTestId('keyboard-bar').boundingBox()).y;
  await expect
    .poll(async () => (await getScreenPoint(phone, { x, y: y + 15 })).y)
    .toBeLessThan(barTop);
});

test('a pinch zooms about the fingers, and the page is rendered again at that zoom', async ({
  phone,
  page,
}) => {
  await openFile(phone, 'agreement');
  const start = await getScreenPoint(phone, BLANK_POINT);
  const spreadFinger = direction =>
    interpolatePath(
      { x: start.x + 40 * direction, y: start.y },
      { x: start.x + 140 * direction, y: start.y },
      20,
    );

  await phone.dragFingers(spreadFinger(-1), spreadFinger(1));

  const end = await getScreenPoint(phone, BLANK_POINT);
  expect(end.scale / start.scale).toBeGreaterThan(2);
  expect(Math.hypot(end.x - start.x, end.y - start.y)).toBeLessThan(10);
  await expect(page.getByTestId('sharp-crop').first()).toBeAttached();
});

test('a double tap on bare paper zooms in', async ({ phone, page }) => {
  await openFile(phone, 'agreement');
  const start = await getScreenPoint(phone, BLANK_POINT);

  await page.mouse.dblclick(start.x, start.y);

  await expect
    .poll(async () => (await getScreenPoint(phone, BLANK_POINT)).scale / start.scale)
    .toBeCloseTo(2.5);
});

test('an item held at the edge scrolls the pages and lands on a later one', async ({ phone }) => {
  await openFile(phone, 'agreement');
  await tapTool(phone, 'date');
  await tapPagePoint(phone, BLANK_POINT);

  const start = await getElementCenter(phone, 'selection-outline');
  const edge = { x: start.x, y: 830 };
  const { moveFingers, liftFingers } = await phone.pressFingers(start);
  await moveFingers(interpolatePath(start, edge));
  await expect(phone.getControl('Page 3 of 3')).toBeVisible();
  await moveFingers(interpolatePath(edge, { x: start.x, y: 600 }));
  await liftFingers();
  const { pages } = await exportDocument(phone);

  expect(pages.map(({ text }) => /\d\d\/\d\d\/\d{4}/.test(text))).toEqual([false, false, true]);
});

test('dragging an item renders no React component', async ({ phone }) => {
  const countRenders = await launchWithRenderCounter(phone);
  await openFile(phone, 'agreement');
  await addSelectedCheck(phone);
  const start = await getElementCenter(phone, 'selection-outline');
  const { moveFingers } = await phone.pressFingers(start);

  // Polling waits out the pages that are still loading.
  const dragItem = () => moveFingers(interpolatePath(start, { x: 100, y: 300 }));
  await expect.poll(() => countRenders(dragItem)).toMatchObject({ componentCount: 0 });
  expect((await getElementCenter(phone, 'selection-outline')).x).toBeCloseTo(100, -1);
});

test('a 1,000-page document mounts only the pages near the viewport', async ({ phone, page }) => {
  await openFile(phone, 'longDocument');
  await waitForViewport(phone);

  await page.mouse.move(195, 400);
  await page.mouse.wheel(0, 600_000);

  await expect(phone.getControl('Page 1000 of 1000')).toBeVisible();
  await expect.poll(() => page.getByTestId(/^page-sheet-/).count()).toBeLessThanOrEqual(4);
});
