import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useSelector } from 'react-redux';

import { fetchList, readList } from '../commands/manage/lists';
import { SITE_PAGE_SIZE } from '../constants/limits';
import { runCommand } from './useAction';
import useRead from './useRead';

const TYPING_PAUSE = 300;
const FRESH = { limit: SITE_PAGE_SIZE, isFetching: true, isRefreshing: false, next: null, total: null, error: null };

/**
 * A site's list (see commands/manage/lists.js for `source`, which must keep its identity): the cache at once, then
 * what the site says. A null `accountId` reads nothing. `error` is the last fetch's, and the items stay beside it.
 */
export default function useSiteList(source, { accountId, search = '' }) {
  const isConnected = useSelector((state) => state.sync.isConnected);
  const siteSearch = source.sortKeyOf ? '' : search.trim();
  const key = JSON.stringify([accountId, source.kind, siteSearch]);
  const [progress, setProgress] = useState(FRESH);
  const { limit, next, ...status } = progress.key === key ? progress : FRESH;
  const latestFetch = useRef(null);

  const [memory] = useState({});
  const query = useCallback((ctx, args) => readList(ctx, { ...args, source, memory }), [source, memory]);
  const args = accountId ? { accountId, kind: source.kind, search, limit } : null;
  const cache = useRead(query, args, [source.local?.table ?? 'resources']);
  const { reload } = cache;

  const update = useCallback(
    (changes) => setProgress((last) => ({ ...(last.key === key ? last : FRESH), key, ...changes })),
    [key],
  );

  const fetchPage = useCallback(
    async (after, changes) => {
      const thisFetch = (latestFetch.current = {});
      update({ isFetching: true, ...changes });
      const outcome = await runCommand(fetchList, { accountId, source, search: siteSearch, after }).then(
        (page) => ({ next: page.next, error: null, ...(!after && { total: page.total }) }),
        (error) => ({ error }),
      );
      await reload();
      if (latestFetch.current === thisFetch) update({ ...outcome, isFetching: false, isRefreshing: false });
    },
    [accountId, source, siteSearch, reload, update],
  );

  useEffect(() => {
    if (!accountId) return undefined;
    const timer = setTimeout(() => fetchPage(), siteSearch ? TYPING_PAUSE : 0);
    return () => {
      clearTimeout(timer);
      latestFetch.current = null;
    };
  }, [accountId, fetchPage, siteSearch, isConnected]);

  const items = useMemo(() => cache.data ?? cache.previous ?? [], [cache.data, cache.previous]);

  function loadMore() {
    if (cache.isLoading || status.isFetching) return;
    if (next) fetchPage(next, { limit: Math.min(limit, items.length) + SITE_PAGE_SIZE });
    else if (items.length === limit) update({ limit: limit + SITE_PAGE_SIZE });
  }

  return {
    ...status,
    items,
    error: cache.error ?? status.error,
    isLoading: !items.length && (cache.isLoading || status.isFetching),
    refresh: () => fetchPage(undefined, { isRefreshing: true, limit: SITE_PAGE_SIZE }),
    loadMore,
  };
}
