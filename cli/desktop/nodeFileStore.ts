import { constants, existsSync, statSync } from 'node:fs';
import { copyFile, mkdir, open, readdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { flushFile } from '@/cli/output';
import { CHUNK_BYTES, type FileChunk } from '@/domain/engineProtocol';
import { SlimleafError } from '@/domain/errors';
import { accessFile } from '@/engine/hosts/node/fileErrors';
import type { FileStore } from '@/services/device/FileStore';

async function readChunk(filePath: string, position: number): Promise<FileChunk> {
  const handle = await open(filePath);
  try {
    const { buffer, bytesRead } = await handle.read(Buffer.allocUnsafe(CHUNK_BYTES), 0, CHUNK_BYTES, position);
    return { base64: buffer.toString('base64', 0, bytesRead), sizeBytes: (await handle.stat()).size };
  } finally {
    await handle.close();
  }
}

function writeTo(uri: string, writePath: (filePath: string) => Promise<void>): Promise<void> {
  const filePath = fileURLToPath(uri);
  return accessFile(filePath, async () => {
    await mkdir(path.dirname(filePath), { recursive: true });
    await writePath(filePath);
  });
}

/** A FileStore on Node's file system, with `file:` URIs. */
export function createNodeFileStore(dataDirectory: string, cacheDirectory: string): FileStore {
  return {
    dataDirectoryUri: pathToFileURL(dataDirectory).href,
    cacheDirectoryUri: pathToFileURL(cacheDirectory).href,
    async getInfo(uri) {
      const stats = statSync(fileURLToPath(uri), { throwIfNoEntry: false });
      return stats?.isFile() ? { sizeBytes: stats.size, modifiedAtMs: stats.mtimeMs } : null;
    },
    listNames: async (uri) => (existsSync(fileURLToPath(uri)) ? readdir(fileURLToPath(uri)) : []),
    readChunk: (uri, position) => accessFile(uri, () => readChunk(fileURLToPath(uri), position)),
    writeChunk: (uri, position, base64) =>
      writeTo(uri, (filePath) => writeFile(filePath, base64, { encoding: 'base64', flag: position === 0 ? 'w' : 'a' })),
    copyFile: (sourceUri, destinationUri) =>
      writeTo(destinationUri, (filePath) => copyFile(fileURLToPath(sourceUri), filePath, constants.COPYFILE_EXCL)),
    moveFile: (sourceUri, destinationUri) =>
      writeTo(destinationUri, async (filePath) => {
        if (existsSync(filePath)) throw new SlimleafError('fileExists', `destinationUri ${destinationUri} exists`);
        await flushFile(fileURLToPath(sourceUri));
        await rename(fileURLToPath(sourceUri), filePath);
      }),
    deleteEntry: (uri) => rm(fileURLToPath(uri), { recursive: true, force: true }),
    getImageUri: (uri) => uri,
  };
}
