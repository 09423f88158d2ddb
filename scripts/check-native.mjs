// What can be checked of the phone apps without Xcode or the Android SDK: that both bundles compile to
// Hermes bytecode, and that the native projects which Expo generates ask for what they should and no more.
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, statSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkAndroidProject, checkIosProject } from './lib/nativeProjects.mjs';
import { inProject, readJson, runExpo } from './lib/project.mjs';

const HERMES_MAGIC = 'c61fbc03c103191f';
// React Native has no Hermes compiler for Linux on Arm.
const hasHermesCompiler = !(process.platform === 'linux' && process.arch === 'arm64');

const scratch = mkdtempSync(path.join(tmpdir(), 'blog-editor-'));
process.once('exit', () => rmSync(scratch, { recursive: true, force: true }));

function check(claim, holds, found = '') {
  console.log(`${holds ? 'ok    ' : 'FAILED'} ${claim}${holds ? '' : ` ${found}`}`);
  if (!holds) process.exitCode = 1;
}

function exportBundles() {
  const output = inProject('dist/native');
  // With source maps, as both release builds are made: Hermes then leaves its line tables out of the bundle.
  const options = [
    '--output-dir',
    output,
    '--source-maps',
    '--max-workers',
    '2',
    ...(hasHermesCompiler ? [] : ['--no-bytecode']),
  ];
  runExpo(['export', '--platform', 'ios', '--platform', 'android', ...options], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });

  const megabytes = (files) =>
    (files.reduce((sum, file) => sum + statSync(path.join(output, file)).size, 0) / 1e6).toFixed(2);
  for (const [platform, { bundle, assets }] of Object.entries(
    readJson(path.join(output, 'metadata.json')).fileMetadata,
  )) {
    console.log(
      `${platform}: bundle ${megabytes([bundle])} MB, assets ${megabytes(assets.map((asset) => asset.path))} MB`,
    );
    const bytes = readFileSync(path.join(output, bundle));
    if (hasHermesCompiler)
      check(`${platform}: the bundle is Hermes bytecode`, bytes.toString('hex', 0, 8) === HERMES_MAGIC);
    check(`${platform}: the bundle holds NativeWind's compiled styles`, bytes.includes('--on-accent'));
  }
}

// Prebuild rewrites package.json, so it runs in a copy.
function generateProjects() {
  for (const name of ['package.json', 'app.json', 'app.config.js', 'assets', 'modules', 'plugins', 'src']) {
    if (existsSync(inProject(name))) cpSync(inProject(name), path.join(scratch, name), { recursive: true });
  }
  symlinkSync(inProject('node_modules'), path.join(scratch, 'node_modules'), 'junction');
  runExpo(['prebuild', '--no-install'], { cwd: scratch, env: { CI: '1' } });
}

generateProjects();
await checkAndroidProject(scratch, check);
checkIosProject(scratch, check);
if (!process.argv.includes('--skip-bundles')) exportBundles();
