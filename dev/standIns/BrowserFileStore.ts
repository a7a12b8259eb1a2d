import { del, entries, set } from 'idb-keyval';
import { MemoryFileStore, type MemoryFile } from './MemoryFileStore';

/** Keeps the data directory in IndexedDB, so that it survives a reload. */
export class BrowserFileStore extends MemoryFileStore {
  private readonly objectUrls = new WeakMap<MemoryFile, string>();

  async restoreFiles(): Promise<void> {
    for (const [uri, file] of await entries<string, MemoryFile>()) this.files.set(uri, file);
  }

  override getImageUri(uri: string): string {
    const file = this.files.get(uri);
    if (!file) return 'data:,';
    const objectUrl = this.objectUrls.get(file) ?? URL.createObjectURL(new Blob(file.chunks as BlobPart[]));
    this.objectUrls.set(file, objectUrl);
    return objectUrl;
  }

  protected override async putFile(uri: string, file: MemoryFile): Promise<void> {
    if (uri.startsWith(this.dataDirectoryUri)) await set(uri, file);
    await super.putFile(uri, file);
  }

  protected override async removeFile(uri: string): Promise<void> {
    if (uri.startsWith(this.dataDirectoryUri)) await del(uri);
    await super.removeFile(uri);
  }
}
