import { interpolatePath } from './phone';

const HOLD_MS = 400;

/** Holds a finger on locator, moves it by offset, awaits beforeRelease() if given, and lifts it. */
export async function holdAndDrag({ page }, locator, { offset, beforeRelease }) {
  // Hovering waits until the element has stopped moving.
  await locator.hover();
  const box = await locator.boundingBox();
  const start = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });

  await sendTouch('touchStart', [start]);
  await page.waitForTimeout(HOLD_MS);
  for (const point of interpolatePath(
    start,
    { x: start.x + offset.x, y: start.y + offset.y },
    20,
  )) {
    await sendTouch('touchMove', [point]);
  }
  await beforeRelease?.();
  await sendTouch('touchEnd', []);
  await session.detach();
}
