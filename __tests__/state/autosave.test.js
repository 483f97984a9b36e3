import { getAutosave, saveOpenDraft } from '../../src/state/autosave';
import { markDocumentExported } from '../../src/state/document-actions';
import { selectDocument } from '../../src/state/documents-slice';
import { undoEdit } from '../../src/state/draft-slice';
import { closeDocument, openDocument } from '../../src/state/open-document';
import { selectOpenDocument } from '../../src/state/open-document-slice';
import { importFile, launchStore, launchWithDocument } from '../../test-utils/launch-store';
import { fillFields, readFieldValues } from '../../test-utils/open-draft';

let app;
let store;

beforeEach(async () => {
  app = await launchWithDocument('vendorForm');
  store = app.store;
});

afterEach(() => jest.useRealTimers());

async function readNameAfterRelaunch() {
  const { store: relaunchedStore } = await launchStore(app.device);
  await relaunchedStore.dispatch(openDocument(app.documentId));
  return readFieldValues(relaunchedStore).fullName;
}

const getSummary = () => selectDocument(store.getState(), app.documentId);

it.each([
  [999, ''],
  [1000, 'Ana'],
])('has stored, %i ms after a change, the name "%s"', async (elapsedMs, expectedName) => {
  jest.useFakeTimers();
  fillFields(store, { fullName: 'Ana' });

  jest.advanceTimersByTime(elapsedMs);
  jest.useRealTimers();
  await getAutosave(app.services).enqueueTask(() => {});

  expect(await readNameAfterRelaunch()).toBe(expectedName);
});

it('saves at once on closing', async () => {
  fillFields(store, { fullName: 'Ana' });

  await store.dispatch(closeDocument());

  expect(await readNameAfterRelaunch()).toBe('Ana');
});

it('saves before opening another document', async () => {
  const otherId = await importFile(app, 'agreement');
  fillFields(store, { fullName: 'Ana' });

  await store.dispatch(openDocument(otherId));

  expect(await readNameAfterRelaunch()).toBe('Ana');
});

it('saves an undo', async () => {
  fillFields(store, { fullName: 'Ana' });
  await store.dispatch(saveOpenDraft());

  store.dispatch(undoEdit());
  await store.dispatch(saveOpenDraft());

  expect(await readNameAfterRelaunch()).toBe('');
});

it('keeps a change that is made during a save', async () => {
  const { writeBase64 } = app.services.fileSystem;
  app.services.fileSystem.writeBase64 = (...args) => {
    fillFields(store, { fullName: 'Ana Rivera' });
    return writeBase64(...args);
  };
  fillFields(store, { fullName: 'Ana' });

  await store.dispatch(saveOpenDraft());
  await store.dispatch(saveOpenDraft());

  expect(await readNameAfterRelaunch()).toBe('Ana Rivera');
});

describe('on a full disk', () => {
  beforeEach(async () => {
    app.device.outcomes.disk = 'full';
    fillFields(store, { fullName: 'Ana' });
    await store.dispatch(closeDocument());
  });

  it('still reports the failure after closing', () => {
    expect(selectOpenDocument(store.getState()).saveErrorCode).toBe('storage-full');
  });

  it('reopens with the unsaved changes', async () => {
    await store.dispatch(openDocument(app.documentId));

    expect(readFieldValues(store).fullName).toBe('Ana');
  });

  it('saves the closed document on a retry once there is space', async () => {
    app.device.outcomes.disk = 'normal';

    await store.dispatch(saveOpenDraft());

    expect(selectOpenDocument(store.getState()).saveErrorCode).toBeNull();
    expect(await readNameAfterRelaunch()).toBe('Ana');
  });
});

describe('an exported document', () => {
  beforeEach(async () => {
    fillFields(store, { fullName: 'Ana' });
    await store.dispatch(markDocumentExported(app.documentId));
  });

  it('stays exported when it is only viewed', async () => {
    await store.dispatch(closeDocument());
    await store.dispatch(openDocument(app.documentId));
    await store.dispatch(closeDocument());

    expect(getSummary().status).toBe('exported');
  });

  it('is a draft again after an edit', async () => {
    fillFields(store, { fullName: 'Ana Rivera' });
    await store.dispatch(closeDocument());

    expect(getSummary().status).toBe('draft');
  });
});
