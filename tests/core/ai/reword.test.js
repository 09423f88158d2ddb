import fc from 'fast-check';

import { passageToHtml, readPassage, reword } from '../../../src/ai';

const link = (text, page = 'a') => `<a href="https://example.com/${page}?x=1&amp;y=2">${text}</a>`;
const reworded = (html, wording) => reword(readPassage(html), wording);

test.each([
  ['a fixed word keeps its formatting', 'Teh <b>qick</b> fox', 'The quick fox', 'The <b>quick</b> fox'],
  ['a fixed link keeps its address', `See ${link('teh docs')}.`, 'See the docs.', `See ${link('the docs')}.`],
  [
    'a link follows its words when they move',
    `Before you start on any of it, read ${link('the guide')}.`,
    'The guide comes before you start on any of it.',
    `${link('The guide')} comes before you start on any of it.`,
  ],
  [
    'links that change places keep their own addresses',
    `${link('Cats', 'cats')} and ${link('dogs', 'dogs')}`,
    'Dogs and cats',
    `${link('Dogs', 'dogs')} and ${link('cats', 'cats')}`,
  ],
  [
    'links with the same words stay in order',
    `Look ${link('here', 1)} or else ${link('here', 2)}`,
    'Look here or here',
    `Look ${link('here', 1)} or ${link('here', 2)}`,
  ],
  [
    'a shortened phrase keeps its link',
    `Read ${link('the very long guide')} now`,
    'Read this now',
    `Read ${link('this')} now`,
  ],
  ['nested formatting stays nested', link('one <b>two</b> thre'), 'one two three', link('one <b>two</b> three')],
  [
    'formatting inside a word stays there',
    'Drink H<sub>2</sub>O evry day',
    'Drink H2O daily',
    'Drink H<sub>2</sub>O daily',
  ],
  [
    'formatting of the whole covers the whole',
    '<i>It is so.</i>',
    'Yes, that holds, always',
    '<i>Yes, that holds, always</i>',
  ],
  ['text without spaces', `今日は${link('東京')}に行きました`, '東京へ行った', `${link('東京')}へ行った`],
  ['the spaces around a selection stay', ' teh cat ', 'the cat', ' the cat '],
  ['line breaks', 'one<br>twoo', 'one\r\ntwo', 'one<br>two'],
  [
    'markup in an answer is text',
    '<b>Hi</b> there',
    'Hi <img src=x onerror=alert(1)> &amp; there',
    '<b>Hi</b> &lt;img src=x onerror=alert(1)&gt; &amp;amp; there',
  ],
])('%s', (_, html, wording, expected) => {
  const result = reworded(html, wording);
  expect(passageToHtml(result)).toBe(expected);
  expect(result.droppedLinks).toEqual([]);
});

test('a link whose words are gone is reported, not put on other words', () => {
  const result = reworded(`Please read ${link('the guide')} before you begin.`, 'Just begin.');
  expect(passageToHtml(result)).toBe('Just begin.');
  expect(result.droppedLinks).toEqual(['the guide']);
});

test('any wording comes out as exactly that text, with every link either kept once or reported', () => {
  const words = fc
    .array(fc.constantFrom('the', 'cat', 'sat', 'Été', '東京', '<b>', '&', '.', '🙂'), { minLength: 1, maxLength: 6 })
    .map((list) => list.join(' '));
  const runs = fc.array(fc.tuple(fc.constantFrom(null, 'a', 'b', 'code'), words), { minLength: 1, maxLength: 6 });

  fc.assert(
    fc.property(runs, words, (parts, wording) => {
      const html = parts
        .map(([tag, text], index) => {
          const escaped = passageToHtml({ text, spans: [] });
          return tag === 'a' ? link(escaped, index) : tag ? `<${tag}>${escaped}</${tag}>` : escaped;
        })
        .join(' ');
      const original = readPassage(html);
      expect(passageToHtml(reword(original, original.text))).toBe(html);

      const result = reword(original, wording);
      const written = readPassage(passageToHtml(result));
      const addresses = written.spans.filter(({ tag }) => tag === 'a').map(({ attributes }) => attributes.href);
      expect(written.text).toBe(wording);
      expect(new Set(addresses).size + result.droppedLinks.length).toBe(parts.filter(([tag]) => tag === 'a').length);
    }),
    { seed: 7, numRuns: 500 },
  );
});
