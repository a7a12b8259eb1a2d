import type { ModuleName } from '@/domain/operations';

export type ThreadRole = 'operations' | 'tasks';

/**
 * These modules have one CommonJS script for each role. The top level of such a script is a function scope, whose
 * constants and functions V8 inlines; in a bundled ES module it loads and checks them at each use.
 */
export const SINGLE_SCRIPT_MODULES: ModuleName[] = ['compress', 'pages', 'scan'];

/** Returns a path relative to the build directory. */
export function getThreadScriptPath(moduleName: ModuleName, role: ThreadRole): string {
  return SINGLE_SCRIPT_MODULES.includes(moduleName) ? `threads/${moduleName}.${role}.cjs` : 'worker.mjs';
}
