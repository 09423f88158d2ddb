import { createSlice } from '@reduxjs/toolkit';

const QUIET = {
  problem: null,
  activeOpId: null,
  activePostId: null,
  progress: null,
  pulling: null,
  postPullFailure: null,
  pagePullFailure: null,
  archive: null,
};

const syncSlice = createSlice({
  name: 'sync',
  initialState: { isConnected: true, byAccount: {} },
  reducers: {
    connectionChanged(state, { payload }) {
      state.isConnected = payload;
    },
    syncReported(state, { payload: { accountId, ...changes } }) {
      state.byAccount[accountId] = { ...QUIET, ...state.byAccount[accountId], ...changes };
    },
  },
});

export const { connectionChanged, syncReported } = syncSlice.actions;

/**
 * `problem` is why the site cannot be used just now; `archive` is `{ done, total }` during a first pull;
 * `postPullFailure` and `pagePullFailure` are why the last pull of each stopped.
 */
export const selectSync = (state, accountId) => state.sync.byAccount[accountId] ?? QUIET;

export const selectIsOffline = (state, account) =>
  selectSync(state, account?.id).problem === 'unreachable' || (!state.sync.isConnected && !account?.isDemo);

export default syncSlice.reducer;
