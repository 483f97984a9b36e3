import range from 'lodash/range';
import { tapTool } from './editor';

const POINT_COUNT = 36;
const RESTING_POINT_COUNT = 8;

/** Draws one stroke of loops on the open pad. */
export async function drawOnPad(phone, { loopCount = 4 } = {}) {
  const canvas = phone.page.getByTestId('ink-canvas');
  // A trial tap waits until the screen's transition has ended.
  await canvas.tap({ trial: true });
  const { x, y, width, height } = await canvas.boundingBox();
  const path = range(POINT_COUNT + 1).map(index => {
    const progress = index / POINT_COUNT;
    const angle = 2 * Math.PI * loopCount * progress;
    const loopHeight = Math.min(0.5 * height, 0.28 * width) * (1 - 0.6 * progress);
    return {
      x: x + width * (0.15 + 0.7 * progress + 0.07 * Math.sin(angle)),
      y: y + 0.7 * height - (loopHeight * (1 - Math.cos(angle))) / 2,
    };
  });
  // The finger comes to rest before it lifts, because Chromium swallows the tap that follows a fling.
  const restingPath = range(RESTING_POINT_COUNT).map(index => ({
    ...path.at(-1),
    y: path.at(-1).y + index / 10,
  }));
  await phone.dragFingers([...path, ...restingPath]);
}

/** Draws on the open pad, submits the drawing and waits for the pad to close. */
export async function drawAndSubmit(phone, options) {
  await drawOnPad(phone, options);
  await phone.page.getByTestId('submit-signature').tap();
  await phone.page.getByTestId('signature-composer').waitFor({ state: 'detached' });
}

/** In the editor, with no signature saved yet, draws one and places it in the middle of the view. */
export async function drawAndPlaceSignature(phone) {
  await tapTool(phone, 'signature');
  await drawAndSubmit(phone);
}
