// Entry point of the worker threads that load their module as a single script.
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { Script } from 'node:vm';
import { workerData } from 'node:worker_threads';
import type { NodeThreadData } from './nodeThread';
import { getThreadScriptPaths, type ThreadFunction } from './threadScripts';

const { role, moduleName, buildDirectory } = workerData as NodeThreadData;
const { script, codeCache } = getThreadScriptPaths(moduleName, role);
const filename = path.join(buildDirectory, script);
// V8 ignores a code cache from another version of Node, and then parses the script.
const cachedData = readFileSync(path.join(buildDirectory, codeCache));
const serveThread: ThreadFunction = new Script(readFileSync(filename, 'utf8'), {
  filename,
  cachedData,
}).runInThisContext();
serveThread(createRequire(filename), pathToFileURL(filename).href);
