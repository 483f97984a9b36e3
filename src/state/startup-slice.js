import { createSlice } from '@reduxjs/toolkit';

const LOADING_STATE = { status: 'loading', errorCode: null };

export const startupSlice = createSlice({
  name: 'startup',
  initialState: LOADING_STATE,
  reducers: {
    startupStarted: () => LOADING_STATE,
    startupSucceeded: () => ({ status: 'ready', errorCode: null }),
    startupFailed: (_state, { payload: errorCode }) => ({ status: 'failed', errorCode }),
  },
});

export const { startupStarted, startupSucceeded, startupFailed } = startupSlice.actions;

export const selectStartup = state => state.startup;
