import { sendPost } from '../../../src/commands/publish';
import { OLD_MOBILEDOC as mobiledoc } from '../../fixtures/oldPost';
import { body, startBlog, textOf } from '../../support/blog';

describe.each(['5.130', '6.65'])('a mobiledoc post on Ghost %s', (version) => {
  async function withOldPost() {
    const seed = (site) => site.seed('posts', { title: 'Old', status: 'published', lexical: null, mobiledoc });
    const blog = await startBlog({ seed, standIn: { version } });
    return { blog, localId: (await blog.rows())[0].localId };
  }

  test('takes a new body, even when a reply is lost', async () => {
    const { blog, localId } = await withOldPost();
    await blog.edit(localId, { lexical: body('New words.') });
    blog.standIn.dropReply({ method: 'PUT' });
    await blog.tap(sendPost, localId);
    await blog.retry();
    expect([blog.onSite().map(textOf), (await blog.post(localId)).syncState]).toEqual([['New words.'], 'clean']);
  });

  test('keeps its words when only its tags change', async () => {
    const { blog, localId } = await withOldPost();
    await blog.edit(localId, { tags: [{ name: 'archive', on: true }] });
    await blog.tap(sendPost, localId);
    expect((await blog.post(localId)).fields).toMatchObject({
      tags: [{ name: 'archive' }],
      lexical: expect.stringContaining('Old words.'),
    });
  });
});
