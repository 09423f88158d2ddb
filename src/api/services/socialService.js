import { SocialError } from '../socialClient';
import { hasId, itemOf, personOf } from '../socialMapping';

// `request` is createSocialClient's. A page is `{ items, next }`, and `next` is the following page's `after`.

const segment = encodeURIComponent;

async function readPage(request, path, name, params) {
  const page = await request('get', path, { params });
  if (!Array.isArray(page[name])) throw new SocialError('intercepted');
  return { ...page, rows: page[name].filter(Boolean), next: page.next || null };
}

const postsAt = (path) => async (request, after) => {
  const { rows, next } = await readPage(request, path, 'posts', { next: after });
  return { items: rows.filter(hasId).map((post) => itemOf(post)), next };
};

async function readPeople(request, path, params) {
  const { rows, next } = await readPage(request, path, 'accounts', params);
  return { items: rows.map(personOf).filter(({ handle }) => handle), next };
}

export const readOwnAccount = (request) => request('get', 'account/me');

export const readFeed = postsAt('feed/notes');

export const readOwnPosts = postsAt('posts/me');

/** Replies and mentions are in no feed, only among the notifications. */
export async function readReplies(request, after) {
  const { rows, next } = await readPage(request, 'notifications', 'notifications', { next: after });
  const items = rows
    .filter(({ type, post }) => ['reply', 'mention'].includes(type) && hasId(post))
    .map(({ post, actor, createdAt, inReplyTo }) =>
      itemOf({ ...post, author: actor, publishedAt: createdAt }, hasId(inReplyTo) ? inReplyTo.id : null),
    );
  return { items, next };
}

/** What led to the post, the post, and then each reply followed by its own chain of replies. */
export async function readThread(request, id, after) {
  const { ancestors, post, rows, next } = await readPage(request, `replies/${segment(id)}`, 'children', {
    next: after,
  });
  const chainOf = (posts, parentId) =>
    posts.filter(hasId).map((each, index, chain) => itemOf(each, chain[index - 1]?.id ?? parentId));
  const opening = after ? [] : chainOf([ancestors?.chain, post].flat(), null);
  return { items: [...opening, ...rows.flatMap((child) => chainOf([child.post, child.chain].flat(), id))], next };
}

export const readFollowing = (request, after) => readPeople(request, 'account/me/follows/following', { next: after });

export const searchPeople = (request, query) => readPeople(request, 'actions/search', { query });

export const createNote = (request, content, inReplyTo) =>
  request('post', inReplyTo ? `actions/reply/${segment(inReplyTo)}` : 'actions/note', { data: { content } });

/** Resolves once it is so, whoever made it so. */
export async function changeFollowing(request, handle, follow) {
  try {
    await request('post', `actions/${follow ? 'follow' : 'unfollow'}/${segment(handle)}`);
  } catch (error) {
    if (error.status !== 409) throw error;
  }
}
