import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/test/**', 'e2e/**'];

/** Keeps the files of one layer from importing what stands above it. */
function layer(files, forbidden, message) {
  return {
    files,
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: forbidden, message }] },
      ],
    },
  };
}

const CLIENT_ORDER = 'Imports run app > components, hooks > services > core.';
const SERVER_ORDER = 'Imports run routes > services > models > core.';

// These pass in Jest and in a browser, and then crash on a phone.
const MISSING_FROM_HERMES = [
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'crypto', property: 'randomUUID' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { property: 'toSorted' },
  { property: 'maxGraphemes' },
];

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    'test-results',
    'client/ios',
    'client/android',
  ]),
  js.configs.recommended,
  typescript.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
      // RTK Query spells "no argument" as void.
      '@typescript-eslint/no-invalid-void-type': 'off',
    },
  },
  {
    files: ['client/**'],
    extends: [reactHooks.configs.flat.recommended],
    // Metro and Jest load assets, mocks and their own settings through require.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['client/test/**', 'e2e/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.browser } },
  },
  {
    files: ['core/**', 'client/**'],
    ignores: TESTS,
    rules: { 'no-restricted-properties': ['error', ...MISSING_FROM_HERMES] },
  },
  {
    files: ['core/src/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'CallExpression[callee.object.name="Date"][callee.property.name="now"], NewExpression[callee.name="Date"][arguments.length=0]',
          message: 'Time is passed into a rule, never read inside it.',
        },
      ],
    },
  },
  layer(
    ['core/**'],
    '^(node:|react|expo|@venue-booking/)',
    'The rules do no I/O and know neither side.',
  ),
  layer(
    ['client/components/**', 'client/hooks/**'],
    '^(@|\\.\\.)/app/',
    CLIENT_ORDER,
  ),
  layer(
    ['client/services/**', 'client/locales/**'],
    '^(@|\\.\\.)/(app|components|hooks)/',
    CLIENT_ORDER,
  ),
  layer(['server/routes/**'], '\\.\\./(models|stand-in)/', SERVER_ORDER),
  layer(
    ['server/services/**', 'server/live/**'],
    '^express$|\\.\\./(routes|stand-in)/',
    SERVER_ORDER,
  ),
  layer(
    ['server/models/**'],
    '^express$|\\.\\./(routes|services|live|stand-in)/',
    SERVER_ORDER,
  ),
);
