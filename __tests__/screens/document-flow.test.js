import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import noop from 'lodash/noop';
import * as fileNames from '../../src/model/file-names';
import { selectDocuments } from '../../src/state/documents-slice';
import { editDraft } from '../../src/state/draft-slice';
import { openDocument } from '../../src/state/open-document';
import { startGuestSigning } from '../../src/state/signing-session';
import { DEFAULT_SETTINGS, writeSettings } from '../../src/storage/settings-repository';
import { setAppState } from '../../test-utils/app-state';
import { launchStore, launchWithDocument } from '../../test-utils/launch-store';
import { readFieldValues } from '../../test-utils/open-draft';
import { readPdfPages } from '../../test-utils/pdfjs';
import { pressControl, renderApp } from '../../test-utils/render-app';
import { renderAppWithDocument } from '../../test-utils/render-document';
import { resolveSampleFile } from '../../test-utils/sample-files';
import { addSession } from '../../test-utils/signing';
import { captureStoredData, restoreDevice } from '../../test-utils/stored-data';
import { createTestDevice } from '../../test-utils/test-device';

async function receiveSample({ incomingFileQueue }, sampleKey) {
  const { name, bytes } = await resolveSampleFile(sampleKey);
  await act(() => incomingFileQueue.receiveFile(name, Buffer.from(bytes).toString('base64')));
}

const waitForEditor = title =>
  waitFor(() => {
    expect(screen.getByTestId('editor-title')).toHaveTextContent(title, { exact: false });
    expect(screen.getByTestId('done-button')).toBeEnabled();
  });

async function typeFullName(text) {
  await pressControl('More');
  await pressControl('Fields');
  fireEvent.changeText(await screen.findByLabelText(/^Full name/), text);
}

async function readStoredFullName(device) {
  const { store } = await launchStore(restoreDevice(captureStoredData(device)));
  await store.dispatch(openDocument(selectDocuments(store.getState())[0].id));
  return readFieldValues(store).fullName;
}

describe('an incoming file', () => {
  it('opens at a cold start', async () => {
    const device = createTestDevice();
    await receiveSample(device.createServices(), 'vendorForm');

    await renderApp(device);

    await waitForEditor('Vendor registration');
  });

  it('replaces the document that is open', async () => {
    const { services } = await renderAppWithDocument('vendorForm');

    await receiveSample(services, 'signed');

    await waitForEditor('Signed offer');
  });

  it('waits until the app is unlocked', async () => {
    const device = createTestDevice({ biometrics: 'cancelled' });
    writeSettings(device.createServices(), { ...DEFAULT_SETTINGS, isAppLockEnabled: true });
    const { services } = await renderApp(device);
    await receiveSample(services, 'vendorForm');
    expect(await services.incomingFileQueue.listFiles()).toHaveLength(1);

    device.outcomes.biometrics = 'success';
    await pressControl('Unlock');

    await waitForEditor('Vendor registration');
  });

  it('waits during Sign together', async () => {
    const { device, store } = await launchWithDocument('vendorForm');
    store.dispatch(editDraft(addSession));
    await store.dispatch(startGuestSigning());
    const { services } = await renderApp(device);
    await screen.findByText('Hand the phone to Ana Rivera');

    await receiveSample(services, 'signed');

    expect(await services.incomingFileQueue.listFiles()).toHaveLength(1);
  });
});

describe('the export sheet', () => {
  it('shares a flat PDF of the size that it shows', async () => {
    const { device } = await renderAppWithDocument('vendorForm');
    await pressControl('Done');
    await screen.findByText(/ KB/);
    const [sizeText] = JSON.stringify(screen.toJSON(), ['children']).match(/\d+ KB/);

    await pressControl('Share');
    await screen.findByText('PDF shared');

    const [{ bytes }] = device.deliveredFiles;
    expect(sizeText).toBe(`${Math.ceil(bytes.length / 1000)} KB`);
    expect((await readPdfPages(bytes))[0].widgets).toEqual([]);
  });

  it('saves an editable PDF under the typed name', async () => {
    const { device } = await renderAppWithDocument('vendorForm');
    await pressControl('Done');

    await pressControl(/^Editable/, 'radio');
    fireEvent.changeText(screen.getByLabelText('File name'), '../Northwind');
    await pressControl('Save to files');
    await screen.findByText('Saved to your files');

    const [{ name, bytes }] = device.deliveredFiles;
    expect(name).toBe('Northwind.pdf');
    expect((await readPdfPages(bytes))[0].widgets).not.toEqual([]);
  });

  it('explains a full disk, and saves once there is space', async () => {
    const { device } = await renderAppWithDocument('vendorForm');
    device.outcomes.disk = 'full';
    await pressControl('Done');
    await pressControl('Save to files');
    await screen.findByText('Not enough space to save');

    device.outcomes.disk = 'normal';
    await pressControl('OK');
    await pressControl('Save to files');

    expect(await screen.findByText('Saved to your files')).toBeOnTheScreen();
  });

  it('opens after the warning about a signed PDF is confirmed', async () => {
    await renderAppWithDocument('signed');

    await pressControl('Done');
    await pressControl('Continue');

    expect(await screen.findByText(/^1 page · \d+ KB/)).toBeOnTheScreen();
  });
});

it('saves at once when the app leaves the foreground', async () => {
  const { device } = await renderAppWithDocument('vendorForm');
  await typeFullName('Ana Rivera');

  await setAppState('background');

  expect(await readStoredFullName(device)).toBe('Ana Rivera');
});

it('keeps the draft and leads back to Home after a screen fails to render', async () => {
  const { device } = await renderAppWithDocument('vendorForm');
  await typeFullName('Ana Rivera');
  await pressControl('Back');
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation(noop);
  const nameSpy = jest.spyOn(fileNames, 'getExportFileName').mockImplementation(() => {
    throw new Error('injected rendering error');
  });
  await pressControl('Done');
  [consoleSpy, nameSpy].forEach(spy => spy.mockRestore());

  await pressControl('Back to documents');

  expect(await screen.findByTestId('home-screen')).toBeOnTheScreen();
  expect(await readStoredFullName(device)).toBe('Ana Rivera');
});
