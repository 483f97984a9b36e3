import { useNavigation } from '@react-navigation/native';
import { useStore } from 'react-redux';
import { selectCanUseFeature } from '../state/entitlement-slice';

/**
 * Returns checkProGate(request), with request as in model/entitlement.js. It returns whether the
 * feature may be used now, and opens the Pro screen if not.
 */
export function useProGate() {
  const store = useStore();
  const navigation = useNavigation();
  return function checkProGate(request) {
    const isAllowed = selectCanUseFeature(store.getState(), request);
    if (!isAllowed) {
      navigation.navigate('Pro', { feature: request.feature });
    }
    return isAllowed;
  };
}
