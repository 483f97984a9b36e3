import { selectGuestSigning } from './guest-signing-slice';

export const selectIsGuestSigning = state => selectGuestSigning(state).documentId !== null;
