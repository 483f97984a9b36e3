import { fireEvent, screen } from '@testing-library/react-native';
import { buildAgreement } from '../../dev/samples/agreement';
import { markDeclined } from '../../src/model/signing-session';
import * as signerTurn from '../../src/screens/sign-together/signer-turn';
import { saveOpenDraft } from '../../src/state/autosave';
import { resetDraft, selectDraft } from '../../src/state/draft-slice';
import { writeEntitlement } from '../../src/storage/entitlement-repository';
import { writeGuestDocumentId } from '../../src/storage/guest-signing-repository';
import { simulateAndroidBack } from '../../test-utils/android-back';
import { drawStroke } from '../../test-utils/ink-gesture';
import { launchWithDocument } from '../../test-utils/launch-store';
import { pressControl, renderApp } from '../../test-utils/render-app';
import { renderAppWithDocument } from '../../test-utils/render-document';
import { addSession, completeTurn } from '../../test-utils/signing';
import { createTestDevice } from '../../test-utils/test-device';

afterEach(() => jest.restoreAllMocks());

function createSpentDevice() {
  const device = createTestDevice();
  writeEntitlement(device.createServices(), { isProOwned: false, useCounts: { signTogether: 1 } });
  return device;
}

async function openSignTogether() {
  if (!screen.queryByRole('button', { name: 'Together' })) {
    await pressControl('More');
  }
  await pressControl('Together');
}

async function buildNote() {
  return { name: 'Note.pdf', bytes: await buildAgreement({ pageCount: 1, signaturePageCount: 0 }) };
}

async function enterNames(device) {
  await renderAppWithDocument(await buildNote(), device);
  await openSignTogether();
  fireEvent.changeText(screen.getByLabelText('Signer 1'), 'Ana');
  fireEvent.changeText(screen.getByLabelText('Signer 2'), 'Sam');
  await pressControl(/Continue/);
}

async function startSession() {
  await enterNames();
  for (const name of ['Ana', 'Sam']) {
    await pressControl(`${name}, 0 boxes`, 'radio');
    await pressControl('Initials on every page', 'checkbox');
  }
  await pressControl('Start signing');
  await screen.findByText('Hand the phone to Ana');
}

async function openGuestPad(name) {
  await pressControl(`I'm ${name}, start`);
  await pressControl('Go to my first box');
  await pressControl('Sign here');
}

/** Launches the app into a stored session, whose draft is editSession(draft). */
async function relaunchIntoSession(editSession = draft => draft, device = createTestDevice()) {
  const { store, services, documentId } = await launchWithDocument(await buildNote(), device);
  store.dispatch(resetDraft(editSession(addSession(selectDraft(store.getState())))));
  await store.dispatch(saveOpenDraft());
  writeGuestDocumentId(services, documentId);
  return renderApp(device);
}

/** Ana has signed, which spent the free session, and Sam has declined. */
async function openPartlySignedDocument() {
  await relaunchIntoSession(
    draft => markDeclined(completeTurn(draft, 'ana'), 'sam'),
    createSpentDevice(),
  );
  await pressControl('This is my phone, continue');
  await screen.findByRole('button', { name: 'Done', disabled: false });
}

it('does not start while a signer has no box', async () => {
  await enterNames();
  await pressControl('Initials on every page', 'checkbox');

  await pressControl('Start signing');

  expect(screen.getByText('Sam has nowhere to sign')).toBeOnTheScreen();
});

it("keeps a signer's boxes when another signer is added", async () => {
  await enterNames();
  await pressControl('Initials on every page', 'checkbox');
  await pressControl('Back');

  await pressControl('Add a signer');
  fireEvent.changeText(screen.getByLabelText('Signer 3'), 'Lee');
  await pressControl(/Continue/);

  const labels = screen.getAllByRole('radio').map(radio => radio.props.accessibilityLabel);
  expect(labels).toEqual(['Ana, 1 box', 'Sam, 0 boxes', 'Lee, 0 boxes']);
});

it('starts from blank names after an unsigned session is removed', async () => {
  await enterNames();
  await pressControl('Back');

  await pressControl('Remove all signers and boxes');
  await openSignTogether();

  expect(screen.getByLabelText('Signer 2')).toHaveDisplayValue('');
});

it('opens Pro for a second session', async () => {
  await enterNames(createSpentDevice());

  expect(await screen.findByTestId('pro-screen')).toBeOnTheScreen();
});

describe('a guest', () => {
  it('is offered no Pro ink style', async () => {
    await relaunchIntoSession();

    await openGuestPad('Ana Rivera');

    const choiceLabels = screen.getAllByRole('radio').map(radio => radio.props.accessibilityLabel);
    expect(choiceLabels).toEqual(['Black', 'Blue', 'Custom color']);
  });

  it('cannot leave without authenticating', async () => {
    const { device } = await relaunchIntoSession();
    await screen.findByTestId('hand-over');
    device.outcomes.biometrics = 'failed';

    await pressControl('Leave Sign together');
    await pressControl('Leave');

    await screen.findByText("Only this phone's owner can continue");
    expect(screen.getByText('Hand the phone to Ana Rivera')).toBeOnTheScreen();
  });

  it('stays in the session after a rendering error', async () => {
    await startSession();
    jest.spyOn(console, 'error').mockImplementation(() => {});
    jest.spyOn(signerTurn, 'SignerTurn').mockImplementation(() => {
      throw new Error('injected');
    });
    await pressControl("I'm Ana, start");

    await pressControl('Back to documents');

    expect(await screen.findByText('Hand the phone to Ana')).toBeOnTheScreen();
  });

  it('stays in the session after Android Back', async () => {
    const pressBack = simulateAndroidBack();
    await startSession();
    await pressControl("I'm Ana, start");

    await pressBack();
    await pressBack();

    expect(screen.getByText('Hand the phone to Ana')).toBeOnTheScreen();
  });
});

describe('a partly signed document', () => {
  it('names who is missing on export', async () => {
    await openPartlySignedDocument();

    await pressControl('Done');

    expect(await screen.findByText('Sam Ortiz has not signed yet.')).toBeOnTheScreen();
  });

  it('can be finished although the free session is spent', async () => {
    await openPartlySignedDocument();
    await openSignTogether();

    await pressControl('Resume signing');
    await openGuestPad('Sam Ortiz');
    await drawStroke();
    await pressControl('Place on the page');
    await pressControl('Finish');

    expect(screen.getByText('Everyone has signed')).toBeOnTheScreen();
  });

  it('asks to clear the signatures before an edit', async () => {
    await openPartlySignedDocument();

    await pressControl('Sign');

    expect(screen.getByText('Clear the signatures to edit?')).toBeOnTheScreen();
  });
});
