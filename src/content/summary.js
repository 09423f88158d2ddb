import { decodeHTML } from 'entities';
import { blocksOf } from './body';
import { CARD_TYPES } from './cardTypes';
import { htmlToText } from './html';
import { firstMarkdownImage, hasMarkdownLink, markdownToText } from './markdown';
import { childrenOf, kindOf, stringOf } from './nodes';

const WORDS_A_MINUTE = 265;
const READERS = { text: (value) => value.trim(), html: htmlToText, markdown: markdownToText };

export const countWords = (text) => text?.match(/\S+/g)?.length ?? 0;

export const readingMinutes = (words) => Math.max(1, Math.ceil(words / WORDS_A_MINUTE));

export const valueAt = (node, path) => stringOf(path.split('.').reduce((value, key) => value?.[key], node));

function cardText(node, { words }) {
  return words
    .map(({ path, syntax }) => READERS[syntax](valueAt(node, path)))
    .filter((text) => text && text !== node.url)
    .join('\n');
}

/** The text that a reader sees in a node. Lines are joined by \n. */
export function textOf(node) {
  if (typeof node?.text === 'string') return node.text;
  if (node?.type === 'linebreak') return '\n';
  const card = CARD_TYPES.get(node?.type);
  if (card) return cardText(node, card);
  let text = '';
  for (const child of childrenOf(node)) {
    const startsLine = child?.type === 'listitem' || child?.type === 'list' || child?.type === 'paragraph';
    text += text && startsLine ? `\n${textOf(child)}` : textOf(child);
  }
  return text;
}

const firstHtmlImage = (html) => decodeHTML(/<img\s(?:[^<>]*?\s)?src=["']([^"'<>]+)/i.exec(html)?.[1] ?? '');

function imageOf(node) {
  switch (node?.type) {
    case 'image':
      return stringOf(node.src);
    case 'gallery':
      return stringOf(node.images?.[0]?.src);
    case 'markdown':
      return firstMarkdownImage(stringOf(node.markdown)) || firstHtmlImage(stringOf(node.markdown));
    case 'html':
      return firstHtmlImage(stringOf(node.html));
    default:
      return '';
  }
}

function holdsLink(node) {
  if (node?.type === 'bookmark' || node?.type === 'embed' || kindOf(node) === 'link') return true;
  if (node?.type === 'markdown') return hasMarkdownLink(stringOf(node.markdown));
  return Array.isArray(node?.children) && node.children.some(holdsLink);
}

/** What the timeline, search and statistics need to know about a body. */
export function summarize(lexical) {
  const lines = [];
  let firstImage = null;
  let hasLink = false;
  for (const block of blocksOf(lexical)) {
    const text = textOf(block);
    if (text.trim()) lines.push(text);
    firstImage ||= imageOf(block) || null;
    hasLink ||= holdsLink(block);
  }
  const plaintext = lines.join('\n');
  return { plaintext, wordCount: countWords(plaintext), firstImage, hasImage: firstImage !== null, hasLink };
}
