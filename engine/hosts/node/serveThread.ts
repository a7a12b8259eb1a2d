import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parentPort, workerData, type MessagePort } from 'node:worker_threads';
import { gunzipSync } from 'node:zlib';
import { getPackedFileName } from '@/domain/engineProtocol';
import { RpcPeer, type RpcHandlers, type RpcMethods } from '@/domain/rpc';
import { createOperationServer, type AnyOperationHandlers } from '@/engine/runtime/operation';
import { createTaskServer, type AnyTask } from '@/engine/runtime/task';
import { WorkerPool } from '@/engine/runtime/WorkerPool';
import { NODE_LIMITS, createNodeHost } from './nodeHost';
import { startNodeThread } from './nodeThread';
import type { NodeThreadData } from './threadScripts';

const GUNZIP_CHUNK_BYTES = 1 << 20;

const { role, moduleName, buildDirectory } = workerData as NodeThreadData;
const host = createNodeHost(async (name) =>
  gunzipSync(await readFile(path.join(buildDirectory, 'resources/engine', getPackedFileName(name))), {
    chunkSize: GUNZIP_CHUNK_BYTES,
  }),
);
const pool = new WorkerPool(NODE_LIMITS, host, () => startNodeThread({ role: 'tasks', moduleName, buildDirectory }));
// Every compression needs workers, so they start while the module's own code is still loading.
if (role === 'operations' && moduleName === 'compress') pool.startWorkers();

function serveParentThread(server: RpcHandlers<RpcMethods>): void {
  const port = parentPort as MessagePort;
  const peer = new RpcPeer((message, transferList) => port.postMessage(message, transferList), server);
  port.on('message', (message) => peer.receiveMessage(message));
}

export function serveOperations(handlers: AnyOperationHandlers): void {
  serveParentThread(createOperationServer(handlers, { host, pool, limits: NODE_LIMITS }));
}

export function serveTasks(tasks: AnyTask[]): void {
  serveParentThread(createTaskServer(tasks, host));
}
