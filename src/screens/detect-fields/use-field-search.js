import omitBy from 'lodash/omitBy';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { previewPageFields } from '../../state/detected-fields';
import { selectPages } from '../../state/editor-selectors';

// Each kept field is saved with the draft, so one search adds a bounded number.
const MAX_FIELD_COUNT = 1000;

function getStatus({ isComplete, isStopped, fieldCount }) {
  if (isComplete) {
    return 'complete';
  }
  if (fieldCount >= MAX_FIELD_COUNT) {
    return 'full';
  }
  return isStopped ? 'stopped' : 'searching';
}

/**
 * Searches the open document one page at a time, always continuing from the visible page. status is
 * 'searching', 'stopped', 'full' or 'complete'. A page that fails is counted in errors and skipped.
 */
export function useFieldSearch(visiblePageId) {
  const dispatch = useDispatch();
  const pages = useSelector(selectPages);
  const [resultsByPageId, setResultsByPageId] = useState({});
  const [isStopped, setIsStopped] = useState(false);

  const results = useMemo(
    () => pages.flatMap(page => resultsByPageId[page.id] ?? []),
    [pages, resultsByPageId],
  );
  const placements = useMemo(() => results.flatMap(result => result.placements), [results]);
  const status = getStatus({
    isComplete: results.length === pages.length,
    isStopped,
    fieldCount: placements.length,
  });

  const searchNextPage = useEffectEvent(async signal => {
    const isUnsearched = ({ id }) => !resultsByPageId[id];
    const visibleIndex = Math.max(
      0,
      pages.findIndex(({ id }) => id === visiblePageId),
    );
    const page = pages.slice(visibleIndex).find(isUnsearched) ?? pages.find(isUnsearched);
    const result = await dispatch(previewPageFields(page, { signal })).then(
      pagePlacements => ({ placements: pagePlacements }),
      error => ({ placements: [], error }),
    );
    if (!signal.aborted) {
      setResultsByPageId(previous => ({ ...previous, [page.id]: result }));
    }
  });

  useEffect(() => {
    if (status !== 'searching') {
      return undefined;
    }
    const controller = new AbortController();
    searchNextPage(controller.signal);
    return () => controller.abort();
  }, [status, results]);

  function resumeSearch() {
    setResultsByPageId(previous => omitBy(previous, 'error'));
    setIsStopped(false);
  }

  return {
    status,
    placements,
    errors: results.flatMap(result => result.error ?? []),
    searchedCount: results.length,
    pageCount: pages.length,
    stopSearch: () => setIsStopped(true),
    resumeSearch,
  };
}
