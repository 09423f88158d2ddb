import { createClient } from '../api/client';
import { countPosts } from '../api/services/postService';
import { readStaffUser } from '../api/services/siteService';
import { fieldError } from '../utils/errors';
import { withoutStrays } from './siteAddress';

const NAMES = { adminKey: 'Admin API key', staffToken: 'staff token' };

function parse(field, typed) {
  const text = withoutStrays(typed)
    .toLowerCase()
    .replace(/^["'“‘]|["'”’]$/g, '');
  if (!text) return null;
  if (/^[0-9a-f]{24}:[0-9a-f]{64}$/.test(text)) return text;
  if (/^[0-9a-f]{26}$/.test(text)) {
    throw fieldError(field, 'That is the Content API key, which can only read. Copy the Admin API key just below it.');
  }
  throw fieldError(field, `That is not a whole ${NAMES[field]}: it has 24 characters, a colon, then 64 more.`);
}

export function parseCredentials({ adminKey, staffToken }) {
  const parsed = { adminKey: parse('adminKey', adminKey), staffToken: parse('staffToken', staffToken) };
  if (!parsed.adminKey && !parsed.staffToken)
    throw fieldError('adminKey', 'Enter the Admin API key, or a staff token.');
  return parsed;
}

async function prove(ctx, adminUrl, field, credential) {
  const client = createClient({ adminUrl, adminKey: credential, transport: ctx.transport, clock: ctx.clock });
  try {
    // The site's own details are public, so only a call that needs a key proves one.
    await countPosts(client, 'post');
    return { credential, user: await readStaffUser(client) };
  } catch (error) {
    if (error.kind !== 'credential') throw error;
    throw fieldError(
      field,
      error.ghost?.type === 'HostLimitError'
        ? "This site's plan does not allow integrations. Use a staff token instead."
        : `The site does not accept this ${NAMES[field]}. Check that it is from this site and was not regenerated.`,
    );
  }
}

/** Proves each credential and sorts them by what they turn out to be, whichever field they were typed in. */
export async function proveCredentials(ctx, adminUrl, credentials) {
  const given = Object.entries(credentials).filter(([, credential]) => credential);
  const proved = await Promise.all(given.map(([field, credential]) => prove(ctx, adminUrl, field, credential)));
  const staff = proved.findLast(({ user }) => user);
  return {
    adminKey: proved.find(({ user }) => !user)?.credential ?? null,
    staffToken: staff?.credential ?? null,
    staffUser: staff?.user ?? null,
  };
}

/** Puts credentials in the keychain, and gives the account columns that refer to them. */
export async function storeCredentials({ keychain }, accountId, { adminKey, staffToken, staffUser }) {
  const refs = {
    ...(adminKey && { keyRef: `site.${accountId}.key` }),
    ...(staffToken && { staffTokenRef: `site.${accountId}.staff`, staffUser }),
  };
  if (adminKey) await keychain.set(refs.keyRef, adminKey);
  if (staffToken) await keychain.set(refs.staffTokenRef, staffToken);
  return refs;
}

export const removeCredentials = ({ keychain }, { keyRef, staffTokenRef }) =>
  Promise.all([keyRef, staffTokenRef].filter(Boolean).map((ref) => keychain.remove(ref)));
