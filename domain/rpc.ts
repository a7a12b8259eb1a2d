import { SlimleafError, createCancellationError, serializeError, type SerializedError } from './errors';

export type RpcMessage =
  | { type: 'call'; id: number; method: string; argument: unknown }
  | { type: 'cancel'; id: number }
  | { type: 'progress'; id: number; progress: unknown }
  | { type: 'result'; id: number; result: unknown }
  | { type: 'error'; id: number; error: SerializedError };

export type SendMessage = (message: RpcMessage, transferList: ArrayBuffer[]) => void;

export interface CallOptions<Progress> {
  signal?: AbortSignal;
  onProgress?: (progress: Progress) => void;
}

export interface CallContext<Progress> {
  signal: AbortSignal;
  reportProgress: (progress: Progress) => void;
}

/** Describes one side's methods: each takes one argument. */
export type RpcMethods = Record<string, (argument: never) => unknown>;

export type RpcHandlers<Methods extends RpcMethods> = {
  [Name in keyof Methods]: (
    argument: Parameters<Methods[Name]>[0],
    context: CallContext<unknown>,
  ) => ReturnType<Methods[Name]> | Promise<ReturnType<Methods[Name]>>;
};

type AnyRpcHandlers = Record<string, (argument: never, context: CallContext<unknown>) => unknown>;

interface PendingCall {
  resolve: (result: never) => void;
  reject: (error: Error) => void;
  onProgress?: (progress: never) => void;
}

const transferLists = new WeakMap<object, ArrayBuffer[]>();

/** Moves the buffers of `views` to the other thread, instead of copying them, when `value` is an argument or result. */
export function markTransferable<Value extends object>(value: Value, views: ArrayBufferView[]): Value {
  transferLists.set(value, [...new Set(views.map((view) => view.buffer as ArrayBuffer))]);
  return value;
}

function getTransferList(value: unknown): ArrayBuffer[] {
  return transferLists.get(value as object) ?? [];
}

/** One end of a two-way call channel with progress, cancellation and typed errors. */
export class RpcPeer<RemoteMethods extends RpcMethods> {
  private readonly pendingCalls = new Map<number, PendingCall>();
  private readonly servedCalls = new Map<number, AbortController>();
  private nextCallId = 1;
  private closeReason: Error | null = null;

  constructor(
    private readonly sendMessage: SendMessage,
    private readonly handlers: AnyRpcHandlers = {},
  ) {}

  get isClosed(): boolean {
    return this.closeReason !== null;
  }

  /** Aborting `signal` aborts the remote handler's signal; the call settles when that handler does. */
  async call<Name extends keyof RemoteMethods & string>(
    method: Name,
    argument: Parameters<RemoteMethods[Name]>[0],
    { signal, onProgress }: CallOptions<never> = {},
  ): Promise<ReturnType<RemoteMethods[Name]>> {
    if (this.closeReason) throw this.closeReason;
    if (signal?.aborted) throw createCancellationError();
    const id = this.nextCallId++;
    const cancelCall = (): void => this.sendIfOpen({ type: 'cancel', id });
    signal?.addEventListener('abort', cancelCall);
    try {
      return await new Promise((resolve, reject) => {
        this.pendingCalls.set(id, { resolve, reject, onProgress });
        this.sendIfOpen({ type: 'call', id, method, argument }, getTransferList(argument));
      });
    } finally {
      this.pendingCalls.delete(id);
      signal?.removeEventListener('abort', cancelCall);
    }
  }

  receiveMessage(message: RpcMessage): void {
    if (this.isClosed) return;
    switch (message.type) {
      case 'call':
        void this.serveCall(message.id, message.method, message.argument);
        break;
      case 'cancel':
        this.servedCalls.get(message.id)?.abort();
        break;
      case 'progress':
        this.pendingCalls.get(message.id)?.onProgress?.(message.progress as never);
        break;
      case 'result':
        this.pendingCalls.get(message.id)?.resolve(message.result as never);
        break;
      case 'error': {
        const { error } = message;
        this.pendingCalls.get(message.id)?.reject(new SlimleafError(error.code, error.message, error.details));
      }
    }
  }

  /** Rejects pending and future calls with `reason`, and aborts the calls being served. */
  close(reason: Error): void {
    this.closeReason ??= reason;
    this.pendingCalls.forEach((call) => call.reject(reason));
    this.servedCalls.forEach((controller) => controller.abort());
  }

  private async serveCall(id: number, method: string, argument: unknown): Promise<void> {
    const controller = new AbortController();
    this.servedCalls.set(id, controller);
    try {
      const result = await this.handlers[method](argument as never, {
        signal: controller.signal,
        reportProgress: (progress) => this.sendIfOpen({ type: 'progress', id, progress }),
      });
      this.sendIfOpen({ type: 'result', id, result }, getTransferList(result));
    } catch (error) {
      this.sendIfOpen({ type: 'error', id, error: serializeError(error) });
    } finally {
      this.servedCalls.delete(id);
    }
  }

  private sendIfOpen(message: RpcMessage, transferList: ArrayBuffer[] = []): void {
    if (!this.isClosed) this.sendMessage(message, transferList);
  }
}
