import { quoted } from '../api/filter';
import { inParallel, pageNumbers } from '../api/services/collectionService';
import { listPosts } from '../api/services/postService';
import { SITE_PAGE_SIZE } from '../constants/limits';
import { countOnSite } from '../db/posts';
import { pulls } from '../db/pulls';
import { storePulled } from './storePulled';

// Fetching runs ahead of storing by this many pages at most, which bounds memory.
const PAGES_AHEAD = 4;
// Ghost answers together the requests that reach it together, and would then sit idle for a round trip.
const REQUEST_GAP_MS = 150;

/**
 * Fetches the archive from the highest id down, several pages at once, storing each while others are on their way.
 * `archiveBefore` follows the unbroken run of stored pages, so a pull that is cut resumes from there.
 */
export async function pullArchive(ctx, { account, client }, state, total, report) {
  const { type, archiveBefore } = state;
  const where = { accountId: account.id, type };
  let anchor = { page: 0, id: archiveBefore };
  let done = archiveBefore ? await countOnSite(ctx.db, account.id, type) : 0;

  /** A site takes longer the more rows it has to skip, so each page is counted from the furthest one that has arrived. */
  async function fetchPage(page) {
    const from = anchor;
    const filter = from.id ? `id:<${quoted(from.id)}` : undefined;
    const fetched = await listPosts(client, type, { order: 'id desc', filter, page: page - from.page });
    if (fetched.items.length && page > anchor.page) anchor = { page, id: fetched.items.at(-1).id };
    return fetched;
  }

  const lowestIds = [];
  const stores = [];
  let unbroken = 0;

  async function checkpoint(tx, page, items) {
    lowestIds[page - 1] = items.at(-1)?.id ?? null;
    while (lowestIds[unbroken]) unbroken += 1;
    if (unbroken) await pulls.update(tx, where, { archiveBefore: lowestIds[unbroken - 1] });
    done = Math.min(total, done + items.length);
    report({ done, total });
  }

  let nextStart = Promise.resolve();
  function awaitTurn() {
    const start = nextStart;
    nextStart = start.then(() => ctx.clock.sleep(REQUEST_GAP_MS));
    return start;
  }

  let storeFailure;
  async function take(page) {
    await awaitTurn();
    const { items, pages } = await fetchPage(page);
    await stores.at(-PAGES_AHEAD);
    if (storeFailure) throw storeFailure;
    const stored = storePulled(ctx, account, type, items, (tx) => !storeFailure && checkpoint(tx, page, items));
    stores.push(stored.catch((error) => (storeFailure = error)));
    return pages;
  }

  // On resuming, only the site knows how many pages are left.
  const [from, to] = archiveBefore ? [2, await take(1)] : [1, Math.ceil(total / SITE_PAGE_SIZE)];
  await inParallel(pageNumbers(from, to), take).finally(() => Promise.all(stores));
  if (storeFailure) throw storeFailure;
}
