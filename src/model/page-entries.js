// An entry is a text or choice value, or a placement, that draws something on a page:
// `{ pageId, box, shape, isIncomplete }` with a placement, or with an input and a locationIndex.
// An incomplete entry would lose a part in the export: it overflows its field, runs off the page or
// has characters that the page font lacks.
import { weakMapMemoize } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import { findUnsupportedCharacters } from '../fonts/page-font-metrics';
import { isBoxOnPage, resizeBox } from '../page-layout/box-geometry';
import { describeWidgetValue } from '../page-layout/field-shapes';
import { describePlacement } from '../page-layout/placement-shapes';
import { getInputValue, isToggleField } from './input-values';

/** Returns the distinct visible characters of text that the page font cannot draw. */
export function findMissingCharacters(text) {
  return findUnsupportedCharacters(text.replace(/\s/g, ''));
}

function hasMissingCharacters({ runs = [] }) {
  return runs.some(run => findMissingCharacters(run.text).length > 0);
}

// Memoized, so that a keystroke lays out only the value that it changes.
const describeInputEntry = weakMapMemoize(({ pageId, input, widget, locationIndex }, value) => {
  const { field } = input;
  const shape = isToggleField(field) ? null : describeWidgetValue(field, widget, value);
  if (!shape) {
    return null;
  }
  // A value that came with the file is exported as the file shows it.
  const isEdited = !isEqual(value, field.value);
  const isIncomplete = isEdited && (shape.isOverflowing || hasMissingCharacters(shape));
  return { pageId, box: widget.rect, shape, isIncomplete, input, locationIndex };
});

function describePlacementEntry(draft, placement, page) {
  const shape = describePlacement(placement, draft.signatures);
  if (!shape) {
    return null;
  }
  // Text has no width if the font lacks all of its characters.
  const width = Math.max(placement.width, placement.fontSize ?? 0);
  const box = resizeBox(placement, { width, height: placement.height });
  const isIncomplete = !isBoxOnPage(placement, page) || hasMissingCharacters(shape);
  return { pageId: page.id, box, shape, isIncomplete, placement };
}

/** inputWidgets (each `{ pageId, input, widget, locationIndex }`) and placements are page's own. */
export function listPageEntries(draft, { page, inputWidgets = [], placements = [] }) {
  return [
    ...inputWidgets.map(inputWidget =>
      describeInputEntry(inputWidget, getInputValue(draft, inputWidget.input)),
    ),
    ...placements
      .filter(({ kind }) => kind !== 'detected')
      .map(placement => describePlacementEntry(draft, placement, page)),
  ].filter(Boolean);
}
