import { request as httpRequest } from 'node:http';
import { buffer } from 'node:stream/consumers';

import { startFaultyServer } from './faults';

/** The stand-in's fault switches in front of the real Ghost at `target`. Connect to `url` in its place. */
export async function startFaultyProxy({ target, ...options }) {
  const { origin, host, pathname } = new URL(target);

  async function forward({ method, url, headers }, bytes) {
    const reply = await new Promise((resolve, reject) => {
      httpRequest(origin + url, { method, headers: { ...headers, host } }, resolve)
        .on('error', reject)
        .end(bytes);
    });
    return { status: reply.statusCode, headers: reply.headers, body: await buffer(reply) };
  }

  const server = await startFaultyServer({ ...options, act: forward });
  return { ...server, url: server.origin + pathname.replace(/\/$/, '') };
}
