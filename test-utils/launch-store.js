import { writeFileBytes } from '../src/services/file-bytes';
import { getAutosave } from '../src/state/autosave';
import { importDocument } from '../src/state/import-document';
import { openDocument } from '../src/state/open-document';
import { startApp } from '../src/state/startup';
import { createStore } from '../src/state/store';
import { resolveSampleFile } from './sample-files';
import { createTestDevice } from './test-device';

const launchedServices = [];

afterEach(() =>
  launchedServices.splice(0).forEach(services => getAutosave(services).scheduleSave.cancel()),
);

/** Launches the app's state with no screens. To relaunch, pass the same device again. */
export async function launchStore(device = createTestDevice(), services = device.createServices()) {
  const store = createStore(services);
  launchedServices.push(services);
  await store.dispatch(startApp());
  return { device, services, store };
}

/** Imports a `{ name, bytes }` file, or the sample with that key, and resolves with its id. */
export async function importFile({ services, store }, file) {
  const { name, bytes } = await resolveSampleFile(file);
  const path = `${services.fileSystem.cacheDirectory}/picked-file`;
  await writeFileBytes(services.fileSystem, path, bytes);
  const documentId = await store.dispatch(importDocument({ path, name }));
  await services.fileSystem.removePath(path);
  return documentId;
}

/** Launches the store with file, as for importFile, open. Also resolves with its documentId. */
export async function launchWithDocument(file = 'vendorForm', device = undefined) {
  const app = await launchStore(device);
  const documentId = await importFile(app, file);
  await app.store.dispatch(openDocument(documentId));
  return { ...app, documentId };
}
