import type { EngineLimits } from '@/domain/engineLimits';
import { SlimleafError } from '@/domain/errors';
import { RpcPeer, type RpcHandlers, type RpcMethods } from '@/domain/rpc';
import type { Thread } from '@/engine/runtime/thread';
import type { DecodedChunk } from './chunkedTransfer';

/** The first message that a module bundle receives. It carries the port for all the others. */
export type StartMessage = { role: 'operations'; limits: EngineLimits } | { role: 'tasks' };

export type AssetMethods = {
  loadAsset(name: string): Uint8Array<ArrayBuffer>;
};

/** The methods that the page serves to a module's thread. */
export type PageMethods = AssetMethods & {
  readFileChunk(request: { uri: string; position: number }): DecodedChunk;
  writeFileChunk(request: { uri: string; position: number; chunk: Uint8Array }): void;
};

const HANDSHAKE_TIMEOUT_MS = 4000;
const HANDSHAKE_SCRIPT = 'onmessage = () => postMessage(null);';

let handshake: Promise<boolean> | undefined;

export function createScriptUrl(source: BlobPart): string {
  return URL.createObjectURL(new Blob([source], { type: 'text/javascript' }));
}

async function attemptHandshake(): Promise<boolean> {
  const worker = new Worker(createScriptUrl(HANDSHAKE_SCRIPT));
  return new Promise<boolean>((resolve) => {
    setTimeout(() => resolve(false), HANDSHAKE_TIMEOUT_MS);
    worker.onerror = () => resolve(false);
    worker.onmessage = () => resolve(true);
    worker.postMessage(null);
  }).finally(() => worker.terminate());
}

/** In some hidden Android WebViews, a Worker is created but never answers. */
export function canStartWorker(): Promise<boolean> {
  return (handshake ??= attemptHandshake().catch(() => false));
}

export function connectPort<RemoteMethods extends RpcMethods>(
  port: MessagePort,
  handlers: RpcHandlers<RpcMethods>,
): RpcPeer<RemoteMethods> {
  const peer = new RpcPeer<RemoteMethods>((message, transferList) => port.postMessage(message, transferList), handlers);
  port.onmessage = (event) => peer.receiveMessage(event.data);
  return peer;
}

export function startWorkerThread<Methods extends RpcMethods>(
  scriptUrl: string,
  startMessage: StartMessage,
  handlers: RpcHandlers<AssetMethods>,
): Thread<Methods> {
  const worker = new Worker(scriptUrl);
  const { port1, port2 } = new MessageChannel();
  const peer = connectPort<Methods>(port1, handlers);
  const terminate = (reason: Error): void => {
    peer.close(reason);
    port1.close();
    worker.terminate();
  };
  worker.onerror = (event) => {
    // An unhandled error would also be reported to, and end, the parent worker.
    event.preventDefault();
    terminate(new SlimleafError('engineTerminated', `a worker failed: ${event.message}`));
  };
  worker.postMessage(startMessage, [port2]);
  return { peer, terminate };
}

/** Runs a module bundle on the page's own thread, with its script element in the role of the worker scope. */
export async function startPageThread<Methods extends RpcMethods>(
  scriptUrl: string,
  startMessage: StartMessage,
  handlers: RpcHandlers<PageMethods>,
): Promise<Thread<Methods>> {
  const script = Object.assign(document.createElement('script'), { src: scriptUrl });
  await new Promise((resolve, reject) => {
    script.onload = resolve;
    script.onerror = () => reject(new SlimleafError('engineTerminated', 'a module bundle failed to load'));
    document.head.append(script);
  });
  script.remove();
  const { port1, port2 } = new MessageChannel();
  const peer = connectPort<Methods>(port1, handlers);
  script.dispatchEvent(new MessageEvent('message', { data: startMessage, ports: [port2] }));
  return {
    peer,
    terminate: (reason) => {
      peer.close(reason);
      port1.close();
    },
  };
}
