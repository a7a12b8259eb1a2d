// Writes the self-contained command line to dist/cli, with the desktop window that `expo export` has built.
import { cpSync, rmSync } from 'node:fs';
import path from 'node:path';
import { buildSync } from 'esbuild';
import { CLI_DIRECTORY, ENGINE_PAGE_DIRECTORY, PROJECT_DIRECTORY } from './paths';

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

// The commands and the desktop window read the same compressed fonts and WebAssembly.
const resourceDirectory = path.join(CLI_DIRECTORY, 'resources');
cpSync(path.join(PROJECT_DIRECTORY, 'platform/desktop/dist'), resourceDirectory, { recursive: true });
cpSync(ENGINE_PAGE_DIRECTORY, path.join(resourceDirectory, 'engine'), {
  recursive: true,
  filter: (source) => !source.endsWith('.ts'),
});
