import { closest, isText } from './dom';
import { edit } from './edits';
import { exec, toggleFormat } from './formats';
import { insertHtml } from './insert';
import { activeFormats } from './report';
import { caretLine, currentRange, select } from './selection';
import { tidyPage } from './snapshot';

function startNumberedList([, number]) {
  toggleFormat('ol');
  const list = caretLine().parentNode;
  if (list.children.length === 1 && Number(number) > 1) list.setAttribute('start', Number(number));
}

const LINE_SHORTCUTS = [
  [/^(#{1,6}) $/, ([, marks]) => toggleFormat(`h${marks.length}`)],
  [/^[-*] $/, () => toggleFormat('ul')],
  [/^(\d{1,2})\. $/, startNumberedList],
  [/^> $/, () => toggleFormat('blockquote')],
  // iOS turns the first two hyphens into a dash.
  [/^(--|—)-$/, () => insertHtml('<hr>')],
];

// The opening mark starts a word, so that 2*3*4 stays as typed.
const INLINE_SHORTCUTS = [
  [/(^|[\s([“"])(\*\*)([^*\s](?:[^*]*[^*\s])?)\*\*$/, 'bold'],
  [/(^|[\s([“"])(\*)([^*\s](?:[^*]*[^*\s])?)\*$/, 'italic'],
  [/(^|[\s([“"])(~~)([^~\s](?:[^~]*[^~\s])?)~~$/, 'strike'],
  [/(^|[\s([“"])(`)([^`]+)`$/, 'code'],
];

function applyLineShortcut(caret) {
  const line = caretLine();
  if (line.nodeName !== 'P') return false;
  const marker = new Range();
  marker.setStart(line, 0);
  marker.setEnd(caret.startContainer, caret.startOffset);
  const typed = marker.toString().replace('\u00a0', ' ');
  const shortcut = LINE_SHORTCUTS.find(([pattern]) => pattern.test(typed));
  if (!shortcut) return false;
  const [pattern, apply] = shortcut;
  edit(() => {
    select(marker);
    exec('delete');
    tidyPage();
    apply(pattern.exec(typed));
  });
  return true;
}

// Twice, because WebKit forgets what the next letter was to be when the current key has finished.
function leaveFormat(format) {
  const { focusNode, focusOffset } = document.getSelection();
  const leave = () => {
    const caret = currentRange();
    const unmoved = caret?.endContainer === focusNode && caret.endOffset === focusOffset;
    if (unmoved && activeFormats()[format]) edit(() => toggleFormat(format));
  };
  leave();
  setTimeout(leave);
}

function applyInlineShortcut({ startContainer: node, startOffset: end }) {
  const typed = node.data.slice(0, end);
  const shortcut = INLINE_SHORTCUTS.find(([pattern]) => pattern.test(typed));
  if (!shortcut) return;
  const [pattern, format] = shortcut;
  const [, , mark, words] = pattern.exec(typed);
  const start = end - words.length - 2 * mark.length;
  const selection = document.getSelection();
  const wasOn = activeFormats()[format];
  edit(() => {
    node.deleteData(end - mark.length, mark.length);
    node.deleteData(start, mark.length);
    selection.setBaseAndExtent(node, start, node, start + words.length);
    if (!wasOn) toggleFormat(format);
    tidyPage();
    selection.collapseToEnd();
  });
  if (!wasOn) leaveFormat(format);
}

// Called after text is typed. The marks are already a step of undo, so one Undo gives them back as text.
export function applyShortcuts(typed) {
  const caret = currentRange();
  if (!/[\s*~`-]$/.test(typed) || !caret?.collapsed) return;
  if (!isText(caret.startContainer) || closest(caret.startContainer, 'code')) return;
  if (!applyLineShortcut(caret)) applyInlineShortcut(caret);
}
