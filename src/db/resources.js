import { defineTable } from './table';

/** What the site last said of its tags, members, comments and so on. `json` is Ghost's own. */
export const resources = defineTable('resources', { json: ['json'] });

const IN_LIST = 'accountId = ? AND kind = ? AND instr(searchText, ?)';

/** The items of one kind whose folded text holds `search`, in their order. */
export async function listResources(sql, { accountId, kind, search = '', limit = -1 }) {
  const rows = await sql.all(`SELECT json FROM resources WHERE ${IN_LIST} ORDER BY sortKey LIMIT ?`, [
    accountId,
    kind,
    search,
    limit,
  ]);
  return rows.map((row) => JSON.parse(row.json));
}

/** The rows past the sort key `after`, up to and including `last`; to the end when `last` is null. */
export async function resourcesBetween(sql, { accountId, kind, search, after, last }) {
  const rows = await sql.all(
    `SELECT remoteId, fetchedAt, json FROM resources WHERE ${IN_LIST} AND sortKey > ? AND sortKey <= coalesce(?, sortKey)`,
    [accountId, kind, search, after, last],
  );
  return rows.map(resources.decode);
}

export const removeResources = (tx, { accountId, kind }, remoteIds) =>
  tx.run('DELETE FROM resources WHERE accountId = ? AND kind = ? AND remoteId IN (SELECT value FROM json_each(?))', [
    accountId,
    kind,
    JSON.stringify(remoteIds),
  ]);
