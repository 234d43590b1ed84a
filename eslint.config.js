const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const { defineConfig } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

const createHermesBan = (restriction) => ({ ...restriction, message: 'Hermes does not implement this.' });

/** Starts with a capitalized word, or has two words. */
const PROSE_PATTERN = String.raw`/^\W*[A-Z][a-z]+\b|[a-z] [a-z]{2}|^ [a-z]{2}/`;
const NOT_USER_TEXT = [
  'CallExpression[callee.name="t"] > Literal',
  'Property[key.name=/^(defaultValue|context)/] > Literal',
  'NewExpression[callee.name=/Error$/] *',
  'CallExpression[callee.name=/^(recordError|type)$/] *',
  'TSLiteralType *',
  'MemberExpression[computed=true] > TemplateLiteral > *',
  // Actual stores these names of intervals and of report settings.
  'Literal[value=/^(Daily|Weekly|Monthly|Quarterly|Yearly)$/]',
  'Literal[value=/^(Bar|Line)$/]',
  'BinaryExpression > Literal[value=/^(Interval|Payee|Tag|Budgeted|Payment)$/]',
].join();

module.exports = defineConfig([
  { ignores: ['**/.expo/', '.cache/', '.dev-data/', 'android/', 'ios/', 'dist/', 'test-results/'] },
  expoConfig,
  {
    languageOptions: { globals: { __dirname: 'readonly' } },
    rules: {
      // tsc and dependency-cruiser check imports, and do so much faster.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      // React Compiler skips a component or hook for these reasons too, and the build does not report it.
      'react-hooks/capitalized-calls': 'error',
      'react-hooks/hooks': 'error',
      'react-hooks/invariant': 'error',
      'react-hooks/rule-suppression': 'error',
      'react-hooks/syntax': 'error',
      'react-hooks/todo': 'error',
      'no-restricted-globals': [
        'error',
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({ name, message: 'Use sendServerRequest.' })),
        ...[
          'Buffer',
          'CompressionStream',
          'DecompressionStream',
          'SharedArrayBuffer',
          'Temporal',
          'WebAssembly',
          'crypto',
          'document',
          'indexedDB',
          'localStorage',
          'location',
          'navigator',
          'window',
        ].map((name) => createHermesBan({ name })),
      ],
      'no-restricted-properties': [
        'error',
        ...['formatRange', 'formatToParts', 'toBase64', 'toHex', 'toSorted'].map((property) =>
          createHermesBan({ property }),
        ),
        createHermesBan({ object: 'Array', property: 'fromAsync' }),
        ...['fromBase64', 'fromHex'].map((property) => createHermesBan({ object: 'Uint8Array', property })),
        ...[
          'DisplayNames',
          'DurationFormat',
          'ListFormat',
          'Locale',
          'PluralRules',
          'RelativeTimeFormat',
          'Segmenter',
          'supportedValuesOf',
        ].map((property) => createHermesBan({ object: 'Intl', property })),
        ...['getExpoPushTokenAsync', 'getDevicePushTokenAsync'].map((property) => ({
          property,
          message: 'A push token contacts a third party.',
        })),
      ],
    },
  },
  {
    files: ['src/{app,components,features,hooks,ui}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        ...[
          'JSXText[value=/[A-Za-z]/]',
          `Literal[value=${PROSE_PATTERN}]`,
          `TemplateElement[value.raw=${PROSE_PATTERN}]`,
        ].map((selector) => ({
          selector: `${selector}:not(${NOT_USER_TEXT})`,
          message: 'Pass text that users see through t().',
        })),
        {
          selector: 'CallExpression[callee.name="t"][arguments.0.type!="Literal"]',
          message: 'The key of t() must be a string literal, so that it can be extracted.',
        },
      ],
    },
  },
  { files: ['src/platform/network/fetch-http-client.ts'], rules: { 'no-restricted-globals': 'off' } },
  // Handlebars is loaded only when a rule has a template.
  {
    files: ['src/core/domain/rules/interpreters/compile-template.ts', 'dev/**', ...TEST_FILES],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  // Playwright requires the first parameter of a fixture to be an object pattern.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  {
    files: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ExpressionStatement > CallExpression[callee.object.name="fc"][callee.property.name="assert"]',
          message: 'Await fc.assert, or a failure is not reported by its test.',
        },
      ],
    },
  },
  { files: ['**/*.test.{ts,tsx}'], ...jestPlugin.configs['flat/recommended'] },
]);
