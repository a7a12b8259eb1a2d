import type { Point } from '@/domain/geometry';
import { createDataView } from '@/engine/codecs/integers';
import { decodeJpeg } from '@/engine/codecs/jpeg/decodeJpeg';
import { MARKERS } from '@/engine/codecs/jpeg/frame';
import { readJpegHeader } from '@/engine/codecs/jpeg/readHeader';
import { MARKER_PREFIX, createSegment, readSegments, type Segment } from '@/engine/codecs/jpeg/segments';
import { createJpegImage } from '@/engine/images/encodedImage';
import { concatBytes, hasAsciiAt } from '@/engine/runtime/bytes';
import { createDamagedImageError, createUnsupportedImageError } from './errors';
import type { StoredFrame } from './storedFrame';
import { CENTIMETRES_PER_INCH, EXIF_PREFIX, readExif } from './TiffDirectory';

const EXIF_MARKER = 0xe1;
const ICC_MARKER = 0xe2;
const ICC_PREFIX = 'ICC_PROFILE\0';
const JFIF_LENGTH_WITHOUT_THUMBNAIL = 14;
const JFIF_UNITS_PER_INCH = [0, 1, CENTIMETRES_PER_INCH];
const INVERTED_CMYK_RANGES = [1, 0, 1, 0, 1, 0, 1, 0];

function findBodies(segments: Segment[], appMarker: number, prefix: string): Uint8Array[] {
  return segments
    .filter(({ marker, body }) => marker === appMarker && hasAsciiAt(body, prefix, 0))
    .map(({ body }) => body);
}

/** Of the application and comment segments, only the two that select the colour transform stay. */
function isNeededForDecoding({ marker, body }: Segment): boolean {
  if (marker === MARKERS.jfif) return body.length === JFIF_LENGTH_WITHOUT_THUMBNAIL;
  return marker < MARKERS.jfif || marker === MARKERS.adobe;
}

/** Nothing after the end marker stays either: phones append depth maps and whole videos there. */
function removeMetadata(segments: Segment[]): Uint8Array {
  const chunks = segments
    .filter(isNeededForDecoding)
    .flatMap((segment) => [createSegment(segment.marker, [...segment.body]), segment.getScanData()]);
  const [start, end] = [MARKERS.startOfImage, MARKERS.endOfImage].map((marker) => Uint8Array.of(MARKER_PREFIX, marker));
  return concatBytes([start, ...chunks, end]);
}

function assertCompleteScan(segments: Segment[], bytes: Uint8Array): void {
  const scanData = segments.findLast(({ marker }) => marker === MARKERS.startOfScan)?.getScanData();
  const endOffset = scanData ? scanData.byteOffset + scanData.length - bytes.byteOffset : bytes.length;
  if (bytes[endOffset + 1] !== MARKERS.endOfImage) throw createDamagedImageError('the JPEG data is truncated');
}

function readJfifDpi(segments: Segment[]): Point | undefined {
  const [jfif] = findBodies(segments, MARKERS.jfif, 'JFIF\0');
  const scale = jfif?.length >= JFIF_LENGTH_WITHOUT_THUMBNAIL && JFIF_UNITS_PER_INCH[jfif[7]];
  if (!scale) return undefined;
  const view = createDataView(jfif);
  return { x: view.getUint16(8) * scale, y: view.getUint16(10) * scale };
}

/** Each part has a sequence number and the part count after its prefix. */
function readIccProfile(segments: Segment[]): Uint8Array {
  const parts = findBodies(segments, ICC_MARKER, ICC_PREFIX);
  parts.sort((first, second) => first[ICC_PREFIX.length] - second[ICC_PREFIX.length]);
  return concatBytes(parts.map((part) => part.subarray(ICC_PREFIX.length + 2)));
}

export function readJpegFrames(bytes: Uint8Array): StoredFrame[] {
  const header = readJpegHeader(bytes);
  const segments = [...readSegments(bytes)];
  assertCompleteScan(segments, bytes);
  const size = { width: header.width, height: header.height };
  const componentCount = header.components.length;
  if (componentCount === 2) throw createUnsupportedImageError('a JPEG of 2 components');
  const isCmyk = componentCount === 4;
  // Adobe's applications store CMYK inverted, and every writer of their marker follows them.
  const isInverted = isCmyk && header.adobeTransform !== null;
  const exif = readExif(findBodies(segments, EXIF_MARKER, EXIF_PREFIX)[0]);
  const frame: StoredFrame = {
    ...size,
    orientation: exif.orientation,
    dpi: exif.dpi ?? readJfifDpi(segments),
    iccProfile: readIccProfile(segments),
    decodePixels: isCmyk ? undefined : async () => decodeJpeg(bytes),
    encodeImage: async () => ({
      ...createJpegImage(removeMetadata(segments), size, componentCount),
      decodeRanges: isInverted ? INVERTED_CMYK_RANGES : undefined,
    }),
  };
  return [frame];
}
