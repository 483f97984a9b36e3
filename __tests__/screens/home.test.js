import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { AppError } from '../../src/services/app-error';
import { createTemplate } from '../../src/state/templates';
import { importFile, launchStore } from '../../test-utils/launch-store';
import { pressControl, renderApp } from '../../test-utils/render-app';
import { resolveSampleFile } from '../../test-utils/sample-files';
import { captureStoredData, listStoredFiles, restoreDevice } from '../../test-utils/stored-data';
import { createTestDevice } from '../../test-utils/test-device';

let storedData;

beforeAll(async () => {
  const app = await launchStore();
  await importFile(app, 'agreement');
  const documentId = await importFile(app, 'vendorForm');
  await app.store.dispatch(createTemplate({ documentId, title: 'New vendor' }));
  storedData = captureStoredData(app.device);
});

async function renderHome(device = restoreDevice(storedData)) {
  const app = await renderApp(device);
  await waitForThumbnails(2);
  return app;
}

// A failed toHaveLength prints each element's fiber tree, which takes seconds at every poll.
const countThumbnails = () =>
  screen.queryAllByTestId('page-image', { includeHiddenElements: true }).length;

const waitForThumbnails = count => waitFor(() => expect(countThumbnails()).toBe(count));

const listTitles = () =>
  screen.queryAllByText(/^(Service|Vendor)/).map(text => text.props.children);

it('starts empty', async () => {
  await renderApp();

  expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
});

it('follows the language of the device', async () => {
  await renderApp(createTestDevice({ languageTag: 'es-MX' }));

  expect(await screen.findByText('Aún no hay documentos')).toBeOnTheScreen();
});

it('lists the documents after a failed start is retried', async () => {
  const device = restoreDevice(storedData);
  device.outcomes.secureStore = 'failing';
  await renderApp(device);
  await screen.findByText('Secure storage is not available');

  device.outcomes.secureStore = 'normal';
  await pressControl('Try again');

  await waitForThumbnails(2);
  expect(listTitles()).toEqual(['Vendor registration', 'Service agreement']);
});

it.each([
  ['notPdf', /It is not a PDF/],
  ['encrypted', /This PDF is protected/],
])('explains why it refuses the sample %s, and keeps no copy', async (sampleKey, reason) => {
  const { device } = await renderApp();
  device.filesToPick.push(await resolveSampleFile(sampleKey));

  fireEvent.press(within(await screen.findByTestId('no-documents')).getByText('Open file'));

  expect(await screen.findByText(reason)).toBeOnTheScreen();
  expect(screen.getByText('This file is password-protected or not a PDF')).toBeOnTheScreen();
  expect(listStoredFiles(device)).toEqual([]);
});

it('shows only the documents that match a search', async () => {
  await renderHome();

  fireEvent.changeText(screen.getByLabelText('Search documents'), 'SÉRVICE');

  expect(listTitles()).toEqual(['Service agreement']);
});

it('remembers the sort order and the layout', async () => {
  const { device } = await renderHome();
  await pressControl('Sort documents');
  await pressControl('Name, A to Z', 'radio');
  await pressControl('Show as tiles');

  screen.unmount();
  await renderHome(device);

  expect(listTitles()).toEqual(['Service agreement', 'Vendor registration']);
  expect(screen.getByLabelText('Show as rows')).toBeOnTheScreen();
});

it('renames a document', async () => {
  await renderHome();

  await pressControl('Options for Service agreement');
  await pressControl('Rename');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Service contract');
  await pressControl('Save');

  expect(listTitles()).toEqual(['Vendor registration', 'Service contract']);
});

it('says that a pasted name is too long instead of cutting it', async () => {
  await renderHome();

  await pressControl('Options for Service agreement');
  await pressControl('Rename');
  fireEvent.changeText(screen.getByLabelText('Name'), 'a'.repeat(121));

  expect(screen.getByText('Use 120 characters or fewer.')).toBeOnTheScreen();
});

it('lists a duplicate first', async () => {
  await renderHome();

  await pressControl('Options for Service agreement');
  await pressControl('Duplicate');

  await waitForThumbnails(3);
  expect(listTitles()[0]).toBe('Service agreement (2)');
});

it('lists no erased document after an erasure fails midway', async () => {
  const { services } = await renderHome();
  jest
    .spyOn(services.secureStore, 'clearItems')
    .mockRejectedValueOnce(new AppError('secure-store-error', 'the keychain is locked'));

  for (const label of ['Settings', 'Erase all my data', 'Erase everything', 'OK']) {
    await pressControl(label);
  }

  expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
});

describe('a template', () => {
  beforeEach(async () => {
    await renderHome();
    await pressControl('Templates');
    await waitForThumbnails(3);
    await pressControl('Options for New vendor');
  });

  it('can be renamed', async () => {
    await pressControl('Rename');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Supplier');
    await pressControl('Save');

    expect(screen.getByText('Supplier')).toBeOnTheScreen();
  });

  it('can be deleted', async () => {
    await pressControl('Delete');
    await pressControl('Delete');

    expect(await screen.findByText('No templates yet')).toBeOnTheScreen();
  });
});
