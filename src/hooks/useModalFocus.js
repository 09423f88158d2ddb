import { useEffect, useState } from 'react';
import { AccessibilityInfo, Keyboard, TextInput } from 'react-native';

// Puts away the keyboard of the screen underneath, and moves the screen reader to the new layer's title.
export default function useModalFocus(titleRef) {
  const [fieldUnderneath] = useState(() => TextInput.State.currentlyFocusedInput());
  useEffect(() => {
    if (fieldUnderneath && fieldUnderneath === TextInput.State.currentlyFocusedInput()) Keyboard.dismiss();
    if (titleRef.current) AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
  }, [fieldUnderneath, titleRef]);
}
