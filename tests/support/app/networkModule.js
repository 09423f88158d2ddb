import { EventEmitter } from 'node:events';
import { runInThisContext } from 'node:vm';
import { disk } from './mediaModules';

// The native half of React Native's XMLHttpRequest and of NetInfo. Requests go over real HTTP, to loopback only.

// Inside a test these globals are React Native's and Expo's, so Node's come from outside its sandbox.
const node = runInThisContext('({ fetch, FormData, Blob, AbortController, setTimeout, clearTimeout })');
const LOOPBACK = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?(\/|$)/i;

// `requests` holds every attempt, also those that were refused.
export const network = { connected: true, requests: [] };

export async function loopbackFetch(address, options = {}) {
  const url = String(address);
  network.requests.push({ url, method: options.method ?? 'GET', headers: options.headers ?? {} });
  if (!network.connected || !LOOPBACK.test(url)) throw new TypeError('Network request failed');
  return node.fetch(url, options);
}

function asNodeBody(data) {
  if (!data?.getParts) return data ?? undefined;
  const form = new node.FormData();
  for (const { fieldName, string, uri, name, type } of data.getParts()) {
    if (string !== undefined) form.append(fieldName, string);
    else if (disk.has(uri)) form.append(fieldName, new node.Blob([disk.get(uri)], { type }), name);
    else throw new Error(`There is no file at ${uri}`);
  }
  return form;
}

const events = new EventEmitter().setMaxListeners(0);
const inFlight = new Map();
let lastId = 0;

async function exchange(id, { method, url, headers, data, responseType, signal }) {
  // The native layer writes a form's content type itself, with the boundary.
  const kept = Object.entries(headers).filter(([name]) => !(data?.getParts && name === 'content-type'));
  const response = await loopbackFetch(url, {
    method,
    headers: Object.fromEntries(kept),
    body: asNodeBody(data),
    signal,
  });
  const body = Buffer.from(await response.arrayBuffer()).toString(responseType === 'base64' ? 'base64' : 'utf8');
  events.emit('didReceiveNetworkResponse', [id, response.status, Object.fromEntries(response.headers), response.url]);
  events.emit('didReceiveNetworkData', [id, body]);
}

export const networkingModule = {
  addListener(name, listener) {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  },

  async sendRequest(method, _trackingName, url, headers, data, responseType, _incremental, timeout, onCreated) {
    const id = ++lastId;
    const controller = new node.AbortController();
    const timer = timeout ? node.setTimeout(() => controller.abort('timeout'), timeout) : undefined;
    inFlight.set(id, controller);
    onCreated(id);
    const failure = await exchange(id, { method, url, headers, data, responseType, signal: controller.signal }).catch(
      String,
    );
    node.clearTimeout(timer);
    if (inFlight.delete(id)) events.emit('didCompleteNetworkResponse', [id, failure, controller.signal.aborted]);
  },

  abortRequest(id) {
    inFlight.get(id)?.abort();
    inFlight.delete(id);
  },
};

// With no `isInternetReachable`, as on iOS, NetInfo's JavaScript goes and checks for itself unless told not to.
export const connectionState = () => ({
  type: network.connected ? 'wifi' : 'none',
  isConnected: network.connected,
  details: network.connected ? { isConnectionExpensive: false } : null,
});

export const netInfoModule = {
  configure() {},
  addListener() {},
  removeListeners() {},
  getCurrentState: async () => connectionState(),
};
