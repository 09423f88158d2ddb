import { readSettings } from '../api/services/siteService';
import { readOwnAccount } from '../api/services/socialService';
import { createSocialClient } from '../api/socialClient';
import { requireStaffSite } from './gates';
import { isPlainHttp, isPrivate } from './siteAddress';
import { explainLack, unavailable } from './unavailable';

const SWITCHED_OFF =
  'It is switched off for this site. Ghost offers it, under Network, to public sites that have a domain of their own.';
const NO_SERVICE = "The site answers, but no Social Web service does. Whoever runs the site's server can set one up.";
const UNENCRYPTED =
  "The site's public address is plain http, so the sign-in would travel unencrypted. Set it to https.";

const explainIdentity = explainLack({
  whoMay: 'Social Web is for the Owner and Administrators.',
  missing: 'It takes Ghost 6 or later.',
});

// By the account's Admin API client, so that a new token or a disconnect drops it too.
const opened = new WeakMap();

/** The service is at the public address, which on hosted sites is not the admin one. */
function originOf({ siteUrl, adminUrl }) {
  const { origin } = new URL(siteUrl);
  if (isPlainHttp(origin) && !(isPrivate(origin) && isPrivate(adminUrl))) throw unavailable(UNENCRYPTED);
  return origin;
}

async function open(site) {
  const origin = originOf(site.account);
  if (!(await readSettings(site.client)).social_web_enabled) throw unavailable(SWITCHED_OFF);
  const request = await createSocialClient(site, origin).catch(explainIdentity);
  // The setting can be on with nothing behind it, and a browser reports Ghost's own 404 page as no answer.
  await readOwnAccount(request).catch((error) => {
    throw ['notFound', 'intercepted', 'unreachable'].includes(error.reason) ? unavailable(NO_SERVICE) : error;
  });
  return request;
}

/** Resolves with the `request` that socialService takes, for a staff account whose site has the service. */
export async function requireSocial(ctx, accountId, needs) {
  const site = await requireStaffSite(ctx, accountId, needs);
  if (!opened.has(site.client)) opened.set(site.client, await open(site));
  return opened.get(site.client);
}
