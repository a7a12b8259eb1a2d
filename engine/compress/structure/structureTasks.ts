// Nothing here may import pdf-lib, which every worker would then have to load.
import { decodeFlate, encodeFlate } from '@/engine/codecs/flate';
import { minifyContent } from '@/engine/compress/content/minifyContent';
import type { DeflatedProgram, GlyphUse } from '@/engine/compress/fonts/GlyphUse';
import { rewritePrograms, type ProgramFormat } from '@/engine/compress/fonts/rewritePrograms';
import { subsetToUnicode } from '@/engine/compress/fonts/toUnicode';
import { joinContentParts } from '@/engine/pdf/content/joinContentParts';
import type { AnyTask, Task } from '@/engine/runtime/task';
import { reduceSourceProfile } from './iccProfile';
import { compactXmp } from './xmp';

export interface StoredData {
  /** Undefined if the stream could not be decoded. */
  bytes: Uint8Array | undefined;
  isDeflated: boolean;
}

export type StreamRewrite =
  | { kind: 'none' | 'content' | 'sourceProfile' }
  | { kind: 'xmp'; removesPrivateData: boolean }
  | { kind: 'toUnicode'; shownCodes: number[] };

interface StreamInput {
  /** Several parts are the content streams of one page. */
  parts: StoredData[];
  rewrite: StreamRewrite;
}

interface RecompressInput {
  streams: StreamInput[];
  flateLevel: number;
}

interface RewriteFontsInput {
  format: ProgramFormat;
  programs: { data: StoredData; use: GlyphUse }[];
  flateLevel: number;
}

/** Data that its producer could not deflate below this ratio, such as an attached ZIP file, is not tried again. */
const INCOMPRESSIBLE_RATIO = 0.97;

/** Damaged data is no reason to fail the job: the caller keeps it as it is. */
function tryProcessing<Result>(processData: () => Result): Result | null {
  try {
    return processData();
  } catch {
    return null;
  }
}

function decodeStoredData({ bytes, isDeflated }: StoredData): Uint8Array {
  if (!bytes) throw new Error('the stream could not be decoded');
  return isDeflated ? decodeFlate(bytes) : bytes;
}

function applyRewrite(bytes: Uint8Array, rewrite: StreamRewrite): Uint8Array {
  switch (rewrite.kind) {
    case 'none':
      return bytes;
    case 'content':
      return minifyContent(bytes);
    case 'sourceProfile':
      return reduceSourceProfile(bytes);
    case 'xmp':
      return compactXmp(bytes, rewrite.removesPrivateData);
    case 'toUnicode':
      return subsetToUnicode(bytes, rewrite.shownCodes);
  }
}

function recompressStream({ parts, rewrite }: StreamInput, flateLevel: number): Uint8Array | null {
  const bytes = joinContentParts(parts, decodeStoredData);
  const isIncompressible = parts[0].isDeflated && (parts[0].bytes?.length ?? 0) > bytes.length * INCOMPRESSIBLE_RATIO;
  if (rewrite.kind === 'none' && isIncompressible) return null;
  return encodeFlate(tryProcessing(() => applyRewrite(bytes, rewrite)) ?? bytes, flateLevel);
}

function rewriteFonts({ format, programs, flateLevel }: RewriteFontsInput): DeflatedProgram[] {
  const sources = programs.map(({ data, use }) => ({ bytes: decodeStoredData(data), use }));
  return rewritePrograms(format, sources).map((program) => ({
    sources: program.sources,
    bytes: encodeFlate(program.bytes, flateLevel),
    decodedLength: program.bytes.length,
  }));
}

/** Returns the Flate data of each stream, or null to keep the stream. */
export const recompressStreamsTask: Task<RecompressInput, (Uint8Array | null)[]> = {
  name: 'recompressStreams',
  run: ({ streams, flateLevel }) => streams.map((stream) => tryProcessing(() => recompressStream(stream, flateLevel))),
};

/** A program that is the source of no result is to be kept. */
export const rewriteFontsTask: Task<RewriteFontsInput, DeflatedProgram[]> = {
  name: 'rewriteFonts',
  run: (input) => tryProcessing(() => rewriteFonts(input)) ?? [],
};

export const STRUCTURE_TASKS: AnyTask[] = [recompressStreamsTask, rewriteFontsTask];
