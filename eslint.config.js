const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');
const noStaleReads = require('./scripts/lint/noStaleReads');

/** A layer may import only from the layers after it. */
const LAYERS = ['navigation', 'screens', 'Components', 'hooks', 'store', 'services', 'data', 'rules'];
const zones = [
  ...LAYERS.slice(1).map((layer, at) => ({
    target: `./app/${layer}`,
    from: LAYERS.slice(0, at + 1).map((above) => `./app/${above}`),
  })),
  { target: './app/rules', from: ['./app/platform', './app/theme'] },
  { target: ['./app/platform', './app/theme'], from: LAYERS.map((layer) => `./app/${layer}`) },
];

const notInHermes = 'Hermes, the engine on the phone, lacks this.';
const ITERATOR_HELPERS = 'map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find';
const hermesProperties = [
  { property: 'toSorted' },
  { property: 'localeCompare', message: 'Slow in Hermes: compare folded keys instead.' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((rule) => ({ message: notInHermes, ...rule }));
const hermesSyntax = [
  'Literal[regex.flags=/v/]',
  `MemberExpression[property.name=/^(${ITERATOR_HELPERS})$/] > CallExpression.object[callee.property.name=/^(keys|values|entries|matchAll)$/]:not([callee.object.name='Object'])`,
].map((selector) => ({ selector, message: notInHermes }));

const liveRegions = {
  selector:
    'JSXAttribute[name.name="role"][value.value=/^(alert|status)$/], JSXAttribute[name.name=/^(aria-live|accessibilityLiveRegion)$/]',
  message: 'An iPhone does not speak this. Use the Kit’s LiveText or LiveView.',
};

const deviceApis = {
  group: ['expo-*', 'react-native-keyboard-controller', 'react-native-view-shot'],
  message: 'Only app/platform touches device APIs.',
};

module.exports = defineConfig([
  { ignores: ['dist/', '.cache/', '.expo/', 'assets/content/', 'android/', 'ios/', 'test-results/'] },
  expo,
  { rules: { 'import/named': 'error' } },
  {
    files: ['app/**/*.{js,jsx}'],
    ignores: ['**/*.test.*'],
    plugins: { local: { rules: { 'no-stale-reads': noStaleReads } } },
    rules: {
      'local/no-stale-reads': 'error',
      // React Compiler would silently skip a component with any of these.
      'react-hooks/todo': 'error',
      'react-hooks/invariant': 'error',
      'react-hooks/rule-suppression': 'error',
      'react-hooks/unsupported-syntax': 'error',
      'no-console': 'error',
      'import/no-restricted-paths': ['error', { zones }],
      'no-restricted-imports': ['error', { patterns: [deviceApis] }],
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket', 'Iterator'],
      'no-restricted-properties': [
        'error',
        ...hermesProperties,
        {
          object: 'Date',
          property: 'now',
          message: 'The clock can be set: time a duration with performance.now().',
        },
      ],
      'no-restricted-syntax': ['error', ...hermesSyntax, liveRegions],
    },
  },
  {
    files: ['app/Components/Kit/Text/Live.jsx'],
    rules: { 'no-restricted-syntax': ['error', ...hermesSyntax] },
  },
  { files: ['app/platform/**'], rules: { 'no-restricted-imports': 'off' } },
  {
    files: ['app/rules/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [deviceApis, { group: ['react', 'react-*'] }] }],
      'no-restricted-properties': [
        'error',
        ...hermesProperties,
        { object: 'Math', property: 'random', message: 'Rules take their dice as an argument.' },
        { object: 'Date', property: 'now', message: 'Rules take the time as an argument.' },
      ],
    },
  },
  { files: ['*.js', 'scripts/**', 'tests/**', '**/*.test.*'], languageOptions: { globals: globals.node } },
  {
    files: ['tests/support/**', '**/*.test.*'],
    languageOptions: { globals: globals.jest },
    rules: { 'import/no-named-as-default-member': 'off' },
  },
]);
