import { RpcPeer } from '@/domain/rpc';
import { ModuleScheduler, type ModuleThread } from './ModuleScheduler';

/** A thread that answers view operations with "done" and never answers any other. */
async function startThread(moduleName: string): Promise<ModuleThread> {
  const runOperation = () => (moduleName === 'view' ? 'done' : new Promise(() => undefined));
  const worker = new RpcPeer((message) => peer.receiveMessage(message), { runOperation });
  const peer: ModuleThread['peer'] = new RpcPeer((message) => worker.receiveMessage(message));
  return { peer, terminate: (reason) => peer.close(reason) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('ModuleScheduler', () => {
  it('renders a page while a compression is running', async () => {
    const scheduler = new ModuleScheduler(startThread);
    void scheduler.run('compress.compressPdf', {});
    expect(await scheduler.run('view.renderPage', {})).toBe('done');
  });

  it('terminates a job that ignores its cancellation', async () => {
    const controller = new AbortController();
    const job = new ModuleScheduler(startThread).run('compress.compressPdf', {}, { signal: controller.signal });
    const outcome = job.catch((error) => error.code);
    await jest.advanceTimersByTimeAsync(0);
    controller.abort();
    await jest.advanceTimersByTimeAsync(200);
    expect(await outcome).toBe('cancelled');
  });

  it('runs the first operation on a preloaded thread', async () => {
    const countedStart = jest.fn(startThread);
    const scheduler = new ModuleScheduler(countedStart);
    await scheduler.preloadModule('view');
    await scheduler.run('view.renderPage', {});
    expect(countedStart).toHaveBeenCalledTimes(1);
  });

  it("reuses a module's thread until it has been idle", async () => {
    const countedStart = jest.fn(startThread);
    const scheduler = new ModuleScheduler(countedStart);
    await scheduler.run('view.renderPage', {});
    await scheduler.run('view.renderPage', {});
    await jest.runAllTimersAsync();
    await scheduler.run('view.renderPage', {});
    expect(countedStart).toHaveBeenCalledTimes(2);
  });
});
