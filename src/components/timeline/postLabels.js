import { format } from 'date-fns/format';

export const STATUSES = {
  draft: { label: 'Draft', tone: 'neutral' },
  published: { label: 'Published', tone: 'success' },
  scheduled: { label: 'Scheduled', tone: 'info' },
  sent: { label: 'Sent', tone: 'primary' },
};

const PENDING = { draft: 'To unpublish', published: 'To publish', scheduled: 'To schedule', sent: 'To send' };

/** A status that is only queued says so. */
export const chipOf = ({ status, siteStatus }) =>
  status === (siteStatus ?? 'draft') ? STATUSES[status] : { label: PENDING[status], tone: 'info' };

export const SORTS = {
  updated: 'Recently updated',
  newest: 'Newest published',
  oldest: 'Oldest published',
  longest: 'Most words',
  shortest: 'Fewest words',
};

export const isNarrowed = ({ search, filters }) => Boolean(search) || Object.values(filters).some(Boolean);

/** What a row says about sending, or null when the site has it all. Only queued work has a `screen` to lead to. */
export function badgeOf({ syncState, queued, siteStatus }, isUploading) {
  if (syncState === 'clean') return null;
  if (syncState === 'conflict') {
    return { label: 'Conflict', tone: 'danger', icon: 'git-compare-outline', screen: 'Conflict' };
  }
  if (isUploading) return { label: 'Uploading', tone: 'info', icon: 'cloud-upload-outline', screen: 'Outbox' };
  if (syncState === 'failed') return { label: 'Failed', tone: 'danger', icon: 'alert-circle', screen: 'Outbox' };
  if (queued) return { label: 'Waiting to upload', tone: 'warning', icon: 'time-outline', screen: 'Outbox' };
  const edits = siteStatus === 'draft' ? 'Edits not uploaded' : 'Edits not published';
  return { label: siteStatus ? edits : 'Not uploaded', tone: 'warning', icon: 'phone-portrait-outline' };
}

function dayOf(time, now) {
  const day = format(time, 'd MMM yyyy');
  return day === format(now, 'd MMM yyyy') ? `today, ${format(time, 'p')}` : day;
}

/** A post is dated by its publishing, and a draft by its last edit. */
export function dateLineOf({ status, publishAt, localUpdatedAt }, now = Date.now()) {
  if (publishAt === null) return `Edited ${dayOf(localUpdatedAt, now)}`;
  return status === 'scheduled' ? format(publishAt, 'd MMM yyyy, p') : dayOf(publishAt, now).replace('today', 'Today');
}
