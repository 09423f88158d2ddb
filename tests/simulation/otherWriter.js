import { SECOND } from '../../src/constants/timing';
import { appendBlocks, paragraphsFrom } from '../../src/content';

export async function postsOf(world, { token }) {
  const { body } = await world.callSite('GET', `posts/?formats=lexical&order=id%20asc&filter=title:~'${token}'`);
  return body.posts;
}

/** Someone at Ghost Admin. They never write within a second of the last change, which no protocol could detect. */
export async function changeOnSite(world, story, change, word) {
  const [seen] = await postsOf(world, story);
  if (!seen) return;
  await world.wait(SECOND + 50);
  const post = (await postsOf(world, story)).find(({ id, updated_at: at }) => id === seen.id && at === seen.updated_at);
  if (!post) return;

  story.otherChanges.add(change);
  if (post.codeinjection_foot) story.touchedMarkedDrafts.add(post.id);
  if (change === 'delete') {
    await world.callSite('DELETE', `posts/${post.id}/`);
    return;
  }
  const values = {
    body: { lexical: appendBlocks(post.lexical, paragraphsFrom(word)) },
    title: { title: `${story.token} ${word}` },
    excerpt: { custom_excerpt: word },
    tag: { tags: [...post.tags.map(({ id }) => ({ id })), { name: 'From the web' }] },
    status: post.status === 'draft' ? { status: 'published' } : { status: 'draft' },
  }[change];
  const { status } = await world.callSite('PUT', `posts/${post.id}/`, {
    posts: [{ ...values, updated_at: post.updated_at }],
  });
  if (status === 200 && change === 'body') story.otherWords.push(word);
}
