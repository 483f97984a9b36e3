import { readPdfPages } from '../../test-utils/pdfjs';
import { resolveSampleFile } from '../../test-utils/sample-files';
import { translateToEnglish } from './translation';

/** From Home, opens a `{ name, bytes }` file, or the sample with that key, in the editor. */
export async function openFile(phone, file, { t = translateToEnglish } = {}) {
  await phone.pickFiles(t('home.openFile'), [await resolveSampleFile(file)]);
  await phone.page.getByRole('button', { name: t('common.done'), disabled: false }).waitFor();
}

/** From the editor, saves a PDF. Resolves with its name, bytes, and pages as pdf.js reads them. */
export async function exportDocument(phone, { mode = 'Flat', action = 'Save to files' } = {}) {
  await phone.tapControl('Done');
  await phone.page.getByRole('radio', { name: mode }).tap();
  const file = await phone.captureFile(action);
  return { ...file, pages: await readPdfPages(file.bytes) };
}

/** From Home, imports each file and returns to Home. */
export async function addDocuments(phone, files, { t = translateToEnglish } = {}) {
  for (const file of files) {
    await openFile(phone, file, { t });
    await phone.tapControl(t('common.back'));
    await phone.page.getByTestId('done-button').waitFor({ state: 'detached' });
  }
}

/** Resolves with the generation of the only document's stored draft. */
export function readDraftGeneration(phone) {
  return phone.page.evaluate(async () => {
    const { appDirectory, listDirectory } = window.preview.services.fileSystem;
    const [documentId] = await listDirectory(`${appDirectory}/documents`);
    return Math.min(...(await listDirectory(`${appDirectory}/documents/${documentId}/draft`)));
  });
}
