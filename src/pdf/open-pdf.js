import { PDFBool } from 'pdf-lib';
import { AppError } from '../services/app-error';
import { readPdfFile } from './file/read-pdf-file';
import { readForm } from './forms/read-form';
import { getDict, getEntries, getEntry, getName, getNodes, getValue } from './objects/pdf-values';
import { readPageTree } from './pages/page-tree';
import { rethrowWithCode } from './pdf-errors';
import { hasSignedMarker } from './signed-marker';
import { createTask } from './task';

/** The only page of a dynamic XFA form is a notice that asks for Adobe Reader. */
function assertNotDynamicXfa({ catalog, acroForm, pages, fields }) {
  const needsRendering = getValue(catalog, 'NeedsRendering') === PDFBool.True;
  const hasOnlyNotice = pages.length === 1 && fields.length === 0;
  if (getEntry(acroForm, 'XFA') && (needsRendering || hasOnlyNotice)) {
    throw new AppError('dynamic-xfa', 'the form is defined only by /XFA');
  }
}

/** An invisible signature need not have a widget on any page. */
function hasSignedField({ acroForm, fields }) {
  const isSignedNode = ({ dict }) => getName(dict, 'FT') === 'Sig' && getDict(dict, 'V');
  return fields.some(field => field.isSigned) || getNodes(acroForm, 'Fields').some(isSignedNode);
}

async function readPdf(fileSystem, path, task) {
  const { store, trailer, fileSize } = await readPdfFile(fileSystem, path, task);
  const catalog = getDict(trailer, 'Root');
  const acroForm = getDict(catalog, 'AcroForm');
  const pageTree = await readPageTree(catalog, task);
  const form = await readForm({ ...pageTree, acroForm }, task);
  const pdf = { store, trailer, fileSize, catalog, acroForm, ...pageTree, ...form };
  assertNotDynamicXfa(pdf);
  return {
    ...pdf,
    pageSizes: pdf.pages.map(({ width, height }) => ({ width, height })),
    isSigned: hasSignedField(pdf) || hasSignedMarker(getDict(trailer, 'Info')),
    hasCalculatedFields: getEntries(acroForm, 'CO').length > 0,
  };
}

/**
 * Returns a handle with the plain data `pageSizes`, `fields`, `isSigned` and `hasCalculatedFields`.
 * Its other properties are the engine's. The handle never changes, and needs the file to stay at path.
 *
 * Codes: 'not-pdf', 'encrypted', 'dynamic-xfa', 'damaged-pdf', 'pdf-too-large', 'cancelled'.
 */
export function openPdf(fileSystem, path, { signal, onProgress } = {}) {
  return readPdf(fileSystem, path, createTask({ signal, onProgress })).catch(rethrowWithCode);
}
