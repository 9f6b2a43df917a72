import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';
import { readdirSync } from 'node:fs';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**'];

const FEATURES = readdirSync(new URL('frontend/src/features', import.meta.url));

/** Imports point one way; each rule names what a layer may not reach. Of two rules, the later stands. */
const forbidImports = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const BACKEND = {
  group: ['**/backend/**', '@bookkeeping/backend'],
  message: 'Share through core.',
};

export default defineConfig([
  globalIgnores(['**/{dist,.expo,fixtures}/', 'frontend/{ios,android}/', '{data,test-results}/']),
  expo,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      // tsc checks these, and far faster.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '{@bookkeeping,@}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          distinctGroup: false,
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'max-lines': ['error', { max: 300, skipBlankLines: true, skipComments: true }],
    },
  },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  { files: ['**/*.{js,mjs,cjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['frontend/**/*.test.*', 'frontend/tests/**'],
    languageOptions: { globals: globals.jest },
  },
  {
    files: ['{backend,bench,e2e,scripts}/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'expo/no-dynamic-env-var': 'off' },
  },
  {
    files: ['{core,frontend}/src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': [
        'error',
        {
          property: 'localeCompare',
          message: 'Hermes makes a collator for each call: use `ascending` or `alphabetically`.',
        },
      ],
    },
  },
  {
    files: ['frontend/src/**'],
    rules: {
      'react/forbid-elements': [
        'error',
        {
          forbid: [
            { element: 'Image', message: 'use <Picture>, which leaves no copy on the disk' },
          ],
        },
      ],
    },
  },

  forbidImports(['core/src/**'], {
    group: ['node:*', 'react', 'react-*', 'expo*', '@bookkeeping/*'],
    message: 'core is pure: no React, Node or I/O.',
  }),
  {
    files: ['core/src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'core has no clock: take the day or the time as an argument.',
        },
      ],
    },
  },
  forbidImports(['backend/src/**'], {
    group: ['**/frontend/**', '@bookkeeping/frontend'],
    message: 'Share through core.',
  }),
  forbidImports(['frontend/src/**'], BACKEND),
  forbidImports(['frontend/src/features/**'], BACKEND, {
    regex: `^(@/features/|(\\.\\./)+(features/)?)(${FEATURES.join('|')})/`,
    message: 'A feature uses another only through its index.ts.',
  }),
  forbidImports(
    ['frontend/src/{api,components,config,hooks,providers,services,theme}/**'],
    BACKEND,
    {
      group: ['@/features/**', '**/features/**'],
      message: 'Features use the shared layers, never the other way round.',
    },
  ),
  forbidImports(['frontend/app/**'], {
    group: ['@bookkeeping/*', '@/api/**', '@/services/**'],
    message: 'A route only joins features.',
  }),
]);
