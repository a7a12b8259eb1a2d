import { existsSync, mkdirSync, readFileSync, readdirSync } from 'node:fs';
import { rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createId } from '@/domain/ids';
import { accessFile } from '@/engine/hosts/node/fileErrors';
import type { KeyValueStore } from '@/services/device/KeyValueStore';

const RECORD_EXTENSION = '.json';

async function replaceFile(filePath: string, text: string): Promise<void> {
  const stagedPath = `${filePath}.${createId()}`;
  await writeFile(stagedPath, text, { flush: true });
  await rename(stagedPath, filePath);
}

/** Keeps each record in a file of its own in `directory`. */
export function createFileKeyValueStore(directory: string): KeyValueStore {
  mkdirSync(directory, { recursive: true });
  const getPath = (key: string): string => path.join(directory, encodeURIComponent(key) + RECORD_EXTENSION);
  const readRecord = (key: string): string => readFileSync(getPath(key), 'utf8');
  return {
    getItem: async (key) => (existsSync(getPath(key)) ? readRecord(key) : null),
    getEntries: async (keyPrefix) =>
      readdirSync(directory)
        .filter((fileName) => fileName.endsWith(RECORD_EXTENSION))
        .map((fileName) => decodeURIComponent(path.basename(fileName, RECORD_EXTENSION)))
        .filter((key) => key.startsWith(keyPrefix))
        .map((key) => [key, readRecord(key)]),
    setItem: (key, value) => accessFile(getPath(key), () => replaceFile(getPath(key), value)),
    removeItem: (key) => rm(getPath(key), { force: true }),
  };
}
