import type { SizeEstimates } from '@/domain/compress/operations';
import { NAMED_PRESETS, getPresetSettings } from '@/domain/compress/settings';
import { compressBytes, createPhotoPdf } from '@/testing/compressFixtures';
import { MemoryHost } from '@/testing/memoryHost';
import { createTestEngine } from '@/testing/testEngine';

let photoPdf: Uint8Array;
let estimates: SizeEstimates;
beforeAll(async () => {
  const host = new MemoryHost();
  photoPdf = await createPhotoPdf(4);
  estimates = await createTestEngine(host).run('compress.estimateSizes', { source: { uri: host.addFile(photoPdf) } });
});

describe('compress.estimateSizes', () => {
  it('counts the images', () => {
    expect(estimates.imageCount).toBe(4);
  });

  it.each(NAMED_PRESETS)('is within 20%% of the real size for the %s preset', async (preset) => {
    const { output } = await compressBytes(photoPdf, getPresetSettings(preset));
    expect(Math.abs(estimates.presetBytes[preset] / output.length - 1)).toBeLessThan(0.2);
  });
});
