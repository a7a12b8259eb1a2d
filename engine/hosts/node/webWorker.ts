import { Worker, type TransferListItem } from 'node:worker_threads';

/** A MessagePort has the `postMessage`, `onmessage` and `addEventListener` of a worker's global scope. */
const BOOTSTRAP_SCRIPT = `
  import('node:worker_threads').then(({ parentPort, workerData }) => {
    globalThis.self = parentPort;
    return import(workerData);
  });`;

class WebWorker extends EventTarget {
  private readonly thread: Worker;

  constructor(moduleUrl: string) {
    super();
    this.thread = new Worker(BOOTSTRAP_SCRIPT, { eval: true, workerData: moduleUrl });
    this.thread.on('message', (data) => this.dispatchEvent(new MessageEvent('message', { data })));
    this.thread.on('error', ({ message }) => this.dispatchEvent(Object.assign(new Event('error'), { message })));
    this.thread.unref();
  }

  postMessage(message: unknown, transferList?: TransferListItem[]): void {
    this.thread.postMessage(message, transferList);
  }

  terminate(): void {
    void this.thread.terminate();
  }
}

/** Adds the web's `Worker`, which Node lacks. @silurus/ooxml runs its parsers in one. */
export function installWebWorker(): void {
  Object.assign(globalThis, { Worker: WebWorker });
}
