import { isLive } from '../content/postFields';
import { UserError } from '../utils/errors';

export const lateScheduleError = () =>
  new UserError('Its scheduled time passed before it reached the site. Choose a new time, or publish it now.', {
    code: 'lateSchedule',
  });

const toDraft = (site) => ({ values: { status: 'draft', ...(site.status === 'scheduled' && { publishedAt: null }) } });

function isMailingAsAsked({ newsletter }, site) {
  if (!newsletter || !site.newsletter) return !newsletter && !site.newsletter && !site.emailOnly;
  const { id, segment, emailOnly } = newsletter;
  return id === site.newsletter.id && segment === site.emailSegment && emailOnly === site.emailOnly;
}

/**
 * The next change of status on the way to `intent`, or null when there is none.
 * `isFinal` is false for a stop at draft, which Ghost requires between published and scheduled
 * and before a scheduled post's newsletter can change.
 */
export function planStatus(intent, site, now) {
  if (!intent) return null;
  if (intent.status === 'draft') return site.status === 'draft' ? null : { ...toDraft(site), isFinal: true };
  if (isLive(site.status) && !intent.viaDraft) return null;

  const keepsMailing = site.status === 'scheduled' && (intent.keepsMailing || isMailingAsAsked(intent, site));
  const needsDraft = site.status !== 'draft' && !keepsMailing;
  const isSchedule = intent.status === 'scheduled';
  if (isSchedule && !needsDraft && site.status === 'scheduled' && Date.parse(site.publishedAt) === intent.publishAt) {
    return null;
  }
  if (needsDraft) return { ...toDraft(site), isFinal: false };
  // The post's own date is the site's clock, which still holds when the phone's is slow.
  if (isSchedule && intent.publishAt <= Math.max(now, Date.parse(site.updatedAt))) return { isLate: true };

  const emailOnly = keepsMailing ? site.emailOnly : Boolean(intent.newsletter?.emailOnly);
  // Ghost goes by the stored value too, so the post would end up neither on the site nor mailed.
  if (site.emailOnly && !emailOnly) return { values: { emailOnly }, isFinal: false };

  const values = { status: intent.status };
  if (isSchedule) values.publishedAt = new Date(intent.publishAt).toISOString();
  // Otherwise Ghost would publish it under a date that has not come yet.
  else if (site.status === 'scheduled' || site.publishedAt > site.updatedAt) values.publishedAt = null;
  if (emailOnly !== site.emailOnly) values.emailOnly = emailOnly;
  return { values, newsletter: intent.newsletter, isFinal: true };
}
