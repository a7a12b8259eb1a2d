import { throwIfCancelled } from '@/domain/errors';
import type { CountProgress } from '@/domain/operations';
import { yieldToEventLoop } from '@/engine/runtime/WorkerPool';
import type { ConversionContext } from './converter';

const TOTAL_PERCENT = 100;
/** The paragraphs and tables that are read or laid out between two progress reports. */
export const BLOCKS_PER_REPORT = 100;

function mapProgress(context: ConversionContext, startPercent: number, endPercent: number): ConversionContext {
  let reportedPercent = startPercent;
  const reportProgress = ({ completedCount, totalCount }: CountProgress): void => {
    const percent = Math.floor(startPercent + ((endPercent - startPercent) * completedCount) / totalCount);
    if (percent <= reportedPercent) return;
    reportedPercent = percent;
    context.reportProgress({ completedCount: percent, totalCount: TOTAL_PERCENT });
  };
  return { ...context, reportProgress };
}

/** Returns the contexts of two consecutive phases. The first reports up to `firstPercent` of `context`'s progress. */
export function splitProgress(
  context: ConversionContext,
  firstPercent: number,
): [ConversionContext, ConversionContext] {
  return [mapProgress(context, 0, firstPercent), mapProgress(context, firstPercent, TOTAL_PERCENT)];
}

/** Reports `progress`, lets queued messages be delivered, and throws if the conversion is cancelled. */
export async function reportAndYield(context: ConversionContext, progress: CountProgress): Promise<void> {
  context.reportProgress(progress);
  await yieldToEventLoop();
  throwIfCancelled(context.signal);
}
