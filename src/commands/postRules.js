import { MAX_COVER_ALT, MAX_EXCERPT, MAX_SLUG, MAX_TAG_NAME, MAX_TITLE } from '../constants/limits';
import { SCHEDULE_LEAD } from '../constants/timing';
import { blocksOf, summarize } from '../content';
import { fieldError, UserError } from '../utils/errors';

const LENGTH_LIMITS = {
  title: ['The title', MAX_TITLE],
  customExcerpt: ['The excerpt', MAX_EXCERPT],
  slug: ['The address', MAX_SLUG],
  featureImageAlt: ["The cover's alt text", MAX_COVER_ALT],
  tag: ['A tag', MAX_TAG_NAME],
};

/** What is wrong with a text for that field, or undefined. Forms and the outbox both ask here. */
export function lengthProblem(field, text) {
  const [subject, limit] = LENGTH_LIMITS[field];
  const { length } = [...text.trim()];
  return length > limit ? `${subject} has ${length} characters; Ghost allows ${limit}.` : undefined;
}

export function requireWithinLimits({ tags = [], ...values }) {
  const texts = [...Object.entries(values), ...tags.map(({ name }) => ['tag', name])];
  for (const [field, text] of texts.filter(([name]) => name in LENGTH_LIMITS)) {
    const problem = lengthProblem(field, text);
    if (problem) throw fieldError(field, problem);
  }
}

export const isBlank = ({ title, lexical, featureImage }) =>
  !title.trim() &&
  !featureImage &&
  blocksOf(lexical).every((node) => Array.isArray(node.children)) &&
  !summarize(lexical).plaintext.trim();

export const blankPostError = () => new UserError('There is nothing in this post yet. Write something first.');

export const scheduleProblem = (publishAt, now) =>
  publishAt >= now + SCHEDULE_LEAD ? undefined : 'Choose a time at least 2 minutes from now.';
