import { isLive, sameValue, VALUE_FIELDS } from '../content/postFields';
import { writeBehindSlug } from './slug';

const ALWAYS_ASK = ['title', 'lexical'];

/** Whether a post given the status `asked` can by itself come to have the status `found`. */
const leadsTo = (asked, found) => asked === found || (isLive(found) && (isLive(asked) || asked === 'scheduled'));

export const sentStatusExplains = (journal, site) =>
  journal.some(({ values }) => values.status && leadsTo(values.status, site.status));

function statusClashes({ base, journal, write }, site) {
  const intent = write?.intent;
  const siteTime = Date.parse(site.publishedAt);
  const dateMoved = site.publishedAt !== base.publishedAt;
  if (sentStatusExplains(journal, site)) return false;
  if (intent?.status === 'scheduled' && site.status === 'scheduled') return dateMoved && siteTime !== intent.publishAt;
  if (site.status === 'draft' && base.status === 'draft') {
    // Our unconfirmed publish landed and was then taken down: sending it again would overrule that.
    return dateMoved && Boolean(siteTime) && journal.some(({ values }) => isLive(values.status));
  }
  if (leadsTo(base.status, site.status)) return false;
  return !(intent && intent.status !== 'scheduled' && leadsTo(intent.status, site.status));
}

/** The fields in which someone else's change on the site runs into the writer's work. Our own writes never do. */
export function findClashes(record, site, siteUrl) {
  const { base, journal, write, edits } = record;
  const local = [write?.patch, edits].filter(Boolean);
  const fields = VALUE_FIELDS.filter((name) => {
    if (base[name] === undefined || sameValue(name, base[name], site[name])) return false;
    const holdsSiteValue = (values) => name in values && sameValue(name, values[name], site[name], siteUrl);
    const isOurs =
      name === 'slug' ? writeBehindSlug(record, site) : journal.some((entry) => holdsSiteValue(entry.values));
    const touching = local.filter((patch) => name in patch);
    if (isOurs || (touching.length && touching.every(holdsSiteValue))) return false;
    return ALWAYS_ASK.includes(name) || touching.length > 0;
  });
  return statusClashes(record, site) ? [...fields, 'status'] : fields;
}
