import { defineTable } from './table';

/** One light row a post, for lists. It is derived from the post's record: write it through records.js only. */
export const posts = defineTable('posts', { json: ['tags'], flags: ['hasImage', 'queued', 'deletedPending'] });

const SITE_COLUMNS = 'localId, remoteId, remoteUpdatedAt, siteStatus, tags';

export async function postsByRemoteId(sql, accountId, remoteIds) {
  const rows = await sql.all(
    `SELECT ${SITE_COLUMNS} FROM posts WHERE accountId = ? AND remoteId IN (SELECT value FROM json_each(?))`,
    [accountId, JSON.stringify(remoteIds)],
  );
  return new Map(rows.map((row) => [row.remoteId, posts.decode(row)]));
}

const ON_SITE = 'FROM posts WHERE accountId = ? AND type = ? AND remoteId IS NOT NULL';

export const postsOnSite = async (sql, accountId, type) =>
  (await sql.all(`SELECT ${SITE_COLUMNS} ${ON_SITE}`, [accountId, type])).map(posts.decode);

export const countOnSite = async (sql, accountId, type) =>
  (await sql.get(`SELECT count(*) AS count ${ON_SITE}`, [accountId, type])).count;

export const countUnsent = async (sql, accountId) =>
  (await sql.get(`SELECT count(*) AS count FROM posts WHERE accountId = ? AND syncState != 'clean'`, [accountId]))
    .count;

export const postsWithNotice = (sql, accountId) =>
  sql.all(
    'SELECT localId, title, excerpt, notice FROM posts WHERE accountId = ? AND notice IS NOT NULL AND NOT deletedPending',
    [accountId],
  );

export const postsWithIncoming = (sql) =>
  sql.all('SELECT localId FROM post_bodies b CROSS JOIN posts USING (id) WHERE b.incoming IS NOT NULL');

/** The tags that the account's posts carry, most used first. */
export const tagsInUse = (sql, accountId) =>
  sql.all(
    `SELECT tag.value AS name, count(*) AS count FROM posts, json_each(posts.tags) tag
     WHERE accountId = ? AND NOT deletedPending GROUP BY tag.value ORDER BY count DESC, name`,
    [accountId],
  );

const SHOWN = `FROM posts WHERE accountId = ? AND type = 'post' AND NOT deletedPending`;

export const recentDrafts = (sql, accountId, limit) =>
  sql.all(
    `SELECT localId, title, excerpt, localUpdatedAt ${SHOWN} AND status = 'draft' ORDER BY localUpdatedAt DESC LIMIT ?`,
    [accountId, limit],
  );

export const countPostsAndWaiting = (sql, accountId) =>
  sql.get(`SELECT count(*) AS total, coalesce(sum(queued), 0) AS waiting ${SHOWN}`, [accountId]);
