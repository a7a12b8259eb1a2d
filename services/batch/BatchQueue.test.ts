import { SlimleafError } from '@/domain/errors';
import { BatchQueue } from './BatchQueue';

const RESULT = { originalBytes: 1000, outputBytes: 400, targetMet: true };

const createFile = (name: string) => ({ fileUri: name, name, originalBytes: RESULT.originalBytes });

/** Runs a queue in which `onFile` is called in place of each compression, and returns the statuses. */
async function runQueue(names: string[], onFile) {
  const queue = new BatchQueue();
  const controller = new AbortController();
  queue.addFiles(names.map(createFile));
  await queue.runItems({
    signal: controller.signal,
    async compressFile(name) {
      await onFile(name, { queue, controller });
      return { outputUri: `output/${name}`, result: RESULT };
    },
  });
  return queue.getItems().map((item) => item.status);
}

describe('BatchQueue', () => {
  it('finishes each file before it starts the next', async () => {
    const events: string[] = [];
    await runQueue(['a.pdf', 'b.pdf'], async (name) => {
      events.push(`start ${name}`);
      await new Promise(setImmediate);
      events.push(`end ${name}`);
    });
    expect(events).toEqual(['start a.pdf', 'end a.pdf', 'start b.pdf', 'end b.pdf']);
  });

  it('continues after the engine crashes', async () => {
    const statuses = await runQueue(['a.pdf', 'b.pdf', 'c.pdf'], (name) => {
      if (name === 'b.pdf') throw new SlimleafError('engineTerminated', 'the worker terminated');
    });
    expect(statuses).toEqual(['done', 'failed', 'done']);
  });

  it('keeps finished items and queues the running one again when it is stopped', async () => {
    const statuses = await runQueue(['a.pdf', 'b.pdf', 'c.pdf'], (name, { controller }) => {
      if (name === 'b.pdf') controller.abort();
      controller.signal.throwIfAborted();
    });
    expect(statuses).toEqual(['done', 'queued', 'queued']);
  });

  it('takes a file that is added during the run', async () => {
    const statuses = await runQueue(['a.pdf'], (name, { queue }) => {
      if (name === 'a.pdf') queue.addFiles([createFile('b.pdf')]);
    });
    expect(statuses).toEqual(['done', 'done']);
  });

  it('compresses a file once when it is listed twice', async () => {
    expect(await runQueue(['a.pdf', 'a.pdf'], jest.fn())).toEqual(['done']);
  });

  it('skips other extensions, but not an upper-case or a missing one', async () => {
    expect(await runQueue(['a.mp4', 'B.PDF', 'scan'], jest.fn())).toEqual(['skipped', 'done', 'done']);
  });
});
