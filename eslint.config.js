import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

/** Files under `target` may not import from any of `from`. */
const forbid = (target, from, except) => ({ target, from, except });
const utils = (...folders) => folders.map((folder) => `src/utils/${folder}`);

/** On a wide window, Chats shows the open chat beside its list. */
const SHOWS = { Chats: ['./Chat'] };

const IMPORT_RULES = [
  forbid('src', 'server'),
  forbid('server', 'src', ['./utils/rules']),
  forbid('src/utils/rules', 'src', ['./utils/rules']),
  forbid('src/utils', ['src/pages', 'src/components', 'src/App.js']),
  forbid('src/components', [
    'src/pages',
    'src/App.js',
    ...utils('store.js', 'state', 'api', 'chat'),
  ]),
  forbid('src/App.js', 'src/pages', ['./Navigator.js']),
  // chat → api → state → device
  forbid(utils('api'), utils('chat', 'forms')),
  forbid(utils('state'), utils('chat', 'api', 'forms')),
  forbid(utils('device', 'theme', 'format'), utils('chat', 'api', 'state', 'forms')),
  // Only Navigator.js imports pages, so each folder keeps to itself.
  ...readdirSync(new URL('src/pages', import.meta.url))
    .filter((name) => !name.endsWith('.js'))
    .map((page) => forbid(`src/pages/${page}`, 'src/pages', [`./${page}`, ...(SHOWS[page] ?? [])])),
];

export default defineConfig([
  globalIgnores(['dist', 'android', 'ios', '.expo', '.cache']),
  js.configs.recommended,
  expo,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: IMPORT_RULES },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', 'external', 'parent', 'sibling'],
        },
      ],
      'no-unused-vars': ['error', { argsIgnorePattern: '^_' }],
      'prefer-const': ['error', { destructuring: 'all' }],
    },
  },
  {
    files: ['src/components/**'],
    rules: { 'no-restricted-imports': ['error', 'react-redux', '@reduxjs/toolkit'] },
  },
  {
    files: ['{server,scripts,tests,bench}/**', '*.config.*'],
    languageOptions: { globals: globals.node },
  },
  { files: ['tests/phone/**'], languageOptions: { globals: globals.jest } },
]);
