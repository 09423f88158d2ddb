// One share of `npm run soak`: `memory <seed> <count>`, or `ghost <seed> <count> <site as JSON>`.
import { randomBytes } from 'node:crypto';

import fc from 'fast-check';
import pLimit from 'p-limit';

import { createGhostWorld } from './ghostWorld';
import { createMemoryWorld } from './memoryWorld';
import { runSchedule } from './runSchedule';
import { schedules } from './schedules';

const PHONES_AT_ONCE = 10;

const soakMemory = (seed, numRuns) =>
  fc.assert(
    fc.asyncProperty(schedules, (schedule) => runSchedule(schedule, createMemoryWorld)),
    { seed, numRuns, includeErrorInReport: true },
  );

/** Real time does not repeat, so a failure is printed as it happened and not shrunk. */
async function soakGhost(seed, numRuns, site) {
  const createWorld = (decide) => createGhostWorld(decide, site);
  const outcomes = await pLimit(PHONES_AT_ONCE).map(fc.sample(schedules, { seed, numRuns }), (schedule) =>
    runSchedule(schedule, createWorld, randomBytes(4).toString('hex')).then(
      () => true,
      (error) => console.error(JSON.stringify(schedule), error),
    ),
  );
  const failures = outcomes.filter((passed) => !passed).length;
  if (failures) throw new Error(`${failures} of ${numRuns} schedules failed on Ghost.`);
}

const [kind, seed, count, site] = process.argv.slice(2);
const soak =
  kind === 'memory'
    ? soakMemory(Number(seed), Number(count))
    : soakGhost(Number(seed), Number(count), JSON.parse(site));
soak.then(
  () => process.exit(0),
  (error) => {
    console.error(error);
    process.exit(1);
  },
);
