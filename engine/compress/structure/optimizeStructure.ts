import type { PDFDocument } from 'pdf-lib';
import { throwIfCancelled } from '@/domain/errors';
import { DEFAULT_FLATE_LEVEL } from '@/engine/codecs/flate';
import { listEmbeddedPrograms } from '@/engine/compress/fonts/embeddedPrograms';
import { optimizeFonts } from '@/engine/compress/fonts/optimizeFonts';
import { getDescendantFont, groupShownCodes } from '@/engine/compress/fonts/shownCodes';
import { subsetCidWidths } from '@/engine/compress/fonts/widths';
import { getPdfaPart } from '@/engine/pdf/conformance';
import type { DocumentContent } from '@/engine/pdf/content/scanDocument';
import { removePdfxClaim } from '@/engine/pdf/pdfx';
import { getReachableObjects } from '@/engine/pdf/reachability';
import { pruneResources } from '@/engine/pdf/unusedResources';
import type { OperationContext } from '@/engine/runtime/operation';
import { yieldToEventLoop } from '@/engine/runtime/WorkerPool';
import { getStoredLength, recompressStreams } from './recompressStreams';
import { removeObsoleteEntries, removePrivateData } from './removeExtras';
import { listStreamJobs } from './streamJobs';

export interface StructureOptions {
  /** Keeps applications' private data. */
  isLossless: boolean;
  /** The result is not meant for a printing press: its output profile is reduced and its PDF/X claim removed. */
  isForScreen?: boolean;
  /** Trades about 3% of the size of streams for speed. */
  isEstimate?: boolean;
}

/** libdeflate's first near-optimal level: 3% smaller than the default, and within 0.3% of level 12 in half its time. */
const THOROUGH_FLATE_LEVEL = 10;
/** Past this, the thorough level would add many seconds on a phone. */
const MAX_THOROUGH_STORED_BYTES = 4_000_000;

/** Shrinks everything but image streams, in place. Unused objects are unreachable as soon as the call returns. */
export async function optimizeStructure(
  document: PDFDocument,
  content: DocumentContent,
  { isLossless, isForScreen = false, isEstimate }: StructureOptions,
  { pool, signal }: Pick<OperationContext, 'pool' | 'signal'>,
): Promise<void> {
  throwIfCancelled(signal);
  pruneResources(content);
  removeObsoleteEntries(content);
  if (!isLossless) removePrivateData(document, content);
  if (isForScreen) removePdfxClaim(document);
  // The caller queues its image tasks meanwhile. They are the longer ones, so they should start first.
  await yieldToEventLoop();
  throwIfCancelled(signal);
  groupShownCodes(content, getDescendantFont).forEach((cids, cidFont) => subsetCidWidths(cidFont, cids));

  const pdfaPart = getPdfaPart(document);
  // PDF/A-1 requires each subset to list its glyphs in /CharSet or /CIDSet, so its programs stay whole.
  const programs = pdfaPart === 1 ? [] : listEmbeddedPrograms(content);
  const programRefs = new Set(programs.map(({ ref }) => ref));
  const jobOptions = { removesPrivateData: !isLossless, isForScreen, pdfaPart };
  const jobs = listStreamJobs(content, getReachableObjects(document.context), jobOptions);
  const otherJobs = jobs.filter(({ ref }) => !programRefs.has(ref));
  const isThorough = !isEstimate && getStoredLength(otherJobs) <= MAX_THOROUGH_STORED_BYTES;
  const flateLevel = isThorough ? THOROUGH_FLATE_LEVEL : DEFAULT_FLATE_LEVEL;

  const optimizePrograms = async (): Promise<void> => {
    const unchangedRefs = new Set(await optimizeFonts(programs, flateLevel, pool));
    throwIfCancelled(signal);
    const remainingJobs = jobs.filter(({ ref }) => unchangedRefs.has(ref));
    await recompressStreams(remainingJobs, flateLevel, pool);
  };
  await Promise.all([optimizePrograms(), recompressStreams(otherJobs, flateLevel, pool)]);
}
