import { act, fireEvent, screen } from '@testing-library/react-native';
import { saveMyDetails } from '../../src/state/my-details-slice';
import { readWizardProgress } from '../../src/storage/wizard-repository';
import { buildDetails } from '../../test-utils/builders';
import { launchStore } from '../../test-utils/launch-store';
import { withPdfWorkspace } from '../../test-utils/pdf-workspace';
import { pressControl, renderApp } from '../../test-utils/render-app';
import { renderAppWithDocument } from '../../test-utils/render-document';
import { buildSampleFormFile } from '../../test-utils/tax-forms';

const ADDRESS_FIELD_PREFIX = 'topmostSubform[0].Page1[0].Address_ReadOrder[0]';

async function createDeviceWithDetails(overrides) {
  const { device, store } = await launchStore();
  await store.dispatch(saveMyDetails(buildDetails(overrides)));
  return device;
}

async function buildFilledW9File(fieldValues) {
  const { name, bytes } = await buildSampleFormFile('w-9');
  const filledBytes = await withPdfWorkspace(workspace =>
    workspace.exportEditable(bytes, fieldValues),
  );
  return { name, bytes: filledBytes };
}

async function enterText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

async function openW9Wizard(device) {
  const app = await renderApp(device);
  const [libraryButton] = await screen.findAllByRole('button', { name: 'Tax forms' });
  fireEvent.press(libraryButton);
  await enterText('Search by name or purpose', 'w9');
  await screen.findByTestId('page-image');
  await pressControl(/Answer step by step/);
  return app;
}

async function pressNext(count = 1) {
  for (let index = 0; index < count; index++) {
    await pressControl('Next');
  }
}

/** Opens the W-9 wizard with details saved, and accepts answers up to the step at stepIndex. */
async function openWizardAt(stepIndex, detailOverrides) {
  const device = await createDeviceWithDetails(detailOverrides);
  await openW9Wizard(device);
  await pressControl('Yes', 'radio');
  await pressNext(stepIndex);
  return device;
}

const [NAME_STEP, TIN_STEP, REVIEW_STEP] = [2, 4, 7];

describe('the wizard', () => {
  // The automatic cleanup yields to timers first, so an autosave could render outside act().
  afterEach(() => screen.unmount());

  it('blocks Next on an invalid SSN', async () => {
    await openWizardAt(TIN_STEP);

    await enterText('SSN or ITIN', '12345');
    await pressNext();

    expect(screen.getByText('Enter 9 digits, like 123-45-6789.')).toBeOnTheScreen();
  });

  it('resumes after a relaunch, at no cost', async () => {
    const device = await openWizardAt(NAME_STEP);
    await enterText('Full name', 'Sam Ortiz');

    await act(async () => screen.unmount());
    await openW9Wizard(device);

    expect(await screen.findByDisplayValue('Sam Ortiz')).toBeOnTheScreen();
  });

  it('forgets the answers on Start over', async () => {
    await openWizardAt(NAME_STEP);

    await pressControl('Start over');
    await pressControl('Start over');

    expect(await screen.findByRole('radio', { name: 'Yes' })).not.toBeChecked();
  });

  it('returns to Review after an answer is changed from there', async () => {
    await openWizardAt(REVIEW_STEP);

    await pressControl(/What is your address/);
    await enterText('City', 'Dallas');
    await pressNext();

    expect(screen.getByText('City: Dallas')).toBeOnTheScreen();
  });

  it('deletes the stored answers once the form is filled', async () => {
    const device = await openWizardAt(REVIEW_STEP);
    await act(async () => screen.unmount());
    const { services } = await openW9Wizard(device);

    await pressControl('Fill the form');
    await screen.findByRole('button', { name: 'Done', disabled: false });
    screen.unmount();

    expect(await readWizardProgress(services, { formId: 'w-9' })).toBeNull();
  });

  it('saves new answers to My details when asked to', async () => {
    const device = await openWizardAt(NAME_STEP, { businessName: '' });
    await enterText('Business name', 'Pecan Press');
    await pressNext(REVIEW_STEP - NAME_STEP);

    await pressControl(/Save to My details/, 'switch');
    await pressControl('Fill the form');
    await screen.findByRole('button', { name: 'Done', disabled: false });

    expect((await launchStore(device)).store.getState().myDetails.businessName).toBe('Pecan Press');
  });
});

describe('an imported W-9', () => {
  afterEach(() => screen.unmount());

  async function openImportedW9(device, file) {
    await renderAppWithDocument(file ?? (await buildSampleFormFile('w-9')), device);
    const layout = { x: 0, y: 0, width: 390, height: 400 };
    fireEvent(screen.getByTestId('editor-viewport'), 'layout', { nativeEvent: { layout } });
    await screen.findAllByTestId('pdf-page-view', { includeHiddenElements: true });
  }

  const pressUndo = () => act(async () => fireEvent.press(screen.getByTestId('undo-button')));

  it('needs Pro for a second one-tap fill', async () => {
    await openImportedW9(await createDeviceWithDetails());
    await pressControl(/Fill from My details/);
    await pressUndo();

    await pressControl(/Fill from My details/);

    expect(await screen.findByTestId('pro-screen')).toBeOnTheScreen();
  });

  it('needs Pro for a second wizard', async () => {
    await openImportedW9(await createDeviceWithDetails());
    await pressControl('Answer step by step');
    await pressControl('Yes', 'radio');
    await pressNext(REVIEW_STEP);
    await pressControl('Fill the form');
    await screen.findByText('Form filled. Check it, then sign.');
    await pressUndo();

    await pressControl('Answer step by step');

    expect(await screen.findByTestId('pro-screen')).toBeOnTheScreen();
  });

  it('asks who files when My details does not say, and then fills', async () => {
    await openImportedW9(
      await createDeviceWithDetails({ taxClassification: '', ein: '01-2345678' }),
    );

    await pressControl(/Fill from My details/);
    await pressControl('S corporation');

    expect(screen.getByText(/^Filled business, tax type, address, EIN\./)).toBeOnTheScreen();
  });

  it('warns of a conflicting entry although one-tap fill completes the form', async () => {
    const file = await buildFilledW9File({
      [`${ADDRESS_FIELD_PREFIX}.f1_07[0]`]: '9 Dock Road',
      [`${ADDRESS_FIELD_PREFIX}.f1_08[0]`]: 'Boston, MA 02134',
    });
    await openImportedW9(await createDeviceWithDetails(), file);

    await pressControl(/Fill from My details/);

    expect(screen.getByText('Check the form before you sign')).toBeOnTheScreen();
  });

  it('offers My details when one-tap fill has nothing to use', async () => {
    await openImportedW9();

    await pressControl(/Fill from My details/);
    await pressControl('Add my details');

    expect(await screen.findByTestId('my-details-screen')).toBeOnTheScreen();
  });
});
