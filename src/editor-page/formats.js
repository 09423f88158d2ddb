import { blockOf, create, isList, liftOut, retag } from './dom';
import { activeFormats } from './report';
import { currentRange, keepingSelection, selectedLines } from './selection';
import { CODE_FACE } from './tidy';

export const exec = (command, value) => document.execCommand(command, false, value);

const INLINE_FORMATS = {
  bold: () => exec('bold'),
  italic: () => exec('italic'),
  strike: () => exec('strikeThrough'),
  code: () => exec('fontName', activeFormats().code ? 'serif' : CODE_FACE),
};

// Blocks are rebuilt by hand: formatBlock and the list commands merge paragraphs, swallow cards and move the caret.
export function setLineTag(line, tag) {
  if (line.nodeName === 'LI') liftOut(line, blockOf(line));
  if (line.localName === tag) return;
  const replacement = retag(line, tag);
  for (const { name, value } of line.attributes) replacement.setAttribute(name, value);
}

function joinLists(first, second) {
  if (!isList(first) || first.nodeName !== second?.nodeName) return second;
  first.append(...second.childNodes);
  second.remove();
  return first;
}

function setListTag(line, tag) {
  if (line.nodeName === 'LI') {
    if (line.parentNode.localName !== tag) retag(line.parentNode, tag);
    return;
  }
  const list = create(tag, create('li', ...line.childNodes));
  line.replaceWith(list);
  const joined = joinLists(list.previousSibling, list);
  joinLists(joined, joined.nextSibling);
}

// `format` is an inline format's name or a block's tag. Applying the one in force takes it off.
export function toggleFormat(format) {
  if (format in INLINE_FORMATS) return INLINE_FORMATS[format]();
  const tag = activeFormats()[format] ? 'p' : format;
  const lines = selectedLines(currentRange());
  const apply = tag === 'ul' || tag === 'ol' ? setListTag : setLineTag;
  keepingSelection(() => lines.forEach((line) => apply(line, tag)));
}
