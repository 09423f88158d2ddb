import { describeOnSites, unique } from './harness';

const DAY_MS = 86_400_000;

describeOnSites('Traffic on a site with no analytics', (getSite) => {
  const day = (offset) => new Date(getSite().now() + offset * DAY_MS).toISOString().slice(0, 10);
  const range = () => ({ date_from: day(-7), date_to: day(1), timezone: 'Etc/UTC' });
  let post;

  beforeAll(async () => {
    post = await getSite().api.make('posts', { title: unique(), status: 'published' });
  });

  test('the setting to trust is web_analytics_enabled', async () => {
    expect((await getSite().api.get('settings')).items).toEqual(
      expect.arrayContaining([
        { key: 'web_analytics', value: true },
        { key: 'web_analytics_enabled', value: false },
      ]),
    );
    expect((await getSite().staff.get('tinybird/token')).body).toEqual({ tinybird: null });
  });

  test('the content routes answer 200, with no visits', async () => {
    const { staff } = getSite();
    expect(await staff.get('stats/top-content', range())).toMatchObject({ status: 200, items: [] });
    expect((await staff.get('stats/top-posts-views', { ...range(), limit: 1 })).items).toMatchObject([
      {
        post_id: expect.any(String),
        title: expect.any(String),
        views: 0,
        published_at: expect.stringMatching(/^[\d-]{10} [\d:]{8}$/),
      },
    ]);
    expect((await staff.get(`stats/posts/${post.id}/stats`)).item).toMatchObject({
      visitors: 0,
      recipient_count: null,
      open_rate: null,
    });
    const counts = await staff.request('POST', 'stats/posts-visitor-counts/', { postUuids: [post.uuid] });
    expect([counts.status, counts.item]).toEqual([200, { data: { visitor_counts: {} } }]);
    expect((await staff.get('stats/top-sources-growth')).items).toEqual(expect.any(Array));
  });

  test('member growth has a row a day, and counts a new member', async () => {
    const { api, staff } = getSite();
    const growth = () => staff.get('stats/member_count', { date_from: day(-2) });
    const before = (await growth()).body.meta.totals;
    await api.make('members', { email: `${unique()}@example.com` });
    const { items, body } = await growth();
    expect(items.map(({ date }) => date)).toEqual([day(-2), day(-1), day(0)]);
    expect(body.meta.totals).toEqual({ ...before, free: before.free + 1 });
    expect(items[2]).toMatchObject(body.meta.totals);
  });
});
