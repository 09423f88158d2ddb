import { describeOnSites, unique } from './harness';

describeOnSites('Comments', (getSite) => {
  let post, member, comment, reply;
  const add = (fields) => getSite().api.add('comments', { member_id: member.id, html: '<p>Words</p>', ...fields });
  const list = (filter, params) =>
    getSite().api.get('comments', { filter: `post_id:'${post.id}'${filter}`, ...params });
  const ids = async (filter = '', params) => (await list(filter, params)).items.map(({ id }) => id).sort();
  const moderate = (status) => getSite().api.edit('comments', comment, { status });

  beforeEach(async () => {
    const { api } = getSite();
    post = await api.make('posts', { title: unique(), status: 'published' });
    member = await api.make('members', { email: `${unique()}@example.com` });
    comment = (await add({ post_id: post.id })).item;
    reply = (await add({ parent_id: comment.id })).item;
  });

  test('the list is flat, with the member, the post and counts; a post has them nested', async () => {
    expect(await ids()).toEqual([comment.id, reply.id]);
    expect((await list('', { include_nested: false })).items).toMatchObject([
      {
        id: comment.id,
        status: 'published',
        html: '<p>Words</p>',
        member: { id: member.id, name: null, email: member.email },
        post: { id: post.id, title: post.title, url: post.url },
        count: { replies: 1, likes: 0, reports: 0 },
      },
    ]);
    expect(await ids('+count.reports:>0')).toEqual([]);
    expect((await getSite().api.get(`comments/post/${post.id}`)).items).toMatchObject([
      { id: comment.id, replies: [{ id: reply.id }] },
    ]);
  });

  test('a comment is hidden and shown, and there is no approval queue', async () => {
    expect((await moderate('hidden')).item).toMatchObject({ status: 'hidden', html: '<p>Words</p>' });
    expect(await ids('+status:hidden')).toEqual([comment.id]);
    expect((await moderate('published')).item.status).toBe('published');
    expect((await moderate('pending')).status).toBe(422);
  });

  test('deleting is a status: the comment leaves the list, and its replies stay', async () => {
    expect((await getSite().api.remove('comments', comment)).status).toBe(404);
    expect((await moderate('deleted')).item.html).toBeNull();
    expect(await ids()).toEqual([reply.id]);
    expect((await moderate('published')).item.html).toBe('<p>Words</p>');
  });

  test('only a member can reply, and only to a top-level comment', async () => {
    expect((await add({ parent_id: comment.id, member_id: post.primary_author.id })).status).toBe(404);
    expect((await add({ parent_id: reply.id })).status).toBe(400);
  });

  test("a deleted member's comment stays, with no member", async () => {
    await getSite().api.remove('members', member);
    expect((await list('')).items).toMatchObject([{ member: null }, { member: null }]);
  });
});
