import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { GENERATED_DIRECTORY } from './paths';

/** Writes atomically, and leaves an unchanged file alone so that Metro does not reload. */
export function writeGeneratedFile(filePath: string, contents: string | Buffer): void {
  if (existsSync(filePath) && readFileSync(filePath).equals(Buffer.from(contents))) return;
  const stagedPath = path.join(GENERATED_DIRECTORY, `${process.pid}.tmp`);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(stagedPath, contents);
  renameSync(stagedPath, filePath);
}
