import { statSync, type Stats } from 'node:fs';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import type { BatchFile } from '@/domain/batch/batchJob';
import { accessFile } from '@/engine/hosts/node/fileErrors';

/** Null for a path that cannot be read. Compressing that path reports the cause. */
function readStats(inputPath: string): Stats | null {
  try {
    return statSync(inputPath);
  } catch {
    return null;
  }
}

export function isDirectory(inputPath: string): boolean {
  return readStats(inputPath)?.isDirectory() ?? false;
}

/** The files directly inside a directory, without hidden ones, in the order that a file manager shows. */
async function listDirectoryFiles(directory: string): Promise<string[]> {
  const names = await accessFile(directory, () => readdir(directory));
  return names
    .filter((name) => !name.startsWith('.'))
    .sort(new Intl.Collator('en', { numeric: true }).compare)
    .map((name) => path.join(directory, name))
    .filter((filePath) => readStats(filePath)?.isFile() ?? true);
}

export async function listInputFiles(inputPaths: string[]): Promise<BatchFile[]> {
  const pathGroups = await Promise.all(
    inputPaths.map((inputPath) => (isDirectory(inputPath) ? listDirectoryFiles(inputPath) : [inputPath])),
  );
  return pathGroups.flat().map((filePath) => ({
    fileUri: path.resolve(filePath),
    name: path.basename(filePath),
    originalBytes: readStats(filePath)?.size ?? 0,
  }));
}
