// Nothing pasted or dropped enters the page directly: it goes to the app as text and comes back as editor HTML.
import { tell } from './bridge';
import { create, isEmpty, root } from './dom';
import { edit } from './edits';
import { clearSelection } from './insert';
import { caretLine, currentRange, select } from './selection';

let pasteLimit;

export function offerPaste({ html = '', text = '', hasFiles = false }) {
  const range = currentRange();
  if (!range) return;
  const line = caretLine();
  const onEmptyLine = range.collapsed && line.nodeName === 'P' && isEmpty(line);
  // One character past the limit is enough for the app to refuse, and spares the bridge the rest.
  const clip = (source) => source.slice(0, pasteLimit + 1);
  tell('paste', { html: clip(html), text: clip(text), hasFiles, onEmptyLine, overText: range.toString() !== '' });
}

function take(transfer) {
  const html = transfer.getData('text/html');
  const text = transfer.getData('text/plain') || transfer.getData('text/uri-list');
  offerPaste({ html, text, hasFiles: transfer.files.length > 0 });
}

// Browsers leave locked blocks out of a copy. With its key on the clipboard, a card can be moved within the post.
function copyCards(event) {
  const range = currentRange();
  const holder = range?.commonAncestorContainer === root && create('div', range.cloneContents());
  if (!holder || !holder.querySelector('figure')) return;
  event.preventDefault();
  event.clipboardData.setData('text/html', holder.innerHTML);
  event.clipboardData.setData('text/plain', document.getSelection().toString());
  if (event.type === 'cut') edit(clearSelection);
}

export function watchClipboard(limit) {
  pasteLimit = limit;
  const instead = (type, handle) =>
    window.addEventListener(
      type,
      (event) => {
        event.preventDefault();
        if (root.isContentEditable) handle?.(event);
      },
      true,
    );
  instead('paste', (event) => take(event.clipboardData));
  instead('dragstart');
  instead('dragover');
  instead('drop', (event) => {
    const point = document.caretRangeFromPoint(event.clientX, event.clientY);
    if (!point || !root.contains(point.startContainer)) return;
    select(point);
    take(event.dataTransfer);
  });
  root.addEventListener('copy', copyCards);
  root.addEventListener('cut', copyCards);
}
