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

test('an edit to a spare draft outlives a delete that lands late', async () => {
  const actions = [
    { name: 'save', thenSteps: 0 },
    { name: 'unpublish', thenSteps: 6 },
    { name: 'cancel', thenSteps: 120 },
    { name: 'otherWriter', change: 'body', thenSteps: 0 },
    { name: 'cancel', thenSteps: 0 },
    { name: 'retry', thenSteps: 0 },
    { name: 'typeAndSave', field: 'body', thenSteps: 0 },
    { name: 'pull', thenSteps: 0 },
  ].map((action) => ({ ...action, story: 0 }));
  const schedule = { actions, writeFaults: ['lostReply', 'landsVeryLate'], readFaults: [] };
  await expect(runSchedule(schedule, createMemoryWorld)).resolves.toBeUndefined();
});
