import { currentVersion } from '../content/postRecord';
import { posts } from './posts';
import { loadRecord } from './records';

// Posts with no publishing date come last in both directions.
const ORDERS = {
  updated: { key: 'localUpdatedAt', descending: true },
  newest: { key: 'coalesce(publishAt, -9e15)', descending: true },
  oldest: { key: 'coalesce(publishAt, 9e15)', descending: false },
  longest: { key: 'wordCount', descending: true },
  shortest: { key: 'wordCount', descending: false },
};

/** The posts that the statistics count: live on the site, and not on their way to being unpublished. */
export const IS_COUNTED = `siteStatus IN ('published', 'sent') AND status IN ('published', 'sent')`;

// The body's text is tested last, since it costs most. instr() has no wildcards to escape.
function conditionsOf({ accountId, type, filters = {}, words = [] }) {
  const { status, tag, hasImage, unsynced, period } = filters;
  return [
    ['accountId = ? AND type = ? AND NOT deletedPending', accountId, type],
    status === 'live' ? [IS_COUNTED] : status && ['status = ?', status],
    hasImage && ['hasImage'],
    unsynced && [`syncState != 'clean'`],
    period && ['publishAt >= ? AND publishAt < ?', period.from, period.to],
    tag && ['EXISTS (SELECT 1 FROM json_each(posts.tags) WHERE value = ?)', tag],
    words.length && [
      `EXISTS (SELECT 1 FROM post_search s WHERE s.id = posts.id ${words.map(() => 'AND instr(s.text, ?)').join(' ')})`,
      ...words,
    ],
  ].filter(Boolean);
}

const whereOf = (conditions) => conditions.map(([clause]) => clause).join(' AND ');
const paramsOf = (conditions) => conditions.flatMap(([, ...params]) => params);

/**
 * Which posts a view lists, in order, as `{ id, localId, revision, position, writes }`, where `writes` is the
 * `writeCount` of the moment. `after` is the last of an earlier page.
 */
export function listEntries(sql, view, { after, limit }) {
  const { key, descending } = ORDERS[view.sort ?? 'updated'];
  const [beyond, direction] = descending ? ['<', 'DESC'] : ['>', 'ASC'];
  const conditions = conditionsOf(view);
  if (after) {
    const clause = `${key} ${beyond}= ? AND (${key} ${beyond} ? OR id ${beyond} ?)`;
    conditions.unshift([clause, after.position, after.position, after.id]);
  }
  return sql.all(
    `SELECT id, localId, revision, ${key} AS position, total_changes() AS writes
     FROM posts LEFT JOIN post_changes USING (id)
     WHERE ${whereOf(conditions)} ORDER BY ${key} ${direction}, id ${direction} LIMIT ?`,
    [...paramsOf(conditions), limit],
  );
}

export async function countListed(sql, view) {
  const conditions = conditionsOf(view);
  return (await sql.get(`SELECT count(*) AS count FROM posts WHERE ${whereOf(conditions)}`, paramsOf(conditions)))
    .count;
}

/** Grows with every write to the database. */
export const writeCount = async (sql) => (await sql.get('SELECT total_changes() AS count')).count;

const ROW_COLUMNS = `id, localId, accountId, type, title, excerpt, thumbnail, tags, status, siteStatus, publishAt, url,
  localUpdatedAt, syncState, queued, wordCount`;

const selectAmong = async (sql, ids, source) =>
  (await sql.all(`SELECT ${source} WHERE id IN (SELECT value FROM json_each(?))`, [JSON.stringify(ids)])).map(
    posts.decode,
  );

export const rowsById = (sql, ids) => selectAmong(sql, ids, `${ROW_COLUMNS} FROM posts`);

/** The same with each post's current `lexical`. Only a post with local work, which is rare, takes a further query. */
export async function rowsWithBodies(sql, ids) {
  const rows = await selectAmong(
    sql,
    ids,
    `${ROW_COLUMNS}, base ->> 'lexical' AS lexical FROM posts JOIN post_bodies USING (id)`,
  );
  for (const row of rows) {
    if (row.syncState !== 'clean') row.lexical = currentVersion(await loadRecord(sql, row.localId)).lexical;
  }
  return rows;
}
