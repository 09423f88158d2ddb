import { describeOnSites, unique } from './harness';

const MINUTE_MS = 60_000;

describeOnSites('Scheduling', (getSite) => {
  const inMinutes = (minutes) =>
    new Date(Math.floor(getSite().now() / 1000) * 1000 + minutes * MINUTE_MS).toISOString();
  const schedule = (at, name = 'posts') =>
    getSite().api.add(name, { title: unique(), status: 'scheduled', published_at: at });
  const edit = (...args) => getSite().api.edit('posts', ...args);

  test('offsets work and milliseconds are dropped, for pages too', async () => {
    for (const name of ['posts', 'pages']) {
      const { item } = await schedule('2099-01-01T00:00:00.500+02:00', name);
      expect(item).toMatchObject({ status: 'scheduled', published_at: '2098-12-31T22:00:00.000Z' });
    }
  });

  test('the same time sent again with its milliseconds counts as a change', async () => {
    const { item } = await schedule('2099-01-01T00:00:00.500Z');
    const stale = { ...item, updated_at: '2020-01-01T00:00:00.000Z' };
    expect((await edit(stale, { published_at: item.published_at })).status).toBe(200);
    expect((await edit(stale, { published_at: '2099-01-01T00:00:00.500Z' })).status).toBe(409);
  });

  test('a time is needed, and may be at most 2 minutes past', async () => {
    expect((await schedule(undefined)).status).toBe(422);
    expect((await schedule(inMinutes(-1))).item.status).toBe('scheduled');
    expect(await schedule(inMinutes(-3))).toMatchObject({
      status: 422,
      error: { context: 'Date must be at least -2 minutes in the future.', code: null },
    });
  });

  test('it can be moved, and unscheduling keeps the date unless that is cleared', async () => {
    const later = inMinutes(120);
    const { item: moved } = await edit((await schedule(inMinutes(60))).item, { published_at: later });
    const { item: draft } = await edit(moved, { status: 'draft' });
    expect(draft).toMatchObject({ status: 'draft', published_at: later });
    expect((await edit(draft, { published_at: null })).item.published_at).toBeNull();
  });

  test('publishing early keeps the future date unless that is cleared', async () => {
    const at = inMinutes(60);
    expect((await edit((await schedule(at)).item, { status: 'published' })).item.published_at).toBe(at);
    const { item } = await edit((await schedule(at)).item, { status: 'published', published_at: null });
    expect(Date.parse(item.published_at)).toBeLessThanOrEqual(getSite().now());
  });

  test('a published post cannot be scheduled', async () => {
    const post = await getSite().api.make('posts', { title: unique(), status: 'published' });
    expect((await edit(post, { status: 'scheduled', published_at: inMinutes(60) })).status).toBe(422);
  });

  test('a due post goes live by itself, which moves updated_at', async () => {
    const { api, until } = getSite();
    const { item: post } = await schedule(inMinutes(0.05));
    const live = await until(async () => [await api.read('posts', post)].find(({ status }) => status === 'published'));
    expect(live.published_at).toBe(post.published_at);
    expect((await edit(post, { title: 'Stale' })).status).toBe(409);
  });
});
