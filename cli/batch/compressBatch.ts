import type { CliContext } from '@/cli/context';
import { EXIT_FAILURE, EXIT_TARGET_NOT_MET } from '@/cli/exitCodes';
import type { RewriteOptions } from '@/cli/options';
import { writeOutput } from '@/cli/output';
import { printNotice, printProgress, printResult } from '@/cli/terminal';
import { computeBatchTotals, type BatchItem, type BatchJob } from '@/domain/batch/batchJob';
import type { CompressionSettings } from '@/domain/compress/settings';
import { SlimleafError, throwIfCancelled } from '@/domain/errors';
import { createId } from '@/domain/ids';
import { BatchQueue } from '@/services/batch/BatchQueue';
import { listInputFiles } from './inputFiles';
import { formatDoneItem, formatRejectedItem, formatTotals } from './report';

export const COMPRESSED_SUFFIX = '-compressed';

/** Compares without regard to letter case or Unicode normalization, as Apple's and Windows file systems do. */
function isUsedByBatch(filePath: string, items: BatchItem[]): boolean {
  const toKey = (text: string | null): string | undefined => text?.normalize('NFC').toLowerCase();
  const key = toKey(filePath);
  return items.some(({ fileUri, outputUri }) => toKey(fileUri) === key || toKey(outputUri) === key);
}

/** Prints each item once, as soon as its outcome is known, and the progress of the running one. */
function reportQueueChanges(queue: BatchQueue, options: RewriteOptions): void {
  const reportedItems = new WeakSet<BatchItem>();
  queue.store.subscribe(({ items, fraction }) => {
    for (const [index, item] of items.entries()) {
      if (item.status === 'running')
        printProgress(`File ${index + 1} of ${items.length}: ${Math.round(fraction * 100)}%`);
      if (reportedItems.has(item)) continue;
      reportedItems.add(item);
      if (item.error) printNotice(formatRejectedItem(item, item.error));
      if (item.status === 'done' && !options.json) printResult(options, item, formatDoneItem(item));
    }
  });
}

function getExitCode(items: BatchItem[]): number {
  if (items.some(({ status }) => status === 'failed')) return EXIT_FAILURE;
  return items.some(({ targetMet }) => targetMet === false) ? EXIT_TARGET_NOT_MET : 0;
}

export async function compressBatch(
  inputPaths: string[],
  settings: CompressionSettings,
  options: RewriteOptions,
  { engine, signal }: CliContext,
): Promise<void> {
  if (options.output) throw new SlimleafError('invalidRequest', 'a batch takes --output-directory, not --output');
  const queue = new BatchQueue();
  reportQueueChanges(queue, options);
  queue.addFiles(await listInputFiles(inputPaths));
  await queue.runItems({
    signal,
    async compressFile(inputPath, callOptions) {
      const source = { uri: inputPath, password: process.env.SLIMLEAF_PASSWORD };
      const request = { source, settings, removeSignatures: options.removeSignatures };
      const { outputPath, result } = await writeOutput(
        { inputPath, suffix: COMPRESSED_SUFFIX },
        options,
        (outputUri) => engine.run('compress.compressPdf', { ...request, outputUri }, callOptions),
        ({ targetMet }, preferredPath) => targetMet && !isUsedByBatch(preferredPath, queue.getItems()),
      );
      return { outputUri: outputPath, result };
    },
  });
  const job: BatchJob = { id: createId(), items: queue.getItems(), settings };
  printResult(options, job, formatTotals(computeBatchTotals(job.items)));
  throwIfCancelled(signal);
  process.exitCode = getExitCode(job.items);
}
