import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

export function useIsKeyboardShown(): boolean {
  const [isShown, setIsShown] = useState(false);

  useEffect(() => {
    // Only iOS sends the `will` events, which come before the keyboard moves.
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', () => setIsShown(true)),
      Keyboard.addListener('keyboardDidShow', () => setIsShown(true)),
      Keyboard.addListener('keyboardWillHide', () => setIsShown(false)),
      Keyboard.addListener('keyboardDidHide', () => setIsShown(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  return isShown;
}
