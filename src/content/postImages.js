import { assetIdOf, assetIdsIn, mapBlocks } from '.';
import { isLocalPhoto } from './assets';

/** The local photos that a patch or a version shows, cover included. */
export function localImagesIn({ lexical, featureImage }) {
  const cover = featureImage ? assetIdOf(featureImage) : null;
  return [...new Set([...(lexical ? assetIdsIn(lexical) : []), ...(isLocalPhoto(cover) ? [cover] : [])])];
}

/** Points images and the cover elsewhere; `sources` maps an old address to its new one. */
export function swapImages(fields, sources) {
  if (!fields || !sources.size) return fields;
  const swapped = { ...fields };
  if (fields.lexical) {
    swapped.lexical = mapBlocks(fields.lexical, (node) =>
      node.type === 'image' && sources.has(node.src) ? { ...node, src: sources.get(node.src) } : node,
    );
  }
  if (sources.has(fields.featureImage)) swapped.featureImage = sources.get(fields.featureImage);
  return swapped;
}
