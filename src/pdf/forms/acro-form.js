// Builds the one /AcroForm of an export from the widgets that each source keeps.
import { PDFHexString, PDFString } from 'pdf-lib';
import { HELVETICA } from '../drawing/standard-font';
import { copyDict } from '../objects/object-builders';
import { getDict, getEntry, getNodes, getNumber, getText, getValue } from '../objects/pdf-values';
import { parseDefaultAppearance } from './default-appearance';
import { rebuildFieldTree } from './field-tree';

const DEFAULT_APPEARANCE = '/Helv 0 Tf 0 g';
const ZAPF_DINGBATS = { Type: 'Font', Subtype: 'Type1', BaseFont: 'ZapfDingbats' };

function findUnusedName(name, isNameUsed) {
  let suffix = 2;
  while (isNameUsed(`${name}_${suffix}`)) {
    suffix++;
  }
  return `${name}_${suffix}`;
}

const getFirstName = fullName => fullName.split('.')[0];

/**
 * Returns a source's root fields. Fields with equal names share a value, so if an earlier source
 * has any of their names, they go under a new parent with a name of its own.
 */
function separateFieldNames({ revision, keptWidgets }, roots, usedNames) {
  const names = new Set(keptWidgets.map(({ node }) => getFirstName(node.name)));
  const refs = roots.map(root => revision.shareRef(revision.getNodeRef(root)));
  if (![...names].some(name => usedNames.has(name))) {
    names.forEach(name => usedNames.add(name));
    return refs;
  }
  const parentName = findUnusedName('form', name => usedNames.has(name));
  usedNames.add(parentName);
  const parentRef = revision.addObject({ T: PDFHexString.fromText(parentName), Kids: refs });
  roots.forEach(root => revision.updateNode(root, { Parent: parentRef }));
  return [parentRef];
}

/** Each source has defaults of its own, so they move from its /AcroForm to its root fields. */
function moveDefaultsToRoots({ pdf, revision }, roots) {
  const defaults = { DA: getEntry(pdf.acroForm, 'DA'), Q: getNumber(pdf.acroForm, 'Q') };
  for (const [key, value] of Object.entries(defaults)) {
    roots
      .filter(root => value && !getValue(root.dict, key))
      .forEach(root => revision.updateNode(root, { [key]: value }));
  }
}

function listFontNames({ pdf, keptWidgets }) {
  const texts = new Set([DEFAULT_APPEARANCE, getText(pdf.acroForm, 'DA')]);
  for (const annotation of keptWidgets) {
    for (let { node } = annotation; node; node = node.parent) {
      texts.add(node.defaultAppearance);
    }
  }
  return [...texts].flatMap(text => parseDefaultAppearance(text ?? '').fontName ?? []);
}

/** A viewer edits a field with the font that its /DA names, so each must be in /DR. */
function addDefaultFonts(source, fontRefsByName) {
  const { pdf, revision } = source;
  const fonts = getDict(getDict(pdf.acroForm, 'DR'), 'Font');
  for (const name of listFontNames(source).filter(fontName => !fontRefsByName.has(fontName))) {
    const [font] = getNodes(fonts, name);
    const ref = font
      ? revision.getNodeRef(font)
      : revision.addObject(name === 'ZaDb' ? ZAPF_DINGBATS : HELVETICA);
    fontRefsByName.set(name, revision.shareRef(ref));
  }
}

function listCalculatedFields({ pdf, revision }) {
  return getNodes(pdf.acroForm, 'CO')
    .filter(({ ref }) => ref && !revision.isRemoved(ref))
    .map(({ ref }) => revision.shareRef(ref));
}

/** Returns the /AcroForm as plain data, or undefined if no source has `keptWidgets`. */
export async function buildAcroForm(sources) {
  const fieldRefs = [];
  const usedNames = new Set();
  const fontRefsByName = new Map();
  for (const source of sources) {
    const roots = await rebuildFieldTree(
      source,
      source.keptWidgets.map(({ node }) => node),
    );
    if (roots.length > 0) {
      moveDefaultsToRoots(source, roots);
      addDefaultFonts(source, fontRefsByName);
      fieldRefs.push(...separateFieldNames(source, roots, usedNames));
    }
  }
  if (fieldRefs.length === 0) {
    return undefined;
  }
  const calculatedFields = sources.flatMap(listCalculatedFields);
  return {
    Fields: fieldRefs,
    DA: PDFString.of(DEFAULT_APPEARANCE),
    DR: { Font: copyDict(undefined, Object.fromEntries(fontRefsByName)) },
    CO: calculatedFields.length > 0 ? calculatedFields : undefined,
  };
}
