import { fromByteArray } from 'base64-js';
import type { OperationRequest, OperationResult } from '@/domain/operations';
import type { PhotoAnalysis } from '@/domain/scan/operations';
import type { ScanPage } from '@/domain/scan/page';
import { rotateCornerOrder } from '@/domain/scan/quad';
import { encodeJpeg } from '@/engine/codecs/jpeg/encodeJpeg';
import { resampleBitmap } from '@/engine/codecs/resample';
import type { EngineHost } from '@/engine/runtime/host';
import { analyzePage, cleanPage, type PageAnalysis } from './clean/cleanPage';
import { detectPage } from './detect/detectPage';
import { decodePhoto } from './decodePhoto';
import { scaleToLongEdge } from './rgbBitmap';

/** Half of a 12-megapixel photo's 4,032 pixels, which the image pyramid holds without resampling. */
const DISPLAY_LONG_EDGE = 2048;
const JPEG_QUALITY = 80;
/** A thumbnail is reduced from this size, because sharpening and thresholding need legible text. */
const MIN_CLEANING_LONG_EDGE = 640;

/** The page last previewed. A slider changes only the appearance, which needs no new analysis. */
let lastPage: { imageUri: string; analysis: PageAnalysis } | null = null;

async function getPageAnalysis({ imageUri, corners, rotation }: ScanPage, host: EngineHost): Promise<PageAnalysis> {
  const rotatedCorners = rotateCornerOrder(corners, rotation);
  const cached = lastPage?.imageUri === imageUri ? lastPage.analysis : null;
  if (cached && JSON.stringify(cached.corners) === JSON.stringify(rotatedCorners)) return cached;
  const photo = cached?.photo ?? (await decodePhoto(await host.readFile(imageUri), host));
  lastPage = { imageUri, analysis: analyzePage(photo, rotatedCorners) };
  return lastPage.analysis;
}

export async function renderPreview(
  { page, longEdgePixels }: OperationRequest<'scan.renderPreview'>,
  host: EngineHost,
): Promise<OperationResult<'scan.renderPreview'>> {
  const analysis = await getPageAnalysis(page, host);
  const cleaned = cleanPage(analysis, page, Math.max(MIN_CLEANING_LONG_EDGE, longEdgePixels));
  const size = scaleToLongEdge(analysis.paperSize, longEdgePixels);
  const jpeg = encodeJpeg(resampleBitmap(cleaned, size), { quality: JPEG_QUALITY });
  return { imageUri: `data:image/jpeg;base64,${fromByteArray(jpeg)}`, size };
}

export async function preparePhoto(
  { imageUri, outputUri }: OperationRequest<'scan.preparePhoto'>,
  host: EngineHost,
): Promise<PhotoAnalysis> {
  const photo = await decodePhoto(await host.readFile(imageUri), host);
  await host.writeFile(outputUri, [encodeJpeg(photo.shrinkTo(DISPLAY_LONG_EDGE), { quality: JPEG_QUALITY })]);
  return { imageSize: photo.size, corners: detectPage(photo) };
}
