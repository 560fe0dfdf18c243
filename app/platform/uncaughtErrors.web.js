export function onUncaughtError(listener) {
  window.addEventListener('error', (event) => event.error && listener(event.error, 'uncaught'));
  window.addEventListener('unhandledrejection', (event) => listener(event.reason, 'unhandled rejection'));
}
