import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

export const inProject = (...parts) => path.resolve(ROOT, ...parts);

export const readJson = (file) => (existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : null);

// Renamed into place, so that a running bundler never reads half a file.
export function writeGenerated(name, content) {
  const file = inProject(name);
  const draft = `${file}.${process.pid}`;
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(draft, content);
  renameSync(draft, file);
}

// Expo's tools would otherwise call home, and on Node 20 try to set up TypeScript.
const QUIET_EXPO = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_TYPESCRIPT_SETUP: '1' };

// Runs a command to its end. If it fails, so does this process, with the same code.
export function run(command, args, { cwd = ROOT, env, ...options } = {}) {
  const { status, error, stdout } = spawnSync(command, args, {
    cwd,
    stdio: 'inherit',
    env: { ...process.env, ...QUIET_EXPO, ...env },
    ...options,
  });
  if (error) console.error(`Could not run ${command}: ${error.message}`);
  if (status !== 0) process.exit(status ?? 1);
  return stdout;
}

export const runNode = (script, args = [], options = {}) =>
  run(process.execPath, [inProject(script), ...args], options);

export const runExpo = (args, options) => runNode('node_modules/expo/bin/cli', args, options);

// npm is a batch file on Windows.
export const runNpm = (args) => run('npm', args, { shell: process.platform === 'win32' });
