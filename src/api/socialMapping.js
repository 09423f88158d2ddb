import { htmlToText } from '../content';
import { abridged, clip, oneLine } from '../utils/text';

// All of this is written by strangers' servers. It is reduced to bounded text, and no address of a picture is kept.

const DELETED = 2;
const LONGEST_TEXT = 5000;
const LONGEST_HTML = 100_000;
const LONGEST_LINE = 200;

const lineOf = (value) => (typeof value === 'string' ? clip(oneLine(value), LONGEST_LINE) : '');

const textOf = (html) =>
  abridged(htmlToText(typeof html === 'string' ? html.slice(0, LONGEST_HTML) : ''), LONGEST_TEXT);

export function personOf(account) {
  const handle = lineOf(account?.handle);
  return { id: handle, handle, name: lineOf(account?.name) || handle, isFollowed: Boolean(account?.followedByMe) };
}

export const hasId = (post) => typeof post?.id === 'string';

export const itemOf = (post, inReplyTo = null) => ({
  id: post.id,
  kind: inReplyTo ? 'reply' : 'note',
  text: post.type === DELETED ? 'This post was deleted.' : textOf(post.content),
  inReplyTo,
  createdAt: Date.parse(post.publishedAt) || null,
  details: {
    author: personOf(post.author),
    title: lineOf(post.title),
    isMine: Boolean(post.authoredByMe),
    warning: lineOf(post.contentWarning),
    repostedBy: post.repostedBy ? personOf(post.repostedBy).name : '',
    replyCount: Number(post.replyCount) || 0,
    attachmentCount: Array.isArray(post.attachments) ? post.attachments.length : 0,
  },
});
