const { configure } = require('@testing-library/react-native');

// A busy machine makes a test slower, never red.
configure({ asyncUtilTimeout: 20_000 });

// @gorhom/bottom-sheet and NativeWind cause these, so often that they would bury real warnings.
const NOISE =
  /Dependencies should only be used on the web|Couldn't find the scrollable node handle id|ImageBackground is deprecated/;
const { warn } = console;
console.warn = (message, ...rest) => {
  if (!NOISE.test(message)) warn(message, ...rest);
};
