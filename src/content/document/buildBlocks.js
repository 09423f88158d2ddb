import { dequal } from 'dequal';
import { elementNode, linebreakNode, linkNode, textNode } from '../nodes';
import { createWordLists } from './lists';
import { inlineHtml } from './writeHtml';

const plainRun = (text) => ({ text, format: 0, link: null, style: '' });

function addText(nodes, { text, format, style }) {
  text.split('\n').forEach((part, index) => {
    if (index) nodes.push(linebreakNode());
    const last = nodes[nodes.length - 1];
    if (last?.text && last.format === format && last.style === style) last.text += part;
    else if (part) nodes.push(textNode(part, format, style));
  });
}

/** Lexical's inline nodes for a line, with neighbours that look alike joined. */
function inlineNodes(runs) {
  const nodes = [];
  let link = null;
  for (const run of runs) {
    if (!run.text) continue;
    if (run.link && !dequal(run.link, link)) nodes.push(linkNode([], { ...run.link, direction: 'ltr' }));
    link = run.link;
    addText(link ? nodes[nodes.length - 1].children : nodes, run);
  }
  return nodes;
}

/** A block's last break only holds its line open. A paste loses all the breaks at its edges. */
function shownRuns(all, { pasted, registry }) {
  const runs = (pasted ? all : registry.withoutStrayInvisibles(all)).filter(({ text }) => text);
  const first = pasted ? runs.findIndex(({ text }) => text.trim()) : 0;
  while (pasted && runs[runs.length - 1].text === '\n') runs.pop();
  const last = runs.pop();
  if (last) runs.push({ ...last, text: last.text.replace(/\n$/, '') });
  return runs.filter(({ text }, index) => index >= first || !text.includes('\n'));
}

/** What goes between two lines that make one block, or null when they are two blocks. */
function joint(before, after) {
  if (!before) return null;
  if (after.row && after.row === before.row && after.cell !== before.cell) {
    if (after.block === before.block || (after.block.type === 'paragraph' && before.block.type === 'paragraph'))
      return ' | ';
  }
  return after.block === before.block && after.block.type !== 'paragraph' ? '\n' : null;
}

/** Joins the lines of a quote, heading, list item or table row, and moves captions to their images. */
function joinLines(entries, page) {
  const joined = [];
  for (const entry of entries) {
    const { scope } = entry;
    const runs = scope && shownRuns(entry.runs, page);
    const before = joined[joined.length - 1];
    const image = scope?.isCaption && scope.figure?.image;
    const between = scope && joint(before?.scope, scope);
    if (image) {
      image.caption += (image.caption && ' ') + inlineHtml(inlineNodes(runs), page.registry);
    } else if (between) {
      before.scope = scope;
      before.runs.push(plainRun(between));
      runs.forEach((run) => before.runs.push(run));
    } else {
      joined.push(scope ? { scope, runs } : entry);
    }
  }
  return joined;
}

/** Adds an item under its list, making that list and those around it where `open` has none yet. */
function addItem(list, item, open, blocks) {
  if (!open.has(list)) {
    const kind = list.ordered
      ? { listType: 'number', start: list.next, tag: 'ol' }
      : { listType: 'bullet', start: 1, tag: 'ul' };
    const node = elementNode('list', [], { direction: 'ltr', ...kind, ...list.layout });
    open.set(list, node);
    if (list.parent) addItem(list.parent, elementNode('listitem', [node]), open, blocks);
    else blocks.push({ node });
  }
  open.get(list).children.push({ ...item, indent: list.depth, value: list.next });
  if (item.children[0]?.type !== 'list') list.next += 1;
}

/** Turns what readHtml found into top-level blocks: `{ node }`, with `isCard` where the node was not made from text. */
export function buildBlocks(entries, page) {
  const blocks = [];
  const open = new Map();
  const wordListOf = createWordLists();
  let followsWordItem = false;

  for (const { card, scope, runs } of joinLines(entries, page)) {
    const { type, layout, gap, word, list = word && wordListOf(word, followsWordItem) } = scope?.block ?? {};
    followsWordItem = Boolean(word);
    if (!open.has(list?.root)) open.clear();
    if (!scope) blocks.push({ node: card, isCard: card?.type !== 'horizontalrule' });
    else if (list) addItem(list, elementNode(type, inlineNodes(runs), layout), open, blocks);
    else if (!gap || runs.some(({ text }) => text.trim()))
      blocks.push({ node: elementNode(type, inlineNodes(runs), layout) });
  }
  return blocks;
}
