// Expo's command line, offline and without telemetry.
import { runExpo } from './lib/project.mjs';

runExpo(process.argv.slice(2));
