// A page point is `{ x, y }` in points from the top left of a page as it displays, or a rectangle,
// which stands for its center. Options are `{ pageNumber = 1, pageWidth = 612 }`.
import clamp from 'lodash/clamp';

const LETTER_WIDTH_POINTS = 612;
const STILL_FRAME_COUNT = 8;
const MAX_SCROLL_COUNT = 20;

// The floating controls cover the bottom of the viewport.
const BOTTOM_CLEARANCE = 90;

/** Resolves when the pages have stopped scrolling and zooming. */
export async function waitForViewport(phone) {
  await phone.page
    .getByTestId(/^page-sheet-/)
    .last()
    .waitFor({ state: 'attached' });
  await phone.page.evaluate(async requiredFrameCount => {
    const describePages = () =>
      JSON.stringify(
        [...document.querySelectorAll('[data-testid^="page-sheet-"]')].map(page =>
          page.getBoundingClientRect(),
        ),
      );
    for (let frameCount = 0; frameCount < requiredFrameCount;) {
      const previous = describePages();
      await new Promise(requestAnimationFrame);
      frameCount = describePages() === previous ? frameCount + 1 : 0;
    }
  }, STILL_FRAME_COUNT);
}

function getPageSheet(phone, pageNumber) {
  return phone.page.getByTestId(`page-sheet-${pageNumber}`).last();
}

/** Resolves with where a page point is on the screen, and the `scale` of the page there. */
export async function getScreenPoint(
  phone,
  { x, y, width = 0, height = 0 },
  { pageNumber = 1, pageWidth = LETTER_WIDTH_POINTS } = {},
) {
  await waitForViewport(phone);
  const pageBox = await getPageSheet(phone, pageNumber).boundingBox();
  const scale = pageBox.width / pageWidth;
  return { x: pageBox.x + (x + width / 2) * scale, y: pageBox.y + (y + height / 2) * scale, scale };
}

/** Shows a page through the thumbnail strip. */
async function goToPage(phone, pageNumber) {
  const { page } = phone;
  await page.getByTestId('page-counter').tap();
  await page.getByTestId('thumbnail-strip').getByText(String(pageNumber), { exact: true }).tap();
  await page.getByTestId('page-counter').tap();
  await waitForViewport(phone);
}

/** Scrolls until a page point is in view, and resolves with its screen point. */
export async function scrollToPagePoint(phone, point, options = {}) {
  await waitForViewport(phone);
  if ((await getPageSheet(phone, options.pageNumber ?? 1).count()) === 0) {
    await goToPage(phone, options.pageNumber ?? 1);
  }
  const viewport = await phone.page.getByTestId('viewport-pages').last().boundingBox();
  const bars = await phone.page.getByTestId('editor-bars').last().boundingBox();
  const top = Math.max(viewport.y, bars ? bars.y + bars.height : 0);
  const center = { x: viewport.x + viewport.width / 2, y: viewport.y + viewport.height / 2 };
  for (let scrollCount = 0; scrollCount < MAX_SCROLL_COUNT; scrollCount++) {
    const target = await getScreenPoint(phone, point, options);
    const isInView =
      target.x === clamp(target.x, viewport.x, viewport.x + viewport.width) &&
      target.y ===
        clamp(
          target.y,
          top,
          Math.max(center.y + 1, viewport.y + viewport.height - BOTTOM_CLEARANCE),
        );
    if (isInView) {
      return target;
    }
    await phone.page.mouse.move(viewport.x + 2, top + 2 + scrollCount);
    await phone.page.mouse.wheel(target.x - center.x, target.y - center.y);
  }
  throw new Error(
    `point ${JSON.stringify(point)} is not in view after ${MAX_SCROLL_COUNT} scrolls`,
  );
}

export async function tapPagePoint(phone, point, options) {
  const { x, y } = await scrollToPagePoint(phone, point, options);
  await phone.page.touchscreen.tap(x, y);
}

export function getPageTextInput(phone) {
  return phone.page.getByTestId('page-text-input');
}

export function closeKeyboardBar(phone) {
  return phone.page.getByTestId('keyboard-bar-close').tap();
}

/** Taps the text field at a page point, replaces its text and closes the keyboard bar. */
export async function typeIntoField(phone, point, text, options) {
  await tapPagePoint(phone, point, options);
  await getPageTextInput(phone).fill(text);
  await closeKeyboardBar(phone);
}

/** tool is a key of TOOL_ICONS in the editor, such as 'signature' or 'pages'. */
export async function tapTool(phone, tool) {
  const [toolButton, moreButton] = [tool, 'more'].map(name =>
    phone.page.getByTestId(`${name}-tool`),
  );
  await moreButton.waitFor();
  if (!(await toolButton.isVisible())) {
    await moreButton.tap();
  }
  await toolButton.tap();
}

export async function getElementCenter(phone, testId) {
  await waitForViewport(phone);
  const { x, y, width, height } = await phone.page.getByTestId(testId).boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}
