import { htmlToText } from './html';

const TARGET = String.raw`\(((?:[^()\n]|\([^()\n]*\))*)\)`;
const IMAGE = new RegExp(String.raw`!\[[^[\]\n]*\]${TARGET}`, 'g');
const LINK = new RegExp(String.raw`\[([^[\]\n]*)\]${TARGET}`, 'g');
const MARKUP_LINE = /^(?:[ \t|:=*_-]+|[ \t]*(?:```|~~~).*|\[[^^\]\n][^\]\n]*\]:.*)$/gm;
const LINE_MARKER = /^[ \t>]*(?:#{1,6}[ \t]|[-*+][ \t]|\d{1,9}[.)][ \t])?/gm;
const INLINE_MARKER = /[*`]+|~~|\[\^\w+\]:?|\b_{1,3}|_{1,3}\b/g;

/** The words of a Markdown card, for counts, excerpts and search. The card itself is never rewritten. */
export function markdownToText(markdown) {
  const text = markdown
    .replace(MARKUP_LINE, '')
    .replace(LINE_MARKER, '')
    .replace(IMAGE, '')
    .replace(LINK, '$1')
    .replace(/<(https?:[^\s<>]+)>/g, '$1')
    .replace(INLINE_MARKER, '')
    .replace(/\|/g, ' ');
  return htmlToText(text.replace(/\n/g, '<br>'));
}

export const firstMarkdownImage = (markdown) => new RegExp(IMAGE).exec(markdown)?.[1].trim().split(/\s/)[0];

export const hasMarkdownLink = (markdown) => markdown.replace(IMAGE, '').search(LINK) >= 0;
