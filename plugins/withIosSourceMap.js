const { readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { withFinalizedMod } = require('expo/config-plugins');
const insertAfter = require('./insertAfter');

const SETTING = 'export SOURCEMAP_FILE="$SRCROOT/main.jsbundle.map"\n';

// Hermes keeps over a megabyte of line tables in the bundle unless it is asked for a source map, as Android's build does.
module.exports = (config) =>
  withFinalizedMod(config, [
    'ios',
    (mod) => {
      const file = path.join(mod.modRequest.platformProjectRoot, '.xcode.env');
      writeFileSync(file, insertAfter(readFileSync(file, 'utf8'), /^export NODE_BINARY=.*\n/m, SETTING));
      return mod;
    },
  ]);
