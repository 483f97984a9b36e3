import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { analyzeAllPages } from '../../state/page-analysis';

/** Looks for printed signature lines on every page. Returns `{ isSearching, progress }`. */
export function useLineSearch() {
  const dispatch = useDispatch();
  const [isSearching, setIsSearching] = useState(true);
  const [progress, setProgress] = useState(null);

  useEffect(() => {
    const controller = new AbortController();
    const analysis = dispatch(
      analyzeAllPages({ signal: controller.signal, onProgress: setProgress }),
    );
    // However the analysis ends, the lines found so far can be signed.
    Promise.allSettled([analysis]).then(() => setIsSearching(false));
    return () => controller.abort();
  }, [dispatch]);

  return { isSearching, progress };
}

/** Returns the text that reports a search that has found lineCount lines. */
export function describeLineSearch(t, { isSearching, progress }, lineCount) {
  if (isSearching) {
    return progress
      ? t('signatures.lines.searchingPage', progress)
      : t('signatures.lines.searching');
  }
  return lineCount === 0
    ? t('signatures.lines.none')
    : t('signatures.lines.found', { count: lineCount });
}
