import { accounts } from '../db/accounts';
import { listOps } from '../db/outbox';
import { countUnsent } from '../db/posts';
import { accents } from '../styles/colors';
import { fieldError } from '../utils/errors';
import { removeCredentials } from './credentials';
import { requireAccount, requireRoomForBlog } from './gates';

// A flag, a keycap, or pictures with their skin tones and joiners.
const ONE_EMOJI =
  /^(?:\p{Regional_Indicator}{2}|[#*\d]\ufe0f?\u20e3|\p{Extended_Pictographic}(?:\p{Emoji_Modifier}|\ufe0f|[\u{e0020}-\u{e007f}]|\u200d\p{Extended_Pictographic})*)$/u;

/** Lets a screen meet the limit before it asks for an address and a key. */
export const checkRoomForBlog = (ctx) => requireRoomForBlog(ctx);

export async function switchAccount(ctx, { accountId }) {
  await requireAccount(ctx, accountId);
  await ctx.settings.update({ activeAccountId: accountId });
  ctx.engine.pullQuietly(accountId);
}

export const checkStyling = (ctx, { accountId }) =>
  requireAccount(ctx, accountId, { pro: 'Choosing an emoji and accent' });

export async function styleAccount(ctx, { accountId, ...style }) {
  const account = await checkStyling(ctx, { accountId });
  const { emoji: typed, accent } = { ...account, ...style };
  const emoji = typed?.trim() || null;
  if (emoji && !ONE_EMOJI.test(emoji)) throw fieldError('emoji', 'Enter one emoji, or leave this empty.');
  if (accent && !Object.hasOwn(accents, accent)) throw fieldError('accent', 'Choose one of the accents.');
  await ctx.db.write((tx) => accounts.update(tx, { id: accountId }, { emoji, accent }));
}

/** How many posts hold work, or a delete, that the site does not have. */
export const countUnsentWork = ({ db }, { accountId }) =>
  db.read(async (sql) => {
    const deletes = (await listOps(sql, accountId)).filter((op) => op.kind === 'delete' && op.remoteId);
    return (await countUnsent(sql, accountId)) + deletes.length;
  });

/** Deletes the account's keys, files and rows from the phone. The site is not touched. */
export async function disconnectAccount(ctx, { accountId }) {
  const account = await requireAccount(ctx, accountId);
  // The row goes last: if the app is killed halfway, the account is still there to be disconnected again.
  await removeCredentials(ctx, account);
  ctx.sites.forget(accountId);
  const paths = (await ctx.files.list()).filter((path) => path.startsWith(`${accountId}/`));
  await Promise.all(paths.map((path) => ctx.files.remove(path)));
  await ctx.db.write((tx) => accounts.remove(tx, { id: accountId }));

  const left = await accounts.list(ctx.db);
  if (left.some(({ id }) => id === ctx.settings.get().activeAccountId)) return;
  const next = left.find(({ isDemo }) => !isDemo) ?? left[0];
  await (next ? switchAccount(ctx, { accountId: next.id }) : ctx.settings.update({ activeAccountId: null }));
}
