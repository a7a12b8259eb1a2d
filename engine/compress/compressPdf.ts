import type { CompressProgress, CompressRequest } from '@/domain/compress/operations';
import type { ByteBreakdown, CompressionResult } from '@/domain/compress/result';
import {
  DPI_RANGE,
  assertCompressionSettings,
  getPresetSettings,
  type CompressionSettings,
} from '@/domain/compress/settings';
import { throwIfCancelled } from '@/domain/errors';
import { removePdfaClaim } from '@/engine/pdf/conformance';
import { deduplicateObjects } from '@/engine/pdf/deduplicate';
import type { PdfFile } from '@/engine/pdf/PdfFile';
import { loadPdfForRewrite, writePdf } from '@/engine/pdf/storage';
import type { OperationContext } from '@/engine/runtime/operation';
import { getByteBreakdown } from './accounting/byteBreakdown';
import { measurePageSizes } from './accounting/pageSizes';
import { measureSourceObjects } from './accounting/sourceSizes';
import { replaceImages, serializePass, type Compression, type PassOutput } from './compressionPass';
import { analyzeContent, type ContentAnalysis } from './content/analyzeContent';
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

/** Returns the best output, and leaves `file` in the state that it was serialized from. */
async function compressDocument(
  file: PdfFile,
  analysis: ContentAnalysis,
  settings: CompressionSettings,
  tools: Pick<Compression, 'pool' | 'signal' | 'tracker'>,
): Promise<PassOutput> {
  const { preset, targetBytes, grayscale } = settings;
  // PDF/A allows DeviceGray only with an output intent.
  if (grayscale) removePdfaClaim(file.document);
  const options = { isLossless: preset === 'lossless', isForScreen: preset !== 'lossless' && preset !== 'print' };
  const structureOptimization = optimizeStructure(file.document, analysis, options, tools);
  const compression = { ...tools, file, structureOptimization, jobs: listImageJobs(file.document, analysis.images) };
  const output = await (targetBytes === null
    ? compressOnce(compression, settings)
    : compressToTarget(compression, targetBytes, grayscale));
  replaceImages(compression, output.xObjects);
  return output;
}

function getChosenSettings({ settings, images }: PassOutput): Pick<CompressionResult, 'chosenDpi' | 'chosenQuality'> {
  if (!settings || !images.some((image) => image.isLossy)) return { chosenDpi: null, chosenQuality: null };
  return { chosenDpi: Math.round(Math.min(settings.dpi, DPI_RANGE.max)), chosenQuality: Math.round(settings.quality) };
}

export async function compressPdf(
  request: CompressRequest,
  { host, pool, signal, reportProgress }: OperationContext<CompressProgress>,
): Promise<CompressionResult> {
  const { settings, outputUri } = request;
  const { targetBytes } = settings;
  assertCompressionSettings(settings);
  const tracker = new ProgressTracker(reportProgress, targetBytes !== null);
  tracker.startStep('reading');

  const file = await loadPdfForRewrite(host, request);
  const originalBytes = file.bytes.length;
  const sourceSizes = measureSourceObjects(file, deduplicateObjects(file.document));
  const analysis = await analyzeContent(file.document, signal);
  const sizesBefore = measurePageSizes(analysis, sourceSizes);

  tracker.startStep('images');
  const fitsAlready = targetBytes !== null && originalBytes <= targetBytes && !settings.grayscale;
  const output = await compressDocument(file, analysis, fitsAlready ? getPresetSettings('lossless') : settings, {
    pool,
    signal,
    tracker,
  });

  throwIfCancelled(signal);
  tracker.startStep('writing');
  const { serialized } = output;
  const isSmaller = serialized.sizeBytes < originalBytes;
  if (isSmaller) await writePdf(host, outputUri, file, serialized.chunks);
  else await host.writeFile(outputUri, [file.bytes]);

  const outputBytes = Math.min(serialized.sizeBytes, originalBytes);
  const sizesAfter = isSmaller ? measurePageSizes(analysis, serialized.objectSizes) : sizesBefore;
  return {
    originalBytes,
    outputBytes,
    pageSavings: sizesBefore.map((before, index) => ({ page: index + 1, before, after: sizesAfter[index] })),
    ...getChosenSettings(isSmaller ? output : { ...output, settings: null }),
    targetMet: targetBytes === null || outputBytes <= targetBytes,
    outputBreakdown: scaleBreakdown(getByteBreakdown(file.document, serialized), serialized.sizeBytes, outputBytes),
  };
}
