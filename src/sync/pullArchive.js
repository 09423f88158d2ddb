import { quoted } from '../api/filter';
import { listPosts } from '../api/services/postService';
import { SITE_PAGE_SIZE } from '../constants/limits';
import { countOnSite } from '../db/posts';
import { makeSweepDue, pulls } from '../db/pulls';
import { storePulled } from './storePulled';

// Each failure in a row halves this, since pages that share a slow line would all time out together.
const PAGES_AT_ONCE = 6;
// Fetching runs ahead of storing by this many pages at most, which bounds memory.
const PAGES_AHEAD = 4;
// Ghost answers together the requests that reach it together, and would then sit idle for a round trip.
const REQUEST_GAP_MS = 100;

/**
 * Fetches the archive from the highest id down, several pages at once, storing each while others are on their way.
 * It starts without waiting for `screenful`, which resolves with `{ total, isEverything }` and is stored first.
 * `archiveBefore` follows the unbroken run of stored pages, so a pull that is cut resumes from there.
 */
export async function pullArchive(ctx, { account, client }, state, { screenful, report, failures }) {
  const { type, archiveBefore } = state;
  const where = { accountId: account.id, type };
  let failure;
  const fail = (error) => void (failure ??= error);

  let anchor = { page: 0, id: archiveBefore };
  let lastPage = Infinity;
  const endAt = (page) => (lastPage = Math.min(lastPage, page));
  const opened = screenful.then(({ total, isEverything }) => {
    endAt(isEverything ? 0 : Math.ceil(total / SITE_PAGE_SIZE));
    return total;
  }, fail);

  // Pages that disagree on the archive's size have shifted, and a post may have fallen between two of them.
  const sizes = new Set();

  /** A site takes longer the more rows it has to skip, so each page is counted from the furthest one that has arrived. */
  async function fetchPage(page) {
    const from = anchor;
    const filter = from.id ? `id:<${quoted(from.id)}` : undefined;
    const { items, pages, total } = await listPosts(client, type, { order: 'id desc', filter, page: page - from.page });
    sizes.add(from.page * SITE_PAGE_SIZE + total);
    if (items.length && page > anchor.page) anchor = { page, id: items.at(-1).id };
    endAt(from.page + pages);
    return items;
  }

  const lowestIds = [];
  let unbroken = 0;
  let done = archiveBefore ? await countOnSite(ctx.db, account.id, type) : 0;

  let hasStoreFailed = false;

  async function checkpoint(tx, page, items, total) {
    // A page whose commit failed has been counted all the same.
    if (hasStoreFailed) return;
    lowestIds[page - 1] = items.at(-1)?.id ?? null;
    while (lowestIds[unbroken]) unbroken += 1;
    if (unbroken) await pulls.update(tx, where, { archiveBefore: lowestIds[unbroken - 1] });
    if (sizes.size > 1) await makeSweepDue(tx, where);
    done = Math.min(total, done + items.length);
    report({ done, total });
  }

  const store = (page, items, total) =>
    storePulled(ctx, account, type, items, (tx) => checkpoint(tx, page, items, total)).catch((error) => {
      hasStoreFailed = true;
      fail(error);
    });

  const stores = [];
  let nextTurn = Promise.resolve();
  let nextPage = 1;

  async function takePages() {
    while (!failure && nextPage <= lastPage) {
      const page = nextPage++;
      await (nextTurn = nextTurn.then(() => page > lastPage || ctx.clock.sleep(REQUEST_GAP_MS)));
      if (failure || page > lastPage) return;
      const items = await fetchPage(page);
      const total = await opened;
      await stores.at(-PAGES_AHEAD);
      if (total === undefined) return;
      stores.push(store(page, items, total));
    }
  }

  const lanes = Math.max(1, Math.floor(PAGES_AT_ONCE / 2 ** failures));
  await Promise.all(Array.from({ length: lanes }, () => takePages().catch(fail)));
  await Promise.all([opened, ...stores]);
  if (failure) throw failure;
}
