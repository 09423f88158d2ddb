import { describeOnSites, unique } from './harness';

describeOnSites('Listing posts', (getSite) => {
  const tag = unique();
  const posts = [];
  const list = ({ filter, ...params }) =>
    getSite().api.get('posts', { filter: filter ? `tag:${tag}+(${filter})` : `tag:${tag}`, ...params });
  const found = async (filter) =>
    (await list({ filter, order: 'id asc' })).items.map(({ id }) => posts.findIndex((post) => post.id === id));

  beforeAll(async () => {
    const all = [
      { title: 'First', status: 'published' },
      { title: `It's a "test" + more, (really)` },
      { title: 'Third', status: 'published' },
    ];
    for (const post of all) posts.push(await getSite().api.make('posts', { ...post, tags: [tag] }));
  });

  test('ids grow, so id:< pages safely, and id:[..] reads several', async () => {
    expect(await found(`id:<'${posts[2].id}'`)).toEqual([0, 1]);
    expect(await found(`id:['${posts[0].id}','${posts[2].id}']`)).toEqual([0, 2]);
    expect((await list({ order: 'id desc', limit: 1 })).item.id).toBe(posts[2].id);
  });

  test('conditions join with + and , and can be negated', async () => {
    expect(await found('status:published')).toEqual([0, 2]);
    expect(await found('status:-published')).toEqual([1]);
    expect(await found(`status:draft,slug:'${posts[0].slug}'+status:[published,sent]`)).toEqual([0, 1]);
  });

  test('quoted text may hold anything once its quotes are escaped', async () => {
    expect(await found(`title:~'IT\\'S a \\"test\\" + more, ('`)).toEqual([1]);
  });

  test.each(["title:~'it's'", 'title:~\'a "b"\'', "title:''", 'id:[]', 'no_such_column:1'])(
    '%s is 400',
    async (filter) => {
      expect((await list({ filter })).status).toBe(400);
    },
  );

  test("a date is written 'YYYY-MM-DD HH:mm:ss'", async () => {
    const since = posts[0].updated_at.slice(0, 19).replace('T', ' ');
    expect(await found(`updated_at:>='${since}'`)).toEqual([0, 1, 2]);
    expect(await found(`updated_at:<'${since}'`)).toEqual([]);
  });

  test('drafts come first by default, and pages are counted', async () => {
    const { item, body } = await list({ limit: 2 });
    expect(item.id).toBe(posts[1].id);
    expect(body.meta.pagination).toEqual({ page: 1, limit: 2, pages: 2, total: 3, next: 2, prev: null });
    expect((await list({ limit: 2, page: 2 })).body.meta.pagination).toMatchObject({ next: null, prev: 1 });
    expect(await list({ limit: 2, page: 3 })).toMatchObject({ items: [], body: { meta: { pagination: { next: 4 } } } });
  });

  test('Ghost 6 gives at most 100 a page', async () => {
    expect((await list({ limit: 500 })).body.meta.pagination.limit).toBe(getSite().version < 6 ? 500 : 100);
  });

  test('fields, formats and include trim the reply', async () => {
    expect((await list({ fields: 'id', order: 'id asc' })).item).toEqual({ id: posts[0].id });
    const { item } = await list({ fields: 'id,title,updated_at', include: 'tags', formats: 'lexical' });
    expect(Object.keys(item).sort()).toEqual(['id', 'lexical', 'tags', 'title', 'updated_at']);
  });

  test('a lean listing still has the fields that Ghost keeps in a side table', async () => {
    const side = { feature_image_alt: 'Alt', feature_image_caption: 'Caption', email_only: true };
    const { api } = getSite();
    const { id } = await api.make('posts', { title: 'Lean', ...side });
    const lean = { include: 'tags', formats: 'lexical,mobiledoc', fields: ['id', ...Object.keys(side)].join() };
    expect((await api.get('posts', { ...lean, filter: `id:'${id}'` })).item).toMatchObject(side);
  });

  test("a draft's url needs its uuid among the fields", async () => {
    const urlWith = async (fields) => (await list({ filter: 'status:draft', fields })).item.url;
    expect(await urlWith('id,url,status,slug,uuid')).toBe(posts[1].url);
    expect(await urlWith('id,url,status,slug')).toBe(`${getSite().url}/p/`);
  });
});
