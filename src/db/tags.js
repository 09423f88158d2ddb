import { tagsInUse } from './posts';

const listedTags = (sql, accountId) =>
  sql.all(`SELECT json_extract(json, '$.name') AS name FROM resources WHERE accountId = ? AND kind = 'tags'`, [
    accountId,
  ]);

export const knownTags = async (sql, accountId) => [
  ...(await tagsInUse(sql, accountId)),
  ...(await listedTags(sql, accountId)),
];
