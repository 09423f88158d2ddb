// Runs the browser tests: builds the app, serves it, starts a disposable Ghost, and passes its arguments to jest.
//   WEB_DIR     an existing build to use
//   GHOST_SITE  the JSON file of a site that is already running (see `npm run site`); the tests add posts to it
//   GHOST_PORT  where the disposable Ghost listens
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { startGhost, stopGhost } from './ghost-lab/lab.cjs';
import { inProject, ROOT } from './lib/project.mjs';
import { buildWebApp, serveWebApp } from './lib/webApp.mjs';

const { WEB_DIR, GHOST_SITE, GHOST_PORT } = process.env;
const port = Number(GHOST_PORT || 2372);

if (!WEB_DIR) buildWebApp();
const { server, url } = await serveWebApp({ port: 0 });

try {
  const site = GHOST_SITE ? JSON.parse(readFileSync(GHOST_SITE, 'utf8')) : await startGhost({ port });
  const args = ['--config', 'tests/e2e/jest.config.js', ...process.argv.slice(2)];
  const jest = spawn(process.execPath, [inProject('node_modules/jest/bin/jest.js'), ...args], {
    cwd: ROOT,
    stdio: 'inherit',
    env: { ...process.env, E2E_APP_URL: url, E2E_SITE: JSON.stringify(site) },
  });
  // Ghost runs detached, so an interrupt must end jest and still reach the clean-up below.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => jest.kill(signal));
  const [code] = await once(jest, 'exit');
  process.exitCode = code ?? 1;
} finally {
  server.close();
  if (!GHOST_SITE) await stopGhost({ port });
}
