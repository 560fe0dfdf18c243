module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  plugins: [
    // Only functions marked 'use memo' are compiled; see docs/architecture.md.
    ['react-compiler', { compilationMode: 'annotation', panicThreshold: 'all_errors' }],
    ...(api.env('test') ? ['dynamic-import-node'] : []),
  ],
});
