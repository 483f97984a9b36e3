import { writePhotoPdf } from '../../src/pdf/write-photo-pdf';
import { measureInkBounds } from '../../test-utils/pdf-inspection';
import { createPdfWorkspace } from '../../test-utils/pdf-workspace';
import { createCanvas } from '../../test-utils/pdfjs';
import { createTemporaryDirectory } from '../../test-utils/temporary-directory';

const { readOutput, storeBytes } = createPdfWorkspace(createTemporaryDirectory());
const storeBlackJpeg = (width, height) =>
  storeBytes(createCanvas(width, height).toBuffer('image/jpeg'));

it('fits and centers each photo on its own page', async () => {
  const pages = [storeBlackJpeg(40, 20), storeBlackJpeg(10, 30)].map(jpegPath => ({
    jpegPath,
    width: 200,
    height: 300,
  }));

  const output = await readOutput(writePhotoPdf, { pages });

  expect(await measureInkBounds(output, 0)).toEqual({ x: 0, y: 100, width: 200, height: 100 });
  expect(await measureInkBounds(output, 1)).toEqual({ x: 50, y: 0, width: 100, height: 300 });
});
