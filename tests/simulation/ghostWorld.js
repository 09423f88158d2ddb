import { signToken } from '../../src/api/token';
import { systemClock } from '../../src/utils/clock';
import { startFaultyProxy } from '../support/faultyProxy';
import { httpTransport } from '../support/httpTransport';

const STEP = 25;
const LONGEST_WAIT = 8000;

/** A real Ghost behind the faulty proxy, in real time. Has the same shape as the memory world. */
export async function createGhostWorld(decide, { url, adminKey }) {
  const proxy = await startFaultyProxy({ target: url, decide });

  async function callSite(method, path, body) {
    const headers = { authorization: `Ghost ${signToken(adminKey, Date.now())}`, 'content-type': 'application/json' };
    const response = await fetch(`${url}/ghost/api/admin/${path}`, {
      method,
      headers,
      body: body && JSON.stringify(body),
    });
    return { status: response.status, body: response.status === 204 ? null : await response.json() };
  }

  return {
    url: proxy.url,
    adminKey,
    // Replies are read by the oracle as they pass, so they must not be compressed.
    transport: (config) =>
      httpTransport({ ...config, headers: config.headers.concat({ 'Accept-Encoding': 'identity' }) }),
    clock: systemClock,
    callSite,
    steps: (count) => systemClock.sleep(count * STEP),
    wait: (ms) => systemClock.sleep(Math.min(ms, LONGEST_WAIT)),
    until: (promise) => promise,
    close: proxy.close,
  };
}
