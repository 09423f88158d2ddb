import { EMPTY_BODY, blocksOf, imageNode, openDocument } from '../../../src/content';
import { EVERY_CARD, LINEBREAK, body, bullets, edited, element, link, paragraph, text } from './samples';

const saved = (html) => blocksOf(openDocument(body('Before')).toLexical(html));
const keysIn = (html) => [...html.matchAll(/data-card="([^"]+)"/g)].map((match) => match[1]);
const PAYWALL = { type: 'paywall', version: 1 };

describe('lossless editing', () => {
  test.each([
    ['teh', 'the'],
    ['Nested', 'Nestled'],
    ['A heading', 'Our heading'],
    ['A pull quote', 'One pull quote'],
  ])('changing "%s" in a post with every card changes nothing else', (from, to) => {
    expect(edited(EVERY_CARD, from, to)).toEqual(blocksOf(EVERY_CARD.replace(from, to)));
  });

  test('an untouched post comes back as the very same string', () => {
    const doc = openDocument(EVERY_CARD);
    expect(doc.toLexical(doc.html)).toBe(EVERY_CARD);
    expect(doc.toLexical(doc.html.replace('<b>bold</b>', '<strong><span>bo</span>ld</strong>'))).toBe(EVERY_CARD);
  });

  test('root attributes are kept', () => {
    const root = { type: 'root', direction: 'rtl', custom: 1 };
    const doc = openDocument(JSON.stringify({ root: { ...root, children: [paragraph('a')] } }));
    expect(JSON.parse(doc.toLexical('<p>b</p>'))).toEqual({ root: { ...root, children: [paragraph('b')] } });
  });

  test('moved blocks keep their originals, and each original is used once', () => {
    const [first, second] = [1, 2].map((mark) => ({ ...paragraph('Same'), mark }));
    const other = { ...paragraph('Other'), mark: 3 };
    const html = '<p>Other</p><p>Same</p><p>Same</p><p>Same</p><p>New</p>';
    const blocks = blocksOf(openDocument(body(first, second, other)).toLexical(html));
    expect(blocks).toEqual([other, first, second, paragraph('Same'), paragraph('New')]);
  });

  test.each([
    ['an unknown block', { type: 'hologram', depth: 3 }],
    ['an unknown inline node', paragraph('Ask ', { type: 'at-link', children: [text('Ann')] })],
    ['a checklist', { ...bullets('Milk'), listType: 'check' }],
    ['an unknown text format', paragraph(text('Loud', 512))],
  ])('%s is a locked card', (_, node) => {
    const doc = openDocument(body(node, 'After'));
    expect(keysIn(doc.html).map(doc.card)).toEqual([node]);
    expect(edited(body(node, 'After'), 'After', 'Later')).toEqual([node, paragraph('Later')]);
  });

  test('an edited card gets a new key, and the old key still works for undo', () => {
    const image = imageNode({ src: 'asset:1a-2b', width: 4, height: 3 });
    const doc = openDocument(body(image));
    const described = doc.htmlOf([{ ...image, alt: 'A pier' }]);
    expect(described).toContain('data-asset="1a-2b"><div class="card-picture"></div>');
    expect(blocksOf(doc.toLexical(described))).toEqual([{ ...image, alt: 'A pier' }]);
    expect(blocksOf(doc.toLexical(`${doc.html} `))).toEqual([image]);
  });

  test('changing where a link leads keeps its other attributes', () => {
    const fields = { rel: 'sponsored', target: '_blank', title: 'Shop' };
    const lexical = body(paragraph(link('https://old.example/', ['here'], fields)));
    expect(edited(lexical, 'old.', 'new.')).toEqual([paragraph(link('https://new.example/', ['here'], fields))]);
  });
});

describe('gaps', () => {
  test('stand before, between and after cards, and nowhere else', () => {
    const { html } = openDocument(body(PAYWALL, PAYWALL, 'Text', PAYWALL));
    expect(html.match(/<p data-gap|<p>|<figure/g).join('')).toBe(
      '<p data-gap<figure<p data-gap<figure<p><figure<p data-gap',
    );
  });

  test('are saved only once written in', () => {
    expect(edited(body(PAYWALL), '<br>', 'Hello')).toEqual([paragraph('Hello'), PAYWALL]);
    expect(edited(body(PAYWALL), '<br>', '\u200b')).toEqual([PAYWALL]);
  });

  test.each(['', '<p data-gap><br></p>', '<ul></ul>', '<p'])('%j saves as one empty paragraph', (html) => {
    expect(saved(html)).toEqual(blocksOf(EMPTY_BODY));
  });
});

describe('what browsers emit', () => {
  test.each([
    ['bare text and divs', 'one<div>two</div><div><br></div>', [paragraph('one'), paragraph('two'), paragraph()]],
    [
      'other tags for a format',
      '<p><strong><em>a</em></strong><strike>b</strike><del>c</del></p>',
      [paragraph(text('a', 3), text('bc', 4))],
    ],
    [
      'fonts and stray spans',
      '<p><font color="red">a</font><span style="font-size: 17px">b</span></p>',
      [paragraph('ab')],
    ],
    ['a format given as a style', '<p><span style="font-weight: bold">a</span></p>', [paragraph(text('a', 1))]],
    ['no-break spaces', '<p>a&nbsp; b&nbsp;</p>', [paragraph('a  b ')]],
    ['caret helpers', '<p>a<b>\u200b</b>b\ufeff</p>', [paragraph('ab')]],
    ['a trailing break', '<p>a<br></p><p>b<br><br></p>', [paragraph('a'), paragraph('b', LINEBREAK)]],
    ['line ends as breaks', '<p>a\nb\n</p>', [paragraph('a', LINEBREAK, 'b')]],
    ['a list in a paragraph', '<p><ul><li>a</li></ul></p>', [bullets('a')]],
    ['a list in a heading', '<h2><ul><li>a</li></ul></h2>', [bullets('a')]],
    [
      'paragraphs in a quote',
      '<blockquote><p>a</p><p>b</p></blockquote>',
      [element('extended-quote', ['a', LINEBREAK, 'b'])],
    ],
    ['a link that could run code', '<p><a href="javascript:alert(1)">a</a></p>', [paragraph('a')]],
  ])('%s', (_, html, blocks) => expect(saved(html)).toEqual(blocks));

  test('a list directly in a list is nested', () => {
    expect(saved('<ul><li>a</li><ul><li>b</li></ul></ul>')).toEqual(saved('<ul><li>a<ul><li>b</li></ul></li></ul>'));
  });

  test('a card inside a paragraph or a list comes out, and the numbering goes on', () => {
    const doc = openDocument(EMPTY_BODY);
    const card = doc.htmlOf([PAYWALL]);
    expect(blocksOf(doc.toLexical(`<p>a${card}b</p>`))).toEqual([paragraph('a'), PAYWALL, paragraph('b')]);
    const blocks = blocksOf(doc.toLexical(`<ol><li>a${card}</li><li>b</li></ol>`));
    expect(blocks.map((node) => node.start ?? node.type)).toEqual([1, 'paywall', 2]);
  });

  test('invisible characters that the post had survive an edit beside them', () => {
    expect(edited(body('Quoi\u00a0? ก\u200bข'), 'Quoi', 'Hein')).toEqual([paragraph('Hein\u00a0? ก\u200bข')]);
  });
});

describe('nothing runs or loads', () => {
  test('an unsafe link has no address in the page, and survives an edit', () => {
    const unsafe = link(' java\nscript:alert(1)', ['Click']);
    expect(openDocument(body(paragraph(unsafe))).html).not.toMatch(/href|script/);
    expect(edited(body(paragraph('Old ', unsafe)), 'Old', 'New')).toEqual([paragraph('New ', unsafe)]);
  });

  test('markup in any field of a card or text stays text', () => {
    const bad = '"><img src=x onerror=alert(1)>';
    const { html } = openDocument(
      body(
        { type: bad },
        { type: 'image', src: `javascript:${bad}`, alt: bad, caption: bad, width: bad },
        { type: 'image', src: `asset:${bad}` },
        { type: 'html', html: bad },
        element('extended-heading', [bad], { tag: bad }),
        element('paragraph', [text(bad, 0, 'background: url(https://example.com/)')], { format: bad, indent: bad }),
      ),
    );
    expect(html).not.toMatch(/<img|url\(/);
  });

  test('a link card shows only an image that the site hosts', () => {
    const shown = (siteUrl) =>
      openDocument(body(blocksOf(EVERY_CARD).find(({ type }) => type === 'bookmark')), { siteUrl }).html;
    expect(shown('https://example.com/blog/')).toContain('<img src="https://example.com/content/images/pier.jpg"');
    expect(shown('https://myblog.example')).not.toContain('<img');
  });
});
