import { createClient } from '../../api/client';
import { countPosts } from '../../api/services/postService';
import { readStaffUser } from '../../api/services/siteService';
import { SiteError } from '../../api/siteError';
import { fieldError } from '../../utils/errors';
import { allFields } from '../allFields';
import { NAMES } from './parse';

export const NOT_A_STAFF_TOKEN = "That is an integration's key. The staff token is under Your profile in Ghost.";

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
