import type { CompressProgress, CompressRequest } from '@/domain/compress/operations';
import type { ByteBreakdown, CompressionResult } from '@/domain/compress/result';
import { assertCompressionSettings, type CompressionSettings } from '@/domain/compress/settings';
import { throwIfCancelled } from '@/domain/errors';
import { removePdfaClaim } from '@/engine/pdf/conformance';
import { deduplicateObjects } from '@/engine/pdf/deduplicate';
import { loadPdfForRewrite, writePdf } from '@/engine/pdf/storage';
import type { OperationContext } from '@/engine/runtime/operation';
import { getByteBreakdown } from './accounting/byteBreakdown';
import { measurePageSizes } from './accounting/pageSizes';
import { measureSourceObjects } from './accounting/sourceSizes';
import { applyImages, serializePass, type Compression, type PassOutput } from './compressionPass';
import { analyzeContent } from './content/analyzeContent';
import { listImageJobs } from './images/imageJobs';
import { getImageSettings } from './images/imageSettings';
import { compressImage } from './images/runImageTasks';
import { ProgressTracker } from './ProgressTracker';
import { optimizeStructure } from './structure/optimizeStructure';
import { compressToTarget } from './target/compressToTarget';

async function compressOnce(compression: Compression, settings: CompressionSettings): Promise<PassOutput> {
  const { jobs, pool, tracker, structureOptimization } = compression;
  const imageSettings = getImageSettings(settings);
  const [images] = await Promise.all([
    tracker.trackJobs(jobs, { share: 1, passNumber: null }, (job) => compressImage(pool, job, imageSettings)),
    structureOptimization,
  ]);
  return serializePass(compression, imageSettings, images);
}

/** An input that is kept has about the proportions of the output that did not improve on it. */
function scaleBreakdown(breakdown: ByteBreakdown, fromBytes: number, toBytes: number): ByteBreakdown {
  const scaleBytes = (bytes: number): number => Math.floor((bytes * toBytes) / fromBytes);
  const [images, fonts, content, attachments] = [
    breakdown.images,
    breakdown.fonts,
    breakdown.content,
    breakdown.attachments,
  ].map(scaleBytes);
  return { images, fonts, content, attachments, other: toBytes - images - fonts - content - attachments };
}

export async function compressPdf(
  request: CompressRequest,
  context: OperationContext<CompressProgress>,
): Promise<CompressionResult> {
  const { host, pool, signal } = context;
  const { settings, outputUri } = request;
  const { targetBytes } = settings;
  assertCompressionSettings(settings);
  const tracker = new ProgressTracker(context.reportProgress, targetBytes !== null);
  tracker.startStep('reading');
  pool.startWorkers();

  const file = await loadPdfForRewrite(host, request);
  const originalBytes = file.bytes.length;
  const sourceSizes = measureSourceObjects(file, deduplicateObjects(file.document));
  const analysis = await analyzeContent(file.document, signal);
  const sizesBefore = measurePageSizes(analysis, sourceSizes);

  tracker.startStep('images');
  // PDF/A allows DeviceGray only with an output intent.
  if (settings.grayscale) removePdfaClaim(file.document);
  const isLossless = targetBytes === null ? settings.preset === 'lossless' : originalBytes <= targetBytes;
  const isForScreen = !isLossless && settings.preset !== 'print';
  const structureOptimization = optimizeStructure(file.document, analysis, { isLossless, isForScreen }, context);
  const compression = {
    file,
    jobs: listImageJobs(file.document, analysis.images),
    structureOptimization,
    pool,
    signal,
    tracker,
  };
  const output =
    targetBytes === null
      ? await compressOnce(compression, settings)
      : await compressToTarget(compression, targetBytes, settings.grayscale);

  throwIfCancelled(signal);
  tracker.startStep('writing');
  const { serialized } = output;
  applyImages(compression, output.images);
  const isSmaller = serialized.sizeBytes < originalBytes;
  if (isSmaller) await writePdf(host, outputUri, file, serialized.chunks);
  else await host.writeFile(outputUri, [file.bytes]);

  const outputBytes = Math.min(serialized.sizeBytes, originalBytes);
  const sizesAfter = isSmaller ? measurePageSizes(analysis, serialized.objectSizes) : sizesBefore;
  const chosen =
    isSmaller && settings.preset !== 'lossless' && output.images.some((image) => image.isLossy)
      ? output.settings
      : null;
  return {
    originalBytes,
    outputBytes,
    pageSavings: sizesBefore.map((before, pageIndex) => ({
      page: pageIndex + 1,
      before,
      after: sizesAfter[pageIndex],
    })),
    chosenDpi: chosen && Math.round(chosen.dpi),
    chosenQuality: chosen && Math.round(chosen.quality),
    targetMet: targetBytes === null || outputBytes <= targetBytes,
    outputBreakdown: scaleBreakdown(getByteBreakdown(file.document, serialized), serialized.sizeBytes, outputBytes),
  };
}
