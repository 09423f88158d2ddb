import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

// Android's Back button.
export default function useDismissRequest(active, onDismiss) {
  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    if (!active) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dismiss();
      return true;
    });
    return () => subscription.remove();
  }, [active]);
}
