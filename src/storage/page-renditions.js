import memoize from 'lodash/memoize';
import { writeDisplayPdf } from '../pdf/write-display-pdf';
import { assertNotCancelled } from '../services/cancellation';
import { createTaskQueue } from '../services/task-queue';
import { getDocumentCacheDirectory } from './document-paths';
import { createFileCache } from './file-cache';
import { openSourcePdf } from './source-pdfs';

const MAX_DISPLAY_PDF_BYTE_COUNT = 160e6;
const MAX_IMAGE_BYTE_COUNT = 60e6;
const MAX_IMAGE_SIDE_PIXELS = 4096;

const getRenditionCaches = memoize(({ fileSystem }) => ({
  displayPdfCache: createFileCache(fileSystem, MAX_DISPLAY_PDF_BYTE_COUNT),
  imageCache: createFileCache(fileSystem, MAX_IMAGE_BYTE_COUNT),
  enqueueRender: createTaskQueue(),
}));

/** Resolves with the path of a one-page PDF of page, without the values of its editable fields. */
export function getDisplayPdfPath(services, { documentId, page }) {
  const directory = getDocumentCacheDirectory(services, documentId);
  const outputPath = `${directory}/${page.id}.pdf`;
  return getRenditionCaches(services).displayPdfCache.ensureFile(outputPath, async () => {
    const pdf = await openSourcePdf(services, { documentId, sourceId: page.sourceId });
    await services.fileSystem.makeDirectory(directory);
    await writeDisplayPdf(services, { pdf, pageIndex: page.sourcePageIndex, outputPath });
  });
}

function getPixelSize({ width, height }, pixelWidth) {
  const scale = Math.min(pixelWidth / width, MAX_IMAGE_SIDE_PIXELS / Math.max(width, height));
  const toPixelCount = points => Math.max(1, Math.round(points * scale));
  return { pixelWidth: toPixelCount(width), pixelHeight: toPixelCount(height) };
}

/**
 * Resolves with the path of a JPEG of page in page space. Pages render one at a time, and a request
 * whose signal has aborted is skipped, so pages that scrolled past never delay the visible ones.
 */
export function renderPageImage(services, { documentId, page, pixelWidth, signal }) {
  const { imageCache, enqueueRender } = getRenditionCaches(services);
  const pixelSize = getPixelSize(page, pixelWidth);
  const directory = getDocumentCacheDirectory(services, documentId);
  const outputPath = `${directory}/${page.id}-${pixelSize.pixelWidth}.jpg`;

  const ensureImage = () =>
    imageCache.ensureFile(outputPath, async () => {
      const path = await getDisplayPdfPath(services, { documentId, page });
      const crop = { x: 0, y: 0, width: page.width, height: page.height };
      await services.pageRasterizer.renderImage({
        path,
        pageIndex: 0,
        crop,
        ...pixelSize,
        outputPath,
      });
    });

  if (imageCache.hasFile(outputPath)) {
    return ensureImage();
  }
  return enqueueRender(() => {
    assertNotCancelled(signal);
    return ensureImage();
  });
}
