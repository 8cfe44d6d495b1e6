const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const typescript = require('typescript-eslint');

const SOURCE_FILES = ['index.tsx', '{app,components,hooks,lib,dev}/**/*.{ts,tsx}'];
const SHIPPED_PATHS = ['./index.tsx', './app', './components', './hooks', './lib'];
const USER_FACING_PROPS = ['label', 'title', 'subtitle', 'message', 'placeholder', 'aria-label'];

module.exports = defineConfig([
  globalIgnores(['dist', 'ios', 'android', '**/.expo', '**/expo-env.d.ts']),
  expoConfig,
  {
    rules: {
      'no-restricted-imports': [
        'error',
        { name: 'zod', message: "Import 'zod/v3'; the root adds about 0.5 MB of bytecode." },
        { name: 'date-fns', message: 'Import by subpath; the root adds every function.' },
        { name: '@expo/vector-icons', message: 'Import by subpath; the root adds every font.' },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling']],
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
        },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: './lib', from: ['./hooks', './components', './app'] },
            { target: './hooks', from: ['./components', './app'] },
            { target: './components', from: './app' },
            { target: './components/ui', from: ['./lib/welding', './lib/reports'] },
            { target: ['./app', './components', './hooks', './dev'], from: './lib/device' },
            { target: './lib/!(device)/**', from: './lib/device' },
            { target: SHIPPED_PATHS, from: ['./dev', './tests'] },
          ],
        },
      ],
    },
    settings: { 'import/internal-regex': '^@/', 'import/resolver': { typescript: true } },
  },
  {
    files: SOURCE_FILES,
    languageOptions: { parser: typescript.parser, parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['{app,components}/**/*.tsx'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': ['error', { mode: 'jsx-text-only' }],
      'no-restricted-syntax': [
        'error',
        {
          selector: `JSXAttribute[name.name=/^(${USER_FACING_PROPS.join('|')})$/] > Literal`,
          message: 'User-facing text must come from the translation catalogue.',
        },
      ],
    },
  },
  {
    // `require` defers the evaluation of a catalogue until its language is selected.
    files: ['lib/i18n/load-catalogue.ts', 'tests/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
