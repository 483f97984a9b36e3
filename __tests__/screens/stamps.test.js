import { act, fireEvent, screen } from '@testing-library/react-native';
import { PDFDocument, rgb } from 'pdf-lib';
import { simulateAndroidBack } from '../../test-utils/android-back';
import { renderPdfPage } from '../../test-utils/pdfjs';
import { drawPhoto } from '../../test-utils/photos';
import { pressControl } from '../../test-utils/render-app';
import { renderAppWithDocument } from '../../test-utils/render-document';
import { listStoredFiles } from '../../test-utils/stored-data';
import { createTestDevice } from '../../test-utils/test-device';

const STAMP_PHOTO = drawPhoto({ width: 60, height: 60 }, context =>
  context.fillRect(20, 20, 20, 20),
);
const PAGE_LEVEL = 153;

afterEach(() => jest.restoreAllMocks());

async function buildGrayPage() {
  const pdf = await PDFDocument.create();
  const level = PAGE_LEVEL / 255;
  pdf
    .addPage([200, 200])
    .drawRectangle({ width: 200, height: 200, color: rgb(level, level, level) });
  return { name: 'Gray.pdf', bytes: await pdf.save() };
}

async function previewStamp(storeAccount) {
  const app = await renderAppWithDocument(
    await buildGrayPage(),
    createTestDevice({ storeAccount }),
  );
  await pressControl('More');
  await pressControl('Stamp');
  app.device.filesToPick.push(STAMP_PHOTO);
  await pressControl('Choose a photo');
  await pressControl('Done');
  await screen.findByText('Remove paper background');
  return app;
}

async function placeStamp() {
  const app = await previewStamp('owns Pro');
  await pressControl('Save and place');
  await screen.findByText(/^Stamp placed/);
  return app;
}

/** Resolves with the darkest and the lightest gray level of the exported page. */
async function exportLevelRange(device) {
  await pressControl('Done');
  await pressControl('Save to files');
  await screen.findByText(/^Saved/);
  const { pixels } = await renderPdfPage(device.deliveredFiles[0].bytes);
  return [Math.min(...pixels), Math.max(...pixels)];
}

describe('a free user', () => {
  it('previews a stamp on their own page', async () => {
    await previewStamp('free');

    const layout = { width: 358, height: 400 };
    fireEvent(screen.getByTestId('preview-area'), 'layout', { nativeEvent: { layout } });

    expect(await screen.findByLabelText('Your stamp on the page')).toBeOnTheScreen();
  });

  it('meets the Pro screen on keeping it, with nothing stored', async () => {
    const { device } = await previewStamp('free');

    await pressControl(/^Keep with Pro/);

    expect(await screen.findByTestId('pro-screen')).toBeOnTheScreen();
    expect(listStoredFiles(device, 'preview.png')).toEqual([]);
  });

  it('returns from the Pro screen to the preview with Android Back', async () => {
    const pressBack = simulateAndroidBack();
    await previewStamp('free');
    await pressControl(/^Keep with Pro/);

    await pressBack();

    expect(screen.getByText('Remove paper background')).toBeOnTheScreen();
  });

  it('exports no trace of the preview', async () => {
    const { device } = await previewStamp('free');

    await pressControl('Back');
    await pressControl('Discard');
    await pressControl('Back');

    expect(await exportLevelRange(device)).toEqual([PAGE_LEVEL, PAGE_LEVEL]);
  });

  it('cannot place a saved stamp after a refund', async () => {
    const { services } = await placeStamp();
    await act(async () => services.billing.changeOwnership(false));

    await pressControl('Stamp');
    await pressControl('Place stamp 1');

    expect(await screen.findByTestId('pro-screen')).toBeOnTheScreen();
  });
});

describe('an owner of Pro', () => {
  it('exports the ink of a stamp without its paper', async () => {
    const { device } = await placeStamp();

    const [darkestLevel, lightestLevel] = await exportLevelRange(device);

    expect(darkestLevel).toBeLessThan(10);
    expect(lightestLevel).toBeLessThan(PAGE_LEVEL + 5);
  });

  it("deletes a saved stamp and keeps the document's copy", async () => {
    const { device } = await placeStamp();

    await pressControl('Stamp');
    await pressControl('Delete stamp 1');
    await pressControl('Delete');

    await screen.findByText('Make a stamp from a photo');
    expect(listStoredFiles(device, 'preview.png')).toEqual([expect.stringContaining('documents/')]);
  });
});
