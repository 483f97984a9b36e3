// Unfinished wizard answers: `{ stepId, answers }`. They can hold a TIN, so they are encrypted.
// A wizard is `{ formId }` for a new form, plus `{ documentId, sourceId }` for an open document's.
import { DOCUMENTS } from './document-paths';
import {
  readEncryptedRecord,
  removeEncryptedRecord,
  writeEncryptedRecord,
} from './encrypted-records';

// A record in a document's directory is deleted with the document.
function getRecordPath({ formId, documentId, sourceId }) {
  return sourceId ? `${DOCUMENTS}/${documentId}/wizard-${sourceId}` : `wizards/${formId}`;
}

/** Resolves with null if there are none. */
export function readWizardProgress(services, wizard) {
  return readEncryptedRecord(services, getRecordPath(wizard));
}

export function writeWizardProgress(services, wizard, progress) {
  return writeEncryptedRecord(services, getRecordPath(wizard), progress);
}

export function removeWizardProgress(services, wizard) {
  return removeEncryptedRecord(services, getRecordPath(wizard));
}
