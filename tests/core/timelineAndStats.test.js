import { saveEdits } from '../../src/commands/saveEdits';
import { readStats } from '../../src/commands/stats';
import { createListReader } from '../../src/commands/timeline';
import { bodyFrom, paragraphsFrom } from '../../src/content';
import { connectedContext } from '../support/testContext';

async function blogWith(posts) {
  const { ctx, site, accountId } = await connectedContext();
  for (const [index, { text = 'one two', ...fields }] of posts.entries()) {
    const usual = { title: `Post ${index}`, status: 'published', published_at: new Date(2026, 11, 15).getTime() };
    site.seed('posts', { ...usual, lexical: bodyFrom(paragraphsFrom(text)), ...fields });
  }
  await ctx.engine.pull(accountId);
  const reader = createListReader();
  const list = async (view, pages = 1) =>
    (await reader(ctx, { view: { accountId, type: 'post', ...view }, limit: pages * 20 })).rows;
  const edit = (localId, patch) => saveEdits(ctx, { localId, patch });
  return { list, edit, stats: (range) => readStats(ctx, { accountId, range }) };
}

test.each(['updated', 'newest', 'oldest', 'longest', 'shortest'])(
  'paging by %s lists tied posts once each',
  async (sort) => {
    const { list } = await blogWith(Array.from({ length: 45 }, () => ({})));
    const first = await list({ sort }, 1);
    const all = await list({ sort }, 3);
    expect(first).toHaveLength(20);
    expect(all[0]).toBe(first[0]);
    expect(new Set(all.map((row) => row.localId)).size).toBe(45);
  },
);

test('search needs every word, ignores case and accents, and has no wildcards', async () => {
  const { list } = await blogWith([{ text: 'Un Café à 100% 東京' }, { text: 'cafe 1000' }]);
  expect(await list({ search: 'CAFE' })).toHaveLength(2);
  expect(await list({ search: '_' })).toEqual([]);
  const rows = await list({ search: 'cafe 100% 東京' });
  expect(rows).toHaveLength(1);
  expect(rows[0].match.passage.filter((piece) => piece.isMatch).map((piece) => piece.text)).toEqual([
    'Café',
    '100%',
    '東京',
  ]);
});

test('search finds a repeated word and part of a word, and quotes the text as the phone has it', async () => {
  const { list, edit } = await blogWith([{ text: 'tide after tide, the ebbtide' }]);
  const passageOf = async (search) => (await list({ search }))[0]?.match.passage.map(({ text }) => text).join('');
  expect(await passageOf('tide, bbti')).toBe('tide after tide, the ebbtide');
  await edit((await list({}))[0].localId, { lexical: bodyFrom(paragraphsFrom('tide and slack water')) });
  expect(await passageOf('slack')).toBe('tide and slack water');
  expect(await passageOf('ebbtide')).toBeUndefined();
});

test('statistics count live posts by local month, and a bar leads to exactly its posts', async () => {
  const { list, stats } = await blogWith([
    { text: 'word '.repeat(266), tags: ['Travel'], published_at: new Date(2026, 11, 31, 23, 59).getTime() },
    { tags: ['Travel', '#import'], published_at: new Date(2027, 0, 4).getTime() },
    { status: 'draft', published_at: null },
  ]);
  const all = await stats('all');
  expect(all.totals).toEqual({ posts: 2, words: 268, minutes: 3, average: 134 });
  expect(all.months.map((month) => month.posts)).toEqual([...Array(10).fill(0), 1, 1]);
  expect(all.streak).toEqual({ current: 2, best: 2 });
  expect(all.tags).toEqual([{ name: 'Travel', count: 2 }]);
  expect(all.standing).toEqual({ published: 2, drafts: 1, scheduled: 0, waiting: 0 });
  expect((await stats(2026)).totals.posts).toBe(1);
  const december = await list({ filters: { status: 'live', period: all.months[10] } });
  expect(december.map((row) => row.title)).toEqual(['Post 0']);
});

test('the status, tag, image and unsynced filters combine, and the list follows a write', async () => {
  const picture = { feature_image: 'https://pictures.example/a.jpg' };
  const { list, edit } = await blogWith([
    { tags: ['Travel'], ...picture },
    { tags: ['Travel'] },
    { tags: ['Travel'], status: 'draft', published_at: null, ...picture },
    { tags: ['Travelling'], ...picture },
  ]);
  const titles = async (filters) => (await list({ filters })).map(({ title }) => title).sort();
  expect(await titles({ tag: 'Travel', hasImage: true })).toEqual(['Post 0', 'Post 2']);
  expect(await titles({ tag: 'Travel', hasImage: true, status: 'published' })).toEqual(['Post 0']);
  expect(await titles({ unsynced: true })).toEqual([]);

  const [draft] = await list({ filters: { status: 'draft' } });
  await edit(draft.localId, { title: 'Renamed' });
  expect([await titles({ status: 'draft' }), await titles({ unsynced: true })]).toEqual([['Renamed'], ['Renamed']]);
});
