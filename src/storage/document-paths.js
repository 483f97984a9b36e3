// Documents and templates are both items: directories with one layout, in two collections.
import { createId } from '../model/create-id';

export const DOCUMENTS = 'documents';
export const TEMPLATES = 'templates';

/** Holds whatever is being written or removed. Each launch empties it. */
export const STAGING = 'staging';

export const getCollectionDirectory = ({ fileSystem }, collection) =>
  `${fileSystem.appDirectory}/${collection}`;

export const createStagingPath = services =>
  `${getCollectionDirectory(services, STAGING)}/${createId()}`;

/** Returns the paths of an item. draftRecord is relative to the app directory. */
export function getItemPaths(services, collection, id) {
  const directory = `${getCollectionDirectory(services, collection)}/${id}`;
  return {
    directory,
    draftRecord: `${collection}/${id}/draft`,
    sourceDirectory: `${directory}/sources`,
    imageDirectory: `${directory}/images`,
    thumbnailDirectory: `${directory}/thumbnails`,
  };
}

export const getDocumentPaths = (services, documentId) =>
  getItemPaths(services, DOCUMENTS, documentId);

export const getSourcePath = ({ sourceDirectory }, sourceId) =>
  `${sourceDirectory}/${sourceId}.pdf`;

export const getImageDirectory = (services, documentId) =>
  getDocumentPaths(services, documentId).imageDirectory;

/** Returns the directory of a document's page renditions and staged exports. */
export const getDocumentCacheDirectory = ({ fileSystem }, documentId) =>
  `${fileSystem.cacheDirectory}/${DOCUMENTS}/${documentId}`;
