/** The first `length` characters, never half of a surrogate pair. */
export const clip = (text, length) => [...text.slice(0, length * 2)].slice(0, length).join('');

export const oneLine = (text) => text.replace(/\s+/g, ' ').trim();

export const countOf = (count, noun, plural = `${noun}s`) => `${count.toLocaleString()} ${count === 1 ? noun : plural}`;

/** `clip`, with an ellipsis where something was cut. */
export function abridged(text, length) {
  const start = clip(text, length);
  return start === text ? text : `${start.trimEnd()}…`;
}

/** Equal for two names that differ only in case, or in how their accents are encoded. */
export const nameKey = (name) => name.normalize('NFC').toLowerCase();
