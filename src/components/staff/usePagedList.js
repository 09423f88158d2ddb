import pLimit from 'p-limit';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useSelector } from 'react-redux';

import { SITE_PAGE_SIZE } from '../../constants/limits';
import { runCommand } from '../../hooks/useAction';
import useRead from '../../hooks/useRead';
import useScreenInFront from '../../hooks/useScreenInFront';

const FRESH = { items: [], next: null, error: null, isFetching: true, isRefreshing: false, limit: SITE_PAGE_SIZE };

/**
 * What SiteList draws, from commands that check for a staff token. `fetch(ctx, { ...args, after })` resolves with
 * `{ items, next }`. With `read`, the items come from the cache in `table`, which `fetch` fills.
 * It fetches again on coming back to the screen, where a reply or a follow may have changed the list.
 */
export default function usePagedList({ fetch, read, table, pause = 0 }, args) {
  const isConnected = useSelector((state) => state.sync.isConnected);
  const isInFront = useScreenInFront();
  const key = JSON.stringify(args);
  const [stored, setStored] = useState(FRESH);
  const state = stored.key === key ? stored : FRESH;
  const cache = useRead(read, read ? { ...args, limit: state.limit } : null, [table]);
  const { reload } = cache;
  const showing = useRef(null);

  const update = useCallback(
    (changesTo) =>
      setStored((last) => {
        const before = last.key === key ? last : FRESH;
        return { ...before, ...changesTo(before), key };
      }),
    [key],
  );

  const fetchPage = useCallback(
    (after, isRefreshing = false) => {
      const visit = showing.current;
      // In turn, so that a late page never lands behind a refresh.
      return visit?.inTurn(async () => {
        if (showing.current !== visit) return;
        visit.isPastFirstPage = Boolean(after);
        update(() => ({ isFetching: true, isRefreshing }));
        const page = await runCommand(fetch, { ...JSON.parse(key), after }).catch((error) => ({ error }));
        await reload();
        if (showing.current !== visit) return;
        update(({ items }) => ({
          error: null,
          ...page,
          items: page.items ? [...(after ? items : []), ...page.items] : items,
          isFetching: false,
          isRefreshing: false,
        }));
      });
    },
    [fetch, key, reload, update],
  );

  useEffect(() => {
    showing.current = { inTurn: pLimit(1), isPastFirstPage: false };
    return () => {
      showing.current = null;
    };
  }, [key]);

  useEffect(() => {
    // Going back to the first page unasked would lose the reader's place.
    if (!isInFront || showing.current.isPastFirstPage) return undefined;
    const timer = setTimeout(() => fetchPage(), pause);
    return () => clearTimeout(timer);
  }, [fetchPage, pause, isConnected, isInFront]);

  const listed = read ? (cache.data ?? (state.limit > SITE_PAGE_SIZE ? cache.previous : null)) : state.items;
  const items = useMemo(() => [...new Map(listed?.map((item) => [item.id, item])).values()], [listed]);

  function loadMore() {
    if (cache.isLoading || state.isFetching) return;
    if (state.next || items.length === state.limit) update(() => ({ limit: items.length + SITE_PAGE_SIZE }));
    if (state.next) fetchPage(state.next);
  }

  return {
    items,
    error: cache.error ?? state.error,
    isFetching: state.isFetching,
    isRefreshing: state.isRefreshing,
    isLoading: !items.length && (cache.isLoading || state.isFetching),
    refresh: () => fetchPage(undefined, true),
    loadMore,
  };
}
