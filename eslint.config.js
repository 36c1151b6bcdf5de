const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const globals = require('globals');

const TESTS = ['**/__tests__/**', 'test/**'];
const RUNS_ON_HERMES = ['index.tsx', 'src/**', 'modules/city/**', 'modules/routing/**'];
const UNSHIPPED = ['dev', 'test', 'bench'];

/** A feature may import only those after it, so features form no cycles. */
const FEATURES = [
  'shell',
  'welcome',
  'settings',
  'place',
  'edits',
  'directions',
  'insight',
  'map',
  'nearby',
  'search',
  'filter',
  'offline-map',
  'city',
].map((name) => `src/features/${name}`);

const ZONES = [
  { target: 'modules', from: ['src', 'server', 'steward', 'scripts', ...UNSHIPPED] },
  { target: 'server', from: ['src', 'steward', 'scripts', ...UNSHIPPED] },
  { target: 'steward', from: ['src', 'server', 'scripts', ...UNSHIPPED] },
  { target: ['index.tsx', 'scripts'], from: UNSHIPPED },
  {
    target: 'src',
    from: [
      'server',
      'steward',
      'scripts',
      'modules/routing',
      'modules/tiles',
      'modules/published',
      ...UNSHIPPED,
    ],
  },
  {
    target: ['src/components', 'src/constants', 'src/hooks', 'src/i18n', 'src/services'],
    from: 'src/features',
  },
  ...FEATURES.slice(1).map((target, index) => ({ target, from: FEATURES.slice(0, index + 1) })),
];

const NO_REACT = {
  group: ['react', 'react-*', 'expo', 'expo-*', 'expo/*'],
  message: 'Modules hold no React and no Expo.',
};
const NO_NODE = { group: ['node:*'], message: 'This code runs on phones.' };
const HERMES_LACKS = 'Hermes lacks this.';

module.exports = defineConfig([
  {
    ignores: [
      '**/dist/',
      '**/.expo/',
      'android/',
      'ios/',
      '**/expo-env.d.ts',
      'test-results/',
      'assets/',
    ],
  },
  expoConfig,
  prettierConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'tsconfig.json' } } },
    rules: {
      // The compiler checks what a module exports, and these rules are slow.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': ['error', { zones: ZONES }],
    },
  },
  // Metro takes assets by `require`.
  {
    files: ['index.tsx', 'dev/index.tsx'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  // The benchmark's peers are installed apart, by its own package.json.
  { files: ['bench/**'], rules: { 'import/no-unresolved': 'off' } },
  {
    files: ['modules/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [NO_REACT] }] },
  },
  {
    files: ['modules/city/**', 'modules/routing/**'],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: [NO_REACT, NO_NODE] }] },
  },
  {
    files: ['src/**'],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: [NO_NODE] }] },
  },
  // Interface text comes from src/i18n.
  { files: ['src/**/*.tsx'], ignores: TESTS, rules: { 'react/jsx-no-literals': 'error' } },
  {
    files: RUNS_ON_HERMES,
    ignores: TESTS,
    rules: {
      'no-restricted-globals': ['error', 'SharedArrayBuffer', 'Atomics', 'FinalizationRegistry'],
      'no-restricted-properties': [
        'error',
        ...[
          ...[
            'toSorted',
            'toBase64',
            'fromBase64',
            'toHex',
            'fromHex',
            'getOrInsert',
            'transfer',
          ].map((property) => ({ property })),
          { object: 'RegExp', property: 'escape' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'Array', property: 'fromAsync' },
          { object: 'Iterator' },
          ...[
            'Segmenter',
            'ListFormat',
            'PluralRules',
            'RelativeTimeFormat',
            'DisplayNames',
            'Locale',
            'DurationFormat',
            'supportedValuesOf',
          ].map((property) => ({ object: 'Intl', property })),
        ].map((entry) => ({ ...entry, message: HERMES_LACKS })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[property.name=/^(map|filter|flatMap|forEach|find|some|every|reduce|take|drop|toArray)$/] > CallExpression.object[callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.name!="Object"]',
          message: 'Hermes lacks iterator helpers. Spread the iterator into an array first.',
        },
        {
          selector:
            'JSXElement[openingElement.name.name!="Text"] > JSXExpressionContainer > Literal[value=" "]',
          message: 'React Native cannot render a string outside <Text>.',
        },
      ],
    },
  },
]);
