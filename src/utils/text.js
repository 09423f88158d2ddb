/** The first `length` characters, never half of a surrogate pair. */
export const clip = (text, length) => [...text.slice(0, length * 2)].slice(0, length).join('');

export const oneLine = (text) => text.replace(/\s+/g, ' ').trim();

export const countOf = (count, noun, plural = `${noun}s`) => `${count.toLocaleString()} ${count === 1 ? noun : plural}`;
