import { MAX_TARGET_PASS_COUNT } from '@/domain/compress/settings';
import { serializePass, type Compression, type PassOutput } from '@/engine/compress/compressionPass';
import type { ImageSettings } from '@/engine/compress/images/imageSettings';
import { compressImage } from '@/engine/compress/images/runImageTasks';

/** Fractions of the target size. */
export const AIMED_USAGE = 0.975;
const SUFFICIENT_USAGE = 0.95;
/** Allows for the dictionaries of an image, which differ between its encodings. */
const DICTIONARY_MARGIN_BYTES = 100;
const PASS_PROGRESS_SHARE = 0.75;

/** Encodes and serializes the passes of one target search, and counts them. */
export class PassRunner {
  passCount = 0;

  constructor(
    readonly compression: Compression,
    readonly targetBytes: number,
  ) {}

  get remainingPassCount(): number {
    return MAX_TARGET_PASS_COUNT - this.passCount;
  }

  isWithinTarget({ serialized }: PassOutput): boolean {
    return serialized.sizeBytes <= this.targetBytes;
  }

  isSufficient(output: PassOutput): boolean {
    return this.isWithinTarget(output) && output.serialized.sizeBytes >= SUFFICIENT_USAGE * this.targetBytes;
  }

  /** Encodes the jobs at `jobIndexes`. The other images are those of `base`. */
  async runPass(settings: ImageSettings | null, jobIndexes: number[], base: PassOutput | null): Promise<PassOutput> {
    const { jobs, pool, tracker } = this.compression;
    const newImages = await tracker.trackJobs(
      jobIndexes.map((jobIndex) => jobs[jobIndex]),
      { share: PASS_PROGRESS_SHARE, passNumber: ++this.passCount },
      (job) => compressImage(pool, job, settings),
    );
    const images = [...(base?.images ?? [])];
    jobIndexes.forEach((jobIndex, index) => (images[jobIndex] = newImages[index]));
    return serializePass(this.compression, settings, images);
  }

  /** Spends the bytes that `fitting` leaves on the sharper images of `oversized`. */
  async mixOutputs(fitting: PassOutput, oversized: PassOutput): Promise<PassOutput> {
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
