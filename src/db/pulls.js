import { defineTable } from './table';

export const pulls = defineTable('pulls', { flags: ['archiveDone'] });

export const makeSweepDue = (tx, where) => pulls.update(tx, where, { sweptAt: 0 });
