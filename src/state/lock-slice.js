import { createSlice } from '@reduxjs/toolkit';

const UNLOCKED = { isLocked: false, needsAuthentication: false };
const LOCKED = { isLocked: true, needsAuthentication: true };
// Content is hidden from the moment the app leaves, so none shows before the time away is known.
const COVERED = { isLocked: true, needsAuthentication: false };

export const lockSlice = createSlice({
  name: 'lock',
  initialState: UNLOCKED,
  reducers: {
    appCovered: () => COVERED,
    appLocked: () => LOCKED,
    appUnlocked: () => UNLOCKED,
  },
});

export const { appCovered, appLocked, appUnlocked } = lockSlice.actions;

export const selectLock = state => state.lock;

export function getLockAtLaunch(settings) {
  return settings.isAppLockEnabled ? LOCKED : UNLOCKED;
}
