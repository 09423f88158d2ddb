import { addImages, cleanUpImages } from '../../../src/commands/images';
import { publishPost, sendPost, unpublishPost } from '../../../src/commands/publish';
import { appendBlocks, assetSrc, blocksOf, imageNode } from '../../../src/content';
import { body, startBlog, textOf } from '../../support/blog';

const jpeg = (size) => Uint8Array.from({ length: size }, (_, index) => [0xff, 0xd8, 0xff][index] ?? 1);

async function withPhoto(options, size = 1000) {
  const blog = await startBlog(options);
  const localId = await blog.draft('Pier');
  const sources = [blog.ctx.photos.offer({ name: 'pier.jpg', bytes: jpeg(size) })];
  const { images } = await addImages(blog.ctx, { accountId: blog.accountId, localId, sources });
  const src = assetSrc(images[0].id);
  await blog.edit(localId, { lexical: appendBlocks(body('Words.'), [imageNode({ src })]) });
  return { blog, localId, src };
}

const sourcesIn = ({ lexical }) => blocksOf(lexical).flatMap((node) => node.src ?? []);

test('the post waits for its image, and names it by its address on the site', async () => {
  const { blog, localId } = await withPhoto();
  blog.standIn.dropReply({ path: 'images/upload' });
  await blog.tap(publishPost, localId);
  expect([(await blog.ops()).map(({ kind }) => kind), blog.onSite()]).toEqual([['imageUpload', 'create'], []]);
  await blog.retry();
  expect(sourcesIn(blog.onSite()[0])).toEqual([blog.site.state.uploads.at(-1).url]);
});

test("a later edit uploads nothing again, and the editor still shows the phone's copy", async () => {
  const { blog, localId, src } = await withPhoto();
  await blog.tap(publishPost, localId);
  const { fields } = await blog.post(localId);
  expect(sourcesIn(fields)).toEqual([src]);
  await blog.edit(localId, { lexical: fields.lexical.replace('Words', 'Other words'), featureImage: src });
  await blog.tap(sendPost, localId);
  const [{ url }, ...others] = blog.site.state.uploads;
  expect([others, sourcesIn(blog.onSite()[0]), blog.onSite()[0].featureImage]).toEqual([[], [url], url]);
});

test('a 413 is tried again smaller', async () => {
  const { blog, localId } = await withPhoto({ standIn: { uploadLimit: 3000 } }, 4000);
  await blog.tap(publishPost, localId);
  expect([blog.site.state.uploads.map(({ size }) => size), blog.onSite()[0].status]).toEqual([[2000], 'published']);
});

test('a missing file names the image and keeps the text, and removing it lets the post go', async () => {
  const { blog, localId } = await withPhoto();
  await blog.ctx.files.remove((await blog.ctx.files.list())[0]);
  await blog.tap(publishPost, localId);
  const post = await blog.post(localId);
  expect([post.syncState, textOf(post.fields), post.failure.message]).toEqual([
    'failed',
    'Words.',
    expect.stringContaining('“pier.jpg”'),
  ]);
  await blog.edit(localId, { lexical: body('Words.') });
  await blog.tap(sendPost, localId);
  expect(blog.onSite()).toMatchObject([{ status: 'published' }]);
});

test('the clean-up keeps photos in use and deletes the rest', async () => {
  const { blog, localId, src } = await withPhoto();
  const { ctx, accountId } = blog;
  await addImages(ctx, { accountId, localId, sources: [ctx.photos.offer()] });
  await ctx.files.writeBytes(`${accountId}/stray.jpg`, jpeg(10));
  await cleanUpImages(ctx, { startedAt: blog.clock.now() + 1 });
  expect(await ctx.files.list()).toEqual([`${accountId}/${src.slice('asset:'.length)}.jpg`]);
});

test('an update that waits on a broken image does not hold up Unpublish', async () => {
  const blog = await startBlog();
  const localId = await blog.published('Pier');
  await blog.edit(localId, { featureImage: assetSrc('00000000-0000-4000-8000-000000000000') });
  await blog.tap(sendPost, localId);
  expect((await blog.post(localId)).syncState).toBe('failed');
  await blog.tap(unpublishPost, localId);
  expect([blog.onSite()[0].status, (await blog.post(localId)).hasEdits]).toEqual(['draft', true]);
});
