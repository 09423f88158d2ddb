import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

// Moves the screen reader to the new layer's title.
export default function useModalFocus(titleRef) {
  useEffect(() => {
    if (titleRef.current) AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
  }, [titleRef]);
}
