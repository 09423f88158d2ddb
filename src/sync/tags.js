import { listAll } from '../api/services/collectionService';
import { applyTagChanges, findTag } from '../content/patch';

/** Ghost matches names exactly, so joining an existing tag whatever its case takes the site's whole list. */
export async function fetchSiteTags(client, postTags, changes = []) {
  const addsAny = changes.some(({ name, on }) => on && !findTag(postTags, name));
  return addsAny ? listAll(client, 'tags', { fields: 'id,name,slug' }) : null;
}

/** The post's new list of tags. */
export function tagsToSend(postTags, changes, siteTags) {
  const tags = applyTagChanges(postTags, changes).map((tag) => (tag.id ? tag : (findTag(siteTags, tag.name) ?? tag)));
  return tags.filter((tag, index) => !tag.id || tags.findIndex(({ id }) => id === tag.id) === index);
}
