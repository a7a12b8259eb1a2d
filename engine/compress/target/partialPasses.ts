// A pass that ends near the target is corrected by encoding only some of its images again.
import { sumBy } from '@/domain/compress/sums';
import type { PassOutput } from '@/engine/compress/compressionPass';
import { MAX_LEVEL, MIN_LEVEL, findHighestLevel } from './levels';
import type { SizeModel } from './sizeModel';

/** An image may differ by this share from its size at the level of the others. */
const MAX_SIZE_CHANGE = 0.2;
/** Beyond this share of the time of a full pass, a full pass is worth its more even quality. */
const MAX_DURATION_SHARE = 0.6;
/** An estimate of a lossless size is within about this factor of the real size. */
export const LOSSLESS_ESTIMATE_MARGIN = 1.15;

/**
 * Returns the images that add `changeBytes`, which may be negative, in the least time, and the level that they need.
 * Returns null if that takes a full pass.
 */
export function planAdjustment(
  models: SizeModel[],
  { images, level }: PassOutput & { level: number },
  changeBytes: number,
): { jobIndexes: number[]; level: number } | null {
  const getBytes = ({ jobIndex }: SizeModel): number => images[jobIndex].sizeBytes;
  const sumDurations = (list: SizeModel[]): number => sumBy(list, ({ durationMs }) => durationMs);
  const candidates = models
    .filter(({ jobIndex }) => images[jobIndex].isLossy)
    .sort((first, second) => getBytes(second) / second.durationMs - getBytes(first) / first.durationMs);
  const neededBytes = Math.abs(changeBytes) / MAX_SIZE_CHANGE;
  const selected: SizeModel[] = [];
  let selectedBytes = 0;
  for (const model of candidates) {
    if (selectedBytes >= neededBytes) break;
    selected.push(model);
    selectedBytes += getBytes(model);
  }
  if (selectedBytes < neededBytes || sumDurations(selected) > MAX_DURATION_SHARE * sumDurations(models)) return null;

  const isWithinAim = (newLevel: number): boolean =>
    sumBy(selected, (model) => (getBytes(model) * model.estimateBytes(newLevel)) / model.estimateBytes(level)) <=
    selectedBytes + changeBytes;
  if (isWithinAim(MAX_LEVEL) || !isWithinAim(MIN_LEVEL)) return null;
  const [low, high] = changeBytes > 0 ? [level, MAX_LEVEL] : [MIN_LEVEL, level];
  const jobIndexes = selected.map(({ jobIndex }) => jobIndex).sort((first, second) => first - second);
  return { jobIndexes, level: findHighestLevel(low, high, isWithinAim) };
}

/** Returns the indexes of the lossy images whose lossless encodings may fit into `spareBytes`. */
export function selectLosslessJobs(models: SizeModel[], { images }: PassOutput, spareBytes: number): number[] {
  const jobIndexes: number[] = [];
  let remainingBytes = spareBytes;
  for (const { jobIndex, losslessBytes } of models) {
    const { isLossy, sizeBytes } = images[jobIndex];
    const minExtraBytes = Math.max(0, losslessBytes / LOSSLESS_ESTIMATE_MARGIN - sizeBytes);
    if (!isLossy || minExtraBytes > remainingBytes) continue;
    jobIndexes.push(jobIndex);
    // An image that may not fit leaves its bytes to smaller ones.
    if (losslessBytes * LOSSLESS_ESTIMATE_MARGIN - sizeBytes <= remainingBytes) remainingBytes -= minExtraBytes;
  }
  return jobIndexes;
}
