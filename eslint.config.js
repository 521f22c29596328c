import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', '**/testing.tsx', '**/faults/**'];
const forbid = (...patterns) => ({
  'no-restricted-imports': ['error', { patterns: patterns.map(([regex, message]) => ({ regex, message })) }],
});
const OTHER_APPS = ['^@campus/(server|mobile|console)|/apps/', 'Apps import packages, never each other.'];
const THROUGH_INDEX = 'A feature reaches another only through its index.';
const NOT_ON_PHONES =
  'window document navigator location localStorage sessionStorage indexedDB crypto BroadcastChannel Worker Buffer';

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.cache/',
    '**/.expo/',
    '**/.data/',
    'test-results/',
    'apps/mobile/{ios,android}/',
  ]),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{apps,packages}/*/src/**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/await-thenable': 'error',
    },
  },
  { files: ['apps/{mobile,console}/src/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['apps/mobile/*.js'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
    languageOptions: { globals: globals.jest },
  },
  {
    files: ['packages/*/src/**/*.ts'],
    ignores: TESTS,
    rules: {
      ...forbid(OTHER_APPS, ['^(node:|react|expo)', 'Packages use no React, Expo or Node API.']),
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Clocks are passed in.' },
      ],
    },
  },
  {
    files: ['{apps/mobile,packages/*}/src/**/*.{ts,tsx}'],
    ignores: [...TESTS, '**/*.web.{ts,tsx}'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...NOT_ON_PHONES.split(' ').map((name) => ({ name, message: 'Phones lack it: use a .web sibling.' })),
      ],
      'no-restricted-syntax': [
        'error',
        ...[
          'MemberExpression[object.name=Intl][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]',
          'MemberExpression[property.name=/^(toSorted|fromAsync|formatRange|formatToParts)$/]',
          'Literal[regex.flags=/v/]',
        ].map((selector) => ({ selector, message: 'Hermes cannot be relied on for this on every phone.' })),
      ],
    },
  },
  { files: ['apps/*/src/**/*.{ts,tsx}'], ignores: TESTS, rules: forbid(OTHER_APPS) },
  {
    files: ['apps/server/src/features/*/*.ts'],
    ignores: TESTS,
    rules: forbid(OTHER_APPS, ['^\\.\\./[\\w-]+/(?!index\\.ts$)', THROUGH_INDEX]),
  },
  {
    files: ['apps/{mobile,console}/src/features/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: forbid(OTHER_APPS, ['^@/features/[\\w-]+/', THROUGH_INDEX]),
  },
);
