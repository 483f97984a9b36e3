import { AppError } from '../../src/services/app-error';
import { readFileBytes } from '../../src/services/file-bytes';

const ANNOTATIONS_DISABLED = 0;

export function readGrayPixels(canvas) {
  const { data, width, height } = canvas
    .getContext('2d')
    .getImageData(0, 0, canvas.width, canvas.height);
  const pixels = new Uint8Array(width * height);
  for (let index = 0; index < pixels.length; index++) {
    pixels[index] =
      (299 * data[4 * index] + 587 * data[4 * index + 1] + 114 * data[4 * index + 2]) / 1000;
  }
  return { width, height, pixels };
}

/** Renders with pdf.js. loadDocument(bytes) resolves with a pdf.js document. */
export function createPageRasterizer({ fileSystem, loadDocument, createCanvas }) {
  async function renderCanvas({ path, pageIndex, crop, pixelWidth, pixelHeight }) {
    let pdf;
    try {
      pdf = await loadDocument(await readFileBytes(fileSystem, path));
      const page = await pdf.getPage(pageIndex + 1);
      const viewport = page.getViewport({ scale: 1 });
      const { x, y, width, height } = crop ?? {
        x: 0,
        y: 0,
        width: viewport.width,
        height: viewport.height,
      };
      const [scaleX, scaleY] = [pixelWidth / width, pixelHeight / height];
      const canvas = createCanvas(pixelWidth, pixelHeight);
      await page.render({
        canvas,
        viewport,
        transform: [scaleX, 0, 0, scaleY, -x * scaleX, -y * scaleY],
        annotationMode: ANNOTATIONS_DISABLED,
      }).promise;
      return canvas;
    } catch (cause) {
      throw new AppError(
        'render-error',
        `cannot render pageIndex ${pageIndex} of '${path}': ${cause.message}`,
        { cause },
      );
    } finally {
      await pdf?.destroy();
    }
  }

  return {
    async renderImage({ outputPath, ...request }) {
      const dataUrl = (await renderCanvas(request)).toDataURL('image/jpeg', 0.9);
      await fileSystem.writeBase64(outputPath, dataUrl.split(',')[1]);
    },
    renderGrayPixels: async request => readGrayPixels(await renderCanvas(request)),

    /** Stand-in only: the browser's PdfPageView shows this canvas. */
    renderCanvas,
  };
}
