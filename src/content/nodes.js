import { escapeHtml } from './html';
import { isSiteUrl, safeUrl } from './urls';

/** Lexical's text format bits, keyed by the editor's tag for each. */
export const FORMATS = { b: 1, i: 2, s: 4, u: 8, code: 16, sub: 32, sup: 64, mark: 128 };

const KINDS = new Map([
  ['text', 'text'],
  ['extended-text', 'text'],
  ['tab', 'text'],
  ['linebreak', 'linebreak'],
  ['link', 'link'],
  ['autolink', 'link'],
  ['paragraph', 'paragraph'],
  ['heading', 'heading'],
  ['extended-heading', 'heading'],
  ['quote', 'quote'],
  ['extended-quote', 'quote'],
  ['aside', 'aside'],
  ['list', 'list'],
  ['listitem', 'listitem'],
]);

/** What a node is, whichever of Ghost's spellings its type has. Cards and unknown nodes give undefined. */
export const kindOf = (node) => KINDS.get(node?.type);

export const childrenOf = (node) => (Array.isArray(node?.children) ? node.children : []);

export const stringOf = (value) => (typeof value === 'string' ? value : '');

export const textNode = (text, format = 0, style = '') => ({
  type: 'extended-text',
  version: 1,
  text,
  format,
  detail: 0,
  mode: 'normal',
  style,
});

export const linebreakNode = () => ({ type: 'linebreak', version: 1 });

export const elementNode = (type, children, fields) => ({
  type,
  version: 1,
  children,
  direction: children.length ? 'ltr' : null,
  format: '',
  indent: 0,
  ...fields,
});

export const linkNode = (children, fields) =>
  elementNode('link', children, { url: '', rel: null, target: null, title: null, ...fields });

export const isEmptyParagraph = (node) => kindOf(node) === 'paragraph' && childrenOf(node).length === 0;

export function imageNode({ src, width, height, alt, caption }) {
  return {
    type: 'image',
    version: 1,
    src,
    width: width ?? null,
    height: height ?? null,
    title: '',
    alt: alt ?? '',
    caption: escapeHtml(caption ?? ''),
    cardWidth: 'regular',
    href: '',
  };
}

/** Until the site fills it in, the card's title is its address, so that a dead link still shows. */
export function bookmarkNode(url) {
  const metadata = { icon: '', title: url, description: '', author: '', publisher: '', thumbnail: '' };
  return { type: 'bookmark', version: 1, url, metadata, caption: '' };
}

export function isBareBookmark(node) {
  if (node?.type !== 'bookmark' || !node.url) return false;
  const { title, description, publisher, thumbnail } = node.metadata ?? {};
  return (!title || title === node.url) && !description && !publisher && !thumbnail;
}

export function fillBookmark(node, metadata, siteUrl) {
  const words = (name) => stringOf(metadata?.[name]).trim();
  const image = (name) => (isSiteUrl(words(name), siteUrl) ? safeUrl(words(name)) : '');
  return {
    ...node,
    metadata: {
      icon: image('icon'),
      title: words('title') || node.url,
      description: words('description'),
      author: words('author'),
      publisher: words('publisher'),
      thumbnail: image('thumbnail'),
    },
  };
}
