import { sumBy } from '@/domain/compress/sums';
import type { ImageJob } from '@/engine/compress/images/imageJobs';
import { estimateDurationMs, estimateDecodedBytes } from '@/engine/compress/images/schedulingHints';

const MAX_RETAINED_BYTES_PER_WORKER = 40_000_000;
/** In a document of many images, retaining a few would hold memory and save little. */
const MIN_DURATION_SHARE = 0.3;

let searchCount = 0;

/** Marks the first of `jobs`, one for each worker, to stay decoded from the probe through every pass. */
export function retainImages(jobs: ImageJob[], workerCount: number): ImageJob[] {
  const getDuration = ({ input }: ImageJob): number => estimateDurationMs(input);
  if (sumBy(jobs.slice(0, workerCount), getDuration) < MIN_DURATION_SHARE * sumBy(jobs, getDuration)) return jobs;
  searchCount++;
  return jobs.map((job, index) => {
    const isRetained = index < workerCount && estimateDecodedBytes(job.input) <= MAX_RETAINED_BYTES_PER_WORKER;
    return isRetained ? { ...job, input: { ...job.input, retentionKey: `${searchCount}/${index}` } } : job;
  });
}
