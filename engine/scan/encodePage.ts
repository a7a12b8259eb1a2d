import { POINTS_PER_INCH, type Size } from '@/domain/geometry';
import type { ScanMode } from '@/domain/scan/page';
import { thresholdBitmap } from '@/engine/codecs/bilevel';
import type { Bitmap } from '@/engine/codecs/bitmap';
import { convertToGrey } from '@/engine/codecs/channels';
import { encodeJpeg, type JpegOptions } from '@/engine/codecs/jpeg/encodeJpeg';
import { getBounds, splitPlanes, type PlanarImage } from '@/engine/codecs/planes';
import { convertToYcc } from '@/engine/codecs/ycc';
import { resampleBitmap, resamplePlane } from '@/engine/codecs/resample';
import { encodeBilevelImage } from '@/engine/images/bilevelImage';
import { createJpegImage, type EncodedImage } from '@/engine/images/encodedImage';
import { encodeScanLayers } from '@/engine/images/mrc/encodeScanLayers';
import { segmentScan } from '@/engine/images/mrc/segmentScan';
import type { PageAnalysis } from './clean/cleanPage';
import { convertToRgb, halveBitmap, scaleToLongEdge } from './rgbBitmap';

const MAX_DPI = 240;
const MAX_BILEVEL_DPI = 300;
/** Output pixels per pixel of the photo. Thresholding an enlarged page gives smooth letters. */
const MAX_BILEVEL_SCALE = 2.5;
/** Below this, a text mask shows steps, and a JPEG is small enough. */
const MIN_MASK_DPI = 190;
const MIN_MASK_PIXELS = 64;
const DOCUMENT_JPEG_DPI = 160;
const DOCUMENT_JPEG: JpegOptions = { quality: 50, content: 'text' };
const PHOTO_JPEG: JpegOptions = { quality: 80 };
const LAYER_QUALITY = 70;

function getLongEdgePixels({ width, height }: Size, dpi: number): number {
  return (Math.max(width, height) / POINTS_PER_INCH) * dpi;
}

export function getOutputLongEdge({ paperSize, longEdgePixels }: PageAnalysis, mode: ScanMode): number {
  const [maxDpi, maxScale] = mode === 'bw' ? [MAX_BILEVEL_DPI, MAX_BILEVEL_SCALE] : [MAX_DPI, 1];
  return Math.min(getLongEdgePixels(paperSize, maxDpi), longEdgePixels * maxScale);
}

function encodeJpegImage(page: Bitmap, options: JpegOptions): EncodedImage {
  return createJpegImage(encodeJpeg(page, options), page, page.channelCount);
}

/** The layers keep chroma at a quarter of the resolution, so it is reduced before the conversion. */
function createYccImage(page: Bitmap): PlanarImage {
  const planes = [convertToGrey(page)];
  if (page.channelCount > 1) {
    const reduced = halveBitmap(halveBitmap(convertToRgb(page)));
    planes.push(...convertToYcc(splitPlanes(reduced.data, reduced, reduced.channelCount)).slice(1));
  }
  const { width, height } = page;
  return {
    width,
    height,
    planeCount: planes.length,
    isYcc: true,
    readPlanes: (indexes, size) => indexes.map((index) => resamplePlane(planes[index], size)),
  };
}

/** Uses mixed raster content unless the page is mostly pictures or faint ink, which a JPEG shows better. */
function encodeDocument(page: Bitmap, paperSize: Size): EncodedImage[] {
  const { width, height } = page;
  const longEdge = Math.max(width, height);
  if (longEdge >= getLongEdgePixels(paperSize, MIN_MASK_DPI) && Math.min(width, height) >= MIN_MASK_PIXELS) {
    const options = { region: getBounds(page), maskSize: { width, height }, isGrey: false, isLowResolution: false };
    const layers = segmentScan(createYccImage(page), options);
    if (layers) return encodeScanLayers(layers, { size: page, quality: LAYER_QUALITY });
  }
  const size = scaleToLongEdge(page, Math.min(longEdge, getLongEdgePixels(paperSize, DOCUMENT_JPEG_DPI)));
  return [encodeJpegImage(resampleBitmap(page, size), DOCUMENT_JPEG)];
}

/** Returns the images that make up the page, from bottom to top. */
export function encodePage(page: Bitmap, paperSize: Size, mode: ScanMode): EncodedImage[] {
  if (mode === 'bw') return [encodeBilevelImage(thresholdBitmap(page))];
  return mode === 'photo' ? [encodeJpegImage(page, PHOTO_JPEG)] : encodeDocument(page, paperSize);
}
