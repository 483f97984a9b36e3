import noop from 'lodash/noop';
import { NativeModules } from 'react-native';
import { wrapNativeError } from './native-error';
import { subscribeToEvent } from './native-events';

const { BillingModule } = NativeModules;

// Both native modules reject with the service's own codes.
function rethrowBillingError(cause) {
  throw wrapNativeError(cause.code, cause);
}

export function createBilling(productId) {
  const isOwned = () => BillingModule.isOwned(productId).catch(rethrowBillingError);
  return {
    getProduct: async () => ({
      localizedPrice: await BillingModule.getPrice(productId).catch(rethrowBillingError),
    }),
    buy: () => BillingModule.buyProduct(productId).catch(rethrowBillingError),
    restore: () => BillingModule.restorePurchase(productId).catch(rethrowBillingError),
    isOwned,
    // A failed query says nothing about ownership, so listener is not called.
    subscribe: listener =>
      subscribeToEvent(BillingModule, 'purchasesChanged', () => isOwned().then(listener, noop)),
  };
}
