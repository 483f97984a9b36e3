// A draft is everything the user has changed in a document, as plain data: docs/storage-format.md.

/** Returns draft pages for a source PDF whose pages have pageSizes (`{ width, height }`). */
export function createSourcePages(sourceId, pageSizes) {
  return pageSizes.map(({ width, height }, sourcePageIndex) => ({
    id: `${sourceId}-${sourcePageIndex}`,
    sourceId,
    sourcePageIndex,
    width,
    height,
    rotation: 0,
  }));
}

export function createDraft({ sourceId, pageSizes }) {
  return {
    pages: createSourcePages(sourceId, pageSizes),
    fieldValues: {},
    placements: [],
    signatures: {},
    signingSession: null,
  };
}

/** Returns the ids of the sources that the draft's pages use. A blank page has none. */
export function listSourceIds(draft) {
  return [...new Set(draft.pages.map(page => page.sourceId))].filter(sourceId => sourceId !== null);
}

/** Returns the ids of the images that the draft's stamps use. */
export function listImageIds(draft) {
  const stamps = draft.placements.filter(placement => placement.kind === 'stamp');
  return [...new Set(stamps.map(stamp => stamp.imageId))];
}
