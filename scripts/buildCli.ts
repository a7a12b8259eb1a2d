// Writes the self-contained command line to dist/cli, with the desktop window that `expo export` has built.
import { cpSync, rmSync } from 'node:fs';
import path from 'node:path';
import { buildSync, type BuildOptions } from 'esbuild';
import type { ModuleName } from '@/domain/operations';
import { SINGLE_SCRIPT_MODULES, getThreadScriptPath, type ThreadRole } from '@/engine/hosts/node/threadScripts';
import { ENGINE_MODULES } from '@/engine/modules';
import { CLI_DIRECTORY, ENGINE_PAGE_DIRECTORY, PROJECT_DIRECTORY } from './paths';

/** CommonJS dependencies call `require` for Node's built-in modules, and an ES module has none of its own. */
const REQUIRE_BANNER =
  "import { createRequire as createBundleRequire } from 'node:module'; const require = createBundleRequire(import.meta.url);";
/** Emscripten's loaders read `import.meta.url`, which a CommonJS script lacks. */
const SCRIPT_URL_BANNER = "'use strict'; const bundleUrl = require('node:url').pathToFileURL(__filename).href;";

const COMMON_OPTIONS: BuildOptions = {
  absWorkingDir: PROJECT_DIRECTORY,
  bundle: true,
  platform: 'node',
  target: 'node20',
  mainFields: ['module', 'main'],
  minifyWhitespace: true,
  minifySyntax: true,
  logLevel: 'warning',
};

function buildThreadScript(moduleName: ModuleName, role: ThreadRole): void {
  const [functionName, exportName] = role === 'tasks' ? ['serveTasks', 'tasks'] : ['serveOperations', 'handlers'];
  const contents = `
    import { ${functionName} } from './hosts/node/serveThread';
    import { ${exportName} } from './${moduleName}/${exportName}';
    ${functionName}(${exportName});`;
  buildSync({
    ...COMMON_OPTIONS,
    stdin: { contents, resolveDir: path.join(PROJECT_DIRECTORY, 'engine') },
    outfile: path.join(CLI_DIRECTORY, getThreadScriptPath(moduleName, role)),
    format: 'cjs',
    banner: { js: SCRIPT_URL_BANNER },
    define: { 'import.meta.url': 'bundleUrl' },
  });
}

rmSync(CLI_DIRECTORY, { recursive: true, force: true });
buildSync({
  ...COMMON_OPTIONS,
  entryPoints: { slimleaf: 'cli/main.ts', worker: 'engine/hosts/node/worker.ts' },
  outdir: CLI_DIRECTORY,
  outExtension: { '.js': '.mjs' },
  chunkNames: 'chunks/[name]-[hash]',
  banner: { js: REQUIRE_BANNER },
  splitting: true,
  format: 'esm',
  loader: { '.node': 'copy' },
});
for (const moduleName of SINGLE_SCRIPT_MODULES) {
  buildThreadScript(moduleName, 'operations');
  if (ENGINE_MODULES[moduleName].importTasks) buildThreadScript(moduleName, 'tasks');
}

// The commands and the desktop window read the same compressed fonts and WebAssembly.
const resourceDirectory = path.join(CLI_DIRECTORY, 'resources');
cpSync(path.join(PROJECT_DIRECTORY, 'platform/desktop/dist'), resourceDirectory, { recursive: true });
cpSync(ENGINE_PAGE_DIRECTORY, path.join(resourceDirectory, 'engine'), {
  recursive: true,
  filter: (source) => !source.endsWith('.ts'),
});
