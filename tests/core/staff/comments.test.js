import { fetchComments, moderateComment, readComments } from '../../../src/commands/comments';
import { accounts } from '../../../src/db/accounts';
import { createSite } from '../../../src/demo/site';
import { siteAdapter } from '../../../src/demo/site/adapter';
import { connectAndPull, connectedContext, createTestClock, createTestContext } from '../../support/testContext';

async function setUp(options) {
  const { ctx, site, accountId } = await connectedContext({ staff: true, ...options });
  const post = site.seed('posts', { title: 'Low tide', status: 'published', published_at: '2026-12-01T00:00:00Z' });
  const add = (fields) => site.seed('comments', { post_id: post.id, html: '<p>Words</p>', ...fields });
  return {
    site,
    add,
    fetch: (view, after) => fetchComments(ctx, { accountId, view, after }),
    read: (view) => readComments(ctx, { accountId, view }),
    moderate: (comment, action) => moderateComment(ctx, { accountId, comment, action }),
  };
}

test('hide, approve and delete change the site and every cached list, without Pro', async () => {
  const { site, add, fetch, read, moderate } = await setUp();
  add({ reports: 2 });
  await fetch('reported');
  const [comment] = await read('reported');
  const statuses = async () => [
    site.state.comments[0].status,
    ...(await Promise.all(['all', 'hidden', 'reported'].map(read))).map(([cached]) => cached?.status),
  ];

  await moderate(comment, 'hide');
  expect(await statuses()).toEqual(['hidden', 'hidden', 'hidden', 'hidden']);
  await moderate(comment, 'approve');
  expect(await statuses()).toEqual(['published', 'published', undefined, 'published']);
  await moderate(comment, 'delete');
  expect(await statuses()).toEqual(['deleted', undefined, undefined, undefined]);
});

test('deleting from the first page skips nothing on the second', async () => {
  const { add, fetch, read, moderate } = await setUp();
  for (let count = 0; count < 130; count += 1) add();
  const { next } = await fetch('all');
  await moderate((await read('all'))[0], 'delete');
  expect((await fetch('all', next)).next).toBeNull();
  expect(await read('all')).toHaveLength(129);
});

test('a comment that the site no longer has leaves the list', async () => {
  const { site, add, fetch, read, moderate } = await setUp();
  add();
  await fetch('all');
  site.state.comments = [];
  await expect(moderate((await read('all'))[0], 'hide')).rejects.toThrow('no longer on the site');
  expect(await read('all')).toEqual([]);
});

test('every command takes a staff token', async () => {
  const { add, fetch, read, moderate } = await setUp({ staff: false });
  const comment = add();
  for (const call of [() => fetch('all'), () => read('all'), () => moderate(comment, 'hide')]) {
    await expect(call()).rejects.toThrow('needs a staff token');
  }
  expect(comment.status).toBe('published');
});

test('a site without the route says so', async () => {
  const { fetch } = await setUp({ siteOptions: { version: '5.130' } });
  await expect(fetch('all')).rejects.toMatchObject({ code: 'unavailable', message: expect.stringMatching(/Ghost 6/) });
});

test('an Editor is told who may moderate, and is not asked to reconnect', async () => {
  const clock = createTestClock();
  const site = createSite({ now: clock.now });
  const ctx = await createTestContext({ clock, transport: siteAdapter(site) });
  const accountId = await connectAndPull(ctx, { url: site.url, staffToken: site.addStaff('Editor') });
  await expect(fetchComments(ctx, { accountId, view: 'all' })).rejects.toThrow('Super Editors');
  await expect(moderateComment(ctx, { accountId, comment: { id: 'a'.repeat(24) }, action: 'hide' })).rejects.toThrow(
    'Super Editors',
  );
  expect((await accounts.find(ctx.db, { id: accountId })).needsReconnect).toBe(false);
});
