import axios from 'axios';

import { DAY, HOUR, REQUEST_TIMEOUT } from '../constants/timing';
import ENDPOINTS from './endpoints';
import { errorOf, SiteError } from './siteError';
import { signToken } from './token';

// A browser hides the Date header. Ghost accepts a token from the future, so there the skew is found by trying.
const SKEWS_TO_TRY = [HOUR, DAY, 400 * DAY, 60 * 365 * DAY];

const STAFF_REFUSED = 'The site no longer accepts the staff token. Add a new one in Settings.';

/** An axios instance that sends no cookies and leaves every status to its caller. */
export const createPlainClient = (transport, config) =>
  axios.create({
    adapter: transport,
    timeout: REQUEST_TIMEOUT,
    withCredentials: false,
    validateStatus: null,
    ...config,
  });

/**
 * One account's client. It signs with the admin key, or with the staff token when a request says `asStaff`
 * or there is no key. It resolves only with Ghost's own success, and rejects only with a SiteError.
 */
export function createClient({ adminUrl, adminKey, staffToken, transport, clock, onOutcome }) {
  const client = createPlainClient(transport, { baseURL: adminUrl + ENDPOINTS.ROOT });
  const credentialFor = ({ asStaff }) => (asStaff ? (staffToken ?? adminKey) : (adminKey ?? staffToken));
  let skew = 0;

  function correctClock({ headers, config }) {
    const siteTime = Date.parse(headers?.date);
    const useHeader = siteTime && !config.clockCorrections;
    const next = useHeader ? siteTime - clock.now() : SKEWS_TO_TRY.find((each) => each > config.skew);
    if (next !== undefined) skew = next;
    return next !== undefined;
  }

  /** A credential is refused only if listing posts is refused too; otherwise its role lacks this one action. */
  async function explainRefusal(error, { asStaff, isProbe }) {
    const { status, ghost } = error;
    if (isProbe) {
      const onlyStaffToken = credentialFor({ asStaff }) !== credentialFor({});
      return onlyStaffToken
        ? new SiteError('forbidden', { status, ghost, message: STAFF_REFUSED })
        : new SiteError('credential', { status, ghost });
    }
    const params = { limit: 1, fields: 'id' };
    await client.get(ENDPOINTS.COLLECTION('posts'), { params, asStaff, isProbe: true });
    return error.kind === 'credential' ? new SiteError('busy', { status, ghost }) : error;
  }

  function fail(error, config) {
    // A slow third-party link says nothing about whether the site is up.
    if (!config?.isOptional) onOutcome?.(error);
    throw error;
  }

  client.interceptors.request.use((config) => {
    config.skew = skew;
    config.headers.set('Authorization', `Ghost ${signToken(credentialFor(config), clock.now() + skew)}`);
    return config;
  });

  client.interceptors.response.use(
    async (response) => {
      const { config } = response;
      const error = errorOf(response, clock.now());
      if (!error) {
        onOutcome?.(null);
        return response;
      }
      if (error.kind === 'clock' && correctClock(response)) {
        return client.request({ ...config, clockCorrections: (config.clockCorrections ?? 0) + 1 });
      }
      const isRefusal = error.kind === 'credential' || error.kind === 'forbidden';
      return fail(isRefusal ? await explainRefusal(error, config) : error, config);
    },
    ({ config }) => fail(new SiteError('unreachable'), config),
  );

  return client;
}
