import { dequal } from 'dequal';

import { readTitleSlug } from '../api/services/postService';
import { changeRecord } from '../db/records';
import { fillLinkCards } from './linkCards';
import { isSlugInDoubt } from './slug';
import { fetchSiteTags } from './tags';

/** Asks whether the slug came from the title. With no answer it counts as chosen, so this never holds a post up. */
async function learnSlugSource({ db }, { account, client }, record) {
  if (!account.staffTokenRef || !isSlugInDoubt(record)) return;
  const { slug, title } = record.base;
  if ((await readTitleSlug(client, record.base).catch(() => null)) !== slug) return;
  await changeRecord(db, record.localId, (now) => (now.base?.slug === slug ? { ...now, slugSource: title } : now));
}

/**
 * Fetches what a write needs from the site. The writer may tap again meanwhile, so the write is planned
 * from the record as it then stands, and only if `covers` says that this preparation still fits it.
 */
export async function prepareWrite(ctx, site, record, postTags) {
  const changes = record.write.patch.tags;
  await fillLinkCards(ctx, site, record);
  await learnSlugSource(ctx, site, record);
  const siteTags = await fetchSiteTags(site.client, postTags, changes);
  const covers = ({ uuid, write, removal, uploads }) =>
    uuid === record.uuid &&
    write?.state === 'waiting' &&
    !removal &&
    !uploads.length &&
    dequal(write.patch.tags, changes);
  return { siteTags: siteTags ?? [], covers };
}
