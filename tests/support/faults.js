// An HTTP server on loopback with switches that spoil chosen requests. The stand-in and the faulty proxy are both this.
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

import { errorBody, htmlPage, Refusal } from '../../src/demo/site/errors';
import { jsonReply } from '../../src/demo/site/router';

const ghostError = (status, message, code) => jsonReply(status, errorBody(new Refusal(status, message, { code })));

export const REPLIES = {
  conflict: ghostError(409, 'Saving failed! Someone else is editing this post.', 'UPDATE_COLLISION'),
  unauthorized: ghostError(401, 'Unknown Admin API Key', 'UNKNOWN_ADMIN_API_KEY'),
  serverError: ghostError(500, 'An unexpected error occurred, please try again.', 'UNEXPECTED_ERROR'),
  tooManyRequests: (seconds) => ({
    status: 429,
    headers: { 'retry-after': String(seconds) },
    body: 'Too many requests',
  }),
  htmlPage: (status, title = 'Something in front of the site') => htmlPage(status, title),
  redirect: (location, status = 301) => ({ status, headers: { location }, body: '' }),
};

/** Ghost lets browsers call it from loopback origins only, and exposes no extra header to them. */
function corsHeaders({ origin, 'access-control-request-headers': asked }) {
  if (!/^https?:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/.test(origin)) return {};
  const preflight = {
    'access-control-allow-methods': 'GET,HEAD,PUT,PATCH,POST,DELETE',
    'access-control-max-age': '86400',
  };
  return {
    'access-control-allow-origin': origin,
    'access-control-allow-credentials': 'true',
    ...(asked && { ...preflight, 'access-control-allow-headers': asked }),
  };
}

const matches = ({ method, path, when }, request) =>
  (!method || method.toUpperCase() === request.method) &&
  (!path || (path instanceof RegExp ? path.test(request.url) : request.url.includes(path))) &&
  (!when || when(request));

/**
 * Each switch takes `{ method, path, when(request), times }` and spoils the next `times` (1) matching requests.
 * `path` is a part of the URL, or a RegExp.
 */
function createSwitches() {
  let armed = [];
  const arm = (fault, match = {}) => void armed.push({ fault, match, left: match.times ?? 1 });

  /** Stops the request on its way. `arrived` resolves when it is held; `release()` lets it act and resolves when it has. */
  function hold(match, { drop } = {}) {
    const gates = {};
    const [arrived, released, acted] = ['arrive', 'release', 'finish'].map(
      (name) => new Promise((resolve) => (gates[name] = resolve)),
    );
    arm({ drop, before: (request) => (gates.arrive(request), released), after: gates.finish }, match);
    return { arrived, release: () => (gates.release(), acted) };
  }

  function take(request) {
    const entry = armed.find(({ match, left }) => left > 0 && matches(match, request));
    if (entry) entry.left -= 1;
    return entry?.fault;
  }

  const switches = {
    dropReply: (match) => arm({ drop: 'reply' }, match),
    dropRequest: (match) => arm({ drop: 'request' }, match),
    conflict: (match = { method: 'PUT' }) => arm({ reply: REPLIES.conflict }, match),
    unauthorized: (match) => arm({ reply: REPLIES.unauthorized }, match),
    replyWith: (reply, match) => arm({ reply }, match),
    actThenReplyWith: (reply, match) => arm({ reply, acts: true }, match),
    slow: (delay, match) => arm({ delay }, match),
    hold: (match) => hold(match),
    landLate: (match) => hold(match, { drop: 'connection' }),
    clearFaults: () => void (armed = []),
  };
  return { switches, take };
}

// Chromium silently repeats a request whose connection closes before any byte of a reply, so a few are sent first.
const cut = (response) => response.socket?.end('HTTP/1.1 ');

function send(response, { status, headers, body = '' }, extraHeaders) {
  const isRaw = typeof body === 'string' || Buffer.isBuffer(body);
  response.writeHead(status, { ...(!isRaw && { 'content-type': 'application/json' }), ...extraHeaders, ...headers });
  response.end(isRaw ? body : JSON.stringify(body));
}

async function describe(incoming) {
  const { method, url, headers } = incoming;
  const bytes = await buffer(incoming);
  const isJson = bytes.length > 0 && headers['content-type']?.includes('json');
  return {
    request: { method, url, path: url.split('?')[0], headers, body: isJson ? JSON.parse(bytes) : undefined },
    bytes,
  };
}

/**
 * `act(request, bytes)` gives the true reply. `decide(request)` may give a fault for any request that no switch took:
 * `{ drop: 'request' | 'reply' | 'connection', reply, acts, delay }`, where 'connection' cuts the caller off at once
 * and still acts. `latency` is added to every request, in milliseconds.
 */
export async function startFaultyServer({ act, decide, latency = 0, port = 0 }) {
  const { switches, take } = createSwitches();
  const requests = [];
  const closing = new AbortController();

  async function serve(incoming, response) {
    const { request, bytes } = await describe(incoming);
    const isPreflight = request.method === 'OPTIONS';
    if (!isPreflight) requests.push(request);
    const fault = (!isPreflight && (take(request) ?? (await decide?.(request)))) || {};
    if (fault.drop === 'request' || fault.drop === 'connection') cut(response);
    if (fault.drop === 'request') return;
    const delay = latency + (fault.delay ?? 0);
    if (delay > 0) await sleep(delay, null, { signal: closing.signal });
    await fault.before?.(request);
    const reply = fault.reply && !fault.acts ? null : await act(request, bytes);
    request.status = reply?.status;
    fault.after?.(reply);
    if (fault.drop === 'reply') cut(response);
    if (!fault.drop) send(response, fault.reply ?? reply, corsHeaders(request.headers));
  }

  const server = createServer((incoming, response) =>
    serve(incoming, response).catch((error) => {
      const isExpected = closing.signal.aborted || ['ECONNRESET', 'ECONNREFUSED'].includes(error.code);
      if (!isExpected) console.error(error);
      response.destroy();
    }),
  );
  server.keepAliveTimeout = 0;
  await new Promise((resolve, reject) => server.once('error', reject).listen(port, '127.0.0.1', resolve));

  function close() {
    closing.abort();
    const closed = new Promise((resolve) => server.close(() => resolve()));
    server.closeAllConnections();
    return closed;
  }

  return { origin: `http://127.0.0.1:${server.address().port}`, requests, close, ...switches };
}
