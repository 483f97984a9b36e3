import { PDFDocument, rgb, StandardFonts } from 'pdf-lib';
import { DESKS, photographPaper } from './desk-photo';
import { renderPageCanvases } from './sample-canvas';
import { buildVendorForm } from './vendor-form';

const STAMP_DPI = 130;
// The form is rendered at the resolution that it has in a photo of this much desk.
const FORM_PHOTO_HEIGHT_INCHES = 15;
const STAMP_PAPER_SIZE = 400;
const STAMP_COLOR = rgb(0.72, 0.08, 0.14);

const createPoints = (...pairs) => pairs.map(([x, y]) => ({ x, y }));

export const FORM_PHOTO_SCENE = {
  size: { width: 1500, height: 2000 },
  quad: createPoints([345, 250], [1325, 372], [1290, 1800], [85, 1630]),
  desk: DESKS.walnut,
  shadows: [
    {
      points: createPoints([620, 1010], [1010, 860], [1700, 1500], [1700, 2200], [900, 2200]),
      color: '#8a8d99',
      blurRadius: 22,
    },
  ],
};

const STAMP_PHOTO_SCENE = {
  size: { width: 900, height: 900 },
  quad: createPoints([-30, -90], [990, -30], [950, 990], [-90, 940]),
  desk: DESKS.walnut,
  shadows: [
    {
      points: createPoints([1200, 100], [1200, 1200], [100, 1200]),
      color: '#b9bac2',
      blurRadius: 70,
    },
  ],
};

async function buildStampImpression() {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const font = await pdf.embedFont(StandardFonts.HelveticaBold);
  const page = pdf.addPage([STAMP_PAPER_SIZE, STAMP_PAPER_SIZE]);
  const center = STAMP_PAPER_SIZE / 2;
  const drawRing = (size, borderWidth) =>
    page.drawCircle({ x: center, y: center, size, borderWidth, borderColor: STAMP_COLOR });
  const drawText = (text, size, y) => {
    const x = center - font.widthOfTextAtSize(text, size) / 2;
    page.drawText(text, { x, y, size, font, color: STAMP_COLOR });
  };
  drawRing(140, 8);
  drawRing(127, 2);
  drawText('NORTHWIND', 24, center + 42);
  drawText('APPROVED', 40, center - 14);
  drawText('STUDIO LLC', 24, center - 60);
  return pdf.save();
}

async function photographPdf(renderer, pdfBytes, { scene, dpi }) {
  const [paperCanvas] = await renderPageCanvases(renderer, pdfBytes, dpi);
  return photographPaper(renderer, paperCanvas, scene);
}

/** The generated photos that the panel offers and the tests use. renderer: sample-canvas.js. */
export const SAMPLE_PHOTOS = {
  form: {
    fileName: 'Form on a desk.jpg',
    buildBytes: async (renderer, scene = FORM_PHOTO_SCENE) =>
      photographPdf(renderer, await buildVendorForm(), {
        scene,
        dpi: scene.size.height / FORM_PHOTO_HEIGHT_INCHES,
      }),
  },
  stamp: {
    fileName: 'Company stamp.jpg',
    buildBytes: async renderer =>
      photographPdf(renderer, await buildStampImpression(), {
        scene: STAMP_PHOTO_SCENE,
        dpi: STAMP_DPI,
      }),
  },
};
