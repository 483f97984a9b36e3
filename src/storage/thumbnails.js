import memoize from 'lodash/memoize';
import { assertNotCancelled } from '../services/cancellation';
import { createTaskQueue } from '../services/task-queue';
import { createStagingPath, getItemPaths, getSourcePath } from './document-paths';

const LONG_SIDE_PIXELS = 520;

// Keyed by services.
const getThumbnailQueue = memoize(createTaskQueue);

// Named after the page, because Image caches by URI.
export const getThumbnailPath = (paths, page) => `${paths.thumbnailDirectory}/${page.id}.jpg`;

async function writeThumbnail(services, paths, page) {
  const pixelsPerPoint = LONG_SIDE_PIXELS / Math.max(page.width, page.height);
  const stagedPath = createStagingPath(services);
  await services.pageRasterizer.renderImage({
    path: getSourcePath(paths, page.sourceId),
    pageIndex: page.sourcePageIndex,
    crop: { x: 0, y: 0, width: page.width, height: page.height },
    pixelWidth: Math.ceil(page.width * pixelsPerPoint),
    pixelHeight: Math.ceil(page.height * pixelsPerPoint),
    outputPath: stagedPath,
  });
  await services.fileSystem.moveFile(stagedPath, getThumbnailPath(paths, page));
}

/**
 * Resolves with the path of a stored JPEG of page, which is rendered on first use. The rasterizer
 * omits annotations, so it shows neither the user's entries nor prefilled field values.
 */
export async function renderThumbnail(services, { collection, id, page, signal }) {
  const paths = getItemPaths(services, collection, id);
  const path = getThumbnailPath(paths, page);
  const isStored = () => services.fileSystem.hasPath(path);
  if (!(await isStored())) {
    const enqueueTask = getThumbnailQueue(services);
    await enqueueTask(async () => {
      assertNotCancelled(signal);
      if (!(await isStored())) {
        await writeThumbnail(services, paths, page);
      }
    });
  }
  return path;
}
