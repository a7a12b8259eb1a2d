import { sumBy } from '@/domain/compress/sums';
import type { EngineLimits } from '@/domain/engineLimits';
import { createCancellationError } from '@/domain/errors';
import type { AssetLoader } from './host';
import type { Task, TaskServerMethods } from './task';
import type { Thread } from './thread';

type TaskThread = Thread<TaskServerMethods>;

/** Resolves to null when no worker can start; the pool then runs that worker's tasks on the calling thread. */
export type StartTaskThread = () => Promise<TaskThread | null>;

export interface SchedulingHints {
  /** The peak. A task over the pool's budget runs alone. */
  memoryBytes: number;
  /** On a worker that has already compiled the task's code. Without it, the task takes any idle worker. */
  durationMs?: number;
  /** Equal for tasks that run the same code. The default is the task's name. */
  codeGroup?: string;
  /** The task prefers the worker that last ran one with this key, because that has kept data for it. */
  affinityKey?: string;
}

interface PendingTask extends SchedulingHints {
  durationMs: number;
  codeGroup: string;
  start: (worker: PoolWorker) => void;
  reject: (error: Error) => void;
}

interface PoolWorker {
  /** Undefined until the thread is started, and after it has died. */
  thread?: Promise<TaskThread | null>;
  runningTask: PendingTask | null;
  compiledGroups: Set<string>;
  affinityKey?: string;
}

/** Each worker compiles a code group for itself. That pays only if it leaves each this much of the group's work. */
const MIN_MS_PER_WORKER = 180;
/** For a few short tasks, the last worker of a larger pool would only take its core from V8's compiler threads. */
const LIGHT_LOAD = { workerCount: 3, maxTaskMs: 130, maxQueuedMs: 1200 };

function sumDurations(tasks: PendingTask[]): number {
  return sumBy(tasks, ({ durationMs }) => durationMs);
}

/** Runs tasks on at most `workerCount` threads and within the memory budget, the earliest submitted first. */
export class WorkerPool {
  private readonly workers: PoolWorker[];
  private readonly queue = new Set<PendingTask>();

  constructor(
    private readonly limits: EngineLimits,
    private readonly assets: AssetLoader,
    private readonly startThread: StartTaskThread,
  ) {
    this.workers = Array.from({ length: this.concurrency }, () => ({ runningTask: null, compiledGroups: new Set() }));
  }

  get concurrency(): number {
    return Math.max(1, this.limits.workerCount);
  }

  /** Starts workers ahead of the first task, so that their start-up overlaps the caller's own work. */
  startWorkers(): void {
    for (const worker of this.workers.slice(0, LIGHT_LOAD.workerCount)) void this.getThread(worker);
  }

  /** `createInput` is called when the task starts, so that a queued task holds no copy of its data. */
  async runTask<Input, Output>(
    task: Task<Input, Output>,
    createInput: () => Input,
    hints: SchedulingHints,
  ): Promise<Output> {
    const worker = await new Promise<PoolWorker>((start, reject) => {
      this.queue.add({ durationMs: Infinity, codeGroup: task.name, ...hints, start, reject });
      this.startQueuedTasks();
    });
    let thread: TaskThread | null = null;
    try {
      thread = await this.getThread(worker);
      if (thread) return (await thread.peer.call(task.name, createInput())) as Output;
      return await this.runOnCallingThread(task, createInput());
    } finally {
      if (thread?.peer.isClosed) worker.thread = undefined;
      worker.runningTask = null;
      this.startQueuedTasks();
    }
  }

  cancelQueuedTasks(): void {
    this.queue.forEach((task) => task.reject(createCancellationError()));
    this.queue.clear();
  }

  private async getThread(worker: PoolWorker): Promise<TaskThread | null> {
    return this.limits.workerCount > 0 ? (worker.thread ??= this.startThread()) : null;
  }

  private getRunningTasks(): PendingTask[] {
    return this.workers.flatMap(({ runningTask }) => runningTask ?? []);
  }

  private startQueuedTasks(): void {
    const waitingGroups = new Set<string>();
    for (const task of this.queue) {
      if (waitingGroups.has(task.codeGroup)) continue;
      const runningTasks = this.getRunningTasks();
      if (runningTasks.length === this.workers.length) return;
      const neededBytes = sumBy([...runningTasks, task], ({ memoryBytes }) => memoryBytes);
      if (runningTasks.length > 0 && neededBytes > this.limits.memoryBudgetBytes) return;
      const worker = this.selectWorker(task);
      if (!worker) {
        waitingGroups.add(task.codeGroup);
        continue;
      }
      this.queue.delete(task);
      worker.runningTask = task;
      worker.compiledGroups.add(task.codeGroup);
      worker.affinityKey = task.affinityKey ?? worker.affinityKey;
      task.start(worker);
    }
  }

  /** Returns undefined if waiting for a worker that has compiled `codeGroup` is faster than compiling it again. */
  private selectWorker({ codeGroup, affinityKey, durationMs }: PendingTask): PoolWorker | undefined {
    const idleWorkers = this.workers.filter(({ runningTask }) => !runningTask);
    if (affinityKey) return idleWorkers.find((worker) => worker.affinityKey === affinityKey) ?? idleWorkers[0];
    const warmWorkers = this.workers.filter(({ compiledGroups }) => compiledGroups.has(codeGroup));
    const idleWarmWorker = warmWorkers.find(({ runningTask }) => !runningTask);
    if (idleWarmWorker) return idleWarmWorker;
    const groupTasks = [...this.getRunningTasks(), ...this.queue].filter((task) => task.codeGroup === codeGroup);
    if (sumDurations(groupTasks) < warmWorkers.length * MIN_MS_PER_WORKER) return undefined;
    const isLightLoad = durationMs < LIGHT_LOAD.maxTaskMs && sumDurations([...this.queue]) < LIGHT_LOAD.maxQueuedMs;
    const isLastWorker = this.workers.length > LIGHT_LOAD.workerCount && idleWorkers[0] === this.workers.at(-1);
    return isLightLoad && isLastWorker ? undefined : idleWorkers[0];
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
