import { oneLine } from '../../utils/text';
import { createPlainClient } from '../client';
import ENDPOINTS from '../endpoints';
import { itemsOf, SiteError } from '../siteError';
import { firstItemOf } from './collectionService';

const SITE_PATH = ENDPOINTS.ROOT + ENDPOINTS.SITE;

function refusalOf(status) {
  if (status >= 500 || status === 429 || status === 408) return 'busy';
  return status === 401 || status === 403 ? 'forbidden' : 'notFound';
}

const isGhost = (site) => typeof site?.version === 'string' && /^https?:/.test(site.url) && URL.canParse(site.url);

/**
 * Asks an address, unsigned, whether it is a Ghost site, and rejects with 'notFound' when something else answers.
 * The admin address is wherever the request ended, since hosted sites redirect to another host.
 */
export async function discoverSite(transport, address) {
  const { status, data, request } = await createPlainClient(transport)
    .get(address + SITE_PATH)
    .catch(() => Promise.reject(new SiteError('unreachable')));
  const site = data?.site;
  const endedAt = (request?.responseURL || address + SITE_PATH).split('?')[0];
  if (status !== 200 || !isGhost(site) || !endedAt.endsWith(SITE_PATH))
    throw new SiteError(refusalOf(status), { status });
  return {
    adminUrl: endedAt.slice(0, -SITE_PATH.length),
    siteUrl: site.url.replace(/\/$/, ''),
    siteUuid: site.site_uuid ?? null,
    siteVersion: site.version,
    timezone: site.timezone ?? null,
    name: oneLine(String(site.title ?? '')) || new URL(site.url).host,
  };
}

/** The user behind the staff token, or null when the credential is an integration's key. */
export async function readStaffUser(client) {
  try {
    const response = await client.get(ENDPOINTS.OWN_USER, { params: { include: 'roles' }, asStaff: true });
    const { id, name, email, roles } = firstItemOf(response, 'users');
    return { id, name, email, role: roles?.[0]?.name ?? null };
  } catch (error) {
    if (error.kind === 'notFound') return null;
    throw error;
  }
}

export const readSettings = async (client) =>
  Object.fromEntries(itemsOf(await client.get(ENDPOINTS.SETTINGS), 'settings').map(({ key, value }) => [key, value]));

export async function readSiteVersion(client) {
  const { status, data } = await client.get(ENDPOINTS.SITE);
  if (typeof data.site?.version !== 'string') throw new SiteError('intercepted', { status });
  return data.site.version;
}

export const readConfig = async (client) => (await client.get(ENDPOINTS.CONFIG)).data.config ?? {};
