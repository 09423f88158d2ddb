import { useEffect, useEffectEvent } from 'react';

// The Escape key. It is captured, because a text field keeps key events to itself.
export default function useDismissRequest(active, onDismiss) {
  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    if (!active) return undefined;
    const onKeyDown = (event) => event.key === 'Escape' && !event.isComposing && dismiss();
    document.addEventListener('keydown', onKeyDown, true);
    return () => document.removeEventListener('keydown', onKeyDown, true);
  }, [active]);
}
