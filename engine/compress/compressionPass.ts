import type { PDFStream } from 'pdf-lib';
import { sumBy } from '@/domain/compress/sums';
import { throwIfCancelled } from '@/domain/errors';
import type { PdfFile } from '@/engine/pdf/PdfFile';
import { serializePdf, type SerializedPdf } from '@/engine/pdf/writer/serializePdf';
import type { WorkerPool } from '@/engine/runtime/WorkerPool';
import type { ImageJob } from './images/imageJobs';
import type { ImageSettings } from './images/imageSettings';
import type { CompressedImage } from './images/imageTaskTypes';
import { createXObject } from './images/createXObject';
import type { ProgressTracker } from './ProgressTracker';

/** A document whose images can be compressed any number of times. */
export interface Compression {
  file: PdfFile;
  jobs: ImageJob[];
  /** Settles when everything but the images has been optimized. */
  structureOptimization: Promise<void>;
  pool: WorkerPool;
  signal: AbortSignal;
  tracker: ProgressTracker;
}

export interface PassOutput {
  /** Null for a lossless pass. */
  settings: ImageSettings | null;
  /** These two have one element for each job. */
  images: CompressedImage[];
  xObjects: PDFStream[];
  serialized: SerializedPdf;
}

const OBJECT_STREAM_FLATE_LEVEL = 10;

export function replaceImages({ file, jobs }: Compression, xObjects: PDFStream[]): void {
  jobs.forEach((job, index) => file.document.context.assign(job.image.ref, xObjects[index]));
}

export async function serializePass(
  compression: Compression,
  settings: ImageSettings | null,
  images: CompressedImage[],
): Promise<PassOutput> {
  throwIfCancelled(compression.signal);
  const xObjects = compression.jobs.map((job, index) => createXObject(job, images[index]));
  replaceImages(compression, xObjects);
  return { settings, images, xObjects, serialized: await serializePdf(compression.file, OBJECT_STREAM_FLATE_LEVEL) };
}

/** Returns, nearly, the size of the output without the data of its images. Call it before any image is replaced. */
export async function measureFixedBytes(file: PdfFile, jobs: ImageJob[]): Promise<number> {
  const { sizeBytes } = await serializePdf({ ...file, encryption: null });
  return sizeBytes - sumBy(jobs, (job) => job.sourceBytes);
}
