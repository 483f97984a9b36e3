import { createSlice } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS } from '../storage/settings-repository';
import { selectCanUseFeature } from './entitlement-slice';
import { selectSettings } from './settings-slice';

/** The `{ themeId, accentColor }` being previewed, or null. It is never stored. */
export const themePreviewSlice = createSlice({
  name: 'themePreview',
  initialState: null,
  reducers: { themePreviewChanged: (_state, action) => action.payload },
});

export const { themePreviewChanged } = themePreviewSlice.actions;

/** Returns an object with the themeId and accentColor that apply outside a preview. */
export function selectSavedThemeChoice(state) {
  return selectCanUseFeature(state, { feature: 'themes' })
    ? selectSettings(state)
    : DEFAULT_SETTINGS;
}

export const selectThemeChoice = state => state.themePreview ?? selectSavedThemeChoice(state);
