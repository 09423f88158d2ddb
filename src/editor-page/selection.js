import { blockOf, indexOf, isAtom, isList, isText, lineOf, root } from './dom';
import { unfoldAll } from './unfold';

const selection = document.getSelection();
const CARET_MARGIN = 32;

// iOS drops the selection when a sheet takes the keyboard, so the last one is kept for the sheet's result.
let lastRange = null;

export function currentRange() {
  const range = selection.rangeCount ? selection.getRangeAt(0) : null;
  return range && root.contains(range.commonAncestorContainer) ? range : null;
}

export function rememberRange() {
  lastRange = currentRange()?.cloneRange() ?? lastRange;
}

export const workingRange = () => currentRange() ?? lastRange;

export const select = (range) =>
  selection.setBaseAndExtent(range.startContainer, range.startOffset, range.endContainer, range.endOffset);

// The text node or childless element at a point. Unlike their parents, these survive retagging and unwrapping.
function leafAt(container, offset) {
  if (isText(container)) return { node: container, offset };
  const atEnd = offset >= container.childNodes.length;
  let node = container.childNodes[atEnd ? offset - 1 : offset] ?? container;
  while (node.firstChild && !isAtom(node)) node = atEnd ? node.lastChild : node.firstChild;
  if (isText(node)) return { node, offset: atEnd ? node.length : 0 };
  return { node, offset: atEnd && node.nodeName !== 'BR' ? 1 : 0 };
}

const pointOf = ({ node, offset }) => (isText(node) ? [node, offset] : [node.parentNode, indexOf(node) + offset]);

export const caretToStart = (node) => selection.collapse(...pointOf(leafAt(node, 0)));
export const caretToEnd = (node) => selection.collapse(...pointOf(leafAt(node, node.childNodes.length)));
export const caretAfter = (node) => selection.collapse(node.parentNode, indexOf(node) + 1);

export function focusBody() {
  unfoldAll();
  const range = workingRange()?.cloneRange();
  if (!document.hasFocus()) window.focus();
  root.focus({ preventScroll: true });
  if (!range) caretToEnd(root.lastChild);
  else if (!sameRange(range, currentRange())) select(range);
}

const sameRange = (a, b) =>
  b !== null && ['startContainer', 'startOffset', 'endContainer', 'endOffset'].every((key) => a[key] === b[key]);

// Runs a rearrangement of the page and puts the selection back on the same text.
export function keepingSelection(rearrange) {
  const range = currentRange();
  if (!range) return rearrange();
  const { startContainer, startOffset, endContainer, endOffset } = range;
  const ends = [leafAt(startContainer, startOffset), leafAt(endContainer, endOffset)];
  rearrange();
  // Setting an unchanged selection would forget a format that was switched on for the next letter.
  if (sameRange({ startContainer, startOffset, endContainer, endOffset }, currentRange())) return;
  if (ends.every(({ node }) => node !== root && root.contains(node)))
    selection.setBaseAndExtent(...ends.flatMap(pointOf));
}

export function caretLine() {
  const range = currentRange();
  return range && lineOf(leafAt(range.startContainer, range.startOffset).node);
}

export function selectedLines(range) {
  const first = leafAt(range.startContainer, range.startOffset).node;
  const last = leafAt(range.endContainer, range.endOffset).node;
  const lines = [];
  for (let block = blockOf(first); block; block = block.nextSibling) {
    lines.push(...(isList(block) ? block.querySelectorAll('li') : [block]));
    if (block.contains(last)) break;
  }
  const touched = lines.slice(lines.indexOf(lineOf(first)), lines.indexOf(lineOf(last)) + 1);
  // Selecting a whole line often ends at the very start of the next.
  if (touched.length > 1 && isAtEdge(touched.at(-1), range, 'end', 'before')) touched.pop();
  return touched.filter((line) => !isAtom(line));
}

// Whether nothing lies before (or after) one end of a range within a line.
export function isAtEdge(line, range, end, side) {
  const rest = new Range();
  rest.selectNodeContents(line);
  rest[side === 'before' ? 'setEnd' : 'setStart'](range[`${end}Container`], range[`${end}Offset`]);
  const breaks = rest.cloneContents().querySelectorAll('br').length;
  return rest.toString() === '' && breaks <= (side === 'before' ? 0 : 1);
}

// A point as numbers that still hold once the page is rebuilt from HTML, where neighbouring text nodes merge.
function describePoint(container, offset) {
  const parent = isText(container) ? container.parentNode : container;
  let previous = isText(container) ? container.previousSibling : container.childNodes[offset - 1];
  let characters = isText(container) ? offset : 0;
  for (; previous && isText(previous); previous = previous.previousSibling) characters += previous.length;
  const place = (element) => Array.prototype.indexOf.call(element.parentNode.children, element);
  const path = [];
  for (let element = parent; element !== root; element = element.parentNode) path.unshift(place(element));
  return { path, after: previous ? place(previous) : -1, characters };
}

function findPoint({ path, after, characters }) {
  const parent = path.reduce((element, index) => element.children[index] ?? element, root);
  const previous = parent.children[after];
  let left = characters;
  let node = previous ? previous.nextSibling : parent.firstChild;
  for (; node && isText(node); node = node.nextSibling) {
    if (left <= node.length) return [node, left];
    left -= node.length;
  }
  return [parent, node ? indexOf(node) : parent.childNodes.length];
}

export function describeSelection() {
  const range = workingRange();
  if (!range) return null;
  return [describePoint(range.startContainer, range.startOffset), describePoint(range.endContainer, range.endOffset)];
}

export function restoreSelection(points) {
  if (points) selection.setBaseAndExtent(...points.flatMap(findPoint));
}

export function revealCaret() {
  const range = currentRange();
  if (!range?.collapsed) return;
  const caret = range.getClientRects()[0] ?? caretLine()?.getBoundingClientRect();
  if (!caret) return;
  const below = caret.bottom + CARET_MARGIN - root.clientHeight;
  if (below > 0) root.scrollTop += below;
  else if (caret.top < 0) root.scrollTop += caret.top - CARET_MARGIN;
}
