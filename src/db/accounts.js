import { defineTable } from './table';

export const accounts = defineTable('accounts', {
  json: ['staffUser'],
  flags: ['isDemo', 'needsReconnect', 'socialConfirmed'],
});
