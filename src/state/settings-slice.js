import { createSlice } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS, writeSettings } from '../storage/settings-repository';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: { settingsChanged: (_state, action) => action.payload },
});

export const selectSettings = state => state.settings;

/** Applies changes for this launch and stores them. Throws 'storage-full' if they are not stored. */
export function updateSettings(changes) {
  return (dispatch, getState, services) => {
    const settings = { ...selectSettings(getState()), ...changes };
    dispatch(settingsSlice.actions.settingsChanged(settings));
    writeSettings(services, settings);
  };
}
