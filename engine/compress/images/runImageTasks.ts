import { markTransferable } from '@/domain/rpc';
import type { ImageDescription, ImageSource } from '@/engine/images/pdf/imageSource';
import { readImageSource } from '@/engine/images/pdf/readImageSource';
import type { Task } from '@/engine/runtime/task';
import type { WorkerPool } from '@/engine/runtime/WorkerPool';
import type { ImageJob, ImageObject } from './imageJobs';
import type { ImageSettings } from './imageSettings';
import { compressImageTask, estimateImageTask } from './imageTasks';
import type { CompressedImage, ImageEstimate, ImageInput } from './imageTaskTypes';
import { getSchedulingHints } from './schedulingHints';

function copySource({ stream }: ImageObject, description: ImageDescription): ImageSource {
  try {
    const source = readImageSource(stream);
    // Stream data is a view of the whole file, all of which a structured clone would copy.
    return { ...source, data: source.data.slice() };
  } catch {
    // With no data the task cannot decode the image, and so keeps it.
    return { ...description, filter: null, data: new Uint8Array(), pdfiumEntry: { text: 'null', dependencies: [] } };
  }
}

function runImageTask<Options, Output>(
  pool: WorkerPool,
  task: Task<ImageInput & Options, Output>,
  job: ImageJob,
  options: Options,
): Promise<Output> {
  const { input } = job;
  const createInput = (): ImageInput & Options => {
    const image = { ...input.image, source: copySource(job.image, input.image.source) };
    const softMask = input.softMask &&
      job.softMask && { ...input.softMask, source: copySource(job.softMask, input.softMask.source) };
    const views = softMask ? [image.source.data, softMask.source.data] : [image.source.data];
    return markTransferable({ ...input, ...options, image, softMask }, views);
  };
  return pool.runTask(task, createInput, getSchedulingHints(input, job.documentImageBytes));
}

export function compressImage(
  pool: WorkerPool,
  job: ImageJob,
  settings: ImageSettings | null,
): Promise<CompressedImage> {
  return runImageTask(pool, compressImageTask, job, { settings });
}

export function estimateImage(pool: WorkerPool, job: ImageJob, settingsList: ImageSettings[]): Promise<ImageEstimate> {
  return runImageTask(pool, estimateImageTask, job, { settingsList });
}
