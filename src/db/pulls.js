import { defineTable } from './table';

export const pulls = defineTable('pulls', { flags: ['archiveDone'] });
