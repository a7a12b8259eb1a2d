import type { EngineAppMethods } from '@/domain/engineProtocol';
import { SlimleafError } from '@/domain/errors';
import type { OperationCall, OperationServerMethods } from '@/domain/operations';
import { RpcPeer, type CallOptions, type RpcHandlers } from '@/domain/rpc';
import type { EnginePage, EngineTransport } from '@/services/device/EngineTransport';

export type EngineRequestHandlers = RpcHandlers<Omit<EngineAppMethods, 'reportStart'>>;

const START_TIMEOUT_MS = 30_000;

/** One life of the engine page, from loading it to its end. */
export class EngineConnection {
  private readonly peer: RpcPeer<OperationServerMethods>;
  private readonly page: EnginePage;
  private readonly startTimer: ReturnType<typeof setTimeout>;
  private isStarting = true;
  private resolveStarting = (): void => undefined;
  /** Resolves when the page has started or the connection has closed. */
  private readonly starting = new Promise<void>((resolve) => (this.resolveStarting = resolve));

  constructor(transport: EngineTransport, handlers: EngineRequestHandlers) {
    this.startTimer = setTimeout(() => {
      this.close(new SlimleafError('engineUnavailable', `the engine page did not start in ${START_TIMEOUT_MS} ms`));
    }, START_TIMEOUT_MS);
    const appHandlers: RpcHandlers<EngineAppMethods> = {
      ...handlers,
      reportStart: ({ hasWebAssembly }) => this.handleStart(hasWebAssembly),
    };
    this.peer = new RpcPeer((message) => this.page.postMessage(JSON.stringify(message)), appHandlers);
    this.page = transport.openPage({
      onMessage: (text) => this.peer.receiveMessage(JSON.parse(text)),
      onTerminate: () => this.close(new SlimleafError('engineTerminated', 'the engine process was terminated')),
    });
  }

  get isClosed(): boolean {
    return this.peer.isClosed;
  }

  async runOperation(call: OperationCall, options: CallOptions<never>): Promise<unknown> {
    await new Promise<void>((resolve) => {
      void this.starting.then(resolve);
      // A cancellation does not wait for a slow start.
      if (this.isStarting) options.signal?.addEventListener('abort', () => resolve());
    });
    return this.peer.call('runOperation', call, options);
  }

  close(reason: Error): void {
    if (this.isClosed) return;
    this.peer.close(reason);
    this.page.close();
    this.finishStarting();
  }

  private finishStarting(): void {
    clearTimeout(this.startTimer);
    this.isStarting = false;
    this.resolveStarting();
  }

  private handleStart(hasWebAssembly: boolean): void {
    if (hasWebAssembly) this.finishStarting();
    else this.close(new SlimleafError('webAssemblyUnavailable', 'the engine page has no WebAssembly'));
  }
}
