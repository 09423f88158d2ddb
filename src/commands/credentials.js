import { createClient } from '../api/client';
import { countPosts } from '../api/services/postService';
import { readStaffUser } from '../api/services/siteService';
import { SiteError } from '../api/siteError';
import { fieldError, UserError } from '../utils/errors';
import { allFields } from './allFields';
import { visibleText } from './siteAddress';

const NAMES = { adminKey: 'Admin API key', staffToken: 'staff token' };
const CREDENTIAL = /\b[0-9a-f]{24}:[0-9a-f]{64}\b/g;
const CONTENT_KEY = /\b[0-9a-f]{26}\b/;

export const NOT_A_STAFF_TOKEN = "That is an integration's key. The staff token is under Your profile in Ghost.";

/** The `id:secret` in what was pasted, which may have a label or quotes around it, or line breaks inside. */
export function parseCredential(field, typed) {
  const text = visibleText(field, typed).toLowerCase();
  if (!text) return null;
  const found = [...new Set(text.match(CREDENTIAL) ?? text.replace(/\s/g, '').match(CREDENTIAL))];
  if (found.length === 1) return found[0];
  if (found.length) throw fieldError(field, `That is more than one ${NAMES[field]}. Paste just one.`);
  if (CONTENT_KEY.test(text) && !/[0-9a-f]{24}:/.test(text)) {
    throw fieldError(field, 'That is the Content API key, which can only read. Copy the Admin API key just below it.');
  }
  throw fieldError(field, `That is not a whole ${NAMES[field]}: it has 24 characters, a colon, then 64 more.`);
}

export async function parseCredentials(form) {
  const [adminKey, staffToken] = await allFields(
    Object.keys(NAMES).map((field) => () => parseCredential(field, form[field])),
  );
  if (adminKey || staffToken) return { adminKey, staffToken };
  throw fieldError('adminKey', 'Enter the Admin API key from Settings › Integrations in Ghost, or a staff token.');
}

const refusalOf = (field, { ghost }) =>
  ghost?.type === 'HostLimitError'
    ? "This site's plan does not allow integrations. Leave this empty and use a staff token."
    : `The site does not accept this ${NAMES[field]}. Check that it is from this site and was not regenerated.`;

/** Resolves with `{ credential, user }`, where an integration's key has no user. */
export async function proveCredential(ctx, adminUrl, field, credential, troubleField = field) {
  const client = createClient({ adminUrl, adminKey: credential, transport: ctx.transport, clock: ctx.clock });
  try {
    // The site's own details are public, so only a call that needs a key proves one.
    const [, user] = await Promise.all([countPosts(client, 'post'), readStaffUser(client)]);
    return { credential, user };
  } catch (error) {
    if (!(error instanceof SiteError)) throw error;
    throw error.kind === 'credential'
      ? fieldError(field, refusalOf(field, error))
      : fieldError(troubleField, `The ${NAMES[field]} could not be checked. ${error.message}`);
  }
}

/** Proves each credential and sorts them by what they turn out to be, whichever field they were typed in. */
export async function proveCredentials(ctx, adminUrl, credentials) {
  const given = Object.keys(NAMES).filter((field) => credentials[field]);
  const proved = await allFields(
    given.map((field) => () => proveCredential(ctx, adminUrl, field, credentials[field], 'siteUrl')),
  );
  const staff = proved.findLast(({ user }) => user);
  if (!staff && proved.length > 1) throw fieldError('staffToken', NOT_A_STAFF_TOKEN);
  return {
    adminKey: proved.find(({ user }) => !user)?.credential ?? null,
    staffToken: staff?.credential ?? null,
    staffUser: staff?.user ?? null,
  };
}

export const credentialRefs = (accountId) => ({
  keyRef: `site.${accountId}.key`,
  staffTokenRef: `site.${accountId}.staff`,
});

/** Puts credentials in the keychain, and gives the account columns that refer to them. */
export async function storeCredentials({ keychain }, accountId, { adminKey, staffToken, staffUser }) {
  const { keyRef, staffTokenRef } = credentialRefs(accountId);
  try {
    if (adminKey) await keychain.set(keyRef, adminKey);
    if (staffToken) await keychain.set(staffTokenRef, staffToken);
  } catch {
    throw new UserError("The phone's keychain would not store the key. Unlock the phone and try again.");
  }
  return { ...(adminKey && { keyRef }), ...(staffToken && { staffTokenRef, staffUser }) };
}

export const removeCredentials = ({ keychain }, { keyRef, staffTokenRef }) =>
  Promise.all([keyRef, staffTokenRef].filter(Boolean).map((ref) => keychain.remove(ref)));
