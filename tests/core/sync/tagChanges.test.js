import { sendPost } from '../../../src/commands/publish';
import { patchBetween } from '../../../src/content/patch';
import { body, startBlog } from '../../support/blog';
import { manageOf } from '../../support/manageForms';

let blog;
let tagId;

beforeEach(async () => {
  const post = { title: 'Tides', lexical: body('Words.'), tags: ['Old'] };
  blog = await startBlog({ seed: (site) => site.call('POST', 'posts/', { posts: [post] }) });
  tagId = blog.onSite()[0].tags[0].id;
});

test("a tag that is renamed or deleted in Manage changes on the phone's posts", async () => {
  const manage = manageOf(blog.ctx, blog.accountId);
  await manage.edit('tags', tagId, { name: 'New' });
  await blog.pull();
  expect(await blog.rows()).toMatchObject([{ tags: ['New'] }]);
  await manage.apply('tags', tagId, 'Delete');
  await blog.pull();
  expect(await blog.rows()).toMatchObject([{ tags: [] }]);
});

test('a tag is removed although the site has renamed it', async () => {
  const [{ localId }] = await blog.rows();
  const { fields } = await blog.post(localId);
  await blog.edit(localId, patchBetween(fields, { ...fields, tags: [] }));
  blog.site.call('PUT', `tags/${tagId}/`, { tags: [{ name: 'New', slug: 'new' }] });
  await blog.tap(sendPost, localId);
  expect(blog.onSite()[0].tags).toEqual([]);
});
