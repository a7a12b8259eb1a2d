import type { Size } from '@/domain/geometry';
import { encodeJpegPlanes } from '@/engine/codecs/jpeg/encodeJpeg';
import { getBounds, type Plane } from '@/engine/codecs/planes';
import { resamplePlane } from '@/engine/codecs/resample';
import { createJpegImage, type EncodedImage } from '@/engine/images/encodedImage';
import { MASK_BLOCK_SIZE, divideSize } from './blocks';
import type { ScanLayers } from './segmentScan';

export interface LayerOptions {
  /** Of the background. */
  size: Size;
  quality: number;
}

/** The foreground shows only through thin strokes. Below the minimum, a stamp's colour spreads to the text around. */
const INK_QUALITY_DEFICIT = 25;
const MIN_INK_QUALITY = 55;

/** `extent` is the page in luma samples. It is fractional where the planes' last samples reach past the page. */
function encodeLayer([luma, ...chroma]: Plane[], extent: Size, { size, quality }: LayerOptions): EncodedImage {
  const chromaSize = divideSize(size, chroma[0]?.width < luma.width ? 2 : 1);
  const chromaRegion = getBounds({
    width: (extent.width * chromaSize.width) / size.width,
    height: (extent.height * chromaSize.height) / size.height,
  });
  const planes = [
    resamplePlane(luma, size, getBounds(extent)),
    ...chroma.map((plane) => resamplePlane(plane, chromaSize, chromaRegion)),
  ];
  return createJpegImage(encodeJpegPlanes(planes, chroma.length > 0, { quality }), size, planes.length);
}

/** Returns the background, then the foreground with its mask. Both cover the same area. */
export function encodeScanLayers(
  { mask, background, foreground }: ScanLayers,
  { size, quality }: LayerOptions,
): EncodedImage[] {
  const [paper] = background;
  const inkExtent = { width: mask.width / MASK_BLOCK_SIZE, height: mask.height / MASK_BLOCK_SIZE };
  // The paper's size is rounded up, and resampling it by one sample would only blur it.
  const paperSize = size.width < paper.width - 1 ? size : paper;
  const inkQuality = Math.max(MIN_INK_QUALITY, quality - INK_QUALITY_DEFICIT);
  return [
    encodeLayer(background, paper, { size: paperSize, quality }),
    { ...encodeLayer(foreground, inkExtent, { size: foreground[0], quality: inkQuality }), stencilMask: mask },
  ];
}
