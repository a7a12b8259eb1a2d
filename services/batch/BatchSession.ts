import type { BatchItem } from '@/domain/batch/batchJob';
import { getOutputName } from '@/domain/batch/outputName';
import type { CompressRequest } from '@/domain/compress/operations';
import { PDF_MIME_TYPE } from '@/domain/pdf';
import type { AppServices } from '@/services/AppServices';
import type { PickedFile } from '@/services/device/FilePicker';
import type { OutgoingFile } from '@/services/device/ShareTarget';
import { BatchQueue } from './BatchQueue';

export type BatchOptions = Pick<CompressRequest, 'settings' | 'removeSignatures'>;

/** A batch in the app. It owns the temporary copies of its inputs and its outputs until `discardFiles`. */
export class BatchSession {
  readonly queue = new BatchQueue();
  private readonly savedUris = new Set<string>();
  private controller = new AbortController();
  private currentRun = Promise.resolve();

  constructor(private readonly services: AppServices) {}

  async addFiles(files: PickedFile[]): Promise<void> {
    const infos = await Promise.all(files.map(({ uri }) => this.services.fileStore.getInfo(uri)));
    this.queue.addFiles(
      files.map(({ uri, name }, index) => ({ fileUri: uri, name, originalBytes: infos[index]?.sizeBytes ?? 0 })),
    );
  }

  /** Only before the batch has started. */
  async removeFile({ fileUri }: BatchItem): Promise<void> {
    this.queue.setFiles(this.queue.getItems().filter((item) => item.fileUri !== fileUri));
    await this.services.temporaryFiles.discardEntry(fileUri);
  }

  /** Resolves when no file is waiting, or after `stopRun`. */
  startRun(options: BatchOptions): Promise<void> {
    if (this.queue.store.getState().isRunning) return this.currentRun;
    const { engine, temporaryFiles } = this.services;
    this.controller = new AbortController();
    this.currentRun = this.queue.runItems({
      signal: this.controller.signal,
      async compressFile(uri, callOptions) {
        const outputUri = temporaryFiles.createFileUri();
        const request = { ...options, source: { uri }, outputUri };
        return { outputUri, result: await engine.run('compress.compressPdf', request, callOptions) };
      },
    });
    return this.currentRun;
  }

  stopRun(): Promise<void> {
    this.controller.abort();
    return this.currentRun;
  }

  countUnsavedOutputs(): number {
    return this.listOutputs().filter(({ uri }) => !this.savedUris.has(uri)).length;
  }

  /** Copies every output to a directory that the user chooses. Resolves to their count, or to 0 on a cancellation. */
  async saveOutputs(): Promise<number> {
    const outputs = this.listOutputs();
    if (!(await this.services.shareTarget.saveFiles(outputs))) return 0;
    outputs.forEach(({ uri }) => this.savedUris.add(uri));
    return outputs.length;
  }

  /** Deletes the outputs and queues every file again. */
  async discardOutputs(): Promise<void> {
    await this.stopRun();
    const outputs = this.listOutputs();
    this.queue.setFiles(this.queue.getItems());
    await this.services.temporaryFiles.discardFiles(outputs);
  }

  async discardFiles(): Promise<void> {
    await this.discardOutputs();
    const items = this.queue.getItems();
    this.queue.setFiles([]);
    await Promise.all(items.map(({ fileUri }) => this.services.temporaryFiles.discardEntry(fileUri)));
  }

  private listOutputs(): OutgoingFile[] {
    const { suffix } = this.services.preferences.getValue();
    return this.queue
      .getItems()
      .flatMap(({ name, outputUri }) =>
        outputUri ? [{ uri: outputUri, name: getOutputName(name, suffix), mimeType: PDF_MIME_TYPE }] : [],
      );
  }
}
