import type { EngineLimits } from '@/domain/engineLimits';
import { createCancellationError } from '@/domain/errors';
import type { AssetLoader } from './host';
import type { Task, TaskServerMethods } from './task';
import type { Thread } from './thread';

type TaskThread = Thread<TaskServerMethods>;

/** Resolves to null when no worker can start; the pool then runs that worker's tasks on the calling thread. */
export type StartTaskThread = () => Promise<TaskThread | null>;

interface QueuedTask {
  memoryBytes: number;
  start: () => void;
  reject: (error: Error) => void;
}

/** Runs tasks in submission order, on at most `workerCount` threads and within the memory budget. */
export class WorkerPool {
  private readonly idleThreads: Promise<TaskThread | null>[] = [];
  private readonly queue: QueuedTask[] = [];
  private runningCount = 0;
  private reservedBytes = 0;

  constructor(
    private readonly limits: EngineLimits,
    private readonly assets: AssetLoader,
    private readonly startThread: StartTaskThread,
  ) {}

  get concurrency(): number {
    return Math.max(1, this.limits.workerCount);
  }

  /** Starts workers ahead of the first task, so that their start-up overlaps the caller's own work. */
  startWorkers(count = this.limits.workerCount): void {
    const targetCount = Math.min(count, this.limits.workerCount);
    while (this.idleThreads.length + this.runningCount < targetCount) this.idleThreads.unshift(this.startThread());
  }

  /**
   * `createInput` is called when the task starts, so that a queued task holds no copy of its data.
   * `memoryBytes` estimates the task's peak memory; a task over the budget runs alone.
   */
  async runTask<Input, Output>(task: Task<Input, Output>, createInput: () => Input, memoryBytes = 0): Promise<Output> {
    await new Promise<void>((start, reject) => {
      this.queue.push({ memoryBytes, start, reject });
      this.startQueuedTasks();
    });
    let thread: TaskThread | null = null;
    try {
      if (this.limits.workerCount > 0) thread = await (this.idleThreads.pop() ?? this.startThread());
      if (thread) return (await thread.peer.call(task.name, createInput())) as Output;
      return await this.runOnCallingThread(task, createInput());
    } finally {
      if (this.limits.workerCount > 0 && !thread?.peer.isClosed) this.idleThreads.push(Promise.resolve(thread));
      this.runningCount--;
      this.reservedBytes -= memoryBytes;
      this.startQueuedTasks();
    }
  }

  cancelQueuedTasks(): void {
    this.queue.splice(0).forEach((task) => task.reject(createCancellationError()));
  }

  private startQueuedTasks(): void {
    while (this.queue.length > 0 && this.runningCount < this.concurrency) {
      const { memoryBytes, start } = this.queue[0];
      if (this.runningCount > 0 && this.reservedBytes + memoryBytes > this.limits.memoryBudgetBytes) return;
      this.queue.shift();
      this.runningCount++;
      this.reservedBytes += memoryBytes;
      start();
    }
  }

  private async runOnCallingThread<Input, Output>(task: Task<Input, Output>, input: Input): Promise<Output> {
    await yieldToEventLoop();
    return task.run(input, this.assets);
  }
}

/** Lets queued messages, such as a cancellation, be delivered. A hidden page throttles timers, but not ports. */
export function yieldToEventLoop(): Promise<void> {
  // Node 20 loads its whole HTTP client, which takes 50 ms, to construct its first MessageEvent.
  if (typeof setImmediate === 'function') return new Promise((resolve) => setImmediate(resolve));
  return new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => {
      port1.close();
      resolve();
    };
    port2.postMessage(null);
  });
}
