import { dequal } from 'dequal';

import { ROW_EXCERPT_LENGTH, UNTITLED_LABEL_LENGTH } from '../constants/limits';
import { without } from '../utils/collections';
import { clip, oneLine } from '../utils/text';
import { EMPTY_BODY, sameBody } from '.';

/** What a writer can change on a post. A null `visibility` or `authors` leaves the choice to the site. */
export const BLANK_FIELDS = {
  title: '',
  lexical: EMPTY_BODY,
  tags: [],
  featureImage: null,
  featureImageAlt: '',
  featureImageCaption: '',
  customExcerpt: '',
  slug: '',
  visibility: null,
  featured: false,
  authors: null,
};

const FIELD_NAMES = Object.keys(BLANK_FIELDS);

/** Every field but the tags, which change by additions and removals. */
export const VALUE_FIELDS = FIELD_NAMES.filter((name) => name !== 'tags');

/** The words and pictures, as against where a post lives and who may read it. */
export const CONTENT_FIELDS = [
  'title',
  'lexical',
  'customExcerpt',
  'featureImage',
  'featureImageAlt',
  'featureImageCaption',
];

export const fieldsOf = (version) =>
  Object.fromEntries(FIELD_NAMES.map((name) => [name, version[name] ?? BLANK_FIELDS[name]]));

/** Everything but the title and the body. A change to one of these on the site asks nothing of a writer who left it alone. */
export const settingsOf = (version) => without(fieldsOf(version), 'title', 'lexical');

const idsOf = (authors) => authors?.map((author) => author.id);

export function sameValue(name, a, b, siteUrl) {
  if (name === 'lexical') return a === b || sameBody(a, b, siteUrl);
  return name === 'authors' ? dequal(idsOf(a), idsOf(b)) : a === b;
}

export const isLive = (status) => status === 'published' || status === 'sent';

export function excerptOf({ plaintext, hasImage, hasLink }) {
  const words = clip(oneLine(plaintext.slice(0, ROW_EXCERPT_LENGTH * 4)), ROW_EXCERPT_LENGTH);
  if (words) return words;
  if (hasImage) return 'Photo';
  return hasLink ? 'Link' : '';
}

/** What a post is called wherever it is listed. */
export const labelOf = ({ title, excerpt }) => title || clip(excerpt ?? '', UNTITLED_LABEL_LENGTH) || 'Empty draft';
