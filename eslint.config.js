const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = [
  '**/*.test.{ts,tsx}',
  'e2e/**',
  'content/tests/**',
  'dev/testing/**',
  'functions/tests/**',
];

const FRAMEWORK_IMPORTS = {
  regex: '^(react|expo|@expo|@react-|@tamagui|@tanstack|zustand|@?firebase)',
  message: 'This module runs in plain Node, so it imports no React, Expo or Firebase.',
};
const DEV_IMPORTS = { regex: '(^|/)dev/', message: 'Shipped code never imports dev/.' };
const ENTRY_ONLY_IMPORTS = {
  regex: '^(@/|(\\.\\./)+)(services/native|widgets)(/|$)',
  message: 'Only an entry point imports services/native and widgets.',
};

/** Imports point one way: screens, then components and hooks, then store and repository, then services, then lib. */
function restrictImports(files, layers, ...patterns) {
  const layerImports = {
    regex: `^(@/|(\\.\\./)+)(${layers.join('|')})(/|$)`,
    message: 'This import points to a higher layer.',
  };
  const allPatterns = [DEV_IMPORTS, ...(layers.length > 0 ? [layerImports] : []), ...patterns];
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: allPatterns }] },
  };
}

const UI_LAYERS = ['screens', 'navigation', 'components', 'hooks', 'providers'];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.cache', 'android', 'ios', 'test-results']),
  expoConfig,
  {
    linterOptions: { noInlineConfig: true },
    languageOptions: { globals: globals.node },
    settings: { 'import/ignore': ['node_modules'] },
    rules: { 'no-nested-ternary': 'error', 'no-empty': 'error', 'prefer-const': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/ban-ts-comment': ['error', { 'ts-expect-error': true }],
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  restrictImports(['index.ts', 'src/**', 'functions/src/**', 'content/**', 'scripts/**'], []),
  restrictImports(['src/App.tsx', 'src/{screens,navigation}/**'], [], ENTRY_ONLY_IMPORTS),
  restrictImports(['src/{components,hooks,providers}/**'], ['screens', 'navigation'], ENTRY_ONLY_IMPORTS),
  restrictImports(['src/store/**'], [...UI_LAYERS, 'repository'], ENTRY_ONLY_IMPORTS),
  restrictImports(['src/repository/**'], [...UI_LAYERS, 'store'], ENTRY_ONLY_IMPORTS, FRAMEWORK_IMPORTS),
  restrictImports(['src/repository/firestore/**'], [...UI_LAYERS, 'store'], ENTRY_ONLY_IMPORTS),
  restrictImports(['src/services/**'], [...UI_LAYERS, 'store', 'repository']),
  restrictImports(['src/lib/**'], [...UI_LAYERS, 'store', 'repository', 'services'], FRAMEWORK_IMPORTS),
]);
