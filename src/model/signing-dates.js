// Dating a signature line. A dateContext is `{ date, dateFormat, language }`: today as
// 'yyyy-MM-dd', the region's date-fns pattern and the language of month names.
import { getBoxBounds } from '../page-layout/box-geometry';
import { formatDate } from './date-formats';
import { getFieldValue, setFieldValues } from './field-values';
import { addPlacements, createPlacement, updatePlacement } from './placements';
import { getLineBox } from './signature-lines';
import { createBoxFromBounds, fitTextToLine, getOverlapFraction } from './signing-geometry';

const MIN_OVERLAP_FRACTION = 0.4;

/**
 * Returns `{ box, dateFormat, field, detectedField }` for each slot of line's date, or of a part of
 * it. Returns none if any of them has text. fields are those of the page's source.
 */
export function listEmptyDateSlots(draft, { line, page, fields }) {
  const findWidget = field =>
    field.widgets.find(({ pageIndex }) => pageIndex === page.sourcePageIndex);
  const textFields = fields.filter(field => field.type === 'text' && findWidget(field));
  const namedField = textFields.find(field => field.name === line.dateFieldName);
  const dateRect = namedField ? findWidget(namedField).rect : line.dateRect;
  const parts =
    line.dateParts ?? (dateRect ? [{ rect: dateRect, dateFormat: line.dateFormat }] : []);

  const slots = parts.map(({ rect, dateFormat = null }) => {
    const isInSlot = otherRect => getOverlapFraction(rect, otherRect) >= MIN_OVERLAP_FRACTION;
    const field = textFields.find(textField => isInSlot(findWidget(textField).rect));
    const placements = draft.placements.filter(
      placement => placement.pageId === page.id && isInSlot(getBoxBounds(placement)),
    );
    const isFieldFilled = field && getFieldValue(draft, page.sourceId, field)?.trim();
    return {
      box: createBoxFromBounds(rect, getLineBox(line).rotationDeg),
      dateFormat,
      field,
      detectedField: placements.find(placement => placement.fieldType === 'text'),
      isFilled: isFieldFilled || placements.some(({ kind, content }) => content || kind === 'date'),
    };
  });
  return slots.some(slot => slot.isFilled) ? [] : slots;
}

/** Returns the properties of a date placement on box. A prescribed dateFormat overrides the region's. */
export function describeDate({ box, dateFormat }, dateContext) {
  const { date, language } = dateContext;
  const format = dateFormat ?? dateContext.dateFormat;
  const content = formatDate(date, format, language);
  return { date, dateFormat: format, content, ...fitTextToLine(content, box) };
}

function fillDateSlot(draft, { slot, page, dateContext }) {
  const { field, detectedField } = slot;
  const properties = describeDate(slot, dateContext);
  const maxLength = field?.maxLength ?? detectedField?.combCellCount ?? Infinity;
  // A comb has a cell for each digit, and its separators are printed.
  const content =
    properties.content.length > maxLength
      ? properties.content.replace(/\D/g, '')
      : properties.content;

  if (content.length > maxLength) {
    return draft;
  }
  if (field && !field.isReadOnly) {
    return setFieldValues(draft, page.sourceId, { [field.name]: content });
  }
  if (detectedField) {
    return updatePlacement(draft, detectedField.id, { content });
  }
  return addPlacements(draft, [createPlacement({ pageId: page.id, kind: 'date', ...properties })]);
}

/** Writes the date of line. Returns draft itself if line has no empty slot that fits one. */
export function dateLine(draft, { line, page, fields, dateContext }) {
  return listEmptyDateSlots(draft, { line, page, fields }).reduce(
    (datedDraft, slot) => fillDateSlot(datedDraft, { slot, page, dateContext }),
    draft,
  );
}
