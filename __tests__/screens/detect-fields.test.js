import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildAgreement } from '../../dev/samples/agreement';
import { AppError } from '../../src/services/app-error';
import { buildPrintedPage } from '../../test-utils/printed-pages';
import { pressControl } from '../../test-utils/render-app';
import { renderAppWithDocument } from '../../test-utils/render-document';
import { createTestDevice } from '../../test-utils/test-device';

const buildForm = () =>
  buildPrintedPage(({ drawText }) =>
    drawText('Name: ______________\n\nCity: ______________', { y: 100 }),
  );

async function openForm({ bytes, ...outcomes } = {}) {
  return renderAppWithDocument(
    { name: 'Form.pdf', bytes: bytes ?? (await buildForm()) },
    createTestDevice(outcomes),
  );
}

async function pressTool(tool) {
  const moreButton = await screen.findByTestId('more-tool');
  if (!screen.queryByTestId(`${tool}-tool`)) {
    fireEvent.press(moreButton);
  }
  await act(async () => fireEvent.press(screen.getByTestId(`${tool}-tool`)));
}

describe('a free user', () => {
  async function previewFields() {
    const app = await openForm();
    await pressTool('detected');
    await screen.findByText('2 fields');
    return app;
  }

  it('previews the fields with no change to the document', async () => {
    await previewFields();

    await pressControl('Close');

    expect(await screen.findByTestId('undo-button')).toBeDisabled();
  });

  it('meets the Pro screen on keeping them', async () => {
    await previewFields();

    await pressControl('Keep with Pro');

    expect(await screen.findByText(/Keeping detected fields needs Pro/)).toBeOnTheScreen();
  });

  it('keeps the same preview after buying Pro', async () => {
    const { services } = await previewFields();

    await act(async () => services.billing.changeOwnership(true));
    await pressControl('Keep fields');

    expect(await screen.findByText(/^2 fields added/)).toBeOnTheScreen();
  });
});

describe('a Pro user', () => {
  beforeEach(async () => {
    await openForm({ storeAccount: 'owns Pro' });
    await pressTool('detected');
  });

  it('keeps only the fields that are not removed', async () => {
    await pressControl('Show as a list');
    await pressControl(/^Name/, 'switch');
    await pressControl('Keep fields');

    await pressTool('fields');

    expect(await screen.findByLabelText('City')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen();
  });

  it('undoes all the kept fields in one step', async () => {
    await pressControl('Keep fields');

    await pressControl('Undo');

    expect(screen.getByTestId('undo-button')).toBeDisabled();
  });

  it('is told that a second search has found nothing new', async () => {
    await pressControl('Keep fields');

    await pressTool('detected');

    expect(await screen.findByText('No new fields')).toBeOnTheScreen();
  });
});

it('says so when a document has nothing to fill', async () => {
  await openForm({ bytes: await buildAgreement({ pageCount: 1, signaturePageCount: 0 }) });

  await pressTool('detected');

  expect(await screen.findByText('No fields found')).toBeOnTheScreen();
});

it('continues a search that was stopped', async () => {
  const { services } = await openForm();
  jest.spyOn(services.pageRasterizer, 'renderGrayPixels').mockReturnValue(new Promise(() => {}));
  await pressTool('detected');
  await pressControl('Stop');
  services.pageRasterizer.renderGrayPixels.mockRestore();

  await pressControl('Continue');

  expect(await screen.findByText('2 fields')).toBeOnTheScreen();
});

it('tries again after a page fails to render', async () => {
  const { services } = await openForm();
  jest
    .spyOn(services.pageRasterizer, 'renderGrayPixels')
    .mockRejectedValueOnce(new AppError('render-error', 'out of memory'));
  await pressTool('detected');

  await pressControl('Try again');

  expect(await screen.findByText('2 fields')).toBeOnTheScreen();
});
