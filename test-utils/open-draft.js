// Reads and edits the first source of the document that is open in a store.
import { getFieldValue, setFieldValues } from '../src/model/field-values';
import { addPlacements, addSignature } from '../src/model/placements';
import { editDraft, selectDraft } from '../src/state/draft-slice';
import { selectOpenDocument } from '../src/state/open-document-slice';
import { buildPlacement, buildSignature } from './builders';

export function fillFields(store, values) {
  store.dispatch(editDraft(draft => setFieldValues(draft, draft.pages[0].sourceId, values)));
}

export function readFieldValues(store) {
  const draft = selectDraft(store.getState());
  const { sourceId } = draft.pages[0];
  const { fields } = selectOpenDocument(store.getState()).sources[sourceId];
  return Object.fromEntries(
    fields.map(field => [field.name, getFieldValue(draft, sourceId, field)]),
  );
}

export function signFirstPage(store) {
  const signature = buildSignature();
  const { id: signatureId, width, height } = signature;
  store.dispatch(
    editDraft(draft =>
      addPlacements(addSignature(draft, signature), [
        buildPlacement({
          pageId: draft.pages[0].id,
          kind: 'signature',
          signatureId,
          width,
          height,
        }),
      ]),
    ),
  );
}
