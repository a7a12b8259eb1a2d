import type { SizeEstimates } from '@/domain/compress/operations';
import { NAMED_PRESETS, getPresetSettings, type NamedPreset } from '@/domain/compress/settings';
import { sumBy } from '@/domain/compress/sums';
import type { PdfSource } from '@/domain/pdf';
import { measureFixedBytes } from '@/engine/compress/compressionPass';
import { analyzeContent } from '@/engine/compress/content/analyzeContent';
import { listImageJobs, type ImageJob } from '@/engine/compress/images/imageJobs';
import { getImageSettings, isWorthLoss } from '@/engine/compress/images/imageSettings';
import { estimateImage } from '@/engine/compress/images/runImageTasks';
import { optimizeStructure } from '@/engine/compress/structure/optimizeStructure';
import { deduplicateObjects } from '@/engine/pdf/deduplicate';
import { loadPdf } from '@/engine/pdf/storage';
import type { OperationContext } from '@/engine/runtime/operation';
import type { WorkerPool } from '@/engine/runtime/WorkerPool';

/** One sampled image stands for `weight` times its own bytes. */
interface SampledJob {
  job: ImageJob;
  weight: number;
}

const SAMPLE_COUNT = 16;
const PRESET_SETTINGS = NAMED_PRESETS.map((preset) => getImageSettings(getPresetSettings(preset)));

/** Divides the jobs, in order of size, into groups of at least an equal share of the bytes, and takes the median of each. */
function sampleJobs(unsortedJobs: ImageJob[]): SampledJob[] {
  const jobs = unsortedJobs.toSorted((first, second) => second.sourceBytes - first.sourceBytes);
  const minGroupBytes = sumBy(jobs, (job) => job.sourceBytes) / SAMPLE_COUNT;
  const sample: SampledJob[] = [];
  for (let start = 0, end = 1, groupBytes = 0; end <= jobs.length; end++) {
    groupBytes += jobs[end - 1].sourceBytes;
    if (groupBytes < minGroupBytes && end < jobs.length) continue;
    const job = jobs[(start + end - 1) >> 1];
    sample.push({ job, weight: groupBytes / Math.max(1, job.sourceBytes) });
    [start, groupBytes] = [end, 0];
  }
  return sample;
}

/** Returns one size for each named preset. */
async function estimatePresetBytes(pool: WorkerPool, { job, weight }: SampledJob): Promise<number[]> {
  const settingsList = PRESET_SETTINGS.filter((settings) => settings !== null);
  const { losslessBytes, lossyBytes } = await estimateImage(pool, job, settingsList);
  return PRESET_SETTINGS.map((settings) => {
    if (!settings) return weight * losslessBytes;
    const bytes = lossyBytes[settingsList.indexOf(settings)];
    return weight * (isWorthLoss(bytes, losslessBytes, settings) ? bytes : losslessBytes);
  });
}

export async function estimateSizes(source: PdfSource, context: OperationContext): Promise<SizeEstimates> {
  context.pool.startWorkers();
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
  const [imageSizes, fixedBytes] = await Promise.all([
    Promise.all(sampleJobs(jobs).map((sampledJob) => estimatePresetBytes(context.pool, sampledJob))),
    structureOptimization.then(() => measureFixedBytes(file, jobs)),
  ]);
  const entries = NAMED_PRESETS.map((preset, index) => {
    const bytes = Math.round(fixedBytes + sumBy(imageSizes, (sizes) => sizes[index]));
    return [preset, Math.min(bytes, file.bytes.length)];
  });
  return {
    imageCount: jobs.filter((job) => job.isPicture).length,
    presetBytes: Object.fromEntries(entries) as Record<NamedPreset, number>,
  };
}
