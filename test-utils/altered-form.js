import { PDFDocument } from 'pdf-lib';
import { buildVendorForm } from '../dev/samples/vendor-form';

/** Builds `{ name, bytes }`: the sample vendor form after alterForm has changed its pdf-lib form. */
export async function buildAlteredForm(alterForm) {
  const pdf = await PDFDocument.load(await buildVendorForm());
  alterForm(pdf.getForm());
  return { name: 'Form.pdf', bytes: await pdf.save() };
}
