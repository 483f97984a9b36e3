import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls onChange with 'active', 'inactive' or 'background'. */
export function useAppStateListener(onChange) {
  const handleChange = useEffectEvent(onChange);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => handleChange(appState));
    return () => subscription.remove();
  }, []);
}
