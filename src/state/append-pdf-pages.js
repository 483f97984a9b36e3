import { createSourcePages } from '../model/draft';
import { appendPages } from '../model/pages';
import { editDraft } from './draft-slice';
import { addSource } from './open-document';

/** Adds the pages of the PDF at path to the end of the open document, as one undo step. */
export function appendPdfPages({ path, signal, onProgress }) {
  return async dispatch => {
    const { sourceId, pageSizes } = await dispatch(addSource({ path, signal, onProgress }));
    dispatch(editDraft(draft => appendPages(draft, createSourcePages(sourceId, pageSizes))));
    return { pageCount: pageSizes.length };
  };
}
