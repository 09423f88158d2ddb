import { createSite } from '../../src/demo/site';
import { uploadBodyOf } from '../../src/demo/site/adapter';
import { startFaultyServer } from './faults';

async function parseUpload(headers, bytes) {
  const form = await new Response(bytes, { headers }).formData();
  const body = uploadBodyOf(form);
  if (body.file) body.file.bytes = Buffer.from(await form.get('file').arrayBuffer());
  return body;
}

/**
 * The in-memory Ghost over real HTTP, with the switches of faults.js. `requests` records what arrived, uploads'
 * bytes included, and uploaded images are served back.
 */
export async function startStandIn({ now = Date.now, subdir = '', version, uploadLimit, state, ...options } = {}) {
  const images = new Map();

  async function act(request, bytes) {
    if (request.method === 'OPTIONS') return { status: 204 };
    const image = images.get(server.origin + request.path);
    if (image) return { status: 200, headers: { 'content-type': image.type }, body: image.bytes };
    if (request.headers['content-type']?.startsWith('multipart/'))
      request.body = await parseUpload(request.headers, bytes);
    const reply = site.handle(request);
    if (reply.body.images) images.set(reply.body.images[0].url, request.body.file);
    return { ...reply, headers: { ...reply.headers, date: new Date(now()).toUTCString() } };
  }

  const server = await startFaultyServer({ ...options, act });
  const site = createSite({ url: server.origin + subdir, now, version, uploadLimit, state });
  return { ...server, ...site.keys, url: site.url, site };
}
