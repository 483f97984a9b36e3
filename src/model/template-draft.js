import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';
import { createDraft, listSourceIds } from './draft';
import { getFieldValue } from './field-values';
import { SECRET_DETAIL_KEYS } from './my-details';
import { addSafeTexts } from './template-entries';

// A stamp is often a photo of a signature.
const DROPPED_KINDS = ['date', 'stamp'];

function createFieldEntry(field, text, { hints = {}, labels = {} }) {
  const [widget] = field.widgets;
  const { isTin, isDate, detailKey, label: mappedLabel } = hints[field.name] ?? {};
  return {
    name: field.name,
    text,
    box: widget && { ...widget.rect, rotationDeg: widget.rotationDeg },
    pageKey: widget?.pageIndex,
    descriptions: mappedLabel
      ? [mappedLabel]
      : [field.name.split('.').at(-1), field.tooltip, labels[field.name]],
    isSensitive: field.isPassword || isTin || isDate || SECRET_DETAIL_KEYS.includes(detailKey),
  };
}

/** Returns the safe text, by field name, of each field whose getValue(field) is not safe. */
function findReplacementValues(source, getValue) {
  const entries = source.fields
    .filter(field => ['text', 'choice'].includes(field.type) && !field.isMultiSelect)
    .map(field => createFieldEntry(field, getValue(field), source))
    .filter(entry => entry.text !== '');
  const changedEntries = addSafeTexts(entries, source.foreignTin).filter(
    entry => entry.safeText !== entry.text,
  );
  return new Map(changedEntries.map(entry => [entry.name, entry.safeText]));
}

function getSafePlacements(placements, foreignTin) {
  const keptPlacements = placements.filter(({ kind }) => !DROPPED_KINDS.includes(kind));
  const entries = keptPlacements
    .filter(({ kind, fieldType }) => kind === 'text' || fieldType === 'text')
    .map(box => ({
      text: box.content,
      box,
      pageKey: box.pageId,
      descriptions: [box.label, box.purpose],
    }));
  const safeTextsById = new Map(
    addSafeTexts(entries, foreignTin).map(entry => [entry.box.id, entry.safeText]),
  );

  return keptPlacements
    .map(({ emptyBox, ...placement }) => ({
      ...placement,
      ...emptyBox,
      signerId: null,
      ...(placement.signatureId && { signatureId: null }),
      ...(safeTextsById.has(placement.id) && { content: safeTextsById.get(placement.id) }),
    }))
    .filter(({ kind, content }) => kind !== 'text' || content !== '');
}

function planSource(draft, sourceId, source) {
  const pages = sortBy(
    draft.pages.filter(page => page.sourceId === sourceId),
    'sourcePageIndex',
  );
  const pageIndexes = new Set(pages.map(page => page.sourcePageIndex));
  const enteredFields = source.fields.filter(
    field =>
      getFieldValue(draft, sourceId, field) !== field.value &&
      field.widgets.some(widget => pageIndexes.has(widget.pageIndex)),
  );
  const safeValues = findReplacementValues(source, field => getFieldValue(draft, sourceId, field));
  const pdfValues = findReplacementValues(source, field => field.value);
  return {
    // The user's rotation stays in the draft, so that the new PDF has the same page space.
    pdfDraft: {
      ...createDraft({ sourceId, pageSizes: [] }),
      pages: pages.map(page => ({ ...page, rotation: 0 })),
      fieldValues: { [sourceId]: Object.fromEntries(pdfValues) },
    },
    fieldValues: Object.fromEntries(
      enteredFields.map(field => [
        field.name,
        safeValues.get(field.name) ?? getFieldValue(draft, sourceId, field),
      ]),
    ),
  };
}

/**
 * Plans a template of draft. sourcesById holds each source's `{ fields, hints, labels }`, and
 * foreignTin is the one in My details. Returns the template's draft, and for each source the draft
 * whose export is the template's copy of it. What the user entered stays out of those PDFs, because
 * only drafts are encrypted.
 */
export function planTemplate(draft, { sourcesById, foreignTin }) {
  const plansBySourceId = mapValues(pick(sourcesById, listSourceIds(draft)), (source, sourceId) =>
    planSource(draft, sourceId, { ...source, foreignTin }),
  );
  const pdfDraftsBySourceId = mapValues(plansBySourceId, 'pdfDraft');
  const pageIndexesById = new Map(
    Object.values(pdfDraftsBySourceId).flatMap(({ pages }) =>
      pages.map((page, pageIndex) => [page.id, pageIndex]),
    ),
  );
  const templateDraft = {
    pages: draft.pages.map(page => ({
      ...page,
      sourcePageIndex: pageIndexesById.get(page.id) ?? null,
    })),
    fieldValues: mapValues(plansBySourceId, 'fieldValues'),
    placements: getSafePlacements(draft.placements, foreignTin),
    signatures: {},
    signingSession: null,
  };
  return { templateDraft, pdfDraftsBySourceId };
}
