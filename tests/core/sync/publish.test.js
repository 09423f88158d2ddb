import { readHistory, readVersion } from '../../../src/commands/history';
import { cancelQueued } from '../../../src/commands/outbox';
import { publishPost, sendPost, unpublishPost } from '../../../src/commands/publish';
import { bodyFrom, bookmarkNode, blocksOf } from '../../../src/content';
import { labelOf } from '../../../src/content/postFields';
import { NOTICES } from '../../../src/sync/receive';
import { body, startBlog, textOf } from '../../support/blog';

const tagNames = (post) => post.tags.map(({ name }) => name);

test('Acceptance check 2: Lost reply', async () => {
  const blog = await startBlog();
  const localId = await blog.draft('Low tide');
  const [{ uuid }] = await blog.rows();
  blog.standIn.dropReply({ method: 'POST' });
  await blog.tap(publishPost, localId);
  expect(blog.onSite()).toMatchObject([{ status: 'draft', footer: `<!-- ${uuid} -->` }]);
  expect(await blog.ops()).toMatchObject([{ kind: 'create', attempts: 1 }]);

  await blog.clock.advance(5000);
  expect(blog.writes().map(({ method }) => method)).toEqual(['POST', 'PUT']);
  expect(blog.onSite()).toMatchObject([{ status: 'published', slug: 'low-tide', footer: null }]);
  expect(await blog.post(localId)).toMatchObject({ syncState: 'clean', remoteId: blog.onSite()[0].id });
});

test('a lost reply to the publishing update is not sent again, and is no conflict', async () => {
  const blog = await startBlog();
  const localId = await blog.draft('Low tide');
  blog.standIn.dropReply({ method: 'PUT' });
  await blog.tap(publishPost, localId);
  await blog.retry();
  expect(blog.writes()).toHaveLength(2);
  expect(await blog.post(localId)).toMatchObject({ syncState: 'clean', siteStatus: 'published' });
});

test('a create that lands after its retry is never shown, and is cleared away', async () => {
  const blog = await startBlog();
  const late = blog.standIn.landLate({ method: 'POST' });
  await blog.tap(publishPost, await blog.draft('Low tide'));
  await blog.retry();
  await late.release();
  expect(blog.onSite().map(({ status }) => status)).toEqual(['published', 'draft']);

  await blog.pull();
  await blog.ctx.engine.wake();
  expect(await blog.rows()).toHaveLength(1);
  expect(blog.onSite()).toMatchObject([{ status: 'published', slug: 'low-tide' }]);
});

test('what goes out is the post as it was at the tap', async () => {
  const blog = await startBlog();
  const localId = await blog.draft('Low tide', 'Finished.');
  const create = blog.standIn.hold({ method: 'POST' });
  const sending = blog.tap(publishPost, localId);
  await create.arrived;
  await blog.edit(localId, { lexical: body('Finished. Half a tho') });
  create.release();
  await sending;
  expect(blog.onSite().map(textOf)).toEqual(['Finished.']);
  const post = await blog.post(localId);
  expect([textOf(post.fields), post.syncState, post.hasEdits]).toEqual(['Finished. Half a tho', 'dirty', true]);
});

test('a tap during an upload is sent after it', async () => {
  const blog = await startBlog();
  const localId = await blog.published('Low tide');
  await blog.edit(localId, { title: 'Second' });
  const update = blog.standIn.hold({ method: 'PUT' });
  const sending = blog.tap(sendPost, localId);
  await update.arrived;
  await blog.edit(localId, { title: 'Third' });
  await sendPost(blog.ctx, { localId });
  update.release();
  await sending;
  expect(blog.onSite()).toMatchObject([{ title: 'Third' }]);
});

test('an update carries only what changed, and keeps status and date', async () => {
  const blog = await startBlog();
  const localId = await blog.published('Low tide');
  const [{ publishedAt }] = blog.onSite();
  await blog.edit(localId, { title: 'High tide' });
  await blog.tap(sendPost, localId);
  expect(Object.keys(blog.writes()[0].body.posts[0]).sort()).toEqual(['title', 'updated_at']);
  expect(blog.onSite()).toMatchObject([{ title: 'High tide', slug: 'low-tide', status: 'published', publishedAt }]);
});

test('hashtags join existing tags whatever their case, and only closing ones leave the body', async () => {
  const blog = await startBlog({
    seed: (site) => ['Travel', 'Street Food'].map((name) => site.seed('tags', { name })),
  });
  await blog.published('Lunch', 'A #quiet day.\n#TRAVEL #street-food');
  const [post] = blog.onSite();
  expect([textOf(post), tagNames(post)]).toEqual(['A #quiet day.', ['quiet', 'Travel', 'Street Food']]);
  expect(blog.site.state.tags).toHaveLength(3);
});

test('tags go as additions and removals, so one added on the site stays', async () => {
  const blog = await startBlog();
  const localId = await blog.published('Lunch', 'Soup. #old');
  await blog.editOnSite({ tags: [{ name: 'old' }, { name: 'From the web' }] });
  await blog.edit(localId, {
    tags: [
      { name: 'old', on: false },
      { name: 'new', on: true },
    ],
  });
  await blog.tap(sendPost, localId);
  expect(tagNames(blog.onSite()[0])).toEqual(['From the web', 'new']);
});

describe('the address', () => {
  test('of a note comes from its first words, and of a post without words from the day', async () => {
    const blog = await startBlog();
    await blog.published('', 'The ferry was late again this morning, so I walked.');
    await blog.published('', '', { featureImage: 'https://pictures.example/a.jpg' });
    expect(blog.onSite().map(({ slug }) => slug)).toEqual(['the-ferry-was-late-again-this', 'note-2027-01-06']);
    expect((await blog.rows()).map(labelOf)).toEqual(['The ferry was late again this morning, so I walked.', 'Photo']);
  });

  test.each([
    ['follows a new title', 'High tide', 'high-tide'],
    ['stays when only punctuation changes', 'Low tide!', 'low-tide'],
  ])('of a draft %s, even when replies are lost', async (_name, title, slug) => {
    const blog = await startBlog();
    const localId = await blog.draft('Low tide');
    await blog.tap(sendPost, localId);
    await blog.edit(localId, { title });
    blog.standIn.dropReply({ method: 'PUT', times: 2 });
    await blog.tap(sendPost, localId);
    await blog.retry();
    await blog.retry();
    await blog.tap(publishPost, localId);
    expect(blog.onSite()).toMatchObject([{ title, slug, status: 'published' }]);
  });

  test.each([
    ['my-year-2', 'looking-back'],
    ['my-year-2026', 'my-year-2026'],
  ])('%s, of a draft made on the site, is %s after a new title', async (slug, after) => {
    const blog = await startBlog({ seed: (site) => site.seed('posts', { title: 'My year', slug }) });
    const [{ localId }] = await blog.rows();
    await blog.edit(localId, { title: 'Looking back' });
    await blog.tap(sendPost, localId);
    expect(blog.onSite()).toMatchObject([{ title: 'Looking back', slug: after }]);
  });

  test('that the writer chose is kept through a new title', async () => {
    const blog = await startBlog();
    const localId = await blog.draft('Low tide', 'Words.', { slug: 'My Walk' });
    await blog.tap(sendPost, localId);
    await blog.edit(localId, { title: 'High tide' });
    await blog.tap(publishPost, localId);
    expect(blog.onSite()).toMatchObject([{ title: 'High tide', slug: 'my-walk' }]);
  });
});

test('link cards are filled in on the way out, and a dead link holds nothing up', async () => {
  const [alive, dead] = ['https://tides.example/', 'https://gone.example/'];
  const blog = await startBlog({ seed: (site) => (site.state.links[alive] = { title: 'Tide tables' }) });
  await blog.published('Links', '', { lexical: bodyFrom([bookmarkNode(alive), bookmarkNode(dead)]) });
  const [post] = blog.onSite();
  expect([post.status, ...blocksOf(post.lexical).map(({ metadata }) => metadata.title)]).toEqual([
    'published',
    'Tide tables',
    dead,
  ]);
});

test.each([
  ['an empty post', { title: ' ', lexical: body('') }, 'There is nothing in this post yet'],
  ['a long title', { title: 'x'.repeat(256) }, 'The title has 256 characters; Ghost allows 255.'],
  ['a long excerpt', { customExcerpt: 'x'.repeat(301) }, 'The excerpt has 301 characters; Ghost allows 300.'],
])('%s is refused before anything is queued', async (_name, fields, message) => {
  const blog = await startBlog();
  await expect(publishPost(blog.ctx, { localId: await blog.draft('Title', 'Words.', fields) })).rejects.toThrow(
    message,
  );
  expect(await blog.ops()).toEqual([]);
});

test('unpublishing keeps unsent edits on the phone', async () => {
  const blog = await startBlog();
  const localId = await blog.published('Low tide');
  await blog.edit(localId, { title: 'Not ready' });
  await blog.tap(unpublishPost, localId);
  expect(blog.onSite()).toMatchObject([{ status: 'draft', title: 'Low tide' }]);
  expect((await blog.post(localId)).fields.title).toBe('Not ready');
});

describe('cancelling a publish', () => {
  async function withPublishOnItsWay() {
    const blog = await startBlog();
    const localId = await blog.draft('Low tide');
    await blog.tap(sendPost, localId);
    const late = blog.standIn.landLate({ method: 'PUT' });
    await blog.tap(publishPost, localId);
    return { blog, localId, late };
  }

  test('shuts out a request that is still on its way', async () => {
    const { blog, localId, late } = await withPublishOnItsWay();
    await blog.tap(cancelQueued, localId);
    expect((await late.release()).status).toBe(409);
    expect(blog.onSite()).toMatchObject([{ status: 'draft' }]);
    expect(await blog.ops()).toEqual([]);
  });

  test('says so when the publish had already landed', async () => {
    const { blog, localId, late } = await withPublishOnItsWay();
    await late.release();
    await blog.tap(cancelQueued, localId);
    expect(await blog.post(localId)).toMatchObject({ status: 'published', notice: NOTICES.publishedBeforeCancel });
  });

  test('whose create may have landed leaves nothing on the site and the text on the phone', async () => {
    const blog = await startBlog();
    const localId = await blog.draft('Low tide');
    blog.standIn.dropReply({ method: 'POST' });
    await blog.tap(publishPost, localId);
    await blog.tap(cancelQueued, localId);
    expect(blog.onSite()).toEqual([]);
    expect(await blog.post(localId)).toMatchObject({ status: 'draft', remoteId: null, fields: { title: 'Low tide' } });
  });
});

test('Update names a hashtag that leaves the text, and History keeps the text as typed', async () => {
  const blog = await startBlog();
  const localId = await blog.published('Fixes');
  await blog.edit(localId, { lexical: body('Fixed in issue #42') });
  expect(await sendPost(blog.ctx, { localId })).toMatchObject({ moved: ['42'] });
  const [{ id }] = await readHistory(blog.ctx, { localId });
  expect(textOf((await readVersion(blog.ctx, { versionId: id })).fields)).toBe('Fixed in issue #42');
  await blog.ctx.engine.wake();
});

test('an audience left to the site is not sent in an update', async () => {
  const blog = await startBlog();
  const localId = await blog.published('Low tide');
  await blog.edit(localId, { visibility: null });
  await blog.tap(sendPost, localId);
  expect([blog.writes(), (await blog.post(localId)).syncState]).toEqual([[], 'clean']);
});

test('a link card stays filled when the editor sends its bare copy again', async () => {
  const url = 'https://tides.example/';
  const blog = await startBlog({ seed: (site) => (site.state.links[url] = { title: 'Tide tables' }) });
  const localId = await blog.published('Links', '', { lexical: bodyFrom([bookmarkNode(url)]) });
  await blog.edit(localId, { lexical: bodyFrom([bookmarkNode(url), ...blocksOf(body('More.'))]) });
  await blog.tap(sendPost, localId);
  expect(blocksOf(blog.onSite()[0].lexical)[0].metadata.title).toBe('Tide tables');
});
