export function createCrashLog(settings) {
  return { report: (error) => settings.get().crashReporting && console.error(error) };
}
