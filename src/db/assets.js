import { HOSTED } from '../content/assets';
import { defineTable } from './table';

export const assets = defineTable('assets');

export const assetsById = (sql, accountId, ids) =>
  sql.all('SELECT * FROM assets WHERE accountId = ? AND id IN (SELECT value FROM json_each(?))', [
    accountId,
    JSON.stringify(ids),
  ]);

/** Photos that nothing on the phone needs: an uploaded one is kept for a while, so that it still shows offline. */
export const unusedAssets = (sql, { addedBefore, uploadsAddedBefore }) =>
  sql.all(
    `SELECT * FROM assets a WHERE a.createdAt < ? AND instr(a.id, ?) != 1
       AND NOT EXISTS (SELECT 1 FROM posts p JOIN post_bodies b USING (id) WHERE p.localId = a.postLocalId
                       AND (instr(b.edits, a.id) OR (a.remoteUrl IS NOT NULL AND a.createdAt >= ?)))
       AND NOT EXISTS (SELECT 1 FROM outbox o WHERE o.subject = a.id)
       AND NOT EXISTS (SELECT 1 FROM versions v WHERE v.postLocalId = a.postLocalId AND instr(v.fields, a.id))
       AND NOT EXISTS (SELECT 1 FROM templates t WHERE instr(t.lexical, a.id))`,
    [addedBefore, HOSTED, uploadsAddedBefore],
  );
