import { combineReducers } from '@reduxjs/toolkit';
import { draftHistoryReducer } from './draft-slice';
import { billingSlice } from './billing-slice';
import { documentsSlice } from './documents-slice';
import { editorSlice } from './editor-slice';
import { entitlementSlice } from './entitlement-slice';
import { guestSigningSlice } from './guest-signing-slice';
import { lockSlice } from './lock-slice';
import { myDetailsSlice } from './my-details-slice';
import { openDocumentSlice } from './open-document-slice';
import { pageAnalysisSlice } from './page-analysis-slice';
import { settingsSlice } from './settings-slice';
import { startupSlice } from './startup-slice';
import { templatesSlice } from './templates-slice';
import { themePreviewSlice } from './theme-preview-slice';

export const rootReducer = combineReducers({
  draftHistory: draftHistoryReducer,
  billing: billingSlice.reducer,
  documents: documentsSlice.reducer,
  editor: editorSlice.reducer,
  entitlement: entitlementSlice.reducer,
  guestSigning: guestSigningSlice.reducer,
  lock: lockSlice.reducer,
  myDetails: myDetailsSlice.reducer,
  openDocument: openDocumentSlice.reducer,
  pageAnalysis: pageAnalysisSlice.reducer,
  settings: settingsSlice.reducer,
  startup: startupSlice.reducer,
  templates: templatesSlice.reducer,
  themePreview: themePreviewSlice.reducer,
});
