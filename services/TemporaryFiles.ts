import { createId } from '@/domain/ids';
import { joinUri, type FileStore } from './device/FileStore';

/** Holds one subdirectory per launch, so that clearing old files cannot race with a file that launched the app. */
const DIRECTORY_NAME = 'temporary';
const LAUNCH_ID = createId();
const SHARED_DIRECTORY_NAME = 'shared';

/** Locations for results that are not in the library yet. Whatever a killed app leaves there is deleted at next launch. */
export class TemporaryFiles {
  private readonly directoryUri: string;

  constructor(private readonly fileStore: FileStore) {
    this.directoryUri = joinUri(fileStore.cacheDirectoryUri, DIRECTORY_NAME);
  }

  /** Nothing is created until something is written there. */
  createDirectoryUri(): string {
    return joinUri(this.directoryUri, LAUNCH_ID, createId());
  }

  createFileUri(extension = 'pdf'): string {
    return `${this.createDirectoryUri()}.${extension}`;
  }

  /** For the copy of a file that the share sheet hands to another app. */
  createSharedCopyUri(name: string): string {
    return joinUri(this.directoryUri, LAUNCH_ID, SHARED_DIRECTORY_NAME, createId(), name);
  }

  discardSharedCopies(): Promise<void> {
    return this.discardEntry(joinUri(this.directoryUri, LAUNCH_ID, SHARED_DIRECTORY_NAME));
  }

  /** Never rejects: a failed clean-up must not hide the outcome of the work before it. */
  async discardEntry(uri: string): Promise<void> {
    await this.fileStore.deleteEntry(uri).catch(() => undefined);
  }

  async discardFiles(files: readonly { uri: string }[]): Promise<void> {
    await Promise.all(files.map(({ uri }) => this.discardEntry(uri)));
  }

  /** Runs `action` with a new file URI, and deletes the file afterwards unless `action` moved it. */
  async withFileUri<Result>(action: (uri: string) => Promise<Result>, extension?: string): Promise<Result> {
    const uri = this.createFileUri(extension);
    try {
      return await action(uri);
    } finally {
      await this.discardEntry(uri);
    }
  }

  async discardEarlierLaunches(): Promise<void> {
    const staleNames = (await this.fileStore.listNames(this.directoryUri)).filter((name) => name !== LAUNCH_ID);
    await Promise.all(staleNames.map((name) => this.discardEntry(joinUri(this.directoryUri, name))));
  }
}
