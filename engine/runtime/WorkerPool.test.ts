import { RpcPeer } from '@/domain/rpc';
import { installedAssets } from '@/testing/memoryHost';
import { WorkerPool, type SchedulingHints } from './WorkerPool';

async function measureConcurrency(workerCount: number, memoryBytesPerTask: number) {
  const pool = new WorkerPool(
    { workerCount, memoryBudgetBytes: 100, maxFileBytes: 0 },
    installedAssets,
    async () => null,
  );
  let runningCount = 0;
  const task = { name: 'count', run: (countAtStart: number) => (runningCount--, countAtStart) };
  const tasks = Array.from({ length: 8 }, () =>
    pool.runTask(task, () => ++runningCount, { memoryBytes: memoryBytesPerTask }),
  );
  return Math.max(...(await Promise.all(tasks)));
}

/** Returns a function that submits tasks together, and resolves to the index of the worker that ran each. */
function createWorkerReporter() {
  let threadCount = 0;
  const startThread = async () => {
    const threadIndex = threadCount++;
    const worker = new RpcPeer((message) => peer.receiveMessage(message), { report: () => threadIndex });
    const peer = new RpcPeer((message) => worker.receiveMessage(message));
    return { peer, terminate: (reason: Error) => peer.close(reason) };
  };
  const pool = new WorkerPool(
    { workerCount: 4, memoryBudgetBytes: 100, maxFileBytes: 0 },
    installedAssets,
    startThread,
  );
  const task = { name: 'report', run: () => -1 };
  return (hintsList: Partial<SchedulingHints>[]) =>
    Promise.all(hintsList.map((hints) => pool.runTask(task, () => null, { memoryBytes: 0, ...hints })));
}

describe('WorkerPool', () => {
  it('runs at most workerCount tasks at once', async () => {
    expect(await measureConcurrency(3, 0)).toBe(3);
  });

  it('runs only as many tasks as fit the memory budget', async () => {
    expect(await measureConcurrency(4, 40)).toBe(2);
  });

  it('runs a task over the budget alone', async () => {
    expect(await measureConcurrency(4, 500)).toBe(1);
  });

  it('keeps short tasks on the worker that has compiled their code', async () => {
    expect(await createWorkerReporter()(Array(3).fill({ durationMs: 10 }))).toEqual([0, 0, 0]);
  });

  it('spreads long tasks over the workers', async () => {
    expect(await createWorkerReporter()(Array(4).fill({ durationMs: 500 }))).toEqual([0, 1, 2, 3]);
  });

  it('leaves the last worker idle under a light load', async () => {
    expect(new Set(await createWorkerReporter()(Array(8).fill({ durationMs: 100 })))).toEqual(new Set([0, 1, 2]));
  });

  it('starts a task of another code group ahead of one that waits for its worker', async () => {
    const hintsList = ['jpeg', 'jpeg', 'fonts'].map((codeGroup) => ({ codeGroup, durationMs: 10 }));
    expect(await createWorkerReporter()(hintsList)).toEqual([0, 0, 1]);
  });

  it('returns a task to the worker that ran its affinity key', async () => {
    const runTasks = createWorkerReporter();
    await runTasks([{ affinityKey: 'first' }, { affinityKey: 'second' }]);
    expect(await runTasks([{ affinityKey: 'second' }])).toEqual([1]);
  });
});
