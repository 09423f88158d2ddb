import ENDPOINTS from '../endpoints';
import { itemsOf } from '../siteError';

const readStats = (client, route, params) => client.get(ENDPOINTS.STATS(route), { params, asStaff: true });

/** `range` is `{ date_from, date_to, timezone }`. */
export async function readTopContent(client, range) {
  const rows = itemsOf(await readStats(client, 'top-content', range), 'stats');
  return rows.map((row) => ({ title: row.title || row.pathname, count: Number(row.visits) }));
}

export async function readPostViews(client, range, limit) {
  const rows = itemsOf(await readStats(client, 'top-posts-views', { ...range, limit }), 'stats');
  return rows.map((row) => ({ title: row.title, count: Number(row.views) }));
}

const countsOf = ({ free = 0, paid = 0, comped = 0, gift = 0 } = {}) => ({ all: free + paid + comped + gift, paid });

/** How many members there were at the end of `day`, and are now. */
export async function readMemberCounts(client, day) {
  const response = await readStats(client, 'member_count', { date_from: day });
  const rows = itemsOf(response, 'stats');
  const now = response.data.meta?.totals ?? rows.at(-1);
  return { before: countsOf(rows[0] ?? now), now: countsOf(now) };
}
