import { escapeHtml } from '../html';
import { FORMATS, kindOf } from '../nodes';
import { cardHtml } from './cardHtml';
import { isEditable } from './editable';
import { ALIGNMENTS, isPlainHref } from './attributes';

const FORMAT_TAGS = Object.entries(FORMATS).reverse();
const BLOCK_TAGS = { paragraph: 'p', quote: 'blockquote', aside: 'aside' };

// On the site a line end inside a text node is a space. The page would show it as a break.
const shownText = (node) => node.text.replace(/[\r\n]/g, ' ').replace(/\0/g, '');

function lineText(nodes) {
  const part = (node) => (kindOf(node) === 'link' ? lineText(node.children) : shownText(node));
  return nodes.map((node) => (kindOf(node) === 'linebreak' ? '\n' : part(node))).join('');
}

/** A text style is CSS from the site, so the page gets only a key to it, in a tag that browsers do not tidy away. */
function textHtml(node, registry) {
  let html = escapeHtml(shownText(node));
  if (!html) return '';
  if (node.format) for (const [tag, bit] of FORMAT_TAGS) if (node.format & bit) html = `<${tag}>${html}</${tag}>`;
  return node.style ? `<data value="${registry.share('style', node.style)}">${html}</data>` : html;
}

function linkHtml(node, registry) {
  const { url, rel = null, target = null, title = null } = node;
  const href = isPlainHref(url) ? ` href="${escapeHtml(url)}"` : '';
  const saysItAll = href && !/^[/#]/.test(url) && rel === null && target === null && title === null;
  const key = saysItAll ? '' : ` data-link="${registry.share('link', { url, rel, target, title })}"`;
  return `<a${href}${key}>${nodesHtml(node.children, registry)}</a>`;
}

function nodesHtml(nodes, registry) {
  const part = (node) => (kindOf(node) === 'link' ? linkHtml(node, registry) : textHtml(node, registry));
  return nodes.map((node) => (kindOf(node) === 'linebreak' ? '<br>' : part(node))).join('');
}

export function inlineHtml(nodes, registry) {
  registry.noteInvisibles(lineText(nodes));
  return nodesHtml(nodes, registry);
}

/** A browser gives an empty last line no height unless a break holds it open. */
const lineHtml = (nodes, registry) => inlineHtml(nodes, registry) + (/(?:^|\n)$/.test(lineText(nodes)) ? '<br>' : '');

function layoutAttributes({ type, format, indent, direction }) {
  return (
    (ALIGNMENTS.includes(format) ? ` align="${format}"` : '') +
    (type !== 'listitem' && Number.isInteger(indent) && indent > 0 ? ` data-indent="${indent}"` : '') +
    (direction === 'rtl' ? ' dir="rtl"' : '')
  );
}

/** Lexical gives a nested list an item of its own. HTML puts it inside the item before. */
function listHtml(list, registry) {
  const items = [];
  for (const item of list.children) {
    if (kindOf(item.children[0]) !== 'list') {
      items.push(`<li${layoutAttributes(item)}>${lineHtml(item.children, registry)}`);
    } else {
      items.push((items.pop() ?? '<li>') + item.children.map((nested) => listHtml(nested, registry)).join(''));
    }
  }
  const tag = list.listType === 'number' ? 'ol' : 'ul';
  const start = tag === 'ol' && Number.isInteger(list.start) && list.start !== 1 ? ` start="${list.start}"` : '';
  return `<${tag}${start}${layoutAttributes(list)}>${items.join('</li>')}</li></${tag}>`;
}

export function blockHtml(node, page) {
  if (node?.type === 'horizontalrule') return '<hr>';
  if (!isEditable(node)) return cardHtml(node, page);
  if (kindOf(node) === 'list') return listHtml(node, page.registry);
  const tag = BLOCK_TAGS[kindOf(node)] ?? node.tag;
  return `<${tag}${layoutAttributes(node)}>${lineHtml(node.children, page.registry)}</${tag}>`;
}
