import { getFitMatrix } from '../drawing/appearance';
import { formatXObject } from '../drawing/operators';
import { copyDict } from '../objects/object-builders';
import { getDict, getEntries, getEntry, getName } from '../objects/pdf-values';
import { createStream } from '../objects/streams';
import { getPageResources, readContentText } from '../page-content';
import { rethrowAppError } from '../pdf-errors';
import { getIsolationOperators } from './graphics-state-balance';

/**
 * Makes an annotation's appearance valid for the Do operator, which needs /Subtype and does not
 * fall back on the form's default resources.
 */
export function prepareXObject({ revision, pdf }, { ref, stream }) {
  const resourcesEntry = getEntry(stream.dict, 'Resources');
  if (getName(stream.dict, 'Subtype') !== 'Form' || !resourcesEntry) {
    const dict = copyDict(stream.dict, {
      Subtype: 'Form',
      Resources: resourcesEntry ?? getEntry(pdf.acroForm, 'DR'),
    });
    revision.setObject(ref, stream.replaceDict(dict));
  }
  return ref;
}

/** The page may be an earlier export, which has names with the plain prefix already. */
function findUnusedPrefix(xObjects) {
  const names = xObjects?.keys().join('') ?? '';
  let prefix = 'Inkfield';
  while (names.includes(prefix)) {
    prefix += 'X';
  }
  return prefix;
}

/** Returns the page entries (`Contents` and `Resources`) that draw appearances over its content. */
export async function drawAppearances(source, page, appearances) {
  const resources = getPageResources(page);
  const xObjects = getDict(resources, 'XObject');
  const prefix = findUnusedPrefix(xObjects);
  const refsByName = {};
  const operators = [];
  await source.task.forEach(appearances, (appearance, index) => {
    refsByName[prefix + index] = prepareXObject(source, appearance);
    operators.push(formatXObject(prefix + index, getFitMatrix(appearance)));
  });
  const content = await readContentText(page).catch(rethrowAppError);
  const { before, after } = getIsolationOperators(content ?? '');
  return {
    Contents: [
      source.revision.addObject(createStream(before)),
      ...getEntries(page.dict, 'Contents'),
      source.revision.addObject(createStream([after, ...operators].join('\n'))),
    ],
    Resources: copyDict(resources, { XObject: copyDict(xObjects, refsByName) }),
  };
}
