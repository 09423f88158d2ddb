const MOST_FRAMES = 30;
const LONGEST_FRAME = 1000;
const ERROR_NAME = /^[A-Za-z]{0,40}Error$/;
const ERROR_CODE = /^[A-Za-z_-]{1,40}$/;

// V8 and Hermes write "at name (place:line:column)"; Safari and Firefox write "name@place:line:column".
const FRAME = /^(?:\s+at (?:async |new )?(?:(\S+) .*?\()?|(\S*)@)(.+):(\d+):(\d+)\)?$/;

function frameOf(text) {
  const [, name, otherName, place, line, column] = (text.length <= LONGEST_FRAME && FRAME.exec(text)) || [];
  // Only a script's own file name: an address may carry shared text, and a path the user's name.
  const file = place?.split(/[?#]|\/\/&/)[0].match(/[\w.-]+\.(?:[cm]?jsx?|tsx?|(?:js)?bundle|hbc)$/)?.[0];
  return file ? `${name || otherName || 'anonymous'} (${file}:${line}:${column})` : null;
}

const matching = (pattern, value) => (typeof value === 'string' && pattern.test(value) ? value : undefined);

/**
 * What went wrong and where in the code, and nothing else. A message may quote a post, and an error's
 * other properties may hold a request with its credentials, so neither is ever read into a report.
 */
export function crashReportOf(error) {
  const { name, code, message, stack } = Object(error);
  const trace = typeof stack === 'string' ? stack : '';
  const quoted = typeof message === 'string' && message.includes('\n') ? trace.indexOf(message) : -1;
  const lines = trace.slice(quoted < 0 ? 0 : quoted + message.length).split('\n');
  return {
    name: matching(ERROR_NAME, name) ?? 'Error',
    code: matching(ERROR_CODE, code),
    frames: lines.map(frameOf).filter(Boolean).slice(0, MOST_FRAMES),
  };
}
