// A "block" is a child of the editable. An "atom" is a block with no text to edit: a card or a divider.
// A "line" is what holds the caret: a list item, or else the block.
export const root = document.getElementById('content');

export const BLOCKS = 'p, h1, h2, h3, h4, h5, h6, blockquote, aside, ul, ol, hr, figure, div, li, pre';
export const INLINE = 'b, i, s, u, a, code, sub, sup, mark, data';

export const matches = (node, selector) => node?.nodeType === Node.ELEMENT_NODE && node.matches(selector);
export const isText = (node) => node.nodeType === Node.TEXT_NODE;
export const isAtom = (node) => matches(node, 'figure, hr');
export const isList = (node) => matches(node, 'ul, ol');
export const isEmpty = (line) => line.textContent === '' && line.querySelectorAll('br').length < 2;
export const indexOf = (node) => Array.prototype.indexOf.call(node.parentNode.childNodes, node);

export function closest(node, selector) {
  const found = (isText(node) ? node.parentNode : node)?.closest(selector);
  return found && found !== root && root.contains(found) ? found : null;
}

export function blockOf(node) {
  let block = node;
  while (block && block.parentNode !== root) block = block.parentNode;
  return block;
}

export const lineOf = (node) => closest(node, 'li') ?? blockOf(node);

export function create(tag, ...children) {
  const element = document.createElement(tag);
  element.append(...children);
  return element;
}

export function createGap() {
  const gap = create('p', create('br'));
  gap.setAttribute('data-gap', '');
  return gap;
}

export function parse(html) {
  const template = document.createElement('template');
  template.innerHTML = html;
  // A card's label is its handle for screen readers and hardware keyboards.
  for (const label of template.content.querySelectorAll('.card-label')) {
    label.setAttribute('role', 'button');
    label.tabIndex = 0;
  }
  return document.adoptNode(template.content);
}

export function retag(element, tag) {
  const replacement = create(tag, ...element.childNodes);
  element.replaceWith(replacement);
  return replacement;
}

export const unwrap = (element) => element.replaceWith(...element.childNodes);

export const holdsContent = (node) => node.textContent !== '' || node.querySelector('br, hr, figure') !== null;

// Moves what follows a point inside `ancestor` into a copy of it, which is returned detached.
export function cutTail(ancestor, container, offset) {
  const range = new Range();
  range.selectNodeContents(ancestor);
  range.setStart(container, offset);
  const tail = ancestor.cloneNode(false);
  tail.append(range.extractContents());
  return tail;
}

// Splits `ancestor` around `node`, which ends up between the halves.
export function liftOut(node, ancestor) {
  const tail = cutTail(ancestor, node.parentNode, indexOf(node) + 1);
  ancestor.after(node);
  if (holdsContent(tail)) node.after(tail);
  if (!holdsContent(ancestor)) ancestor.remove();
}
