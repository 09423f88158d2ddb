import { IS_COUNTED } from './timeline';

const OWN_POSTS = `accountId = ? AND posts.type = 'post' AND NOT deletedPending`;

/** `[publishAt, words, minutes, id]` for each counted post. One value crosses the bridge, not thousands of rows. */
export async function countedPosts(sql, accountId) {
  const { list } = await sql.get(
    `SELECT json_group_array(json_array(publishAt, wordCount, readingMinutes, id)) AS list
     FROM posts WHERE ${OWN_POSTS} AND ${IS_COUNTED} AND publishAt IS NOT NULL`,
    [accountId],
  );
  return JSON.parse(list);
}

/** Ghost's internal tags, which start with #, are left out. */
export const topTags = (sql, accountId, period) =>
  sql.all(
    `SELECT tag.value AS name, count(DISTINCT posts.id) AS count FROM posts, json_each(posts.tags) tag
     WHERE ${OWN_POSTS} AND ${IS_COUNTED} AND publishAt >= ? AND publishAt < ? AND substr(tag.value, 1, 1) != '#'
     GROUP BY tag.value ORDER BY count DESC, name LIMIT 8`,
    [accountId, period?.from ?? -9e15, period?.to ?? 9e15],
  );

export const uncountedPosts = (sql, accountId) =>
  sql.get(
    `SELECT count(*) FILTER (WHERE status = 'draft') AS drafts,
            count(*) FILTER (WHERE status = 'scheduled') AS scheduled,
            count(*) FILTER (WHERE status IN ('published', 'sent')) AS waiting
     FROM posts WHERE ${OWN_POSTS} AND NOT coalesce(${IS_COUNTED}, 0)`,
    [accountId],
  );
