import { bodyOf } from '../content';

const UNTITLED = '(Untitled)';

const WIRE_NAMES = {
  featureImage: 'feature_image',
  featureImageAlt: 'feature_image_alt',
  featureImageCaption: 'feature_image_caption',
  customExcerpt: 'custom_excerpt',
  footer: 'codeinjection_foot',
  publishedAt: 'published_at',
  emailOnly: 'email_only',
  updatedAt: 'updated_at',
};

export const LISTED_FIELDS = [
  ...['id', 'uuid', 'title', 'slug', 'lexical', 'mobiledoc', 'status', 'visibility', 'featured', 'url', 'created_at'],
  ...Object.values(WIRE_NAMES),
].join();

export const titleFromSite = (title) => (title === UNTITLED ? '' : (title ?? ''));

export const titleAsStored = (title) => titleFromSite(title.trim());

/** Listings leave authors and e-mail out, and then so does the version. */
function detailsOf({ authors, newsletter, email, email_segment: emailSegment = null }) {
  if (!authors) return null;
  return {
    authors: authors.map(({ id, name }) => ({ id, name })),
    newsletter: newsletter ? { id: newsletter.id, slug: newsletter.slug, name: newsletter.name } : null,
    email: email ? { status: email.status, count: email.email_count, error: email.error } : null,
    emailSegment,
  };
}

export const versionFromSite = (post) => ({
  id: post.id,
  title: titleFromSite(post.title),
  lexical: bodyOf(post),
  tags: (post.tags ?? []).map(({ id, name, slug }) => ({ id, name, slug })),
  featureImage: post.feature_image || null,
  featureImageAlt: post.feature_image_alt ?? '',
  featureImageCaption: post.feature_image_caption ?? '',
  customExcerpt: post.custom_excerpt ?? '',
  slug: post.slug,
  visibility: post.visibility,
  featured: Boolean(post.featured),
  status: post.status,
  publishedAt: post.published_at ?? null,
  emailOnly: Boolean(post.email_only),
  footer: post.codeinjection_foot ?? null,
  url: post.url,
  createdAt: post.created_at,
  updatedAt: post.updated_at,
  ...detailsOf(post),
});

export function valuesForSite(values) {
  const wire = Object.fromEntries(Object.entries(values).map(([name, value]) => [WIRE_NAMES[name] ?? name, value]));
  if (values.tags) wire.tags = values.tags.map(({ id, name }) => (id ? { id } : { name }));
  if (values.authors) wire.authors = values.authors.map(({ id }) => ({ id }));
  return wire;
}
