import type { Size } from '@/domain/geometry';
import { decodeImageFile } from '@/engine/images/files/decodeImageFile';
import type { AssetLoader } from '@/engine/runtime/host';
import { convertToRgb, halveBitmap, shrinkBitmap, type RgbBitmap } from './rgbBitmap';

/** Bilinear sampling below this scale skips pixels, so a smaller level is used. */
const MIN_SAMPLING_SCALE = 0.52;

/** An upright photo as an image pyramid, whose levels are computed on first use. */
export class Photo {
  readonly size: Size;
  private half?: Photo;

  constructor(readonly bitmap: RgbBitmap) {
    this.size = { width: bitmap.width, height: bitmap.height };
  }

  /** Returns the level from which an output at `scale` times the photo's size is best sampled. */
  getBitmap(scale: number): RgbBitmap {
    if (scale >= MIN_SAMPLING_SCALE || Math.min(this.size.width, this.size.height) < 2) return this.bitmap;
    this.half ??= new Photo(halveBitmap(this.bitmap));
    return this.half.getBitmap(2 * scale);
  }

  /** Never enlarges. */
  shrinkTo(longEdgePixels: number): RgbBitmap {
    return shrinkBitmap(this.getBitmap(longEdgePixels / Math.max(this.size.width, this.size.height)), longEdgePixels);
  }
}

export async function decodePhoto(bytes: Uint8Array, assets: AssetLoader): Promise<Photo> {
  return new Photo(convertToRgb(await decodeImageFile(bytes, assets)));
}
