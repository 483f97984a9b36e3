import { createSampleDocument } from './sample-page';

/** The baseline of an agreement's "Signature" label, in points from the top of the page. */
export const SIGNATURE_LINE_Y = 640;

const CLAUSES = {
  Purpose:
    'This sample shows how a document without form fields is filled and signed. It binds nobody, and the parties that it names do not exist.',
  Term: 'The arrangement begins on the date written below and continues from month to month until either party ends it with thirty days of written notice.',
  Payment:
    'Amounts are due on the first business day of each month. A receipt is provided on request, and late amounts carry no interest during the first ten days.',
  Changes:
    'A change takes effect only when both parties have agreed to it in writing. Each party keeps one complete copy of this document and of every change to it.',
};

/** Builds a document with no fields. Its last signaturePageCount pages have a signature line. */
export async function buildAgreement({
  title = 'Service Agreement',
  pageCount = 3,
  signaturePageCount = 3,
} = {}) {
  const { pdf, addPage } = await createSampleDocument();
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
    const { drawText, drawSignatureLine } = addPage();
    drawText(title, { y: 76, size: 22, isBold: true });
    drawText(`Part ${pageNumber} of ${pageCount}`, { y: 100, size: 13 });
    Object.entries(CLAUSES).forEach(([heading, text], index) => {
      drawText(`${pageNumber}.${index + 1} ${heading}`, {
        y: 156 + index * 92,
        size: 12,
        isBold: true,
      });
      drawText(text, { y: 176 + index * 92, size: 11 });
    });
    if (pageNumber > pageCount - signaturePageCount) {
      drawSignatureLine(SIGNATURE_LINE_Y);
    }
  }
  return pdf.save();
}
