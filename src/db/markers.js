import { defineTable } from './table';

/** Every client uuid that a create ever carried, kept so that a late create is recognised as ours. */
export const markers = defineTable('markers');
