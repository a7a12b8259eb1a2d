import { PDFName } from 'pdf-lib';
import { getFilters } from '@/engine/pdf/streams';
import type { WorkerPool } from '@/engine/runtime/WorkerPool';
import { createDeflatedStream, getStoredData } from './storedData';
import type { StreamJob } from './streamJobs';
import { recompressStreamsTask } from './structureTasks';

/** In stored bytes: large enough to hide the cost of a message, small enough to spread a document over the workers. */
const BATCH_BYTES = 32_000;
/** The decoded data, its rewritten form and the output, relative to the stored size. */
const MEMORY_PER_STORED_BYTE = 30;
const STORED_BYTES_PER_MS = 1000;
const FILTER_ENTRY_LENGTH = '/Filter/FlateDecode'.length;

export function getStoredLength(jobs: StreamJob[]): number {
  return jobs.flatMap((job) => job.streams).reduce((total, stream) => total + stream.getContentsSize(), 0);
}

function groupIntoBatches(jobs: StreamJob[]): StreamJob[][] {
  const batches: StreamJob[][] = [];
  let batchLength = Infinity;
  for (const job of jobs) {
    if (batchLength >= BATCH_BYTES) {
      batches.push([]);
      batchLength = 0;
    }
    batches[batches.length - 1].push(job);
    batchLength += getStoredLength([job]);
  }
  return batches;
}

function installIfSmaller(job: StreamJob, deflatedBytes: Uint8Array): void {
  const [stream] = job.streams;
  const addedLength = getFilters(stream).length === 0 ? FILTER_ENTRY_LENGTH : 0;
  if (job.streams.length === 1 && deflatedBytes.length + addedLength >= stream.getContentsSize()) return;
  stream.dict.context.assign(job.ref, createDeflatedStream(stream.dict.clone(), deflatedBytes));
  job.page?.set(PDFName.Contents, job.ref);
}

async function recompressBatch(jobs: StreamJob[], flateLevel: number, pool: WorkerPool): Promise<void> {
  const storedBytes = getStoredLength(jobs);
  const outputs = await pool.runTask(
    recompressStreamsTask,
    () => ({
      streams: jobs.map(({ streams, rewrite }) => ({ parts: streams.map(getStoredData), rewrite })),
      flateLevel,
    }),
    { memoryBytes: MEMORY_PER_STORED_BYTE * storedBytes, durationMs: storedBytes / STORED_BYTES_PER_MS },
  );
  outputs.forEach((output, index) => output && installIfSmaller(jobs[index], output));
}

export async function recompressStreams(jobs: StreamJob[], flateLevel: number, pool: WorkerPool): Promise<void> {
  await Promise.all(groupIntoBatches(jobs).map((batch) => recompressBatch(batch, flateLevel, pool)));
}
