import fc from 'fast-check';
import { blocksOf, bodyFrom } from '../../../src/content';
import { EVERY_CARD, LINEBREAK, element, link, text } from './samples';

export const SEEDED = { seed: 20_260_106, numRuns: 300 };

const pick = fc.constantFrom;
const joined = (part, limits) => fc.array(part, limits).map((parts) => parts.join(''));

const PIECES = [
  'word',
  'Ünï',
  ' ',
  '  ',
  '<b>',
  '&amp;',
  '"',
  "'",
  '日本語',
  '👩‍👩‍👧',
  'שלום',
  '\u00a0',
  '\u200b',
  '\t',
  '#',
];

/** Documents as Ghost stores them. `tidy` ones are written as the editor would write them, and have no odd text. */
export function documents({ tidy = false } = {}) {
  const words = joined(
    tidy ? pick(...PIECES) : fc.oneof(pick(...PIECES, '\n', '\r', '\0', '\ufeff'), fc.string({ unit: 'binary' })),
    {
      minLength: tidy ? 1 : 0,
      maxLength: 4,
    },
  );
  const texts = fc
    .tuple(words, fc.oneof(pick(0), fc.nat(255)), pick('', '', 'color: red;'), pick('extended-text', 'text'))
    .map(([value, format, style, type]) => ({ ...text(value, format, style), ...(!tidy && { type }) }));
  const links = fc
    .tuple(
      pick('https://example.com/a?b=1&c="2"', '/about/', '#top', 'mailto:a@example.com', 'javascript:alert(1)', ''),
      fc.array(texts, { minLength: 1, maxLength: 2 }),
      fc.record({ rel: pick(null, 'noreferrer'), target: pick(null, '_blank'), title: pick(null, 'A "title"') }),
    )
    .map((parts) => link(...parts));
  const inline = fc.array(
    fc.oneof(texts, texts, links, pick(LINEBREAK), ...(tidy ? [] : [pick({ type: 'at-link' })])),
    {
      maxLength: 4,
    },
  );
  const layout = fc.record({
    format: pick('', '', 'center', 'end'),
    indent: pick(0, 0, 2),
    direction: pick('ltr', 'rtl'),
  });
  const kinds = pick(
    ['paragraph'],
    ['paragraph'],
    ['extended-quote'],
    ['aside'],
    ['extended-heading', { tag: 'h2' }],
    ['extended-heading', { tag: 'h6' }],
    ...(tidy ? [] : [['heading', { tag: 'h1' }], ['quote']]),
  );
  const textBlocks = fc
    .tuple(kinds, inline, layout)
    .map(([[type, fields], children, rest]) => element(type, children, { ...fields, ...rest }));

  const lists = (depth) =>
    fc
      .tuple(
        fc.array(
          depth < 2
            ? fc.oneof(
                inline,
                inline,
                lists(depth + 1).map((nested) => [nested]),
              )
            : inline,
          { minLength: 1, maxLength: 3 },
        ),
        pick(
          { listType: 'bullet', tag: 'ul', start: 1 },
          { listType: 'number', tag: 'ol', start: 1 },
          { listType: 'number', tag: 'ol', start: 7 },
        ),
      )
      .map(([items, kind]) => {
        let value = kind.start;
        const item = (children) =>
          element('listitem', children, { indent: depth, value: children[0]?.type === 'list' ? value : value++ });
        return element('list', items.map(item), kind);
      });
  const cards = pick(...blocksOf(EVERY_CARD).filter((node) => !node.children), { type: 'hologram', depth: [1, 2] });
  return fc.array(fc.oneof(textBlocks, textBlocks, lists(0), cards), { minLength: 1, maxLength: 7 }).map(bodyFrom);
}

const TAGS = (
  'p div span b strong i em u s strike del font code sub sup mark h1 h3 blockquote aside ul ol li pre table tr td th ' +
  'figure figcaption section dl dt dd center button o:p x-widget'
).split(' ');
const ATTRIBUTES = [
  '',
  '',
  ' style="font-weight:700"',
  ' style="white-space:pre-wrap"',
  ' onclick="alert(1)"',
  ' data-gap',
  ' start="x"',
];
const MARKUP = [
  '<br>',
  '</br>',
  '<hr>',
  ' ',
  '\n',
  '&nbsp;',
  '<!-- unseen -->',
  '<script>unseen()</script>',
  '<style>.unseen{}</style>',
  '<a href="https://example.com/">',
  '<a href="javascript:alert(1)">',
  '</a>',
  '<img src="https://example.com/a.png" onerror="alert(1)">',
  '<img src="data:image/png;base64,AAAA">',
];

/** Tag soup, with the numbered words that a reader sees in it. */
export const htmlSoup = fc
  .array(
    fc.oneof(
      fc.tuple(pick(...TAGS), pick(...ATTRIBUTES)).map(([tag, attributes]) => `<${tag}${attributes}>`),
      pick(...TAGS).map((tag) => `</${tag}>`),
      pick(...MARKUP),
      pick(null),
    ),
    { maxLength: 50, size: 'max' },
  )
  .map((parts) => {
    const words = [];
    const html = parts.map((part) => part ?? words[words.push(`w${words.length}é`) - 1]).join('');
    return { html, words };
  });

export const soupWordsIn = (shown) => shown.match(/w\d+é|unseen/g) ?? [];
