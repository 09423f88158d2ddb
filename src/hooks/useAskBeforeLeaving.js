import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import useAskBeforeClosing from './useAskBeforeClosing';

/** Leaving the screen while `isDirty` asks first. The function returned leaves without asking. */
export default function useAskBeforeLeaving(isDirty) {
  const navigation = useNavigation();
  const isReleased = useRef(false);
  const heldAction = useRef(null);
  const askThen = useAskBeforeClosing(true, () => navigation.dispatch(heldAction.current));

  usePreventRemove(isDirty, ({ data }) => {
    heldAction.current = data.action;
    if (isReleased.current) navigation.dispatch(data.action);
    else askThen();
  });

  return () => {
    isReleased.current = true;
    // A slow reply can come after the writer has left, and must not close another screen.
    if (navigation.isFocused() && navigation.canGoBack()) navigation.goBack();
  };
}
