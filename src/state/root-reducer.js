import { combineReducers } from '@reduxjs/toolkit';
import { draftHistoryReducer } from './draft-slice';
import { entitlementSlice } from './entitlement-slice';
import { settingsSlice } from './settings-slice';

export const rootReducer = combineReducers({
  draftHistory: draftHistoryReducer,
  entitlement: entitlementSlice.reducer,
  settings: settingsSlice.reducer,
});
