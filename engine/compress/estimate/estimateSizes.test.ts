import type { SizeEstimates } from '@/domain/compress/operations';
import { NAMED_PRESETS, getPresetSettings } from '@/domain/compress/settings';
import { compressBytes, createPhotoPdf, createVariedPhotoPdf } from '@/testing/compressFixtures';
import { MemoryHost } from '@/testing/memoryHost';
import { createTestEngine } from '@/testing/testEngine';

describe.each([
  { imageCount: 4, createPdf: createPhotoPdf },
  { imageCount: 50, createPdf: createVariedPhotoPdf },
])('compress.estimateSizes with $imageCount images', ({ imageCount, createPdf }) => {
  let pdf: Uint8Array;
  let estimates: SizeEstimates;
  beforeAll(async () => {
    const host = new MemoryHost();
    pdf = await createPdf(imageCount);
    estimates = await createTestEngine(host).run('compress.estimateSizes', { source: { uri: host.addFile(pdf) } });
  });

  it('counts the images', () => {
    expect(estimates.imageCount).toBe(imageCount);
  });

  it.each(NAMED_PRESETS)('is within 20%% of the real size for the %s preset', async (preset) => {
    const { output } = await compressBytes(pdf, getPresetSettings(preset));
    expect(Math.abs(estimates.presetBytes[preset] / output.length - 1)).toBeLessThan(0.2);
  });
});
