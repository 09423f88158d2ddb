#!/usr/bin/env node
const { parseArgs } = require('node:util');
const { installGhost } = require('./install.cjs');
const { restartGhost, startGhost, stopGhost } = require('./lab.cjs');

const USAGE = `A disposable real Ghost on loopback.

  start [--port 2368] [--subdir /blog] [--version 5]   a fresh site; prints its address and keys (the default)
  restart [--port 2368]                                the same site again, with its data and keys
  stop [--port 2368]                                   ends the site and deletes it
  install [--version 5]                                only the one-off install`;

const commands = {
  start: startGhost,
  restart: restartGhost,
  stop: stopGhost,
  install: ({ version }) => void installGhost(version),
};

async function main() {
  const options = { port: { type: 'string' }, subdir: { type: 'string' }, version: { type: 'string' } };
  const { values, positionals } = parseArgs({ options, allowPositionals: true });
  const [name = 'start'] = positionals;
  const isValid = /^\d*$/.test(values.port ?? '') && /^(\/[\w-]+)*$/.test(values.subdir ?? '');
  if (!Object.hasOwn(commands, name) || !isValid) throw new Error(USAGE);
  const site = await commands[name](values);
  if (site) console.log(JSON.stringify(site, null, 2));
}

main().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
