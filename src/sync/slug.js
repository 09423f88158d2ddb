import { format } from 'date-fns/format';

import { MAX_SLUG } from '../constants/limits';
import { foldText, summarize } from '../content';
import { clip, oneLine } from '../utils/text';

// Ghost counts a post's own slug as taken, so asking again for the slug that it has would turn "pier" into "pier-2".
// `record.slugSource` is the text that the present slug was made from: '' if a person chose it, null if not known.

const NOTE_SLUG_WORDS = 6;
// Leaves room for transliteration and a "-2".
const NOTE_SLUG_LENGTH = Math.floor(MAX_SLUG / 4);

/** Equal for two texts that Ghost would clean into the same slug. */
const slugKey = (text) =>
  foldText(text)
    .replace(/['’]/g, '')
    .split(/[^\p{L}\p{N}_]+/u)
    .filter(Boolean)
    .join('-');

// Ghost numbers a slug that is taken. A longer number, such as a year, was put there by a person.
const isSlugOf = (slug, text) => [slug, slug.replace(/-\d{1,3}$/, '')].includes(slugKey(text));

/** The title, else the first words, else the day. */
export function automaticSlugText({ title, lexical }, createdAt) {
  if (slugKey(title)) return clip(title, MAX_SLUG);
  const { plaintext, hasImage } = summarize(lexical);
  const words = clip(oneLine(plaintext.slice(0, 400)).split(' ', NOTE_SLUG_WORDS).join(' '), NOTE_SLUG_LENGTH);
  return slugKey(words) ? words : `${hasImage ? 'photo' : 'note'}-${format(createdAt, 'yyyy-MM-dd')}`;
}

export function slugSourceOf({ slugSource, base }) {
  if (slugSource !== null) return slugSource;
  const title = base.title || 'untitled';
  return isSlugOf(base.slug, title) ? title : '';
}

const wasPublished = ({ status, publishedAt }) => status !== 'scheduled' && Boolean(publishedAt);

/** A rename is queued, and the slug was either chosen or spelled by Ghost in a way that `slugKey` cannot follow. */
export function isSlugInDoubt(record) {
  const { base, slugSource, write } = record;
  const isRenamed = 'title' in write.patch && !('slug' in write.patch);
  return isRenamed && Boolean(base?.title) && !wasPublished(base) && slugSource === null && !slugSourceOf(record);
}

/** The slug to ask for, if any, and what `slugSource` becomes once the site has it. */
export function plannedSlug(record, wanted) {
  const { base, write, createdAt } = record;
  const { patch } = write;
  if (patch.slug) return slugKey(patch.slug) === base.slug ? null : { slug: patch.slug, slugSource: '' };
  const source = slugSourceOf(record);
  const isRenamed = 'title' in patch || (!wanted.title && 'lexical' in patch);
  if (patch.slug !== '' && (!source || wasPublished(base) || !isRenamed)) return null;
  const text = automaticSlugText(wanted, createdAt);
  return slugKey(text) === slugKey(source) || slugKey(text) === base.slug ? null : { slug: text, slugSource: text };
}

/** The unsettled write that explains why the site's slug is not the one we knew. */
export function writeBehindSlug({ base, journal }, site) {
  if (base?.slug === site.slug) return null;
  const asked = journal.filter((entry) => entry.slugSource !== undefined).reverse();
  return asked.find((entry) => isSlugOf(site.slug, entry.values.slug ?? entry.slugSource)) ?? asked[0] ?? null;
}
