import { createContext, useContext } from 'react';

export const ViewportContext = createContext(null);

/**
 * For the children of a DocumentViewport. Returns the result of useCamera with `bounds`,
 * `framesByPageId`, `mountedFrames`, `currentPageIndex` and `revealRect({ pageId, rect, scaleRange })`.
 */
export function useViewport() {
  return useContext(ViewportContext);
}

export function useMountedPageIds() {
  return useViewport().mountedFrames.map(frame => frame.page.id);
}
