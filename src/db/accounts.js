import { defineTable } from './table';

export const accounts = defineTable('accounts', {
  json: ['staffUser'],
  flags: ['isDemo', 'needsReconnect', 'socialConfirmed'],
});

export const showingAccount = (all, { activeAccountId }) =>
  all.find(({ id }) => id === activeAccountId) ?? all[0] ?? null;
