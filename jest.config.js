const { packages } = require('./package-lock.json');

/** Jest loads only CommonJS, so packages of ES modules are transformed. */
const esModuleDirectories = Object.keys(packages)
  .filter((directory) => directory && !packages[directory].dev && !packages[directory].optional)
  .filter((directory) => require(`./${directory}/package.json`).type === 'module')
  .map((directory) => directory.replace('node_modules/', ''));

const commonOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
};

const nodeOptions = {
  ...commonOptions,
  testEnvironment: 'node',
  transform: { '\\.(ts|js|mjs)$': '<rootDir>/testing/esbuildTransformer.js' },
  transformIgnorePatterns: [`<rootDir>/node_modules/(?!(${esModuleDirectories.join('|')})/|.*\\.mjs$)`],
  // A global lookup in Jest's sandbox is slow enough to dominate pixel loops.
  sandboxInjectedGlobals: ['Math'],
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...nodeOptions,
      displayName: 'node',
      testMatch: ['**/*.test.ts', '!**/*.interop.test.ts', '!**/platform/phone/**'],
    },
    { ...nodeOptions, displayName: 'interop', testMatch: ['**/*.interop.test.ts'] },
  ],
};
