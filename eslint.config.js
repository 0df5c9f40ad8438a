import js from '@eslint/js';
import {defineConfig, globalIgnores} from 'eslint/config';
import {createTypeScriptImportResolver} from 'eslint-import-resolver-typescript';
import importX from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import ts from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', 'src/frontend/testing/**', 'e2e/**'];

/** Top to bottom. A layer imports only what lies below it. */
const FRONTEND_LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'contexts',
  'lib',
].map(layer => `src/frontend/${layer}`);

const ZONES = [
  {target: 'src/domain', from: ['src/backend', 'src/frontend']},
  {target: 'src/backend', from: 'src/frontend'},
  {target: 'src/frontend', from: 'src/backend'},
  {
    target: 'src',
    from: ['test', 'bench', 'e2e', 'scripts', 'src/frontend/testing'],
  },
  ...FRONTEND_LAYERS.slice(1).map((target, index) => ({
    target,
    from: FRONTEND_LAYERS.slice(0, index + 1),
  })),
];

const MISSING_IN_HERMES = [
  {property: 'toSorted'},
  {object: 'Object', property: 'groupBy'},
  {object: 'Map', property: 'groupBy'},
  {object: 'Intl', property: 'RelativeTimeFormat'},
  {object: 'Intl', property: 'ListFormat'},
  {object: 'Intl', property: 'Segmenter'},
].map(rule => ({...rule, message: 'Hermes lacks this.'}));

export default defineConfig(
  globalIgnores([
    'dist',
    'out',
    'test-results',
    'src/frontend/{android,ios,public,.expo}',
  ]),
  js.configs.recommended,
  ts.configs.recommended,
  {
    plugins: {'import-x': importX},
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': {'@typescript-eslint/parser': ['.ts', '.tsx']},
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: 'error',
      // The type checker knows the globals of each platform.
      'no-undef': 'off',
      '@typescript-eslint/no-unused-vars': [
        'error',
        {ignoreRestSiblings: true},
      ],
      'import-x/no-cycle': ['error', {ignoreExternal: true}],
      'import-x/order': [
        'error',
        {
          groups: [
            ['builtin', 'external'],
            ['parent', 'sibling', 'index'],
          ],
          'newlines-between': 'always',
          alphabetize: {order: 'asc', caseInsensitive: true},
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'import-x/no-restricted-paths': ['error', {zones: ZONES}],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: ['src/{domain,frontend}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'import-x/no-nodejs-modules': 'error',
      'no-restricted-properties': [
        'error',
        ...MISSING_IN_HERMES,
        {property: 'localeCompare', message: 'Very slow in Hermes.'},
      ],
    },
  },
  {
    files: ['src/{domain,backend}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {patterns: ['react', 'react-*', 'expo', 'expo-*']},
      ],
    },
  },
  {
    files: ['src/frontend/**/*.{ts,tsx}'],
    ...reactHooks.configs.flat.recommended,
  },
  {
    files: ['src/frontend/**/*.tsx'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}|rgba?\\(.*)$/i]',
          message: 'Take colours from lib/theme.ts.',
        },
      ],
    },
  },
  {
    files: [...TESTS, 'src/frontend/*.config.js'],
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
);
