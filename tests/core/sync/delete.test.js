import { deletePost, undoDelete } from '../../../src/commands/deletePost';
import { publishPost, sendPost } from '../../../src/commands/publish';
import { HOUR } from '../../../src/constants/timing';
import { sqliteHandle } from '../../support/sqliteHandle';
import { startBlog } from '../../support/blog';
import { httpTransport } from '../../support/httpTransport';
import { createTestContext } from '../../support/testContext';

test('nothing is sent for 5 s, even on a return to the foreground, and then the post is deleted', async () => {
  const blog = await startBlog();
  await blog.tap(deletePost, await blog.published('Low tide'));
  await blog.clock.advance(4999);
  await blog.retry();
  expect([blog.standIn.requests, (await blog.rows())[0].deletedPending]).toEqual([[], true]);
  await blog.clock.advance(1);
  expect([blog.onSite(), await blog.rows()]).toEqual([[], []]);
});

test('Undo brings the post back with its queued publish', async () => {
  const blog = await startBlog();
  const localId = await blog.draft('Low tide');
  blog.standIn.dropRequest();
  await blog.tap(publishPost, localId);
  await blog.tap(deletePost, localId);
  await blog.retry();
  expect(blog.onSite()).toEqual([]);
  await blog.tap(undoDelete, localId);
  await blog.clock.advance(HOUR);
  expect(blog.onSite()).toMatchObject([{ status: 'published' }]);
});

test('a local post is deleted with no network', async () => {
  const blog = await startBlog();
  await blog.tap(deletePost, await blog.draft('Low tide'));
  await blog.clock.advance(5000);
  expect([await blog.rows(), blog.standIn.requests]).toEqual([[], []]);
});

test('a delete holds across a restart, for a post whose create may have landed', async () => {
  const sqlite = sqliteHandle();
  const blog = await startBlog({ sqlite });
  const localId = await blog.draft('Low tide');
  blog.standIn.dropReply({ method: 'POST' });
  await blog.tap(publishPost, localId);
  await blog.tap(deletePost, localId);
  blog.ctx.engine.stop();
  await blog.clock.sleep(5000);

  const relaunched = await createTestContext({
    sqlite,
    clock: blog.clock,
    keychain: blog.ctx.keychain,
    transport: httpTransport,
  });
  await relaunched.engine.wake();
  expect([blog.onSite(), await blog.rows(), await blog.ops()]).toEqual([[], [], []]);
});

test('a delete that the site refuses brings the post back and says why', async () => {
  const blog = await startBlog();
  const localId = await blog.published('Low tide');
  blog.standIn.replyWith({ status: 403, body: { errors: [{ type: 'NoPermissionError' }] } }, { method: 'DELETE' });
  await blog.tap(deletePost, localId);
  await blog.clock.advance(5000);
  expect(await blog.post(localId)).toMatchObject({ isDeleted: false, notice: expect.stringContaining('not allowed') });
});

test('Undo says when it is too late', async () => {
  const blog = await startBlog();
  const localId = await blog.published('Low tide');
  blog.standIn.dropReply({ method: 'DELETE' });
  await blog.tap(deletePost, localId);
  await blog.clock.advance(5000);
  await expect(undoDelete(blog.ctx, { localId })).rejects.toThrow('too late');
});

test('a refused delete does not let a publish queued before it go out', async () => {
  const blog = await startBlog();
  const localId = await blog.draft('Low tide');
  await blog.tap(sendPost, localId);
  blog.standIn.dropRequest();
  await blog.tap(publishPost, localId);
  blog.standIn.replyWith({ status: 403, body: { errors: [{ type: 'NoPermissionError' }] } }, { method: 'DELETE' });
  await blog.tap(deletePost, localId);
  await blog.clock.advance(HOUR);
  expect([blog.onSite()[0].status, await blog.ops()]).toEqual(['draft', []]);
});
