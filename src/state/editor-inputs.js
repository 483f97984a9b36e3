// The open document's inputs (model/form-inputs.js). Selectors take the language of their labels.
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import { listFormInputs } from '../model/form-inputs';
import { getInputValue, listEmptyRequiredInputs } from '../model/input-values';
import { describeInputEditing, describePlacementEditing } from '../model/text-editing';
import { selectDraft } from './draft-slice';
import { selectPages, selectPlacements, selectWidgetsByPageId } from './editor-selectors';
import { selectNearbyLabels } from './page-analysis-slice';
import { selectFieldHints } from './tax-form-selectors';

// Without their content, so that typing in a detected field leaves the list of inputs as it is.
const selectDetectedPlacements = createSelector(
  [selectPlacements],
  placements =>
    placements.filter(({ kind }) => kind === 'detected').map(({ content, ...rest }) => rest),
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: isEqual } },
);

export const selectFormInputs = createSelector(
  [
    selectPages,
    selectWidgetsByPageId,
    selectDetectedPlacements,
    selectFieldHints,
    selectNearbyLabels,
  ],
  (pages, widgetsByPageId, detectedPlacements, hints, nearbyLabels) =>
    listFormInputs({ pages, widgetsByPageId, detectedPlacements, hints, nearbyLabels }),
);

/** The inputs that Previous and Next step through. */
export const selectTextInputs = createSelector([selectFormInputs], inputs =>
  inputs.filter(input => input.field.type === 'text'),
);

/** Returns `{ [pageId]: [{ input, widget, locationIndex }] }`, without the pages that have none. */
export const selectInputWidgetsByPageId = createSelector([selectFormInputs], inputs =>
  groupBy(
    inputs.flatMap(input =>
      input.locations.map((location, locationIndex) => ({ ...location, input, locationIndex })),
    ),
    'pageId',
  ),
);

export function selectInputValue(state, input) {
  const draft = selectDraft(state);
  return draft ? getInputValue(draft, input) : '';
}

export function selectEmptyRequiredInputs(state, language) {
  return listEmptyRequiredInputs(selectDraft(state), selectFormInputs(state, language));
}

/** Takes (state, language, focus). Returns a result of model/text-editing.js, or null. */
export const selectTextEditing = createSelector(
  [
    selectDraft,
    (state, language) => selectTextInputs(state, language),
    (_state, _language, focus) => focus,
  ],
  (draft, inputs, focus) => {
    if (draft && focus?.placement) {
      return describePlacementEditing(draft, focus.placement);
    }
    const input = inputs.find(({ id }) => id === focus?.inputId);
    const location = input?.locations[focus.locationIndex];
    return location ? describeInputEditing(draft, input, location) : null;
  },
);
