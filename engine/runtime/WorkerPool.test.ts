import { installedAssets } from '@/testing/memoryHost';
import { WorkerPool } from './WorkerPool';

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
});
