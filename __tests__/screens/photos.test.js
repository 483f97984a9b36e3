import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { AppError } from '../../src/services/app-error';
import { selectDocuments } from '../../src/state/documents-slice';
import { launchStore } from '../../test-utils/launch-store';
import { drawPhoto } from '../../test-utils/photos';
import { pressControl, renderApp } from '../../test-utils/render-app';
import { renderAppWithDocument } from '../../test-utils/render-document';
import { resolveSampleFile } from '../../test-utils/sample-files';
import { captureStoredData, listStoredFiles, restoreDevice } from '../../test-utils/stored-data';
import { createTestDevice } from '../../test-utils/test-device';

// A narrow photo makes a narrow picture, which is quick to render.
const PHOTO = drawPhoto({ width: 2, height: 100 });
const DAMAGED_PHOTO = { name: 'damaged.jpg', bytes: Uint8Array.of(1, 2, 3) };

async function openPhotos(outcomes) {
  const { device } = await renderApp(createTestDevice(outcomes));
  await pressControl('Photos/Scan');
  return device;
}

async function addPhotos(device, files, buttonName = 'Choose photos') {
  device.filesToPick.push(...files);
  await pressControl(buttonName);
}

const findPagePreview = name => screen.findByRole('img', { name });

function runAccessibilityAction(element, actionName) {
  return act(async () =>
    fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}

async function layOutPreview() {
  const layout = { width: 358, height: 400 };
  fireEvent(await screen.findByTestId('preview-area'), 'layout', { nativeEvent: { layout } });
}

async function reviewPhotos(files) {
  const device = await openPhotos();
  await addPhotos(device, files);
  await layOutPreview();
  return device;
}

async function openPages(existingDevice) {
  const { device } = await renderAppWithDocument('vendorForm', existingDevice);
  await pressControl('More');
  await pressControl('Pages');
  return device;
}

describe('Photo to PDF', () => {
  it('offers no scanner on a phone without one', async () => {
    await openPhotos();

    expect(await screen.findByText('Take a photo')).toBeOnTheScreen();
    expect(screen.queryByText('Scan pages')).toBeNull();
  });

  it('adds the pages of the system scanner', async () => {
    const device = await openPhotos({ scanner: 'available' });

    await addPhotos(device, [PHOTO, PHOTO], 'Scan pages');

    expect(await screen.findByRole('button', { name: 'Page 2' })).toBeOnTheScreen();
  });

  it('links to Settings when the camera is denied', async () => {
    const device = await openPhotos({ camera: 'denied' });

    await pressControl('Take a photo');
    await pressControl('Open Settings');

    expect(device.deviceEvents).toContainEqual({ type: 'system-settings' });
  });

  it('keeps the other photos when one is unreadable', async () => {
    await addPhotos(await openPhotos(), [PHOTO, DAMAGED_PHOTO, PHOTO]);

    expect(await screen.findByText(/^Photo 2 of the 3 you chose/)).toBeOnTheScreen();
    await pressControl('OK');
    expect(screen.getAllByRole('button', { name: /^Page \d$/ })).toHaveLength(2);
  });

  it('keeps scanned pages for another try when the disk is full', async () => {
    const { device, services } = await renderApp(createTestDevice({ scanner: 'available' }));
    await pressControl('Photos/Scan');
    jest
      .spyOn(services.fileSystem, 'copyFile')
      .mockRejectedValueOnce(new AppError('storage-full', 'injected'));
    await addPhotos(device, [PHOTO, PHOTO], 'Scan pages');

    await pressControl('Try again');

    expect(await screen.findByRole('button', { name: 'Page 2' })).toBeOnTheScreen();
  });

  it('replaces a page with its retake', async () => {
    const device = await reviewPhotos([PHOTO]);
    await pressControl('Black and white', 'radio');

    await pressControl('Retake');
    await addPhotos(device, [PHOTO], 'Take a photo');

    await screen.findByRole('radio', { name: 'Original', checked: true });
    expect(await findPagePreview('Page 1 of 1')).toBeOnTheScreen();
  });

  it('keeps a page whose retake is unreadable', async () => {
    const device = await reviewPhotos([PHOTO]);

    await pressControl('Retake');
    await addPhotos(device, [DAMAGED_PHOTO]);
    await pressControl('OK');

    expect(await findPagePreview('Page 1 of 1')).toBeOnTheScreen();
  });

  it("moves a corner with a screen reader's action", async () => {
    await reviewPhotos([PHOTO]);
    await pressControl('Crop');
    await layOutPreview();
    const corner = await screen.findByRole('button', { name: 'Top left corner' });
    const getY = () => getAnimatedStyle(corner).transform[1].translateY;
    const initialY = getY();

    await runAccessibilityAction(corner, 'moveDown');

    await waitFor(() => expect(getY()).toBeCloseTo(initialY + 8));
  });

  it('restores a removed page on Undo', async () => {
    await reviewPhotos([PHOTO, PHOTO]);
    await pressControl('Remove');
    await findPagePreview('Page 1 of 1');

    await pressControl('Undo');

    expect(await findPagePreview('Page 1 of 2')).toBeOnTheScreen();
  });

  it('keeps the pages when the disk is too full for the PDF', async () => {
    const device = await reviewPhotos([PHOTO]);
    device.outcomes.disk = 'full';

    await pressControl('Create PDF');
    await screen.findByText('Not enough space to save');
    await pressControl('OK');

    expect(await findPagePreview('Page 1 of 1')).toBeOnTheScreen();
  });

  it('leaves no file behind after the user confirms discarding', async () => {
    const device = await openPhotos();
    await addPhotos(device, [PHOTO, DAMAGED_PHOTO]);
    await pressControl('OK');

    await pressControl('Back');
    await pressControl('Discard');

    await waitFor(() => expect(listStoredFiles(device)).toEqual([]));
  });

  it('leaves no photo behind once the PDF is made', async () => {
    const device = await reviewPhotos([PHOTO]);

    await pressControl('Create PDF');

    await screen.findByRole('button', { name: 'Done', disabled: false });
    await waitFor(() => expect(listStoredFiles(device, 'unfinished-photos')).toEqual([]));
  });
});

describe('after the system ends the app', () => {
  async function relaunchApp(device) {
    screen.unmount();
    await renderApp(device);
  }

  it('brings back the pages with their changes', async () => {
    const device = await reviewPhotos([PHOTO, PHOTO]);
    await pressControl('Black and white', 'radio');
    await screen.findByRole('radio', { name: 'Black and white', checked: true });

    await relaunchApp(device);
    await pressControl('Continue');

    expect(await screen.findAllByRole('button', { name: /^Page \d$/ })).toHaveLength(2);
    expect(screen.getByRole('radio', { name: 'Black and white' })).toBeChecked();
  });

  it('brings back the pages without an error when the disk is full', async () => {
    const device = await reviewPhotos([PHOTO]);
    await relaunchApp(device);
    device.outcomes.disk = 'full';

    await pressControl('Continue');

    await screen.findByRole('button', { name: 'Create PDF' });
    expect(screen.queryByText('Not enough space to save')).toBeNull();
  });

  it('does not offer the pages to another document', async () => {
    const device = await reviewPhotos([PHOTO]);
    screen.unmount();
    await openPages(device);

    await pressControl('From photos');

    expect(await screen.findByText('Turn paper into a PDF')).toBeOnTheScreen();
  });

  it('stops offering the pages once they are discarded', async () => {
    await relaunchApp(await reviewPhotos([PHOTO]));
    await pressControl('Continue');

    await pressControl('Back');
    await pressControl('Discard');

    await screen.findByText('No documents yet');
    expect(screen.queryByText('1 photo is not in a PDF yet.')).toBeNull();
  });
});

describe('Pages', () => {
  it('does not offer to delete the only page', async () => {
    await openPages();

    expect(await screen.findByRole('button', { name: 'Delete page 1' })).toBeDisabled();
  });

  it('adds pages from photos', async () => {
    const device = await openPages();

    await pressControl('From photos');
    await addPhotos(device, [PHOTO, PHOTO]);
    await pressControl('Add to document');

    expect(await screen.findAllByTestId('page-row')).toHaveLength(3);
  });

  it('saves the added pages before it removes their photos', async () => {
    const device = await openPages();
    await pressControl('From photos');
    await addPhotos(device, [PHOTO]);

    await pressControl('Add to document');
    await waitFor(() => expect(listStoredFiles(device, 'unfinished-photos')).toEqual([]));

    const { store } = await launchStore(restoreDevice(captureStoredData(device)));
    expect(selectDocuments(store.getState())).toMatchObject([{ pageCount: 2 }]);
  });

  it('explains why a protected PDF cannot be added', async () => {
    const device = await openPages();
    device.filesToPick.push(await resolveSampleFile('encrypted'));

    await pressControl('From PDF');

    expect(await screen.findByText(/^This PDF is protected/)).toBeOnTheScreen();
  });

  it("moves a page with a screen reader's action", async () => {
    await reviewPhotos([PHOTO, PHOTO]);
    await pressControl('Clean', 'radio');
    await pressControl('Reorder');

    await runAccessibilityAction(screen.getAllByTestId('page-row')[0], 'moveDown');

    expect(screen.getAllByTestId('page-row')[1]).toHaveTextContent(/Clean/);
  });
});
