import { readPost } from '../api/services/postService';
import { latestSiteVersion } from '../content/postRecord';
import { receive, receiveDeletion, surroundingsOf } from './receive';

/** Reads a post from the site. `applyTo(record)` takes the answer into the record as it stands by then. */
export async function readLatest(ctx, site, before) {
  const found = await readPost(site.client, before.type, before.base.id);
  if (found) site.noteSeen(found.version);

  function applyTo(record) {
    if (record.base?.id !== before.base.id) return record;
    const surroundings = surroundingsOf(ctx, site.account, record.localId);
    if (!found) return receiveDeletion(record, surroundings);
    const isLatest = latestSiteVersion(record).updatedAt === latestSiteVersion(before).updatedAt;
    return receive(record, found.version, { ...surroundings, isLatest });
  }

  return { ...found, applyTo };
}
