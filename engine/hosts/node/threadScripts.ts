import type { ModuleName } from '@/domain/operations';

export type ThreadRole = 'operations' | 'tasks';

/**
 * These modules have one script for each role, whose value is a ThreadFunction. V8 inlines the constants and functions
 * of a function scope; in a bundled ES module it loads and checks them at each use.
 */
export const SINGLE_SCRIPT_MODULES: ModuleName[] = ['compress', 'pages', 'scan'];

/** `bundleUrl` replaces `import.meta.url`, which Emscripten's loaders read. */
export type ThreadFunction = (require: NodeJS.Require, bundleUrl: string) => void;

/** Returns a path relative to the build directory. */
export function getThreadEntryPath(moduleName: ModuleName): string {
  return SINGLE_SCRIPT_MODULES.includes(moduleName) ? 'scriptWorker.cjs' : 'worker.mjs';
}

/** Returns the paths, relative to the build directory, of a single script and of its V8 code cache. */
export function getThreadScriptPaths(moduleName: ModuleName, role: ThreadRole): { script: string; codeCache: string } {
  return { script: `threads/${moduleName}.${role}.js`, codeCache: `threads/${moduleName}.${role}.cache` };
}
