import { accounts } from '../db/accounts';
import { fieldError, UserError } from '../utils/errors';
import { switchAccount } from './accounts';
import { allFields } from './allFields';
import {
  credentialRefs,
  NOT_A_STAFF_TOKEN,
  parseCredential,
  parseCredentials,
  proveCredential,
  proveCredentials,
  removeCredentials,
  storeCredentials,
} from './credentials';
import { findSite } from './findSite';
import { requireAccount, requireRoomForBlog } from './gates';
import { locateSite } from './siteAddress';

const NO_STAFF = { staffTokenRef: null, staffUser: null };

async function readForm(ctx, form) {
  const [location, typed] = await allFields([() => locateSite(form.siteUrl), () => parseCredentials(form)]);
  return { site: await findSite(ctx, location), typed };
}

const sharesAddress = (a, b) => a.adminUrl === b.adminUrl || a.siteUrl === b.siteUrl;

// A site keeps its uuid when it moves, and gets a new one when it is installed afresh at the same address.
const isSameSite = (a, b) => (a.siteUuid && b.siteUuid ? a.siteUuid === b.siteUuid : sharesAddress(a, b));

async function requireNoTwin(sql, site, accountId) {
  const others = (await accounts.list(sql)).filter(({ id, isDemo }) => id !== accountId && !isDemo);
  const twin = others.find((account) => sharesAddress(account, site));
  if (twin) throw fieldError('siteUrl', `${twin.name} is already connected.`);
}

async function requireBlog(ctx, accountId) {
  const account = await requireAccount(ctx, accountId);
  if (account.isDemo) throw new UserError('The demo is not connected to a site, so it takes no keys.');
  return account;
}

/** Checks an address and its credentials with the site, and only then saves anything. */
export async function connectSite(ctx, form) {
  await requireRoomForBlog(ctx);
  const { site, typed } = await readForm(ctx, form);
  await requireNoTwin(ctx.db, site);
  const credentials = await proveCredentials(ctx, site.adminUrl, typed);

  const id = ctx.newId();
  try {
    const refs = await storeCredentials(ctx, id, credentials);
    await ctx.db.write(async (tx) => {
      await requireRoomForBlog(ctx, tx);
      await requireNoTwin(tx, site);
      await accounts.insert(tx, [{ id, ...site, ...refs, createdAt: ctx.clock.now() }]);
    });
  } catch (error) {
    await removeCredentials(ctx, credentialRefs(id)).catch(ctx.reportError);
    throw error;
  }
  await switchAccount(ctx, { accountId: id });
  return id;
}

/** Saves an account's new references, drops the credentials that they no longer name, and carries on sending. */
async function applyCredentials(ctx, account, changes) {
  const isConnected = await ctx.db.write((tx) => accounts.update(tx, { id: account.id }, changes));
  const kept = isConnected ? { ...account, ...changes } : {};
  const unused = Object.entries(credentialRefs(account.id)).filter(([column]) => !kept[column]);
  await removeCredentials(ctx, Object.fromEntries(unused));
  ctx.sites.forget(account.id);
  ctx.engine.wake({ retryNow: true });
  ctx.engine.pullQuietly(account.id);
}

/** Gives an account new credentials, or a new address, for the same site. Its posts and its outbox carry on. */
export async function reconnectSite(ctx, { accountId, ...form }) {
  const account = await requireBlog(ctx, accountId);
  const { site, typed } = await readForm(ctx, form);
  if (!isSameSite(account, site)) {
    throw fieldError(
      'siteUrl',
      `That is not the site that the posts of ${account.name} came from. To use it, add it as a blog of its own.`,
    );
  }
  await requireNoTwin(ctx.db, site, accountId);
  const refs = await storeCredentials(ctx, accountId, await proveCredentials(ctx, site.adminUrl, typed));
  // A browser forgets the token along with the key. It is also not carried to a new address unproved.
  const keepsToken =
    account.staffTokenRef && site.adminUrl === account.adminUrl && (await ctx.keychain.get(account.staffTokenRef));
  // The key is preferred to the token, so a refused one must not stay behind a new token.
  const dropped = { keyRef: null, ...(!keepsToken && NO_STAFF) };
  await applyCredentials(ctx, account, { ...site, ...dropped, ...refs, needsReconnect: false });
}

export async function addStaffToken(ctx, { accountId, staffToken: typed }) {
  const account = await requireBlog(ctx, accountId);
  const staffToken = parseCredential('staffToken', typed);
  if (!staffToken) throw fieldError('staffToken', 'Enter the staff token from Your profile in Ghost.');
  const { user } = await proveCredential(ctx, account.adminUrl, 'staffToken', staffToken);
  if (!user) throw fieldError('staffToken', NOT_A_STAFF_TOKEN);
  const refs = await storeCredentials(ctx, accountId, { staffToken, staffUser: user });
  const needsReconnect = Boolean(account.keyRef) && account.needsReconnect;
  await applyCredentials(ctx, account, { ...refs, needsReconnect });
}

export async function removeStaffToken(ctx, { accountId }) {
  const account = await requireBlog(ctx, accountId);
  if (!account.keyRef) throw new UserError('This blog has no Admin API key, so it needs its staff token.');
  await applyCredentials(ctx, account, NO_STAFF);
}
