/** Calls `listener(error, doing)` for each error and rejection that nothing else handles. */
export function onUncaughtError(listener) {
  const { ErrorUtils, HermesInternal } = globalThis;
  const usual = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    listener(error, 'uncaught');
    usual(error, isFatal);
  });
  // Hermes has one tracker, and in development React Native uses it to show rejections.
  if (__DEV__) return;
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_, error) => listener(error, 'unhandled rejection'),
  });
}
