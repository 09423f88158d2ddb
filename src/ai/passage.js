import { escapeAttribute, escapeText } from 'entities';
import { Parser } from 'htmlparser2';

// A passage is `{ text, spans }`, where a span is `{ tag, attributes, start, end }`, outermost first.
// Only the text goes to a model and only text comes back, so an answer can never add markup or a link.

const INLINE_TAGS = new Set(['a', 'b', 'i', 's', 'u', 'code', 'sub', 'sup', 'mark']);

export function readPassage(html) {
  let text = '';
  const spans = [];
  const open = [];
  new Parser({
    ontext: (data) => (text += data),
    onopentag(tag, attributes) {
      if (tag === 'br') text += '\n';
      if (!INLINE_TAGS.has(tag)) return;
      open.push({ tag, attributes, start: text.length });
      spans.push(open.at(-1));
    },
    onclosetag(tag) {
      if (INLINE_TAGS.has(tag)) open.pop().end = text.length;
    },
  }).end(html);
  return { text, spans: spans.filter(({ start, end }) => end > start) };
}

export const textOfSpan = (passage, { start, end }) => passage.text.slice(start, end);

/** The words that an edit should leave in place: those of links and code. */
export const phrasesToKeep = (passage) =>
  passage.spans.filter(({ tag }) => tag === 'a' || tag === 'code').map((span) => textOfSpan(passage, span));

/** The text cut wherever its formatting changes, as `{ text, spans }`. */
export function runsOf({ text, spans }) {
  const cuts = [...new Set([0, text.length, ...spans.flatMap(({ start, end }) => [start, end])])].sort((a, b) => a - b);
  return cuts.slice(1).map((to, index) => ({
    text: text.slice(cuts[index], to),
    spans: spans.filter(({ start, end }) => start < to && end >= to),
  }));
}

function openingTag({ tag, attributes }) {
  const pairs = Object.entries(attributes).map(([name, value]) => ` ${name}="${escapeAttribute(value)}"`);
  return `<${tag}${pairs.join('')}>`;
}

export function passageToHtml(passage) {
  let html = '';
  const open = [];
  for (const run of [...runsOf(passage), { text: '', spans: [] }]) {
    while (open.some((span, depth) => span !== run.spans[depth])) html += `</${open.pop().tag}>`;
    for (const span of run.spans.slice(open.length)) {
      html += openingTag(span);
      open.push(span);
    }
    html += escapeText(run.text).replaceAll('\n', '<br>');
  }
  return html;
}
