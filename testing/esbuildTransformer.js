// Jest transformer for the tests that run in Node: esbuild, as in the engine's and the CLI's builds.
const { pathToFileURL } = require('node:url');
const { transformSync } = require('esbuild');

module.exports = {
  process(source, filePath) {
    const { code, map } = transformSync(source, {
      sourcefile: filePath,
      loader: /\.tsx?$/.test(filePath) ? 'ts' : 'js',
      format: 'cjs',
      target: 'node20',
      sourcemap: true,
      supported: { 'dynamic-import': false },
      define: { 'import.meta.url': JSON.stringify(pathToFileURL(filePath)) },
      // A block scope lets an ES module declare names that the CommonJS wrapper also binds, such as __dirname.
      banner: '"use strict";{',
      footer: '}',
    });
    return { code, map };
  },
};
