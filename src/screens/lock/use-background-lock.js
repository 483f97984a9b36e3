import { useEffect, useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useAppStateListener } from '../../components/use-app-state-listener';
import { useServices } from '../../services/services-context';
import { appCovered, appLocked, appUnlocked, selectLock } from '../../state/lock-slice';
import { selectSettings } from '../../state/settings-slice';

const LOCK_TIMEOUT_MS = 60_000;

/** Covers the app in the background, and locks it on return if it was away for the timeout. */
export function useBackgroundLock() {
  const dispatch = useDispatch();
  const { monotonicClock, privacyOverlay } = useServices();
  const { isAppLockEnabled } = useSelector(selectSettings);
  const { needsAuthentication } = useSelector(selectLock);
  // A promise of the clock reading: iOS can suspend JavaScript before the reading arrives.
  const backgroundStartRef = useRef(null);
  const transitionCountRef = useRef(0);

  useEffect(() => {
    privacyOverlay.setEnabled(isAppLockEnabled);
  }, [privacyOverlay, isAppLockEnabled]);

  function coverApp() {
    backgroundStartRef.current ??= monotonicClock.getElapsedMs();
    dispatch(appCovered());
  }

  async function resolveCover() {
    const transitionCount = transitionCountRef.current;
    const [startMs, endMs] = await Promise.all([
      backgroundStartRef.current,
      monotonicClock.getElapsedMs(),
    ]);
    const hasLeftAgain = transitionCount !== transitionCountRef.current;
    if (!hasLeftAgain) {
      backgroundStartRef.current = null;
      dispatch(endMs - startMs >= LOCK_TIMEOUT_MS ? appLocked() : appUnlocked());
    }
  }

  useAppStateListener(appState => {
    transitionCountRef.current += 1;
    if (appState === 'background' && isAppLockEnabled && !needsAuthentication) {
      coverApp();
    } else if (appState === 'active' && backgroundStartRef.current !== null) {
      resolveCover();
    }
  });
}
