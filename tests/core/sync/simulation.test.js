import fc from 'fast-check';

import { createMemoryWorld } from '../../simulation/memoryWorld';
import { runSchedule } from '../../simulation/runSchedule';
import { schedules } from '../../simulation/schedules';

test('every promise of the sync holds under 150 seeded schedules of faults', async () => {
  const property = fc.asyncProperty(schedules, (schedule) => runSchedule(schedule, createMemoryWorld));
  const { failed, numRuns, counterexample, errorInstance } = await fc.check(property, { seed: 2368, numRuns: 150 });
  expect({ failed, numRuns, counterexample, errorInstance }).toEqual({
    failed: false,
    numRuns: 150,
    counterexample: null,
    errorInstance: null,
  });
}, 300_000);
