// An input is a form field or a detected placement, as the editor fills it: `{ id, label, field,
// hint, locations, segmentFields, exclusiveFields }` with a sourceId or a placementId. locations
// lists `{ pageId, widget, displayRect }`. segmentFields are the fields that one number is split
// across, and exclusiveFields the check boxes of which one may be checked; both include the input's
// own field.
import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import sortBy from 'lodash/sortBy';
import { getBoxBounds } from '../page-layout/box-geometry';
import { toDetectedField } from '../page-layout/detected-field';
import { transformRect } from '../page-layout/matrix';
import { getPageToDisplayMatrix } from '../page-layout/page-geometry';
import { describeFieldLabels } from './input-labels';
import { findSegmentRuns, sortInReadingOrder } from './input-order';
import { isFillable } from './page-widgets';

function getInputId(sourceId, field) {
  return `${sourceId}/${field.name}`;
}

/** displayRect is where the user sees the widget, without the skew of a scan. */
function createLocation({ page, widget }) {
  const rotationDeg = Math.round((widget.rect.rotationDeg ?? 0) / 90) * 90;
  const bounds = getBoxBounds({ ...widget.rect, rotationDeg });
  return {
    pageId: page.id,
    widget,
    displayRect: transformRect(getPageToDisplayMatrix(page), bounds),
  };
}

function listFieldInputs({ pages, widgetsByPageId, hints, nearbyLabels }) {
  const entries = pages.flatMap(page =>
    widgetsByPageId[page.id]
      .filter(({ field }) => isFillable(field))
      .map(entry => ({ ...entry, page })),
  );
  const entriesById = groupBy(entries, ({ page, field }) => getInputId(page.sourceId, field));
  return Object.entries(entriesById).map(([id, fieldEntries]) => {
    const [{ field, page }] = fieldEntries;
    const hint = hints[page.sourceId]?.[field.name] ?? {};
    return {
      id,
      sourceId: page.sourceId,
      field,
      hint,
      ...describeFieldLabels(field, hint, nearbyLabels[page.sourceId]?.[field.name]),
      locations: fieldEntries.map(createLocation),
    };
  });
}

function createDetectedInput(placement, page) {
  const field = toDetectedField(placement);
  return {
    id: placement.id,
    placementId: placement.id,
    field,
    hint: {},
    label: placement.label,
    locations: [createLocation({ page, widget: field.widgets[0] })],
  };
}

function orderPageInputs(inputs) {
  const hasKnownOrder = inputs.every(input => input.hint.order !== undefined);
  return hasKnownOrder ? sortBy(inputs, 'hint.order') : sortInReadingOrder(inputs);
}

function linkRelatedFields(inputs) {
  const inputsById = keyBy(inputs, 'id');
  const getGroupKey = ({ id, sourceId, hint }) =>
    hint.exclusiveGroup ? `${sourceId}:${hint.exclusiveGroup}` : id;
  const inputsByGroupKey = groupBy(inputs, getGroupKey);
  const runsByInput = new Map(
    findSegmentRuns(inputs.filter(input => input.sourceId)).flatMap(run =>
      run.map(input => [input, run]),
    ),
  );

  function listSegments(input) {
    const hintedSegments = input.hint.segmentFieldNames
      ?.map(name => inputsById[getInputId(input.sourceId, { name })])
      .filter(Boolean);
    return hintedSegments ?? runsByInput.get(input) ?? [input];
  }

  return inputs.map(input => ({
    ...input,
    segmentFields: listSegments(input).map(({ field }) => field),
    exclusiveFields: inputsByGroupKey[getGroupKey(input)].map(({ field }) => field),
  }));
}

/** Returns the inputs of pages in the order that a person fills them. */
export function listFormInputs({ detectedPlacements, ...form }) {
  const pagesById = keyBy(form.pages, 'id');
  const inputs = [
    ...listFieldInputs(form),
    ...detectedPlacements.map(placement =>
      createDetectedInput(placement, pagesById[placement.pageId]),
    ),
  ];
  const inputsByPageId = groupBy(
    inputs.filter(input => isFillable(input.field)),
    input => input.locations[0].pageId,
  );
  return linkRelatedFields(
    form.pages.flatMap(page => orderPageInputs(inputsByPageId[page.id] ?? [])),
  );
}
