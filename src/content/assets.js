import { blocksOf } from './body';

const PREFIX = 'asset:';

export const assetSrc = (id) => PREFIX + id;

export const assetIdOf = (src) =>
  typeof src === 'string' && /^asset:[\w-]+$/.test(src) ? src.slice(PREFIX.length) : null;

/** The demo's site keeps its pictures as assets too. Their ids start with this, and they are never uploaded. */
export const HOSTED = 'hosted-';

export const hostedAssetId = (name) => HOSTED + name;

export const isLocalPhoto = (id) => Boolean(id) && !id.startsWith(HOSTED);

/** The ids of the local photos in a body, each once, in order. */
export function assetIdsIn(lexical) {
  if (!lexical?.includes(PREFIX)) return [];
  const ids = blocksOf(lexical).map((node) => (node?.type === 'image' ? assetIdOf(node.src) : null));
  return [...new Set(ids.filter(isLocalPhoto))];
}
