import { interpolatePath } from './phone';

const HOLD_MS = 400;
const STEP_COUNT = 20;

/** Holds a finger on locator, moves it by offset, awaits beforeRelease() if given, and lifts it. */
export async function holdAndDrag(phone, locator, { offset, beforeRelease }) {
  // Hovering waits until the element has stopped moving.
  await locator.hover();
  const box = await locator.boundingBox();
  const start = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const end = { x: start.x + offset.x, y: start.y + offset.y };

  const { moveFingers, liftFingers } = await phone.pressFingers(start);
  await phone.page.waitForTimeout(HOLD_MS);
  await moveFingers(interpolatePath(start, end, STEP_COUNT));
  await beforeRelease?.();
  await liftFingers();
}
