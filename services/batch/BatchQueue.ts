import { createStore } from 'zustand/vanilla';
import { createBatchItem, rejectItem, type BatchFile, type BatchItem } from '@/domain/batch/batchJob';
import type { CompressProgress } from '@/domain/compress/operations';
import type { CompressionResult } from '@/domain/compress/result';
import type { CallOptions } from '@/domain/rpc';

interface BatchQueueState {
  items: BatchItem[];
  hasStarted: boolean;
  isRunning: boolean;
  /** The progress of the running item, from 0 to 1. */
  fraction: number;
}

interface BatchRun {
  /** Writes one output. It must leave nothing behind if it rejects. */
  compressFile(
    fileUri: string,
    options: CallOptions<CompressProgress>,
  ): Promise<{ outputUri: string; result: CompressionResult }>;
  /** Stops the run. The running item is queued again, and finished items keep their outputs. */
  signal: AbortSignal;
}

/** The queue of the Batch screen and the command line. It compresses one file at a time, to bound memory. */
export class BatchQueue {
  readonly store = createStore<BatchQueueState>(() => ({
    items: [],
    hasStarted: false,
    isRunning: false,
    fraction: 0,
  }));

  getItems(): BatchItem[] {
    return this.store.getState().items;
  }

  /** A file that is already in the queue is ignored. A run in progress takes the new files too. */
  addFiles(files: BatchFile[]): void {
    const itemsByUri = new Map(this.getItems().map((item) => [item.fileUri, item]));
    for (const file of files) {
      if (!itemsByUri.has(file.fileUri)) itemsByUri.set(file.fileUri, createBatchItem(file));
    }
    this.store.setState({ items: [...itemsByUri.values()] });
  }

  /** Replaces the items, and forgets their results. */
  setFiles(files: BatchFile[]): void {
    this.store.setState({ items: files.map(createBatchItem), hasStarted: false });
  }

  /** Never rejects: each failure is recorded on its item. */
  async runItems(run: BatchRun): Promise<void> {
    this.store.setState({ hasStarted: true, isRunning: true });
    while (!run.signal.aborted) {
      const item = this.getItems().find(({ status }) => status === 'queued');
      if (!item) break;
      this.replaceItem({ ...item, status: 'running' });
      this.replaceItem(await this.compressItem(item, run));
    }
    this.store.setState({ isRunning: false });
  }

  private async compressItem(item: BatchItem, { compressFile, signal }: BatchRun): Promise<BatchItem> {
    try {
      const { outputUri, result } = await compressFile(item.fileUri, {
        signal,
        onProgress: ({ fraction }) => this.store.setState({ fraction }),
      });
      const { originalBytes, outputBytes, targetMet } = result;
      return { ...item, status: 'done', outputUri, originalBytes, savedBytes: originalBytes - outputBytes, targetMet };
    } catch (error) {
      return signal.aborted ? item : rejectItem(item, error);
    }
  }

  private replaceItem(newItem: BatchItem): void {
    const items = this.getItems().map((item) => (item.fileUri === newItem.fileUri ? newItem : item));
    this.store.setState({ items, fraction: 0 });
  }
}
