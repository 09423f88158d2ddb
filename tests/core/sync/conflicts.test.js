import { keepMine, readConflict, takeSites } from '../../../src/commands/conflicts';
import { readHistory, readVersion } from '../../../src/commands/history';
import { holdPost } from '../../../src/commands/openEditors';
import { fetchLatest, takeWhatWasSetAside } from '../../../src/commands/openPost';
import { publishPost, schedulePost, sendPost, unpublishPost } from '../../../src/commands/publish';
import { discardChanges } from '../../../src/commands/saveEdits';
import { MINUTE } from '../../../src/constants/timing';
import { markDifferences } from '../../../src/content/textDiff';
import { NOTICES } from '../../../src/sync/receive';
import { body, startBlog, textOf } from '../../support/blog';

async function historyOf({ ctx }, localId, reason) {
  const { id } = (await readHistory(ctx, { localId })).find((version) => version.reason === reason);
  return (await readVersion(ctx, { versionId: id })).fields;
}

async function inConflict() {
  const blog = await startBlog();
  const localId = await blog.published('Low tide', 'Original.');
  await blog.editOnSite({ lexical: body('Theirs.'), custom_excerpt: 'Their excerpt' });
  await blog.edit(localId, { lexical: body('Mine.') });
  await blog.tap(sendPost, localId);
  return { blog, localId };
}

test('a change to the body on the site asks, and sends nothing meanwhile', async () => {
  const { blog, localId } = await inConflict();
  const { mine, theirs, clashes, willBePublic } = await readConflict(blog.ctx, { localId });
  expect([textOf(mine), textOf(theirs), clashes, willBePublic]).toEqual(['Mine.', 'Theirs.', ['lexical'], true]);
  expect(blog.writes()).toEqual([]);
});

test('Keep mine sends my text, keeps their other changes and puts theirs in History', async () => {
  const { blog, localId } = await inConflict();
  await blog.tap(keepMine, localId);
  expect([textOf(blog.onSite()[0]), blog.onSite()[0].customExcerpt]).toEqual(['Mine.', 'Their excerpt']);
  expect(textOf(await historyOf(blog, localId, 'site'))).toBe('Theirs.');
});

test("Take site's sends nothing and puts mine in History", async () => {
  const { blog, localId } = await inConflict();
  await blog.tap(takeSites, localId);
  const post = await blog.post(localId);
  expect([textOf(post.fields), post.syncState, blog.writes()]).toEqual(['Theirs.', 'clean', []]);
  expect(textOf(await historyOf(blog, localId, 'mine'))).toBe('Mine.');
});

test('a choice made on a version that has since changed is refused', async () => {
  const { blog, localId } = await inConflict();
  const { siteStamp } = await readConflict(blog.ctx, { localId });
  await blog.editOnSite({ lexical: body('Theirs again.') });
  await blog.pull();
  await expect(keepMine(blog.ctx, { localId, siteStamp })).rejects.toThrow('changed on the site again');
});

test.each([
  ['their title and my excerpt', { title: 'Theirs' }, { customExcerpt: 'Mine' }, 'conflict'],
  ['their excerpt and my excerpt', { custom_excerpt: 'Theirs' }, { customExcerpt: 'Mine' }, 'conflict'],
  ['their excerpt and my title', { custom_excerpt: 'Theirs' }, { title: 'Mine' }, 'clean'],
  ['the same new title from both', { title: 'Same' }, { title: 'Same' }, 'clean'],
  ['their unpublishing and my title', { status: 'draft' }, { title: 'Mine' }, 'conflict'],
])('%s end as %s', async (_name, theirs, mine, syncState) => {
  const blog = await startBlog();
  const localId = await blog.published('Low tide');
  await blog.editOnSite(theirs);
  await blog.edit(localId, mine);
  await blog.tap(sendPost, localId);
  expect((await blog.post(localId)).syncState).toBe(syncState);
});

test('a scheduled post going live is no conflict', async () => {
  const blog = await startBlog();
  const localId = await blog.draft('Low tide');
  await blog.tap(schedulePost, localId, { publishAt: blog.clock.now() + 5 * MINUTE });
  await blog.edit(localId, { title: 'High tide' });
  await blog.clock.advance(10 * MINUTE);
  await blog.tap(sendPost, localId);
  expect(blog.onSite()).toMatchObject([{ title: 'High tide', status: 'published' }]);
});

test('Keep mine does not unpublish a draft that went live, and says that the edit will be public', async () => {
  const blog = await startBlog();
  const localId = await blog.draft('Low tide');
  await blog.tap(sendPost, localId);
  await blog.editOnSite({ status: 'published' });
  await blog.edit(localId, { title: 'Mine' });
  await blog.tap(sendPost, localId);
  expect(await readConflict(blog.ctx, { localId })).toMatchObject({ clashes: ['status'], willBePublic: true });
  await blog.tap(keepMine, localId);
  expect(blog.onSite()).toMatchObject([{ title: 'Mine', status: 'published' }]);
});

test('a post edited here and deleted there becomes a local draft', async () => {
  const blog = await startBlog();
  const localId = await blog.published('Low tide');
  blog.site.call('DELETE', `posts/${blog.onSite()[0].id}/`);
  await blog.edit(localId, { title: 'Mine' });
  await blog.tap(sendPost, localId);
  expect([blog.onSite(), await blog.ops()]).toEqual([[], []]);
  expect(await blog.post(localId)).toMatchObject({
    status: 'draft',
    remoteId: null,
    notice: NOTICES.deletedOnSite,
    fields: { title: 'Mine' },
  });
});

test("Discard changes goes to the site's newest version", async () => {
  const blog = await startBlog();
  const localId = await blog.published('Low tide');
  await blog.edit(localId, { title: 'Mine' });
  await blog.editOnSite({ title: 'Theirs' });
  await blog.pull();
  expect((await blog.post(localId)).fields.title).toBe('Mine');
  await discardChanges(blog.ctx, { localId });
  expect(await blog.post(localId)).toMatchObject({ syncState: 'clean', fields: { title: 'Theirs' } });
  expect((await historyOf(blog, localId, 'discarded')).title).toBe('Mine');
});

describe('with the post open', () => {
  async function openAndOutdated() {
    const blog = await startBlog();
    const localId = await blog.published('Low tide', 'Original.');
    const release = holdPost(blog.ctx, localId, { flush: async () => true });
    await blog.editOnSite({ lexical: body('Theirs.') });
    await blog.pull();
    return { blog, localId, release };
  }

  test('typing on the old text after a pull is a conflict, not an overwrite', async () => {
    const { blog, localId } = await openAndOutdated();
    await blog.edit(localId, { lexical: body('Original. Mine.') });
    await blog.tap(sendPost, localId);
    expect([(await blog.post(localId)).syncState, textOf(blog.onSite()[0])]).toEqual(['conflict', 'Theirs.']);
  });

  test('an editor that picks up the newer text builds on it', async () => {
    const { blog, localId } = await openAndOutdated();
    const latest = await fetchLatest(blog.ctx, { localId });
    await latest.accept();
    await blog.edit(localId, { lexical: body(`${textOf(latest.fields)} Mine.`) });
    await blog.tap(sendPost, localId);
    expect(textOf(blog.onSite()[0])).toBe('Theirs. Mine.');
  });

  test('closing it untouched takes the newer text', async () => {
    const { blog, localId, release } = await openAndOutdated();
    release();
    await takeWhatWasSetAside(blog.ctx, { localId });
    expect(textOf((await blog.post(localId)).fields)).toBe('Theirs.');
  });
});

test('differences are marked word by word, and long equal runs are cut', () => {
  const same = ['a', 'b', 'c', 'd'].join('\n');
  const { mine, theirs } = markDifferences(`${same}\nthe red boat`, `${same}\nthe blue boat`);
  const shown = (side) =>
    side.map((parts) => parts.map(({ text, isChanged }) => (isChanged ? `[${text}]` : text)).join(''));
  expect([shown(mine), shown(theirs)]).toEqual([
    ['…\nd', 'the [red] boat'],
    ['…\nd', 'the [blue] boat'],
  ]);
});

test('Keep mine sends the version that it showed, with what was typed since the conflict', async () => {
  const { blog, localId } = await inConflict();
  await blog.edit(localId, { lexical: body('Mine and theirs.') });
  expect(textOf((await readConflict(blog.ctx, { localId })).mine)).toBe('Mine and theirs.');
  await blog.tap(keepMine, localId);
  expect(textOf(blog.onSite()[0])).toBe('Mine and theirs.');
});

test('Unpublish goes through beside a conflict, and touches neither text', async () => {
  const { blog, localId } = await inConflict();
  await blog.tap(unpublishPost, localId);
  const post = await blog.post(localId);
  expect([blog.onSite()[0].status, textOf(blog.onSite()[0]), post.status, textOf(post.fields)]).toEqual([
    'draft',
    'Theirs.',
    'draft',
    'Mine.',
  ]);
  await blog.tap(sendPost, localId);
  expect((await readConflict(blog.ctx, { localId })).clashes).toEqual(['lexical']);
});

test('a change of status that the phone has already shown is no conflict', async () => {
  const blog = await startBlog();
  const localId = await blog.published('Low tide');
  await blog.edit(localId, { title: 'Mine' });
  await blog.editOnSite({ status: 'draft' });
  await blog.pull();
  await blog.tap(publishPost, localId);
  expect(blog.onSite()).toMatchObject([{ title: 'Mine', status: 'published' }]);
});

test('publishing an open post that the site has deleted says so, and sends nothing', async () => {
  const blog = await startBlog();
  const localId = await blog.published('Low tide');
  holdPost(blog.ctx, localId, { flush: async () => true });
  blog.site.call('DELETE', `posts/${blog.onSite()[0].id}/`);
  await fetchLatest(blog.ctx, { localId });
  expect((await blog.post(localId)).notice).toBe(NOTICES.goneFromSite);
  await blog.edit(localId, { title: 'Mine' });
  expect(await sendPost(blog.ctx, { localId })).toMatchObject({ queued: false, notice: NOTICES.deletedOnSite });
});

test('Unpublish alone takes in a newer text from the site', async () => {
  const blog = await startBlog();
  const localId = await blog.published('Low tide');
  await blog.editOnSite({ lexical: body('Theirs.'), status: 'draft' });
  await blog.tap(unpublishPost, localId);
  const post = await blog.post(localId);
  expect([textOf(post.fields), post.syncState]).toEqual(['Theirs.', 'clean']);
});
