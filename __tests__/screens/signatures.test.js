import { act, fireEvent, screen } from '@testing-library/react-native';
import { readSettings } from '../../src/storage/settings-repository';
import { readSignatures, writeSignature } from '../../src/storage/signature-repository';
import { drawStroke } from '../../test-utils/ink-gesture';
import { pressControl, renderApp } from '../../test-utils/render-app';
import { renderAppWithDocument } from '../../test-utils/render-document';
import { resolveSampleFile } from '../../test-utils/sample-files';
import { SIGNATURE } from '../../test-utils/signing';
import { createTestDevice } from '../../test-utils/test-device';

const createProDevice = () => createTestDevice({ storeAccount: 'owns Pro' });

async function createDeviceWithSignature() {
  const device = createTestDevice();
  await writeSignature(device.createServices(), SIGNATURE);
  return device;
}

async function openFromSettings(rowName, device) {
  const app = await renderApp(device);
  await pressControl('Settings');
  await pressControl(rowName);
  return app;
}

async function openPad(device) {
  const app = await openFromSettings(/Saved signatures/, device);
  await pressControl('New signature');
  return app;
}

async function typeName(name) {
  await pressControl('Type', 'tab');
  fireEvent.changeText(screen.getByLabelText('Your name'), name);
}

describe('the pad', () => {
  it('saves a drawing as initials', async () => {
    await openPad();
    await drawStroke();
    await pressControl('Initials', 'radio');

    await pressControl('Save');

    expect(await screen.findByRole('img', { name: 'Initials 1' })).toBeOnTheScreen();
  });

  it('has nothing to save after Clear', async () => {
    await openPad();
    await drawStroke();

    await pressControl('Clear');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('restores a cleared drawing with Undo', async () => {
    await openPad();
    await drawStroke();
    await pressControl('Clear');

    await pressControl('Undo');

    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  });

  it('asks before a drawing is lost', async () => {
    await openPad();
    await drawStroke();

    await pressControl('Cancel');

    expect(screen.getByText('Discard this drawing?')).toBeOnTheScreen();
  });

  it('asks before an incoming file replaces a drawing', async () => {
    const { services } = await openPad();
    await drawStroke();
    const { name, bytes } = await resolveSampleFile('agreement');

    await act(() =>
      services.incomingFileQueue.receiveFile(name, Buffer.from(bytes).toString('base64')),
    );

    expect(await screen.findByText('Discard this drawing?')).toBeOnTheScreen();
  });

  it('does not offer a font that lacks a letter of the name', async () => {
    await openPad();

    await typeName('Жанна');

    await screen.findByText(/Some styles are hidden because they cannot write Ж/);
    expect(screen.queryByRole('radio', { name: 'Allura' })).toBeNull();
  });

  it('says so when no font can write the name', async () => {
    await openPad();

    await typeName('李');

    expect(await screen.findByText(/No handwriting style can write 李/)).toBeOnTheScreen();
  });
});

it('deletes a saved signature after a confirmation', async () => {
  await openFromSettings(/Saved signatures/, await createDeviceWithSignature());

  await pressControl('Delete Signature 1');
  await pressControl('Delete');

  expect(await screen.findByText('No signatures yet')).toBeOnTheScreen();
});

describe('a Pro ink style', () => {
  it("opens Pro instead of entering a free user's signature", async () => {
    const { services } = await openPad();
    await drawStroke();
    await pressControl('Brush, Pro', 'radio');

    await pressControl('Save');

    await screen.findByTestId('pro-screen');
    expect(await readSignatures(services)).toEqual([]);
  });

  it("is saved with a Pro user's signature", async () => {
    const { services } = await openPad(createProDevice());
    await drawStroke();
    await pressControl('Brush', 'radio');

    await pressControl('Save');

    expect(await readSignatures(services)).toMatchObject([{ inkStyleId: 'brush' }]);
  });

  it('reverts when a free user leaves its preview', async () => {
    await openFromSettings(/Ink style/);
    await pressControl('Fountain, Pro', 'radio');
    await screen.findByText(/You are previewing Fountain/);

    await pressControl('Back');
    await pressControl(/Ink style/);

    expect(screen.getByRole('radio', { name: 'Pen' })).toBeChecked();
  });

  it("opens Pro instead of entering a free user's settings", async () => {
    const { services } = await openFromSettings(/Ink style/);
    await pressControl('Fountain, Pro', 'radio');

    await pressControl('Unlock with Pro');

    await screen.findByTestId('pro-screen');
    expect(readSettings(services).inkStyleId).toBe('pen');
  });
});

describe('in the editor', () => {
  it('applies a saved signature to the lines that stay selected', async () => {
    await renderAppWithDocument('agreement', await createDeviceWithSignature());
    await pressControl('Sign');
    await pressControl(/3 found in this document/, 'switch');
    await pressControl(/Page 2/, 'checkbox');

    await pressControl('Signature 1');

    expect(screen.getByText('Signed and dated 2 lines')).toBeOnTheScreen();
  });

  it('still signs when the signature cannot be saved', async () => {
    const { device } = await renderAppWithDocument('agreement');
    await pressControl('Sign');
    await screen.findByText('3 found in this document');
    await drawStroke();
    device.outcomes.secureStore = 'failing';

    await pressControl('Save and place');
    await pressControl('Place anyway');

    expect(screen.getByText('Signed')).toBeOnTheScreen();
  });
});
