const { existsSync, readdirSync } = require('node:fs');
const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const TOOLING = ['dev', 'e2e', 'bench', 'scripts', 'testing'];

/** Top to bottom: a directory imports only from the layers after its own. */
const LAYERS = [
  TOOLING,
  ['platform', 'cli'],
  ['app'],
  ['features'],
  ['components', 'hooks'],
  ['services'],
  ['engine'],
  ['domain', 'constants', 'locales'],
];

const PARENT_IMPORT = { regex: '^\\.\\./', message: 'Import from another directory through the @/ alias.' };
const ICON_INDEX_IMPORT = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/NAME: the package index adds every icon to the bundle.',
};
const ENGINE_IMPORT = { regex: '^@/engine/', message: 'The app reaches the engine only through the transport.' };
const HOST_IMPORT = {
  regex: '^(node:|react|expo|@react-|@/constants|@/locales)',
  message: 'This directory runs in every host: no React, Expo or Node import.',
};

function getUpperLayerPattern(directory) {
  const layerIndex = LAYERS.findIndex((layer) => layer.includes(directory));
  const upperDirectories = LAYERS.slice(0, layerIndex).flat();
  return { regex: `^@/(${upperDirectories.join('|')})/`, message: `${directory}/ imports only from lower layers.` };
}

function restrictImports(directory, ...patterns) {
  const upperLayerPattern = getUpperLayerPattern(directory.split('/')[0]);
  return {
    files: [`${directory}/**/*.{ts,tsx}`],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [PARENT_IMPORT, ICON_INDEX_IMPORT, upperLayerPattern, ...patterns] },
      ],
    },
  };
}

function restrictFeatureImports(feature) {
  const otherFeatureImport = { regex: `^@/features/(?!${feature}/)`, message: 'Features do not import each other.' };
  return restrictImports(`features/${feature}`, ENGINE_IMPORT, otherFeatureImport);
}

module.exports = defineConfig([
  { ignores: ['**/dist', 'generated', 'ios', 'android', '**/.expo', '.cache', 'test-results', 'playwright-report'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
      'prefer-const': 'error',
      // The compiler makes these checks; the rules would parse every imported package again.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}', 'e2e/**', 'testing/**'],
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['engine/**/*.ts', 'domain/**/*.ts'],
    ignores: ['engine/hosts/**', '**/*.test.ts'],
    rules: { 'no-restricted-globals': ['error', 'window', 'document', 'navigator', 'process', 'Buffer', 'fetch'] },
  },
  ...['platform', 'cli', 'constants', 'locales'].map((directory) => restrictImports(directory)),
  ...['app', 'components', 'hooks', 'services'].map((directory) => restrictImports(directory, ENGINE_IMPORT)),
  ...(existsSync('features') ? readdirSync('features') : []).map(restrictFeatureImports),
  restrictImports('domain', HOST_IMPORT),
  restrictImports('engine', HOST_IMPORT),
  restrictImports('engine/hosts'),
]);
