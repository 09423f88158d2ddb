import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { startOfMonth } from 'date-fns/startOfMonth';

import { DAY } from '../constants/timing';

// Days, weeks and months are the phone's own. `posts` are as db/stats.js lists them.

const monthStart = (time, offset) => startOfMonth(addMonths(time, offset)).getTime();

/** A range is 'all', 'recent' (this month and the 11 before) or a year. All time has no period. */
export function periodOf(range, now) {
  if (range === 'all') return null;
  if (range === 'recent') return { from: monthStart(now, -11), to: monthStart(now, 1) };
  return { from: new Date(range, 0).getTime(), to: new Date(range + 1, 0).getTime() };
}

/** Every month of the period, empty ones too. All time runs in whole twelves, back from the present. */
export function monthsOf(posts, period, now) {
  const last = period ? period.to - 1 : posts.reduce((latest, [time]) => Math.max(latest, time), now);
  const first = period ? period.from : posts.reduce((earliest, [time]) => Math.min(earliest, time), last);
  const length = Math.ceil((differenceInCalendarMonths(last, first) + 1) / 12) * 12;
  const months = Array.from({ length }, (_, index) => {
    const offset = index - length + 1;
    return { from: monthStart(last, offset), to: monthStart(last, offset + 1), posts: 0, words: 0, days: {} };
  });
  for (const [time, words] of posts) {
    const month = months[length - 1 - differenceInCalendarMonths(last, time)];
    const day = new Date(time).getDate();
    month.posts += 1;
    month.words += words;
    month.days[day] = (month.days[day] ?? 0) + 1;
  }
  return months;
}

/** Weeks start on Monday. Counting calendar days keeps a change of the clocks out of it. */
function weekNumber(time) {
  const date = new Date(time);
  return Math.floor((Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY + 3) / 7);
}

/** Runs of weeks with a post. The week in progress does not break the current one. */
export function streakOf(posts, now) {
  const runs = new Map();
  for (const week of [...new Set(posts.map(([time]) => weekNumber(time)))].sort((a, b) => a - b)) {
    runs.set(week, (runs.get(week - 1) ?? 0) + 1);
  }
  const thisWeek = weekNumber(now);
  return { current: runs.get(thisWeek) ?? runs.get(thisWeek - 1) ?? 0, best: Math.max(0, ...runs.values()) };
}

export function totalsOf(posts) {
  const words = posts.reduce((sum, [, count]) => sum + count, 0);
  const minutes = posts.reduce((sum, [, , count]) => sum + count, 0);
  return { posts: posts.length, words, minutes, average: posts.length ? Math.round(words / posts.length) : 0 };
}
