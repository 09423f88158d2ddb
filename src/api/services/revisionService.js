import { titleFromSite } from '../postMapping';
import { readItem } from './collectionService';
import { collectionOf } from './postService';

const params = { include: 'post_revisions,post_revisions.author' };

const revisionFromSite = (revision) => ({
  id: revision.id,
  when: Number(revision.created_at_ts),
  reason: revision.reason,
  author: revision.author?.name ?? null,
  fields: {
    title: titleFromSite(revision.title),
    lexical: revision.lexical,
    featureImage: revision.feature_image || null,
    featureImageAlt: revision.feature_image_alt ?? '',
    featureImageCaption: revision.feature_image_caption ?? '',
    // Earlier versions of Ghost keep no excerpt with a revision.
    ...('custom_excerpt' in revision && { customExcerpt: revision.custom_excerpt ?? '' }),
  },
});

/** Newest first. `type` is 'post' or 'page'. */
export async function listRevisions(client, type, id) {
  const { post_revisions: revisions = [] } = await readItem(client, collectionOf(type), id, { params });
  return revisions
    .filter((revision) => revision.lexical)
    .map(revisionFromSite)
    .sort((a, b) => b.when - a.when);
}
