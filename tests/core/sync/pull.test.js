import { EventEmitter, once } from 'node:events';

import { connectSite } from '../../../src/commands/connect';
import { publishPost } from '../../../src/commands/publish';
import { DAY, HOUR } from '../../../src/constants/timing';
import { countOnSite, postsOnSite } from '../../../src/db/posts';
import { body, startBlog } from '../../support/blog';
import { httpTransport } from '../../support/httpTransport';
import { connectAndPull, createTestContext } from '../../support/testContext';

const YEAR_AGO = Date.parse('2026-01-06T00:00:00Z');

const archiveOf =
  (count, spacing = HOUR) =>
  (site) => {
    for (let index = 0; index < count; index += 1) {
      const date = YEAR_AGO + index * spacing;
      site.seed('posts', {
        title: `Post ${index}`,
        slug: `p${index}`,
        lexical: body('Words.'),
        status: 'published',
        updated_at: date,
        published_at: date,
      });
    }
  };

const titles = async (blog) => (await blog.rows()).map(({ title }) => title).sort();

test('a first pull shows the newest at once, reports progress, and resumes where it was cut', async () => {
  const { standIn, clock } = await startBlog({ seed: archiveOf(450) });
  const ctx = await createTestContext({ transport: httpTransport, clock });
  const progress = [];
  ctx.events.on('sync', ({ archive }) => archive && progress.push(archive));
  standIn.dropRequest({ path: /order=id.*(page=[4-6]|filter=)/, times: Infinity });
  const accountId = await connectSite(ctx, { siteUrl: standIn.url, adminKey: standIn.adminKey });
  await expect(ctx.engine.pull(accountId)).rejects.toMatchObject({ kind: 'unreachable' });
  expect(progress[0]).toEqual({ done: 25, total: 450 });
  expect(await countOnSite(ctx.db, accountId, 'post')).toBe(300);

  standIn.clearFaults();
  standIn.requests.length = 0;
  await clock.advance(5000);
  expect(await countOnSite(ctx.db, accountId, 'post')).toBe(450);
  expect(standIn.requests.filter(({ url }) => /order=id/.test(url) && !/filter=id/.test(url))).toEqual([]);
  ctx.engine.stop();
});

test.each([
  ['runs to its end', false],
  ['is then cut', true],
])('a post deleted under a first pull that %s hides no other post', async (_name, isCut) => {
  const { standIn, site, clock } = await startBlog({ seed: archiveOf(450) });
  const newest = site.state.posts.at(-1);
  const line = new EventEmitter();
  const [firstAnswered, secondAsked] = [once(line, 'answered'), once(line, 'asked')];
  let isLineUp = !isCut;
  // The second page is asked for by offset, and is answered after the first page's newest post has gone.
  async function shiftingLine(config) {
    const { include, order, filter, page } = config.params ?? {};
    if (!include || order !== 'id desc') return httpTransport(config);
    if (!filter && page === 1) return httpTransport(config).finally(() => line.emit('answered') && secondAsked);
    line.emit('asked');
    await firstAnswered;
    if (!filter && page === 2) site.call('DELETE', `posts/${newest.id}/`);
    else if (!isLineUp) throw Object.assign(new Error('cut'), { config });
    return httpTransport(config);
  }
  const ctx = await createTestContext({ transport: shiftingLine, clock });
  const accountId = await connectSite(ctx, { siteUrl: standIn.url, adminKey: standIn.adminKey });
  if (isCut) await expect(ctx.engine.pull(accountId)).rejects.toMatchObject({ kind: 'unreachable' });
  isLineUp = true;
  await ctx.engine.pull(accountId);
  const stored = (await postsOnSite(ctx.db, accountId, 'post')).map(({ remoteId }) => remoteId);
  expect(stored).toHaveLength(449);
  expect(stored.sort()).toEqual(site.state.posts.map(({ id }) => id).sort());
  ctx.engine.stop();
});

test('a long archive arrives whole, and no page makes the site skip more than five others', async () => {
  const { standIn, clock } = await startBlog({ seed: archiveOf(1250) });
  const ctx = await createTestContext({ transport: httpTransport, clock });
  const accountId = await connectAndPull(ctx, { url: standIn.url, adminKey: standIn.adminKey });
  const pages = standIn.requests.flatMap(({ url }) => /order=id.*page=(\d+)/.exec(url)?.[1] ?? []).map(Number);
  expect([await countOnSite(ctx.db, accountId, 'post'), pages.length, Math.max(...pages)]).toEqual([1250, 13, 6]);
  ctx.engine.stop();
});

test('a first pull gets through on a line where pages time out if they share it', async () => {
  const { standIn, clock } = await startBlog({ seed: archiveOf(450) });
  const sharing = new Set();
  async function slowLine(config) {
    if (config.params?.order !== 'id desc') return httpTransport(config);
    const page = { isStarved: false };
    sharing.add(page);
    if (sharing.size > 1) sharing.forEach((each) => (each.isStarved = true));
    const response = await httpTransport(config).finally(() => sharing.delete(page));
    if (page.isStarved) throw Object.assign(new Error('timeout'), { config });
    return response;
  }
  const ctx = await createTestContext({ transport: slowLine, clock });
  const failures = [];
  ctx.events.on('sync', ({ postPullFailure }) => postPullFailure && failures.push(postPullFailure));
  const accountId = await connectSite(ctx, { siteUrl: standIn.url, adminKey: standIn.adminKey });
  await expect(ctx.engine.pull(accountId)).rejects.toMatchObject({ kind: 'unreachable' });
  await expect(ctx.engine.pull(accountId)).rejects.toMatchObject({ kind: 'unreachable' });
  await ctx.engine.pull(accountId);
  expect(await countOnSite(ctx.db, accountId, 'post')).toBe(450);
  expect(failures).toEqual(Array(2).fill(expect.stringContaining('reach')));
  ctx.engine.stop();
});

test('a pull of posts does not clear the reason why the pages are missing', async () => {
  const { standIn, clock } = await startBlog();
  const ctx = await createTestContext({ transport: httpTransport, clock });
  const accountId = await connectAndPull(ctx, { url: standIn.url, adminKey: standIn.adminKey });
  const status = {};
  ctx.events.on('sync', (changes) => Object.assign(status, changes));
  standIn.dropRequest({ path: /pages/, times: Infinity });
  await expect(ctx.engine.pull(accountId, 'page')).rejects.toMatchObject({ kind: 'unreachable' });
  await ctx.engine.pull(accountId);
  expect(status.pagePullFailure).toContain('reach');
  ctx.engine.stop();
});

test.each([
  ['spread over time', HOUR],
  ['imported in one second', 0],
])('a refresh with nothing new costs two requests, for posts %s', async (_name, spacing) => {
  const blog = await startBlog({ seed: archiveOf(250, spacing) });
  await blog.pull();
  expect(blog.standIn.requests).toHaveLength(2);
});

test('a refresh brings edits, new posts, backdated imports and deletions', async () => {
  const blog = await startBlog({ seed: archiveOf(3) });
  const [edited, deleted] = blog.onSite();
  await blog.editOnSite({ title: 'Edited' }, edited);
  blog.site.call('DELETE', `posts/${deleted.id}/`);
  blog.site.call('POST', 'posts/', { posts: [{ title: 'New' }] });
  await blog.pull();
  expect(await titles(blog)).toEqual(['Edited', 'New', 'Post 2']);

  blog.site.seed('posts', { title: 'Imported', updated_at: YEAR_AGO - DAY });
  await blog.pull();
  expect(await titles(blog)).toContain('Imported');
});

test('a refresh sees a schedule come due within the second that it was set', async () => {
  const blog = await startBlog({
    seed: (site) => site.seed('posts', { title: 'Due', status: 'scheduled', published_at: '2030-01-01' }),
  });
  blog.site.state.posts[0].status = 'published';
  await blog.pull();
  expect(await blog.rows()).toMatchObject([{ status: 'published' }]);
});

test('a post dated far ahead does not hide later changes', async () => {
  const seed = (site) => [
    archiveOf(1)(site),
    site.seed('posts', { title: 'Future', updated_at: '2035-01-01T00:00:00Z' }),
  ];
  const blog = await startBlog({ seed });
  await blog.editOnSite({ title: 'Edited' });
  await blog.pull();
  expect(await titles(blog)).toEqual(['Edited', 'Future']);
});

test('the daily sweep catches a change of tags alone', async () => {
  const blog = await startBlog({ seed: archiveOf(3) });
  await blog.editOnSite({ tags: [{ name: 'Travel' }] });
  const oldest = async () => (await blog.rows()).find(({ title }) => title === 'Post 0');
  await blog.pull();
  expect((await oldest()).tags).toEqual([]);
  await blog.clock.advance(DAY);
  await blog.pull();
  expect((await oldest()).tags).toEqual(['Travel']);
});

test('a pull does not double a post whose create is unconfirmed', async () => {
  const blog = await startBlog();
  blog.standIn.dropReply({ method: 'POST' });
  await blog.tap(publishPost, await blog.draft('Low tide'));
  await blog.pull();
  expect(await blog.rows()).toHaveLength(1);
  await blog.retry();
  expect(blog.onSite()).toMatchObject([{ status: 'published' }]);
});

test('a pull that cannot read the database does not spoil later ones', async () => {
  const blog = await startBlog({ seed: archiveOf(1) });
  await blog.editOnSite({ title: 'Edited' });
  jest.spyOn(blog.ctx.db, 'get').mockRejectedValueOnce(new Error('database is locked'));
  await expect(blog.pull()).rejects.toThrow('locked');
  await blog.pull();
  expect(await titles(blog)).toEqual(['Edited']);
});
