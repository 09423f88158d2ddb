const { configure } = require('@testing-library/react-native');

// A busy machine makes a test slower, never red.
configure({ asyncUtilTimeout: 20_000 });

// The app runs on real timers and sockets, so it updates between a test's steps and after its last one. React is
// told that `act` is in control only while it is: Testing Library switches this on for each render and event.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// Unmounting leaves Reanimated a frame or two of work, which must not outlive the test file.
afterAll(async () => {
  await new Promise(requestAnimationFrame);
  await new Promise(requestAnimationFrame);
});

// @gorhom/bottom-sheet and NativeWind cause these, so often that they would bury real warnings.
const NOISE =
  /Dependencies should only be used on the web|Couldn't find the scrollable node handle id|ImageBackground is deprecated/;
const { warn } = console;
console.warn = (message, ...rest) => {
  if (!NOISE.test(message)) warn(message, ...rest);
};
