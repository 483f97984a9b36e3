import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

const listeners = new Set();

// The Jest preset's AppState drops its listeners.
AppState.addEventListener.mockImplementation((_eventType, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
});

/** Moves the app to 'active', 'inactive' or 'background'. */
export function setAppState(appState) {
  return act(async () => [...listeners].forEach(listener => listener(appState)));
}
