import { blocksOf } from './body';

const PREFIX = 'asset:';

export const assetSrc = (id) => PREFIX + id;

export const assetIdOf = (src) =>
  typeof src === 'string' && /^asset:[\w-]+$/.test(src) ? src.slice(PREFIX.length) : null;

/** The ids of the local photos in a body, each once, in order. */
export function assetIdsIn(lexical) {
  if (!lexical?.includes(PREFIX)) return [];
  const ids = blocksOf(lexical).map((node) => (node?.type === 'image' ? assetIdOf(node.src) : null));
  return [...new Set(ids.filter(Boolean))];
}
