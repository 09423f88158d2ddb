export function chunksOf(items, size) {
  const chunks = [];
  for (let start = 0; start < items.length; start += size) chunks.push(items.slice(start, start + size));
  return chunks;
}

export const keepEntries = (object, keep) =>
  Object.fromEntries(Object.entries(object).filter(([key, value]) => keep(value, key)));

export const without = (object, ...keys) => keepEntries(object, (_value, key) => !keys.includes(key));

export const isEmpty = (object) => Object.keys(object).length === 0;
