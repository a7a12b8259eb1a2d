import { throwIfCancelled } from '@/domain/errors';
import type { Size } from '@/domain/geometry';
import type { CountProgress } from '@/domain/operations';
import { markTransferable } from '@/domain/rpc';
import type { OperationContext } from '@/engine/runtime/operation';
import type { WorkerPool } from '@/engine/runtime/WorkerPool';
import { encodeImageTask, type EncodeImageInput } from './encodeImageTask';

/** The RGBA bitmap, its colour channels and their filtered or transformed copy. */
const ENCODER_BYTES_PER_PIXEL = 12;

/** Calls `renderImage` on this thread when a worker is free, so that few bitmaps exist at a time. */
export function encodeInPool(
  pool: WorkerPool,
  { width, height }: Size,
  renderImage: () => EncodeImageInput,
): Promise<Uint8Array> {
  const createInput = (): EncodeImageInput => {
    const input = renderImage();
    return markTransferable(input, [input.bitmap.data]);
  };
  return pool.runTask(encodeImageTask, createInput, { memoryBytes: width * height * ENCODER_BYTES_PER_PIXEL });
}

/** Runs one job per worker at a time. After a failure, waits for the running jobs, so that no file is written later. */
export async function runJobs(jobs: (() => Promise<void>)[], context: OperationContext<CountProgress>): Promise<void> {
  const pendingJobs = [...jobs].reverse();
  const errors: unknown[] = [];
  let completedCount = 0;
  const runPendingJobs = async (): Promise<void> => {
    for (let runJob = pendingJobs.pop(); runJob && errors.length === 0; runJob = pendingJobs.pop()) {
      throwIfCancelled(context.signal);
      await runJob();
      context.reportProgress({ completedCount: ++completedCount, totalCount: jobs.length });
    }
  };
  await Promise.all(
    Array.from({ length: context.pool.concurrency }, () =>
      runPendingJobs().catch((error: unknown) => errors.push(error)),
    ),
  );
  if (errors.length > 0) throw errors[0];
}
