// Entry point of the worker threads that load their module as a single script.
import { readFileSync } from 'node:fs';
import { workerData } from 'node:worker_threads';
import { runThreadScript } from './runThreadScript';
import { getThreadScriptPaths } from './threadScripts';

const { script, codeCache } = getThreadScriptPaths(workerData);
runThreadScript(script, readFileSync(codeCache));
