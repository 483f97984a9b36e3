import { DOCUMENTS, TEMPLATES } from '../storage/document-paths';
import { loadSummaries } from '../storage/item-summaries';
import { prepareStorage } from '../storage/prepare-storage';
import { documentsLoaded } from './documents-slice';
import { loadMyDetails } from './my-details-slice';
import { startupFailed, startupStarted, startupSucceeded } from './startup-slice';
import { templatesLoaded } from './templates-slice';

/** Loads the state from storage. It can be dispatched again after a failure. */
export function startApp() {
  return async (dispatch, getState, services) => {
    dispatch(startupStarted());
    try {
      await prepareStorage(services);
      dispatch(documentsLoaded(await loadSummaries(services, DOCUMENTS)));
      dispatch(templatesLoaded(await loadSummaries(services, TEMPLATES)));
      await dispatch(loadMyDetails());
      dispatch(startupSucceeded());
    } catch (error) {
      dispatch(startupFailed(error.code ?? 'unknown'));
    }
  };
}
