import { addStaffToken } from '../../../src/commands/connect';
import { readTraffic } from '../../../src/commands/traffic';
import { accounts } from '../../../src/db/accounts';
import { connectedContext } from '../../support/testContext';

async function setUp(options) {
  const { ctx, site, accountId } = await connectedContext({ staff: true, ...options });
  const post = (title) => site.seed('posts', { title, status: 'published', published_at: '2026-12-01T00:00:00Z' });
  const { id } = post('Low tide');
  post('Unread');
  const visits = { '2026-12-30': 100, '2026-12-31': 3, '2027-01-06': 4 };
  for (const [date, count] of Object.entries(visits)) site.seed('visits', { post_id: id, date, count });
  return { ctx, site, accountId, read: () => readTraffic(ctx, { accountId, days: 7 }) };
}

test('the figures cover exactly the period, without Pro', async () => {
  const { site, read } = await setUp();
  site.seed('members', { email: 'old@example.com', created_at: '2026-12-30T23:00:00Z' });
  site.seed('members', { email: 'new@example.com', status: 'paid', created_at: '2026-12-31T01:00:00Z' });
  expect(await read()).toEqual({
    siteVersion: '6.65',
    visits: { topContent: [{ title: 'Low tide', count: 7 }], postViews: [{ title: 'Low tide', count: 7 }] },
    members: { before: { all: 1, paid: 0 }, now: { all: 2, paid: 1 } },
  });
});

test("the period follows the site's calendar", async () => {
  const { site, read } = await setUp();
  site.state.settings.timezone = 'Pacific/Honolulu';
  expect((await read()).visits.topContent).toEqual([{ title: 'Low tide', count: 103 }]);
});

test('a site without analytics says so, and still has member growth', async () => {
  const { site, read } = await setUp();
  site.state.settings.web_analytics_enabled = false;
  const { visits, members } = await read();
  expect(visits).toEqual({ lack: expect.stringContaining('does not count visits') });
  expect(members.now).toEqual({ all: 0, paid: 0 });
});

test('an Author sees visits and is told who may see members', async () => {
  const { ctx, site, accountId, read } = await setUp();
  await addStaffToken(ctx, { accountId, staffToken: site.addStaff('Author') });
  const { visits, members } = await read();
  expect(visits.postViews).toHaveLength(1);
  expect(members.lack).toContain('Super Editors');
  expect((await accounts.find(ctx.db, { id: accountId })).needsReconnect).toBe(false);
});

test('Ghost 5 has no traffic until it is upgraded', async () => {
  const { ctx, site, accountId, read } = await setUp({ siteOptions: { version: '5.130' } });
  expect(await read()).toEqual({ siteVersion: '5.130' });
  Object.assign(site, { version: '6.1', major: 6 });
  expect((await read()).visits.topContent).toHaveLength(1);
  expect((await accounts.find(ctx.db, { id: accountId })).siteVersion).toBe('6.1');
});

test('it takes a staff token', async () => {
  const { read } = await setUp({ staff: false });
  await expect(read()).rejects.toThrow('needs a staff token');
});
