import { screen } from '@testing-library/react-native';
import {
  DEFAULT_SETTINGS,
  readSettings,
  writeSettings,
} from '../../src/storage/settings-repository';
import { setAppState } from '../../test-utils/app-state';
import { pressControl, renderApp } from '../../test-utils/render-app';
import { createTestDevice } from '../../test-utils/test-device';

const LOCK_TITLE = 'Inkfield is locked';

function launchWithLock(outcomes) {
  const device = createTestDevice(outcomes);
  writeSettings(device.createServices(), { ...DEFAULT_SETTINGS, isAppLockEnabled: true });
  return renderApp(device);
}

/** Sends the app to the background for durationMs. The prompt on its return is cancelled. */
async function leaveApp({ device, services }, durationMs) {
  device.outcomes.biometrics = 'cancelled';
  await setAppState('background');
  services.monotonicClock.advanceTime(durationMs);
  await setAppState('active');
}

const listEventValues = (device, type) =>
  device.deviceEvents.filter(event => event.type === type).map(event => event.value);

describe('at launch', () => {
  it('shows no content until the user has passed', async () => {
    await launchWithLock({ biometrics: 'cancelled' });
    await screen.findByText('No documents yet', { includeHiddenElements: true });

    expect(screen.queryByText('No documents yet')).not.toBeOnTheScreen();
  });

  it('opens Home after a successful prompt', async () => {
    await launchWithLock();

    expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
  });

  it('asks for the passcode after three failed prompts', async () => {
    const { device } = await launchWithLock({ biometrics: 'failed' });

    await pressControl('Unlock');
    await pressControl('Unlock');

    expect(listEventValues(device, 'authentication')).toEqual([
      'biometrics',
      'biometrics',
      'biometrics',
      'passcode',
    ]);
  });

  it('asks for the passcode at once after a lockout', async () => {
    const { device } = await launchWithLock({ biometrics: 'locked-out' });

    expect(listEventValues(device, 'authentication')).toEqual(['biometrics', 'passcode']);
  });

  it('does not lock the user out when the phone no longer has a screen lock', async () => {
    await launchWithLock({ passcode: 'not set' });

    expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
  });

  it('covers the app in the app switcher', async () => {
    const { device } = await launchWithLock();

    expect(listEventValues(device, 'privacy-overlay')).toEqual([true]);
  });
});

describe('on return from the background', () => {
  it('stays unlocked after less than a minute', async () => {
    await leaveApp(await launchWithLock(), 45_000);

    expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
  });

  it('locks after a minute, even if the wall clock was set back', async () => {
    const app = await launchWithLock();
    await setAppState('background');
    const wallClock = jest.spyOn(Date, 'now').mockReturnValue(0);

    await leaveApp(app, 60_000);
    wallClock.mockRestore();

    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  });

  it('hides an open sheet', async () => {
    const app = await launchWithLock();
    await pressControl('My details');
    await pressControl(/Tax classification/);

    await leaveApp(app, 120_000);

    expect(screen.queryByText('Partnership')).not.toBeOnTheScreen();
  });

  it('returns to the work in progress after unlocking', async () => {
    const app = await launchWithLock();
    await pressControl('My details');
    await pressControl(/Tax classification/);
    await leaveApp(app, 120_000);

    await pressControl('Use passcode');

    expect(screen.getByText('Partnership')).toBeOnTheScreen();
  });
});

describe('in Settings', () => {
  async function toggleLock() {
    await pressControl('Settings');
    await pressControl(/App lock/, 'switch');
  }

  it.each([
    ['success', true],
    ['cancelled', false],
  ])('after a prompt that ends in %s, the lock being on is %s', async (biometrics, expected) => {
    const { services } = await renderApp(createTestDevice({ biometrics }));

    await toggleLock();

    expect(readSettings(services).isAppLockEnabled).toBe(expected);
  });

  it('keeps the lock on when the prompt to turn it off fails', async () => {
    const { device, services } = await launchWithLock();
    device.outcomes.biometrics = 'failed';

    await toggleLock();

    expect(readSettings(services).isAppLockEnabled).toBe(true);
  });

  it('explains that the lock needs a screen lock', async () => {
    await renderApp(createTestDevice({ passcode: 'not set' }));

    await toggleLock();

    expect(screen.getByText('Set a screen lock first')).toBeOnTheScreen();
  });
});
