import { diffArrays } from 'diff';

import { textOfSpan } from './passage';

// A word, or any other single character. Scripts written without spaces (Thai, Chinese, Japanese) go by the character.
const TOKEN = /(?:(?![\u0e00-\u0eff\u3040-\u9fff])[\p{L}\p{N}\p{M}])+|\S/gu;

const tokensOf = (text) =>
  Array.from(text.matchAll(TOKEN), ({ 0: word, index }) => ({
    key: word.toLowerCase(),
    start: index,
    end: index + word.length,
  }));

const rangeOf = (tokens) => ({ start: tokens[0].start, end: tokens.at(-1).end });
const overlap = (a, b) => a.start < b.end && b.start < a.end;

/** Pairs ranges of the old text with the ranges that took their place, word by word where the counts agree. */
function align(before, after) {
  const pairs = [];
  const pairEach = (olds, news) =>
    olds.forEach((from, index) => pairs.push({ from, to: news[index], isSame: from.key === news[index].key }));

  const keysOf = (tokens) => tokens.map(({ key }) => key);
  const changes = diffArrays(keysOf(before), keysOf(after));
  let oldAt = 0;
  let newAt = 0;
  let removed = [];
  for (const change of changes) {
    const olds = change.added ? removed : before.slice(oldAt, (oldAt += change.count));
    removed = change.removed ? olds : [];
    if (change.removed) continue;

    const news = after.slice(newAt, (newAt += change.count));
    if (olds.length === news.length) pairEach(olds, news);
    else if (olds.length > 0) pairs.push({ from: rangeOf(olds), to: rangeOf(news), isPhrase: true });
  }
  return pairs;
}

/** Where the span's words went. A rewritten phrase counts only if all of it was inside the span. */
function followEdits(span, pairs) {
  const covered = pairs.filter(({ from, isPhrase }) =>
    isPhrase ? from.start >= span.start && from.end <= span.end : overlap(from, span),
  );
  if (covered.length === 0) return null;
  const [first, last] = [covered[0], covered.at(-1)];
  return {
    start: first.to.start + (first.isSame ? Math.max(0, span.start - first.from.start) : 0),
    end: last.to.end - (last.isSame ? Math.max(0, last.from.end - span.end) : 0),
  };
}

function occurrences(phrase, tokens) {
  return tokens.flatMap((_, at) =>
    phrase.every(({ key }, index) => tokens[at + index]?.key === key)
      ? rangeOf(tokens.slice(at, at + phrase.length))
      : [],
  );
}

/** The span's words, wherever they moved to, provided that they stand only once in each text. */
function findPhrase(span, before, after) {
  const phrase = before.filter((token) => overlap(token, span));
  const isWholeWords = phrase.length > 0 && phrase[0].start >= span.start && phrase.at(-1).end <= span.end;
  if (!isWholeWords || occurrences(phrase, before).length !== 1) return null;
  const found = occurrences(phrase, after);
  return found.length === 1 ? found[0] : null;
}

/**
 * The passage in new words, with its links and formatting carried over to them.
 * `droppedLinks` holds the text of each link whose words are gone.
 */
export function reword(passage, wording) {
  // A selection often takes in the space beside it, which the sentence still needs.
  const leading = passage.text.slice(0, passage.text.length - passage.text.trimStart().length);
  const text = leading + wording.trim().replace(/\r\n?/g, '\n') + passage.text.slice(passage.text.trimEnd().length);
  if (text === passage.text || passage.spans.length === 0) return { ...passage, text, droppedLinks: [] };

  const before = tokensOf(passage.text);
  const after = tokensOf(text);
  const pairs = align(before, after);
  const coversAll = (span) => textOfSpan(passage, span).trim() === passage.text.trim();
  const moved = passage.spans.map((span) =>
    coversAll(span) && after.length > 0 ? rangeOf(after) : findPhrase(span, before, after),
  );
  // Words that a link was found on are its own, even if the alignment would give them to another.
  const linkRanges = moved.filter((range, index) => range && passage.spans[index].tag === 'a');

  const spans = [];
  const droppedLinks = [];
  passage.spans.forEach((span, index) => {
    const range = moved[index] ?? followEdits(span, pairs);
    const isLink = span.tag === 'a';
    if (range && !(isLink && linkRanges.some((other) => other !== range && overlap(other, range)))) {
      spans.push({ ...span, ...range });
      if (isLink) linkRanges.push(range);
    } else if (isLink) {
      droppedLinks.push(textOfSpan(passage, span));
    }
  });
  return { text, spans, droppedLinks };
}
