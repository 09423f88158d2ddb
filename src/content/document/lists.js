import { MAX_LIST_DEPTH } from './editable';

/** A list being read. `next` is the number of its next item. Lists nested too deep join the deepest one. */
export function openList(parent, { ordered, start, layout }) {
  if (parent && parent.depth + 1 >= MAX_LIST_DEPTH) return parent;
  const next = ordered && /^-?\d{1,9}$/.test(start) ? Number(start) : 1;
  const list = { parent, depth: parent ? parent.depth + 1 : 0, ordered, next, layout };
  list.root = parent?.root ?? list;
  return list;
}

/** Word writes a list as paragraphs, each with `mso-list: l0 level2 lfo1` and its bullet or number as text. */
export function wordItemOf(style) {
  const [, id, level] = /^(l\d+) level(\d)/.exec(style.get('mso-list') ?? '') ?? [];
  return id ? { id, level: Number(level), marker: '' } : null;
}

/** Returns a function that gives each of a paste's Word items, in order, the list that it belongs to. */
export function createWordLists() {
  const open = [];
  return ({ id, level, marker }, followsItem) => {
    const [, label] = /^\s*\(?(\d[\d.]*|[a-z]+(?=[.)]))/i.exec(marker) ?? [];
    const ordered = Boolean(label);
    const isOver = (entry) =>
      !followsItem ||
      entry.level > level ||
      (entry.level === level && (entry.id !== id || entry.list.ordered !== ordered));
    while (open.length && isOver(open[open.length - 1])) open.pop();
    const top = open[open.length - 1];
    if (top?.level === level) return top.list;
    const list = openList(top?.list, { ordered, start: label?.split('.').filter(Boolean).pop() });
    open.push({ id, level, list });
    return list;
  };
}
