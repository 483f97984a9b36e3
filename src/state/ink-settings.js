import { createSelector } from '@reduxjs/toolkit';
import without from 'lodash/without';
import { DEFAULT_INK, FREE_INK_STYLE_ID, INK_STYLES } from '../model/ink-styles';
import { selectCanUseFeature } from './entitlement-slice';
import { selectSettings, updateSettings } from './settings-slice';

export const selectLockedInkStyleIds = createSelector(
  [state => selectCanUseFeature(state, { feature: 'inkStyles' })],
  canUseInkStyles => (canUseInkStyles ? [] : without(Object.keys(INK_STYLES), FREE_INK_STYLE_ID)),
);

/** Returns the ink that a new pad starts with. After a refund, its style is the free one. */
export const selectInk = createSelector(
  [selectSettings, selectLockedInkStyleIds],
  ({ inkStyleId, toolStyles }, lockedStyleIds) => ({
    ...DEFAULT_INK,
    ...toolStyles.ink,
    styleId: lockedStyleIds.includes(inkStyleId) ? FREE_INK_STYLE_ID : inkStyleId,
  }),
);

/** Stores the ink for the next pad. A style that was only previewed is not stored. */
export function rememberInk({ styleId, color, width }) {
  return (dispatch, getState) => {
    const { inkStyleId, toolStyles } = selectSettings(getState());
    const isLocked = selectLockedInkStyleIds(getState()).includes(styleId);
    dispatch(
      updateSettings({
        inkStyleId: isLocked ? inkStyleId : styleId,
        toolStyles: { ...toolStyles, ink: { color, width } },
      }),
    );
  };
}
