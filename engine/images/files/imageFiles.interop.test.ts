// ImageMagick writes the variants that the engine's own encoders cannot.
import { readFileSync } from 'node:fs';
import { flattenAlpha } from '@/engine/codecs/channels';
import { encodePng } from '@/engine/codecs/png/encodePng';
import { runCommand, setUpTemporaryDirectory } from '@/testing/commands';
import { drawBitmap } from '@/testing/drawBitmap';
import { renderXObject } from '@/testing/imageRendering';
import { installedAssets } from '@/testing/memoryHost';
import { computeMeanDifference } from '@/testing/pdfInspection';
import { decodeImageFile } from './decodeImageFile';
import { embedImageFile } from './embedImageFile';

const SIZE = { width: 75, height: 50 };
const SOURCES = {
  color: drawBitmap(SIZE, (x, y) => [(x >> 3) * 20, (y >> 3) * 20, 200]),
  grey: drawBitmap(SIZE, (x, y) => Array(3).fill(((x + y) >> 3) * 17)),
  bilevel: drawBitmap(SIZE, (x, y) => Array(3).fill((x + 2 * y) % 11 < 3 ? 0 : 255)),
  transparent: drawBitmap(SIZE, (x, y) => [200, y * 2, 0, x * 3]),
};
const MAX_DIFFERENCES = { lossless: 1, lossy: 5, cmyk: 35 };

const directory = setUpTemporaryDirectory();

describe.each<[string, string, keyof typeof SOURCES, keyof typeof MAX_DIFFERENCES]>([
  ['jpg', '-interlace Plane', 'color', 'lossy'],
  ['jpg', '-colorspace CMYK', 'color', 'cmyk'],
  ['png', '-interlace PNG -define png:bit-depth=16', 'transparent', 'lossless'],
  ['png', '-type Palette', 'color', 'lossless'],
  ['png', '-type Bilevel', 'bilevel', 'lossless'],
  ['png', '-define png:color-type=4', 'grey', 'lossless'],
  ['webp', '-quality 95', 'color', 'lossy'],
  ['webp', '-quality 95', 'transparent', 'lossy'],
  ['webp', '-define webp:lossless=true', 'color', 'lossless'],
  ['tiff', '-compress LZW', 'transparent', 'lossless'],
  ['tiff', '-compress RLE -define tiff:rows-per-strip=7', 'color', 'lossless'],
  ['tiff', '-compress Zip -depth 16 -define tiff:endian=msb', 'color', 'lossless'],
  ['tiff', '-compress JPEG -type TrueColor -define tiff:rows-per-strip=16', 'color', 'lossy'],
  ['tiff', '-compress Group4', 'bilevel', 'lossless'],
  ['tiff', '-compress Fax', 'bilevel', 'lossless'],
  ['tiff', '-type Palette', 'color', 'lossless'],
  ['tiff', '-type TrueColor -interlace Plane', 'color', 'lossless'],
  ['tiff', '-define tiff:tile-geometry=32x16', 'color', 'lossless'],
  ['tiff', '-define tiff:alpha=associated', 'transparent', 'lossless'],
  ['tiff', '-depth 4', 'grey', 'lossless'],
  ['tiff', '-colorspace CMYK', 'color', 'cmyk'],
])('a %s file written with %s from a %s source', (extension, options, sourceName, tolerance) => {
  const expected = flattenAlpha(SOURCES[sourceName]);

  async function createFile() {
    const outputPath = directory.getPath(`output.${extension}`);
    const inputPath = directory.writeFile('input.png', encodePng(SOURCES[sourceName]));
    await runCommand('convert', [inputPath, ...options.split(' '), outputPath]);
    return readFileSync(outputPath);
  }

  it('decodes to the source pixels', async () => {
    const bitmap = flattenAlpha(await decodeImageFile(await createFile(), installedAssets));
    expect(computeMeanDifference(bitmap, expected)).toBeLessThan(MAX_DIFFERENCES[tolerance]);
  });

  it('renders as the source when embedded', async () => {
    const bytes = await createFile();
    const bitmap = await renderXObject(
      SIZE,
      async (context) => (await embedImageFile(context, bytes, installedAssets))[0].ref,
    );
    expect(computeMeanDifference(bitmap, expected)).toBeLessThan(MAX_DIFFERENCES[tolerance]);
  });
});
