// While a keyboard composes a word, changing the page under it would drop or double letters.
let composing = false;
const waiting = [];

export const isComposing = () => composing;

export function setComposing(value) {
  composing = value;
}

export function afterComposition(change) {
  if (composing) waiting.push(change);
  else change();
}

export function releaseWaitingChanges() {
  for (const change of waiting.splice(0)) change();
}
