import {
  EMPTY_BODY,
  bookmarkNode,
  countWords,
  findMatch,
  foldText,
  htmlToText,
  imageNode,
  readingMinutes,
  summarize,
} from '../../../src/content';
import { EVERY_CARD, body } from './samples';

test('a summary has the text of blocks and cards, a line each', () => {
  const { plaintext, ...rest } = summarize(EVERY_CARD);
  expect(plaintext).toContain('H2O, x2, marked and a link\nA second line with teh typo.\nA heading');
  expect(plaintext).toContain('Three\nNested\nFour\nLow tide\nTide tables');
  expect(plaintext).toContain('Members only\nBring boots\nIs it safe?\nOnly at low tide.');
  expect(rest).toEqual({
    wordCount: 103,
    firstImage: 'https://example.com/content/images/pier.jpg',
    hasImage: true,
    hasLink: true,
  });
});

test('a photo or a bare link has no words', () => {
  expect(summarize(EMPTY_BODY)).toEqual({
    plaintext: '',
    wordCount: 0,
    firstImage: null,
    hasImage: false,
    hasLink: false,
  });
  expect(summarize(body(imageNode({ src: 'asset:1', alt: 'A pier' })))).toMatchObject({
    wordCount: 0,
    firstImage: 'asset:1',
  });
  expect(summarize(body(bookmarkNode('https://example.com')))).toMatchObject({ wordCount: 0, hasLink: true });
});

test("Markdown's markup is not counted as words", () => {
  const markdown =
    '## Low **tide**\r\n\r\n![Pier](https://example.com/a.jpg "t")\n- A [walk](https://example.com/a_(b)) in snake_case\n\n---\n> _Go_';
  expect(summarize(body({ type: 'markdown', markdown }))).toMatchObject({
    plaintext: 'Low tide\nA walk in snake_case\nGo',
    firstImage: 'https://example.com/a.jpg',
    hasLink: true,
  });
});

test('words are whitespace-separated, and read at 265 a minute', () => {
  expect(['', ' \n', ' a\u00a0b\n\nc-d\u3000日本語 '].map(countWords)).toEqual([0, 0, 4]);
  expect([0, 265, 266].map(readingMinutes)).toEqual([1, 1, 2]);
});

test('htmlToText gives what a reader sees', () => {
  expect(htmlToText('<p>a &amp;\n b</p> <script>x()</script><div>c<br>d</div>')).toBe('a & b\nc\nd');
  expect(htmlToText(null)).toBe('');
});

test.each([
  ['Crème BRÛLÉE', 'creme brulee'],
  ['Straße Łódź İstanbul', 'strasse lodz istanbul'],
  ['ΟΔΌΣ', 'οδός'],
  ['Ёлка', 'елка'],
  ['ｶﾀｶﾅ Ａ', 'カタカナ a'],
  ['It’s', "it's"],
  ['كَتَبَ', 'كتب'],
])('%s is found by typing %s', (written, typed) => expect(foldText(written)).toBe(foldText(typed)));

test('vowel signs that spell a word are not accents', () => expect(foldText('किम')).not.toBe(foldText('कम')));

test.each([
  ['Low TIDE', 'tide', 'TIDE'],
  ['Die Straße am Cafe\u0301!', 'cafe', 'Cafe\u0301'],
  ['😀 Maß', 'mas', 'Maß'],
])('findMatch finds in %s', (plaintext, query, shown) => {
  const { start, end } = findMatch(plaintext, query);
  expect(plaintext.slice(start, end)).toBe(shown);
  expect([findMatch(plaintext, 'absent'), findMatch(plaintext, '')]).toEqual([null, null]);
});
