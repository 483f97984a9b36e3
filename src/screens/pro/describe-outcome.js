import { describeError } from '../../i18n/describe-error';

/** Returns the `{ tone, title, message }` for a store request's outcome, or null for silence. */
export function describeOutcome(t, outcome) {
  switch (outcome) {
    case null:
    case 'cancelled':
      return null;
    case 'purchased':
    case 'restored':
      return { tone: 'success', title: t('pro.owned.title'), message: t('pro.owned.message') };
    case 'pending':
      return { tone: 'info', title: t('pro.pending.title'), message: t('pro.pending.message') };
    case 'nothing-to-restore':
      return {
        tone: 'info',
        title: t('pro.nothingToRestore.title'),
        message: t('pro.nothingToRestore.message'),
      };
    default:
      return { tone: 'warning', ...describeError(t, { code: outcome }) };
  }
}
