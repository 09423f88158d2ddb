import { readFileSync } from 'node:fs';
import path from 'node:path';

import { describeOnSites, unique } from './harness';

const PHOTO = readFileSync(path.join(__dirname, '../fixtures/sideways-with-gps.jpg'));

describeOnSites('Images and link cards', (getSite) => {
  function upload(name, type = 'image/jpeg', field = 'file') {
    const form = new FormData();
    form.append(field, new Blob([PHOTO], { type }), name);
    return getSite().api.request('POST', 'images/upload/', form);
  }

  test('an upload gets an address on the site, which serves it', async () => {
    const name = unique();
    const { status, item } = await upload(`my ${name}.jpg`);
    expect(status).toBe(201);
    expect(item.url).toMatch(new RegExp(`^${getSite().url}/content/images/\\d{4}/\\d\\d/my-${name}\\.jpg$`));
    const served = await fetch(item.url);
    expect(served.headers.get('content-type')).toBe('image/jpeg');
    expect((await served.arrayBuffer()).byteLength).toBeGreaterThan(0);
  });

  test('a repeated name is renamed', async () => {
    const name = `${unique()}.jpg`;
    const { item: first } = await upload(name);
    expect((await upload(name)).item.url).toBe(first.url.replace('.jpg', '-1.jpg'));
  });

  test('HEIC is 415, and no file is 422', async () => {
    expect(await upload('photo.heic', 'image/heic')).toMatchObject({
      status: 415,
      error: { type: 'UnsupportedMediaTypeError' },
    });
    const form = new FormData();
    form.append('ref', 'nothing');
    expect((await getSite().api.request('POST', 'images/upload/', form)).status).toBe(422);
  });

  test('oembed describes a page, and a dead link is 422', async () => {
    const { api, url, site } = getSite();
    if (site) site.state.links[`${url}/`] = { title: 'Lab Blog' };
    const { body } = await api.get('oembed', { type: 'bookmark', url: `${url}/` });
    expect(body).toMatchObject({ url: `${url}/`, metadata: { title: 'Lab Blog' } });
    expect(Object.keys(body.metadata)).toEqual(
      expect.arrayContaining(['description', 'author', 'publisher', 'thumbnail', 'icon']),
    );
    expect((await api.get('oembed', { type: 'bookmark', url: `${url}/no-such-page/` })).status).toBe(422);
  });
});
