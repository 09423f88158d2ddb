import { randomUUID } from 'node:crypto';

import { describeOnSites, lexicalOf, unique } from './harness';

const LONG_AGO = '2020-01-01T00:00:00.000Z';

describeOnSites('Creating a post', (getSite) => {
  const make = (fields) => getSite().api.make('posts', { title: unique(), ...fields });

  test("the client's uuid and id are discarded, so a repeat makes a second post", async () => {
    const sent = { title: unique(), uuid: randomUUID(), id: 'a'.repeat(24) };
    const [first, second] = [await make(sent), await make(sent)];
    expect(first.uuid).not.toBe(sent.uuid);
    expect(first.id).not.toBe(sent.id);
    expect([first.slug, second.slug]).toEqual([sent.title, `${sent.title}-2`]);
    expect((await getSite().api.get('posts', { filter: `uuid:'${sent.uuid}'` })).items).toEqual([]);
  });

  test('a marker in the footer code is kept, found and taken out', async () => {
    const { api } = getSite();
    const marker = randomUUID();
    const find = async () =>
      (await api.get('posts', { filter: `codeinjection_foot:~'${marker}'` })).items.map(({ id }) => id);
    const post = await make({ codeinjection_foot: `<!-- ${marker} -->` });
    expect(await find()).toEqual([post.id]);
    await api.edit('posts', post, { codeinjection_foot: null });
    expect(await find()).toEqual([]);
  });

  test("it is the owner's draft, with a preview address and whole-second times", async () => {
    const { status, item } = await getSite().api.add('posts', { title: '  Spaced  ' });
    expect(status).toBe(201);
    expect(item).toMatchObject({ title: 'Spaced', status: 'draft', published_at: null, tags: [], email: null });
    expect(item.primary_author.name).toBe('Lab Owner');
    expect(item.url).toBe(`${getSite().url}/p/${item.uuid}/`);
    expect(item.updated_at).toMatch(/\.000Z$/);
  });

  test('an empty title is stored as "(Untitled)", and a slug is cleaned', async () => {
    const word = unique();
    expect(await make({ title: '', slug: `Café & crème, it’s ${word}! 🎉` })).toMatchObject({
      title: '(Untitled)',
      slug: `cafe-creme-its-${word}`,
    });
  });

  test.each([
    ['no title', { title: undefined }],
    ['a null title', { title: null }],
    ['a blank title', { title: ' ' }],
    ['a title over 255 characters', { title: 'x'.repeat(256) }],
    ['a slug over 191', { slug: 'x'.repeat(192) }],
    ['alt text over 191', { feature_image_alt: 'x'.repeat(192) }],
    ['an excerpt over 300', { custom_excerpt: 'x'.repeat(301) }],
    ['a body with no blocks', { lexical: '{"root":{"children":[],"type":"root"}}' }],
    ['a body that is not JSON', { lexical: 'words' }],
    ['no authors', { authors: [] }],
  ])('%s is 422', async (name, fields) => {
    expect(await getSite().api.add('posts', { title: 'Title', status: 'draft', ...fields })).toMatchObject({
      status: 422,
      error: { type: 'ValidationError' },
    });
  });

  test('the body keeps its text and any unknown block', async () => {
    const body = JSON.parse(lexicalOf('<b> & "quotes" 🎉 日本語'));
    body.root.children.push({ type: 'from-the-future', version: 1, payload: [1] });
    expect(JSON.parse((await make({ lexical: JSON.stringify(body, null, 2) })).lexical)).toEqual(body);
  });

  test('an address on the site itself comes back absolute', async () => {
    const image = (src) =>
      JSON.stringify({ root: { children: [{ type: 'image', version: 1, src }], type: 'root', version: 1 } });
    const path = `${new URL(getSite().url).pathname.replace(/\/$/, '')}/content/images/a.png`;
    expect((await make({ lexical: image(path) })).lexical).toBe(image(`${getSite().url}/content/images/a.png`));
  });

  test('Ghost 6 turns mobiledoc into Lexical; Ghost 5 loses new Lexical until the post is converted', async () => {
    const { api, version } = getSite();
    const mobiledoc = JSON.stringify({
      version: '0.3.1',
      atoms: [],
      cards: [],
      markups: [],
      sections: [[1, 'p', [[0, [], 0, 'Old words']]]],
    });
    const post = await make({ mobiledoc });
    const words = expect.stringContaining('Old words');
    expect(post).toMatchObject(version < 6 ? { mobiledoc: words, lexical: null } : { mobiledoc: null, lexical: words });
    const lexical = lexicalOf('New words');
    if (version < 6) {
      expect((await api.edit('posts', post, { lexical })).item).toMatchObject({ mobiledoc: words, lexical: null });
      const { item: blanked } = await api.edit('posts', await make({ mobiledoc }), { lexical, mobiledoc: null });
      expect(blanked).toMatchObject({ mobiledoc: null, lexical: expect.not.stringContaining('words') });
    }
    const { item: converted } = await api.edit('posts', post, {}, { convert_to_lexical: true });
    expect(converted).toMatchObject({ mobiledoc: null, lexical: words });
    expect((await api.edit('posts', converted, { lexical })).item).toMatchObject({ lexical, mobiledoc: null });
  });
});

describeOnSites('What an update does to updated_at', (getSite) => {
  // The change; whether a stale copy collides; whether updated_at moves.
  const CASES = [
    ['nothing', () => ({}), false, false],
    [
      'the same values',
      ({ title, slug, lexical, status, tags }) => ({ title, slug, lexical, status, tags }),
      false,
      false,
    ],
    ['the title', () => ({ title: 'Changed' }), true, true],
    ['the body', () => ({ lexical: lexicalOf('Changed') }), true, true],
    ['the status', () => ({ status: 'published' }), true, true],
    ['a trailing space on the body', ({ lexical }) => ({ lexical: `${lexical} ` }), true, true],
    ['"" over null', () => ({ codeinjection_foot: '' }), true, true],
    ['tags alone', () => ({ tags: [] }), true, false],
    ['alt text alone', () => ({ feature_image_alt: 'Changed' }), false, false],
    ['an SEO field alone', () => ({ meta_title: 'Changed' }), false, false],
    ['email_only alone', () => ({ email_only: true }), false, false],
  ];
  const posts = {};

  beforeAll(async () => {
    const { api, wait } = getSite();
    for (const [name] of CASES)
      posts[name] = await api.make('posts', { title: unique(), lexical: lexicalOf('Words'), tags: ['kept'] });
    await wait(1100);
  });

  test.each(CASES)('changing %s', async (name, change, collides, moves) => {
    const { api } = getSite();
    const post = posts[name];
    const stale = await api.edit('posts', { ...post, updated_at: LONG_AGO }, change(post));
    expect([stale.status, stale.error?.code]).toEqual(collides ? [409, 'UPDATE_COLLISION'] : [200, undefined]);
    expect((await api.edit('posts', post, change(post))).status).toBe(200);
    const after = await api.read('posts', post);
    expect(after.updated_at !== post.updated_at).toBe(moves);
    if (name !== 'the body') expect(after.lexical).toBe(post.lexical);
  });
});

describeOnSites('Editing a post', (getSite) => {
  const make = (fields) => getSite().api.make('posts', { title: unique(), ...fields });
  const edit = (...args) => getSite().api.edit('posts', ...args);

  test('an update is partial, and needs updated_at', async () => {
    const post = await make({ lexical: lexicalOf('Kept'), custom_excerpt: 'Kept' });
    expect((await edit({ id: post.id }, { title: 'New' })).status).toBe(422);
    expect((await edit(post, { title: 'New' })).item).toMatchObject({
      title: 'New',
      lexical: post.lexical,
      custom_excerpt: 'Kept',
    });
  });

  test('a refused update changes nothing, and adds no tag', async () => {
    const { api } = getSite();
    const [post, tag] = [await make(), unique()];
    await edit({ ...post, updated_at: LONG_AGO }, { title: 'Lost', tags: [tag] });
    expect(await api.read('posts', post)).toMatchObject({ title: post.title, tags: [] });
    expect((await api.get('tags', { filter: `slug:${tag}` })).items).toEqual([]);
  });

  test('publishing dates a post and gives it its address; unpublishing keeps the date', async () => {
    const { item: live } = await edit(await make(), { status: 'published' });
    expect(live).toMatchObject({ url: `${getSite().url}/${live.slug}/`, published_at: expect.any(String) });
    expect((await edit(live, { status: 'draft' })).item.published_at).toBe(live.published_at);
  });

  test('a slug stays put under a new title until "" asks for a fresh one', async () => {
    const [post, title] = [await make(), unique()];
    const { item: renamed } = await edit(post, { title });
    expect(renamed.slug).toBe(post.slug);
    expect((await edit(renamed, { slug: '' })).item.slug).toBe(title);
  });

  test("a post's own slug counts as taken when it is derived again", async () => {
    const post = await make();
    expect((await edit(post, { slug: '' })).item.slug).toBe(`${post.slug}-2`);
  });

  test("a slug sent with a draft's new title is not cleaned, unless the update also publishes", async () => {
    const word = unique();
    expect((await edit(await make(), { title: 'New', slug: `Not Clean ${word}` })).item.slug).toBe(`Not Clean ${word}`);
    expect((await edit(await make(), { title: 'New', slug: '' })).status).toBe(422);
    expect((await edit(await make(), { title: word, slug: '', status: 'published' })).item.slug).toBe(word);
  });

  test('a deleted post is a JSON 404 to read, edit or delete', async () => {
    const { api } = getSite();
    const post = await make();
    expect((await api.remove('posts', post)).status).toBe(204);
    for (const reply of [
      await api.get(`posts/${post.id}`),
      await edit(post, { title: 'New' }),
      await api.remove('posts', post),
    ]) {
      expect(reply).toMatchObject({ status: 404, error: { type: 'NotFoundError', context: 'Post not found.' } });
    }
  });

  test('revisions come on create, on request, on publishing and on unpublishing', async () => {
    let post = await make();
    const saves = [
      [{ lexical: lexicalOf('Quiet') }],
      [{ lexical: lexicalOf('Asked') }, { save_revision: true }],
      [{ status: 'published' }],
      [{ status: 'draft' }],
    ];
    for (const save of saves) post = (await edit(post, ...save)).item;
    const read = await getSite().api.read('posts', post, { include: 'post_revisions,post_revisions.author' });
    const revisions = read.post_revisions.sort((a, b) => a.created_at_ts - b.created_at_ts);
    expect([...new Set(revisions.map(({ reason }) => reason))]).toEqual([
      'initial_revision',
      'explicit_save',
      'published',
      'unpublished',
    ]);
    expect(revisions[1]).toMatchObject({
      lexical: lexicalOf('Asked'),
      title: post.title,
      post_status: 'draft',
      author: { name: 'Lab Owner' },
    });
    expect(read.tags).toBeUndefined();
  });

  test('an unknown author silently becomes the owner', async () => {
    expect((await make({ authors: [{ id: 'a'.repeat(24) }] })).authors.map(({ name }) => name)).toEqual(['Lab Owner']);
  });

  test('pages work as posts do and share their slugs, under their own route', async () => {
    const { api } = getSite();
    const post = await make();
    const page = await api.make('pages', { title: post.title });
    expect(page.slug).toBe(`${post.slug}-2`);
    expect((await api.get(`posts/${page.id}`)).status).toBe(404);
    expect((await api.get('pages', { filter: `id:['${page.id}','${post.id}']` })).items).toMatchObject([
      { id: page.id },
    ]);
    expect((await api.edit('pages', { ...page, updated_at: LONG_AGO }, { title: 'New' })).status).toBe(409);
    expect((await api.edit('pages', page, { status: 'published' })).item.status).toBe('published');
    expect((await api.remove('pages', page)).status).toBe(204);
  });
});
