import { spawnSync } from 'node:child_process';
import { getPresetSettings } from '@/domain/compress/settings';
import type { Bitmap } from '@/engine/codecs/bitmap';
import { flattenAlpha } from '@/engine/codecs/channels';
import { resampleBitmap } from '@/engine/codecs/resample';
import { compressBytes, createImagePdf } from '@/testing/compressFixtures';
import { BACKDROP_CONTENT, IMAGE_KINDS } from '@/testing/imageKinds';
import { computeMeanDifference, renderPdfPage } from '@/testing/pdfInspection';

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

const KINDS = Object.entries(IMAGE_KINDS);
const CMYK_KINDS = KINDS.filter(([name]) => /CMYK|YCCK/.test(name));

describe.each([
  ['print', KINDS],
  ['standard', KINDS.filter((kind) => !CMYK_KINDS.includes(kind))],
] as const)('after the %s preset', (preset, kinds) => {
  it.each(kinds)('%s looks the same in poppler', async (_, addXObject) => {
    const input = await createImagePdf(addXObject, { content: BACKDROP_CONTENT });
    const { output } = await compressBytes(input, getPresetSettings(preset));
    expect(computeMeanDifference(renderWithPoppler(input), renderWithPoppler(output))).toBeLessThan(3);
  });
});

// DeviceCMYK has no defined appearance, and the two renderers differ by about 7 levels on the input itself.
it.each(CMYK_KINDS)('%s converted to RGB has in poppler the colours that it had in PDFium', async (_, addXObject) => {
  const input = await createImagePdf(addXObject);
  const expected = flattenAlpha(await renderPdfPage(input, { widthPixels: 75 }));
  expect(computeMeanDifference(expected, renderWithPoppler((await compressBytes(input)).output))).toBeLessThan(3);
});
