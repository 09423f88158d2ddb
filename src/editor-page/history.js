// The page keeps its own undo list. The browser's replays DOM operations, and drops text without a word once a
// script has added or removed a node beside them, as cards and their gaps require.
const MAX_STEPS = 300;
const TYPING_PAUSE_MS = 1000;

let steps = [];
let position = 0;

export function startHistory(snapshot) {
  steps = [{ snapshot }];
  position = 0;
}

export const currentStep = () => steps[position];
export const canUndo = () => position > 0;
export const canRedo = () => position < steps.length - 1;

// Changes that share a `run` (typing in one block, say) and follow without a pause undo together.
export function record({ snapshot, before, after, run }) {
  const last = currentStep();
  const time = performance.now();
  if (run && run === last.run && !canRedo() && time - last.time < TYPING_PAUSE_MS) {
    Object.assign(last, { snapshot, after, time });
    return;
  }
  steps = [...steps.slice(0, position + 1), { snapshot, before, after, run, time }].slice(-MAX_STEPS);
  position = steps.length - 1;
}

export function stepBack() {
  if (!canUndo()) return null;
  const undone = steps[position--];
  return { snapshot: currentStep().snapshot, selection: undone.before };
}

export function stepForward() {
  if (!canRedo()) return null;
  const { snapshot, after } = steps[++position];
  return { snapshot, selection: after };
}

// Swaps a block in every step, for a change that the writer did not make and should not have to undo.
export function rewriteHistory(oldBlock, newBlock) {
  for (const step of steps) step.snapshot = step.snapshot.map((block) => (block === oldBlock ? newBlock : block));
}
