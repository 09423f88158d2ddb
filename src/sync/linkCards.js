import { inParallel } from '../api/services/collectionService';
import { readLinkPreview } from '../api/services/mediaService';
import { blocksOf, fillBookmark, isBareBookmark, mapBlocks } from '../content';
import { changeRecord } from '../db/records';

const MOST_LOOKUPS = 8;

const bareLinksIn = (lexical) =>
  lexical?.includes('"bookmark"')
    ? blocksOf(lexical)
        .filter(isBareBookmark)
        .map((node) => node.url)
    : [];

/** Fills in link cards that were added offline. A dead link gets one try, so it never holds a post up. */
export async function fillLinkCards({ db }, { account, client, deadLinks }, { localId, base, write }) {
  const onSite = bareLinksIn(base?.lexical);
  const urls = [...new Set(bareLinksIn(write.patch.lexical))]
    .filter((url) => !onSite.includes(url) && !deadLinks.has(`${localId} ${url}`))
    .slice(0, MOST_LOOKUPS);
  if (!urls.length) return;
  const previews = new Map(await inParallel(urls, async (url) => [url, await readLinkPreview(client, url)]));
  for (const url of urls) if (!previews.get(url)?.title) deadLinks.add(`${localId} ${url}`);
  const fill = (node) =>
    isBareBookmark(node) && previews.get(node.url) ? fillBookmark(node, previews.get(node.url), account.siteUrl) : node;
  const filled = (patch) => (patch?.lexical ? { ...patch, lexical: mapBlocks(patch.lexical, fill) } : patch);
  await changeRecord(db, localId, (record) => ({
    ...record,
    write: record.write && { ...record.write, patch: filled(record.write.patch) },
  }));
}
