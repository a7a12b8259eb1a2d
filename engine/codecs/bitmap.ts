import type { Size } from '@/domain/geometry';

/** 8-bit pixels, interleaved, in rows from the top with no padding. */
export interface Bitmap extends Size {
  /** 1: grey. 3: RGB. 4: RGBA, not premultiplied. */
  channelCount: 1 | 3 | 4;
  data: Uint8Array;
}

/** One bit per pixel, most significant bit first, each row padded to a whole byte. A set bit is black. */
export interface BilevelBitmap extends Size {
  data: Uint8Array;
}
