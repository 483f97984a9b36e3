import memoize from 'lodash/memoize';
import { createId } from '../model/create-id';
import { assertNotCancelled } from '../services/cancellation';
import { createTaskQueue } from '../services/task-queue';
import { removeTemporaryPath } from './directories';
import { createFileCache } from './file-cache';

/** US Letter, at three pixels for each point of the library's thumbnail. */
const THUMBNAIL_PIXEL_SIZE = { pixelWidth: 153, pixelHeight: 198 };

const getThumbnailStore = memoize(({ fileSystem }) => ({
  cache: createFileCache(fileSystem, Infinity),
  enqueueRender: createTaskQueue(),
}));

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

/** Resolves with the path of a JPEG of the form's first page. Forms render one at a time. */
export function renderFormThumbnail(services, { form, signal }) {
  const { cache, enqueueRender } = getThumbnailStore(services);
  const outputPath = `${services.fileSystem.cacheDirectory}/tax-form-${form.id}.jpg`;
  const renderFirstPage = path =>
    services.pageRasterizer.renderImage({
      path,
      pageIndex: 0,
      ...THUMBNAIL_PIXEL_SIZE,
      outputPath,
    });
  return enqueueRender(() => {
    assertNotCancelled(signal);
    return cache.ensureFile(outputPath, () => runWithBlankForm(services, form, renderFirstPage));
  });
}
