import { defineTable } from './table';

/** What the site last said of its tags, members, comments and so on. `json` is Ghost's own. */
export const resources = defineTable('resources', { json: ['json'] });

const PAST_EVERY_KEY = '\u{10ffff}';
const IN_LIST = 'accountId = ? AND kind = ? AND instr(searchText, ?)';

// Rows are replaced, never updated, so this changes whenever the item may have.
const STAMP = `rowid || ' ' || fetchedAt || ' ' || remoteId`;

/**
 * The items of one kind whose folded text holds `search`, in their order. `memory` is an object that the caller
 * keeps between calls, so that a further page reads only its own rows and the rest keep their identity.
 */
export async function listResources(sql, { accountId, kind, search = '', limit = -1 }, memory = {}) {
  const { list } = await sql.get(
    `SELECT json_group_array(stamp) AS list
     FROM (SELECT ${STAMP} AS stamp FROM resources WHERE ${IN_LIST} ORDER BY sortKey LIMIT ?)`,
    [accountId, kind, search, limit],
  );
  const items = new Map(JSON.parse(list).map((stamp) => [stamp, memory.items?.get(stamp)]));
  const unknown = [...items.keys()].filter((stamp) => !items.get(stamp)).map((stamp) => parseInt(stamp, 10));
  const rows = await sql.all(
    `SELECT ${STAMP} AS stamp, json FROM resources WHERE rowid IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(unknown)],
  );
  for (const { stamp, json } of rows) items.set(stamp, JSON.parse(json));
  memory.items = items;
  return [...items.values()];
}

/** The rows past the sort key `after`, up to and including `last`; to the end when `last` is null. */
export async function resourcesBetween(sql, { accountId, kind, search, after, last }) {
  const rows = await sql.all(
    `SELECT remoteId, fetchedAt, json FROM resources WHERE ${IN_LIST} AND sortKey > ? AND sortKey <= ?`,
    [accountId, kind, search, after, last ?? PAST_EVERY_KEY],
  );
  return rows.map(resources.decode);
}

export const removeResources = (tx, { accountId, kind }, remoteIds) =>
  tx.run('DELETE FROM resources WHERE accountId = ? AND kind = ? AND remoteId IN (SELECT value FROM json_each(?))', [
    accountId,
    kind,
    JSON.stringify(remoteIds),
  ]);
