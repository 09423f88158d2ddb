import { useState } from 'react';
import { useSelector } from 'react-redux';

import { hasWholeArchive, refreshPosts } from '../commands/timeline';
import { selectSync } from '../store/syncSlice';
import useAction from './useAction';
import useRead from './useRead';

/** A refresh that tells of its failure. */
export function useRefresh(accountId, type) {
  const { attempt, isBusy } = useAction();
  const [isPulledDown, setIsPulledDown] = useState(false);
  const refresh = () => attempt(refreshPosts, { accountId, type });

  async function pullDown() {
    setIsPulledDown(true);
    await refresh();
    setIsPulledDown(false);
  }

  return { refresh, isRefreshing: isBusy, pullDown, isPulledDown };
}

/** How far the first download has come. `isComplete` is undefined until the database has said. */
export function useFirstPull(accountId, type) {
  const { data: isComplete } = useRead(hasWholeArchive, { accountId, type }, ['pulls']);
  const isPulling = useSelector((state) => selectSync(state, accountId).pulling === type);
  return { isComplete, isRunning: isPulling && isComplete === false };
}
