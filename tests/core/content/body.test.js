import {
  EMPTY_BODY,
  appendBlocks,
  assetIdOf,
  assetIdsIn,
  assetSrc,
  blocksOf,
  bodyOf,
  bookmarkNode,
  fillBookmark,
  imageNode,
  isBareBookmark,
  mapBlocks,
  openDocument,
  paragraphsFrom,
  quoteFrom,
  safeUrl,
  sameBody,
} from '../../../src/content';
import { EVERY_CARD, LINEBREAK, body, element, link, paragraph } from './samples';

describe('bodyOf', () => {
  test('converts an old mobiledoc post', () => {
    const mobiledoc = JSON.stringify({
      version: '0.3.1',
      atoms: [],
      markups: [['strong']],
      cards: [['card-markdown', { markdown: '# Old' }]],
      sections: [
        [1, 'h2', [[0, [0], 1, 'Title']]],
        [10, 0],
      ],
    });
    const lexical = bodyOf({ lexical: null, mobiledoc });
    expect(blocksOf(lexical)[1]).toEqual({ type: 'markdown', markdown: '# Old' });
    expect(openDocument(lexical).html).toMatch(/^<h2><b>Title<\/b><\/h2><figure/);
  });

  test('leaves Lexical as it is', () => expect(bodyOf({ lexical: EVERY_CARD, mobiledoc: '{}' })).toBe(EVERY_CARD));

  test.each([{}, { lexical: '{' }, { lexical: 'null' }, { lexical: '{"root":{"children":[]}}' }, { mobiledoc: '{' }])(
    '%j is an empty body',
    (post) => expect(bodyOf(post)).toBe(EMPTY_BODY),
  );
});

test('appendBlocks takes the place of empty paragraphs at the end', () => {
  expect(appendBlocks(EMPTY_BODY, paragraphsFrom('a\r\n\r\nb'))).toBe(body('a', 'b'));
  expect(blocksOf(appendBlocks(body('a'), [quoteFrom('b\n\nc')]))).toEqual([
    paragraph('a'),
    element('extended-quote', ['b', LINEBREAK, 'c']),
  ]);
});

test('mapBlocks gives the same string when nothing changed, and never an empty root', () => {
  expect(mapBlocks(EVERY_CARD, (node) => node)).toBe(EVERY_CARD);
  expect(mapBlocks(body('a'), () => null)).toBe(EMPTY_BODY);
});

describe('sameBody', () => {
  const SITE = 'https://example.com/blog/';
  const linkTo = (url) => body(paragraph(link(url, ['here'])));

  test('compares the parsed documents', () => {
    expect(sameBody(EVERY_CARD, `${JSON.stringify(JSON.parse(EVERY_CARD))} `)).toBe(true);
    expect(sameBody(body('a'), body('b'))).toBe(false);
    expect(sameBody(body('a'), null)).toBe(false);
  });

  test.each([
    ['/blog/about/', true],
    ['http://example.com/blog/about/', true],
    ['/blog/x/..//%61bout/', true],
    ['/about/', true],
    ['/blog/other/', false],
    ['https://example.com.example/blog/about/', false],
  ])("%s as the site's own address: %s", (url, same) => {
    expect(sameBody(linkTo(url), linkTo('https://example.com/blog/about/'), SITE)).toBe(same);
  });

  test('an address in the text itself is text', () => {
    expect(sameBody(body('https://example.com/blog/a'), body('/blog/a'), SITE)).toBe(false);
  });
});

test('local photos are found by id, each once', () => {
  const [a, b] = ['a-1', 'b-2'].map((id) => imageNode({ src: assetSrc(id) }));
  expect(assetIdsIn(body(a, 'asset:text', b, a))).toEqual(['a-1', 'b-2']);
  expect([a.src, 'https://example.com/a.jpg', null].map(assetIdOf)).toEqual(['a-1', null, null]);
});

test('a link card is filled in with only the images that the site hosts', () => {
  const bare = bookmarkNode('https://news.example/a');
  const metadata = {
    title: ' Tides ',
    author: null,
    icon: 'https://news.example/i.png',
    thumbnail: 'https://example.com/t.jpg',
  };
  const filled = fillBookmark(bare, metadata, 'https://example.com');
  expect(filled.metadata).toEqual({
    title: 'Tides',
    description: '',
    author: '',
    publisher: '',
    icon: '',
    thumbnail: metadata.thumbnail,
  });
  expect([bare, filled].map(isBareBookmark)).toEqual([true, false]);
});

test.each([
  [' Example.com/A b ', 'https://example.com/A%20b'],
  ['HTTP://localhost:2368/a?b=1#c', 'http://localhost:2368/a?b=1#c'],
  ['<https://bücher.example>\u200b\n', 'https://bücher.example'],
  ['example.com:8080', 'https://example.com:8080'],
  ['ann@example.com', 'mailto:ann@example.com'],
  ['tel:+44 20 7946 0000', 'tel:+442079460000'],
  ['https://example.com/@ann', 'https://example.com/@ann'],
  ...[
    'javascript:alert(1)',
    'java\nscript:a.b',
    'data:text/html,a',
    'file:///a.txt',
    'https://',
    'https://a@example.com',
    'two words',
    '3.14',
    '',
    null,
  ].map((typed) => [typed, null]),
])('safeUrl(%j)', (typed, url) => expect(safeUrl(typed)).toBe(url));
