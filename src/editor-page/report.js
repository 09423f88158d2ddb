import { tell } from './bridge';
import { closest, isEmpty, root } from './dom';
import { canRedo, canUndo } from './history';
import { caretLine, currentRange } from './selection';
import { takeSnapshot } from './snapshot';
import { CODE_FACE } from './tidy';

const TEXT_INTERVAL_MS = 200;
// Asking the browser for the formats is slow in a long post, so it waits until the key has been painted.
const FORMATS_DELAY_MS = 30;

let changed = false;
let textTimer = null;
let formatsTimer = null;
let lastFormats = '';

// Null until something changes, so that opening and closing a post converts nothing.
export const pageHtml = () => (changed ? takeSnapshot().join('') : null);

export function sendText() {
  if (textTimer === null) return;
  clearTimeout(textTimer);
  textTimer = null;
  tell('text', pageHtml());
}

export function showPlaceholder() {
  const only = root.childNodes.length === 1 && root.firstChild;
  root.classList.toggle('blank', only.nodeName === 'P' && isEmpty(only));
}

export function reportChange() {
  changed = true;
  showPlaceholder();
  tell('edited');
  textTimer ??= setTimeout(sendText, TEXT_INTERVAL_MS);
}

export function activeFormats() {
  const range = currentRange();
  const line = caretLine();
  if (!line) return {};
  const block = (line.nodeName === 'LI' ? line.parentNode : line).nodeName.toLowerCase();
  return {
    [block]: true,
    // To the browser, all of a heading is bold.
    bold: !/^h\d/.test(block) && document.queryCommandState('bold'),
    italic: document.queryCommandState('italic'),
    strike: document.queryCommandState('strikeThrough'),
    code: document.queryCommandValue('fontName').includes(CODE_FACE),
    link: closest(range.startContainer, 'a') !== null,
  };
}

function sendFormats() {
  formatsTimer = null;
  const formats = { ...activeFormats(), canUndo: canUndo(), canRedo: canRedo() };
  const summary = JSON.stringify(formats);
  if (summary !== lastFormats) tell('formats', formats);
  lastFormats = summary;
}

export function reportFormats() {
  formatsTimer ??= setTimeout(sendFormats, FORMATS_DELAY_MS);
}
