import { elementNode, linebreakNode, linkNode, textNode } from './nodes';
import { httpUrl } from './urls';

const LINE_END = /\r\n|[\r\u0085\u2029\f]/g;
const SOFT_LINE_END = /[\u2028\v]/;
// Terminal colour codes, then control characters.
const UNPRINTABLE = /\x1b\[[\d;]*m|[\0-\x08\x0e-\x1f\x7f\ufeff\ufffc]/g;
const URL_IN_TEXT = /https?:\/\/[^\s<>"“”、。「」（）]+/gi;

/** Drops the punctuation of the sentence around an address, but not a bracket that the address opened. */
function withoutClosingPunctuation(url) {
  let unopened = url.split(')').length - url.split('(').length;
  let end = url.length;
  while (`.,;:!?'’]»`.includes(url[end - 1]) || (url[end - 1] === ')' && unopened-- > 0)) end -= 1;
  return url.slice(0, end);
}

export function linkedText(line) {
  const nodes = [];
  let done = 0;
  for (const match of line.matchAll(URL_IN_TEXT)) {
    const shown = withoutClosingPunctuation(match[0]);
    const url = httpUrl(shown);
    if (!url) continue;
    if (match.index > done) nodes.push(textNode(line.slice(done, match.index)));
    nodes.push(linkNode([textNode(shown)], { url }));
    done = match.index + shown.length;
  }
  if (done < line.length) nodes.push(textNode(line.slice(done)));
  return nodes;
}

const joinedByBreaks = (lines) =>
  lines.flatMap((line, index) => (index ? [linebreakNode(), ...linkedText(line)] : linkedText(line)));

/** Text as any system saves it, with \n for each line end and nothing unprintable. */
export const cleanText = (text) =>
  String(text ?? '')
    .replace(UNPRINTABLE, '')
    .replace(LINE_END, '\n')
    .replace(/\u00a0/g, ' ');

const filledLines = (text) =>
  cleanText(text)
    .split('\n')
    .map((line) => line.trimEnd())
    .filter(Boolean);

/** A paragraph for each line that has text, with its web addresses as links. */
export const paragraphsFrom = (text) =>
  filledLines(text).map((line) => elementNode('paragraph', joinedByBreaks(line.split(SOFT_LINE_END))));

/** One quote node. A Ghost quote holds no paragraphs, so its lines are set apart by breaks. */
export const quoteFrom = (text) =>
  elementNode('extended-quote', joinedByBreaks(filledLines(text).flatMap((line) => line.split(SOFT_LINE_END))));
