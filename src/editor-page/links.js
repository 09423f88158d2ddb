import { closest, create, unwrap } from './dom';
import { exec } from './formats';
import { insertInline } from './insert';
import { caretAfter, currentRange, keepingSelection, workingRange } from './selection';

function linkAround(range) {
  const link = closest(range.startContainer, 'a');
  return link?.contains(range.endContainer) ? link : null;
}

export function describeLink() {
  const range = workingRange();
  const link = range && linkAround(range);
  return { url: link?.getAttribute('href') ?? '', hasText: Boolean(link) || Boolean(range?.toString()) };
}

export function setLink({ url, text }) {
  const range = currentRange();
  const existing = linkAround(range);
  if (existing) return existing.setAttribute('href', url);
  if (!range.collapsed) {
    exec('createLink', url);
    return document.getSelection().collapseToEnd();
  }
  const link = create('a', text || url);
  link.setAttribute('href', url);
  insertInline([link]);
  caretAfter(link);
}

export function removeLink() {
  const link = linkAround(currentRange());
  if (link) keepingSelection(() => unwrap(link));
}
