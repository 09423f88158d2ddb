import { UserError } from '../utils/errors';
import { createPlainClient } from './client';
import ENDPOINTS from './endpoints';
import { firstItemOf } from './services/collectionService';

const ROOT = '/.ghost/activitypub/v1/';

const MESSAGES = {
  unreachable: 'Social Web cannot be reached.',
  busy: 'Social Web is having trouble answering.',
  throttled: 'Social Web asked the app to slow down. Try again in a few minutes.',
  intercepted: 'Something other than Social Web answered.',
  expired: "Social Web did not accept the site's sign-in.",
  absent: 'Social Web is not set up for this site. Look under Network in Ghost Admin.',
  outdated: "This site's Social Web service is of a version that the app does not know.",
  notFound: 'That is no longer on the Social Web, or its server cannot be reached.',
  refused: 'Social Web refused that.',
};

/** Unlike a SiteError it says nothing about the account's key. It holds nothing of the request. */
export class SocialError extends UserError {
  constructor(reason, status) {
    super(MESSAGES[reason], { code: ['absent', 'outdated'].includes(reason) ? 'unavailable' : reason });
    Object.assign(this, { name: 'SocialError', reason, status });
  }

  /** True when the request certainly changed nothing. */
  get wasRejected() {
    return this.status >= 400 && this.status < 500 && this.status !== 408;
  }
}

function reasonOf({ status, data }) {
  if (data?.code === 'ROLE_MISSING') return 'expired';
  if (data?.code === 'SITE_MISSING' || status === 401) return 'absent';
  if (status >= 500 || status === 408) return 'busy';
  if (status < 400) return 'intercepted';
  return { 404: 'notFound', 410: 'outdated', 429: 'throttled' }[status] ?? 'refused';
}

const readIdentity = async (client) =>
  firstItemOf(await client.get(ENDPOINTS.IDENTITIES, { asStaff: true }), 'identities').token;

/**
 * Resolves with `request(method, path, config)` for the service at `origin`, which resolves with the reply's JSON.
 * The service gets a five-minute identity token, never the site's keys.
 */
export async function createSocialClient({ client, transport }, origin) {
  const http = createPlainClient(transport, { baseURL: origin + ROOT, signal: client.defaults.signal });
  let token = await readIdentity(client);

  async function send(method, url, config) {
    const headers = { Accept: 'application/activity+json', Authorization: `Bearer ${token}` };
    const response = await http
      .request({ ...config, method, url, headers })
      .catch(() => Promise.reject(new SocialError('unreachable')));
    const { status, data } = response;
    if (status === 202 || (status < 300 && data && typeof data === 'object')) return data;
    throw new SocialError(reasonOf(response), status);
  }

  return (...call) =>
    send(...call).catch(async (error) => {
      if (error.reason !== 'expired') throw error;
      token = await readIdentity(client);
      return send(...call);
    });
}
