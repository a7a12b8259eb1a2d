const { packages } = require('./package-lock.json');

/** Jest loads only CommonJS, so packages of ES modules are transformed. */
const esModuleDirectories = Object.keys(packages)
  .filter((directory) => directory && !packages[directory].dev && !packages[directory].optional)
  .filter((directory) => require(`./${directory}/package.json`).type === 'module')
  .map((directory) => directory.replace('node_modules/', ''));

const ENGINE_FILE_PATTERN = `(?<!/services|/generated)/(engine|node_modules/(${esModuleDirectories.join('|')}))/.*\\.(ts|js|mjs)$`;
const ESBUILD_TRANSFORMER = '<rootDir>/testing/esbuildTransformer.js';

const commonOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
};

const nodeOptions = {
  ...commonOptions,
  testEnvironment: 'node',
  transform: { '\\.(ts|js|mjs)$': ESBUILD_TRANSFORMER },
  transformIgnorePatterns: [`<rootDir>/node_modules/(?!(${esModuleDirectories.join('|')})/|.*\\.mjs$)`],
  // A global lookup in Jest's sandbox is slow enough to dominate pixel loops.
  sandboxInjectedGlobals: ['Math'],
};

const TRANSFORMED_PHONE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'standard-navigation',
  ...esModuleDirectories,
];

function createPhoneProject(platform) {
  const caller = { name: 'metro', bundler: 'metro', platform };
  const babelTransform = ['babel-jest', { presets: ['babel-preset-expo'], caller }];
  return {
    ...commonOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx', '**/platform/phone/**/*.test.ts', '!**/*.interop.test.ts'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup.js', '<rootDir>/testing/phoneSetup.tsx'],
    transform: {
      // The engine never runs on Hermes, so screen tests compile it as the Node tests do.
      [ENGINE_FILE_PATTERN]: ESBUILD_TRANSFORMER,
      '\\.[jt]sx?$': babelTransform,
      '\\.mjs$': babelTransform,
      '\\.bin$': 'jest-expo/src/preset/assetFileTransformer.js',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PHONE_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...nodeOptions,
      displayName: 'node',
      testMatch: ['**/*.test.ts', '!**/*.interop.test.ts', '!**/platform/phone/**'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
    { ...nodeOptions, displayName: 'interop', testMatch: ['**/*.interop.test.ts'] },
  ],
};
