import { reconnectSite } from '../../../src/commands/connect';
import { readOutbox, retryNow } from '../../../src/commands/outbox';
import { publishPost } from '../../../src/commands/publish';
import { HOUR, MINUTE, SECOND } from '../../../src/constants/timing';
import { accounts } from '../../../src/db/accounts';
import { startBlog } from '../../support/blog';
import { REPLIES } from '../../support/faults';

const ALWAYS = { times: Infinity };
const ghostError = (status, type, context) => ({ status, body: { errors: [{ type, message: 'Failed', context }] } });
const needsReconnect = async (blog) => (await accounts.find(blog.ctx.db, { id: blog.accountId })).needsReconnect;

test('retries come after 5 s, 30 s, 2 min, 10 min and then every 30 min', async () => {
  const blog = await startBlog();
  blog.standIn.dropRequest(ALWAYS);
  await blog.tap(publishPost, await blog.draft('Low tide'));
  for (const delay of [5 * SECOND, 30 * SECOND, 2 * MINUTE, 10 * MINUTE, 30 * MINUTE, 30 * MINUTE]) {
    const before = blog.standIn.requests.length;
    await blog.clock.advance(delay - 1);
    expect(blog.standIn.requests).toHaveLength(before);
    await blog.clock.advance(1);
    expect(blog.standIn.requests).toHaveLength(before + 1);
  }
});

test('Retry-After holds every post of the site, even through a return to the foreground', async () => {
  const blog = await startBlog();
  const localIds = [await blog.draft('One'), await blog.draft('Two')];
  blog.standIn.replyWith(REPLIES.tooManyRequests(120));
  await Promise.all(localIds.map((localId) => publishPost(blog.ctx, { localId })));
  await blog.ctx.engine.wake();
  await blog.clock.advance(119 * SECOND);
  await blog.retry();
  expect(blog.standIn.requests).toHaveLength(1);
  await blog.clock.advance(SECOND);
  expect(blog.onSite().map(({ status }) => status)).toEqual(['published', 'published']);
});

test("a refusal stops that post with the site's reason, and the others go on", async () => {
  const blog = await startBlog();
  const [refused, other] = [await blog.draft('One'), await blog.draft('Two')];
  blog.standIn.replyWith(ghostError(422, 'ValidationError', 'The title is not allowed.'), { method: 'POST' });
  await blog.tap(publishPost, refused);
  await blog.tap(publishPost, other);
  await blog.clock.advance(HOUR);
  expect(blog.onSite()).toMatchObject([{ title: 'Two' }]);
  const { entries } = await readOutbox(blog.ctx, blog);
  expect(entries).toMatchObject([
    { title: 'One', blocker: { state: 'failed', lastError: 'The title is not allowed.' } },
  ]);

  await blog.tap(retryNow, refused);
  expect(blog.onSite()).toHaveLength(2);
});

test.each([
  ['a 500', REPLIES.serverError, 'busy'],
  ["a firewall's page", REPLIES.htmlPage(403), 'intercepted'],
  ["a captive portal's 200", REPLIES.htmlPage(200), 'intercepted'],
  ["a captive portal's JSON", { status: 200, body: { ok: true } }, 'intercepted'],
  ["a wrong host's 404", REPLIES.htmlPage(404), 'intercepted'],
])('%s is named and retried, and never counts as success', async (_name, reply, errorKind) => {
  const blog = await startBlog();
  const localId = await blog.draft('Low tide');
  blog.standIn.replyWith(reply, { method: 'PUT' });
  await blog.tap(publishPost, localId);
  expect(await blog.ops()).toMatchObject([{ state: 'waiting', errorKind }]);
  expect([await needsReconnect(blog), (await blog.post(localId)).siteStatus]).toEqual([false, 'draft']);
  await blog.retry();
  expect(blog.onSite()).toMatchObject([{ status: 'published' }]);
});

test('a redirect that turns a create into a listing adopts no old post', async () => {
  const blog = await startBlog({ seed: (site) => site.seed('posts', { title: 'Old', status: 'published' }) });
  const localId = await blog.draft('New');
  blog.standIn.replyWith(REPLIES.redirect(`${blog.standIn.url}/ghost/api/admin/posts/`), { method: 'POST' });
  await blog.tap(publishPost, localId);
  expect(await blog.ops()).toMatchObject([{ kind: 'create', errorKind: 'moved' }]);
  await blog.retry();
  expect(blog.onSite().map(({ title }) => title)).toEqual(['Old', 'New']);
});

test('a refused key keeps everything, and a new key resumes', async () => {
  const blog = await startBlog();
  blog.standIn.unauthorized(ALWAYS);
  await blog.tap(publishPost, await blog.draft('Low tide'));
  expect(await needsReconnect(blog)).toBe(true);
  blog.standIn.clearFaults();
  await blog.clock.advance(HOUR);
  expect(blog.onSite()).toEqual([]);

  await reconnectSite(blog.ctx, {
    accountId: blog.accountId,
    siteUrl: blog.standIn.url,
    adminKey: blog.standIn.adminKey,
  });
  await blog.ctx.engine.wake();
  expect([await needsReconnect(blog), blog.onSite()[0].status]).toEqual([false, 'published']);
});

test('an action that the role lacks stops the post and is not "reconnect needed"', async () => {
  const blog = await startBlog();
  blog.standIn.replyWith(ghostError(403, 'NoPermissionError'), { method: 'PUT' });
  await blog.tap(publishPost, await blog.draft('Low tide'));
  expect(await blog.ops()).toMatchObject([{ state: 'failed', errorKind: 'forbidden' }]);
  expect(await needsReconnect(blog)).toBe(false);
});

test.each([10 * MINUTE, 5 * HOUR, 24 * 800 * HOUR])('a clock that is %i ms slow is corrected', async (slowBy) => {
  const blog = await startBlog();
  blog.ctx.clock.now = () => blog.clock.now() - slowBy;
  await blog.published('Low tide');
  expect([await needsReconnect(blog), blog.onSite()[0].status]).toEqual([false, 'published']);
});

test('putting the clock back does not put a retry off', async () => {
  const blog = await startBlog();
  blog.standIn.dropRequest();
  await blog.tap(publishPost, await blog.draft('Low tide'));
  blog.ctx.clock.now = () => blog.clock.now() - HOUR;
  await blog.clock.advance(5 * SECOND);
  expect(blog.onSite()).toMatchObject([{ status: 'published' }]);
});

test('no error holds a token', async () => {
  const blog = await startBlog();
  blog.standIn.dropRequest(ALWAYS);
  const error = await blog.pull().catch((caught) => caught);
  expect([error.kind, JSON.stringify(error, Object.getOwnPropertyNames(error))]).toEqual([
    'unreachable',
    expect.not.stringContaining('eyJ'),
  ]);
});
