import { effectivePatch } from '../content/patch';
import { queuedVersion } from '../content/postRecord';
import { isEmpty, keepEntries, without } from '../utils/collections';
import { footerWithout, hasMarker } from './marker';
import { lateScheduleError, planStatus } from './planStatus';
import { plannedSlug } from './slug';
import { tagsToSend } from './tags';

// A change to these alone may leave updated_at where it was, and a stale copy of it may be accepted.
const UNGUARDED = ['tags', 'featureImageAlt', 'featureImageCaption', 'emailOnly', 'authors', 'slug'];

/** A trailing space stores the same body, yet counts as a change: it moves updated_at and makes a stale copy collide. */
function guardedBody(values, storedBody) {
  const [[format, body]] = Object.entries(values.lexical ? { lexical: values.lexical } : storedBody);
  return { [format]: `${body} ` };
}

/** Ghost 5 answers 200 to a new body for an old mobiledoc post and keeps the old one, unless it is converted first. */
const conversionOf = ({ updatedAt, lexical }) => ({
  entry: { after: updatedAt, values: { lexical } },
  request: { updatedAt },
  options: { convertBody: true },
  delivers: { patch: {}, intent: null },
});

/**
 * The next update that brings the site's post (`record.base`, just read) to what was queued. Null when nothing is left.
 * `delivers` is the part of the op that a 200 settles.
 */
export function planUpdate(record, { siteTags, storedBody, siteUrl, now }) {
  const { base: site, write, uuid, journal } = record;
  // "Leave it to the site" means something only on a create; Ghost answers 500 to a null here.
  const isLeftToSite = (value, name) => value === null && (name === 'visibility' || name === 'authors');
  const changes = keepEntries(effectivePatch(site, write.patch, siteUrl), (value, name) => !isLeftToSite(value, name));
  if (changes.lexical && storedBody.mobiledoc) return conversionOf(site);
  const status = planStatus(write.intent, site, now);
  const slug = plannedSlug(record, queuedVersion(record));

  let values = { ...without(changes, 'tags', 'slug'), ...status?.values };
  let patch = write.patch;
  const tags = changes.tags && tagsToSend(site.tags, changes.tags, siteTags);
  if (tags) values.tags = tags;
  if (hasMarker(site, uuid)) values.footer = footerWithout(site, uuid);
  if (slug) values.slug = slug.slug;
  if (slug && 'title' in values && (values.status ?? site.status) === 'draft') {
    // Ghost does not clean a slug that comes with a draft's new title, so the title follows in a second update.
    values = without(values, 'title');
    patch = without(patch, 'title');
  }

  // An unanswered update could still land. Any write that moves updated_at shuts it out, even one that changes nothing.
  if (isEmpty(values) && !journal.some(({ after }) => after === site.updatedAt)) {
    // Only now, so that the text is safe on the site and no earlier request is left open.
    if (status?.isLate) throw lateScheduleError();
    return null;
  }
  const needsGuard = isEmpty(values) || UNGUARDED.some((name) => name in values);
  return {
    entry: { after: site.updatedAt, values, ...(slug && { slugSource: slug.slugSource, askedSlug: write.patch.slug }) },
    request: { ...values, ...(needsGuard && guardedBody(values, storedBody)), updatedAt: site.updatedAt },
    options: { newsletter: status?.newsletter },
    delivers: { patch, intent: status?.isFinal ? write.intent : null },
  };
}
