import { NativeEventEmitter, Platform } from 'react-native';

/** Returns the unsubscribe function. */
export function subscribeToEvent(nativeModule, eventName, listener) {
  // Only an iOS module counts its listeners. It drops events while it has none.
  const emitter = new NativeEventEmitter(Platform.OS === 'ios' ? nativeModule : undefined);
  const subscription = emitter.addListener(eventName, listener);
  return () => subscription.remove();
}
