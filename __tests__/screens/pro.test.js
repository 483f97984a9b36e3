import { act, screen } from '@testing-library/react-native';
import { readEntitlement } from '../../src/storage/entitlement-repository';
import { pressControl, renderApp } from '../../test-utils/render-app';
import { createTestDevice } from '../../test-utils/test-device';

const BUY_LABEL = 'Buy Pro for $9.99';

async function openProScreen(device = createTestDevice()) {
  const app = await renderApp(device);
  await pressControl('Settings');
  await pressControl(/Inkfield Pro/);
  return app;
}

async function buyWithOutcome(store) {
  const app = await openProScreen();
  app.device.outcomes.store = store;
  await pressControl(BUY_LABEL);
  return app;
}

it('shows that the price is loading while the store is slow', async () => {
  await openProScreen(createTestDevice({ store: 'slow' }));

  expect(screen.getByRole('button', { name: 'Getting the price…' })).toBeBusy();
});

it('loads an unavailable price on retry', async () => {
  const { device } = await openProScreen(createTestDevice({ store: 'unavailable' }));
  device.outcomes.store = 'success';

  await pressControl('Price unavailable. Try again');

  expect(screen.getByText(BUY_LABEL)).toBeOnTheScreen();
});

it('unlocks Pro after a purchase', async () => {
  await buyWithOutcome('success');

  expect(screen.getByText('You have Pro')).toBeOnTheScreen();
});

it('lets the user go on working during a slow purchase, and reports its end', async () => {
  await buyWithOutcome('slow');

  await pressControl('Close');
  await pressControl('About');

  expect(await screen.findByText('You have Pro')).toBeOnTheScreen();
  expect(screen.getByText('Contact support')).toBeOnTheScreen();
});

it('offers the purchase again after a cancellation', async () => {
  await buyWithOutcome('cancelled');

  expect(screen.getByText(BUY_LABEL)).toBeOnTheScreen();
});

it.each([
  ['pending', 'Waiting for approval'],
  ['offline', 'You are offline'],
  ['refused', 'The store declined the purchase'],
])('explains a purchase that is %s', async (store, expectedTitle) => {
  await buyWithOutcome(store);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

it.each(['cancelled', 'pending', 'offline', 'refused'])(
  'grants nothing for a purchase that is %s',
  async store => {
    const { services } = await buyWithOutcome(store);

    expect(readEntitlement(services).isProOwned).toBe(false);
  },
);

it('unlocks Pro when a pending purchase is approved', async () => {
  const { services } = await buyWithOutcome('pending');

  act(() => services.billing.changeOwnership(true));

  expect(screen.getByText('You have Pro')).toBeOnTheScreen();
});

it('says so when there is nothing to restore', async () => {
  await openProScreen();

  await pressControl('Restore');

  expect(screen.getByText('No purchase found')).toBeOnTheScreen();
});

it('restores a purchase', async () => {
  const { device } = await openProScreen();
  device.outcomes.storeAccount = 'owns Pro';

  await pressControl('Restore');

  expect(screen.getByText('You have Pro')).toBeOnTheScreen();
});

it('keeps Pro after a relaunch offline', async () => {
  const { device } = await buyWithOutcome('success');
  screen.unmount();
  device.outcomes.store = 'offline';

  await openProScreen(device);

  expect(screen.getByText('You have Pro')).toBeOnTheScreen();
});

it('removes Pro at the launch after a refund', async () => {
  const { device } = await buyWithOutcome('success');
  screen.unmount();
  device.outcomes.storeAccount = 'free';

  await openProScreen(device);

  expect(screen.getByText(BUY_LABEL)).toBeOnTheScreen();
});
