import isEqual from 'lodash/isEqual';
import uniqWith from 'lodash/uniqWith';
import { saveOpenDraft } from '../../src/state/autosave';
import { deleteDocument, duplicateDocument } from '../../src/state/document-actions';
import { selectDocuments } from '../../src/state/documents-slice';
import { deliverExport, stageExport } from '../../src/state/export-document';
import { closeDocument, openDocument } from '../../src/state/open-document';
import { selectStartup } from '../../src/state/startup-slice';
import {
  createTemplate,
  deleteTemplate,
  startDocumentFromTemplate,
} from '../../src/state/templates';
import { selectTemplates } from '../../src/state/templates-slice';
import { createFaultInjector } from '../../test-utils/fault-injection';
import { importFile, launchStore, launchWithDocument } from '../../test-utils/launch-store';
import { fillFields, readFieldValues } from '../../test-utils/open-draft';
import { resolveSampleFile } from '../../test-utils/sample-files';
import { captureStoredData, listStoredFiles, restoreDevice } from '../../test-utils/stored-data';
import { createTestDevice } from '../../test-utils/test-device';

const FAULT_KINDS = ['crash', 'full disk'];

// A state lists the full name that each document and each template holds.
const INITIAL_STATE = { documents: ['Saved'], templates: ['Saved'] };

let file;
let storedData;
let documentId;
let templateId;

beforeAll(async () => {
  file = await resolveSampleFile('vendorForm');
  const app = await launchWithDocument(file);
  documentId = app.documentId;
  fillFields(app.store, { fullName: 'Saved' });
  templateId = await app.store.dispatch(createTemplate({ documentId, title: 'Vendor' }));
  await app.store.dispatch(closeDocument());
  storedData = captureStoredData(app.device);
});

const SCENARIOS = {
  import: {
    runAction: app => importFile(app, file),
    changes: { documents: ['', 'Saved'] },
  },
  autosave: {
    async runAction({ store }) {
      fillFields(store, { fullName: 'Edited' });
      if (!(await store.dispatch(saveOpenDraft()))) {
        throw new Error('saveOpenDraft reported a failure');
      }
      await store.dispatch(closeDocument());
    },
    changes: { documents: ['Edited'] },
  },
  export: {
    async runAction({ store }) {
      const stagedExport = await store.dispatch(stageExport({ mode: 'flat' }));
      await store.dispatch(deliverExport(stagedExport, { channel: 'share', fileName: 'a.pdf' }));
    },
    changes: {},
  },
  duplication: {
    runAction: ({ store }) => store.dispatch(duplicateDocument(documentId)),
    changes: { documents: ['Saved', 'Saved'] },
  },
  'document deletion': {
    runAction: ({ store }) => store.dispatch(deleteDocument(documentId)),
    changes: { documents: [] },
  },
  'template creation': {
    runAction: ({ store }) => store.dispatch(createTemplate({ documentId, title: 'Second' })),
    changes: { templates: ['Saved', 'Saved'] },
  },
  'template deletion': {
    runAction: ({ store }) => store.dispatch(deleteTemplate(templateId)),
    changes: { templates: [] },
  },
};

async function readFullName(store, id) {
  expect(await store.dispatch(openDocument(id))).toBe(true);
  return readFieldValues(store).fullName;
}

/** Returns the stored files and keys beyond one draft, one source and one summary for each item. */
function findOrphans(device, state) {
  const orphans = [...listStoredFiles(device), ...device.keyValueEntries.keys()];
  for (const { id } of [...selectDocuments(state), ...selectTemplates(state)]) {
    for (const pattern of [`${id}/draft/\\d+$`, `${id}/sources/.+pdf$`, `${id}$`]) {
      const index = orphans.findIndex(name => new RegExp(pattern).test(name));
      orphans.splice(index, index === -1 ? 0 : 1);
    }
  }
  return orphans;
}

/** Relaunches on device and opens everything. */
async function inspectDevice(device) {
  const { store } = await launchStore(device);
  const [documents, templates] = [[], []];
  for (const { id } of selectDocuments(store.getState())) {
    documents.push(await readFullName(store, id));
  }
  for (const { id } of selectTemplates(store.getState())) {
    templates.push(await readFullName(store, await store.dispatch(startDocumentFromTemplate(id))));
  }
  return {
    state: { documents: documents.sort(), templates },
    orphans: findOrphans(device, store.getState()),
  };
}

/** Resolves with the results of runTrial(fault) for a fault at each storage operation, and none. */
async function runTrials(kind, runTrial) {
  const results = [];
  do {
    results.push(await runTrial({ kind, operationIndex: results.length }));
  } while (results.at(-1).wasFaultReached);
  expect(results.length).toBeGreaterThan(2);
  return results;
}

async function runScenario({ runAction }, fault) {
  const device = restoreDevice(storedData);
  const injector = createFaultInjector(device.createServices());
  const app = await launchStore(device, injector.services);
  await app.store.dispatch(openDocument(documentId));
  injector.armFault(fault);
  const [{ status }] = await Promise.allSettled([runAction(app)]);
  return {
    hasSucceeded: status === 'fulfilled',
    wasFaultReached: injector.wasFaultReached(),
    ...(await inspectDevice(device)),
  };
}

describe.each(FAULT_KINDS)('a %s at any storage operation', kind => {
  describe.each(Object.entries(SCENARIOS))('of %s', (_name, scenario) => {
    const finalState = { ...INITIAL_STATE, ...scenario.changes };
    let results;

    beforeAll(async () => {
      results = await runTrials(kind, fault => runScenario(scenario, fault));
    });

    it('leaves everything readable, in its state from before or after', () => {
      for (const { state } of results) {
        expect([INITIAL_STATE, finalState]).toContainEqual(state);
      }
    });

    it('keeps every change that was reported as done', () => {
      const states = results.filter(result => result.hasSucceeded).map(result => result.state);

      expect(uniqWith(states, isEqual)).toEqual([finalState]);
    });

    it('leaves no orphan after a relaunch', () => {
      expect(results.flatMap(result => result.orphans)).toEqual([]);
    });
  });

  it('of the first launch lets the next launch start', async () => {
    const results = await runTrials(kind, async fault => {
      const device = createTestDevice();
      const injector = createFaultInjector(device.createServices());
      injector.armFault(fault);
      await Promise.allSettled([launchStore(device, injector.services)]);
      const { store } = await launchStore(device);
      return { ...selectStartup(store.getState()), wasFaultReached: injector.wasFaultReached() };
    });

    expect(results.filter(result => result.status !== 'ready')).toEqual([]);
  });
});
