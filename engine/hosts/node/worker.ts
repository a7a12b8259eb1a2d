// Entry point of every worker thread in the Node host.
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parentPort, workerData, type MessagePort } from 'node:worker_threads';
import { gunzipSync } from 'node:zlib';
import { getPackedFileName } from '@/domain/engineProtocol';
import type { OperationServerMethods } from '@/domain/operations';
import { RpcPeer, type RpcHandlers } from '@/domain/rpc';
import { createOperationServer } from '@/engine/runtime/operation';
import { createTaskServer } from '@/engine/runtime/task';
import { WorkerPool } from '@/engine/runtime/WorkerPool';
import { importHandlers, importTasks } from '@/engine/modules';
import { NODE_LIMITS, createNodeHost } from './nodeHost';
import { startNodeThread, type NodeThreadData } from './nodeThread';
import { installWebWorker } from './webWorker';

const GUNZIP_CHUNK_BYTES = 1 << 20;

installWebWorker();

const { role, moduleName, buildDirectory } = workerData as NodeThreadData;
const host = createNodeHost(async (name) =>
  gunzipSync(await readFile(path.join(buildDirectory, 'resources/engine', getPackedFileName(name))), {
    chunkSize: GUNZIP_CHUNK_BYTES,
  }),
);

async function loadOperationServer(): Promise<RpcHandlers<OperationServerMethods>> {
  const pool = new WorkerPool(NODE_LIMITS, host, () => startNodeThread({ role: 'tasks', moduleName, buildDirectory }));
  // Every compression uses the pool, so its workers load while this thread does.
  if (moduleName === 'compress') pool.startWorkers();
  return createOperationServer(await importHandlers(moduleName), { host, pool, limits: NODE_LIMITS });
}

const server =
  role === 'operations' ? await loadOperationServer() : createTaskServer(await importTasks(moduleName), host);
const port = parentPort as MessagePort;
const peer = new RpcPeer((message, transferList) => port.postMessage(message, transferList), server);
port.on('message', (message) => peer.receiveMessage(message));
