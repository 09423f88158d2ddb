import {
  changeFollowing,
  readFeed,
  readFollowing,
  readReplies,
  readThread,
  searchPeople,
} from '../api/services/socialService';
import { socialItems } from '../db/socialItems';
import { UserError } from '../utils/errors';
import { oneLine } from '../utils/text';
import { requireAccount, requireStaff } from './gates';
import { requireSocial } from './socialAccess';

const LISTS = { feed: readFeed, replies: readReplies };
const MOST_EMPTY_PAGES = 10;
const SHORTEST_SEARCH = 2;
const LONGEST_SEARCH = 500;

/** `list` is feed or replies. Needs no network. */
export async function readSocialList(ctx, { accountId, list }) {
  await requireStaff(ctx, accountId);
  return socialItems.list(ctx.db, { accountId, list });
}

/** Caches the page that follows `after`. The first page replaces the list, so deleted notes leave the phone. */
export async function fetchSocialList(ctx, { accountId, list, after }) {
  const request = await requireSocial(ctx, accountId);
  let page = await LISTS[list](request, after);
  // A page of notifications may be all likes and follows.
  for (let pages = 1; !page.items.length && page.next && pages < MOST_EMPTY_PAGES; pages += 1) {
    page = await LISTS[list](request, page.next);
  }
  const rows = page.items.map((item) => ({ ...item, accountId, list }));
  await ctx.db.write(async (tx) => {
    await requireAccount(ctx, accountId, {}, tx);
    if (!after) await socialItems.remove(tx, { accountId, list });
    await socialItems.insert(tx, rows, 'IGNORE');
  });
  return { next: page.next };
}

export async function fetchThread(ctx, { accountId, id, after }) {
  const request = await requireSocial(ctx, accountId);
  if (!/^https?:\/\//.test(id)) throw new UserError('That link does not lead to a note.');
  return readThread(request, id, after);
}

/** The accounts that match `search`, or without one those that the site follows. */
export async function fetchPeople(ctx, { accountId, search = '', after }) {
  const request = await requireSocial(ctx, accountId);
  const typed = oneLine(search);
  if (!typed) return readFollowing(request, after);
  if (typed.length > LONGEST_SEARCH) throw new UserError('That is too long for a name, a handle or an address.');
  if (typed.length < SHORTEST_SEARCH) return { items: [], next: null };
  // People often leave out a handle's first @, and without it the service does not ask the other server.
  return searchPeople(request, /^[^\s@/]+@[^\s@/]+$/.test(typed) ? `@${typed}` : typed);
}

export async function setFollowing(ctx, { accountId, handle, follow }) {
  const request = await requireSocial(ctx, accountId, { write: true });
  await changeFollowing(request, handle, follow).catch((error) => {
    if (error.reason !== 'refused' || !follow) throw error;
    throw new UserError(`${handle} cannot be followed. It is blocked, or it is this site's own account.`);
  });
}
