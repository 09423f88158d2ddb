import { describeOnSites, unique } from './harness';

describeOnSites("A post's tags", (getSite) => {
  const tagged = (tags) => getSite().api.add('posts', { title: 'Tagged', tags });
  const tagsOf = async (tags) => (await tagged(tags)).item.tags;

  test('an id, a slug or the exact name attaches the existing tag', async () => {
    const { id, name, slug } = await getSite().api.make('tags', { name: `Street ${unique()}` });
    for (const tag of [{ id }, { slug }, { name }, name]) expect(await tagsOf([tag])).toMatchObject([{ id, name }]);
  });

  test('a name in another case, or spelt as the slug, makes a second tag', async () => {
    const { name, slug } = await getSite().api.make('tags', { name: `Street ${unique()}` });
    expect(await tagsOf([{ name: name.toUpperCase() }])).toMatchObject([{ slug: `${slug}-2` }]);
    expect(await tagsOf([{ name: slug }])).toMatchObject([{ slug: `${slug}-3` }]);
  });

  test('names that differ only in case count once in one write', async () => {
    const name = unique();
    expect(await tagsOf([name, name.toUpperCase()])).toMatchObject([{ name }]);
  });

  test('a leading # makes an internal tag', async () => {
    const name = unique();
    expect(await tagsOf([`#${name}`])).toMatchObject([{ slug: `hash-${name}`, visibility: 'internal' }]);
  });

  test("a deleted tag's id is refused alone, and makes the tag again with its name", async () => {
    const { api } = getSite();
    const { id, name } = await api.make('tags', { name: unique() });
    await api.remove('tags', { id });
    expect((await tagged([{ id }])).status).toBe(422);
    expect(await tagsOf([{ id, name }])).toMatchObject([{ name }]);
  });

  test('a write replaces the list in order, and leaving it out keeps it', async () => {
    const { api } = getSite();
    const [a, b, c] = [unique(), unique(), unique()];
    const { item: replaced } = await api.edit('posts', (await tagged([a, b])).item, { tags: [c, a] });
    const { item: kept } = await api.edit('posts', replaced, { title: 'Renamed' });
    expect(kept.tags.map(({ name }) => name)).toEqual([c, a]);
  });
});

describeOnSites('Managing tags', (getSite) => {
  test('the same name twice makes two tags, and renaming keeps the slug', async () => {
    const { api } = getSite();
    const name = unique();
    const [first, second] = [await api.make('tags', { name }), await api.make('tags', { name })];
    expect([first.slug, second.slug]).toEqual([name, `${name}-2`]);
    const changes = { name: 'Renamed', description: 'About', accent_color: 'any text' };
    expect((await api.edit('tags', first, changes)).item).toMatchObject({ ...changes, slug: name });
  });

  test.each([
    ['no name', { description: 'x' }],
    ['an empty name', { name: '' }],
    ['a leading comma', { name: ',x' }],
    ['a name over 191 characters', { name: 'x'.repeat(192) }],
    ['a description over 500', { name: 'x', description: 'x'.repeat(501) }],
  ])('%s is 422', async (name, tag) => {
    expect((await getSite().api.add('tags', tag)).status).toBe(422);
  });

  test('search counts posts, and deleting takes the tag off them', async () => {
    const { api } = getSite();
    const word = unique();
    const post = await api.make('posts', { title: 'Tagged', tags: [`Joe's ${word}`] });
    const { items } = await api.get('tags', { filter: `name:~'\\'S ${word}'`, include: 'count.posts' });
    expect(items).toMatchObject([{ id: post.tags[0].id, count: { posts: 1 } }]);
    expect([(await api.remove('tags', items[0])).status, (await api.remove('tags', items[0])).status]).toEqual([
      204, 404,
    ]);
    expect((await api.read('posts', post)).tags).toEqual([]);
  });
});
