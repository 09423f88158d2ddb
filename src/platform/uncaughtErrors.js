export function onUncaughtError(listener) {
  const { ErrorUtils, HermesInternal } = globalThis;
  const systemHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    listener(error);
    systemHandler(error, isFatal);
  });
  // Hermes has room for one tracker, which React Native takes in development to show its red box.
  if (__DEV__) return;
  HermesInternal?.enablePromiseRejectionTracker({ allRejections: true, onUnhandled: (_id, error) => listener(error) });
}
