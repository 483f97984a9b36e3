// These files have the structure that marks a PDF as signed or encrypted, without real cryptography.
import { PDFDocument, PDFHexString, PDFString } from 'pdf-lib';
import { buildAgreement } from './agreement';

const createZeroString = byteCount => PDFHexString.of('00'.repeat(byteCount));

async function loadOnePageAgreement(title) {
  return PDFDocument.load(await buildAgreement({ title, pageCount: 1 }), { updateMetadata: false });
}

export async function buildSignedDocument() {
  const pdf = await loadOnePageAgreement('Signed Offer');
  const page = pdf.getPage(0);
  const field = pdf.context.obj({
    Type: 'Annot',
    Subtype: 'Widget',
    FT: 'Sig',
    T: PDFString.of('approval'),
    Rect: [0, 0, 0, 0],
    P: page.ref,
    V: {
      Type: 'Sig',
      Filter: 'Adobe.PPKLite',
      ByteRange: [0, 0, 0, 0],
      Contents: createZeroString(32),
    },
  });
  const fieldRef = pdf.context.register(field);
  page.node.addAnnot(fieldRef);
  pdf.getForm().acroForm.addField(fieldRef);
  return pdf.save({ updateFieldAppearances: false });
}

export async function buildEncryptedDocument() {
  const pdf = await loadOnePageAgreement('Protected Statement');
  pdf.context.trailerInfo.Encrypt = pdf.context.register(
    pdf.context.obj({
      Filter: 'Standard',
      V: 1,
      R: 2,
      P: -44,
      O: createZeroString(32),
      U: createZeroString(32),
    }),
  );
  return pdf.save({ useObjectStreams: false });
}
