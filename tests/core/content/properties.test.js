import fc from 'fast-check';
import { findAll, textContent } from 'domutils';
import { parseDocument } from 'htmlparser2';
import { EMPTY_BODY, blocksOf, findMatch, foldText, openDocument, summarize } from '../../../src/content';
import { isEditable } from '../../../src/content/document/editable';
import { SEEDED, documents, htmlSoup, soupWordsIn } from './generators';

const check = (...parts) => fc.assert(fc.property(...parts), SEEDED);

// An extra gap changes the HTML but not the post, so the save cannot take its short cut.
const GAP = '<p data-gap><br></p>';

/** A node with its text as single characters, since where text nodes divide means nothing. */
function meaningOf(node) {
  if (typeof node.text === 'string') return [...node.text].map((letter) => [letter, node.format, node.style]);
  if (!node.children) return [node];
  const { children, direction, ...fields } = node;
  if (node.type === 'link') return children.flatMap(meaningOf).map((letter) => [letter, fields]);
  return [{ ...fields, rtl: direction === 'rtl', children: children.flatMap(meaningOf) }];
}

const SAFE_TAGS =
  /^(p|h[1-6]|blockquote|aside|[uo]l|li|hr|br|b|i|s|u|code|su[bp]|mark|a|data|figure|figcaption|div|img)$/;
const SAFE_ATTRIBUTES =
  /^(data-\w+|href|src|alt|width|height|loading|referrerpolicy|class|contenteditable|start|align|dir|value)$/;

function expectInert(html) {
  for (const { name, attribs } of findAll(() => true, parseDocument(html).children)) {
    expect(name).toMatch(SAFE_TAGS);
    expect(Object.keys(attribs).filter((attribute) => !SAFE_ATTRIBUTES.test(attribute))).toEqual([]);
    expect(attribs.href ?? attribs.src ?? '/').toMatch(/^(https?:\/\/|mailto:|tel:|[/#])/);
  }
}

test('Lexical to editor to Lexical is the identity', () => {
  check(documents(), (lexical) => {
    const doc = openDocument(lexical);
    expect(doc.toLexical(doc.html + GAP)).toBe(lexical);
    expectInert(doc.html);
  });
});

test('editing one block leaves every other deep-equal', () => {
  check(documents(), fc.nat(), (lexical, pick) => {
    const doc = openDocument(lexical);
    const blocks = blocksOf(lexical);
    const at = pick % blocks.length;
    const shown = parseDocument(doc.html, { withStartIndices: true, withEndIndices: true }).children;
    const { startIndex, endIndex } = shown.filter(({ attribs }) => !('data-gap' in attribs))[at];
    const html = `${doc.html.slice(0, startIndex)}<p>Rewritten</p>${doc.html.slice(endIndex + 1)}`;
    const saved = blocksOf(doc.toLexical(html));
    expect(saved[at].children[0].text).toBe('Rewritten');
    expect(saved.toSpliced(at, 1)).toEqual(blocks.toSpliced(at, 1));
  });
});

test('a block rebuilt from its HTML has all its text and formatting', () => {
  check(documents({ tidy: true }), (lexical) => {
    const doc = openDocument(EMPTY_BODY);
    const blocks = blocksOf(lexical);
    expect(blocksOf(doc.toLexical(doc.htmlOf(blocks))).flatMap(meaningOf)).toEqual(blocks.flatMap(meaningOf));
  });
});

describe.each([
  ['the editor', (doc, html) => html],
  ['a paste', (doc, html) => doc.importHtml(html)],
])('any HTML from %s', (_, enter) => {
  test('gives valid Lexical with all the visible text, in order', () => {
    check(htmlSoup, ({ html, words }) => {
      const doc = openDocument(EMPTY_BODY);
      const lexical = doc.toLexical(enter(doc, html));
      const blocks = blocksOf(lexical);
      expect(blocks.length).toBeGreaterThan(0);
      expect(
        blocks.filter((node) => !isEditable(node) && !/^(image|codeblock|horizontalrule)$/.test(node.type)),
      ).toEqual([]);
      expect(soupWordsIn(summarize(lexical).plaintext)).toEqual(words);
      expect(lexical).not.toMatch(/javascript:|data:|alert/);
    });
  });
});

test('a paste is inert, whatever it holds', () => {
  check(
    fc.oneof(
      htmlSoup.map(({ html }) => html),
      fc.string(),
    ),
    (html) => expectInert(openDocument(EMPTY_BODY).importHtml(html)),
  );
});

test('pasted text stays text', () => {
  const pieces = fc.oneof(fc.string(), fc.constantFrom('\r\n', '<img src=x>', ' https://example.com/"><b> ', '&lt;'));
  check(fc.array(pieces), (parts) => {
    const html = openDocument(EMPTY_BODY).importText(parts.join(''));
    expectInert(html);
    expect(textContent(parseDocument(html)).replace(/\s/g, '')).toBe(parts.join('').replace(/\s/g, ''));
  });
});

test('a search match leads back to the text that matched', () => {
  const pieces = fc.array(
    fc.constantFrom('a', 'É', 'e\u0301', 'ß', 'ﬁ', ' ', '𝐀', '😀', 'Σ', 'İ', '한', 'が', '\u200b'),
  );
  check(pieces, pieces, (before, after) => {
    const plaintext = `${before.join('')}Žluť${after.join('')}`;
    const { start, end } = findMatch(plaintext, 'zlut');
    expect(plaintext.slice(start, end).replace(/\u200b/g, '')).toBe('Žluť');
    expect(foldText(foldText(plaintext))).toBe(foldText(plaintext));
  });
});
