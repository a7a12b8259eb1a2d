import type { Size } from '@/domain/geometry';
import type { Bitmap } from '@/engine/codecs/bitmap';
import { splitPlanes, type Plane } from '@/engine/codecs/planes';
import { convertToYcc } from '@/engine/codecs/ycc';
import { resamplePlane } from '@/engine/codecs/resample';
import { halvePlane } from '@/engine/images/mrc/blocks';
import { convertToRgb, scaleToLongEdge, type RgbBitmap } from './rgbBitmap';
import { mergeYccPlanes } from './yccPlanes';

/** Bilinear sampling below this scale skips pixels, so a smaller level is used. */
const MIN_SAMPLING_SCALE = 0.52;

/** An upright photo as an image pyramid, whose levels are computed on first use. */
export class Photo {
  readonly size: Size;
  private half?: Photo;

  /** `planes` are luma, then blue and red chroma at the same size or at half of it. */
  constructor(readonly planes: Plane[]) {
    this.size = { width: planes[0].width, height: planes[0].height };
  }

  /** Returns the planes of the level from which an output at `scale` times the photo's size is best sampled. */
  getPlanes(scale: number): Plane[] {
    const { width, height } = this.size;
    if (scale >= MIN_SAMPLING_SCALE || Math.min(width, height) < 2) return this.planes;
    this.half ??= new Photo(this.planes.map((plane) => (plane.width === width ? halvePlane(plane) : plane)));
    return this.half.getPlanes(2 * scale);
  }

  /** Never enlarges. */
  shrinkTo(longEdgePixels: number): RgbBitmap {
    const planes = this.getPlanes(longEdgePixels / Math.max(this.size.width, this.size.height));
    const [luma] = planes;
    const size = scaleToLongEdge(luma, Math.min(longEdgePixels, Math.max(luma.width, luma.height)));
    return mergeYccPlanes(planes.map((plane) => resamplePlane(plane, size)));
  }
}

export function createPhoto(bitmap: Bitmap): Photo {
  const { data, channelCount } = convertToRgb(bitmap);
  return new Photo(convertToYcc(splitPlanes(data, bitmap, channelCount)));
}
