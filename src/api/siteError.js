import { UserError } from '../utils/errors';

const MESSAGES = {
  unreachable: 'The site cannot be reached.',
  busy: 'The site is having trouble answering.',
  throttled: 'The site asked the app to slow down.',
  intercepted: 'Something other than Ghost answered, such as a Wi-Fi sign-in page or a firewall.',
  moved: 'The request was redirected. A Wi-Fi sign-in page may be in the way, or the site has a new address.',
  clock: "The site refuses this phone's date and time. Check them in the system settings.",
  credential: 'The site no longer accepts this key. Reconnect to carry on.',
  forbidden: 'This key or staff role is not allowed to do that.',
  notFound: 'The site does not have that.',
  collision: 'It was changed on the site at the same time.',
  tooLarge: 'The site refused it as too large.',
  refused: 'The site refused it.',
};

const TEMPORARY = ['unreachable', 'busy', 'throttled', 'intercepted', 'moved', 'clock', 'credential', 'collision'];

/** Holds nothing of the request, so no token can reach a log through it. `ghost` is Ghost's own error entry. */
export class SiteError extends UserError {
  constructor(kind, { message, status, ghost, retryAfterMs } = {}) {
    super(message || MESSAGES[kind], { code: kind });
    Object.assign(this, { name: 'SiteError', kind, status, ghost, retryAfterMs });
  }

  get isTemporary() {
    return TEMPORARY.includes(this.kind);
  }

  /** True when the request certainly changed nothing. Otherwise a write may have landed, or may still land. */
  get wasRejected() {
    return this.status === 413 || (Boolean(this.ghost) && this.status < 500);
  }
}

const withoutQuery = (url) => url.split('?')[0];

function wasRedirected({ request, config, status }) {
  if (status >= 300 && status < 400) return true;
  if (!request?.responseURL) return false;
  return new URL(withoutQuery(request.responseURL)).href !== new URL(withoutQuery(config.url), config.baseURL).href;
}

function retryAfterOf({ headers }, now) {
  const header = headers?.['retry-after'];
  const ms = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - now;
  return ms > 0 ? ms : undefined;
}

function reasonOf({ context, message, details }) {
  const reason = typeof context === 'string' && context ? context : message;
  const detail = details?.[0]?.message;
  return detail ? `${reason} (${detail})` : reason;
}

function kindOf(status, ghost) {
  if (status === 413) return 'tooLarge';
  if (status === 429) return 'throttled';
  if (status >= 500 || status === 408) return ghost?.type === 'EmailError' ? 'refused' : 'busy';
  if (!ghost) return 'intercepted';
  if (status === 401) return /expired|maxAge/i.test(`${ghost.message} ${ghost.context}`) ? 'clock' : 'credential';
  return { 403: 'forbidden', 404: 'notFound', 406: 'notFound', 409: 'collision' }[status] ?? 'refused';
}

/** The error that a response amounts to, or null when it is Ghost's own answer to what was asked. */
export function errorOf(response, now) {
  const { status, data } = response;
  if (wasRedirected(response)) return new SiteError('moved', { status });
  if (status === 204 || (status < 300 && data && typeof data === 'object')) return null;
  const entry = data?.errors?.[0];
  const ghost = typeof entry?.type === 'string' ? entry : undefined;
  const kind = kindOf(status, ghost);
  const message = kind === 'refused' || ghost?.type === 'HostLimitError' ? reasonOf(ghost) : undefined;
  return new SiteError(kind, { status, ghost, message, retryAfterMs: retryAfterOf(response, now) });
}

/** Ghost wraps every answer in a list named after the resource; anything else is not Ghost's answer. */
export function itemsOf(response, collection) {
  const items = response.data?.[collection];
  if (!Array.isArray(items)) throw new SiteError('intercepted', { status: response.status });
  return items;
}
