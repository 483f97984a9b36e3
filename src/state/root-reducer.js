import { combineReducers } from '@reduxjs/toolkit';
import { draftHistoryReducer } from './draft-slice';
import { editorSlice } from './editor-slice';
import { entitlementSlice } from './entitlement-slice';
import { guestSigningSlice } from './guest-signing-slice';
import { pageAnalysisSlice } from './page-analysis-slice';
import { settingsSlice } from './settings-slice';

export const rootReducer = combineReducers({
  draftHistory: draftHistoryReducer,
  editor: editorSlice.reducer,
  entitlement: entitlementSlice.reducer,
  guestSigning: guestSigningSlice.reducer,
  pageAnalysis: pageAnalysisSlice.reducer,
  settings: settingsSlice.reducer,
});
