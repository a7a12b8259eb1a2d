import type { EngineLimits } from '@/domain/engineLimits';
import { markTransferable, type RpcPeer } from '@/domain/rpc';
import type { EngineHost } from '@/engine/runtime/host';
import { createOperationServer, type AnyOperationHandlers } from '@/engine/runtime/operation';
import { createTaskServer, type AnyTask } from '@/engine/runtime/task';
import { WorkerPool, type StartTaskThread } from '@/engine/runtime/WorkerPool';
import { readInChunks, writeInChunks } from './chunkedTransfer';
import {
  canStartWorker,
  connectPort,
  startWorkerThread,
  type AssetMethods,
  type PageMethods,
  type StartMessage,
} from './webThread';

function serveOperations(port: MessagePort, handlers: AnyOperationHandlers, limits: EngineLimits): void {
  const host: EngineHost = {
    loadAsset: (name) => page.call('loadAsset', name),
    readFile: (uri) => readInChunks((position) => page.call('readFileChunk', { uri, position }), limits.maxFileBytes),
    writeFile: (uri, chunks) =>
      writeInChunks(chunks, (position, chunk) =>
        page.call('writeFileChunk', markTransferable({ uri, position, chunk }, [chunk])),
      ),
  };
  const startTaskThread: StartTaskThread = async () =>
    (await canStartWorker())
      ? startWorkerThread(location.href, { role: 'tasks' }, { loadAsset: (name) => page.call('loadAsset', name) })
      : null;
  const pool = new WorkerPool(limits, host, startTaskThread);
  const page: RpcPeer<PageMethods> = connectPort(port, createOperationServer(handlers, { host, pool, limits }));
}

function serveTasks(port: MessagePort, tasks: AnyTask[]): void {
  const server = createTaskServer(tasks, { loadAsset: (name) => parent.call('loadAsset', name) });
  const parent: RpcPeer<AssetMethods> = connectPort(port, server);
}

/** The entry point of a module bundle. One bundle serves as the module's thread and as its pool's workers. */
export function serveModule(handlers: AnyOperationHandlers, tasks: AnyTask[]): void {
  const scope: EventTarget = globalThis.document?.currentScript ?? globalThis;
  scope.addEventListener('message', (event) => {
    const { data, ports } = event as MessageEvent<StartMessage>;
    if (data.role === 'operations') serveOperations(ports[0], handlers, data.limits);
    else serveTasks(ports[0], tasks);
  });
}
