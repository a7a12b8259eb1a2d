import type { SizeEstimates } from '@/domain/compress/operations';
import { NAMED_PRESETS, getPresetSettings, type NamedPreset } from '@/domain/compress/settings';
import { sumBy } from '@/domain/compress/sums';
import type { PdfSource } from '@/domain/pdf';
import { measureFixedBytes } from '@/engine/compress/compressionPass';
import { analyzeContent } from '@/engine/compress/content/analyzeContent';
import { listImageJobs } from '@/engine/compress/images/imageJobs';
import { getImageSettings, isWorthLoss, type ImageSettings } from '@/engine/compress/images/imageSettings';
import { groupJobs, guessOutputBytes, type JobGroup } from '@/engine/compress/images/jobGroups';
import { estimateImage } from '@/engine/compress/images/runImageTasks';
import { optimizeStructure } from '@/engine/compress/structure/optimizeStructure';
import { deduplicateObjects } from '@/engine/pdf/deduplicate';
import { loadPdf } from '@/engine/pdf/storage';
import type { OperationContext } from '@/engine/runtime/operation';
import type { WorkerPool } from '@/engine/runtime/WorkerPool';

type PresetBytes = Record<NamedPreset, number>;

const SAMPLED_IMAGE_COUNT = 8;
const LOSSY_PRESETS = ['print', 'standard', 'screen', 'micro'] as const;

function getPresetImageSettings(preset: NamedPreset): ImageSettings | null {
  return getImageSettings(getPresetSettings(preset));
}

async function estimateGroupBytes(pool: WorkerPool, { representative, jobs }: JobGroup): Promise<PresetBytes> {
  const scaleToGroup = (bytes: number, settings: ImageSettings | null): number =>
    (bytes * sumBy(jobs, (job) => guessOutputBytes(job, settings))) / guessOutputBytes(representative, settings);
  const settingsList = LOSSY_PRESETS.flatMap((preset) => getPresetImageSettings(preset) ?? []);
  const { losslessBytes, lossyBytes } = await estimateImage(pool, representative, settingsList);
  const [print, standard, screen, micro] = settingsList.map((settings, index) => {
    const isLossy = isWorthLoss(lossyBytes[index], losslessBytes, settings);
    return scaleToGroup(isLossy ? lossyBytes[index] : losslessBytes, settings);
  });
  return { lossless: scaleToGroup(losslessBytes, null), print, standard, screen, micro };
}

export async function estimateSizes(source: PdfSource, context: OperationContext): Promise<SizeEstimates> {
  const file = await loadPdf(context.host, source);
  deduplicateObjects(file.document);
  const analysis = await analyzeContent(file.document, context.signal);
  const structureOptimization = optimizeStructure(
    file.document,
    analysis,
    { isLossless: false, isForScreen: true, isEstimate: true },
    context,
  );
  const jobs = listImageJobs(file.document, analysis.images);
  const groups = groupJobs(jobs, SAMPLED_IMAGE_COUNT, getPresetImageSettings('standard'));
  const [imageSizes, fixedBytes] = await Promise.all([
    Promise.all(groups.map((group) => estimateGroupBytes(context.pool, group))),
    structureOptimization.then(() => measureFixedBytes(file, jobs)),
  ]);
  const entries = NAMED_PRESETS.map((preset) => {
    const bytes = Math.round(fixedBytes + sumBy(imageSizes, (sizes) => sizes[preset]));
    return [preset, Math.min(bytes, file.bytes.length)];
  });
  return {
    imageCount: jobs.filter((job) => job.isPicture).length,
    presetBytes: Object.fromEntries(entries) as PresetBytes,
  };
}
