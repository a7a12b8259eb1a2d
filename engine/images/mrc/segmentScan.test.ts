import fc from 'fast-check';
import { grayscale, rgb, type PDFPage } from 'pdf-lib';
import type { Bitmap } from '@/engine/codecs/bitmap';
import { encodeJpeg } from '@/engine/codecs/jpeg/encodeJpeg';
import { getBounds, splitPlanes } from '@/engine/codecs/planes';
import { createPlanarImage, cropBitmap, resampleBitmap } from '@/engine/codecs/resample';
import { createJpegImage } from '@/engine/images/encodedImage';
import { renderImages } from '@/engine/images/renderImages';
import { drawBitmap } from '@/testing/drawBitmap';
import { installedAssets } from '@/testing/memoryHost';
import { computeMeanDifference, getPixel } from '@/testing/pdfInspection';
import { drawPhoto } from '@/testing/photoFixtures';
import { SCAN_PIXELS, SCAN_POINTS, countReversedPixels, createScan, drawDigits } from '@/testing/scannedPageFixtures';
import { divideSize } from './blocks';
import { encodeScanLayers } from './encodeScanLayers';
import { segmentScan } from './segmentScan';

const WHITE = grayscale(1);

function segmentBitmap(scan: Bitmap, isLowResolution = false) {
  const image = createPlanarImage(splitPlanes(scan.data, scan, scan.channelCount));
  return segmentScan(image, { region: getBounds(scan), maskSize: scan, isGrey: false, isLowResolution });
}

/** With Micro's background: a quarter of the mask's resolution, at quality 45. */
function renderLayers(scan: Bitmap) {
  const layers = encodeScanLayers(segmentBitmap(scan, true)!, { size: divideSize(scan, 4), quality: 45 });
  return renderImages(layers, scan, installedAssets);
}

async function renderDigitsWith(drawMark: (page: PDFPage) => void) {
  return renderLayers(await createScan((page) => [drawDigits(page), drawMark(page)]));
}

function getColorAtPoint(bitmap: Bitmap, x: number, y: number) {
  const scale = SCAN_PIXELS / SCAN_POINTS;
  return getPixel(bitmap, x * scale, (SCAN_POINTS - y) * scale);
}

function getPhotoColor(x: number, y: number) {
  const value = 128 + 60 * Math.sin(x / 9 + y / 31) + 50 * Math.sin(y / 5 + Math.sin(x / 13));
  return [value, value * 0.8, 90];
}

describe('the layers of a scan', () => {
  it.each<[string, (page: PDFPage) => void]>([
    ['on white paper', (page) => drawDigits(page)],
    [
      'in white on a dark banner',
      (page) => {
        page.drawRectangle({ y: 180, width: SCAN_POINTS, height: 100, color: rgb(0, 0, 0.3) });
        drawDigits(page, WHITE);
      },
    ],
    [
      'in white on a black page',
      (page) => {
        page.drawSquare({ size: SCAN_POINTS });
        drawDigits(page, WHITE);
      },
    ],
  ])('add and lose no stroke or decimal point of 6-point digits %s', async (_, drawPage) => {
    const scan = await createScan(drawPage);
    expect(countReversedPixels(await renderLayers(scan), scan)).toBe(0);
  });

  it('stay aligned at any size', async () => {
    const scan = await createScan(drawDigits);
    const length = fc.integer({ min: 600, max: 700 });
    await fc.assert(
      fc.asyncProperty(length, length, async (width, height) => {
        const crop = cropBitmap(scan, { x: 50, y: 60, width, height });
        expect(countReversedPixels(await renderLayers(crop), crop)).toBe(0);
      }),
      { seed: 8, numRuns: 10 },
    );
  });

  it('keep the colour of a stamp', async () => {
    const rendered = await renderDigitsWith((page) =>
      page.drawCircle({ x: 100, y: 100, size: 40, borderWidth: 1.5, borderColor: rgb(0.9, 0.1, 0.1) }),
    );
    const [red, green] = getColorAtPoint(rendered, 140, 100);
    expect(red - green).toBeGreaterThan(150);
  });

  it('keep the colour of a light stroke on a dark banner', async () => {
    const rendered = await renderDigitsWith((page) => {
      page.drawRectangle({ x: 40, y: 90, width: 200, height: 20, color: rgb(0, 0, 0.4) });
      page.drawLine({ start: { x: 50, y: 100 }, end: { x: 200, y: 100 }, thickness: 0.8, color: rgb(1, 0.85, 0) });
    });
    const [red, , blue] = getColorAtPoint(rendered, 120, 100);
    expect(red - blue).toBeGreaterThan(180);
  });

  it('keep a thin yellow stroke that has too little luma contrast for the mask', async () => {
    const rendered = await renderDigitsWith((page) =>
      page.drawLine({ start: { x: 50, y: 100 }, end: { x: 200, y: 100 }, thickness: 1, color: rgb(1, 1, 0) }),
    );
    expect(getColorAtPoint(rendered, 120, 100)[2]).toBeLessThan(140);
  });

  it('keep a pencil line that is too faint for the mask', async () => {
    const rendered = await renderDigitsWith((page) =>
      page.drawLine({ start: { x: 50, y: 100 }, end: { x: 200, y: 100 }, thickness: 1.5, color: grayscale(0.85) }),
    );
    expect(getColorAtPoint(rendered, 120, 100)[0]).toBeLessThan(235);
  });

  it('show a photograph beside text as well as a JPEG does', async () => {
    const text = await createScan(drawDigits);
    const photoRect = { x: 0, y: 1000, width: 200, height: 200 };
    const scan = drawBitmap(text, (x, y) =>
      x < photoRect.width && y >= photoRect.y ? getPhotoColor(x, y) : getPixel(text, x, y),
    );
    const jpeg = encodeJpeg(resampleBitmap(scan, divideSize(scan, 4)), { quality: 45 });
    const renderedJpeg = await renderImages([createJpegImage(jpeg, divideSize(scan, 4), 3)], scan, installedAssets);
    const measureError = (page: Bitmap) =>
      computeMeanDifference(cropBitmap(page, photoRect), cropBitmap(scan, photoRect));
    expect(measureError(await renderLayers(scan))).toBeLessThan(1.1 * measureError(renderedJpeg));
  });
});

describe('segmentScan', () => {
  it('returns null for a photograph', () => {
    expect(segmentBitmap(drawBitmap({ width: 600, height: 600 }, getPhotoColor), true)).toBeNull();
  });

  it('returns null for foliage under a clear sky, which has as much flat area as a page', () => {
    const leaves = resampleBitmap(drawPhoto({ width: 120, height: 120 }, { channelCount: 1, grain: 128 }), {
      width: 600,
      height: 600,
    });
    const photo = drawBitmap(leaves, (x, y) =>
      y < 300 ? [215, 230, 250] : [0.7, 0.8, 0.35].map((share) => share * getPixel(leaves, x, y)[0]),
    );
    expect(segmentBitmap(photo, true)).toBeNull();
  });

  it('returns null for a blank page', async () => {
    expect(segmentBitmap(await createScan(() => undefined), true)).toBeNull();
  });

  it('returns null for faint pencil', async () => {
    expect(segmentBitmap(await createScan((page) => drawDigits(page, grayscale(0.75))), true)).toBeNull();
  });

  it('masks text on textured paper only at low resolution', async () => {
    const scan = await createScan(drawDigits, 8);
    expect([false, true].map((isLowResolution) => segmentBitmap(scan, isLowResolution) !== null)).toEqual([
      false,
      true,
    ]);
  });
});
