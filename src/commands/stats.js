import { countedPosts, topTags, uncountedPosts } from '../db/stats';
import { rowsById } from '../db/timeline';
import { monthsOf, periodOf, streakOf, totalsOf } from './statsFigures';

export const readStats = (ctx, { accountId, range }) =>
  ctx.db.read(async (sql) => {
    const now = ctx.clock.now();
    const period = periodOf(range, now);
    const all = await countedPosts(sql, accountId);
    const posts = period ? all.filter(([time]) => time >= period.from && time < period.to) : all;
    const longest = posts.reduce((best, post) => (post[1] > best[1] ? post : best), posts[0]);
    return {
      range,
      period,
      years: [...new Set(all.map(([time]) => new Date(time).getFullYear()))].sort((a, b) => b - a),
      totals: totalsOf(posts),
      months: monthsOf(posts, period, now),
      streak: streakOf(all, now),
      longest: longest ? (await rowsById(sql, [longest[3]]))[0] : null,
      tags: await topTags(sql, accountId, period),
      standing: { published: all.length, ...(await uncountedPosts(sql, accountId)) },
    };
  });
