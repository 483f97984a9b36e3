import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import noop from 'lodash/noop';
import * as fileNames from '../../src/model/file-names';
import { AppError } from '../../src/services/app-error';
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
import { captureStoredData, listStoredFiles, restoreDevice } from '../../test-utils/stored-data';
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

async function chooseMenuAction(label) {
  fireEvent.press(screen.getByTestId('editor-title'));
  await pressControl(label);
}

/** Makes each call of service[operationName] wait. Returns the function that lets them run. */
function pauseOperation(service, operationName) {
  const operation = service[operationName];
  let endPause;
  const pause = new Promise(resolve => (endPause = resolve));
  service[operationName] = (...args) => pause.then(() => operation(...args));
  return () => act(async () => endPause());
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

  it('waits until an open dialog is answered', async () => {
    const { services } = await renderAppWithDocument('vendorForm');
    await chooseMenuAction('Rename');
    await receiveSample(services, 'signed');
    expect(await services.incomingFileQueue.listFiles()).toHaveLength(1);

    await pressControl('Cancel');

    await waitForEditor('Signed offer');
  });

  it('asks before it replaces a screen with unsaved work', async () => {
    const { services } = await renderApp();
    await pressControl('My details');
    fireEvent.changeText(screen.getByLabelText('Full name'), 'Ana Rivera');

    await receiveSample(services, 'vendorForm');
    await pressControl('Keep editing');

    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Ana Rivera');
  });

  it('opens although the file before it cannot be read', async () => {
    const { services } = await renderAppWithDocument('agreement');
    await chooseMenuAction('Rename');
    await receiveSample(services, 'signed');
    await receiveSample(services, 'vendorForm');
    jest
      .spyOn(services.fileSystem, 'moveFile')
      .mockRejectedValueOnce(new AppError('file-not-found', 'the copy failed'));

    await pressControl('Cancel');
    await pressControl('OK');

    await waitForEditor('Vendor registration');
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

describe('a long export that is cancelled', () => {
  let device;

  beforeEach(async () => {
    const app = await renderAppWithDocument('vendorForm');
    device = app.device;
    const resumeExport = pauseOperation(app.services.fileSystem, 'moveFile');
    await pressControl('Done');
    await pressControl('Share');
    await pressControl('Cancel');
    await resumeExport();
    await screen.findByRole('button', { name: 'Print', disabled: false });
  });

  it('delivers no file and leaves none', () => {
    expect([...device.deliveredFiles, ...listStoredFiles(device, 'exports/')]).toEqual([]);
  });

  it('can be started again', async () => {
    await pressControl('Share');

    expect(await screen.findByText('PDF shared')).toBeOnTheScreen();
  });
});

describe('printing a signed PDF from the menu', () => {
  it('prints nothing when the warning is cancelled', async () => {
    const { device } = await renderAppWithDocument('signed');
    await chooseMenuAction('Print');
    expect(screen.getByText(/^This PDF is already signed/)).toBeOnTheScreen();

    await pressControl('Cancel');

    expect(device.deliveredFiles).toEqual([]);
  });

  it('prints after the warning is confirmed', async () => {
    await renderAppWithDocument('signed');
    await chooseMenuAction('Print');

    await pressControl('Continue');

    expect(await screen.findByText('Sent to the printer')).toBeOnTheScreen();
  });
});

it('saves at once when the app leaves the foreground', async () => {
  const { device } = await renderAppWithDocument('vendorForm');
  await typeFullName('Ana Rivera');

  await setAppState('background');

  expect(await readStoredFullName(device)).toBe('Ana Rivera');
});

it('erases all data although the save of a draft is retried meanwhile', async () => {
  const { device, services } = await renderAppWithDocument('vendorForm');
  device.outcomes.disk = 'full';
  await typeFullName('Ana Rivera');
  for (const label of ['Back', 'Back', 'Settings', 'Erase all my data']) {
    await pressControl(label);
  }
  const resumeErasure = pauseOperation(services.secureStore, 'clearItems');
  await pressControl('Erase everything');

  device.outcomes.disk = 'normal';
  await setAppState('background');
  await resumeErasure();

  expect(screen.getByText('No documents yet')).toBeOnTheScreen();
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
