import { createCrashLog } from '../../src/platform/crashLog';
import { crashReportOf } from '../../src/utils/crashReport';

test('a report holds nothing that an error quotes or carries', () => {
  const error = new TypeError('private words\n    at private (private.js:1:1)');
  Object.assign(error, { code: 'private words', config: { headers: { Authorization: 'Ghost private' } } });
  for (const thrown of [error, 'private words', { title: 'private' }, null]) {
    expect(JSON.stringify(crashReportOf(thrown))).not.toContain('private');
  }
  expect(crashReportOf(error).name).toBe('TypeError');
  expect(crashReportOf(error).frames[0]).toContain('crashLog.test.js');
});

test.each([
  ['    at save (address at index.android.bundle:1:920)', 'save (index.android.bundle:1:920)'],
  ['    at save (address at /var/Blog Editor.app/main.jsbundle:1:920)', 'save (main.jsbundle:1:920)'],
  ['    at http://localhost/static/index-a1.js?text=private:4:7', 'anonymous (index-a1.js:4:7)'],
  ['save@http://localhost/index.js:4:7', 'save (index.js:4:7)'],
])('the frame %j', (line, frame) => {
  expect(crashReportOf({ stack: `Error: x\n${line}` }).frames).toEqual([frame]);
});

test('an uncaught error is reported while the switch is on, and always reaches the system', () => {
  const { ErrorUtils } = globalThis;
  const [system, send, settings] = [jest.fn(), jest.fn(), { crashReporting: true }];
  ErrorUtils.setGlobalHandler(system);
  createCrashLog({ get: () => settings }, send);
  ErrorUtils.reportFatalError(new RangeError('one'));
  settings.crashReporting = false;
  ErrorUtils.reportFatalError(new RangeError('two'));
  expect(send.mock.calls).toMatchObject([[{ name: 'RangeError' }]]);
  expect(system).toHaveBeenCalledTimes(2);
});
