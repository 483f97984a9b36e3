// A saved stamp is `{ id, size }`, and exists when its directory does. The key-value record is only
// an index of the order and the sizes. A directory appears and disappears in one move.
import difference from 'lodash/difference';
import { readStampSize, writeStampImage } from '../imaging/stamp-image';
import { createId } from '../model/create-id';
import { listEntryNames, removeTemporaryPath } from './directories';
import { createStagingPath, getCollectionDirectory } from './document-paths';
import { readRecord, writeRecord } from './key-value-records';

const STAMPS = 'stamps';

export const getStampDirectory = (services, stampId) =>
  `${getCollectionDirectory(services, STAMPS)}/${stampId}`;

/** Resolves with the saved stamps, newest first. Any that the index has lost come last. */
export async function readStamps(services) {
  const { fileSystem } = services;
  const ids = await listEntryNames(fileSystem, getCollectionDirectory(services, STAMPS));
  const stamps = (readRecord(services, STAMPS)?.stamps ?? []).filter(({ id }) => ids.includes(id));
  const indexedIds = stamps.map(stamp => stamp.id);
  for (const id of difference(ids, indexedIds)) {
    stamps.push({ id, size: await readStampSize(fileSystem, getStampDirectory(services, id)) });
  }
  return stamps;
}

/** Saves design (imaging/stamp-image.js) and resolves with the stamp. */
export async function saveStamp(services, design) {
  const { fileSystem } = services;
  const stagedPath = createStagingPath(services);
  try {
    const stamp = { id: createId(), size: await writeStampImage(fileSystem, design, stagedPath) };
    writeRecord(services, STAMPS, { stamps: [stamp, ...(await readStamps(services))] });
    await fileSystem.makeDirectory(getCollectionDirectory(services, STAMPS));
    await fileSystem.moveFile(stagedPath, getStampDirectory(services, stamp.id));
    return stamp;
  } finally {
    await removeTemporaryPath(fileSystem, stagedPath);
  }
}

/** Documents hold their own copies, so this changes none of them. */
export async function removeStamp(services, stampId) {
  const stagedPath = createStagingPath(services);
  await services.fileSystem.moveFile(getStampDirectory(services, stampId), stagedPath);
  await removeTemporaryPath(services.fileSystem, stagedPath);
}
