// `npm pack` leaves out package-lock.json but takes npm-shrinkwrap.json, which is the same format.
// A copy under that name exists while packing, so that a tarball installs the tested versions.
import { copyFileSync, existsSync, rmSync } from 'node:fs';
import { inProject } from './lib/project.mjs';

const lockfile = inProject('package-lock.json');
const shrinkwrap = inProject('npm-shrinkwrap.json');

if (existsSync(lockfile)) {
  if (process.argv.includes('--remove')) rmSync(shrinkwrap, { force: true });
  else copyFileSync(lockfile, shrinkwrap);
}
