import { defineTable } from './table';

/** Shares that have arrived and are not in a post yet. */
export const shares = defineTable('shares', { json: ['payload'] });
