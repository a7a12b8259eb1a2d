import { markTransferable } from '@/domain/rpc';
import type { WorkerPool } from '@/engine/runtime/WorkerPool';
import type { ImageJob } from './imageJobs';
import type { ImageSettings } from './imageSettings';
import { compressImageTask, estimateImageTask } from './imageTasks';
import type { CompressedImage, ImageEstimate, ImageInput, StreamInput } from './imageTaskTypes';

/** Peak working memory for each byte of decoded samples, measured for each kind of source. */
const MEMORY_FACTORS = { DCTDecode: 1.5, FlateDecode: 5, JPXDecode: 9, CCITTFaxDecode: 20, JBIG2Decode: 20 };
/** Sparse DCT coefficients take about this many times the bytes of their JPEG. */
const COMPRESSED_MEMORY_FACTOR = 12;

function estimateMemoryBytes({ input }: ImageJob): number {
  return [input.image, ...(input.softMask ? [input.softMask] : [])].reduce((total, { source }) => {
    const decodedBytes =
      (source.width * source.height * source.colorSpace.componentCount * source.bitsPerComponent) / 8;
    return (
      total +
      decodedBytes * MEMORY_FACTORS[source.filter ?? 'FlateDecode'] +
      source.data.length * COMPRESSED_MEMORY_FACTOR
    );
  }, 0);
}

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
  return pool.runTask(compressImageTask, () => createTaskInput(job, { settings }), estimateMemoryBytes(job));
}

export function estimateImage(pool: WorkerPool, job: ImageJob, settingsList: ImageSettings[]): Promise<ImageEstimate> {
  return pool.runTask(estimateImageTask, () => createTaskInput(job, { settingsList }), estimateMemoryBytes(job));
}
