import { useEffectEvent, useLayoutEffect } from 'react';

export default function usePageEvent(session, name, handler) {
  const handle = useEffectEvent(handler);
  useLayoutEffect(() => {
    const listener = (data) => handle(data);
    session.events.on(name, listener);
    return () => session.events.off(name, listener);
  }, [session, name]);
}
