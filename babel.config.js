const path = require('node:path');

const compiler = {
  sources: [path.join(__dirname, 'app')],
  // Otherwise a handler's `party.id` is read while drawing, which throws if there is no party yet.
  environment: { enableTreatFunctionDepsAsConditional: true },
};

module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  plugins: [
    // Listed here, and not under Expo's `experiments`, so that Jest runs the compiled code too.
    ['react-compiler', compiler],
    ...(api.env('test') ? ['dynamic-import-node'] : []),
  ],
});
