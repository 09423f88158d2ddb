import { tell } from './bridge';
import { closest, indexOf, isAtom, isEmpty, parse, root } from './dom';
import { edit } from './edits';
import { rewriteHistory } from './history';
import { reportChange, sendText } from './report';
import { caretLine, caretToEnd, caretToStart, currentRange } from './selection';

let armed = null;
let tapped = null;

const cardsWithKey = (key) => [...root.querySelectorAll(`:scope > [data-card="${CSS.escape(key)}"]`)];

// A copied card shares its key with the original, so the one that was tapped comes first.
const cardInSheet = (key) => (tapped?.isConnected ? tapped : cardsWithKey(key)[0]);

export function disarm() {
  armed?.atom.removeAttribute('data-armed');
  armed = null;
}

export function disarmIfCaretMoved() {
  const range = currentRange();
  if (armed && (range?.startContainer !== armed.container || range.startOffset !== armed.offset)) disarm();
}

function removeAtom(atom) {
  const { previousSibling, nextSibling } = atom;
  const line = caretLine();
  atom.remove();
  if (line === atom) caretToStart(nextSibling);
  // A gap has no reason to stay once its card is gone.
  if (!line?.hasAttribute('data-gap')) return;
  if (line === nextSibling) caretToEnd(previousSibling);
  else if (line === previousSibling) caretToStart(nextSibling);
}

// Backspace or Delete towards a card: the first press marks it and the second removes it.
export function deleteTowards(atom, { held }) {
  const line = caretLine();
  const beyond = atom === line.previousSibling ? line.nextSibling : line.previousSibling;
  if (line.parentNode === root && isEmpty(line) && beyond && !isAtom(beyond)) {
    return edit(() => {
      (beyond === line.nextSibling ? caretToStart : caretToEnd)(beyond);
      line.remove();
    });
  }
  if (atom.nodeName === 'HR' || (armed?.index === indexOf(atom) && !held)) {
    disarm();
    return edit(() => removeAtom(atom));
  }
  disarm();
  const { startContainer, startOffset } = currentRange();
  armed = { atom, index: indexOf(atom), container: startContainer, offset: startOffset };
  atom.setAttribute('data-armed', '');
}

export function replaceCard({ key, html }) {
  const replacement = parse(html).querySelector('figure');
  edit(() => cardInSheet(key)?.replaceWith(replacement), { focus: false });
}

export function removeCard({ key }) {
  const card = cardInSheet(key);
  if (card) edit(() => removeAtom(card), { focus: false });
}

// A link card's details arrive by themselves: the caret, the keyboard and the undo list stay as they were.
export function fillCard({ key, bareHtml, html }) {
  const filled = parse(html).querySelector('figure');
  rewriteHistory(parse(bareHtml).querySelector('figure').outerHTML, filled.outerHTML);
  const cards = cardsWithKey(key);
  for (const card of cards) {
    const copy = filled.cloneNode(true);
    if (card === tapped) tapped = copy;
    card.replaceWith(copy);
  }
  if (cards.length === 0) return;
  reportChange();
  sendText();
}

export function watchCards() {
  root.addEventListener('mousedown', (event) => {
    if (closest(event.target, 'figure')) event.preventDefault();
  });
  root.addEventListener('click', (event) => {
    const card = closest(event.target, 'figure');
    if (!card || !root.isContentEditable) return;
    disarm();
    tapped = card;
    tell('card', card.dataset.card);
  });
}
