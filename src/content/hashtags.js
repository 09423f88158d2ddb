import { nameKey } from '../utils/text';
import { parseBody, withBlocks } from './body';
import { childrenOf } from './nodes';
import { OPAQUE, keepStart, proseOf, withoutCharacters } from './prose';

const MAX_LENGTH = 50;
const HASHTAG =
  /(^|[\s([{<"'“‘„‚«‹¿¡（「『【〈《、。])#([\p{L}\p{N}_-](?:[\p{L}\p{M}\p{N}_-]|[\u200c\u200d](?=\p{L}))*)/gu;
const URL_IN_TEXT = /(?::\/\/|\bwww\.)\S+/g;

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
  return names.filter((name) => !seen.has(nameKey(name)) && seen.add(nameKey(name)));
}

/** How many more times each hashtag occurs now than it did before. */
function surplusOf(names, previousLexical) {
  const surplus = new Map();
  const count = (list, step) =>
    list.forEach((name) => surplus.set(nameKey(name), (surplus.get(nameKey(name)) ?? 0) + step));
  count(names, 1);
  if (names.length) count(namesIn(parseBody(previousLexical)), -1);
  return surplus;
}

function findAdded(lexical, previousLexical) {
  const body = lexical?.includes('#') ? parseBody(lexical) : null;
  const names = namesIn(body);
  const surplus = surplusOf(names, previousLexical);
  return { body, surplus, tags: distinct(names).filter((name) => surplus.get(nameKey(name)) > 0) };
}

/** The names, without #, of the hashtags that the writer added since `previousLexical`. */
export const addedHashtags = (lexical, previousLexical) => findAdded(lexical, previousLexical).tags;

/** The added hashtags that end the prose, with nothing but spaces or commas between them. */
function closingRun(prose, surplus) {
  const run = [];
  let edge = prose.trimEnd().length;
  for (const hashtag of hashtagsIn(prose).reverse()) {
    const key = nameKey(hashtag.name);
    const standsAlone = hashtag.start === 0 || /[\s、。]/.test(prose[hashtag.start - 1]);
    if (!standsAlone || !(surplus.get(key) > 0) || /\n|[^\s,、]/.test(prose.slice(hashtag.end, edge))) break;
    surplus.set(key, surplus.get(key) - 1);
    run.push(hashtag);
    edge = hashtag.start;
  }
  return run.reverse();
}

function finalLineOf(blocks, surplus) {
  let index = blocks.length - 1;
  while (!proseOf(blocks[index]).trim()) index -= 1;
  const prose = proseOf(blocks[index]);
  return { index, prose, run: closingRun(prose, new Map(surplus)) };
}

/** The blocks up to a position in the final line, less the spaces and blank lines before it. */
function endingAt(blocks, { index, prose }, position) {
  const rest = keepStart([blocks[index]], { left: prose.slice(0, position).trimEnd().length });
  const kept = blocks.slice(0, index).concat(rest);
  while (kept.length && !proseOf(kept[kept.length - 1]).trim()) kept.pop();
  return kept;
}

/** The body as it is published, the tags that its added hashtags give, and which of them left the final line. */
export function takeHashtags(lexical, previousLexical) {
  const { body, surplus, tags } = findAdded(lexical, previousLexical);
  const line = tags.length ? finalLineOf(body.root.children, surplus) : null;
  if (!line?.run.length) return { lexical, tags, moved: [] };
  const leaving = new Set(line.run.map(({ name }) => nameKey(name)));
  return {
    lexical: withBlocks(body, endingAt(body.root.children, line, line.run[0].start)),
    tags,
    moved: tags.filter((name) => leaving.has(nameKey(name))),
  };
}

/**
 * The body with a hashtag undone: it leaves the run that ends the final line, and elsewhere loses only its #.
 * With `previousLexical`, as many as that body had are left alone, counting from the top.
 */
export function withoutHashtag(lexical, name, previousLexical) {
  const { body, surplus } = findAdded(lexical, previousLexical);
  const isTarget = (hashtag) => nameKey(hashtag.name) === nameKey(name);
  let left = surplus.get(nameKey(name));
  if (!(left > 0)) return lexical;

  let blocks = body.root.children;
  const line = finalLineOf(blocks, surplus);
  const { run } = line;
  const staying = run.filter((hashtag) => !isTarget(hashtag));
  const lastStaying = staying[staying.length - 1];
  if (run.length && lastStaying !== run[run.length - 1]) {
    const end = lastStaying?.end ?? run[0].start;
    left -= run.filter(({ start }) => start >= end).length;
    blocks = endingAt(blocks, line, end);
  }
  const nextInRun = new Map(run.map(({ start }, index) => [start, run[index + 1]?.start]));

  for (let index = blocks.length - 1; index >= 0 && left > 0; index -= 1) {
    const found = hashtagsIn(proseOf(blocks[index])).filter(isTarget).slice(-left);
    const cuts = new Set();
    for (const { start } of found) {
      const end = (index === line.index && nextInRun.get(start)) || start + 1;
      for (let at = start; at < end; at += 1) cuts.add(at);
    }
    if (cuts.size) [blocks[index]] = withoutCharacters([blocks[index]], cuts);
    left -= found.length;
  }
  return withBlocks(body, blocks);
}
