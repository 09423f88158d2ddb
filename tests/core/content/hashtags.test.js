import { EMPTY_BODY, addedHashtags, takeHashtags, withoutHashtag } from '../../../src/content';
import { LINEBREAK, body, bullets, link, paragraph, text } from './samples';

describe('what is a hashtag', () => {
  test.each([
    ['#travel, (#street-food) “#a_b” #2026.', ['travel', 'street-food', 'a_b', '2026']],
    ['#日本語。#हिन्दी #cafe\u0301 #می\u200cخواهم', ['日本語', 'हिन्दी', 'café', 'می\u200cخواهم']],
    ['#Travel #TRAVEL #travel', ['Travel']],
    [`#${'𠮷'.repeat(50)} #${'b'.repeat(51)}`, ['𠮷'.repeat(50)]],
    ['C# a#b ## # &#39; #️⃣', []],
    ['https://example.com/#top www.example.com/(#a)', []],
  ])('%s', (line, names) => expect(addedHashtags(body(line), null)).toEqual(names));

  test('not in code, a link or a card', () => {
    const lexical = body(paragraph(text('#include ', 16), ' ', link('https://example.com', ['#top'])), {
      type: 'markdown',
      markdown: '#note',
    });
    expect(addedHashtags(lexical)).toEqual([]);
  });

  test('across formats, and at the start of a line or list item', () => {
    const lexical = body(paragraph('#tra', text('vel', 1), LINEBREAK, '#two'), bullets('one', '#three'));
    expect(addedHashtags(lexical)).toEqual(['travel', 'two', 'three']);
  });

  test('only those that the writer added', () => {
    expect(addedHashtags(body('We are #1 and #Old, #new'), body('We are #1', '#old'))).toEqual(['new']);
  });
});

describe('the final line', () => {
  const IMAGE = { type: 'image', src: 'https://example.com/a.jpg' };

  test.each([
    ['a line of hashtags goes', ['Hello', paragraph(), '#travel #notes ', paragraph()], ['Hello'], ['travel', 'notes']],
    ['a closing run leaves its sentence', ['A #mid day. #travel, #notes'], ['A #mid day.'], ['travel', 'notes']],
    [
      'a line after a break goes with the break',
      [paragraph(text('Hi', 1), LINEBREAK, '#a')],
      [paragraph(text('Hi', 1))],
      ['a'],
    ],
    ['the line before stays', [paragraph('#a', LINEBREAK, '#b')], ['#a'], ['b']],
    ['an emptied list item goes', [bullets('Milk', '#a')], [bullets('Milk')], ['a']],
    ['a card before it stays', [IMAGE, '#a'], [IMAGE], ['a']],
  ])('%s', (_, blocks, left, moved) => {
    expect(takeHashtags(body(...blocks), null)).toMatchObject({ lexical: body(...left), moved });
  });

  test.each([
    [['I love #travel.']],
    [['#travel is fun']],
    [['#travel', 'More']],
    [['#travel', IMAGE]],
    [['So (#travel']],
  ])('%j is tagged and left as it is', (blocks) =>
    expect(takeHashtags(body(...blocks))).toEqual({ lexical: body(...blocks), tags: ['travel'], moved: [] }),
  );

  test('hashtags that the site already had stay', () => {
    expect(takeHashtags(body('Hi #old #new'), body('Hi #old'))).toEqual({
      lexical: body('Hi #old'),
      tags: ['new'],
      moved: ['new'],
    });
  });

  test('a body of only hashtags becomes an empty one', () => {
    expect(takeHashtags(body('#a #A #b'))).toEqual({ lexical: EMPTY_BODY, tags: ['a', 'b'], moved: ['a', 'b'] });
  });
});

describe('removing the hashtag #a', () => {
  test.each([
    [['Hi #a #b'], ['Hi #b']],
    [['Hi #b, #A'], ['Hi #b']],
    [['#b #a, #c #a'], ['#b #c']],
    [
      ['I love #a.', '#ab', '#a'],
      ['I love a.', '#ab'],
    ],
    [
      ['#a #b', 'More'],
      ['a #b', 'More'],
    ],
    [[bullets('x', 'So #a too')], [bullets('x', 'So a too')]],
    [[paragraph('#', text('a', 1), ' ', text('#a', 16))], [paragraph(text('a', 1), ' ', text('#a', 16))]],
    [['#a'], []],
    [['Only #b'], ['Only #b']],
  ])('%#', (before, after) => expect(withoutHashtag(body(...before), 'a')).toBe(body(...after)));

  test("leaves the site's own use of it alone", () => {
    expect(withoutHashtag(body('Old #a.', 'New #a.'), 'a', body('Old #a.'))).toBe(body('Old #a.', 'New a.'));
  });
});
