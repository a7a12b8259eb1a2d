import type { CompressionSettings } from '@/domain/compress/settings';
import { SlimleafError, serializeError, type ErrorCode, type SerializedError } from '@/domain/errors';
import { splitFileName } from '@/domain/fileNames';

export type BatchStatus = 'queued' | 'running' | 'done' | 'failed' | 'skipped';

export interface BatchFile {
  /** Identifies the item within its batch. */
  fileUri: string;
  name: string;
  originalBytes: number;
}

export interface BatchItem extends BatchFile {
  status: BatchStatus;
  outputUri: string | null;
  savedBytes: number;
  /** False for an output that is the smallest possible but over the target size. Null without an output. */
  targetMet: boolean | null;
  /** Why the file failed or was skipped. */
  error: SerializedError | null;
}

export interface BatchJob {
  id: string;
  items: BatchItem[];
  settings: CompressionSettings;
}

/** The sizes are sums over the items that are done. */
export interface BatchTotals {
  counts: Record<BatchStatus, number>;
  originalBytes: number;
  savedBytes: number;
}

/** These describe a file that a batch must leave alone, so they do not count as failures. */
const SKIP_CODES: ErrorCode[] = [
  'notPdf',
  'passwordRequired',
  'wrongPassword',
  'unsupportedEncryption',
  'signaturePresent',
];

export function rejectItem(item: BatchItem, cause: unknown): BatchItem {
  const error = serializeError(cause);
  return { ...item, status: SKIP_CODES.includes(error.code) ? 'skipped' : 'failed', error };
}

/** A file with another extension is skipped unread: it may be a video of several gigabytes. */
export function createBatchItem(file: BatchFile): BatchItem {
  const item: BatchItem = { ...file, status: 'queued', outputUri: null, savedBytes: 0, targetMet: null, error: null };
  if (mayBePdf(file.name)) return item;
  const { extension } = splitFileName(file.name);
  return rejectItem(item, new SlimleafError('notPdf', `not a PDF: the extension is .${extension}`));
}

export function mayBePdf(fileName: string): boolean {
  return ['pdf', ''].includes(splitFileName(fileName).extension);
}

export function computeBatchTotals(items: BatchItem[]): BatchTotals {
  const counts = { queued: 0, running: 0, done: 0, failed: 0, skipped: 0 };
  const totals = { counts, originalBytes: 0, savedBytes: 0 };
  for (const { status, originalBytes, savedBytes } of items) {
    counts[status]++;
    if (status !== 'done') continue;
    totals.originalBytes += originalBytes;
    totals.savedBytes += savedBytes;
  }
  return totals;
}
