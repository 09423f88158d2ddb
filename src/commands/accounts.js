import { accounts } from '../db/accounts';
import { listOps } from '../db/outbox';
import { countUnsent } from '../db/posts';
import { removeCredentials } from './credentials';
import { requireAccount } from './gates';

export async function switchAccount(ctx, { accountId }) {
  await requireAccount(ctx, accountId);
  await ctx.settings.update({ activeAccountId: accountId });
  ctx.engine.pullQuietly(accountId);
}

export async function styleAccount(ctx, { accountId, ...style }) {
  const account = await requireAccount(ctx, accountId, { pro: 'Choosing an emoji and accent' });
  const { emoji, accent } = { ...account, ...style };
  await ctx.db.write((tx) => accounts.update(tx, { id: accountId }, { emoji, accent }));
}

/** How many posts hold work, or a delete, that the site does not have. */
export const countUnsentWork = ({ db }, { accountId }) =>
  db.read(async (sql) => {
    const deletes = (await listOps(sql, accountId)).filter((op) => op.kind === 'delete' && op.remoteId);
    return (await countUnsent(sql, accountId)) + deletes.length;
  });

/** Deletes the account's rows, keys and files from the phone. The site is not touched. */
export async function disconnectAccount(ctx, { accountId }) {
  const account = await requireAccount(ctx, accountId);
  // Keys first: if the app is killed halfway, the account is still there to be disconnected again.
  await removeCredentials(ctx, account);
  await ctx.db.write((tx) => accounts.remove(tx, { id: accountId }));
  ctx.sites.forget(accountId);
  const paths = (await ctx.files.list()).filter((path) => path.startsWith(`${accountId}/`));
  await Promise.all(paths.map((path) => ctx.files.remove(path)));
}
