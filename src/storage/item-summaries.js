// Summaries in the key-value store are only an index: an item exists when its directory does.
import attempt from 'lodash/attempt';
import difference from 'lodash/difference';
import isError from 'lodash/isError';
import { createSummary } from '../model/summaries';
import { listEntryNames } from './directories';
import { getCollectionDirectory, getItemPaths } from './document-paths';
import { readEncryptedRecord } from './encrypted-records';
import { listRecordIds, readRecord, writeRecord } from './key-value-records';

const getSummaryKey = (collection, id) => `${collection}/${id}`;

export function writeSummary(services, collection, summary) {
  writeRecord(services, getSummaryKey(collection, summary.id), summary);
}

export function removeSummary({ keyValueStore }, collection, id) {
  keyValueStore.removeKey(getSummaryKey(collection, id));
}

function readSummary(services, collection, id) {
  const summary = attempt(readRecord, services, getSummaryKey(collection, id));
  return isError(summary) ? null : summary;
}

/** Returns the copy in the draft record. An unreadable item is listed too, so it can be deleted. */
async function recoverSummary(services, collection, id) {
  try {
    const { draftRecord } = getItemPaths(services, collection, id);
    const { summary } = await readEncryptedRecord(services, draftRecord);
    attempt(writeSummary, services, collection, summary);
    return summary;
  } catch {
    return createSummary({ id, title: `PDF ${id.slice(0, 8)}`, draft: { pages: [] } });
  }
}

function removeOrphanedSummaries(services, collection, ids) {
  const orphanedIds = difference(listRecordIds(services, `${collection}/`), ids);
  orphanedIds.forEach(id => removeSummary(services, collection, id));
}

/** Returns the summary of each item, and repairs the index. An intact index reads no draft. */
export async function loadSummaries(services, collection) {
  const directory = getCollectionDirectory(services, collection);
  const ids = await listEntryNames(services.fileSystem, directory);
  removeOrphanedSummaries(services, collection, ids);
  const summaries = [];
  for (const id of ids) {
    summaries.push(
      readSummary(services, collection, id) ?? (await recoverSummary(services, collection, id)),
    );
  }
  return summaries;
}
