import { mkdir, readFile, stat, writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import type { EngineLimits } from '@/domain/engineLimits';
import { BYTES_PER_MEGABYTE, MAX_DESKTOP_FILE_BYTES, assertFileSize } from '@/domain/limits';
import type { AssetName } from '@/engine/assets';
import { regroupChunks } from '@/engine/runtime/bytes';
import type { EngineHost } from '@/engine/runtime/host';
import { accessFile } from './fileErrors';

const MAX_WORKER_COUNT = 8;
const WRITE_CHUNK_BYTES = 1 << 20;

export const NODE_LIMITS: EngineLimits = {
  maxFileBytes: MAX_DESKTOP_FILE_BYTES,
  workerCount: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  memoryBudgetBytes: 400 * BYTES_PER_MEGABYTE,
};

/** A Buffer's `slice` shares memory where a Uint8Array's copies, so the engine is never given a Buffer. */
async function readBytes(filePath: string): Promise<Uint8Array<ArrayBuffer>> {
  const { buffer, byteOffset, byteLength } = await readFile(filePath);
  return new Uint8Array(buffer, byteOffset, byteLength);
}

export function createNodeHost(getAssetPath: (name: AssetName) => string): EngineHost {
  return {
    loadAsset: (name) => readBytes(getAssetPath(name)),
    readFile: (filePath) =>
      accessFile(filePath, async () => {
        assertFileSize((await stat(filePath)).size, NODE_LIMITS.maxFileBytes);
        return readBytes(filePath);
      }),
    writeFile: (filePath, chunks) =>
      accessFile(filePath, async () => {
        await mkdir(path.dirname(filePath), { recursive: true });
        await writeFile(filePath, regroupChunks(chunks, WRITE_CHUNK_BYTES));
      }),
  };
}
