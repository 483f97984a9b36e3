import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { readEntitlement } from '../storage/entitlement-repository';
import { readSettings } from '../storage/settings-repository';
import { rootReducer } from './root-reducer';

/** Creates the store. Thunks and listeners receive services as their extra argument. */
export function createStore(services) {
  return configureStore({
    reducer: rootReducer,
    preloadedState: { settings: readSettings(services), entitlement: readEntitlement(services) },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks walk the whole undo history on every action, which stalls typing.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(createListenerMiddleware({ extra: services }).middleware),
  });
}
