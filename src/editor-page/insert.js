import {
  blockOf,
  BLOCKS,
  matches,
  create,
  createGap,
  cutTail,
  holdsContent,
  isAtom,
  isEmpty,
  parse,
  retag,
} from './dom';
import { exec } from './formats';
import { caretAfter, caretLine, caretToEnd, caretToStart, currentRange } from './selection';
import { tidyPage } from './snapshot';

const isParagraph = (block) => block.nodeName === 'P';

export function clearSelection() {
  if (currentRange().collapsed) return;
  exec('delete');
  tidyPage();
}

// The break that props an empty line open would become a real one beside text.
function dropFiller(line) {
  if (isEmpty(line)) line.querySelector('br')?.remove();
}

export function insertInline(nodes) {
  if (nodes.length === 0) return;
  dropFiller(caretLine());
  const fragment = new DocumentFragment();
  fragment.append(...nodes);
  currentRange().insertNode(fragment);
  caretAfter(nodes.at(-1));
}

export function insertLineBreak() {
  clearSelection();
  const line = caretLine();
  const lineBreak = create('br');
  insertInline([lineBreak]);
  const rest = new Range();
  rest.selectNodeContents(line);
  rest.setStartAfter(lineBreak);
  if (!holdsContent(rest.cloneContents())) lineBreak.after(create('br'));
  caretAfter(lineBreak);
}

const lastLineOf = (block) => [...block.querySelectorAll('li')].at(-1) ?? block;

function insertBlocks(blocks) {
  const line = caretLine();
  const asItems = line.nodeName === 'LI' && blocks.every(isParagraph);
  const head = asItems ? line : blockOf(line);
  const joinsText = !isEmpty(line) && blocks.length > 1;
  const { startContainer, startOffset } = currentRange();
  const tail = cutTail(head, startContainer, startOffset);
  const endsInParagraph = isParagraph(blocks.at(-1));

  if (joinsText && isParagraph(blocks[0]) && head.textContent !== '')
    lastLineOf(head).append(...blocks.shift().childNodes);
  head.after(...blocks);
  const last = (asItems ? blocks.map((block) => retag(block, 'li')) : blocks).at(-1);
  if (head.textContent === '') head.remove();

  const hasTail = tail.textContent !== '';
  if (isAtom(last)) {
    last.after(hasTail ? tail : createGap());
    return caretToStart(last.nextSibling);
  }
  caretToEnd(last);
  if (!hasTail) return;
  if (endsInParagraph && tail.nodeName === last.nodeName) {
    dropFiller(last);
    last.append(...tail.childNodes);
  } else last.after(tail);
}

// `html` is editor HTML that src/content made, never anything raw: blocks, or the inline content of one line.
export function insertHtml(html) {
  const nodes = [...parse(html).childNodes];
  if (nodes.length === 0) return;
  clearSelection();
  if (isAtom(caretLine())) {
    const card = caretLine();
    card.after(createGap());
    caretToStart(card.nextSibling);
  }
  if (matches(nodes[0], BLOCKS)) insertBlocks(nodes);
  else insertInline(nodes);
}
