import { diffArrays } from 'diff';

// Past this many changes a word-by-word comparison is slow and unreadable, so the whole passage is marked.
const MOST_CHANGES = 400;
const CONTEXT_LINES = 1;

// Scripts written without spaces are compared a character at a time.
const tokensOf = (text) => text.match(/[\u2e80-\u9fff]|[^\s\u2e80-\u9fff]+|\s+/gu) ?? [];

const compare = (mine, theirs) =>
  diffArrays(mine, theirs, { maxEditLength: MOST_CHANGES }) ?? [
    { removed: true, value: mine },
    { added: true, value: theirs },
  ];

function markWords(mine, theirs) {
  const parts = compare(tokensOf(mine), tokensOf(theirs));
  const side = (other) =>
    parts
      .filter((part) => !part[other])
      .map((part) => ({ text: part.value.join(''), isChanged: Boolean(part.added || part.removed) }));
  return { mine: side('added'), theirs: side('removed') };
}

function shortened(lines, { isFirst, isLast }) {
  const head = isFirst ? [] : lines.slice(0, CONTEXT_LINES);
  const tail = isLast ? [] : lines.slice(-CONTEXT_LINES);
  return lines.length <= head.length + tail.length + 1 ? lines : [...head, '…', ...tail];
}

/** Two texts as `{ mine, theirs }`: each a list of passages, each a list of `{ text, isChanged }`. Long equal runs are cut. */
export function markDifferences(mineText, theirText) {
  const parts = compare(mineText.split('\n'), theirText.split('\n'));
  const sides = { mine: [], theirs: [] };
  const add = (passage) =>
    Object.keys(sides).forEach((side) => passage[side].length && sides[side].push(passage[side]));
  let changed = { mine: [], theirs: [] };
  function addChanged() {
    add(markWords(changed.mine.join('\n'), changed.theirs.join('\n')));
    changed = { mine: [], theirs: [] };
  }

  parts.forEach(({ added, removed, value }, index) => {
    if (added || removed) {
      changed[added ? 'theirs' : 'mine'].push(...value);
      return;
    }
    addChanged();
    const lines = shortened(value, { isFirst: index === 0 && parts.length > 1, isLast: index === parts.length - 1 });
    const same = [{ text: lines.join('\n'), isChanged: false }];
    add({ mine: same, theirs: same });
  });
  addChanged();
  return sides;
}
