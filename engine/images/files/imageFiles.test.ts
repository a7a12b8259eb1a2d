import fc from 'fast-check';
import { PDFContext } from 'pdf-lib';
import type { SlimleafError } from '@/domain/errors';
import type { Bitmap } from '@/engine/codecs/bitmap';
import { flattenAlpha } from '@/engine/codecs/channels';
import { encodeJpeg } from '@/engine/codecs/jpeg/encodeJpeg';
import { encodePng } from '@/engine/codecs/png/encodePng';
import { concatBytes, decodeLatin1, encodeLatin1 } from '@/engine/runtime/bytes';
import { drawBitmap } from '@/testing/drawBitmap';
import { createTiffFile, insertExif, insertJpegSegment } from '@/testing/imageFileFixtures';
import { createXObjectPdf, renderXObject } from '@/testing/imageRendering';
import { installedAssets } from '@/testing/memoryHost';
import { computeMeanDifference, getPixel } from '@/testing/pdfInspection';
import { decodeImageFile } from './decodeImageFile';
import { embedImageFile } from './embedImageFile';

const SIZE = { width: 64, height: 32 };
/** Quadrants numbered 0 to 3 in reading order, each 80 levels lighter than the one before. */
const QUADRANTS = drawBitmap(SIZE, (x, y) => Array(3).fill(80 * ((x >> 5) + 2 * (y >> 4))));
const JPEG = encodeJpeg(QUADRANTS, { quality: 90 });
const PNG = encodePng(QUADRANTS);
const TIFF = createTiffFile([QUADRANTS]);

function readQuadrantNumbers(bitmap: Bitmap) {
  return [0.25, 0.75].flatMap((y) =>
    [0.25, 0.75].map((x) => Math.round(getPixel(bitmap, x * bitmap.width, y * bitmap.height)[0] / 80)),
  );
}

function embedFrames(bytes: Uint8Array, context = PDFContext.create()) {
  return embedImageFile(context, bytes, installedAssets);
}

function createFrameEmbedder(bytes: Uint8Array) {
  return async (context: PDFContext) => (await embedFrames(bytes, context))[0].ref;
}

describe.each([
  [1, [0, 1, 2, 3], 64],
  [2, [1, 0, 3, 2], 64],
  [3, [3, 2, 1, 0], 64],
  [4, [2, 3, 0, 1], 64],
  [5, [0, 2, 1, 3], 32],
  [6, [2, 0, 3, 1], 32],
  [7, [3, 1, 2, 0], 32],
  [8, [1, 3, 0, 2], 32],
])('a photo with EXIF orientation %i', (orientation, expectedQuadrants, expectedWidth) => {
  const bytes = insertExif(JPEG, { orientation });

  it('decodes upright', async () => {
    const bitmap = await decodeImageFile(bytes, installedAssets);
    expect([readQuadrantNumbers(bitmap), bitmap.width]).toEqual([expectedQuadrants, expectedWidth]);
  });

  it('is embedded upright', async () => {
    const [frame] = await embedFrames(bytes);
    const rendered = await renderXObject(frame, createFrameEmbedder(bytes));
    expect([readQuadrantNumbers(rendered), frame.width]).toEqual([expectedQuadrants, expectedWidth]);
  });
});

describe('embedImageFile', () => {
  it('copies JPEG data without re-encoding it', async () => {
    const pdf = await createXObjectPdf(SIZE, createFrameEmbedder(insertExif(JPEG, { orientation: 6 })));
    expect(decodeLatin1(pdf)).toContain(decodeLatin1(JPEG));
  });

  it.each([
    ['an EXIF block', insertExif(JPEG, {}, 'PRIVATE')],
    ['a comment', insertJpegSegment(JPEG, 0xfe, encodeLatin1('PRIVATE'))],
    ['data after the end marker', concatBytes([JPEG, encodeLatin1('PRIVATE')])],
  ])('leaves out %s', async (_, bytes) => {
    expect(decodeLatin1(await createXObjectPdf(SIZE, createFrameEmbedder(bytes)))).not.toContain('PRIVATE');
  });

  it.each([
    ['keeps a profile for the same colour space', 'RGB ', '/ICCBased'],
    ['drops a profile for another colour space', 'CMYK', '/DeviceRGB'],
  ])('%s', async (_, profileSpace, expectedColorSpace) => {
    const redJpeg = encodeJpeg(
      drawBitmap(SIZE, () => [255, 0, 0]),
      { quality: 90 },
    );
    const segment = encodeLatin1(`ICC_PROFILE\0\x01\x01${profileSpace.padStart(20).padEnd(128)}`);
    const context = PDFContext.create();
    const [{ ref }] = await embedFrames(insertJpegSegment(redJpeg, 0xe2, segment), context);
    expect(String(context.lookup(ref))).toContain(expectedColorSpace);
  });

  it('reports the resolution along the upright axes', async () => {
    const [frame] = await embedFrames(insertExif(JPEG, { orientation: 6, xResolution: 200, yResolution: 100 }));
    expect(frame.dpi).toEqual({ x: 100, y: 200 });
  });

  it('reports the resolution of a PNG', async () => {
    const [frame] = await embedFrames(encodePng(QUADRANTS, { dpi: 300 }));
    expect(frame.dpi).toEqual({ x: 300, y: 300 });
  });

  it('keeps the transparency of a PNG', async () => {
    const bitmap = drawBitmap(SIZE, (x) => [0, 0, 200, x * 4]);
    const rendered = await renderXObject(SIZE, createFrameEmbedder(encodePng(bitmap)));
    expect(computeMeanDifference(rendered, flattenAlpha(bitmap))).toBeLessThan(1);
  });

  it('returns every page of a TIFF', async () => {
    const frames = await embedFrames(createTiffFile([QUADRANTS, drawBitmap({ width: 5, height: 7 }, () => [1, 2, 3])]));
    expect(frames.map(({ width }) => width)).toEqual([64, 5]);
  });

  it('reads each page of a TIFF with a cyclic directory chain once', async () => {
    expect(await embedFrames(createTiffFile([QUADRANTS, QUADRANTS], { lastLinkOffset: 8 }))).toHaveLength(2);
  });

  it.each([
    ['an empty file', new Uint8Array(), 'unsupportedFile'],
    ['a HEIC file', encodeLatin1('\0\0\0\x18ftypheic\0\0\0\0'), 'heicNotSupported'],
    ['a truncated JPEG', JPEG.subarray(0, JPEG.length - 10), 'damagedImage'],
    ['a truncated PNG', PNG.subarray(0, PNG.length - 30), 'damagedImage'],
    ['a truncated TIFF', TIFF.subarray(0, TIFF.length - 30), 'damagedImage'],
    ['a WebP with no picture', encodeLatin1('RIFF\x04\0\0\0WEBP'), 'damagedImage'],
    ['an unknown TIFF compression', createTiffFile([QUADRANTS], { tags: { compression: 50000 } }), 'unsupportedFile'],
    ['over 200 megapixels', createTiffFile([QUADRANTS], { tags: { width: 20_000, height: 20_000 } }), 'imageTooLarge'],
  ])('refuses %s', async (_, bytes, expectedCode) => {
    await expect(embedFrames(bytes)).rejects.toMatchObject({ code: expectedCode });
  });

  it('embeds a file with any one byte changed, or refuses it with an image error', () =>
    fc.assert(
      fc.asyncProperty(fc.constantFrom(JPEG, PNG, TIFF), fc.nat(110), fc.nat(3), async (file, offset, bitIndex) => {
        const bytes = file.map((byte, index) => (index === offset ? byte ^ (1 << bitIndex) : byte));
        const outcome = await embedFrames(bytes).then(
          () => 'embedded',
          (error: SlimleafError) => error.code,
        );
        expect(['embedded', 'damagedImage', 'imageTooLarge', 'unsupportedFile']).toContain(outcome);
      }),
      { seed: 41, numRuns: 100 },
    ));
});

describe('decodeImageFile', () => {
  it('returns the pixels that encodePng wrote', () =>
    fc.assert(
      fc.asyncProperty(fc.integer({ min: 1, max: 50 }), fc.uint8Array({ minLength: 1 }), async (width, values) => {
        const bitmap = drawBitmap({ width, height: 9 }, (x, y) => [values[(x * y) % values.length], x, y, 200]);
        expect(await decodeImageFile(encodePng(bitmap), installedAssets)).toEqual(bitmap);
      }),
      { seed: 41, numRuns: 50 },
    ));

  it('shows a photo with a corrupt EXIF block as it is stored', async () => {
    const bytes = insertJpegSegment(JPEG, 0xe1, encodeLatin1('Exif\0\0MM\0*\xff\xff\xff\xff'));
    expect(readQuadrantNumbers(await decodeImageFile(bytes, installedAssets))).toEqual([0, 1, 2, 3]);
  });
});
