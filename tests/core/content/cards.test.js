import { blocksOf, cardFields, describeCard, withCardFields } from '../../../src/content';
import { EVERY_CARD } from './samples';

const CARDS = blocksOf(EVERY_CARD).filter((node) => !node.children && node.type !== 'horizontalrule');
const cardOf = (type) => CARDS.find((node) => node.type === type);

test.each(CARDS)('a $type card has a label and a hint, and saving its fields untouched changes nothing', (node) => {
  expect(describeCard(node)).toEqual({ label: expect.stringMatching(/^[A-Z]/), hint: expect.stringMatching(/\w/) });
  const values = Object.fromEntries(cardFields(node).map(({ name, value }) => [name, value]));
  expect(withCardFields(node, values)).toBe(node);
});

test('a hint is short, and an unknown card is named after its type', () => {
  expect(describeCard({ type: 'markdown', markdown: '😀'.repeat(999) }).hint).toBe(`${'😀'.repeat(140)}…`);
  expect(describeCard({ type: 'star-map' }).label).toBe('Star map');
});

test('source is edited as it is, and other fields keep their HTML', () => {
  expect(cardFields(cardOf('markdown'))).toEqual([
    { name: 'markdown', label: 'Markdown', value: cardOf('markdown').markdown, multiline: true, monospace: true },
  ]);
  expect(withCardFields(cardOf('codeblock'), { code: 'a < b' })).toEqual({ ...cardOf('codeblock'), code: 'a < b' });
  expect(withCardFields(cardOf('image'), { alt: 'Dusk', caption: 'Low tide' })).toEqual({
    ...cardOf('image'),
    alt: 'Dusk',
  });
});

const CREDIT = 'Phto by <a href="https://example.com/?a&amp;b">Ann Lee</a>';

test.each([
  [CREDIT, 'Photo by Ann Lee today', 'Photo by <a href="https://example.com/?a&amp;b">Ann Lee</a> today'],
  [CREDIT, 'Phto by Ann Li', 'Phto by <a href="https://example.com/?a&amp;b">Ann Li</a>'],
  [CREDIT, 'Phto', 'Phto'],
  [CREDIT, ' ', ''],
  ['', '<b> & 😀\nmore', '&lt;b&gt; &amp; 😀<br>more'],
  ['<p>One<br>two</p><p><b>three</b></p>', 'So One\ntwo\nthree!', '<p>So One<br>two</p><p><b>three</b>!</p>'],
  ['<p>One</p><p>two</p>', 'One two', '<p>One two</p>'],
])('%j edited to %j keeps the markup around the edit', (calloutText, value, html) => {
  const card = withCardFields({ type: 'callout', calloutText }, { calloutText: value });
  expect(card.calloutText).toBe(html);
  expect(cardFields(card)[0].value).toBe(value.trim());
});
