const INVISIBLE = /[\u00a0\u200b\ufeff]/g;

/** FNV-1a. It only has to tell this post's keys from those in HTML copied out of another post. */
function fingerprint(text) {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  return (hash >>> 0).toString(36);
}

/** An invisible character is known by its neighbours, so that it survives an edit on either side of it. */
function placesOf(text, index) {
  const visible = (letter = '') => (/[ \t\r\n]/.test(letter) ? '' : letter);
  const [before, letter, after] = [visible(text[index - 1]), text[index], visible(text[index + 1])];
  return before || after ? [before && before + letter, after && letter + after].filter(Boolean) : [letter];
}

/** What an open post keeps outside the editor page, which holds only keys to it. */
export function createRegistry() {
  const values = new Map();
  const sharedKeys = new Map();
  const invisiblePlaces = new Set();

  function add(kind, value, json = JSON.stringify(value)) {
    const key = `${kind[0]}${values.size}-${fingerprint(json)}`;
    values.set(key, { kind, value });
    return key;
  }

  return {
    addCard: (node) => add('card', node),

    /** Equal links or styles get one key. */
    share(kind, value) {
      const json = JSON.stringify(value);
      if (!sharedKeys.has(json)) sharedKeys.set(json, add(kind, value, json));
      return sharedKeys.get(json);
    },

    find: (kind, key) => (values.get(key)?.kind === kind ? values.get(key).value : undefined),

    noteInvisibles(text) {
      for (const { index } of text.matchAll(INVISIBLE))
        placesOf(text, index).forEach((place) => invisiblePlaces.add(place));
    },

    /** Browsers add no-break and zero-width spaces while editing. Only those that the post already had are kept. */
    withoutStrayInvisibles(runs) {
      const line = runs.map(({ text }) => text).join('');
      if (line.search(INVISIBLE) < 0) return runs;
      let offset = 0;
      return runs.map((run) => {
        const text = run.text.replace(INVISIBLE, (letter, index) => {
          if (placesOf(line, offset + index).some((place) => invisiblePlaces.has(place))) return letter;
          return letter === '\u00a0' ? ' ' : '';
        });
        offset += run.text.length;
        return { ...run, text };
      });
    },
  };
}
