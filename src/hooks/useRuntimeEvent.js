import { useEffect, useEffectEvent } from 'react';

import { events } from '../runtime';

export default function useRuntimeEvent(name, handler) {
  const onEvent = useEffectEvent(handler);
  useEffect(() => {
    const listener = (payload) => onEvent(payload);
    events.on(name, listener);
    return () => events.off(name, listener);
  }, [name]);
}
