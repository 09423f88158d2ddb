import { once } from 'node:events';
import { cpSync, existsSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import { inProject, runExpo } from './project.mjs';

export const WEB_DIR = inProject(process.env.WEB_DIR || 'dist/web');

// Bundles and assets have a hash of their content in their names.
const HASHED = /^\/(_expo|assets)\//;

export function buildWebApp(directory = WEB_DIR) {
  // NativeWind writes this stylesheet after Metro has listed the files, and Metro refuses a file it has not listed.
  const stylesheet = inProject('node_modules/react-native-css-interop/.cache/web.css');
  mkdirSync(path.dirname(stylesheet), { recursive: true });
  writeFileSync(stylesheet, '', { flag: 'a' });

  // Expo exports only inside the project, and a failed build should leave the last good one in place.
  mkdirSync(inProject('dist'), { recursive: true });
  const staging = mkdtempSync(inProject('dist/building-'));
  process.once('exit', () => rmSync(staging, { recursive: true, force: true }));
  runExpo(['export', '--platform', 'web', '--output-dir', staging, '--max-workers', '2'], {
    env: { NODE_ENV: 'production' },
  });

  if (existsSync(path.join(directory, '_expo'))) rmSync(path.join(directory, '_expo'), { recursive: true });
  cpSync(staging, directory, { recursive: true });
  rmSync(staging, { recursive: true });
}

// Any path that is not a file gets the app, which routes it. Port 0 takes a free port.
export async function serveWebApp({ directory = WEB_DIR, port }) {
  const { default: sirv } = await import('sirv');
  const files = sirv(directory, {
    dev: true,
    single: true,
    etag: true,
    setHeaders: (response, pathname) =>
      response.setHeader('Cache-Control', HASHED.test(pathname) ? 'public, max-age=31536000, immutable' : 'no-cache'),
  });
  const server = createServer(files).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return { server, url: `http://localhost:${server.address().port}` };
}
