import { dequal } from 'dequal';

import { fillLinkCards } from './linkCards';
import { fetchSiteTags } from './tags';

/**
 * Fetches what a write needs from the site. The writer may tap again meanwhile, so the write is planned
 * from the record as it then stands, and only if `covers` says that this preparation still fits it.
 */
export async function prepareWrite(ctx, site, record, postTags) {
  const changes = record.write.patch.tags;
  await fillLinkCards(ctx, site, record);
  const siteTags = await fetchSiteTags(site.client, postTags, changes);
  const covers = ({ uuid, write, removal, uploads }) =>
    uuid === record.uuid &&
    write?.state === 'waiting' &&
    !removal &&
    !uploads.length &&
    dequal(write.patch.tags, changes);
  return { siteTags: siteTags ?? [], covers };
}
