import { setProOwned } from '../../src/state/entitlement-slice';
import { rememberInk, selectInk } from '../../src/state/ink-settings';
import { selectSettings } from '../../src/state/settings-slice';
import { createStore } from '../../src/state/store';
import { createTestDevice } from '../../test-utils/test-device';

const BRUSH_INK = { styleId: 'brush', color: '#c62828', width: 5 };

function rememberInkAndRelaunch({ isProOwned }) {
  const device = createTestDevice();
  const store = createStore(device.createServices());
  store.dispatch(setProOwned(isProOwned));
  store.dispatch(rememberInk(BRUSH_INK));
  return createStore(device.createServices());
}

it("remembers a free user's color and width", () => {
  const store = rememberInkAndRelaunch({ isProOwned: false });

  expect(selectInk(store.getState())).toMatchObject({ color: '#c62828', width: 5 });
});

it('stores no Pro style for a free user', () => {
  const store = rememberInkAndRelaunch({ isProOwned: false });

  expect(selectSettings(store.getState()).inkStyleId).toBe('pen');
});

it("remembers a Pro user's style", () => {
  const store = rememberInkAndRelaunch({ isProOwned: true });

  expect(selectInk(store.getState())).toEqual(BRUSH_INK);
});

it('returns to the pen after a refund', () => {
  const store = rememberInkAndRelaunch({ isProOwned: true });

  store.dispatch(setProOwned(false));

  expect(selectInk(store.getState()).styleId).toBe('pen');
});
