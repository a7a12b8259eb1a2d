import path from 'node:path';
import { Worker } from 'node:worker_threads';
import { SlimleafError } from '@/domain/errors';
import { RpcPeer, type RpcMethods } from '@/domain/rpc';
import { ModuleScheduler } from '@/engine/runtime/ModuleScheduler';
import type { Thread } from '@/engine/runtime/thread';
import { getThreadEntryPath, type NodeThreadData } from './threadScripts';

/** Tasks allocate typed arrays rather than objects, so the default young generation wastes about 25 MB a worker. */
const TASK_RESOURCE_LIMITS = { maxYoungGenerationSizeMb: 6 };

export async function startNodeThread<Methods extends RpcMethods>(
  workerData: NodeThreadData,
): Promise<Thread<Methods>> {
  const { role, moduleName, buildDirectory } = workerData;
  const entryPath = path.join(buildDirectory, getThreadEntryPath(moduleName));
  const resourceLimits = role === 'tasks' ? TASK_RESOURCE_LIMITS : {};
  // Standard output carries --json and MCP messages, so whatever a library logs is not forwarded to it.
  const worker = new Worker(entryPath, { workerData, resourceLimits, stdout: true });
  const peer = new RpcPeer<Methods>((message, transferList) => worker.postMessage(message, transferList));
  const reportTermination = (cause: string): void =>
    peer.close(new SlimleafError('engineTerminated', `the ${moduleName} worker terminated: ${cause}`));
  worker.on('message', (message) => peer.receiveMessage(message));
  worker.on('error', (error) => reportTermination(error.message));
  worker.on('exit', (exitCode) => reportTermination(`exit code ${exitCode}`));
  return {
    peer,
    terminate: (reason) => {
      peer.close(reason);
      void worker.terminate();
    },
  };
}

export function createNodeEngine(buildDirectory: string): ModuleScheduler {
  return new ModuleScheduler((moduleName) => startNodeThread({ role: 'operations', moduleName, buildDirectory }));
}
