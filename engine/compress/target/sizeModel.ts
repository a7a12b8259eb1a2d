import { POINTS_PER_INCH } from '@/domain/geometry';
import { clampNumber } from '@/domain/numbers';
import type { Compression } from '@/engine/compress/compressionPass';
import type { ImageJob } from '@/engine/compress/images/imageJobs';
import type { ImageSettings } from '@/engine/compress/images/imageSettings';
import { groupJobs, guessOutputBytes } from '@/engine/compress/images/jobGroups';
import { estimateImage } from '@/engine/compress/images/runImageTasks';
import { listScanProbeDpis } from '@/engine/compress/images/scanPlan';
import { estimateDurationMs } from '@/engine/compress/images/schedulingHints';
import { FULL_DPI_LEVEL, MAX_LEVEL, MIN_LEVEL, getDpiLevel, getLevelSettings, interpolateAtLevel } from './levels';

/** Estimates of the stream bytes of one image. */
interface SizeCurve {
  losslessBytes: number;
  estimateBytes(level: number): number;
}

export interface SizeModel extends SizeCurve {
  jobIndex: number;
  durationMs: number;
}

const PROBE_PROGRESS_SHARE = 0.2;
const PROBED_IMAGE_COUNT = 32;
/** Where the size of an image is compared with that of the probed image of its group. */
const SCALE_LEVELS = [MIN_LEVEL, 0.25, 0.5, 0.75, FULL_DPI_LEVEL];

function getProbeLevels({ input: { image, placement } }: ImageJob): number[] {
  const { width, bitsPerComponent } = image.source;
  const isBilevel = bitsPerComponent === 1;
  const dpi = placement ? (width * POINTS_PER_INCH) / placement.drawnSize.width : Infinity;
  const nativeLevel = clampNumber(getDpiLevel(dpi, isBilevel), MIN_LEVEL, FULL_DPI_LEVEL);
  const scanDpis = placement && !isBilevel ? listScanProbeDpis(dpi, placement.drawnSize) : [];
  const dpiLevels = scanDpis.length > 0 ? scanDpis.map((scanDpi) => getDpiLevel(scanDpi, false)) : [nativeLevel / 2];
  return [MIN_LEVEL, ...dpiLevels, nativeLevel, (FULL_DPI_LEVEL + MAX_LEVEL) / 2, MAX_LEVEL];
}

async function probeImage({ pool }: Compression, job: ImageJob, grayscale: boolean): Promise<SizeCurve> {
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

/** Returns a curve for `job`, given that of the similar `probedJob`. */
function transferCurve(curve: SizeCurve, probedJob: ImageJob, job: ImageJob): SizeCurve {
  if (job === probedJob) return curve;
  const getScale = (settings: ImageSettings | null): number =>
    guessOutputBytes(job, settings) / guessOutputBytes(probedJob, settings);
  const scales = SCALE_LEVELS.map((level) => getScale(getLevelSettings(level, false)));
  return {
    losslessBytes: curve.losslessBytes * getScale(null),
    estimateBytes: (level) => curve.estimateBytes(level) * interpolateAtLevel(SCALE_LEVELS, scales, level),
  };
}

/** Encodes samples of the images at a few levels, and returns a model for each job. */
export async function createSizeModels(compression: Compression, grayscale: boolean): Promise<SizeModel[]> {
  const { jobs, tracker } = compression;
  const groups = groupJobs(jobs, PROBED_IMAGE_COUNT, getLevelSettings(FULL_DPI_LEVEL, grayscale));
  const probedJobs = groups.map(({ representative }) => representative);
  const progress = { share: PROBE_PROGRESS_SHARE, passNumber: 1 };
  const curves = await tracker.trackJobs(probedJobs, progress, (job) => probeImage(compression, job, grayscale));
  const groupIndexes = new Map(groups.flatMap((group, groupIndex) => group.jobs.map((job) => [job, groupIndex])));
  return jobs.map((job, jobIndex) => {
    const groupIndex = groupIndexes.get(job) ?? 0;
    const curve = transferCurve(curves[groupIndex], probedJobs[groupIndex], job);
    return { ...curve, jobIndex, durationMs: estimateDurationMs(job.input) };
  });
}
