/** Returns whether draft may change. A document is frozen once a Sign together signer has signed. */
export function isEditAllowed(draft) {
  return !draft.signingSession?.signers.some(signer => signer.signedAt !== null);
}
