import { discoverSite } from '../api/services/siteService';
import { SiteError } from '../api/siteError';
import { fieldError } from '../utils/errors';
import { isPlainHttp, isPrivate } from './siteAddress';

// Posts travel as Lexical, which earlier versions do not have.
const OLDEST_GHOST = 5;

const NOT_GHOST = 'Something answered at that address, but it is not a Ghost site.';
const UNENCRYPTED = 'Plain http would send your key unencrypted';

// When several addresses were tried, the earliest entry that happened is the one to tell.
const PROBLEMS = {
  busy: 'The site is having trouble answering. Try again in a moment.',
  forbidden: 'A firewall or a password at that address keeps the app out. It must let /ghost/api/ through.',
  notFound: `${NOT_GHOST} If the blog is in a folder, include it, as in example.com/blog.`,
  hidden: `${NOT_GHOST} If its admin area has a different address, enter that one.`,
  upgraded: `${UNENCRYPTED}, and the site cannot be reached over https.`,
  plainHttp:
    'The site cannot be reached over plain http, which phones refuse except in development builds. Check the address, or give the site an https one.',
  unreachable: 'The site cannot be reached. Check the address and your connection.',
};

function requireUsable(site, askedAt) {
  if (isPlainHttp(site.adminUrl) && !(isPrivate(askedAt) && isPrivate(site.adminUrl))) {
    throw fieldError('siteUrl', `${UNENCRYPTED}, and the site redirects to it. Set its address to https in Ghost.`);
  }
  if (parseInt(site.siteVersion, 10) < OLDEST_GHOST) {
    throw fieldError('siteUrl', `That site runs Ghost ${site.siteVersion}. The app needs ${OLDEST_GHOST} or later.`);
  }
  return site;
}

/** Asks each of `locateSite`'s addresses in turn, with no credential, until Ghost answers. */
export async function findSite(ctx, { addresses, wasUpgraded }) {
  const silentOrigins = new Set();
  const met = new Set(wasUpgraded ? ['upgraded'] : []);
  for (const address of addresses) {
    const { origin } = new URL(address);
    if (silentOrigins.has(origin)) continue;
    try {
      return requireUsable(await discoverSite(ctx.transport, address), address);
    } catch (error) {
      if (!(error instanceof SiteError)) throw error;
      const kind = error.kind === 'unreachable' && (await ctx.isAnswerHidden?.(address)) ? 'hidden' : error.kind;
      met.add(kind);
      if (kind === 'unreachable') silentOrigins.add(origin);
      if (kind === 'unreachable' && isPlainHttp(address) && ctx.mayRefusePlainHttp) met.add('plainHttp');
    }
  }
  throw fieldError('siteUrl', PROBLEMS[Object.keys(PROBLEMS).find((kind) => met.has(kind))]);
}
