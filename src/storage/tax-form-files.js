import memoize from 'lodash/memoize';
import { createId } from '../model/create-id';
import { assertNotCancelled } from '../services/cancellation';
import { createTaskQueue } from '../services/task-queue';
import { removeTemporaryPath } from './directories';
import { createStagingPath } from './document-paths';

/** US Letter, at three pixels for each point of the library's thumbnail. */
const THUMBNAIL_PIXEL_SIZE = { pixelWidth: 153, pixelHeight: 198 };

// Keyed by services.
const getRenderQueue = memoize(createTaskQueue);

/** Resolves with the result of task(path), where path is a temporary copy of the blank form. */
export async function runWithBlankForm({ assetReader, fileSystem }, form, task) {
  const path = `${fileSystem.cacheDirectory}/${createId()}.pdf`;
  try {
    await assetReader.copyAsset(form.assetPath, path);
    return await task(path);
  } finally {
    await removeTemporaryPath(fileSystem, path);
  }
}

const getThumbnailDirectory = ({ fileSystem }) => `${fileSystem.appDirectory}/tax-form-thumbnails`;

async function writeFormThumbnail(services, form, thumbnailPath) {
  const { fileSystem, pageRasterizer } = services;
  const outputPath = createStagingPath(services);
  await runWithBlankForm(services, form, path =>
    pageRasterizer.renderImage({ path, pageIndex: 0, ...THUMBNAIL_PIXEL_SIZE, outputPath }),
  );
  await fileSystem.makeDirectory(getThumbnailDirectory(services));
  await fileSystem.moveFile(outputPath, thumbnailPath);
}

/**
 * Resolves with the path of a stored JPEG of the form's first page. Each revision is rendered once,
 * and forms render one at a time.
 */
export function renderFormThumbnail(services, { form, signal }) {
  const path = `${getThumbnailDirectory(services)}/${form.id}-${form.revision}.jpg`;
  const enqueueRender = getRenderQueue(services);
  return enqueueRender(async () => {
    assertNotCancelled(signal);
    if (!(await services.fileSystem.hasPath(path))) {
      await writeFormThumbnail(services, form, path);
    }
    return path;
  });
}
