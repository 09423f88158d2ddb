import { createSlice } from '@reduxjs/toolkit';

const WHOLE_TIMELINE = { accountId: null, search: '', filters: {}, sort: 'updated' };

// A view belongs to one account: any other starts from the whole timeline.
const viewOf = (state, accountId) => (state.accountId === accountId ? state : WHOLE_TIMELINE);

const timelineSlice = createSlice({
  name: 'timeline',
  initialState: WHOLE_TIMELINE,
  reducers: {
    /** Takes `{ accountId }` with any of `search`, `filters` and `sort`. */
    viewChanged: (state, { payload }) => ({ ...viewOf(state, payload.accountId), ...payload }),
    accountShown: (state, { payload: accountId }) => viewOf(state, accountId),
  },
});

export const { viewChanged, accountShown } = timelineSlice.actions;

export const selectView = (state, accountId) => viewOf(state.timeline, accountId);

export default timelineSlice.reducer;
