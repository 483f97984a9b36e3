import { listFormInputs } from '../src/model/form-inputs';
import { groupWidgetsByPage } from '../src/model/page-widgets';
import { buildDraft, SOURCE_ID } from './builders';

/** Builds a field with one 40 pt wide widget on the first page. */
export function buildField({ x = 0, y = 0, height = 12, type = 'text', ...overrides }) {
  const rect = { x, y, width: 40, height };
  return {
    type,
    value: type === 'text' ? '' : 'Off',
    maxLength: null,
    widgets: [{ pageIndex: 0, rect, rotationDeg: 0, onState: 'Yes', fontSize: 10 }],
    ...overrides,
  };
}

/** Returns `{ draft, inputs }` for a one-page form. hints and nearbyLabels are keyed by field name. */
export function buildForm(fields, { hints = {}, nearbyLabels = {}, placements = [] } = {}) {
  const draft = buildDraft({ placements });
  const inputs = listFormInputs({
    pages: draft.pages,
    widgetsByPageId: groupWidgetsByPage(draft.pages, { [SOURCE_ID]: { fields } }),
    detectedPlacements: placements,
    hints: { [SOURCE_ID]: hints },
    nearbyLabels: { [SOURCE_ID]: nearbyLabels },
  });
  return { draft, inputs };
}
