const expoConfig = require('eslint-config-expo/flat');
const unusedImports = require('eslint-plugin-unused-imports');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.{test,bench}.{ts,tsx}', 'test/**', 'e2e/**'];
const PRODUCTION_FILES = ['index.ts', 'src/**/*.{ts,tsx}'];

/** Highest first. A directory of src/ may import from its own layer and from the layers below it. */
const LAYERS = [['app'], ['components', 'hooks', 'providers'], ['stores', 'services'], ['domain', 'utils']];

const toSourcePaths = (directories) => directories.map((directory) => `./src/${directory}`);

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: toSourcePaths(directories),
  from: toSourcePaths(LAYERS.slice(0, index + 1).flat()),
  message: 'Imports point from app to components and hooks, to stores and services, to domain and utils.',
}));

function createToolingZone(directories) {
  return {
    target: ['./index.ts', './src'],
    from: directories,
    message: 'The app must build without its development tooling.',
  };
}

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '.cache/',
    'android/',
    'ios/',
    'server/',
    'playwright-report/',
    'test-results/',
    'src/types/api.ts',
  ]),
  expoConfig,
  {
    plugins: { 'unused-imports': unusedImports },
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: { 'unused-imports/no-unused-imports': 'error' },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: TEST_FILES,
    // fast-check's documented style is `fc.assert(fc.property(...))`.
    rules: { 'import/no-named-as-default-member': 'off' },
  },
  {
    files: PRODUCTION_FILES,
    rules: {
      'no-console': 'error',
      // The React Compiler silently skips a component with syntax that it does not support.
      'react-hooks/todo': 'error',
      'react-hooks/unsupported-syntax': 'error',
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes has no toSorted. Use [...items].sort().' },
      ],
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, createToolingZone(['./dev', './e2e', './test'])] },
      ],
    },
  },
  {
    files: ['src/**/*.test.{ts,tsx}'],
    rules: { 'import/no-restricted-paths': ['error', { zones: [createToolingZone(['./dev', './e2e'])] }] },
  },
  {
    files: ['src/{domain,utils}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo)($|[-/])',
              message: 'domain and utils are pure: no React or Expo imports.',
            },
          ],
        },
      ],
    },
  },
]);
