import { runInThisContext } from 'node:vm';

import { monthsOf, periodOf, streakOf } from '../../src/commands/statsFigures';
import { HOUR } from '../../src/constants/timing';

// A test's `process.env` is a copy, which the clock does not follow.
const { env } = runInThisContext('process');
const { TZ: ownZone } = env;

afterEach(() => {
  if (ownZone === undefined) delete env.TZ;
  else env.TZ = ownZone;
});

const postsAt = (...times) => times.map((time) => [Date.parse(time), 1]);

test('a month in which the clocks change is an hour short or long, and keeps its first and last posts', () => {
  env.TZ = 'Europe/London';
  const posts = postsAt(
    '2026-03-31T23:59+01:00',
    '2026-04-01T00:00+01:00',
    '2026-10-25T01:30+01:00',
    '2026-10-25T01:30Z',
    '2026-10-31T23:59Z',
  );
  const months = monthsOf(posts, periodOf(2026));
  const [march, april, october] = [months[2], months[3], months[9]];
  expect([march, october].map(({ from, to }) => (to - from) / HOUR)).toEqual([31 * 24 - 1, 31 * 24 + 1]);
  expect([march.days, april.days, october.days]).toEqual([{ 31: 1 }, { 1: 1 }, { 25: 2, 31: 1 }]);
});

test('a month whose first midnight is skipped starts where the one before ends', () => {
  env.TZ = 'America/Asuncion';
  const now = Date.parse('2023-10-01T01:00-03:00');
  const period = periodOf('recent', now);
  const months = monthsOf(postsAt('2023-09-30T23:59-04:00', '2023-10-01T01:00-03:00'), period, now);
  expect(period).toEqual({ from: Date.parse('2022-11-01T00:00-03:00'), to: Date.parse('2023-11-01T00:00-03:00') });
  expect(months.slice(-2)).toMatchObject([
    { to: now, days: { 30: 1 } },
    { from: now, days: { 1: 1 } },
  ]);
});

test.each([
  ['America/New_York', '2026-03-02T00:00-05:00', '2026-03-09T00:00-04:00', 2],
  ['America/New_York', '2026-10-26T00:00-04:00', '2026-11-01T23:59-05:00', 1],
  ['Australia/Lord_Howe', '2026-10-04T23:59+11:00', '2026-10-05T00:00+11:00', 2],
  ['Australia/Lord_Howe', '2026-03-29T23:59+11:00', '2026-04-05T23:59+10:30', 2],
])('in %s, posts at %s and %s make a streak of %d', (zone, first, second, weeks) => {
  env.TZ = zone;
  expect(streakOf(postsAt(first, second), Date.parse(second))).toEqual({ current: weeks, best: weeks });
});
