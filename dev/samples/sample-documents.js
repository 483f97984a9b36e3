import { buildAgreement } from './agreement';
import { buildPrintedForm } from './printed-form';
import { buildEncryptedDocument, buildSignedDocument } from './restricted-documents';
import { buildVendorForm } from './vendor-form';

/** The generated documents that the panel offers and the tests use. */
export const SAMPLE_DOCUMENTS = {
  vendorForm: { fileName: 'Vendor registration.pdf', buildBytes: buildVendorForm },
  printedForm: { fileName: 'Volunteer application.pdf', buildBytes: buildPrintedForm },
  agreement: { fileName: 'Service agreement.pdf', buildBytes: buildAgreement },
  lease: {
    fileName: 'Apartment lease.pdf',
    buildBytes: () =>
      buildAgreement({ title: 'Apartment Lease', pageCount: 12, signaturePageCount: 2 }),
  },
  longDocument: {
    fileName: '1,000 pages.pdf',
    buildBytes: () => buildAgreement({ title: 'Handbook', pageCount: 1000, signaturePageCount: 1 }),
  },
  signed: { fileName: 'Signed offer.pdf', buildBytes: buildSignedDocument },
  encrypted: { fileName: 'Protected statement.pdf', buildBytes: buildEncryptedDocument },
  notPdf: {
    fileName: 'Notes.txt',
    buildBytes: async () => new TextEncoder().encode('Call the bank.'),
  },
};
