import { BLOCK_TAGS, UNSEEN_TAGS } from '../html';
import { formatInside, isHidden, keepsSpaces, languageOf, layoutOf, linkOf, styleOf } from './attributes';
import { openList, wordItemOf } from './lists';

const QUOTES = new Map([
  ['blockquote', 'extended-quote'],
  ['aside', 'aside'],
]);

/**
 * A scope is what holds for the text inside an element: its format, link and style, and its `block`, the Lexical
 * block or list item that the text goes to.
 */
export const rootScope = ({ pasted }) => ({
  format: 0,
  link: null,
  style: '',
  keepsSpaces: !pasted,
  block: { type: 'paragraph' },
});

export const isBlockTag = (tag) => BLOCK_TAGS.has(tag) || tag === 'td' || tag === 'th';

function blockInside(outer, tag, attributes, style, { pasted }) {
  const layout = pasted ? undefined : layoutOf(attributes, style);
  const { list } = outer.block;
  if (tag === 'ul' || tag === 'ol') {
    return { type: 'listitem', list: openList(list, { ordered: tag === 'ol', start: attributes.start, layout }) };
  }
  if (tag === 'li') {
    // Copying from the middle of a list can leave its items with no list around them.
    return { type: 'listitem', layout, list: list ?? (outer.looseList ??= openList(undefined, { ordered: false })) };
  }
  if (list) return outer.block;
  if (/^h[1-6]$/.test(tag)) return { type: 'extended-heading', layout: { ...layout, tag } };
  if (QUOTES.has(tag)) return { type: QUOTES.get(tag), layout };
  const word = pasted && wordItemOf(style);
  if (word) return { type: 'listitem', word };
  if (outer.block.type !== 'paragraph') return outer.block;
  return { type: 'paragraph', layout, gap: 'data-gap' in attributes };
}

function isUnseen(outer, tag, attributes, style, { pasted }) {
  if (UNSEEN_TAGS.has(tag) || (pasted && isHidden(attributes, style))) return true;
  return Boolean(outer.figure?.isCard) && attributes.class === 'card-label';
}

export function scopeInside(outer, tag, attributes, page) {
  const style = styleOf(attributes);
  const scope = { ...outer };
  if (isUnseen(outer, tag, attributes, style, page)) return { ...scope, unseen: true };
  if (page.pasted) scope.keepsSpaces = keepsSpaces(outer.keepsSpaces, style);

  if (outer.code) {
    outer.code.language ||= languageOf(attributes) ?? '';
  } else if (tag === 'pre') {
    scope.code = { type: 'codeblock', version: 1, code: '', language: languageOf(attributes) ?? '', caption: '' };
  } else if (isBlockTag(tag)) {
    scope.block = blockInside(outer, tag, attributes, style, page);
    if (tag === 'figure') scope.figure = { isCard: 'data-card' in attributes };
    if (tag === 'figcaption') scope.isCaption = true;
    if (tag === 'tr') scope.row = {};
    if (tag === 'td' || tag === 'th') scope.cell = {};
  } else {
    scope.format = formatInside(outer.format, tag, style);
    if (tag === 'data') scope.style = page.registry.find('style', attributes.value) ?? outer.style;
    if (tag === 'a') scope.link = linkOf(attributes, page);
    if (outer.block.word && style.get('mso-list') === 'ignore') scope.isMarker = true;
  }
  return scope;
}
