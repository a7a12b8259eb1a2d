// Entry point of the worker threads that load their module in chunks.
import { workerData } from 'node:worker_threads';
import { importHandlers, importTasks } from '@/engine/modules';
import { serveOperations, serveTasks } from './serveThread';
import type { NodeThreadData } from './threadScripts';
import { installWebWorker } from './webWorker';

installWebWorker();

const { role, moduleName } = workerData as NodeThreadData;
if (role === 'operations') serveOperations(await importHandlers(moduleName));
else serveTasks(await importTasks(moduleName));
