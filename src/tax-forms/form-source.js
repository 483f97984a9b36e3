// A form source is `{ sourceId, form, fields }`: a source PDF of a draft that is a catalog form.
import { getFieldValue } from '../model/field-values';

/** Returns the current value of each text and check box field, by name. */
export function getFormValues(draft, { sourceId, fields }) {
  return Object.fromEntries(
    fields
      .filter(field => field.type !== 'signature')
      .map(field => [field.name, getFieldValue(draft, sourceId, field)]),
  );
}

export function isFieldLocked({ fields }, fieldName) {
  return fields.some(field => field.name === fieldName && field.isReadOnly);
}

const getAnswerIdPrefix = sourceId => `${sourceId}-answer-`;

export function isAnswerPlacement(placement, sourceId) {
  return placement.id.startsWith(getAnswerIdPrefix(sourceId));
}

/** A placement that an answer adds has a fixed id, so that a new answer can replace it. */
export function getAnswerPlacementId(sourceId, inputKey, index) {
  return `${getAnswerIdPrefix(sourceId)}${inputKey}-${index}`;
}

/** Returns undefined if the user has deleted the form's page at pageIndex. */
export function findFormPage(pages, sourceId, pageIndex) {
  return pages.find(page => page.sourceId === sourceId && page.sourcePageIndex === pageIndex);
}

/** Returns a guided form's signature lines on the pages that remain. */
export function listSignatureLines(pages, { sourceId, form }) {
  return (form.fieldMap?.signatureLines ?? []).flatMap(({ pageIndex, signer, ...line }, index) => {
    const page = findFormPage(pages, sourceId, pageIndex);
    if (!page) {
      return [];
    }
    return {
      id: `${sourceId}-tax-line-${index}`,
      pageId: page.id,
      kind: 'signature',
      dateRect: null,
      dateFieldName: null,
      dateFormat: form.dateFormat,
      label: null,
      labelKey: `taxForms.signers.${signer}`,
      isForOtherParty: signer !== 'filer',
      ...line,
    };
  });
}
