import { kindOf } from '../nodes';

export const MAX_LIST_DEPTH = 24;

const KNOWN_FORMATS = 0xff;

const everyChild = (node, test) => Array.isArray(node.children) && node.children.every(test);

function isText(node) {
  if (kindOf(node) !== 'text') return kindOf(node) === 'linebreak';
  const { text, format = 0, mode = 'normal' } = node;
  return typeof text === 'string' && format === (format & KNOWN_FORMATS) && mode === 'normal';
}

const isInline = (node) =>
  isText(node) || (kindOf(node) === 'link' && typeof node.url === 'string' && everyChild(node, isText));

function isList(node, depth) {
  if (kindOf(node) !== 'list' || depth >= MAX_LIST_DEPTH || !['bullet', 'number'].includes(node.listType)) return false;
  const isItem = (item) =>
    kindOf(item) === 'listitem' &&
    (everyChild(item, isInline) || everyChild(item, (child) => isList(child, depth + 1)));
  return everyChild(node, isItem) && node.children.length > 0;
}

/** Whether the editor can show a block as text, and give all of it back after an edit. */
export function isEditable(node) {
  switch (kindOf(node)) {
    case 'heading':
      return /^h[1-6]$/.test(node.tag) && everyChild(node, isInline);
    case 'paragraph':
    case 'quote':
    case 'aside':
      return everyChild(node, isInline);
    default:
      return isList(node, 0);
  }
}
