// Entry point of the engine page. It starts each module's thread and relays between those threads and the app.
import type { EngineAppMethods } from '@/domain/engineProtocol';
import type { ModuleName, OperationServerMethods } from '@/domain/operations';
import { RpcPeer, markTransferable, type RpcHandlers, type RpcMessage } from '@/domain/rpc';
import { ModuleScheduler, type ModuleThread } from '@/engine/runtime/ModuleScheduler';
import { decodeChunk, encodeChunk, readInChunks } from './chunkedTransfer';
import { removeWorkerGlobal } from './removeWorkerGlobal';
import { canStartWorker, createScriptUrl, startPageThread, startWorkerThread, type PageMethods } from './webThread';

declare global {
  interface Window {
    /** Injected by react-native-webview. In an iframe, the app is the parent window. */
    ReactNativeWebView?: { postMessage(text: string): void };
  }
}

/** Caches by name; a failed load is attempted again on the next call. */
function memoizeLoader<Value>(loadValue: (name: string) => Promise<Value>): (name: string) => Promise<Value> {
  const cache = new Map<string, Promise<Value>>();
  return (name) => {
    const value = cache.get(name) ?? loadValue(name);
    cache.set(name, value);
    value.catch(() => cache.delete(name));
    return value;
  };
}

const loadCompressedAsset = memoizeLoader((name) =>
  readInChunks((position) => app.call('readAssetChunk', { name, position }).then(decodeChunk)),
);

async function loadAsset(name: string): Promise<Uint8Array<ArrayBuffer>> {
  const stream = new Response(await loadCompressedAsset(name)).body?.pipeThrough(new DecompressionStream('gzip'));
  const bytes = new Uint8Array(await new Response(stream).arrayBuffer());
  return markTransferable(bytes, [bytes]);
}

const loadScriptUrl = memoizeLoader(async (moduleName) => createScriptUrl(await loadAsset(`${moduleName}.js`)));

const pageHandlers: RpcHandlers<PageMethods> = {
  loadAsset,
  readFileChunk: (request) => app.call('readFileChunk', request).then(decodeChunk),
  writeFileChunk: ({ uri, position, chunk }) =>
    app.call('writeFileChunk', { uri, position, base64: encodeChunk(chunk) }),
};

async function startModuleThread(moduleName: ModuleName): Promise<ModuleThread> {
  const [scriptUrl, limits, hasWorkers] = await Promise.all([
    loadScriptUrl(moduleName),
    app.call('getLimits', null),
    canStartWorker(),
  ]);
  if (!hasWorkers) removeWorkerGlobal();
  const workerCount = hasWorkers ? Math.min(limits.workerCount, navigator.hardwareConcurrency) : 0;
  const startThread = hasWorkers ? startWorkerThread : startPageThread;
  return startThread(scriptUrl, { role: 'operations', limits: { ...limits, workerCount } }, pageHandlers);
}

function sendToApp(message: RpcMessage): void {
  const text = JSON.stringify(message);
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(text);
  else window.parent.postMessage(text);
}

function receiveFromApp(event: Event): void {
  const { data, source } = event as MessageEvent<string>;
  if (source === null || source === window.parent) app.receiveMessage(JSON.parse(data));
}

const scheduler = new ModuleScheduler(startModuleThread);
const operationServer: RpcHandlers<OperationServerMethods> = {
  runOperation: ({ name, request }, { signal, reportProgress }) =>
    scheduler.run(name, request as never, { signal, onProgress: reportProgress }),
};
const app = new RpcPeer<EngineAppMethods>(sendToApp, operationServer);

// react-native-webview dispatches messages on the window on iOS, and on the document on Android.
window.addEventListener('message', receiveFromApp);
document.addEventListener('message', receiveFromApp);
void app.call('reportStart', { hasWebAssembly: typeof WebAssembly === 'object' });
