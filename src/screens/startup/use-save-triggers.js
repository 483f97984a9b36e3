import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useAppStateListener } from '../../components/use-app-state-listener';
import { saveOpenDraft } from '../../state/autosave';
import { selectOpenDocument } from '../../state/open-document-slice';

const RETRY_INTERVAL_MS = 5000;

/** Saves when the app leaves or enters the foreground, and retries for as long as saving fails. */
export function useSaveTriggers() {
  const dispatch = useDispatch();
  const hasSaveFailed = useSelector(state => selectOpenDocument(state).saveErrorCode !== null);

  useAppStateListener(() => dispatch(saveOpenDraft()));

  useEffect(() => {
    if (!hasSaveFailed) {
      return undefined;
    }
    const timer = setInterval(() => dispatch(saveOpenDraft()), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, hasSaveFailed]);
}
