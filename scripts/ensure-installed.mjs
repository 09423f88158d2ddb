// The first step of every npm command: installs what is missing, bundles the editor's page and cuts the fonts.
// With --sqlite it also builds better-sqlite3, which only the tests and the bench need.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { inProject, readJson, ROOT, runNode, runNpm } from './lib/project.mjs';

function checkNodeVersion() {
  const [major, minor] = process.versions.node.split('.').map(Number);
  if (major >= 22 || (major === 20 && minor >= 20)) return;
  console.error(`This project needs Node 20.20, or 22 and later. This is ${process.version}.`);
  process.exit(1);
}

function installPackages() {
  const { dependencies, devDependencies } = readJson(inProject('package.json'));
  // A packed copy carries the lockfile under its second name (see scripts/pack-lockfile.mjs).
  const lockfile = readJson(inProject('package-lock.json')) ?? readJson(inProject('npm-shrinkwrap.json'));
  const isCurrent = (name) => {
    const installed = readJson(inProject('node_modules', name, 'package.json'));
    return installed && (!lockfile || lockfile.packages[`node_modules/${name}`]?.version === installed.version);
  };
  // npm writes this file last, so an install that was cut short lacks it.
  const finished = existsSync(inProject('node_modules/.package-lock.json'));
  if (finished && Object.keys({ ...dependencies, ...devDependencies }).every(isCurrent)) return;

  console.log('Installing packages. The first time takes a minute or two.');
  const fresh = lockfile && !existsSync(inProject('node_modules'));
  runNpm([
    fresh ? 'ci' : 'install',
    '--include=dev',
    '--ignore-scripts',
    '--no-audit',
    '--no-fund',
    '--loglevel=error',
  ]);
}

function buildSqlite() {
  // Opening a database also catches a binary that was built for another version of Node.
  const probe = spawnSync(process.execPath, ['-e', "require('better-sqlite3')(':memory:')"], { cwd: ROOT });
  if (probe.status === 0) return;
  console.log('Building better-sqlite3.');
  runNpm(['rebuild', 'better-sqlite3']);
}

checkNodeVersion();
installPackages();
if (process.argv.includes('--sqlite')) buildSqlite();
runNode('scripts/build-editor-page.mjs');
runNode('scripts/build-fonts.mjs');
