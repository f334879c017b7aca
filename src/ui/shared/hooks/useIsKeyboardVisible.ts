import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

// On iOS, KeyboardAvoidingView moves on the "will" events. Android sends only the "did" events.
const SHOW_EVENTS = ['keyboardWillShow', 'keyboardDidShow'] as const;
const HIDE_EVENTS = ['keyboardWillHide', 'keyboardDidHide'] as const;

export function useIsKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(() => Keyboard.isVisible());

  useEffect(() => {
    const subscriptions = [
      ...SHOW_EVENTS.map(event => Keyboard.addListener(event, () => setIsVisible(true))),
      ...HIDE_EVENTS.map(event => Keyboard.addListener(event, () => setIsVisible(false))),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  return isVisible;
}
