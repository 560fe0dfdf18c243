import tests from '../../playwright.config.mjs';

export default {
  ...tests,
  testDir: '.',
  testMatch: 'screens.js',
  globalSetup: '../../tests/e2e/support/serve.mjs',
  outputDir: '../../test-results',
  workers: 1,
  use: { ...tests.use, timezoneId: 'UTC' },
};
