import type { Size } from '@/domain/geometry';
import { clampNumber } from '@/domain/numbers';
import type { Bitmap } from '@/engine/codecs/bitmap';
import { convertToYcc, splitPlanes, type Plane } from '@/engine/codecs/planes';
import { resamplePlane } from '@/engine/codecs/resample';
import { ZIGZAG_POSITIONS } from './frame';
import { quantizePlane } from './quantization';
import { writeJpeg } from './writeJpeg';

export interface JpegOptions {
  /** From 1 to 100: at least the visual quality of libjpeg at the same value. */
  quality: number;
  /** Text gets finer high frequencies than a photo, which is the default. */
  content?: 'photo' | 'text';
}

function createSteps({ quality, content }: JpegOptions): Uint16Array {
  const base = 16 * (quality < 50 ? 50 / quality : 2 - quality / 50);
  const slope = content === 'text' ? 1.5 : 2.5;
  return Uint16Array.from(ZIGZAG_POSITIONS, (position) => {
    const factor = position ? 1 + slope * (Math.hypot(position >> 3, position & 7) / 7) ** 1.2 : 0.75;
    return clampNumber(Math.round(base * factor), 1, 255);
  });
}

function subsampleChroma(plane: Plane): Plane {
  const size: Size = { width: Math.ceil(plane.width / 2), height: Math.ceil(plane.height / 2) };
  return resamplePlane(plane, size, { x: 0, y: 0, width: 2 * size.width, height: 2 * size.height });
}

/** Alpha is ignored. */
export function encodeJpeg(bitmap: Bitmap, options: JpegOptions): Uint8Array {
  const planes = splitPlanes(bitmap.data, bitmap, bitmap.channelCount).slice(0, 3);
  const [luma, ...chroma] = planes.length === 1 ? planes : convertToYcc(planes);
  const quantizationSteps = createSteps(options);
  const components = [luma, ...chroma.map(subsampleChroma)].map((plane, index) => {
    const sampling = index === 0 && chroma.length > 0 ? 2 : 1;
    return {
      id: index + 1,
      horizontalSampling: sampling,
      verticalSampling: sampling,
      quantizationSteps,
      blocks: quantizePlane(plane, quantizationSteps),
    };
  });
  return writeJpeg({
    width: bitmap.width,
    height: bitmap.height,
    components,
    hasJfifMarker: true,
    adobeTransform: null,
  });
}
