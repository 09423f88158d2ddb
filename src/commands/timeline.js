import { tagsInUse } from '../db/posts';
import { pulls } from '../db/pulls';
import { countListed, listEntries, rowsById, rowsWithBodies, writeCount } from '../db/timeline';
import { requireAccount } from './gates';
import { searchWords, withMatch } from './timelineMatches';

// A view is `{ accountId, type, search, sort, filters: { status, tag, hasImage, unsynced, period: { from, to } } }`.

const withWords = ({ search, ...view }) => ({ ...view, words: searchWords(search) });
const stampOf = ({ localId, revision }) => `${localId}:${revision}`;

async function readRows(sql, entries, words) {
  if (!entries.length) return new Map();
  const ids = entries.map(({ id }) => id);
  const rows = words.length
    ? (await rowsWithBodies(sql, ids)).map((row) => withMatch(row, words))
    : await rowsById(sql, ids);
  return new Map(rows.map((row) => [row.id, row]));
}

/**
 * The query behind one list: `(ctx, { view, limit })` gives `{ view, rows, hasMore }`. It remembers its last answer, so a
 * further page reads only that page, and a write reads only the rows that it changed; the rest keep their identity.
 * A call that another has overtaken while it waited its turn reads nothing.
 */
export function createListReader() {
  let last = { entries: [], rows: new Map() };
  let calls = 0;

  async function read(sql, view, limit) {
    const viewKey = JSON.stringify(view);
    const wordsKey = view.words.join(' ');
    const isUnchanged = viewKey === last.viewKey && (await writeCount(sql)) === last.entries[0]?.writes;
    const kept = isUnchanged ? last.entries.slice(0, limit) : [];
    const found = await listEntries(sql, view, { after: kept.at(-1), limit: limit - kept.length + 1 });
    const entries = [...kept, ...found].slice(0, limit);

    const known = wordsKey === last.wordsKey ? last.rows : new Map();
    const unknown = entries.filter((entry) => !known.has(stampOf(entry)));
    const fresh = await readRows(sql, unknown, view.words);
    const rows = new Map(entries.map((entry) => [stampOf(entry), fresh.get(entry.id) ?? known.get(stampOf(entry))]));
    last = { viewKey, wordsKey, entries, rows };
    return { rows: [...rows.values()], hasMore: kept.length + found.length > limit };
  }

  return (ctx, { view, limit }) => {
    const call = ++calls;
    return ctx.db.read(async (sql) => (call === calls ? { view, ...(await read(sql, withWords(view), limit)) } : null));
  };
}

export const countPosts = (ctx, view) => countListed(ctx.db, withWords(view));

export const readTags = (ctx, { accountId }) => tagsInUse(ctx.db, accountId);

/** Whether everything that the site had has reached the phone at least once. */
export const hasWholeArchive = async (ctx, { accountId, type }) =>
  Boolean((await pulls.find(ctx.db, { accountId, type }))?.archiveDone);

export async function refreshPosts(ctx, { accountId, type }) {
  await requireAccount(ctx, accountId);
  ctx.engine.wake({ retryNow: true });
  await ctx.engine.pull(accountId, type);
}
