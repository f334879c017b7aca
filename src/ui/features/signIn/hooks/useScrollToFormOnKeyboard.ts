import { useEffect, useRef, useState } from 'react';
import { Keyboard, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { spacing } from '@ui/shared/theme';

/** Scrolls the view that receives `onFormLayout` to the top when the keyboard opens. */
export function useScrollToFormOnKeyboard() {
  const scrollRef = useRef<ScrollView>(null);
  const [formOffset, setFormOffset] = useState(0);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollRef.current?.scrollTo({ y: formOffset - spacing.xxl }),
    );
    return () => subscription.remove();
  }, [formOffset]);

  return { scrollRef, onFormLayout: (event: LayoutChangeEvent) => setFormOffset(event.nativeEvent.layout.y) };
}
