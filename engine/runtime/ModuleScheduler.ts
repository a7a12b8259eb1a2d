import { createCancellationError, throwIfCancelled } from '@/domain/errors';
import {
  getModuleName,
  type Engine,
  type ModuleName,
  type OperationCall,
  type OperationName,
  type OperationProgress,
  type OperationRequest,
  type OperationResult,
  type OperationServerMethods,
} from '@/domain/operations';
import type { CallOptions } from '@/domain/rpc';
import { SerialQueue } from '@/domain/SerialQueue';
import type { Thread } from './thread';

export type ModuleThread = Thread<OperationServerMethods>;

interface ModuleTimeouts {
  /** How long a cancelled operation may keep running before its thread is terminated. */
  cancelMs: number;
  /** How long an unused thread is kept. Terminating it is the only way to release WebAssembly memory. */
  idleMs: number;
}

const JOB_TIMEOUTS: ModuleTimeouts = { cancelMs: 150, idleMs: 10_000 };
/** These modules serve short, often cancelled preview requests from state that is expensive to load again. */
const PREVIEW_TIMEOUTS: ModuleTimeouts = { cancelMs: 10_000, idleMs: 120_000 };
const PREVIEW_MODULES: ModuleName[] = ['view', 'stamp', 'scan'];

/** Runs one module's operations one at a time, on a thread that starts on first use. */
class ModuleQueue {
  private thread: ModuleThread | null = null;
  private readonly queue = new SerialQueue();
  private idleTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly startThread: () => Promise<ModuleThread>,
    private readonly timeouts: ModuleTimeouts,
  ) {}

  enqueueOperation(call: OperationCall, options: CallOptions<never>): Promise<unknown> {
    return this.queue.runTask(() => this.runOperation(call, options));
  }

  async preloadThread(): Promise<void> {
    await this.queue.runTask(() => this.getThread());
  }

  stopThread(): void {
    clearTimeout(this.idleTimer);
    this.thread?.terminate(createCancellationError());
    this.thread = null;
  }

  private async getThread(): Promise<ModuleThread> {
    if (!this.thread || this.thread.peer.isClosed) this.thread = await this.startThread();
    return this.thread;
  }

  private async runOperation(call: OperationCall, options: CallOptions<never>): Promise<unknown> {
    throwIfCancelled(options.signal);
    clearTimeout(this.idleTimer);
    const thread = await this.getThread();
    let cancelTimer: ReturnType<typeof setTimeout> | undefined;
    const scheduleTermination = (): void => {
      cancelTimer = setTimeout(() => this.stopThread(), this.timeouts.cancelMs);
    };
    options.signal?.addEventListener('abort', scheduleTermination);
    try {
      const result = await thread.peer.call('runOperation', call, options);
      throwIfCancelled(options.signal);
      return result;
    } finally {
      options.signal?.removeEventListener('abort', scheduleTermination);
      clearTimeout(cancelTimer);
      if (this.thread) this.idleTimer = setTimeout(() => this.stopThread(), this.timeouts.idleMs);
    }
  }
}

/** Gives each module its own thread, so that a thumbnail never waits for a compression. */
export class ModuleScheduler implements Engine {
  private readonly queues = new Map<ModuleName, ModuleQueue>();

  constructor(private readonly startThread: (moduleName: ModuleName) => Promise<ModuleThread>) {}

  async run<Name extends OperationName>(
    name: Name,
    request: OperationRequest<Name>,
    options: CallOptions<OperationProgress<Name>> = {},
  ): Promise<OperationResult<Name>> {
    const queue = this.getQueue(getModuleName(name));
    return (await queue.enqueueOperation({ name, request }, options)) as OperationResult<Name>;
  }

  /** Starts a module's thread ahead of its first operation. */
  preloadModule(moduleName: ModuleName): Promise<void> {
    return this.getQueue(moduleName).preloadThread();
  }

  /** Terminates every thread. A later operation starts a new one. */
  stopThreads(): void {
    this.queues.forEach((queue) => queue.stopThread());
  }

  private getQueue(moduleName: ModuleName): ModuleQueue {
    const timeouts = PREVIEW_MODULES.includes(moduleName) ? PREVIEW_TIMEOUTS : JOB_TIMEOUTS;
    const queue = this.queues.get(moduleName) ?? new ModuleQueue(() => this.startThread(moduleName), timeouts);
    this.queues.set(moduleName, queue);
    return queue;
  }
}
