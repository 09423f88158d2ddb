import { UserError } from '../utils/errors';
import { requireAccount } from './gates';
import { messageFor } from './manage/refusals';

/** The site or the role lacks a feature, so trying again will not help until something is changed in Ghost. */
export const unavailable = (message) => new UserError(message, { code: 'unavailable' });

/** `requireAccount`, for an account that has a staff token. */
export async function requireStaff(ctx, accountId, needs) {
  const account = await requireAccount(ctx, accountId, needs);
  if (!account.staffTokenRef) throw unavailable('This needs a staff token. Add one in Settings.');
  return account;
}

export const requireStaffSite = async (ctx, accountId, needs) =>
  ctx.sites.of(await requireStaff(ctx, accountId, needs));

/** For `.catch`: rethrows a refused role with `whoMay`, and a route that the site lacks as `missing`. */
export const explainLack =
  ({ whoMay, missing }) =>
  (error) => {
    if (error.kind === 'forbidden') throw unavailable(messageFor({ whoMay }, error));
    throw error.kind === 'notFound' && missing ? unavailable(missing) : error;
  };
