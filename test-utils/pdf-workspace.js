import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createDraft } from '../src/model/draft';
import { exportPdf } from '../src/pdf/export-pdf';
import { openPdf } from '../src/pdf/open-pdf';
import { writeDisplayPdf } from '../src/pdf/write-display-pdf';
import { buildSignature, SOURCE_ID } from './builders';
import { createNodeAssetReader } from './node-asset-reader';
import { createNodeFileSystem } from './node-file-system';

/** Builds the draft of one source. Placements can use the signature that buildSignature returns. */
export function buildSourceDraft(pdf, { fieldValues = {}, placements = [], pageOrder } = {}) {
  const draft = createDraft({ sourceId: SOURCE_ID, pageSizes: pdf.pageSizes });
  const signature = buildSignature();
  return {
    ...draft,
    pages: pageOrder?.map(pageIndex => draft.pages[pageIndex]) ?? draft.pages,
    fieldValues: { [SOURCE_ID]: fieldValues },
    placements,
    signatures: { [signature.id]: signature },
  };
}

/** Runs the PDF engine from bytes to bytes, through real files in rootDirectory. */
export function createPdfWorkspace(rootDirectory, outcomes) {
  const fileSystem = createNodeFileSystem(rootDirectory, outcomes);
  const services = { fileSystem, assetReader: createNodeAssetReader(fileSystem) };
  let fileCount = 0;

  function storeBytes(bytes) {
    const inputPath = `${fileSystem.appDirectory}/input-${fileCount++}.pdf`;
    writeFileSync(inputPath, bytes);
    return inputPath;
  }

  async function readOutput(writePdf, options) {
    const outputPath = `${fileSystem.cacheDirectory}/output-${fileCount++}.pdf`;
    await writePdf(services, { ...options, outputPath });
    return readFileSync(outputPath);
  }

  const openBytes = (bytes, options) => openPdf(fileSystem, storeBytes(bytes), options);
  const exportDraft = options => readOutput(exportPdf, { mode: 'flat', ...options });

  /** options are those of buildSourceDraft and exportPdf together. */
  async function exportBytes(bytes, options) {
    const pdf = await openBytes(bytes);
    const draft = buildSourceDraft(pdf, options);
    return exportDraft({ draft, pdfsBySourceId: { [SOURCE_ID]: pdf }, ...options });
  }

  return {
    services,
    storeBytes,
    readOutput,
    openBytes,
    exportDraft,
    exportBytes,
    exportFlat: (bytes, fieldValues) => exportBytes(bytes, { mode: 'flat', fieldValues }),
    exportEditable: (bytes, fieldValues) => exportBytes(bytes, { mode: 'editable', fieldValues }),
    writeDisplayBytes: (pdf, pageIndex = 0) => readOutput(writeDisplayPdf, { pdf, pageIndex }),
  };
}

/** Runs an operation with a workspace in a temporary directory, and then removes that. */
export async function withPdfWorkspace(operation) {
  const rootDirectory = mkdtempSync(path.join(tmpdir(), 'inkfield-pdf-'));
  try {
    return await operation(createPdfWorkspace(rootDirectory));
  } finally {
    rmSync(rootDirectory, { recursive: true, force: true });
  }
}
