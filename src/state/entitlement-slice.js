import { createSlice } from '@reduxjs/toolkit';
import {
  canUseFeature,
  countRemainingUses,
  INITIAL_ENTITLEMENT,
  recordUse,
} from '../model/entitlement';
import { writeEntitlement } from '../storage/entitlement-repository';

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: INITIAL_ENTITLEMENT,
  reducers: { entitlementChanged: (_state, action) => action.payload },
});

export const selectIsProOwned = state => state.entitlement.isProOwned;
export const selectCanUseFeature = (state, request) => canUseFeature(state.entitlement, request);
export const selectRemainingUses = (state, request) =>
  countRemainingUses(state.entitlement, request);

function updateEntitlement(update) {
  return (dispatch, getState, services) => {
    const entitlement = update(getState().entitlement);
    dispatch(entitlementSlice.actions.entitlementChanged(entitlement));
    try {
      writeEntitlement(services, entitlement);
    } catch (error) {
      // A full disk must not fail the purchase or the fill that led here. The store reports
      // ownership again at the next launch.
      if (error.code !== 'storage-full') {
        throw error;
      }
    }
  };
}

export function consumeFreeUse(request) {
  return updateEntitlement(entitlement => recordUse(entitlement, request));
}

export function setProOwned(isProOwned) {
  return updateEntitlement(entitlement => ({ ...entitlement, isProOwned }));
}
