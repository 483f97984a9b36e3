import { addJpegImage } from './drawing/images';
import { formatXObject } from './drawing/operators';
import { writePdfFile } from './file/write-pdf-file';
import { createObject } from './objects/object-builders';
import { toCorners } from './objects/rectangles';
import { Revision } from './objects/revision';
import { createStream } from './objects/streams';
import { addPageTree } from './pages/output-page-tree';
import { createTask } from './task';

function getCenteredImageMatrix(image, page) {
  const scale = Math.min(page.width / image.width, page.height / image.height);
  const width = image.width * scale;
  const height = image.height * scale;
  return [width, 0, 0, height, (page.width - width) / 2, (page.height - height) / 2];
}

/**
 * Writes a page for each of pages (`{ jpegPath, width, height }`, in points), with its JPEG fitted
 * and centered. The JPEGs are copied in chunks, so none is ever whole in memory.
 */
export async function writePhotoPdf({ fileSystem }, { pages, outputPath, signal }) {
  const task = createTask({ signal });
  const revision = new Revision();
  const outputPages = [];
  await task.forEach(pages, async ({ jpegPath, width, height }) => {
    const image = await addJpegImage(fileSystem, revision, { jpegPath });
    const content = formatXObject('Photo', getCenteredImageMatrix(image, { width, height }));
    const dict = createObject({
      MediaBox: toCorners({ x: 0, y: 0, width, height }),
      Resources: { XObject: { Photo: image.ref } },
      Contents: revision.addObject(createStream(content)),
    });
    outputPages.push({ revision, node: { dict } });
  });
  const Root = revision.addObject({
    Type: 'Catalog',
    Pages: await addPageTree(revision, outputPages, task),
  });
  await writePdfFile(fileSystem, { outputPath, task, revision, trailer: { Root } });
}
