import { sumBy } from '@/domain/compress/sums';
import { measureFixedBytes, type Compression, type PassOutput } from '@/engine/compress/compressionPass';
import type { ImageSettings } from '@/engine/compress/images/imageSettings';
import { LevelSearch, type LevelOutput, type SearchSpace } from './LevelSearch';
import { FULL_DPI_LEVEL, MAX_LEVEL, getLevelSettings } from './levels';
import { LOSSLESS_ESTIMATE_MARGIN, selectLosslessJobs } from './partialPasses';
import { PassRunner } from './PassRunner';
import { retainImages } from './retainImages';
import { createSizeModels, type SizeModel } from './sizeModel';

/**
 * The size jumps at a resolution that changes the codec of an image. This fills the rest of the target by raising the
 * quality of the images of `mixed` that are still at the resolution of `fitting`.
 */
function raiseQuality(
  runner: PassRunner,
  space: SearchSpace,
  fitting: LevelOutput,
  mixed: PassOutput,
): Promise<PassOutput> {
  const models = space.models.filter(({ jobIndex }) => mixed.images[jobIndex] === fitting.images[jobIndex]);
  const getSettings = (level: number): ImageSettings => ({
    ...space.getSettings(fitting.level),
    quality: space.getSettings(level).quality,
  });
  return new LevelSearch(runner, { ...space, models, getSettings }, { ...mixed, level: FULL_DPI_LEVEL }).findOutput();
}

/** Spends what the highest level leaves of the target on images that lose nothing. */
async function restoreLosslessImages(
  runner: PassRunner,
  models: SizeModel[],
  fitting: PassOutput,
): Promise<PassOutput> {
  const jobIndexes = selectLosslessJobs(models, fitting, runner.targetBytes - fitting.serialized.sizeBytes);
  if (jobIndexes.length === 0) return fitting;
  const restored = { ...(await runner.runPass(null, jobIndexes, fitting)), settings: fitting.settings };
  return runner.isWithinTarget(restored) ? restored : runner.mixOutputs(fitting, restored);
}

/** Returns the sharpest output of at most `targetBytes`, measured on its final bytes, or else the smallest. */
export async function compressToTarget(
  compression: Compression,
  targetBytes: number,
  grayscale: boolean,
): Promise<PassOutput> {
  const { file, jobs, pool, structureOptimization } = compression;
  const runner = new PassRunner({ ...compression, jobs: retainImages(jobs, pool.concurrency) }, targetBytes);
  const [models] = await Promise.all([createSizeModels(runner.compression, grayscale), structureOptimization]);
  const fixedBytes = await measureFixedBytes(file, jobs);

  const minLosslessBytes = fixedBytes + sumBy(models, (model) => model.losslessBytes) / LOSSLESS_ESTIMATE_MARGIN;
  const lossless =
    minLosslessBytes <= targetBytes && !grayscale ? await runner.runPass(null, [...jobs.keys()], null) : null;
  if (lossless && runner.isWithinTarget(lossless)) return lossless;

  const space = { models, fixedBytes, getSettings: (level: number) => getLevelSettings(level, grayscale) };
  const search = new LevelSearch(runner, space);
  const output = await search.findOutput();
  const { fitting } = search;
  if (!fitting || runner.isSufficient(output) || runner.remainingPassCount === 0) return output;
  if (fitting.level < FULL_DPI_LEVEL) return raiseQuality(runner, space, fitting, output);
  if (fitting.level < MAX_LEVEL || grayscale) return output;
  return lossless ? runner.mixOutputs(output, lossless) : restoreLosslessImages(runner, models, output);
}
