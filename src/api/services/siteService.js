import { createPlainClient } from '../client';
import ENDPOINTS from '../endpoints';
import { itemsOf, SiteError } from '../siteError';
import { firstItemOf } from './collectionService';

const SITE_PATH = ENDPOINTS.ROOT + ENDPOINTS.SITE;

/**
 * Asks an address, unsigned, whether it is a Ghost site. Null when something else answers.
 * The admin address is wherever the request ended, since hosted sites redirect to another host.
 */
export async function discoverSite(transport, address) {
  const response = await createPlainClient(transport)
    .get(address + SITE_PATH)
    .catch(() => Promise.reject(new SiteError('unreachable')));
  if (response.status >= 500 || response.status === 429) throw new SiteError('busy', { status: response.status });
  const site = response.data?.site;
  const endedAt = (response.request?.responseURL || address + SITE_PATH).split('?')[0];
  if (response.status !== 200 || !site?.version || !site.url || !endedAt.endsWith(SITE_PATH)) return null;
  return {
    adminUrl: endedAt.slice(0, -SITE_PATH.length),
    siteUrl: site.url.replace(/\/$/, ''),
    siteUuid: site.site_uuid ?? null,
    siteVersion: site.version,
    timezone: site.timezone ?? null,
    name: site.title || new URL(site.url).host,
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
