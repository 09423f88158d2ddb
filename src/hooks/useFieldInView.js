import { useEffect } from 'react';
import { Keyboard, TextInput } from 'react-native';

/** A tall sheet shrinks as the keyboard opens, and iOS then leaves the focused field wherever it falls. */
export default function useFieldInView(isActive, scroller, content) {
  useEffect(() => {
    if (!isActive) return undefined;
    // The content starts below the sheet's title, which leaves that much room for the field's label.
    const scrollTo = (_left, top) => scroller.current?.scrollTo({ y: top });
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, scrollTo, () => {}),
    );
    return () => subscription.remove();
  }, [isActive, scroller, content]);
}
