import { formatError } from '@/cli/terminal';
import type { BatchItem, BatchTotals } from '@/domain/batch/batchJob';
import { formatByteSize } from '@/domain/byteSize';
import { getSavingPercent, type CompressionResult } from '@/domain/compress/result';
import { SlimleafError, type SerializedError } from '@/domain/errors';

function formatSaving(originalBytes: number, outputBytes: number): string {
  if (outputBytes >= originalBytes) return `Already optimised (${formatByteSize(originalBytes)})`;
  const savingPercent = getSavingPercent(originalBytes, outputBytes);
  return `${formatByteSize(originalBytes)} -> ${formatByteSize(outputBytes)} (-${savingPercent}%)`;
}

export function formatResult({ originalBytes, outputBytes }: CompressionResult, outputPath: string): string {
  return `${formatSaving(originalBytes, outputBytes)}: ${outputPath}`;
}

export function formatMissedTarget({ outputBytes, outputBreakdown }: CompressionResult): string {
  const shares = Object.entries(outputBreakdown)
    .filter(([, bytes]) => bytes > 0)
    .sort(([, first], [, second]) => second - first)
    .map(([category, bytes]) => `${category} ${formatByteSize(bytes)}`);
  return `Target not met. Smallest possible: ${formatByteSize(outputBytes)} (${shares.join(', ')})`;
}

export function formatDoneItem({ originalBytes, savedBytes, targetMet, outputUri }: BatchItem): string {
  const saving = formatSaving(originalBytes, originalBytes - savedBytes);
  return `${saving}${targetMet ? '' : ', target not met'}: ${outputUri}`;
}

export function formatRejectedItem({ status, fileUri }: BatchItem, { code, message }: SerializedError): string {
  return `${status}: ${fileUri}: ${formatError(new SlimleafError(code, message))}`;
}

export function formatTotals({ counts, originalBytes, savedBytes }: BatchTotals): string {
  const countText = `${counts.done} done, ${counts.skipped} skipped, ${counts.failed} failed`;
  return counts.done > 0 ? `${countText}. ${formatSaving(originalBytes, originalBytes - savedBytes)}` : countText;
}
