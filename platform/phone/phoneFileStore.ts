import { toByteArray } from 'base64-js';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { readAsStringAsync } from 'expo-file-system/legacy';
import { CHUNK_BYTES } from '@/domain/engineProtocol';
import { SlimleafError } from '@/domain/errors';
import type { FileStore } from '@/services/device/FileStore';
import { attemptWrite } from './attemptWrite';

function getExistingFile(uri: string): File {
  const file = new File(uri);
  if (!file.exists) throw new SlimleafError('fileNotFound', `no such file: ${uri}`);
  return file;
}

export function prepareDestination(uri: string): File {
  const file = new File(uri);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** Uses a handle because, on iOS, `File.write` with `append` cannot report a full disk. */
function writeBytes(uri: string, position: number, bytes: Uint8Array): void {
  if (position === 0) prepareDestination(uri).create({ overwrite: true });
  const handle = new File(uri).open(FileMode.Append);
  try {
    handle.writeBytes(bytes);
  } finally {
    handle.close();
  }
}

export function createPhoneFileStore(): FileStore {
  return {
    dataDirectoryUri: Paths.document.uri.replace(/\/$/, ''),
    cacheDirectoryUri: Paths.cache.uri.replace(/\/$/, ''),
    async getInfo(uri) {
      const file = new File(uri);
      return file.exists ? { sizeBytes: file.size, modifiedAtMs: file.lastModified ?? 0 } : null;
    },
    async listNames(directoryUri) {
      const directory = new Directory(directoryUri);
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },
    async readChunk(uri, position) {
      const sizeBytes = getExistingFile(uri).size;
      const length = Math.min(CHUNK_BYTES, sizeBytes - position);
      // Only the legacy API encodes part of a file natively.
      const base64 = length > 0 ? await readAsStringAsync(uri, { encoding: 'base64', position, length }) : '';
      return { base64, sizeBytes };
    },
    writeChunk: (uri, position, base64) =>
      attemptWrite(CHUNK_BYTES, () => writeBytes(uri, position, toByteArray(base64))),
    async copyFile(sourceUri, destinationUri) {
      const source = getExistingFile(sourceUri);
      await attemptWrite(source.size, () => source.copy(prepareDestination(destinationUri)));
    },
    async moveFile(sourceUri, destinationUri) {
      const source = getExistingFile(sourceUri);
      await attemptWrite(0, () => source.move(prepareDestination(destinationUri)));
    },
    async deleteEntry(uri) {
      const { exists, isDirectory } = Paths.info(uri);
      if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
    },
    getImageUri: (uri) => uri,
  };
}
