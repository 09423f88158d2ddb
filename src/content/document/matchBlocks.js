/**
 * The nodes to save. `saved` and `opened` are lists of `{ node, signature }`; a saved block that reads the same as an
 * opened one goes back as that original node. The two ends are paired off first, so that among look-alike blocks each
 * keeps its own original; the rest are matched by signature, each original once, in order.
 */
export function matchBlocks(saved, opened) {
  const shortest = Math.min(saved.length, opened.length);
  const shift = opened.length - saved.length;
  let start = 0;
  while (start < shortest && saved[start].signature === opened[start].signature) start += 1;
  let end = saved.length;
  while (saved.length - end < shortest - start && saved[end - 1].signature === opened[end - 1 + shift].signature)
    end -= 1;

  const unused = new Map();
  for (const block of opened.slice(start, end + shift).reverse()) {
    if (!unused.has(block.signature)) unused.set(block.signature, []);
    unused.get(block.signature).push(block);
  }

  return saved.map((block, index) => {
    if (index < start) return opened[index].node;
    if (index >= end) return opened[index + shift].node;
    return (unused.get(block.signature)?.pop() ?? block).node;
  });
}
