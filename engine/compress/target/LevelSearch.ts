import { sumBy } from '@/domain/compress/sums';
import { clampNumber } from '@/domain/numbers';
import type { PassOutput } from '@/engine/compress/compressionPass';
import type { ImageSettings } from '@/engine/compress/images/imageSettings';
import { FULL_DPI_LEVEL, MAX_LEVEL, MIN_LEVEL, findHighestLevel, interpolateAtLevel } from './levels';
import { planAdjustment } from './partialPasses';
import { AIMED_USAGE, type PassRunner } from './PassRunner';
import type { SizeModel } from './sizeModel';

export interface LevelOutput extends PassOutput {
  level: number;
}

export interface SearchSpace {
  /** Of the images that the search encodes. */
  models: SizeModel[];
  /** The size of everything else, as far as it is known before the first pass. */
  fixedBytes: number;
  getSettings(level: number): ImageSettings;
}

/** Sizes that still differ across a smaller gap do so because an image changes its codec there. */
const MIN_LEVEL_GAPS = { resolution: 0.04, quality: 0.004 };
/** Filling more of the target from a sharper pass would leave some pages clearly worse than others. */
const MIN_USAGE_TO_MIX = 0.75;
/** The passes that adjustments leave for full ones. */
const RESERVED_PASS_COUNT = 4;
/** Bounds how much more slowly than the model a real size is taken to fall. */
const MIN_SLOPE_RATIO = 0.3;

/** Finds the highest level whose output is within the target. */
export class LevelSearch {
  /** In descending order of level. */
  private readonly oversizedOutputs: LevelOutput[] = [];

  constructor(
    private readonly runner: PassRunner,
    private readonly space: SearchSpace,
    /** The output of the highest level that is known to fit. */
    public fitting: LevelOutput | null = null,
  ) {}

  /** If nothing fits, returns the output of the lowest level. */
  async findOutput(): Promise<PassOutput> {
    const { runner, space } = this;
    const jobIndexes = space.models.map(({ jobIndex }) => jobIndex);
    for (;;) {
      const level = runner.remainingPassCount === 1 && !this.fitting ? MIN_LEVEL : this.predictLevel();
      const output = { level, ...(await runner.runPass(space.getSettings(level), jobIndexes, this.fitting)) };
      if (runner.isWithinTarget(output)) this.fitting = output;
      else if (level === MIN_LEVEL) return output;
      else this.oversizedOutputs.push(output);

      if (this.fitting) {
        const isFinal = runner.remainingPassCount === 0 || this.hasConverged(this.fitting);
        const canMix = isFinal || this.fitting.serialized.sizeBytes >= MIN_USAGE_TO_MIX * runner.targetBytes;
        const best = this.oversized && canMix ? await runner.mixOutputs(this.fitting, this.oversized) : this.fitting;
        if (isFinal || runner.isSufficient(best)) return best;
      }
      const adjusted = runner.remainingPassCount > RESERVED_PASS_COUNT ? await this.adjustOutput(output) : null;
      if (adjusted && runner.isSufficient(adjusted)) return adjusted;
    }
  }

  /** The output of the lowest level that is known not to fit. */
  private get oversized(): LevelOutput | undefined {
    return this.oversizedOutputs.at(-1);
  }

  private hasConverged({ level }: LevelOutput): boolean {
    const minGap = MIN_LEVEL_GAPS[level < FULL_DPI_LEVEL ? 'resolution' : 'quality'];
    return (this.oversized?.level ?? MAX_LEVEL) - level < minGap;
  }

  /** Returns null unless a part of the images can bring `output` to the target. */
  private async adjustOutput(output: LevelOutput): Promise<PassOutput | null> {
    const { runner, space } = this;
    const plan = planAdjustment(space.models, output, AIMED_USAGE * runner.targetBytes - output.serialized.sizeBytes);
    if (!plan) return null;
    const pass = await runner.runPass(space.getSettings(plan.level), plan.jobIndexes, output);
    const adjusted = { ...pass, settings: plan.level < output.level ? pass.settings : output.settings };
    if (runner.isWithinTarget(adjusted) === runner.isWithinTarget(output)) return adjusted;
    return runner.isWithinTarget(adjusted) ? runner.mixOutputs(adjusted, output) : runner.mixOutputs(output, adjusted);
  }

  private estimateImageBytes(level: number): number {
    return sumBy(this.space.models, (model) => model.estimateBytes(level)) + 1;
  }

  private getImageBytes({ images }: PassOutput): number {
    return sumBy(this.space.models, ({ jobIndex }) => images[jobIndex].sizeBytes) + 1;
  }

  /** The logarithmic slope of the real size between the last two oversized passes, relative to the model's. */
  private getSlopeRatio(): number {
    const [higher, lower] = this.oversizedOutputs.slice(-2);
    if (this.fitting || !lower) return 1;
    const modelSlope = Math.log(this.estimateImageBytes(higher.level) / this.estimateImageBytes(lower.level));
    const realSlope = Math.log(this.getImageBytes(higher) / this.getImageBytes(lower));
    return modelSlope > 0 ? clampNumber(realSlope / modelSlope, MIN_SLOPE_RATIO, 1) : 1;
  }

  /** The model's estimate, corrected by how far it was from the real outputs on either side. */
  private predictBytes(level: number): number {
    const outputs = [this.fitting, this.oversized].flatMap((output) => output ?? []);
    const estimate = this.estimateImageBytes(level);
    if (outputs.length === 0) return this.space.fixedBytes + estimate;
    const levels = outputs.map((output) => output.level);
    const interpolateOutputs = (getValue: (output: LevelOutput) => number): number =>
      interpolateAtLevel(levels, outputs.map(getValue), level);
    const fixedBytes = interpolateOutputs((output) =>
      Math.max(1, output.serialized.sizeBytes - this.getImageBytes(output)),
    );
    const change = estimate / interpolateOutputs((output) => this.estimateImageBytes(output.level));
    return fixedBytes + interpolateOutputs((output) => this.getImageBytes(output)) * change ** this.getSlopeRatio();
  }

  private predictLevel(): number {
    // If even the third pass is oversized, each aims lower than the one before.
    const exponent = this.fitting ? 1 : Math.max(1, this.oversizedOutputs.length - 1) ** 2;
    const isWithinAim = (level: number): boolean =>
      this.predictBytes(level) <= this.runner.targetBytes * AIMED_USAGE ** exponent;
    if (!this.oversized && isWithinAim(MAX_LEVEL)) return MAX_LEVEL;
    return findHighestLevel(this.fitting?.level ?? MIN_LEVEL, this.oversized?.level ?? MAX_LEVEL, isWithinAim);
  }
}
