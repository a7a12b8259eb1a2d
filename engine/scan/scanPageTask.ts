import { POINTS_PER_INCH, type Size } from '@/domain/geometry';
import type { PhotoAnalysis, ScanInput } from '@/domain/scan/operations';
import type { ScanMode } from '@/domain/scan/page';
import { FULL_FRAME, rotateCornerOrder } from '@/domain/scan/quad';
import { thresholdBitmap } from '@/engine/codecs/bilevel';
import type { Bitmap } from '@/engine/codecs/bitmap';
import { encodeJpeg, type JpegOptions } from '@/engine/codecs/jpeg/encodeJpeg';
import { encodeBilevelImage } from '@/engine/images/bilevelImage';
import { createJpegImage, type EncodedImage } from '@/engine/images/encodedImage';
import type { Task } from '@/engine/runtime/task';
import { analyzePage, cleanPage, type PageAnalysis } from './clean/cleanPage';
import { detectPage } from './detect/detectPage';
import { decodePhoto } from './Photo';

interface OutputFormat {
  maxDpi: number;
  /** Output pixels per pixel of the photo. Thresholding an enlarged page gives smooth letters. */
  maxScale: number;
  /** Null for JBIG2. */
  jpeg: JpegOptions | null;
}

const DOCUMENT_FORMAT: OutputFormat = { maxDpi: 200, maxScale: 1, jpeg: { quality: 55, content: 'text' } };
const OUTPUT_FORMATS: Record<ScanMode, OutputFormat> = {
  color: DOCUMENT_FORMAT,
  grayscale: DOCUMENT_FORMAT,
  bw: { maxDpi: 300, maxScale: 2.5, jpeg: null },
  photo: { maxDpi: 250, maxScale: 1, jpeg: { quality: 80 } },
};

export interface ScannedPage extends PhotoAnalysis {
  paperSize: Size;
  image: EncodedImage;
}

function getOutputLongEdge({ paperSize, longEdgePixels }: PageAnalysis, { maxDpi, maxScale }: OutputFormat): number {
  return Math.min((Math.max(paperSize.width, paperSize.height) / POINTS_PER_INCH) * maxDpi, longEdgePixels * maxScale);
}

function encodePage(page: Bitmap, { jpeg }: OutputFormat): EncodedImage {
  if (!jpeg) return encodeBilevelImage(thresholdBitmap(page));
  return createJpegImage(encodeJpeg(page, jpeg), page, page.channelCount);
}

export const scanPageTask: Task<{ bytes: Uint8Array; input: ScanInput }, ScannedPage> = {
  name: 'scanPage',
  async run({ bytes, input }, assets) {
    const photo = await decodePhoto(bytes, assets);
    const corners = input.corners ?? detectPage(photo);
    const analysis = analyzePage(photo, rotateCornerOrder(corners ?? FULL_FRAME, input.rotation));
    const format = OUTPUT_FORMATS[input.mode];
    const image = encodePage(cleanPage(analysis, input, getOutputLongEdge(analysis, format)), format);
    return { imageSize: photo.size, corners, paperSize: analysis.paperSize, image };
  },
};
