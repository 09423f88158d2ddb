import { discoverSite } from '../api/services/siteService';
import { accounts } from '../db/accounts';
import { fieldError } from '../utils/errors';
import { parseCredentials, proveCredentials, removeCredentials, storeCredentials } from './credentials';
import { requireAccount, requireRoomForBlog } from './gates';
import { candidateAddresses, requireSafeAddress } from './siteAddress';

const UNREACHABLE = 'The site cannot be reached. Check the address and your connection.';
const NOT_GHOST = 'Something answered at that address, but it is not a Ghost site.';
const HIDDEN_ANSWER = `${NOT_GHOST} If its admin area has a different address, enter that one.`;

async function findSite(ctx, addresses) {
  const silent = new Set();
  let problem = null;
  for (const address of addresses) {
    const { origin } = new URL(address);
    if (silent.has(origin)) continue;
    try {
      const site = await discoverSite(ctx.transport, address);
      if (site) {
        requireSafeAddress(site.adminUrl);
        return site;
      }
      problem = NOT_GHOST;
    } catch (error) {
      if (!error.kind) throw error;
      if (error.kind === 'busy') problem ??= 'The site is having trouble answering. Try again in a moment.';
      else if (await ctx.isAnswerHidden?.(address)) problem ??= HIDDEN_ANSWER;
      else silent.add(origin);
    }
  }
  throw fieldError('siteUrl', problem ?? UNREACHABLE);
}

const isSameSite = (a, b) => (a.siteUuid && b.siteUuid ? a.siteUuid === b.siteUuid : a.adminUrl === b.adminUrl);

/** Checks an address and its credentials with the site, and only then saves anything. */
export async function connectSite(ctx, form) {
  await requireRoomForBlog(ctx);
  const addresses = candidateAddresses(form.siteUrl);
  const typed = parseCredentials(form);
  const site = await findSite(ctx, addresses);
  const credentials = await proveCredentials(ctx, site.adminUrl, typed);

  const id = ctx.newId();
  const refs = await storeCredentials(ctx, id, credentials);
  try {
    await ctx.db.write(async (tx) => {
      await requireRoomForBlog(ctx, tx);
      const twin = (await accounts.list(tx)).find((account) => account.adminUrl === site.adminUrl);
      if (twin) throw fieldError('siteUrl', `${twin.name} is already connected.`);
      await accounts.insert(tx, [{ id, ...site, ...refs, createdAt: ctx.clock.now() }]);
    });
  } catch (error) {
    await removeCredentials(ctx, refs);
    throw error;
  }
  await ctx.settings.update({ activeAccountId: id });
  ctx.engine.pullQuietly(id);
  return id;
}

async function replaceCredentials(ctx, account, changes) {
  await ctx.db.write((tx) => accounts.update(tx, { id: account.id }, changes));
  ctx.sites.forget(account.id);
  ctx.engine.wake({ retryNow: true });
  ctx.engine.pullQuietly(account.id);
}

/** Gives an account new credentials, or a new address, for the same site. Its posts and its outbox carry on. */
export async function reconnectSite(ctx, { accountId, ...form }) {
  const account = await requireAccount(ctx, accountId);
  const addresses = candidateAddresses(form.siteUrl);
  const typed = parseCredentials(form);
  const site = await findSite(ctx, addresses);
  if (!isSameSite(account, site)) {
    throw fieldError('siteUrl', `That is a different site. The posts here belong to ${account.siteUrl}.`);
  }
  const refs = await storeCredentials(ctx, accountId, await proveCredentials(ctx, site.adminUrl, typed));
  // The key is preferred to the token, so a refused one must not stay behind a new token.
  const keyRef = refs.keyRef ?? null;
  if (!keyRef) await removeCredentials(ctx, { keyRef: account.keyRef });
  await replaceCredentials(ctx, account, { ...site, ...refs, keyRef, needsReconnect: false });
}

export async function addStaffToken(ctx, { accountId, staffToken }) {
  const account = await requireAccount(ctx, accountId);
  if (!staffToken?.trim()) throw fieldError('staffToken', 'Enter the staff token.');
  const proved = await proveCredentials(ctx, account.adminUrl, parseCredentials({ staffToken }));
  if (!proved.staffToken) {
    throw fieldError('staffToken', "That is an integration's key. The staff token is on your own profile in Ghost.");
  }
  const refs = await storeCredentials(ctx, accountId, proved);
  await replaceCredentials(ctx, account, {
    ...refs,
    needsReconnect: Boolean(account.keyRef) && account.needsReconnect,
  });
}
