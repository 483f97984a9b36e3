import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';

/** For screens where a rightward drag draws or moves something, which iOS would take for Back. */
export function useSwipeBackDisabled() {
  const navigation = useNavigation();
  useLayoutEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);
}
