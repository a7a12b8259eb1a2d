import type { FileChunk } from '@/domain/engineProtocol';

export interface FileInfo {
  sizeBytes: number;
  modifiedAtMs: number;
}

/**
 * The app's private storage. URIs are percent-encoded and have no trailing slash. A write creates missing
 * directories and rejects with `storageFull` when the device is full; a read rejects with `fileNotFound`.
 */
export interface FileStore {
  /** Kept, and included in the user's backup on iOS. Its URI can change between launches. */
  readonly dataDirectoryUri: string;
  /** The system may empty it while the app is not running. */
  readonly cacheDirectoryUri: string;
  /** Null when there is no such file. */
  getInfo(uri: string): Promise<FileInfo | null>;
  /** The decoded names of a directory's entries. Empty when there is no such directory. */
  listNames(directoryUri: string): Promise<string[]>;
  /** Reads CHUNK_BYTES, or fewer at the end of the file. */
  readChunk(uri: string, position: number): Promise<FileChunk>;
  /** Position 0 creates or truncates the file; any other position is its current size. */
  writeChunk(uri: string, position: number, base64: string): Promise<void>;
  /** `destinationUri` must not exist. */
  copyFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** Atomic. `destinationUri` must not exist. */
  moveFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** Deletes a file, or a directory with its contents. A missing one is not an error. */
  deleteEntry(uri: string): Promise<void>;
  /** Returns a URI from which an image component can load the file. */
  getImageUri(uri: string): string;
}

export function joinUri(directoryUri: string, ...names: string[]): string {
  return [directoryUri, ...names.map(encodeURIComponent)].join('/');
}

export function isInsideDirectory(uri: string, directoryUri: string): boolean {
  return uri.startsWith(`${directoryUri}/`) && !decodeURIComponent(uri).split(/[/\\]/).includes('..');
}
