import type { Bitmap } from '@/engine/codecs/bitmap';
import { encodeUint32 } from '@/engine/codecs/integers';
import { TIFF_TAGS, type TiffTagName } from '@/engine/images/files/TiffDirectory';
import { concatBytes, encodeLatin1 } from '@/engine/runtime/bytes';

const TIFF_HEADER = encodeLatin1('MM\0*\0\0\0\x08');
const LONG_FIELD_TYPE = 4;
const EXIF_MARKER = 0xe1;

type TiffTags = Partial<Record<TiffTagName, number>>;

function encodeTiffDirectory(tags: TiffTags, nextOffset: number) {
  const entries = Object.entries(tags).map(([name, value]) =>
    [(TIFF_TAGS[name as TiffTagName] << 16) | LONG_FIELD_TYPE, 1, value].flatMap(encodeUint32),
  );
  return Uint8Array.of(0, entries.length, ...entries.flat(), ...encodeUint32(nextOffset));
}

/** Uncompressed RGB pages. `lastLinkOffset` is the offset that the last directory names as the next one. */
export function createTiffFile(pages: Bitmap[], { tags = {} as TiffTags, lastLinkOffset = 0 } = {}) {
  let file = TIFF_HEADER;
  pages.forEach(({ width, height, data }, pageIndex) => {
    const layout = { bitsPerSample: 8, photometric: 2, samplesPerPixel: 3, stripByteCounts: data.length };
    const pageTags = { width, height, ...layout, stripOffsets: 0, ...tags };
    pageTags.stripOffsets = file.length + encodeTiffDirectory(pageTags, 0).length;
    const nextOffset = pageIndex === pages.length - 1 ? lastLinkOffset : pageTags.stripOffsets + data.length;
    file = concatBytes([file, encodeTiffDirectory(pageTags, nextOffset), data]);
  });
  return file;
}

export function insertJpegSegment(jpeg: Uint8Array, marker: number, payload: Uint8Array) {
  const header = Uint8Array.of(0xff, marker, ...encodeUint32(payload.length + 2).slice(2));
  return concatBytes([jpeg.subarray(0, 2), header, payload, jpeg.subarray(2)]);
}

/** `privateText` stands for the location and camera data of a real block. */
export function insertExif(jpeg: Uint8Array, tags: TiffTags, privateText = '') {
  const payload = [encodeLatin1('Exif\0\0'), TIFF_HEADER, encodeTiffDirectory(tags, 0), encodeLatin1(privateText)];
  return insertJpegSegment(jpeg, EXIF_MARKER, concatBytes(payload));
}
