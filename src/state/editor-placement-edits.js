import { formatDate, getRegionDateFormat, getToday } from '../model/date-formats';
import { applyBox } from '../model/placement-edits';
import {
  createToolPlacement,
  getPlacementStyle,
  getToolStyle,
  isTextKind,
  PLACEMENT_TOOLS,
} from '../model/placement-tools';
import { addPlacements, updatePlacement } from '../model/placements';
import { createGuides, snapBox } from '../page-layout/snapping';
import { editDraft } from './draft-slice';
import { selectPage } from './editor-selectors';
import { placementSelected } from './editor-slice';
import { selectPageLines } from './editor-targets';
import { selectInsertionTarget } from './insertion-target';
import { selectSettings, updateSettings } from './settings-slice';
import { selectFormDateFormat } from './tax-form-selectors';

// A tap on a line itself is half a line of text away from where the text should rest.
const TAP_SNAP_DISTANCE_POINTS = 8;

export const selectToolStyles = state => selectSettings(state).toolStyles;

/** changes has size, color or both. */
export function rememberToolStyle(tool, changes) {
  return (dispatch, getState) => {
    const toolStyles = selectToolStyles(getState());
    const style = { ...getToolStyle(toolStyles, tool), ...changes };
    try {
      dispatch(updateSettings({ toolStyles: { ...toolStyles, [tool]: style } }));
    } catch (error) {
      // The style still holds for this launch, and autosave reports the full disk.
      if (error.code !== 'storage-full') {
        throw error;
      }
    }
  };
}

/** Returns today as `{ date, dateFormat, content }`, in the format of the page's form or the region. */
export function describeToday(pageId, language) {
  return (_dispatch, getState, { localeProvider }) => {
    const date = getToday();
    const dateFormat =
      selectFormDateFormat(getState(), pageId) ?? getRegionDateFormat(localeProvider.getLocale());
    return { date, dateFormat, content: formatDate(date, dateFormat, language) };
  };
}

/** Returns a new placement of tool in its remembered style. point is `{ pageId, x, y }`. */
export function buildToolPlacement({ tool, point, language, ...properties }) {
  return (dispatch, getState) => {
    const page = selectPage(getState(), point.pageId);
    const placement = createToolPlacement({
      tool,
      style: getToolStyle(selectToolStyles(getState()), tool),
      page,
      point,
      ...(tool === 'date' && dispatch(describeToday(page.id, language))),
      ...properties,
    });
    const lines = isTextKind(tool) ? selectPageLines(getState(), page.id) : [];
    const guides = createGuides({ page, lines, checkRects: [], neighbors: [] });
    return applyBox(placement, snapBox(placement, guides, TAP_SNAP_DISTANCE_POINTS).box);
  };
}

export function insertPlacements(placements) {
  return editDraft(draft => addPlacements(draft, placements));
}

/** Adds content as placed text at the insertion target, and selects it. */
export function insertTextInView(content) {
  return (dispatch, getState) => {
    const target = selectInsertionTarget(getState());
    const point = { ...target.point, pageId: target.page.id };
    const placement = dispatch(buildToolPlacement({ tool: 'text', point, content }));
    dispatch(insertPlacements([placement]));
    dispatch(placementSelected(placement.id));
  };
}

export function replacePlacement(placement) {
  return editDraft(draft => updatePlacement(draft, placement.id, placement));
}

/** Like replacePlacement; the placement's tool also takes its size and color from now on. */
export function restylePlacement(placement) {
  return dispatch => {
    dispatch(replacePlacement(placement));
    if (PLACEMENT_TOOLS.includes(placement.kind) && !placement.signerId) {
      dispatch(rememberToolStyle(placement.kind, getPlacementStyle(placement)));
    }
  };
}
