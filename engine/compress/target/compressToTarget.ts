import { MAX_TARGET_PASS_COUNT } from '@/domain/compress/settings';
import { sumBy } from '@/domain/compress/sums';
import { measureFixedBytes, serializePass, type Compression, type PassOutput } from '@/engine/compress/compressionPass';
import type { ImageSettings } from '@/engine/compress/images/imageSettings';
import { compressImage } from '@/engine/compress/images/runImageTasks';
import { MAX_LEVEL, MIN_LEVEL, getLevelSettings, interpolateAtLevel } from './levels';
import { createSizeModel, type SizeModel } from './sizeModel';

interface LevelOutput extends PassOutput {
  level: number;
}

/** Fractions of the target size. */
const AIMED_USAGE = 0.975;
const SUFFICIENT_USAGE = 0.95;
/** A lossless pass is tried if its estimate is at most this many times the budget. */
const LOSSLESS_ESTIMATE_MARGIN = 1.15;
/** Allows for the dictionaries of an image, which differ between its encodings. */
const DICTIONARY_MARGIN_BYTES = 100;
/** Sizes that still differ across a smaller gap do so because an image changes its codec there. */
const MIN_LEVEL_GAP = 0.004;
const PASS_PROGRESS_SHARE = 0.65;
const BISECTION_STEP_COUNT = 20;

class TargetSearch {
  private passCount = 0;
  /** The highest level that fits, and the lowest that does not. */
  private fitting: LevelOutput | null = null;
  private oversized: LevelOutput | null = null;
  private lossless: PassOutput | null = null;

  constructor(
    private readonly compression: Compression,
    private readonly model: SizeModel,
    private readonly fixedBytes: number,
    private readonly targetBytes: number,
  ) {}

  async findLosslessOutput(): Promise<PassOutput | null> {
    if (this.fixedBytes + this.model.losslessBytes / LOSSLESS_ESTIMATE_MARGIN > this.targetBytes) return null;
    this.lossless = await this.runPass(null);
    return this.isWithinTarget(this.lossless) ? this.lossless : null;
  }

  /** If nothing fits, returns the output of the lowest level. */
  async findLossyOutput(grayscale: boolean): Promise<PassOutput> {
    for (;;) {
      const isLastPass = this.passCount === MAX_TARGET_PASS_COUNT - 1;
      const level = isLastPass && !this.fitting ? MIN_LEVEL : this.predictLevel();
      const output = { level, ...(await this.runPass(getLevelSettings(level, grayscale))) };
      if (this.isWithinTarget(output)) this.fitting = output;
      else this.oversized = output;

      if (this.fitting) {
        const best = this.oversized ? await this.mixOutputs(this.fitting, this.oversized) : this.fitting;
        const isSufficient = best.serialized.sizeBytes >= SUFFICIENT_USAGE * this.targetBytes;
        const levelGap = (this.oversized?.level ?? MAX_LEVEL) - this.fitting.level;
        if (isSufficient || isLastPass) return best;
        if (levelGap < MIN_LEVEL_GAP) return this.oversized ? best : this.restoreLosslessImages(best);
      } else if (level === MIN_LEVEL) {
        return output;
      }
    }
  }

  private isWithinTarget({ serialized }: PassOutput): boolean {
    return serialized.sizeBytes <= this.targetBytes;
  }

  /** Spends what the highest level leaves of the target on images that lose nothing. */
  private async restoreLosslessImages(fitting: PassOutput): Promise<PassOutput> {
    const lossless = fitting.settings?.grayscale ? fitting : (this.lossless ?? (await this.runPass(null)));
    return this.isWithinTarget(lossless) ? lossless : this.mixOutputs(fitting, lossless);
  }

  private async runPass(settings: ImageSettings | null): Promise<PassOutput> {
    const { jobs, pool, tracker } = this.compression;
    const progress = { share: PASS_PROGRESS_SHARE, passNumber: ++this.passCount };
    return serializePass(
      this.compression,
      settings,
      await tracker.trackJobs(jobs, progress, (job) => compressImage(pool, job, settings)),
    );
  }

  /** The model's estimate, corrected by how far it was from the real outputs on either side. */
  private predictBytes(level: number): number {
    const outputs = [this.fitting, this.oversized].filter((output) => output !== null);
    const estimate = this.model.estimateBytes(level);
    if (outputs.length === 0) return this.fixedBytes + estimate;
    const levels = outputs.map((output) => output.level);
    const imageSizes = outputs.map(({ images }) => sumBy(images, (image) => image.sizeBytes));
    const ratios = imageSizes.map((bytes, index) => (bytes + 1) / (this.model.estimateBytes(levels[index]) + 1));
    const fixedSizes = outputs.map(({ serialized }, index) => Math.max(1, serialized.sizeBytes - imageSizes[index]));
    return interpolateAtLevel(levels, fixedSizes, level) + estimate * interpolateAtLevel(levels, ratios, level);
  }

  /** Bisects the predicted size, which costs no encoding. */
  private predictLevel(): number {
    // While no pass has fitted, each aims lower than the one before.
    const aimedBytes = this.targetBytes * AIMED_USAGE ** (this.fitting ? 1 : Math.max(1, this.passCount) ** 2);
    let [low, high] = [this.fitting?.level ?? MIN_LEVEL, this.oversized?.level ?? MAX_LEVEL];
    if (!this.oversized && this.predictBytes(MAX_LEVEL) <= aimedBytes) return MAX_LEVEL;
    for (let step = 0; step < BISECTION_STEP_COUNT; step++) {
      const middle = (low + high) / 2;
      if (this.predictBytes(middle) <= aimedBytes) low = middle;
      else high = middle;
    }
    return low;
  }

  /** Spends the bytes that `fitting` leaves on the sharper images of `oversized`. */
  private async mixOutputs(fitting: PassOutput, oversized: PassOutput): Promise<PassOutput> {
    let spareBytes = this.targetBytes - fitting.serialized.sizeBytes;
    const images = fitting.images.map((image, index) => {
      const extraBytes = oversized.images[index].sizeBytes - image.sizeBytes;
      if (extraBytes <= 0 || extraBytes + DICTIONARY_MARGIN_BYTES > spareBytes) return image;
      spareBytes -= extraBytes + DICTIONARY_MARGIN_BYTES;
      return oversized.images[index];
    });
    if (images.every((image, index) => image === fitting.images[index])) return fitting;
    const mixed = await serializePass(this.compression, fitting.settings, images);
    return this.isWithinTarget(mixed) ? mixed : fitting;
  }
}

/** Returns the sharpest output of at most `targetBytes`, measured on its final bytes, or else the smallest. */
export async function compressToTarget(
  compression: Compression,
  targetBytes: number,
  grayscale: boolean,
): Promise<PassOutput> {
  const [model] = await Promise.all([createSizeModel(compression, grayscale), compression.structureOptimization]);
  const search = new TargetSearch(
    compression,
    model,
    await measureFixedBytes(compression.file, compression.jobs),
    targetBytes,
  );
  return (grayscale ? null : await search.findLosslessOutput()) ?? search.findLossyOutput(grayscale);
}
