import { dequal } from 'dequal';

import { keepEntries, without } from '../utils/collections';
import { nameKey } from '../utils/text';
import { sameValue, VALUE_FIELDS } from './postFields';

// A patch holds only the fields that the writer changed. Its `tags` is a list of { name, on }.
// A removal also has the tag's id, if it has one, since the site may rename it.

export const isTagNamed = (tag, name) => nameKey(tag.name) === nameKey(name) || tag.slug === nameKey(name);

/** A match by name beats a match by slug. */
export const findTag = (tags, name) =>
  tags.find((tag) => nameKey(tag.name) === nameKey(name)) ?? tags.find((tag) => isTagNamed(tag, name));

const isAbout = ({ id, name }, tag) => (id && tag.id === id) || isTagNamed(tag, name);

export function applyTagChanges(tags, changes = []) {
  return changes.reduce((list, change) => {
    if (!change.on) return list.filter((tag) => !isAbout(change, tag));
    return findTag(list, change.name) ? list : [...list, { name: change.name }];
  }, tags);
}

export function applyPatch(version, patch) {
  if (!patch) return version;
  return { ...version, ...patch, tags: applyTagChanges(version.tags, patch.tags) };
}

export function mergePatches(older, newer) {
  const merged = { ...older, ...newer };
  if (older?.tags && newer?.tags) {
    const isOverridden = (change) => newer.tags.some((later) => isTagNamed(later, change.name));
    merged.tags = [...older.tags.filter((change) => !isOverridden(change)), ...newer.tags];
  }
  return merged;
}

const withTags = (patch, tags) => ({ ...without(patch, 'tags'), ...(tags.length > 0 && { tags }) });

/** The part of `patch` that would change `version`. */
export function effectivePatch(version, patch, siteUrl) {
  const values = keepEntries(
    patch,
    (value, name) => name !== 'tags' && !sameValue(name, version[name], value, siteUrl),
  );
  const tags = (patch.tags ?? []).filter((change) => change.on !== version.tags.some((tag) => isAbout(change, tag)));
  return withTags(values, tags);
}

/** The part of `patch` that is newer than `sent`. */
export function unsentPart(patch, sent) {
  const values = keepEntries(patch, (value, name) => !dequal(sent[name], value));
  const wasSent = (change) => sent.tags?.some((each) => dequal(each, change));
  return withTags(values, patch.tags?.filter((change) => !wasSent(change)) ?? []);
}

export function patchBetween(from, to) {
  const patch = Object.fromEntries(VALUE_FIELDS.map((name) => [name, to[name]]));
  const removed = from.tags.filter((tag) => !findTag(to.tags, tag.name));
  patch.tags = [
    ...removed.map(({ id, name }) => ({ ...(id && { id }), name, on: false })),
    ...to.tags.map(({ name }) => ({ name, on: true })),
  ];
  return effectivePatch(from, patch);
}
