import { toByteArray } from 'base64-js';
import { CHUNK_BYTES } from '@/domain/engineProtocol';
import type { FileStore } from '@/services/device/FileStore';
import type { OutgoingFile } from '@/services/device/ShareTarget';

/** Chromium drops downloads that start faster than ten a second. */
const DOWNLOAD_INTERVAL_MS = 120;

async function readBlob(fileStore: FileStore, { uri, mimeType }: OutgoingFile): Promise<Blob> {
  const parts: Blob[] = [];
  for (let position = 0, sizeBytes = Infinity; position < sizeBytes; position += CHUNK_BYTES) {
    const chunk = await fileStore.readChunk(uri, position);
    parts.push(new Blob([toByteArray(chunk.base64) as BlobPart]));
    sizeBytes = chunk.sizeBytes;
  }
  return new Blob(parts, { type: mimeType });
}

/** Hands stored files to the browser, which puts them in the user's Downloads directory under unused names. */
export async function downloadFiles(fileStore: FileStore, files: OutgoingFile[]): Promise<void> {
  for (const file of files) {
    const href = URL.createObjectURL(await readBlob(fileStore, file));
    Object.assign(document.createElement('a'), { href, download: file.name }).click();
    await new Promise((resolve) => setTimeout(resolve, DOWNLOAD_INTERVAL_MS));
    URL.revokeObjectURL(href);
  }
}
