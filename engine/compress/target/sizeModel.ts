import { sumBy } from '@/domain/compress/sums';
import { POINTS_PER_INCH } from '@/domain/geometry';
import { clampNumber } from '@/domain/numbers';
import type { Compression } from '@/engine/compress/compressionPass';
import type { ImageJob } from '@/engine/compress/images/imageJobs';
import { estimateImage } from '@/engine/compress/images/runImageTasks';
import { FULL_DPI_LEVEL, MAX_LEVEL, MIN_LEVEL, getDpiLevel, getLevelSettings, interpolateAtLevel } from './levels';

/** Estimates of the stream bytes of all images. */
export interface SizeModel {
  losslessBytes: number;
  estimateBytes(level: number): number;
}

const PROBE_PROGRESS_SHARE = 0.3;

function getProbeLevels({ input: { image, placement } }: ImageJob): number[] {
  const { width, bitsPerComponent } = image.source;
  const dpi = placement ? (width * POINTS_PER_INCH) / placement.drawnSize.width : Infinity;
  const nativeLevel = clampNumber(getDpiLevel(dpi, bitsPerComponent === 1), MIN_LEVEL, FULL_DPI_LEVEL);
  return [MIN_LEVEL, nativeLevel / 2, nativeLevel, (FULL_DPI_LEVEL + MAX_LEVEL) / 2, MAX_LEVEL];
}

async function probeImage({ pool }: Compression, job: ImageJob, grayscale: boolean): Promise<SizeModel> {
  const levels = getProbeLevels(job);
  const { losslessBytes, lossyBytes } = await estimateImage(
    pool,
    job,
    levels.map((level) => getLevelSettings(level, grayscale)),
  );
  const sizes = lossyBytes.map((bytes) => Math.max(1, bytes < Infinity ? bytes : losslessBytes));
  // Nothing changes between the image's own resolution and the full DPI.
  const qualityIndex = levels.findIndex((level) => level > FULL_DPI_LEVEL);
  levels.splice(qualityIndex, 0, FULL_DPI_LEVEL);
  sizes.splice(qualityIndex, 0, sizes[qualityIndex - 1]);
  return { losslessBytes, estimateBytes: (level) => Math.min(losslessBytes, interpolateAtLevel(levels, sizes, level)) };
}

/** Decodes each image once and encodes a sample of it at a few levels. */
export async function createSizeModel(compression: Compression, grayscale: boolean): Promise<SizeModel> {
  const { jobs, tracker } = compression;
  const models = await tracker.trackJobs(jobs, { share: PROBE_PROGRESS_SHARE, passNumber: 1 }, (job) =>
    probeImage(compression, job, grayscale),
  );
  return {
    losslessBytes: sumBy(models, (model) => model.losslessBytes),
    estimateBytes: (level) => sumBy(models, (model) => model.estimateBytes(level)),
  };
}
