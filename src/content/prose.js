import { FORMATS, kindOf, stringOf } from './nodes';

// Stands in for code, links and unknown nodes: not a space, not punctuation, and not part of a name.
export const OPAQUE = '\ufffc';

const isContainer = (node) => kindOf(node) && kindOf(node) !== 'link' && Array.isArray(node.children);

/** A block's prose. A text node gives one character for each of its own, so that positions carry back. */
export function proseOf(node) {
  const kind = kindOf(node);
  if (kind === 'linebreak') return '\n';
  if (kind === 'text')
    return node.format & FORMATS.code ? OPAQUE.repeat(stringOf(node.text).length) : stringOf(node.text);
  if (!isContainer(node)) return OPAQUE;
  return (kind === 'listitem' ? '\n' : '') + node.children.map(proseOf).join('');
}

/** The nodes that make up the first `budget.left` characters of their prose. */
export function keepStart(nodes, budget) {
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

/** The nodes without the characters at the prose positions in `cuts`. */
export function withoutCharacters(nodes, cuts, cursor = { at: 0 }) {
  return nodes.flatMap((node) => {
    if (isContainer(node)) {
      if (kindOf(node) === 'listitem') cursor.at += 1;
      return { ...node, children: withoutCharacters(node.children, cuts, cursor) };
    }
    const start = cursor.at;
    cursor.at += proseOf(node).length;
    if (kindOf(node) !== 'text') return node;
    const text = stringOf(node.text)
      .split('')
      .filter((_, index) => !cuts.has(start + index))
      .join('');
    return text ? { ...node, text } : [];
  });
}
