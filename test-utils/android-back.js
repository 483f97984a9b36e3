import { act } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

/** Returns pressBack(). Call it before rendering, and call jest.restoreAllMocks after the test. */
export function simulateAndroidBack() {
  const handlers = new Set();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  return () => act(async () => [...handlers].reverse().some(handler => handler()));
}
