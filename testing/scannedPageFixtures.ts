import { PDFDocument, StandardFonts, grayscale, type Color, type PDFPage } from 'pdf-lib';
import type { Bitmap } from '@/engine/codecs/bitmap';
import { convertToGrey, flattenAlpha } from '@/engine/codecs/channels';
import { drawBitmap } from './drawBitmap';
import { renderPdfPage } from './pdfInspection';

/** Four inches at 300 DPI. */
export const SCAN_POINTS = 288;
export const SCAN_PIXELS = 1200;
const HASH_MULTIPLIER = 0x9e3779b1;

export function drawDigits(page: PDFPage, color: Color = grayscale(0), top = 270) {
  for (let row = 0; row < 10; row++) {
    page.drawText('68.86 1,035.69 8B6 S5 3.8 '.repeat(3), { x: 10 + row / 7, y: top - 9 * row, size: 6, color });
  }
}

/** An RGB scan of a square page. `noiseLevel` is the amplitude of a grain that is 8 pixels wide. */
export async function createScan(drawPage: (page: PDFPage) => void, noiseLevel = 0) {
  const document = await PDFDocument.create();
  const page = document.addPage([SCAN_POINTS, SCAN_POINTS]);
  page.setFont(await document.embedFont(StandardFonts.Helvetica));
  drawPage(page);
  const scan = flattenAlpha(await renderPdfPage(await document.save(), { widthPixels: SCAN_PIXELS }));
  for (let offset = 0; noiseLevel > 0 && offset < scan.data.length; offset++) {
    const cell = Math.floor(offset / (3 * SCAN_PIXELS * 8)) * SCAN_PIXELS + (((offset / 3) % SCAN_PIXELS) >> 3);
    const noise = (Math.imul(cell * cell, HASH_MULTIPLIER) >>> 16) % noiseLevel;
    scan.data[offset] = Math.max(0, scan.data[offset] - noise);
  }
  return scan;
}

/** Counts the pixels that are clearly ink in one bitmap and clearly paper in the other. */
export function countReversedPixels(first: Bitmap, second: Bitmap) {
  const [firstLuma, secondLuma] = [first, second].map((bitmap) => convertToGrey(bitmap).data);
  return firstLuma.filter((value, offset) => Math.abs(value - secondLuma[offset]) > 200).length;
}

/** A black and white ramp, screened with a period of 7 pixels. */
export function createHalftone() {
  const getWave = (position: number) => Math.sin((2 * Math.PI * position) / 7 + 1);
  return drawBitmap({ width: 400, height: 400 }, (x, y) => [getWave(x) + getWave(y) < (x + y - 400) / 200 ? 0 : 255]);
}
