// Guest mode: the app shows only documentId, and only signerId may change its draft.
import { createSlice } from '@reduxjs/toolkit';
import { INITIAL_GUEST_SIGNING } from '../storage/guest-signing-repository';

export const guestSigningSlice = createSlice({
  name: 'guestSigning',
  initialState: INITIAL_GUEST_SIGNING,
  reducers: {
    guestDocumentChanged: (_state, action) => ({ documentId: action.payload, signerId: null }),
    activeSignerChanged: (state, action) => ({ ...state, signerId: action.payload }),
  },
});

export const { guestDocumentChanged, activeSignerChanged } = guestSigningSlice.actions;

export const selectGuestSigning = state => state.guestSigning;
