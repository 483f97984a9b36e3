import { copyDict } from '../objects/object-builders';
import { getDict, getEntry, getName, getNodes } from '../objects/pdf-values';
import { hasOriginalPageNumbers } from './export-pages';

/** Returns the shared references of a source's optional content groups, and of the hidden ones. */
function listContentGroups({ pdf, revision }) {
  const properties = getDict(pdf.catalog, 'OCProperties');
  const configuration = getDict(properties, 'D');
  const isListed = (key, { dict }) => getNodes(configuration, key).some(node => node.dict === dict);
  const isHidden = node =>
    getName(configuration, 'BaseState') === 'OFF' ? !isListed('ON', node) : isListed('OFF', node);
  return getNodes(properties, 'OCGs').map(node => ({
    ref: revision.shareRef(revision.getNodeRef(node)),
    isHidden: isHidden(node),
  }));
}

/** A group that the catalog does not list is visible, so those of added sources are merged in. */
function mergeOptionalContent(mainSource, sources) {
  const properties = getDict(mainSource.pdf.catalog, 'OCProperties');
  if (sources.every(source => source === mainSource || listContentGroups(source).length === 0)) {
    return properties;
  }
  const groups = sources.flatMap(listContentGroups);
  const hiddenRefs = groups.filter(group => group.isHidden).map(group => group.ref);
  return {
    OCGs: groups.map(group => group.ref),
    D: copyDict(getDict(properties, 'D'), { BaseState: undefined, ON: undefined, OFF: hiddenRefs }),
  };
}

function filterNameDictionary({ pdf, catalog, removesSignatures }, hasFields) {
  const names = getDict(catalog, 'Names');
  // Document scripts serve the form. Those of an XFA form ask for a newer Reader once /XFA is gone.
  const keepsScripts = hasFields && !getEntry(pdf.acroForm, 'XFA');
  const changes = {
    ...(!keepsScripts && { JavaScript: undefined }),
    ...(removesSignatures && { EmbeddedFiles: undefined }),
  };
  return names && copyDict(names, changes);
}

/** Returns the main source's catalog, without the entries that rewriting the file invalidates. */
export function buildCatalog({ mainSource, sources, draftPages, pageTreeEntry, acroForm }) {
  const { catalog, revision, removesSignatures } = mainSource;
  const keepsLabels = hasOriginalPageNumbers(mainSource, draftPages);
  return copyDict(catalog, {
    ...(removesSignatures && { Metadata: undefined, AF: undefined }),
    Type: 'Catalog',
    Pages: pageTreeEntry,
    AcroForm: acroForm && revision.addObject(acroForm),
    Names: filterNameDictionary(mainSource, acroForm !== undefined),
    OCProperties: mergeOptionalContent(mainSource, sources),
    PageLabels: keepsLabels ? getEntry(catalog, 'PageLabels') : undefined,
    // Usage rights, certification and signature validation data.
    Perms: undefined,
    DSS: undefined,
    NeedsRendering: undefined,
  });
}
