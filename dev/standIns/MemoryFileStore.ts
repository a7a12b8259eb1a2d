import { toByteArray } from 'base64-js';
import { sliceChunk, type FileChunk } from '@/domain/engineProtocol';
import { SlimleafError } from '@/domain/errors';
import { concatBytes, getTotalLength } from '@/engine/runtime/bytes';
import type { FileInfo, FileStore } from '@/services/device/FileStore';

export const STORAGE_MODES = ['available', 'full'] as const;

export interface MemoryFile {
  chunks: Uint8Array[];
  modifiedAtMs: number;
}

export class MemoryFileStore implements FileStore {
  readonly cacheDirectoryUri = 'memory:///cache';
  readonly files = new Map<string, MemoryFile>();
  mode: (typeof STORAGE_MODES)[number] = 'available';

  constructor(readonly dataDirectoryUri = 'memory:///data') {}

  getBytes(uri: string): Uint8Array {
    const file = this.getFile(uri);
    if (file.chunks.length !== 1) file.chunks = [concatBytes(file.chunks)];
    return file.chunks[0];
  }

  async getInfo(uri: string): Promise<FileInfo | null> {
    const file = this.files.get(uri);
    return file ? { sizeBytes: getTotalLength(file.chunks), modifiedAtMs: file.modifiedAtMs } : null;
  }

  async listNames(directoryUri: string): Promise<string[]> {
    const names = this.listDescendants(directoryUri).map((uri) => uri.slice(directoryUri.length + 1).split('/')[0]);
    return [...new Set(names)].map(decodeURIComponent);
  }

  async readChunk(uri: string, position: number): Promise<FileChunk> {
    return sliceChunk(this.getBytes(uri), position);
  }

  async writeChunk(uri: string, position: number, base64: string): Promise<void> {
    this.assertFreeSpace(uri);
    const earlierChunks = position === 0 ? [] : this.getFile(uri).chunks;
    await this.putFile(uri, { chunks: [...earlierChunks, toByteArray(base64)], modifiedAtMs: Date.now() });
  }

  async copyFile(sourceUri: string, destinationUri: string): Promise<void> {
    this.assertFreeSpace(destinationUri);
    await this.linkFile(sourceUri, destinationUri);
  }

  async moveFile(sourceUri: string, destinationUri: string): Promise<void> {
    await this.linkFile(sourceUri, destinationUri);
    await this.removeFile(sourceUri);
  }

  async deleteEntry(uri: string): Promise<void> {
    await Promise.all([uri, ...this.listDescendants(uri)].map((fileUri) => this.removeFile(fileUri)));
  }

  getImageUri(uri: string): string {
    return uri;
  }

  protected async putFile(uri: string, file: MemoryFile): Promise<void> {
    this.files.set(uri, file);
  }

  protected async removeFile(uri: string): Promise<void> {
    this.files.delete(uri);
  }

  private getFile(uri: string): MemoryFile {
    const file = this.files.get(uri);
    if (!file) throw new SlimleafError('fileNotFound', `no such file: ${uri}`);
    return file;
  }

  private async linkFile(sourceUri: string, destinationUri: string): Promise<void> {
    if (this.files.has(destinationUri)) throw new Error(`destinationUri ${destinationUri} exists`);
    await this.putFile(destinationUri, { ...this.getFile(sourceUri) });
  }

  private listDescendants(directoryUri: string): string[] {
    return [...this.files.keys()].filter((uri) => uri.startsWith(`${directoryUri}/`));
  }

  private assertFreeSpace(uri: string): void {
    if (this.mode === 'full') throw new SlimleafError('storageFull', `no space left for ${uri}`);
  }
}
