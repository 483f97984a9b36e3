import { PageSizes, PDFDocument, rgb, StandardFonts } from 'pdf-lib';

export const MARGIN = 54;
export const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.Letter;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
export const RULE_COLOR = rgb(0.25, 0.25, 0.25);

/** Returns drawing functions for a new page. Coordinates are points from its top left. */
function addSamplePage(pdf, fonts) {
  const page = pdf.addPage(PageSizes.Letter);

  function drawText(text, { x = MARGIN, y, size = 10, isBold = false }) {
    const font = isBold ? fonts.bold : fonts.regular;
    page.drawText(text, {
      x,
      y: PAGE_HEIGHT - y,
      size,
      font,
      lineHeight: size * 1.45,
      maxWidth: PAGE_WIDTH - MARGIN - x,
    });
  }

  function drawRule({ x, y, width }) {
    const [start, end] = [x, x + width].map(endX => ({ x: endX, y: PAGE_HEIGHT - y }));
    page.drawLine({ start, end, thickness: 0.75, color: RULE_COLOR });
  }

  function drawSignatureLine(y) {
    drawText('Signature', { y, isBold: true });
    drawRule({ x: 108, y: y + 2, width: 252 });
    drawText('Date', { x: 384, y, isBold: true });
    drawRule({ x: 414, y: y + 2, width: 144 });
  }

  return { page, drawText, drawRule, drawSignatureLine };
}

/** Returns a pdf-lib document and addPage(), which starts a US Letter page in it. */
export async function createSampleDocument() {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const fonts = {
    regular: await pdf.embedFont(StandardFonts.Helvetica),
    bold: await pdf.embedFont(StandardFonts.HelveticaBold),
  };
  return { pdf, addPage: () => addSamplePage(pdf, fonts) };
}
