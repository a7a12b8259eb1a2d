import { fromByteArray } from 'base64-js';
import { CHUNK_BYTES } from '@/domain/engineProtocol';
import { splitFileName } from '@/domain/fileNames';
import { MAX_DESKTOP_FILE_BYTES, assertFileSize } from '@/domain/limits';
import type { PickedFile } from '@/services/device/FilePicker';
import type { FileStore } from '@/services/device/FileStore';
import { TemporaryFiles } from '@/services/TemporaryFiles';

async function writeBlob(fileStore: FileStore, uri: string, blob: Blob): Promise<void> {
  let position = 0;
  do {
    const chunk = new Uint8Array(await blob.slice(position, position + CHUNK_BYTES).arrayBuffer());
    await fileStore.writeChunk(uri, position, fromByteArray(chunk));
    position += CHUNK_BYTES;
  } while (position < blob.size);
}

/** Copies files that the user picked or dropped into temporary storage. A failure leaves no copy. */
export async function copyDomFiles(fileStore: FileStore, files: File[]): Promise<PickedFile[]> {
  files.forEach((file) => assertFileSize(file.size, MAX_DESKTOP_FILE_BYTES));
  const temporaryFiles = new TemporaryFiles(fileStore);
  const copies = files.map(({ name }) => ({
    name,
    uri: temporaryFiles.createFileUri(splitFileName(name).extension || 'bin'),
  }));
  try {
    for (const [index, file] of files.entries()) await writeBlob(fileStore, copies[index].uri, file);
    return copies;
  } catch (error) {
    await Promise.all(copies.map(({ uri }) => temporaryFiles.discardEntry(uri)));
    throw error;
  }
}
