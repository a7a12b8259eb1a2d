import { markTransferable } from '@/domain/rpc';
import type { WorkerPool } from '@/engine/runtime/WorkerPool';
import type { ImageJob } from './imageJobs';
import type { ImageSettings } from './imageSettings';
import { compressImageTask, estimateImageTask } from './imageTasks';
import type { CompressedImage, ImageEstimate, ImageInput, StreamInput } from './imageTaskTypes';
import { estimateTaskMemory } from './memoryEstimate';

/** Stream data is a view of the whole file, all of which a structured clone would copy. */
function createTaskInput<Options extends object>({ input }: ImageJob, options: Options): ImageInput & Options {
  const copyData = (stream: StreamInput): StreamInput => ({
    ...stream,
    source: { ...stream.source, data: stream.source.data.slice() },
  });
  const image = copyData(input.image);
  const softMask = input.softMask && copyData(input.softMask);
  const views = [image.source.data, ...(softMask ? [softMask.source.data] : [])];
  return markTransferable({ ...input, ...options, image, softMask }, views);
}

export function compressImage(
  pool: WorkerPool,
  job: ImageJob,
  settings: ImageSettings | null,
): Promise<CompressedImage> {
  return pool.runTask(
    compressImageTask,
    () => createTaskInput(job, { settings }),
    estimateTaskMemory(job.input, job.documentImageBytes),
  );
}

export function estimateImage(pool: WorkerPool, job: ImageJob, settingsList: ImageSettings[]): Promise<ImageEstimate> {
  return pool.runTask(
    estimateImageTask,
    () => createTaskInput(job, { settingsList }),
    estimateTaskMemory(job.input, job.documentImageBytes),
  );
}
