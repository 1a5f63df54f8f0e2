import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import importPlugin from 'eslint-plugin-import-x';
import jest from 'eslint-plugin-jest';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

import { layerZones } from './scripts/lint/layerZones.mjs';

const TEST_FILES = ['test/**', '**/__tests__/**'];
const LETTER = '/[A-Za-z\\u0900-\\u097F]/';
const TEXT_PROPS = '/^(label|title|subtitle|message|placeholder|accessibilityLabel)$/';

const designRules = [
  {
    selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
    message: 'Use a colour token from @/theme.',
  },
  {
    selector: 'Property[key.name=/^font(Family|Weight)$/] > Literal',
    message: 'Use a typography token from @/theme.',
  },
  {
    selector: `JSXText[value=${LETTER}], JSXAttribute[name.name=${TEXT_PROPS}] > Literal[value=${LETTER}]`,
    message: 'Move UI text to the catalogues in src/i18n.',
  },
];

export default typescript.config(
  { ignores: ['android', 'ios', 'build', 'coverage', 'vendor'] },
  js.configs.recommended,
  typescript.configs.strict,
  {
    plugins: { 'import-x': importPlugin, react, 'react-hooks': reactHooks },
    settings: {
      react: { version: 'detect' },
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/internal-regex': '^@(contracts|dev|functions|test)?/',
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createTypeScriptImportResolver({ project: 'tsconfig.json' })],
    },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_' }],
      'import-x/no-duplicates': 'error',
      'import-x/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'react/jsx-key': 'error',
      'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    // A scenario's callback takes its types from the Scenario interface.
    ignores: [...TEST_FILES, 'scripts/screenshots/scenarios/**'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: [
      'index.js',
      '{src,contracts,document-worker,functions,portal-scripts,share-viewer}/**/*.{ts,tsx}',
    ],
    ignores: TEST_FILES,
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones: layerZones }],
      'no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import lucide-react-native/icons/<name>.',
        },
        { name: 'date-fns', message: 'Import date-fns/<name>: the index evaluates 250 modules.' },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'src/theme/**', 'src/i18n/**'],
    rules: { 'no-restricted-syntax': ['error', ...designRules] },
  },
  {
    files: ['**/*.{js,mjs,cjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: TEST_FILES,
    extends: [jest.configs['flat/recommended']],
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect', 'expect*', 'fc.assert'] }],
    },
  },
);
