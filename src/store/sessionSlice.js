import { createSelector, createSlice } from '@reduxjs/toolkit';

import { accessOf } from '../commands/gates';
import { showingAccount } from '../db/accounts';

const sessionSlice = createSlice({
  name: 'session',
  initialState: { phase: 'starting', failure: null, accounts: [], settings: {}, entitlement: null },
  reducers: {
    sessionChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
});

export const { sessionChanged } = sessionSlice.actions;

export const selectAccounts = (state) => state.session.accounts;
export const selectSettings = (state) => state.session.settings;
export const selectEntitlement = (state) => state.session.entitlement;

export const selectAccount = ({ session }) => showingAccount(session.accounts, session.settings);

/** What the gates will say, so that screens can offer Upgrade beforehand. The commands still decide. */
export const selectAccess = createSelector([selectAccount, selectAccounts, selectEntitlement], (...inputs) => ({
  ...accessOf(...inputs),
  isStaff: Boolean(inputs[0]?.staffTokenRef),
}));

export default sessionSlice.reducer;
