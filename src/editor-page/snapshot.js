// A snapshot is the page as one HTML string a block. Only blocks that changed are serialised again,
// so a key costs the same in a long post as in a short one.
import { blockOf, isAtom, isText, parse, root } from './dom';
import { caretLine, keepingSelection } from './selection';
import { keepGaps, tidyBlock, tidyInline } from './tidy';

const serialised = new WeakMap();
const untidy = new Set();
const observer = new MutationObserver(noteChanges);

function noteChanges(records) {
  for (const { target, addedNodes } of records) {
    for (const block of target === root ? addedNodes : [blockOf(target)]) {
      if (!block) continue;
      serialised.delete(block);
      untidy.add(block);
    }
  }
}

function takeUntidy() {
  noteChanges(observer.takeRecords());
  const blocks = [...untidy];
  untidy.clear();
  return blocks;
}

function serialise(block) {
  if (isText(block)) return new XMLSerializer().serializeToString(block);
  if (isAtom(block)) return block.outerHTML.replace(/^(<[^>]*) data-armed=""/, '$1');
  if (!untidy.has(block)) return block.outerHTML;
  // The keyboard is still composing in this block, so a copy is tidied in its place.
  const copy = block.cloneNode(true);
  tidyInline(copy);
  return copy.outerHTML;
}

export function loadPage(html) {
  root.replaceChildren(parse(html));
  keepGaps(null);
  observer.observe(root, {
    subtree: true,
    childList: true,
    characterData: true,
    attributeFilter: ['href', 'style', 'start', 'data-gap'],
  });
}

export function tidyPage() {
  keepingSelection(() => {
    for (let blocks = takeUntidy(); blocks.length > 0; blocks = takeUntidy()) blocks.forEach(tidyBlock);
  });
  keepGaps(blockOf(caretLine()));
  takeUntidy();
}

export function takeSnapshot() {
  noteChanges(observer.takeRecords());
  return Array.from(root.childNodes, (block) => {
    if (!serialised.has(block)) serialised.set(block, serialise(block));
    return serialised.get(block);
  });
}

// The blocks that differ between two snapshots, and where they start.
export function difference(before, after) {
  const shortest = Math.min(before.length, after.length);
  let start = 0;
  while (start < shortest && before[start] === after[start]) start += 1;
  let end = 0;
  while (end < shortest - start && before.at(-1 - end) === after.at(-1 - end)) end += 1;
  return { start, removed: before.slice(start, before.length - end), added: after.slice(start, after.length - end) };
}

export function showSnapshot(snapshot) {
  const { start, removed, added } = difference(takeSnapshot(), snapshot);
  for (const block of [...root.childNodes].slice(start, start + removed.length)) block.remove();
  root.insertBefore(parse(added.join('')), root.childNodes[start] ?? null);
  takeUntidy();
}
