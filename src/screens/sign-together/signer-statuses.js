/** The icon and the tone of each result of getSignerStatus. */
export const SIGNER_STATUSES = {
  signed: { icon: 'check-circle', tone: 'success' },
  declined: { icon: 'close-circle-outline', tone: 'danger' },
  waiting: { icon: 'circle-outline', tone: 'info' },
};
