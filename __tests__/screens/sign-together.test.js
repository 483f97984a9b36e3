import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { buildAgreement } from '../../dev/samples/agreement';
import { writeEntitlement } from '../../src/storage/entitlement-repository';
import { drawStroke } from '../../test-utils/ink-gesture';
import { pressControl } from '../../test-utils/render-app';
import { renderAppWithDocument } from '../../test-utils/render-document';
import { createTestDevice } from '../../test-utils/test-device';

afterEach(() => jest.restoreAllMocks());

async function openSignTogether() {
  if (!screen.queryByRole('button', { name: 'Together' })) {
    await pressControl('More');
  }
  await pressControl('Together');
}

async function enterNames(device) {
  const file = {
    name: 'Note.pdf',
    bytes: await buildAgreement({ pageCount: 1, signaturePageCount: 0 }),
  };
  const app = await renderAppWithDocument(file, device);
  await openSignTogether();
  fireEvent.changeText(screen.getByLabelText('Signer 1'), 'Ana');
  fireEvent.changeText(screen.getByLabelText('Signer 2'), 'Sam');
  await pressControl(/Continue/);
  return app;
}

async function startSession() {
  const app = await enterNames();
  for (const name of ['Ana', 'Sam']) {
    await pressControl(`${name}, 0 boxes`, 'radio');
    await pressControl('Initials on every page', 'checkbox');
  }
  await pressControl('Start signing');
  await screen.findByText('Hand the phone to Ana');
  return app;
}

async function openGuestPad(name) {
  await pressControl(`I'm ${name}, start`);
  await pressControl('Go to my first box');
  await pressControl('Initial here');
}

async function completeTurn(name) {
  await openGuestPad(name);
  await drawStroke();
  await pressControl('Place on the page');
  await pressControl('Finish');
}

/** Ana signs and Sam declines, and the owner returns to the editor. */
async function runPartlySignedSession() {
  await startSession();
  await completeTurn('Ana');
  await pressControl("I'm Sam, start");
  await pressControl('Decline');
  await pressControl('Decline');
  await pressControl('This is my phone, continue');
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
  const device = createTestDevice();
  writeEntitlement(device.createServices(), { isProOwned: false, useCounts: { signTogether: 1 } });

  await enterNames(device);

  expect(await screen.findByTestId('pro-screen')).toBeOnTheScreen();
});

describe('a guest', () => {
  it('is offered no Pro ink style', async () => {
    await startSession();

    await openGuestPad('Ana');

    const choiceLabels = screen.getAllByRole('radio').map(radio => radio.props.accessibilityLabel);
    expect(choiceLabels).toEqual(['Black', 'Blue', 'Custom color']);
  });

  it('cannot leave without authenticating', async () => {
    const { device } = await startSession();
    device.outcomes.biometrics = 'failed';

    await pressControl('Leave Sign together');
    await pressControl('Leave');

    expect(screen.getByText('Hand the phone to Ana')).toBeOnTheScreen();
  });

  it('stays in the session after Android Back', async () => {
    const backHandlers = new Set();
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
      backHandlers.add(handler);
      return { remove: () => backHandlers.delete(handler) };
    });
    const pressBack = () => act(async () => [...backHandlers].reverse().some(handler => handler()));
    await startSession();
    await pressControl("I'm Ana, start");

    await pressBack();
    await pressBack();

    expect(screen.getByText('Hand the phone to Ana')).toBeOnTheScreen();
  });
});

describe('a partly signed document', () => {
  it('names who is missing on export', async () => {
    await runPartlySignedSession();

    await pressControl('Done');

    expect(await screen.findByText('Sam has not signed yet.')).toBeOnTheScreen();
  });

  it('can be finished although the free session is spent', async () => {
    await runPartlySignedSession();
    await openSignTogether();

    await pressControl('Resume signing');
    await completeTurn('Sam');

    expect(screen.getByText('Everyone has signed')).toBeOnTheScreen();
  });

  it('asks to clear the signatures before an edit', async () => {
    await runPartlySignedSession();

    await pressControl('Sign');

    expect(screen.getByText('Clear the signatures to edit?')).toBeOnTheScreen();
  });
});
