import { FREE_ACCOUNTS, PRO_ACCOUNTS } from '../constants/limits';
import { accounts } from '../db/accounts';
import { UserError } from '../utils/errors';

export const readOnlyNotice = (what = 'This blog') => `${what} is read-only without Pro.`;

const upgradeError = (message) => new UserError(message, { code: 'upgrade' });

/**
 * The one rule behind every gate. `allAccounts` is in the order connected.
 * The demo has every Pro feature and counts for nothing outside itself.
 */
export function accessOf(account, allAccounts, entitlement) {
  const hasPro = Boolean(entitlement?.active);
  const blogs = allAccounts.filter((each) => !each.isDemo);
  return {
    hasPro,
    isPro: hasPro || Boolean(account?.isDemo),
    isLocked: !hasPro && blogs.slice(FREE_ACCOUNTS).some((each) => each.id === account?.id),
    canAddBlog: blogs.length < (hasPro ? PRO_ACCOUNTS : FREE_ACCOUNTS),
  };
}

/**
 * Resolves with the account if it may be used so. `pro` names the Pro feature being used; `write` is any change.
 * `sql` is for a caller inside a transaction.
 */
export async function requireAccount(ctx, accountId, { pro, write } = {}, sql = ctx.db) {
  const all = await accounts.list(sql);
  const account = all.find((each) => each.id === accountId);
  if (!account) throw new UserError('That blog is no longer connected.');
  const { isPro, isLocked } = accessOf(account, all, await ctx.billing.getEntitlement());
  if (write && isLocked) throw upgradeError(readOnlyNotice(account.name));
  if (pro && !isPro) throw upgradeError(`${pro} needs Pro.`);
  return account;
}

/** `requireAccount`, and then the account's connection: `{ account, client, transport }`. */
export const requireSite = async (ctx, accountId, needs) => ctx.sites.of(await requireAccount(ctx, accountId, needs));

/** `requireAccount`, for an account that has a staff token. */
export async function requireStaff(ctx, accountId, needs) {
  const account = await requireAccount(ctx, accountId, needs);
  if (!account.staffTokenRef)
    throw new UserError('This needs a staff token. Add one in Settings.', { code: 'unavailable' });
  return account;
}

export const requireStaffSite = async (ctx, accountId, needs) =>
  ctx.sites.of(await requireStaff(ctx, accountId, needs));

export async function requireDemo(ctx, accountId) {
  if (!(await requireAccount(ctx, accountId)).isDemo) throw new UserError('That works only in the demo.');
}

export const requireWritablePost = (ctx, { accountId, type }, sql, pro) =>
  requireAccount(ctx, accountId, { write: true, pro: type === 'page' ? 'Editing pages' : pro }, sql);

export async function requireRoomForBlog(ctx, sql = ctx.db) {
  const { hasPro, canAddBlog } = accessOf(null, await accounts.list(sql), await ctx.billing.getEntitlement());
  if (canAddBlog) return;
  throw hasPro
    ? new UserError(`Pro allows up to ${PRO_ACCOUNTS} blogs. Disconnect one to add another.`)
    : upgradeError('Connecting a second blog needs Pro.');
}
