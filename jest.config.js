const screens = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/{app,tests}/**/*.test.jsx'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setupScreens.js'],
  moduleNameMapper: {
    '^react-native-draggable-flatlist$':
      '<rootDir>/node_modules/react-native-draggable-flatlist/src/index.tsx',
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(.*react-native.*|expo.*|@expo.*|@react-navigation|@shopify|standard-navigation|saxen)/)',
  ],
});

/** `*.test.js` is plain logic and runs in Node. `*.test.jsx` draws screens and runs as each phone. */
module.exports = {
  testTimeout: 120_000,
  // The default leaves a core free, which on two cores doubles the run.
  maxWorkers: '100%',
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{app,scripts,tests}/**/*.test.js'],
      transform: { '\\.m?jsx?$': 'babel-jest' },
      transformIgnorePatterns: ['/node_modules/(?!saxen/)'],
      setupFiles: ['<rootDir>/tests/support/seedProperties.js'],
    },
    screens('ios'),
    screens('android'),
  ],
};
