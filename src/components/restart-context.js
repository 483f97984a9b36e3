import { createContext, useContext } from 'react';

export const RestartContext = createContext(null);

/** Returns restartApp(), which drops everything in memory and starts again from stored data. */
export function useRestartApp() {
  return useContext(RestartContext);
}
