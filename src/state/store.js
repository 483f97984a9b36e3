import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { readEntitlement } from '../storage/entitlement-repository';
import { readGuestSigning } from '../storage/guest-signing-repository';
import { readSettings } from '../storage/settings-repository';
import { getLockAtLaunch } from './lock-slice';
import { rootReducer } from './root-reducer';

/** Creates the store. Thunks and listeners receive services as their extra argument. */
export function createStore(services) {
  const settings = readSettings(services);
  return configureStore({
    reducer: rootReducer,
    preloadedState: {
      settings,
      lock: getLockAtLaunch(settings),
      guestSigning: readGuestSigning(services),
      entitlement: readEntitlement(services),
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks walk the whole undo history on every action, which stalls typing.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(createListenerMiddleware({ extra: services }).middleware),
  });
}
