// The long run of the sync simulation: npm run soak [-- --memory 10000 --ghost 200 --seed 1]
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { build } from 'esbuild';

import { startGhost, stopGhost } from './ghost-lab/lab.cjs';

const GHOST_PORT = 2391;
const number = (fallback) => ({ type: 'string', default: String(fallback) });
const { values } = parseArgs({
  options: { memory: number(10000), ghost: number(200), seed: number(1), workers: number(availableParallelism()) },
});
const [memoryRuns, ghostRuns, seed, workers] = [values.memory, values.ghost, values.seed, values.workers].map(Number);

const outfile = path.resolve(`node_modules/.cache/soak/${process.pid}.cjs`);
await build({
  entryPoints: ['tests/simulation/soak.js'],
  bundle: true,
  platform: 'node',
  external: ['better-sqlite3'],
  outfile,
});

async function passes(...args) {
  const [code] = await once(fork(outfile, args.map(String)), 'exit');
  return code === 0;
}

async function onGhost() {
  const site = await startGhost({ port: GHOST_PORT });
  try {
    return await passes('ghost', seed, ghostRuns, JSON.stringify(site));
  } finally {
    await stopGhost({ port: GHOST_PORT });
  }
}

async function inMemory() {
  const shares = Array.from({ length: workers }, (_, index) =>
    passes('memory', seed * 1000 + index, Math.ceil(memoryRuns / workers)),
  );
  return (await Promise.all(shares)).every(Boolean);
}

for (const [runs, place, run] of [
  [memoryRuns, 'the in-memory site', inMemory],
  [ghostRuns, 'a real Ghost', onGhost],
]) {
  if (!runs) continue;
  const passed = await run();
  console.log(`${runs} schedules on ${place}: ${passed ? 'passed' : 'FAILED'}`);
  if (!passed) process.exitCode = 1;
}
