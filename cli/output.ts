import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, open, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { SlimleafError } from '@/domain/errors';
import { getNumberedStem } from '@/domain/fileNames';
import { accessFile } from '@/engine/hosts/node/fileErrors';
import type { OutputOptions } from './options';

export interface OutputTarget {
  /** The output goes beside this file unless an option says otherwise. */
  inputPath: string;
  /** Appended to the input's stem, such as "-compressed". */
  suffix: string;
  /** Without the dot. The default is "pdf". */
  extension?: string;
}

export function getOutputDirectory(inputPath: string, options: OutputOptions): string {
  return path.resolve(options.outputDirectory ?? path.dirname(options.output ?? inputPath));
}

function assertOutputIsFree({ output, overwrite }: OutputOptions): void {
  if (output && !overwrite && existsSync(output)) {
    throw new SlimleafError('fileExists', `the output file exists: ${output}`);
  }
}

/** Runs `action` with a temporary directory inside `outputDirectory`, from which a rename is atomic. */
export async function withStagingDirectory<Result>(
  outputDirectory: string,
  action: (stagingDirectory: string) => Promise<Result>,
): Promise<Result> {
  const stagingDirectory = await accessFile(outputDirectory, async () => {
    await mkdir(outputDirectory, { recursive: true });
    return mkdtemp(path.join(outputDirectory, '.slimleaf-'));
  });
  try {
    return await action(stagingDirectory);
  } finally {
    await rm(stagingDirectory, { recursive: true, force: true, maxRetries: 3 });
  }
}

function findUnusedPath(preferredPath: string): string {
  const { dir, name, ext } = path.parse(preferredPath);
  for (let copyNumber = 1; ; copyNumber++) {
    const candidatePath = path.join(dir, getNumberedStem(name, copyNumber) + ext);
    if (!existsSync(candidatePath)) return candidatePath;
  }
}

/** Waits until the file's contents are on the disk. */
export async function flushFile(filePath: string): Promise<void> {
  const handle = await open(filePath, 'r+');
  await handle.sync().finally(() => handle.close());
}

/** Renames a staged file to `preferredPath` or, if that exists and `overwrite` is off, to an unused name beside it. */
export async function publishFile(stagedPath: string, preferredPath: string, overwrite = false): Promise<string> {
  return accessFile(preferredPath, async () => {
    // Without the flush, a power loss after the rename could leave neither the old contents nor the new.
    if (overwrite) await flushFile(stagedPath);
    const outputPath = overwrite ? preferredPath : findUnusedPath(preferredPath);
    await rename(stagedPath, outputPath);
    return outputPath;
  });
}

/**
 * Has `produceFile` write a staged file, then publishes it. A failure leaves nothing behind.
 * If `mayReplace` returns false, the output gets an unused name in spite of --overwrite.
 */
export async function writeOutput<Result>(
  { inputPath, suffix, extension = 'pdf' }: OutputTarget,
  options: OutputOptions,
  produceFile: (stagedPath: string) => Promise<Result>,
  mayReplace: (result: Result, preferredPath: string) => boolean = () => true,
): Promise<{ outputPath: string; result: Result }> {
  if (!existsSync(inputPath)) throw new SlimleafError('fileNotFound', `no such file or directory: ${inputPath}`);
  assertOutputIsFree(options);
  const outputDirectory = getOutputDirectory(inputPath, options);
  const fileName = path.basename(options.output ?? `${path.parse(inputPath).name}${suffix}.${extension}`);
  return withStagingDirectory(outputDirectory, async (stagingDirectory) => {
    const stagedPath = path.join(stagingDirectory, `output.${extension}`);
    const result = await produceFile(stagedPath);
    assertOutputIsFree(options);
    const preferredPath = path.join(outputDirectory, fileName);
    const overwrite = options.overwrite && mayReplace(result, preferredPath);
    return { outputPath: await publishFile(stagedPath, preferredPath, overwrite), result };
  });
}
