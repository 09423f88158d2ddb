// The stretch of text handed to an AI edit, and its safe replacement later.
import { create, INLINE, isList, parse } from './dom';
import { edit } from './edits';
import { caretAfter, selectedLines, workingRange } from './selection';

let held = null;
let lastToken = 0;

// The selection within its first line of text, or that whole line when nothing is selected.
export function takePassage() {
  const selected = workingRange();
  const line = selected && selectedLines(selected).find((candidate) => candidate.textContent.trim() !== '');
  if (!line) return null;
  const range = new Range();
  range.selectNodeContents(line);
  const nestedList = [...line.children].find(isList);
  if (nestedList) range.setEndBefore(nestedList);
  if (!selected.collapsed) {
    if (range.isPointInRange(selected.startContainer, selected.startOffset)) {
      range.setStart(selected.startContainer, selected.startOffset);
    }
    if (range.isPointInRange(selected.endContainer, selected.endOffset)) {
      range.setEnd(selected.endContainer, selected.endOffset);
    }
  }
  if (range.toString().trim() === '') return null;
  held = { token: ++lastToken, line, range, lineHtml: line.innerHTML };
  return { token: held.token, html: create('p', range.cloneContents()).innerHTML };
}

export function replacePassage({ token, html }) {
  if (held?.token !== token || !held.line.isConnected || held.line.innerHTML !== held.lineHtml) return false;
  const { range } = held;
  held = null;
  const original = range.toString();
  const replacement = parse(html);
  for (const element of replacement.querySelectorAll(`:not(${INLINE}, br)`)) element.replaceWith(element.textContent);
  // A suggestion that comes trimmed must not fuse with the words beside it.
  const [before, after] = [/^\s+/, /\s+$/].map(
    (edge) => new Text(edge.test(replacement.textContent) ? '' : (edge.exec(original)?.[0] ?? '')),
  );
  edit(() => {
    range.deleteContents();
    range.insertNode(after);
    after.before(before, replacement);
    caretAfter(after);
  });
  return true;
}
