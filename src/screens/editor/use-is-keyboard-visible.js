import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

// Only iOS announces the keyboard before it moves.
const KEYBOARD_EVENT_PREFIX = Platform.OS === 'ios' ? 'keyboardWill' : 'keyboardDid';

export function useIsKeyboardVisible() {
  const [isVisible, setIsVisible] = useState(Keyboard.isVisible());
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(`${KEYBOARD_EVENT_PREFIX}Show`, () => setIsVisible(true)),
      Keyboard.addListener(`${KEYBOARD_EVENT_PREFIX}Hide`, () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return isVisible;
}
