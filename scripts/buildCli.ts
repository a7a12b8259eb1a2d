// Writes the self-contained command line to dist/cli, with the desktop window that `expo export` has built.
import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { Script } from 'node:vm';
import { buildSync, type BuildOptions } from 'esbuild';
import type { ModuleName } from '@/domain/operations';
import {
  SCRIPT_WORKER_FILE_NAME,
  SINGLE_SCRIPT_MODULES,
  getThreadScriptPaths,
  type ThreadRole,
} from '@/engine/hosts/node/threadScripts';
import { ENGINE_MODULES } from '@/engine/modules';
import { CLI_DIRECTORY, ENGINE_PAGE_DIRECTORY, PROJECT_DIRECTORY } from './paths';
import { recordCodeCaches } from './recordCodeCaches';

/** CommonJS dependencies call `require` for Node's built-in modules, and an ES module has none of its own. */
const REQUIRE_BANNER =
  "import { createRequire as createBundleRequire } from 'node:module'; const require = createBundleRequire(import.meta.url);";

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
  const { script: outfile, codeCache } = getThreadScriptPaths({ moduleName, role, buildDirectory: CLI_DIRECTORY });
  buildSync({
    ...COMMON_OPTIONS,
    stdin: { contents, resolveDir: path.join(PROJECT_DIRECTORY, 'engine') },
    outfile,
    format: 'cjs',
    banner: { js: "(function (require, bundleUrl) { 'use strict';" },
    footer: { js: '})' },
    define: { 'import.meta.url': 'bundleUrl' },
    supported: { 'dynamic-import': false },
  });
  writeFileSync(codeCache, new Script(readFileSync(outfile, 'utf8')).createCachedData());
}

function buildCommands(): void {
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
}

function buildScriptWorker(entryPoint: string): void {
  const outfile = path.join(CLI_DIRECTORY, SCRIPT_WORKER_FILE_NAME);
  buildSync({ ...COMMON_OPTIONS, entryPoints: [entryPoint], outfile, format: 'cjs' });
}

/** The commands and the desktop window read the same compressed fonts and WebAssembly. */
function copyResources(): void {
  const resourceDirectory = path.join(CLI_DIRECTORY, 'resources');
  cpSync(path.join(PROJECT_DIRECTORY, 'platform/desktop/dist'), resourceDirectory, { recursive: true });
  cpSync(ENGINE_PAGE_DIRECTORY, path.join(resourceDirectory, 'engine'), {
    recursive: true,
    filter: (source) => !source.endsWith('.ts'),
  });
}

async function buildCli(): Promise<void> {
  rmSync(CLI_DIRECTORY, { recursive: true, force: true });
  buildCommands();
  for (const moduleName of SINGLE_SCRIPT_MODULES) {
    buildThreadScript(moduleName, 'operations');
    if (ENGINE_MODULES[moduleName].importTasks) buildThreadScript(moduleName, 'tasks');
  }
  copyResources();
  buildScriptWorker('scripts/codeCacheWorker.ts');
  await recordCodeCaches();
  buildScriptWorker('engine/hosts/node/scriptWorker.ts');
}

void buildCli();
