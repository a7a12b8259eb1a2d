import type { CompressProgress, CompressStep } from '@/domain/compress/operations';
import { sumBy } from '@/domain/compress/sums';
import type { ImageJob } from './images/imageJobs';
import { estimateDurationMs } from './images/schedulingHints';

const STEP_START_FRACTIONS: Record<CompressStep, number> = { reading: 0, images: 0.05, writing: 0.95 };

export class ProgressTracker {
  private progress: CompressProgress;

  constructor(
    private readonly reportProgress: (progress: CompressProgress) => void,
    hasTarget: boolean,
  ) {
    this.progress = {
      step: 'reading',
      fraction: 0,
      completedCount: 0,
      totalCount: 0,
      pageIndex: 0,
      passNumber: hasTarget ? 1 : null,
    };
  }

  startStep(step: CompressStep): void {
    this.updateProgress({ step, fraction: STEP_START_FRACTIONS[step] });
  }

  /**
   * Runs `processJob` on all `jobs` at once. The number of passes is not known in advance, so each takes a `share`
   * of the progress that remains.
   */
  trackJobs<Result>(
    jobs: ImageJob[],
    { share, passNumber }: { share: number; passNumber: number | null },
    processJob: (job: ImageJob) => Promise<Result>,
  ): Promise<Result[]> {
    const totalMs = sumBy(jobs, (job) => estimateDurationMs(job.input));
    const fractionPerMs = ((STEP_START_FRACTIONS.writing - this.progress.fraction) * share) / (totalMs + 1);
    this.updateProgress({ passNumber, completedCount: 0, totalCount: jobs.filter((job) => job.isPicture).length });
    return Promise.all(
      jobs.map(async (job) => {
        const result = await processJob(job);
        this.updateProgress({
          fraction: this.progress.fraction + estimateDurationMs(job.input) * fractionPerMs,
          completedCount: this.progress.completedCount + (job.isPicture ? 1 : 0),
          pageIndex: job.pageIndex,
        });
        return result;
      }),
    );
  }

  private updateProgress(changes: Partial<CompressProgress>): void {
    this.progress = { ...this.progress, ...changes };
    this.reportProgress(this.progress);
  }
}
