const NOT_ASCII = /[^\0-\x7f]/;

// Accents and vowel points, and invisible characters. The vowel signs of Indic scripts and Thai spell the word, and stay.
const IGNORED =
  /[\u0300-\u036f\u1ab0-\u1aff\u1dc0-\u1dff\u0591-\u05bd\u05bf\u05c1\u05c2\u05c4\u05c5\u05c7\u0640\u064b-\u065f\u0670\u3099\u309a\ufe00-\ufe0f\u00ad\u200b-\u200f\u2060\ufeff]/g;

// What Unicode does not decompose, and the punctuation that phone keyboards put in place of the plain kind.
const PLAIN = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '‐': '-',
  '–': '-',
  '—': '-',
};
const HAS_PLAIN_FORM = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g');

/** Text without case or accents. Each character folds by itself, which lets findMatch trace a match back. */
export function foldText(text) {
  if (!text) return '';
  if (!NOT_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED, '')
    .replace(HAS_PLAIN_FORM, (letter) => PLAIN[letter]);
}

const characterEnd = (text, index) => index + (text.codePointAt(index) > 0xffff ? 2 : 1);

/** Where the character starts that gives position `target` of the folded text. Halving keeps the work linear. */
function sourceIndex(text, target) {
  let start = 0;
  let end = text.length;
  let remaining = target;
  while (characterEnd(text, start) < end) {
    let middle = (start + end) >> 1;
    if (text.codePointAt(middle - 1) > 0xffff) middle += middle + 1 < end ? 1 : -1;
    const { length } = foldText(text.slice(start, middle));
    if (remaining < length) {
      end = middle;
    } else {
      start = middle;
      remaining -= length;
    }
  }
  return start;
}

/** The first place where a folded query occurs, as `{ start, end }` in the original text, or null. */
export function findMatch(plaintext, foldedQuery) {
  const at = foldedQuery ? foldText(plaintext).indexOf(foldedQuery) : -1;
  if (at < 0) return null;
  if (!NOT_ASCII.test(plaintext)) return { start: at, end: at + foldedQuery.length };
  let end = characterEnd(plaintext, sourceIndex(plaintext, at + foldedQuery.length - 1));
  while (end < plaintext.length && !foldText(plaintext[end])) end += 1;
  return { start: sourceIndex(plaintext, at), end };
}
