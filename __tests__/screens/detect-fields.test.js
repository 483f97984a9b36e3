import { act, fireEvent, screen } from '@testing-library/react-native';
import range from 'lodash/range';
import { buildAgreement } from '../../dev/samples/agreement';
import { drawBox } from '../../dev/samples/printed-form';
import { createSampleDocument } from '../../dev/samples/sample-page';
import { AppError } from '../../src/services/app-error';
import { buildPrintedPage } from '../../test-utils/printed-pages';
import { pressControl } from '../../test-utils/render-app';
import { renderAppWithDocument } from '../../test-utils/render-document';
import { createTestDevice } from '../../test-utils/test-device';

const buildForm = () =>
  buildPrintedPage(({ drawText }) =>
    drawText('Name: ______________\n\nCity: ______________', { y: 100 }),
  );

async function buildCheckBoxPages({ pageCount, boxesPerPage }) {
  const { pdf, addPage } = await createSampleDocument();
  for (const sheet of range(pageCount).map(() => addPage())) {
    for (const index of range(boxesPerPage)) {
      const [x, y] = [54 + 25 * (index % 20), 54 + 25 * Math.floor(index / 20)];
      drawBox(sheet, { x, y, width: 10, height: 10 });
    }
  }
  return pdf.save();
}

function failNextRender({ pageRasterizer }) {
  jest
    .spyOn(pageRasterizer, 'renderGrayPixels')
    .mockRejectedValueOnce(new AppError('render-error', 'out of memory'));
}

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
  failNextRender(services);
  await pressTool('detected');

  await pressControl('Try again');

  expect(await screen.findByText('2 fields')).toBeOnTheScreen();
});

describe('when one of two pages fails to render', () => {
  beforeEach(async () => {
    const bytes = await buildCheckBoxPages({ pageCount: 2, boxesPerPage: 3 });
    failNextRender((await openForm({ bytes })).services);
    await pressTool('detected');
    await screen.findByText('1 page couldn’t be searched');
  });

  it('offers the fields of the other page', () => {
    expect(screen.getByText('3 fields')).toBeOnTheScreen();
  });

  it('adds the fields of that page on a retry', async () => {
    await pressControl('Try again');

    expect(await screen.findByText('6 fields')).toBeOnTheScreen();
  });
});

it('ends a search at the page that reaches 1,000 fields', async () => {
  await openForm({ bytes: await buildCheckBoxPages({ pageCount: 3, boxesPerPage: 500 }) });

  await pressTool('detected');
  await screen.findByText(/^That’s all for one search/);

  expect(screen.getByText('1000 fields')).toBeOnTheScreen();
});
