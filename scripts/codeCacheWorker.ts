// Takes the place of scriptWorker.ts while the build records code caches. It reports its cache at each message.
import { BroadcastChannel, parentPort, workerData } from 'node:worker_threads';
import { runThreadScript } from '@/engine/hosts/node/runThreadScript';
import { getThreadScriptPaths } from '@/engine/hosts/node/threadScripts';

const paths = getThreadScriptPaths(workerData);
const script = runThreadScript(paths.script);
const channel = new BroadcastChannel(paths.codeCache);
parentPort?.on('message', () => channel.postMessage(script.createCachedData()));
