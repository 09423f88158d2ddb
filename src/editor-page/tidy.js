// Browsers leave spans, inline styles and blocks inside blocks behind as they edit. This puts a changed block
// back into the few shapes that src/content reads.
import {
  BLOCKS,
  create,
  createGap,
  holdsContent,
  INLINE,
  isAtom,
  isEmpty,
  isList,
  liftOut,
  matches,
  retag,
  root,
  unwrap,
} from './dom';

// There is no command for inline code, so it is asked for as a typeface and renamed here.
export const CODE_FACE = 'monospace';

export function tidyInline(block) {
  for (const font of block.querySelectorAll('font')) {
    const code = font.closest('code');
    if (font.face === CODE_FACE && !code) {
      retag(font, 'code');
      continue;
    }
    if (code && font.face && font.face !== CODE_FACE) liftOut(font, code);
    unwrap(font);
  }
  for (const strike of block.querySelectorAll('strike')) retag(strike, 's');
  for (const link of block.querySelectorAll('a a')) liftOut(link, link.parentNode.closest('a'));
  // A keyboard's sticker is an img that could never be saved.
  for (const wrapper of block.querySelectorAll('span, code code, img')) unwrap(wrapper);
  for (const element of [block, ...block.querySelectorAll('[style]')]) element.removeAttribute('style');
  for (const element of block.querySelectorAll(INLINE)) {
    if (!holdsContent(element)) element.remove();
  }
}

function wrapStrayText(first) {
  const paragraph = create('p');
  first.before(paragraph);
  while (paragraph.nextSibling && !matches(paragraph.nextSibling, BLOCKS)) {
    const node = paragraph.appendChild(paragraph.nextSibling);
    if (node.nodeName === 'BR') break;
  }
  if (!holdsContent(paragraph)) paragraph.remove();
}

function tidyList(list) {
  for (const inner of list.querySelectorAll('p, div, h1, h2, h3, h4, h5, h6, blockquote, aside')) unwrap(inner);
  for (const part of list.querySelectorAll('li, ul, ol')) if (!holdsContent(part)) part.remove();
  if (!list.querySelector('li')) unwrap(list);
}

// One step only: whatever it moves counts as changed again and comes back here.
export function tidyBlock(block) {
  if (isAtom(block) || block.parentNode !== root) return;
  if (!matches(block, BLOCKS)) return wrapStrayText(block);
  if (matches(block, 'div, li, pre')) return retag(block, 'p');

  const nested = block.querySelector(isList(block) ? 'figure, hr' : BLOCKS);
  if (nested) return liftOut(nested, block);

  tidyInline(block);
  if (isList(block)) tidyList(block);
  else if (!holdsContent(block)) block.append(create('br'));
  if (!isEmpty(block) || block.nodeName !== 'P') block.removeAttribute('data-gap');
}

const isWall = (neighbour) => neighbour === null || isAtom(neighbour);

export function isBetweenWalls(block) {
  return isWall(block.previousSibling) && isWall(block.nextSibling);
}

// The caret cannot rest beside a card, so an empty paragraph, never saved, stands wherever there is no other.
export function keepGaps(caretBlock) {
  for (const gap of root.querySelectorAll(':scope > [data-gap]')) {
    if (!isBetweenWalls(gap) && gap !== caretBlock) gap.remove();
  }
  for (const atom of root.querySelectorAll(':scope > figure, :scope > hr')) {
    if (isWall(atom.previousSibling)) atom.before(createGap());
    if (atom.nextSibling === null) atom.after(createGap());
  }
  if (!root.firstChild) root.append(create('p', create('br')));
}
