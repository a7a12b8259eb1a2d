import { Worker, type TransferListItem } from 'node:worker_threads';

/**
 * Node loads its HTTP client on the first use of `MessageEvent`, `Request` or `Response`, which doubles a thread's
 * start-up time. The parsers fetch nothing, so the script avoids the first and removes the others.
 */
const BOOTSTRAP_SCRIPT = `
  import('node:worker_threads').then(async ({ parentPort, workerData }) => {
    delete globalThis.Request;
    delete globalThis.Response;
    globalThis.self = { postMessage: (message, transferList) => parentPort.postMessage(message, transferList) };
    await import(workerData);
    parentPort.on('message', (data) => self.onmessage({ data }));
  });`;

class WebWorker extends EventTarget {
  private readonly thread: Worker;

  constructor(moduleUrl: string) {
    super();
    this.thread = new Worker(BOOTSTRAP_SCRIPT, { eval: true, workerData: moduleUrl });
    this.thread.on('message', (data) => this.dispatchEvent(Object.assign(new Event('message'), { data })));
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
