// An item enters and leaves its collection by one directory move, so no crash leaves part of one.
import { createId } from '../model/create-id';
import { listImageIds, listSourceIds } from '../model/draft';
import { createSummary } from '../model/summaries';
import { AppError } from '../services/app-error';
import { clearDirectory, copyDirectory, removeTemporaryPath } from './directories';
import { getCollectionDirectory, getItemPaths, getSourcePath, STAGING } from './document-paths';
import { readEncryptedRecord, writeEncryptedRecord } from './encrypted-records';
import { removeSummary, writeSummary } from './item-summaries';
import { getThumbnailPath } from './thumbnails';

/**
 * Creates an item and resolves with its summary. writeFiles(paths) writes the item's sources and
 * images, and resolves with its draft.
 */
export async function createItem(services, { collection, title }, writeFiles) {
  const { fileSystem } = services;
  const id = createId();
  const paths = getItemPaths(services, STAGING, id);
  try {
    await fileSystem.makeDirectory(paths.sourceDirectory);
    await fileSystem.makeDirectory(paths.imageDirectory);
    await fileSystem.makeDirectory(paths.thumbnailDirectory);
    const draft = await writeFiles(paths);
    const summary = createSummary({ id, title, draft });
    await writeEncryptedRecord(services, paths.draftRecord, { summary, draft });
    await fileSystem.makeDirectory(getCollectionDirectory(services, collection));
    writeSummary(services, collection, summary);
    await fileSystem.moveFile(paths.directory, getItemPaths(services, collection, id).directory);
    return summary;
  } catch (error) {
    await removeTemporaryPath(fileSystem, paths.directory);
    throw error;
  }
}

export async function removeItem(services, { collection, id }) {
  const { fileSystem } = services;
  const stagedDirectory = getItemPaths(services, STAGING, id).directory;
  await fileSystem.moveFile(getItemPaths(services, collection, id).directory, stagedDirectory);
  removeSummary(services, collection, id);
  await removeTemporaryPath(fileSystem, stagedDirectory);
}

/** Resolves with `{ summary, draft }` as last saved. */
export async function readItem(services, { collection, id }) {
  const { draftRecord } = getItemPaths(services, collection, id);
  const record = await readEncryptedRecord(services, draftRecord);
  if (record === null) {
    throw new AppError('damaged-record', `'${draftRecord}' is missing`);
  }
  return record;
}

export async function writeItem(services, collection, { summary, draft }) {
  const { draftRecord } = getItemPaths(services, collection, summary.id);
  await writeEncryptedRecord(services, draftRecord, { summary, draft });
  writeSummary(services, collection, summary);
}

export async function copySources({ fileSystem }, draft, { fromPaths, toPaths }) {
  for (const sourceId of listSourceIds(draft)) {
    await fileSystem.copyFile(getSourcePath(fromPaths, sourceId), getSourcePath(toPaths, sourceId));
  }
}

export async function copyImages({ fileSystem }, draft, { fromPaths, toPaths }) {
  for (const imageId of listImageIds(draft)) {
    await copyDirectory(
      fileSystem,
      `${fromPaths.imageDirectory}/${imageId}`,
      `${toPaths.imageDirectory}/${imageId}`,
    );
  }
}

/** Removes the files that draft does not use. Undo needs them for as long as it is open. */
export async function removeUnusedFiles({ fileSystem }, paths, draft) {
  const usedPaths = [
    ...listSourceIds(draft).map(sourceId => getSourcePath(paths, sourceId)),
    ...listImageIds(draft).map(imageId => `${paths.imageDirectory}/${imageId}`),
    getThumbnailPath(paths, draft.pages[0]),
  ];
  for (const directory of [paths.sourceDirectory, paths.imageDirectory, paths.thumbnailDirectory]) {
    await clearDirectory(fileSystem, directory, usedPaths);
  }
}
