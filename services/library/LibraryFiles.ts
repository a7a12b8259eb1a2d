import { sanitizeFileStem } from '@/domain/fileNames';
import { createId } from '@/domain/ids';
import { joinUri, type FileInfo, type FileStore } from '@/services/device/FileStore';

/** A file is named `DOCUMENT_ID.VERSION_ID.NAME.pdf`, so that the index can be rebuilt from the names alone. */
export interface VersionFile {
  fileName: string;
  documentId: string;
  /** Never reused, so a file's URI identifies its contents. */
  versionId: string;
  name: string;
}

const FILE_NAME_PATTERN = /^([a-z0-9]+)\.([a-z0-9]+)\.([^]+)\.pdf$/;

export function getVersionId(fileName: string): string {
  return fileName.split('.')[1];
}

/** The library's directory of PDFs, and their cached thumbnails. */
export class LibraryFiles {
  private readonly directoryUri: string;

  constructor(private readonly fileStore: FileStore) {
    this.directoryUri = joinUri(fileStore.dataDirectoryUri, 'library');
  }

  getFileUri(fileName: string): string {
    return joinUri(this.directoryUri, fileName);
  }

  getThumbnailDirectoryUri(fileName: string): string {
    return joinUri(this.fileStore.cacheDirectoryUri, 'thumbnails', getVersionId(fileName));
  }

  getFileInfo(fileName: string): Promise<FileInfo | null> {
    return this.fileStore.getInfo(this.getFileUri(fileName));
  }

  async listFiles(): Promise<VersionFile[]> {
    return (await this.fileStore.listNames(this.directoryUri)).flatMap((fileName) => {
      const match = FILE_NAME_PATTERN.exec(fileName);
      return match ? [{ fileName, documentId: match[1], versionId: match[2], name: match[3].normalize('NFC') }] : [];
    });
  }

  /** Moves a finished file into the directory under a new name, which it returns. */
  async addFile(uri: string, documentId: string, name: string): Promise<string> {
    const fileName = `${documentId}.${createId()}.${sanitizeFileStem(name)}.pdf`;
    await this.fileStore.moveFile(uri, this.getFileUri(fileName));
    return fileName;
  }

  /** Thumbnails go first: a file that is left behind is found, and deleted again, at the next launch. */
  async deleteFile(fileName: string): Promise<void> {
    await this.fileStore.deleteEntry(this.getThumbnailDirectoryUri(fileName));
    await this.fileStore.deleteEntry(this.getFileUri(fileName));
  }
}
