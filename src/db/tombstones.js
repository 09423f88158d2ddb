import { defineTable } from './table';

/** Posts known to be deleted, so that a listing that was already on its way cannot bring them back. */
export const tombstones = defineTable('tombstones');

export async function deletedAmong(sql, accountId, remoteIds) {
  const rows = await sql.all(
    'SELECT remoteId FROM tombstones WHERE accountId = ? AND remoteId IN (SELECT value FROM json_each(?))',
    [accountId, JSON.stringify(remoteIds)],
  );
  return new Set(rows.map((row) => row.remoteId));
}
