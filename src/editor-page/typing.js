// Keys are read from beforeinput and input: Android keyboards send no key codes.
import { deleteTowards, disarm } from './cards';
import { offerPaste } from './clipboard';
import { isComposing, releaseWaitingChanges, setComposing } from './composition';
import { blockOf, isAtom, isEmpty, matches, root } from './dom';
import { beginEdit, commit, edit, isCommandRunning, paywallIsGone, redo, revertEdit, undo } from './edits';
import { setLineTag } from './formats';
import { insertLineBreak } from './insert';
import { reportChange } from './report';
import { caretLine, currentRange, isAtEdge, keepingSelection, revealCaret } from './selection';
import { applyShortcuts } from './shortcuts';
import { isBetweenWalls } from './tidy';

// Longer than a keyboard types at once: this is its clipboard key.
const LONGEST_TYPED_TEXT = 2000;

let keyHeld = false;
let uncancelled = null;

const makeParagraph = (line) => keepingSelection(() => setLineTag(line, 'p'));

function deletion(inputType) {
  const range = currentRange();
  const line = caretLine();
  if (!range?.collapsed || !line) return null;
  const backward = inputType.endsWith('Backward');
  const block = blockOf(line);
  if (!isAtEdge(line, range, 'start', backward ? 'before' : 'after')) return null;
  const neighbour = backward ? block.previousSibling : block.nextSibling;
  const opensBlock = isAtEdge(block, range, 'start', backward ? 'before' : 'after');

  if (backward && opensBlock && (matches(line, 'li, blockquote, aside') || (!matches(line, 'p') && isEmpty(line)))) {
    return () => edit(() => makeParagraph(line));
  }
  if (opensBlock && isAtom(neighbour)) return () => deleteTowards(neighbour, { held: keyHeld });
  return null;
}

// What the page does in place of the browser's own handling of an input, if anything.
function replacementFor({ inputType, data, isComposing: midWord }) {
  if (inputType === 'historyUndo') return undo;
  if (inputType === 'historyRedo') return redo;
  if (/^delete.*(Backward|Forward)$/.test(inputType)) return deletion(inputType);
  if (midWord) return null;
  if (inputType === 'insertLineBreak') return () => edit(insertLineBreak);
  if (inputType === 'insertText' && data && (data.length > LONGEST_TYPED_TEXT || /^https?:\/\/\S+$/.test(data))) {
    return () => offerPaste({ text: data });
  }
  return null;
}

function onBeforeInput(event) {
  if (isCommandRunning()) return;
  const replacement = replacementFor(event);
  // Some Android keyboards cannot be refused. What they do is taken back afterwards, as far as this point.
  if (replacement && !event.cancelable) commit({ typing: 'insert' });
  if (replacement || !isComposing()) beginEdit();
  uncancelled = replacement && !event.cancelable ? event : null;
  if (!replacement) {
    disarm();
    // Otherwise both halves would be gaps, and neither saved.
    if (event.inputType === 'insertParagraph') caretLine()?.removeAttribute('data-gap');
  } else if (event.cancelable) {
    event.preventDefault();
    replacement();
  }
}

function finishTyping(inputType, text) {
  const line = caretLine();
  if (inputType === 'insertParagraph' && matches(line, 'blockquote, aside') && isEmpty(line)) makeParagraph(line);
  const deleting = inputType.startsWith('delete');
  // Typing beside a card and deleting it again leaves no blank paragraph on the site.
  if (deleting && matches(line, 'p') && isEmpty(line) && isBetweenWalls(line)) line.setAttribute('data-gap', '');
  commit({ typing: deleting ? 'delete' : 'insert' });
  if (inputType === 'insertText' && text) applyShortcuts(text);
  releaseWaitingChanges();
}

function onInput(event) {
  if (isCommandRunning()) return;
  setComposing(event.isComposing);
  if (uncancelled) {
    revertEdit();
    replacementFor(uncancelled)?.();
    uncancelled = null;
  } else if (event.isComposing && !paywallIsGone()) {
    reportChange();
    revealCaret();
  } else finishTyping(event.inputType, event.data);
}

function onCompositionEnd({ data }) {
  setComposing(false);
  // The keyboard may open its next composition in the same breath.
  setTimeout(() => isComposing() || finishTyping('insertText', data));
}

function onKeyDown(event) {
  keyHeld = event.repeat;
  if (matches(event.target, '.card-label') && (event.key === 'Enter' || event.key === ' ')) {
    event.preventDefault();
    return event.target.click();
  }
  // WebKit sends no beforeinput at the very start of the page, where there is nothing to delete.
  const atTop = event.key === 'Backspace' && !isComposing() && blockOf(caretLine()) === root.firstChild;
  const unformat = atTop && deletion('deleteContentBackward');
  if (unformat) {
    event.preventDefault();
    return unformat();
  }
  const key = (event.metaKey || event.ctrlKey) && !event.altKey && event.key.toLowerCase();
  if (key !== 'z' && key !== 'y') return;
  event.preventDefault();
  (key === 'y' || event.shiftKey ? redo : undo)();
}

export function watchTyping() {
  // pell's own listeners serialise the whole page on each key and move the caret, so these events stop short of them.
  const intercept = (type, handle) =>
    window.addEventListener(
      type,
      (event) => {
        event.stopPropagation();
        if (root.isContentEditable) handle?.(event);
      },
      true,
    );
  intercept('beforeinput', onBeforeInput);
  intercept('input', onInput);
  intercept('compositionstart', () => {
    beginEdit();
    setComposing(true);
  });
  intercept('compositionend', onCompositionEnd);
  intercept('keydown', onKeyDown);
  intercept('keyup', () => (keyHeld = false));
  for (const type of ['mouseup', 'touchend', 'touchcancel']) intercept(type);
}
