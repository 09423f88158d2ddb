import { findMatch, foldText, summarize } from '../content';
import { labelOf } from '../content/postFields';
import { clip, oneLine } from '../utils/text';

const LEAD_IN = 24;
const SNIPPET_LENGTH = 140;

/** The folded words that a post must all contain. "#travel" finds the tag, whose # has left the body. */
export function searchWords(typed = '') {
  const words = foldText(typed).match(/\S+/g) ?? [];
  return [...new Set(words.map((word) => word.replace(/^#(?=[^#])/, '')))];
}

const holds = (text, word) => foldText(text).includes(word);

/** A text in pieces, `{ text, isMatch }`, with the first occurrence of each word marked. */
function marked(text, words) {
  const matches = words.map((word) => findMatch(text, word)).filter(Boolean);
  const pieces = [];
  let done = 0;
  for (const { start, end } of matches.sort((a, b) => a.start - b.start)) {
    if (start > done) pieces.push({ text: text.slice(done, start), isMatch: false });
    if (end > done) pieces.push({ text: text.slice(Math.max(start, done), end), isMatch: true });
    done = Math.max(done, end);
  }
  return done < text.length ? [...pieces, { text: text.slice(done), isMatch: false }] : pieces;
}

/** The passage round a word's first occurrence, starting at a word where the script has spaces. */
function passageWith(text, word) {
  const match = findMatch(text, word);
  if (!match) return null;
  const before = [...text.slice(Math.max(0, match.start - LEAD_IN * 3), match.start)].slice(-LEAD_IN).join('');
  const lead = before.length < match.start ? `…${before.replace(/^\S*\s+/, '')}` : before;
  const rest = text.slice(match.start);
  const shown = clip(rest, Math.max(SNIPPET_LENGTH, match.end - match.start));
  return oneLine(lead + shown + (shown.length < rest.length ? '…' : ''));
}

/** A row with, in place of its body, `match: { label, tag, passage }`: why it was found, as marked pieces of text. */
export function withMatch({ lexical, ...row }, words) {
  const unseen = words.filter((word) => !holds(labelOf(row), word));
  const tag = row.tags.find((name) => unseen.some((word) => holds(name, word)));
  const word = unseen.find((each) => !holds(tag, each));
  const passage = word && passageWith(summarize(lexical).plaintext, word);
  const match = {
    label: marked(labelOf(row), words),
    tag: tag ? marked(tag, words) : null,
    passage: passage ? marked(passage, words) : null,
  };
  return { ...row, match };
}
