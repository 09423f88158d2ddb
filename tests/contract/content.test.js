import fc from 'fast-check';
import {
  EMPTY_BODY,
  blocksOf,
  bodyOf,
  bookmarkNode,
  htmlToText,
  imageNode,
  openDocument,
  quoteFrom,
  sameBody,
  summarize,
  takeHashtags,
} from '../../src/content';
import { SEEDED, documents, htmlSoup, soupWordsIn } from '../core/content/generators';
import { EVERY_CARD, body, link, paragraph } from '../core/content/samples';
import { describeOnSites } from './harness';

const FORMATS = { formats: 'lexical,html,mobiledoc' };

describeOnSites('A body made on the phone', (getSite) => {
  const store = (fields) => getSite().api.make('posts', { title: 'Body', ...fields }, FORMATS);

  // The stand-in renders no HTML, so there the stored Lexical is read in its place.
  const shownText = (post) => (getSite().isReal ? htmlToText(post.html) : summarize(post.lexical).plaintext);

  test('made from any HTML is accepted, and rendered with all its visible text', async () => {
    for (const { html, words } of fc.sample(htmlSoup, { ...SEEDED, numRuns: 20 })) {
      const doc = openDocument(EMPTY_BODY);
      for (const lexical of [doc.toLexical(html), doc.toLexical(doc.importHtml(html))]) {
        const post = await store({ lexical });
        expect(sameBody(post.lexical, lexical, getSite().url)).toBe(true);
        expect(soupWordsIn(shownText(post))).toEqual(words);
      }
    }
  });

  test('with every kind of formatting is the same body when it comes back', async () => {
    for (const source of fc.sample(documents({ tidy: true }), { ...SEEDED, numRuns: 20 })) {
      const doc = openDocument(EMPTY_BODY);
      const lexical = doc.toLexical(doc.htmlOf(blocksOf(source)));
      expect(sameBody((await store({ lexical })).lexical, lexical, getSite().url)).toBe(true);
    }
  });

  test('with one word changed renders as before but for that word', async () => {
    const post = await store({ lexical: EVERY_CARD });
    const doc = openDocument(post.lexical);
    const lexical = doc.toLexical(doc.html.replace('teh', 'the'));
    const { item } = await getSite().api.edit('posts', post, { lexical }, FORMATS);
    expect(blocksOf(item.lexical)).toEqual(blocksOf(EVERY_CARD.replace('teh', 'the')));
    expect(shownText(item)).toBe(shownText(post).replace('teh', 'the'));
  });

  test("is the same body after the site has rewritten the site's own addresses", async () => {
    const { url } = getSite();
    const paths = [
      '/',
      '/about',
      '/about/?a=1&b=2#top',
      '/café menu/',
      '/caf%C3%A9/',
      '/a/../b/',
      '/a//b',
      '/?q=é',
      '/a?',
      '/a#',
      '/content/images/a.jpg',
    ];
    const origins = ['', url, url.replace('http:', 'https:'), url.replace('http:', ''), url.toUpperCase()];
    const addresses = [
      url,
      `${url}?a=1`,
      `${url}#top`,
      '#top',
      'about/',
      ...origins.flatMap((origin) => paths.map((path) => origin + path)),
    ];
    const blocks = addresses.flatMap((address) => [
      paragraph(link(address, [address])),
      { ...imageNode({ src: address }), href: address, caption: `<a href="${address}">Here</a>` },
      bookmarkNode(address),
      { type: 'markdown', version: 1, markdown: `[Here](${address})` },
    ]);
    const stored = blocksOf((await store({ lexical: body(...blocks) })).lexical);
    expect(stored).toHaveLength(blocks.length);
    expect(stored.filter((block, index) => !sameBody(body(block), body(blocks[index]), url))).toEqual([]);
  });

  test('shows shared text, a bare link card and a caption as they were given', async () => {
    const address = 'https://example.com/dead?a=1&b=2';
    const image = imageNode({ src: 'https://example.com/a.jpg', caption: '1 < 2' });
    const post = await store({ lexical: body(quoteFrom('<b> & "quotes"\n日本語 😀'), bookmarkNode(address), image) });
    const lines = ['<b> & "quotes"', '日本語 😀', ...(getSite().isReal ? [address] : []), '1 < 2'];
    expect(shownText(post).split('\n')).toEqual(lines);
  });

  test('of only hashtags is accepted', async () => {
    const post = await store({ lexical: takeHashtags(body('#travel #notes')).lexical });
    expect(shownText(post)).toBe('');
  });

  test('from an old mobiledoc post replaces it and keeps its text', async () => {
    const mobiledoc = JSON.stringify({
      version: '0.3.1',
      atoms: [],
      markups: [],
      cards: [['markdown', { markdown: 'Some **old** words' }]],
      sections: [
        [1, 'p', [[0, [], 0, 'Fix teh typo']]],
        [10, 0],
      ],
    });
    const post = await store({ mobiledoc });
    const doc = openDocument(bodyOf(post));
    const { item } = await getSite().api.edit(
      'posts',
      post,
      { lexical: doc.toLexical(doc.html.replace('teh', 'the')) },
      FORMATS,
    );
    expect(item.mobiledoc).toBeNull();
    expect(shownText(item)).toBe('Fix the typo\nSome old words');
  });
});
