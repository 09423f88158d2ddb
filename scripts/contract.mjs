// The contract suite against fresh real Ghosts: all of it on Ghost 6, and posts, tags and images on Ghost 5.
import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

import lab from './ghost-lab/lab.cjs';

const RUNS = [
  { version: 6, suites: 'tests/contract/' },
  { version: 5, suites: 'tests/contract/(signIn|posts|listing|tags|images|engine)\\.test' },
];

const port = Number(process.env.CONTRACT_PORT ?? 2441);
const jest = createRequire(import.meta.url).resolve('jest/bin/jest');
const root = fileURLToPath(new URL('..', import.meta.url));

// Ctrl-C reaches jest too; staying alive until it ends lets the site be removed.
process.on('SIGINT', () => (process.exitCode = 130));

for (const { version, suites } of RUNS) {
  console.log(`\nContract suite on Ghost ${version}`);
  try {
    await lab.startGhost({ port, version });
    const env = { ...process.env, GHOST_SITE: lab.siteFile(port) };
    const { status } = spawnSync(process.execPath, [jest, suites, '--runInBand'], { cwd: root, env, stdio: 'inherit' });
    if (status !== 0) process.exitCode = 1;
  } finally {
    await lab.stopGhost({ port });
  }
  if (process.exitCode) break;
}
