// Writes the self-contained command line to dist/cli.
import { cpSync, rmSync } from 'node:fs';
import path from 'node:path';
import { buildSync } from 'esbuild';
import { ASSET_NAMES, CLI_DIRECTORY, PROJECT_DIRECTORY, getInstalledAssetPath } from './paths';

/** CommonJS dependencies call `require` for Node's built-in modules, and an ES module has none of its own. */
const REQUIRE_BANNER =
  "import { createRequire as createBundleRequire } from 'node:module'; const require = createBundleRequire(import.meta.url);";

rmSync(CLI_DIRECTORY, { recursive: true, force: true });
buildSync({
  absWorkingDir: PROJECT_DIRECTORY,
  entryPoints: { slimleaf: 'cli/main.ts', worker: 'engine/hosts/node/worker.ts' },
  outdir: CLI_DIRECTORY,
  outExtension: { '.js': '.mjs' },
  chunkNames: 'chunks/[name]-[hash]',
  banner: { js: REQUIRE_BANNER },
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  mainFields: ['module', 'main'],
  loader: { '.node': 'copy' },
  minifyWhitespace: true,
  minifySyntax: true,
  logLevel: 'warning',
});
ASSET_NAMES.forEach((name) => cpSync(getInstalledAssetPath(name), path.join(CLI_DIRECTORY, 'assets', name)));
