import { useCallback, useLayoutEffect, useRef } from 'react';

/**
 * Returns a function that calls the latest callback and never changes, so that a gesture which
 * captures it is not rebuilt on each render.
 */
export function useStableCallback(callback) {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...args) => callbackRef.current?.(...args), []);
}
