// Every change to the page, the keyboard's or a command's, ends in commit().
import { tell } from './bridge';
import { root } from './dom';
import { currentStep, record, stepBack, stepForward } from './history';
import { paintPreviews } from './previews';
import { reportChange, reportFormats, sendText } from './report';
import {
  caretLine,
  caretToEnd,
  describeSelection,
  focusBody,
  rememberRange,
  restoreSelection,
  revealCaret,
} from './selection';
import { difference, showSnapshot, takeSnapshot, tidyPage } from './snapshot';

let selectionBefore = null;
let awaitingAnswer = null;
let commandRunning = false;

export const isCommandRunning = () => commandRunning;

export function beginEdit() {
  selectionBefore = describeSelection();
}

const countPaywalls = (blocks) => blocks.filter((block) => /^<figure[^>]* data-type="paywall"/.test(block)).length;

const isGap = (block) => block.startsWith('<p data-gap');

export const paywallIsGone = () => countPaywalls(currentStep().snapshot) > countPaywalls(takeSnapshot());

function show({ snapshot, selection }) {
  showSnapshot(snapshot);
  restoreSelection(selection);
}

function announce({ reveal = true } = {}) {
  rememberRange();
  reportChange();
  reportFormats();
  if (reveal) revealCaret();
}

export const revertEdit = () => show({ snapshot: currentStep().snapshot, selection: selectionBefore });

export function commit({ typing = false, reveal = true } = {}) {
  tidyPage();
  if (!caretLine() && document.activeElement === root) caretToEnd(root.lastChild);
  const snapshot = takeSnapshot();
  const { start, removed, added } = difference(currentStep().snapshot, snapshot);
  // Gaps come and go by themselves, which is nothing to save or to undo.
  if ([...removed, ...added].every(isGap)) {
    if (removed.length + added.length > 0) currentStep().snapshot = snapshot;
    return reportFormats();
  }

  const withinBlock = typing && removed.length === 1 && added.length === 1;
  const step = {
    snapshot,
    before: selectionBefore,
    after: describeSelection(),
    run: withinBlock && `${typing} ${start}`,
  };
  // Judged by the result, so that no way of deleting (a range, a cut, a paste over it) slips past the question.
  if (countPaywalls(removed) > countPaywalls(added)) {
    awaitingAnswer = { step, base: currentStep().snapshot };
    revertEdit();
    announce({ reveal: false });
    return tell('paywall');
  }
  record(step);
  if (!withinBlock) paintPreviews();
  announce({ reveal });
}

export function removePaywall() {
  if (awaitingAnswer?.base !== currentStep().snapshot) return;
  const { step } = awaitingAnswer;
  show({ snapshot: step.snapshot, selection: step.after });
  record(step);
  announce({ reveal: false });
  sendText();
}

// Runs a change as one step of undo. With `focus: false` the keyboard and the scroll position stay as they are.
export function edit(change, { focus = true } = {}) {
  if (!root.isContentEditable) return;
  if (focus) focusBody();
  commit({ typing: 'insert', reveal: false });
  beginEdit();
  commandRunning = true;
  try {
    change();
  } finally {
    commandRunning = false;
    commit({ reveal: focus });
    sendText();
  }
}

function travel(move) {
  focusBody();
  commit({ typing: 'insert' });
  const target = move();
  if (!target) return;
  show(target);
  announce();
}

export const undo = () => travel(stepBack);
export const redo = () => travel(stepForward);
