import { crashReportOf } from '../utils/crashReport';
import { onUncaughtError } from './uncaughtErrors';

const toConsole = (report) => console.error(`Crash report: ${JSON.stringify(report, null, 2)}`);

/** `send` is all that a crash service would replace. It gets reports, never errors, and only while the switch is on. */
export function createCrashLog(settings, send = toConsole) {
  function report(error) {
    if (settings.get().crashReporting) send(crashReportOf(error));
  }
  onUncaughtError(report);
  return { report };
}
