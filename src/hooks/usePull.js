import { useState } from 'react';
import { useSelector } from 'react-redux';

import { hasWholeArchive, refreshPosts } from '../commands/timeline';
import { selectSync } from '../store/syncSlice';
import useAccount from './useAccount';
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

/** How the first download stands. `isComplete` is undefined until the database has said; `failure` is why it stopped. */
export function useFirstPull(accountId, type) {
  const { data: isComplete } = useRead(hasWholeArchive, { accountId, type }, ['pulls']);
  const { account } = useAccount();
  const pullFailure = useSelector((state) => selectSync(state, accountId)[`${type}PullFailure`]);
  const failure = account?.needsReconnect ? 'Reconnect to the site to get them.' : pullFailure;
  return { isComplete, failure: isComplete === false ? failure : null };
}
