import { readSettings, readSiteVersion } from '../api/services/siteService';
import { readMemberCounts, readPostViews, readTopContent } from '../api/services/trafficService';
import { DAY } from '../constants/timing';
import { accounts } from '../db/accounts';
import { requireStaffSite } from './gates';
import { explainLack } from './unavailable';

const TOP_ROWS = 10;
const DATE_PARTS = { year: 'numeric', month: '2-digit', day: '2-digit' };

const explainVisits = explainLack({ missing: 'This site does not offer visitor figures.' });
const explainMembers = explainLack({
  whoMay: 'Member growth is for the Owner, Administrators and Super Editors.',
  missing: 'This site does not offer member figures.',
});

export const hasTraffic = ({ siteVersion }) => parseInt(siteVersion, 10) >= 6;

/** The stored version is the one from the day the site was connected, and it may have been upgraded since. */
async function currentVersion(ctx, { account, client }) {
  if (hasTraffic(account)) return account.siteVersion;
  const siteVersion = await readSiteVersion(client);
  if (siteVersion !== account.siteVersion) {
    await ctx.db.write((tx) => accounts.update(tx, { id: account.id }, { siteVersion }));
  }
  return siteVersion;
}

function todayIn(timeZone, now) {
  const [month, day, year] = new Intl.DateTimeFormat('en-US', { ...DATE_PARTS, timeZone }).format(now).split('/');
  return `${year}-${month}-${day}`;
}

const daysBefore = (day, days) => new Date(Date.parse(day) - days * DAY).toISOString().slice(0, 10);

// Ghost pads its lists with posts that nobody opened.
const visited = (rows) => rows.filter(({ count }) => count > 0).slice(0, TOP_ROWS);

async function readVisits(client, range) {
  const [content, posts] = await Promise.all([readTopContent(client, range), readPostViews(client, range, TOP_ROWS)]);
  return { topContent: visited(content), postViews: visited(posts) };
}

function asLack(error) {
  if (error.code !== 'unavailable') throw error;
  return { lack: error.message };
}

/**
 * The last `days` days, today included, by the site's calendar. Before Ghost 6 there is only `siteVersion`.
 * `visits` and `members` each hold their figures, or a `lack` that says why there are none.
 */
export async function readTraffic(ctx, { accountId, days }) {
  const site = await requireStaffSite(ctx, accountId);
  const siteVersion = await currentVersion(ctx, site);
  if (!hasTraffic({ siteVersion })) return { siteVersion };

  const settings = await readSettings(site.client);
  const timezone = settings.timezone || 'Etc/UTC';
  const today = todayIn(timezone, ctx.clock.now());
  const range = { date_from: daysBefore(today, days - 1), date_to: today, timezone };
  const [visits, members] = await Promise.all([
    // With analytics off the routes still answer, with zeros.
    settings.web_analytics_enabled
      ? readVisits(site.client, range).catch(explainVisits).catch(asLack)
      : { lack: 'This site does not count visits. Set up web analytics in Ghost Admin to see them here.' },
    readMemberCounts(site.client, daysBefore(today, days)).catch(explainMembers).catch(asLack),
  ]);
  return { siteVersion, visits, members };
}
