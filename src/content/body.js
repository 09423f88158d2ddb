import { mobiledocToLexical } from '@tryghost/kg-converters';
import { elementNode, isEmptyParagraph } from './nodes';

const BLANK = { root: elementNode('root', [], { direction: null }) };

/** The document in a Lexical string, or null when the string is not one. */
export function parseBody(lexical) {
  try {
    const body = JSON.parse(lexical);
    return Array.isArray(body.root.children) ? body : null;
  } catch {
    return null;
  }
}

/** Writes blocks into a parsed document, keeping its other attributes. Ghost refuses an empty root. */
export function withBlocks(body, nodes) {
  const { root, ...rest } = body ?? BLANK;
  const children = nodes.length ? nodes : [elementNode('paragraph', [])];
  return JSON.stringify({ root: { ...root, children }, ...rest });
}

export const bodyFrom = (nodes) => withBlocks(null, nodes);

export const EMPTY_BODY = bodyFrom([]);

export const blocksOf = (lexical) => parseBody(lexical)?.root.children ?? [];

function fromMobiledoc(mobiledoc) {
  try {
    return mapBlocks(mobiledocToLexical(mobiledoc), (node) =>
      node.type === 'card-markdown' ? { ...node, type: 'markdown' } : node,
    );
  } catch {
    return null;
  }
}

/** The Lexical body of a post as the site sent it. */
export function bodyOf({ lexical, mobiledoc } = {}) {
  const body = lexical || (mobiledoc && fromMobiledoc(mobiledoc));
  return blocksOf(body).length ? body : EMPTY_BODY;
}

/** Adds blocks at the end, in place of any empty paragraphs there. */
export function appendBlocks(lexical, nodes) {
  if (!nodes.length) return lexical;
  const body = parseBody(lexical);
  const blocks = body?.root.children ?? [];
  while (isEmptyParagraph(blocks[blocks.length - 1])) blocks.pop();
  return withBlocks(body, blocks.concat(nodes));
}

/** `change(node, index)` returns the node itself, a new one, a list of nodes, or null to remove it. */
export function mapBlocks(lexical, change) {
  const body = parseBody(lexical);
  if (!body) return lexical;
  const before = body.root.children;
  const after = before.flatMap((node, index) => change(node, index) ?? []);
  const untouched = after.length === before.length && after.every((node, index) => node === before[index]);
  return untouched ? lexical : withBlocks(body, after);
}
