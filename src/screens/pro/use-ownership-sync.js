import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useAppStateListener } from '../../components/use-app-state-listener';
import { useServices } from '../../services/services-context';
import { refreshOwnership } from '../../state/billing-slice';
import { setProOwned } from '../../state/entitlement-slice';

/** Follows purchases and refunds that happen outside the Pro screen. */
export function useOwnershipSync() {
  const dispatch = useDispatch();
  const { billing } = useServices();

  useEffect(() => {
    dispatch(refreshOwnership());
    return billing.subscribe(isOwned => dispatch(setProOwned(isOwned)));
  }, [billing, dispatch]);

  useAppStateListener(appState => {
    if (appState === 'active') {
      dispatch(refreshOwnership());
    }
  });
}
