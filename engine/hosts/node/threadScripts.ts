import path from 'node:path';
import type { ModuleName } from '@/domain/operations';

export type ThreadRole = 'operations' | 'tasks';

export interface NodeThreadData {
  role: ThreadRole;
  moduleName: ModuleName;
  /** The directory of the build, which holds the threads' scripts and `resources/`. */
  buildDirectory: string;
}

/**
 * These modules have one script for each role, whose value is a ThreadFunction. V8 inlines the constants and functions
 * of a function scope; in a bundled ES module it loads and checks them at each use.
 */
export const SINGLE_SCRIPT_MODULES: ModuleName[] = ['compress', 'pages', 'scan'];
export const SCRIPT_WORKER_FILE_NAME = 'scriptWorker.cjs';

/** `bundleUrl` replaces `import.meta.url`, which Emscripten's loaders read. */
export type ThreadFunction = (require: NodeJS.Require, bundleUrl: string) => void;

/** Returns a path relative to the build directory. */
export function getThreadEntryPath(moduleName: ModuleName): string {
  return SINGLE_SCRIPT_MODULES.includes(moduleName) ? SCRIPT_WORKER_FILE_NAME : 'worker.mjs';
}

/** Returns the paths of a single script and of its V8 code cache. */
export function getThreadScriptPaths({ role, moduleName, buildDirectory }: NodeThreadData): {
  script: string;
  codeCache: string;
} {
  const stem = path.join(buildDirectory, 'threads', `${moduleName}.${role}`);
  return { script: `${stem}.js`, codeCache: `${stem}.cache` };
}
