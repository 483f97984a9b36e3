import range from 'lodash/range';
import {
  CONTENT_WIDTH,
  createSampleDocument,
  MARGIN,
  PAGE_HEIGHT,
  RULE_COLOR,
} from './sample-page';

const OUTLINE = { borderWidth: 0.75, borderColor: RULE_COLOR };
const COMB_CELL_SIZE = 18;

/** Points inside some of the form's blanks, from the top left of the page. */
export const PRINTED_FORM_POINTS = {
  fullName: { x: 300, y: 156 },
  email: { x: 200, y: 186 },
};

/** Draws an outline. style overrides the options of pdf-lib's drawRectangle. */
export function drawBox({ page }, { x, y, width, height, ...style }) {
  page.drawRectangle({ x, y: PAGE_HEIGHT - y - height, width, height, ...OUTLINE, ...style });
}

function drawCaptionedRow(sheet, y, widthsByCaption) {
  let x = MARGIN;
  for (const [caption, width] of Object.entries(widthsByCaption)) {
    drawBox(sheet, { x, y, width, height: 32 });
    sheet.drawText(caption, { x: x + 4, y: y + 10, size: 8 });
    x += width;
  }
}

function drawContactSection(sheet) {
  const { drawText, drawRule } = sheet;
  drawText('About you', { y: 134, size: 13, isBold: true });
  drawText('Full name:', { y: 162 });
  drawRule({ x: 106, y: 164, width: 452 });
  drawText(`Email: ${'_'.repeat(42)}`, { y: 192 });
  drawText(`Phone: ${'.'.repeat(66)}`, { x: 340, y: 192 });
  drawCaptionedRow(sheet, 214, { 'Street address': CONTENT_WIDTH });
  drawCaptionedRow(sheet, 246, { City: 264, State: 100, 'ZIP code': 140 });
  drawText('Member number', { y: 311 });
  for (const index of range(8)) {
    drawBox(sheet, {
      x: 138 + index * COMB_CELL_SIZE,
      y: 298,
      width: COMB_CELL_SIZE,
      height: COMB_CELL_SIZE,
    });
  }
}

function drawAvailabilitySection(sheet) {
  const { page, drawText } = sheet;
  drawText('When can you help?', { y: 362, size: 13, isBold: true });
  ['Mornings', 'Afternoons', 'Weekends'].forEach((label, index) => {
    drawBox(sheet, { x: MARGIN + index * 120, y: 381, width: 10, height: 10 });
    drawText(label, { x: MARGIN + 17 + index * 120, y: 390 });
  });
  ['Every week', 'Once a month'].forEach((label, index) => {
    page.drawCircle({ x: MARGIN + 5 + index * 120, y: PAGE_HEIGHT - 412, size: 5, ...OUTLINE });
    drawText(label, { x: MARGIN + 17 + index * 120, y: 416 });
  });
}

function drawReferenceTable(sheet) {
  const width = CONTENT_WIDTH / 3;
  sheet.drawText('References', { y: 464, size: 13, isBold: true });
  ['Reference', 'Relationship', 'Years known'].forEach((heading, index) => {
    const x = MARGIN + index * width;
    sheet.drawText(heading, { x: x + 6, y: 494, isBold: true });
    range(3).forEach(row => drawBox(sheet, { x, y: 478 + row * 24, width, height: 24 }));
  });
}

/** Builds a one-page form that is only print, with each kind of blank that detection finds. */
export async function buildPrintedForm() {
  const { pdf, addPage } = await createSampleDocument();
  const sheet = addPage();
  sheet.drawText('Volunteer Application', { y: 76, size: 22, isBold: true });
  sheet.drawText('Riverside Community Garden', { y: 98, size: 12 });
  drawContactSection(sheet);
  drawAvailabilitySection(sheet);
  drawReferenceTable(sheet);
  sheet.drawText('The information above is true and complete.', { y: 596 });
  sheet.drawSignatureLine(640);
  return pdf.save();
}
