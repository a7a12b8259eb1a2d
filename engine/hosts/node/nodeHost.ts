import { mkdir, readFile, stat, writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { DESKTOP_ENGINE_LIMITS, type EngineLimits } from '@/domain/engineLimits';
import { assertFileSize } from '@/domain/limits';
import type { AssetName } from '@/engine/assets';
import { regroupChunks } from '@/engine/runtime/bytes';
import type { EngineHost } from '@/engine/runtime/host';
import { accessFile } from './fileErrors';

const WRITE_CHUNK_BYTES = 1 << 20;

export const NODE_LIMITS: EngineLimits = {
  ...DESKTOP_ENGINE_LIMITS,
  workerCount: Math.min(availableParallelism(), DESKTOP_ENGINE_LIMITS.workerCount),
};

/** A Buffer's `slice` shares memory where a Uint8Array's copies, so the engine is never given a Buffer. */
async function readBytes(filePath: string): Promise<Uint8Array<ArrayBuffer>> {
  const { buffer, byteOffset, byteLength } = await readFile(filePath);
  return new Uint8Array(buffer, byteOffset, byteLength);
}

export function createNodeHost(readAsset: (name: AssetName) => Promise<Buffer>): EngineHost {
  return {
    loadAsset: async (name) => new Uint8Array(await readAsset(name)),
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
