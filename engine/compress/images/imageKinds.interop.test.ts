import { spawnSync } from 'node:child_process';
import { getPresetSettings } from '@/domain/compress/settings';
import type { Bitmap } from '@/engine/codecs/bitmap';
import { resampleBitmap } from '@/engine/codecs/resample';
import { compressBytes, createImagePdf } from '@/testing/compressFixtures';
import { BACKDROP_CONTENT, IMAGE_KINDS } from '@/testing/imageKinds';
import { computeMeanDifference } from '@/testing/pdfInspection';

const RENDER_LENGTH = 900;

/** Renders large and then reduces, because poppler's own downsampling aliases. */
function renderWithPoppler(input: Uint8Array): Bitmap {
  const { stdout, stderr } = spawnSync('pdftoppm', ['-scale-to', String(RENDER_LENGTH), '-'], {
    input,
    maxBuffer: 1 << 24,
  });
  expect(stderr.toString()).toBe('');
  const data = new Uint8Array(stdout.subarray(-3 * RENDER_LENGTH ** 2));
  return resampleBitmap(
    { width: RENDER_LENGTH, height: RENDER_LENGTH, channelCount: 3, data },
    { width: 75, height: 75 },
  );
}

describe.each(['print', 'standard'] as const)('after the %s preset', (preset) => {
  it.each(Object.entries(IMAGE_KINDS))('%s looks the same in poppler', async (_, addXObject) => {
    const input = await createImagePdf(addXObject, { content: BACKDROP_CONTENT });
    const { output } = await compressBytes(input, getPresetSettings(preset));
    expect(computeMeanDifference(renderWithPoppler(input), renderWithPoppler(output))).toBeLessThan(3);
  });
});
