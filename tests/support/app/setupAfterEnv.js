const { configure } = require('@testing-library/react-native');

// A busy machine makes a test slower, never red.
configure({ asyncUtilTimeout: 20_000 });

// @gorhom/bottom-sheet causes these dozens of times a sheet, which would bury real warnings.
const SHEET_NOISE = /Dependencies should only be used on the web|Couldn't find the scrollable node handle id/;
const { warn } = console;
console.warn = (message, ...rest) => {
  if (!SHEET_NOISE.test(message)) warn(message, ...rest);
};
