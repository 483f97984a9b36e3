// The store's requests live here rather than in the Pro screen, so they go on after it closes.
import { createSlice } from '@reduxjs/toolkit';
import { selectIsProOwned, setProOwned } from './entitlement-slice';

export const billingSlice = createSlice({
  name: 'billing',
  // activeRequest is 'buy' or 'restore'. outcome is how the last one ended, or its error code.
  initialState: {
    priceStatus: 'loading',
    localizedPrice: null,
    activeRequest: null,
    outcome: null,
  },
  reducers: { billingChanged: (state, action) => ({ ...state, ...action.payload }) },
});
const { billingChanged } = billingSlice.actions;

export const selectBilling = state => state.billing;

export function loadPrice() {
  return async (dispatch, getState, { billing }) => {
    const isPending = selectBilling(getState()).outcome === 'pending';
    dispatch(billingChanged({ priceStatus: 'loading', outcome: isPending ? 'pending' : null }));
    try {
      const { localizedPrice } = await billing.getProduct();
      dispatch(billingChanged({ priceStatus: 'ready', localizedPrice }));
    } catch (error) {
      dispatch(billingChanged({ priceStatus: 'unavailable', outcome: error.code ?? 'unknown' }));
    }
  };
}

function runStoreRequest(activeRequest, sendRequest) {
  return async (dispatch, _getState, { billing }) => {
    dispatch(billingChanged({ activeRequest, outcome: null }));
    const outcome = await sendRequest(billing).catch(error => error.code ?? 'unknown');
    if (outcome === 'purchased' || outcome === 'restored') {
      dispatch(setProOwned(true));
    }
    dispatch(billingChanged({ activeRequest: null, outcome }));
    return outcome;
  };
}

export function buyPro() {
  return runStoreRequest('buy', billing => billing.buy());
}

export function restorePro() {
  return runStoreRequest('restore', async billing =>
    (await billing.restore()) ? 'restored' : 'nothing-to-restore',
  );
}

/** Updates the cached ownership flag. The flag stays as it is when the store cannot be reached. */
export function refreshOwnership() {
  return async (dispatch, getState, { billing }) => {
    const wasOwned = selectIsProOwned(getState());
    const isOwned = await billing.isOwned().catch(() => wasOwned);
    // Comparing with wasOwned keeps a stale answer from undoing a purchase made in the meantime.
    if (isOwned !== wasOwned) {
      dispatch(setProOwned(isOwned));
    }
  };
}
