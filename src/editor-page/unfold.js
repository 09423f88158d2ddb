// Laying out a long post takes longer than everything else in opening it. The top shows first, and the rest
// follows a batch a frame, or all at once as soon as anything could need it.
import { create, root } from './dom';

const BATCH = 24;
const folding = create('style');

export const unfoldAll = () => folding.remove();

function showUpTo(count) {
  if (count >= root.childElementCount) return unfoldAll();
  folding.textContent = `#content > :nth-child(n + ${count + 1}) { display: none; }`;
  requestAnimationFrame(() => setTimeout(() => folding.isConnected && showUpTo(count + BATCH)));
}

export function unfoldGradually() {
  document.head.append(folding);
  showUpTo(BATCH);
  for (const type of ['keydown', 'beforeinput'])
    window.addEventListener(type, unfoldAll, { capture: true, once: true });
}
