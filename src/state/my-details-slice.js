import { createSlice } from '@reduxjs/toolkit';
import { EMPTY_DETAILS } from '../model/my-details';
import { readMyDetails, writeMyDetails } from '../storage/my-details-repository';

export const myDetailsSlice = createSlice({
  name: 'myDetails',
  initialState: EMPTY_DETAILS,
  reducers: { myDetailsChanged: (_state, action) => action.payload },
});
const { myDetailsChanged } = myDetailsSlice.actions;

export const selectMyDetails = state => state.myDetails;

export function loadMyDetails() {
  return async (dispatch, _getState, services) => {
    dispatch(myDetailsChanged(await readMyDetails(services)));
  };
}

/** changes holds clean values, as the schema in model/my-details-schema.js returns them. */
export function saveMyDetails(changes) {
  return async (dispatch, getState, services) => {
    const details = { ...selectMyDetails(getState()), ...changes };
    await writeMyDetails(services, details);
    dispatch(myDetailsChanged(details));
  };
}
