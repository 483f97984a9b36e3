import { fireEvent, screen } from '@testing-library/react-native';
import { version } from '../../package.json';
import { readEntitlement } from '../../src/storage/entitlement-repository';
import { readMyDetails } from '../../src/storage/my-details-repository';
import { buildTheme } from '../../src/theme/build-theme';
import { pressControl, renderApp } from '../../test-utils/render-app';
import { createTestDevice } from '../../test-utils/test-device';

async function openScreen(labels, device) {
  const app = await renderApp(device);
  for (const label of labels) {
    await pressControl(label);
  }
  return app;
}

function relaunchApp({ device }, labels = []) {
  screen.unmount();
  return openScreen(labels, device);
}

async function expectHomeTheme(themeOptions) {
  const { colors } = buildTheme({ colorScheme: 'light', ...themeOptions });
  const title = await screen.findByText('No documents yet', { includeHiddenElements: true });
  expect(title).toHaveStyle({ color: colors.textPrimary });
}

async function saveDetail(label, text, device) {
  const app = await openScreen(['My details'], device);
  fireEvent.changeText(screen.getByLabelText(label), text);
  await pressControl('Save');
  return app;
}

describe('preferences', () => {
  it('keeps the chosen language after a relaunch', async () => {
    const app = await openScreen(['Settings']);
    await pressControl('Español', 'radio');

    await relaunchApp(app);

    expect(await screen.findByText('Aún no hay documentos')).toBeOnTheScreen();
  });

  it('switches to dark without Pro', async () => {
    await openScreen(['Settings']);

    await pressControl('Dark', 'radio');

    await expectHomeTheme({ colorScheme: 'dark' });
  });
});

describe('themes', () => {
  async function previewForest(device) {
    const app = await openScreen(['Settings', /Theme and accent/], device);
    await pressControl('Forest', 'radio');
    return app;
  }

  it('previews a theme live without Pro', async () => {
    await previewForest();

    await expectHomeTheme({ themeId: 'forest' });
  });

  it('reverts on leaving the preview', async () => {
    await previewForest();

    await pressControl('Back');

    await expectHomeTheme({});
  });

  it('reverts on a relaunch', async () => {
    await relaunchApp(await previewForest());

    await expectHomeTheme({});
  });

  it('needs Pro to keep an accent', async () => {
    await openScreen(['Settings', /Theme and accent/]);
    await pressControl('Pink', 'radio');

    await pressControl('Keep with Pro');

    expect(screen.getByText('Keeping a theme or accent color needs Pro.')).toBeOnTheScreen();
  });

  it("keeps an owner's theme after a relaunch", async () => {
    const app = await previewForest(createTestDevice({ storeAccount: 'owns Pro' }));
    await pressControl('Save');

    await relaunchApp(app);

    await expectHomeTheme({ themeId: 'forest' });
  });
});

describe('My details', () => {
  it('shows a saved detail in its clean form after a relaunch', async () => {
    const app = await saveDetail('SSN or ITIN', '012 34 5678');

    await relaunchApp(app, ['My details']);

    expect(screen.getByLabelText('SSN or ITIN')).toHaveDisplayValue('012-34-5678');
  });

  it('hides the SSN until the user reveals it', async () => {
    await openScreen(['My details']);
    expect(screen.getByLabelText('SSN or ITIN')).toHaveProp('secureTextEntry', true);

    await pressControl('Show SSN or ITIN');

    expect(screen.getByLabelText('SSN or ITIN')).toHaveProp('secureTextEntry', false);
  });

  it('keeps the SSN out of the key-value store', async () => {
    const { device } = await saveDetail('SSN or ITIN', '012-34-5678');

    expect(device.keyValueEntries.get('my-details')).not.toContain('5678');
  });

  it('shows the error beside an invalid detail', async () => {
    await saveDetail('ZIP code', '787');

    expect(screen.getByText('Enter 5 or 9 digits.')).toBeOnTheScreen();
  });

  it('keeps what was typed when saving fails', async () => {
    const { device } = await openScreen(['My details']);
    fireEvent.changeText(screen.getByLabelText('Full name'), 'Ana Rivera');
    device.outcomes.disk = 'full';

    await pressControl('Save');
    await pressControl('OK');

    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Ana Rivera');
  });

  it('asks before discarding what was typed', async () => {
    await openScreen(['My details']);
    fireEvent.changeText(screen.getByLabelText('Full name'), 'Ana');

    await pressControl('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('Erase all my data', () => {
  async function eraseAllData() {
    for (const label of ['Settings', 'Erase all my data', 'Erase everything']) {
      await pressControl(label);
    }
    await screen.findByText('No documents yet');
  }

  it('removes secrets', async () => {
    const { services } = await saveDetail('SSN or ITIN', '012-34-5678');

    await eraseAllData();

    expect((await readMyDetails(services)).ssn).toBe('');
  });

  it('keeps a purchase, also offline', async () => {
    const { device, services } = await renderApp(createTestDevice({ storeAccount: 'owns Pro' }));
    device.outcomes.store = 'offline';

    await eraseAllData();

    expect(readEntitlement(services).isProOwned).toBe(true);
  });
});

describe('Contact support', () => {
  it('opens a mail draft that holds only the versions', async () => {
    const { device } = await openScreen(['Settings', 'About', 'Contact support']);

    expect(device.deviceEvents.at(-1).value).toBe(
      `mailto:support@inkfield.app?subject=Inkfield%20support&body=%0D%0A%0D%0AInkfield%20${version}%20(1)%2C%20Preview`,
    );
  });

  it('gives the address when there is no mail app', async () => {
    await openScreen(
      ['Settings', 'About', 'Contact support'],
      createTestDevice({ mailApp: 'missing' }),
    );

    expect(screen.getByText(/support@inkfield\.app/)).toBeOnTheScreen();
  });
});
