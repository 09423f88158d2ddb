import { filterDate } from '../api/filter';
import { countPosts, listPosts } from '../api/services/postService';
import { DAY } from '../constants/timing';
import { countOnSite } from '../db/posts';
import { pulls } from '../db/pulls';
import { tombstones } from '../db/tombstones';
import { pullArchive } from './pullArchive';
import { storePulled } from './storePulled';
import { sweep } from './sweep';

const FIRST_SCREENFUL = 25;
const NEWEST_FIRST = 'updated_at desc,id desc';

/** An imported post may be dated far ahead; taking that as "seen up to" would hide every real change. */
const newestDateOf = (items, now) => items.find((item) => Date.parse(item.updatedAt) < now + DAY)?.updatedAt;

async function pullScreenful(ctx, site, state, report) {
  const { items, total } = await listPosts(site.client, state.type, { order: NEWEST_FIRST, limit: FIRST_SCREENFUL });
  const now = ctx.clock.now();
  const changedSince = state.changedSince ?? newestDateOf(items, now) ?? new Date(0).toISOString();
  const started = { ...state, changedSince, sweptAt: state.sweptAt ?? now };
  report({ done: items.length, total });
  await storePulled(ctx, site.account, state.type, items, (tx) => pulls.insert(tx, [started], 'REPLACE'));
  return { total, isEverything: total <= items.length };
}

async function pullEverything(ctx, site, state, { report, failures }) {
  const { accountId, type } = state;
  const screenful = pullScreenful(ctx, site, state, report);
  await pullArchive(ctx, site, state, { screenful, report, failures });
  await ctx.db.write((tx) => pulls.update(tx, { accountId, type }, { archiveDone: true }));
  report(null);
  return pulls.find(ctx.db, { accountId, type });
}

async function pullChanges(ctx, { account, client }, { accountId, type, changedSince }) {
  const params = { filter: `updated_at:>=${filterDate(changedSince)}`, order: NEWEST_FIRST };
  let newest;
  for (let page = 1; ; page += 1) {
    const { items, pages } = await listPosts(client, type, { ...params, page });
    newest ??= newestDateOf(items, ctx.clock.now());
    const news = await storePulled(ctx, account, type, items);
    // A bulk import puts thousands of posts in the one second that has already been seen.
    if (page >= pages || !items.length || (!news && items.at(-1).updatedAt === changedSince)) break;
  }
  if (newest && newest !== changedSince) {
    await ctx.db.write((tx) => pulls.update(tx, { accountId, type }, { changedSince: newest }));
  }
}

/**
 * Brings an account's posts, or its pages, up to date. With nothing new it costs two requests.
 * `run` is `{ report, failures }`: where progress goes, and how many pulls in a row have failed.
 */
export async function pull(ctx, site, type, run) {
  const where = { accountId: site.account.id, type };
  // They guard against listings already on their way, and pulls of one account never overlap.
  await ctx.db.write((tx) => tombstones.remove(tx, { accountId: where.accountId }));
  let state = (await pulls.find(ctx.db, where)) ?? where;
  if (!state.archiveDone) state = await pullEverything(ctx, site, state, run);
  // The blog was disconnected meanwhile.
  if (!state) return;

  const [total] = await Promise.all([countPosts(site.client, type), pullChanges(ctx, site, state)]);
  const now = ctx.clock.now();
  const isDaily = Math.abs(now - state.sweptAt) >= DAY;
  if (isDaily || total !== (await countOnSite(ctx.db, where.accountId, type))) {
    await sweep(ctx, site, type, { withTags: isDaily });
    if (isDaily) await ctx.db.write((tx) => pulls.update(tx, where, { sweptAt: now }));
  }
}
