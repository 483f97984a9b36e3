import { AppError } from '../../src/services/app-error';

const SLOW_STORE_DELAY_MS = 4000;

export function createBilling(outcomes) {
  const listeners = new Set();

  async function contactStore() {
    if (outcomes.store === 'slow') {
      await new Promise(resolve => setTimeout(resolve, SLOW_STORE_DELAY_MS));
    }
    if (outcomes.store === 'offline' || outcomes.store === 'unavailable') {
      throw new AppError(`billing-${outcomes.store}`, `the store is ${outcomes.store}`);
    }
  }

  async function isOwned() {
    await contactStore();
    return outcomes.storeAccount === 'owns Pro';
  }

  return {
    async getProduct() {
      await contactStore();
      return { localizedPrice: '$9.99' };
    },
    async buy() {
      await contactStore();
      if (outcomes.store === 'refused') {
        throw new AppError('billing-refused', 'the store refused the purchase');
      }
      if (outcomes.store === 'cancelled' || outcomes.store === 'pending') {
        return outcomes.store;
      }
      outcomes.storeAccount = 'owns Pro';
      return 'purchased';
    },
    restore: isOwned,
    isOwned,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Stand-in only: the store approves a pending purchase, or refunds one. */
    changeOwnership(isProOwned) {
      outcomes.storeAccount = isProOwned ? 'owns Pro' : 'free';
      listeners.forEach(listener => listener(isProOwned));
    },
  };
}
