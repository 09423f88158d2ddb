import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useEffect, useRef, useState } from 'react';

import { events, getRuntime } from '../runtime';

/**
 * Runs `query(ctx, args)`, and again when `args` (plain data) or one of `tables` changes. Null `args` runs nothing.
 * Changes that come during a run make one more run, and a hidden screen waits until it is shown.
 * While new `args` load, `data` is undefined and `previous` is the last result.
 */
export default function useRead(query, args, tables = []) {
  const navigation = useContext(NavigationContext);
  const key = JSON.stringify(args);
  const watched = tables.join();
  const [result, setResult] = useState({});
  const rerun = useRef(null);

  useEffect(() => {
    if (key === 'null') return undefined;
    let isCurrent = true;
    let isStale = false;
    let running = null;

    async function readUntilFresh() {
      while (isStale && isCurrent) {
        isStale = false;
        try {
          const data = await query(await getRuntime(), JSON.parse(key));
          if (isCurrent) setResult({ key, data });
        } catch (error) {
          if (isCurrent) setResult((last) => ({ key, data: last.key === key ? last.data : undefined, error }));
        }
      }
      running = null;
    }

    function read() {
      isStale = true;
      running ??= readUntilFresh();
      return running;
    }

    function onChange(changed) {
      if (!watched.split(',').some((table) => changed.includes(table))) return;
      if (navigation?.isFocused() === false) isStale = true;
      else read();
    }

    rerun.current = read;
    read();
    events.on('db', onChange);
    const stopWatchingFocus = navigation?.addListener('focus', () => isStale && read());
    return () => {
      isCurrent = false;
      events.off('db', onChange);
      stopWatchingFocus?.();
    };
  }, [query, key, watched, navigation]);

  const reload = useCallback(() => rerun.current?.(), []);
  const { data, error } = result.key === key ? result : {};
  return { data, error, previous: result.data, isLoading: key !== 'null' && result.key !== key, reload };
}
