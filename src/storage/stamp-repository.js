// A saved stamp is `{ id, size }` and a directory of the files that writeStampImage writes.
import { writeStampImage } from '../imaging/stamp-image';
import { createId } from '../model/create-id';
import { clearDirectory } from './directories';
import { getCollectionDirectory } from './document-paths';
import { readRecord, writeRecord } from './key-value-records';

const STAMPS = 'stamps';

export const getStampDirectory = (services, stampId) =>
  `${getCollectionDirectory(services, STAMPS)}/${stampId}`;

/** Returns the saved stamps, newest first. */
export function readStamps(services) {
  return readRecord(services, STAMPS)?.stamps ?? [];
}

/** Also removes what a failed or interrupted save has left. */
function removeUnlistedDirectories(services) {
  const listedPaths = readStamps(services).map(({ id }) => getStampDirectory(services, id));
  return clearDirectory(services.fileSystem, getCollectionDirectory(services, STAMPS), listedPaths);
}

/** Saves design (imaging/stamp-image.js) and resolves with the stamp. */
export async function saveStamp(services, design) {
  const id = createId();
  try {
    const size = await writeStampImage(
      services.fileSystem,
      design,
      getStampDirectory(services, id),
    );
    writeRecord(services, STAMPS, { stamps: [{ id, size }, ...readStamps(services)] });
    return { id, size };
  } finally {
    await removeUnlistedDirectories(services);
  }
}

/** Documents hold their own copies, so this changes none of them. */
export async function removeStamp(services, stampId) {
  writeRecord(services, STAMPS, {
    stamps: readStamps(services).filter(({ id }) => id !== stampId),
  });
  await removeUnlistedDirectories(services);
}
