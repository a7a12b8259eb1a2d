import type { PageImageFormat } from '@/domain/export/formats';
import type { Bitmap } from '@/engine/codecs/bitmap';
import { encodePng } from '@/engine/codecs/png/encodePng';
import { encodePageJpeg } from '@/engine/pdfium/encodePageJpeg';
import { concatBytes, encodeLatin1 } from '@/engine/runtime/bytes';
import type { Task } from '@/engine/runtime/task';

export interface EncodeImageInput {
  bitmap: Bitmap;
  format: PageImageFormat;
  /** Stored in the file, so that it prints at the size of the page. */
  dpi?: number;
}

const JPEG_QUALITY = 90;
const START_OF_IMAGE_LENGTH = 2;
/** The start of a JFIF 1.01 file, up to its density in dots per inch. */
const JFIF_PREFIX = '\xff\xd8\xff\xe0\x00\x10JFIF\x00\x01\x01\x01';
const NO_THUMBNAIL = '\0\0';

function addJfifHeader(jpeg: Uint8Array, dpi: number): Uint8Array {
  const density = String.fromCharCode(dpi >> 8, dpi & 0xff);
  return concatBytes([
    encodeLatin1(JFIF_PREFIX + density + density + NO_THUMBNAIL),
    jpeg.subarray(START_OF_IMAGE_LENGTH),
  ]);
}

export const encodeImageTask: Task<EncodeImageInput, Uint8Array> = {
  name: 'encodeImage',
  run({ bitmap, format, dpi }) {
    if (format === 'png') return encodePng(bitmap, { dpi });
    const jpeg = encodePageJpeg(bitmap, JPEG_QUALITY);
    return dpi ? addJfifHeader(jpeg, dpi) : jpeg;
  },
};
