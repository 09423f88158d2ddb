import { parseBody, withBlocks } from './body';
import { FORMATS, childrenOf, kindOf, stringOf } from './nodes';

const MAX_LENGTH = 50;
// Stands in for code, links and unknown nodes: not a space, not punctuation, and not part of a name.
const OPAQUE = '\ufffc';
const HASHTAG =
  /(^|[\s([{<"'“‘„‚«‹¿¡（「『【〈《、。])#([\p{L}\p{N}_-](?:[\p{L}\p{M}\p{N}_-]|[\u200c\u200d](?=\p{L}))*)/gu;
const URL_IN_TEXT = /(?::\/\/|\bwww\.)\S+/g;

const keyOf = (name) => name.normalize('NFC').toLowerCase();

const isContainer = (node) => kindOf(node) && kindOf(node) !== 'link' && Array.isArray(node.children);

/** A block's prose. A text node gives one character for each of its own, so that positions carry back. */
function proseOf(node) {
  const kind = kindOf(node);
  if (kind === 'linebreak') return '\n';
  if (kind === 'text')
    return node.format & FORMATS.code ? OPAQUE.repeat(stringOf(node.text).length) : stringOf(node.text);
  if (!isContainer(node)) return OPAQUE;
  return (kind === 'listitem' ? '\n' : '') + node.children.map(proseOf).join('');
}

function hashtagsIn(prose) {
  if (!prose.includes('#')) return [];
  const outsideUrls = prose.replace(URL_IN_TEXT, (url) => OPAQUE.repeat(url.length));
  return [...outsideUrls.matchAll(HASHTAG)]
    .map(({ 1: before, 2: name, index }) => ({
      name: name.normalize('NFC'),
      start: index + before.length,
      end: index + before.length + 1 + name.length,
    }))
    .filter(({ name }) => [...name].length <= MAX_LENGTH);
}

const namesIn = (body) => childrenOf(body?.root).flatMap((block) => hashtagsIn(proseOf(block)).map(({ name }) => name));

function distinct(names) {
  const seen = new Set();
  return names.filter((name) => !seen.has(keyOf(name)) && seen.add(keyOf(name)));
}

/** How many more times each hashtag occurs now than it did before. */
function surplusOf(names, previousLexical) {
  const surplus = new Map();
  const count = (list, step) =>
    list.forEach((name) => surplus.set(keyOf(name), (surplus.get(keyOf(name)) ?? 0) + step));
  count(names, 1);
  if (names.length) count(namesIn(parseBody(previousLexical)), -1);
  return surplus;
}

function findAdded(lexical, previousLexical) {
  const body = lexical?.includes('#') ? parseBody(lexical) : null;
  const names = namesIn(body);
  const surplus = surplusOf(names, previousLexical);
  return { body, surplus, tags: distinct(names).filter((name) => surplus.get(keyOf(name)) > 0) };
}

/** The names, without #, of the hashtags that the writer added since `previousLexical`. */
export const addedHashtags = (lexical, previousLexical) => findAdded(lexical, previousLexical).tags;

/** The added hashtags that end the prose, with nothing but spaces or commas between them. */
function closingRun(prose, surplus) {
  const run = [];
  let edge = prose.trimEnd().length;
  for (const hashtag of hashtagsIn(prose).reverse()) {
    const key = keyOf(hashtag.name);
    const standsAlone = hashtag.start === 0 || /[\s、。]/.test(prose[hashtag.start - 1]);
    if (!standsAlone || !(surplus.get(key) > 0) || /\n|[^\s,、]/.test(prose.slice(hashtag.end, edge))) break;
    surplus.set(key, surplus.get(key) - 1);
    run.push(hashtag);
    edge = hashtag.start;
  }
  return run.reverse();
}

/** The nodes that make up the first `budget.left` characters of their prose. */
function keepStart(nodes, budget) {
  const kept = [];
  for (const node of nodes) {
    if (budget.left <= 0) break;
    if (isContainer(node)) {
      if (kindOf(node) === 'listitem') budget.left -= 1;
      kept.push({ ...node, children: keepStart(node.children, budget) });
    } else {
      kept.push(kindOf(node) === 'text' ? { ...node, text: stringOf(node.text).slice(0, budget.left) } : node);
      budget.left -= proseOf(node).length;
    }
  }
  return kept;
}

/** The body as it is published, the tags that its added hashtags give, and which of them left the final line. */
export function takeHashtags(lexical, previousLexical) {
  const { body, surplus, tags } = findAdded(lexical, previousLexical);
  if (!tags.length) return { lexical, tags, moved: [] };

  const blocks = body.root.children;
  let last = blocks.length - 1;
  while (!proseOf(blocks[last]).trim()) last -= 1;
  const prose = proseOf(blocks[last]);
  const run = closingRun(prose, surplus);
  if (!run.length) return { lexical, tags, moved: [] };

  const rest = keepStart([blocks[last]], { left: prose.slice(0, run[0].start).trimEnd().length });
  const kept = blocks.slice(0, last).concat(rest);
  while (kept.length && !proseOf(kept[kept.length - 1]).trim()) kept.pop();
  const leaving = new Set(run.map(({ name }) => keyOf(name)));
  return { lexical: withBlocks(body, kept), tags, moved: tags.filter((name) => leaving.has(keyOf(name))) };
}
