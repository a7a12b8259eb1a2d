import type { Point } from '@/domain/geometry';
import { createDataView } from '@/engine/codecs/integers';
import { decodeJpeg } from '@/engine/codecs/jpeg/decodeJpeg';
import { createJpegImage } from '@/engine/images/encodedImage';
import { concatBytes, hasAsciiAt } from '@/engine/runtime/bytes';
import { createDamagedImageError, createUnsupportedImageError } from './errors';
import type { StoredFrame } from './storedFrame';
import { CENTIMETRES_PER_INCH, EXIF_PREFIX, readExif } from './TiffDirectory';

const MARKERS = { firstRestart: 0xd0, lastRestart: 0xd7, start: 0xd8, end: 0xd9, scan: 0xda };
const APP_MARKERS = { jfif: 0xe0, exif: 0xe1, icc: 0xe2, adobe: 0xee };
/** Baseline, extended sequential and progressive: the processes that DCTDecode supports. */
const FRAME_MARKERS = [0xc0, 0xc1, 0xc2];
const ICC_PREFIX = 'ICC_PROFILE\0';
const JFIF_LENGTH_WITHOUT_THUMBNAIL = 14;
const JFIF_UNITS_PER_INCH = [0, 1, CENTIMETRES_PER_INCH];
const INVERTED_CMYK_RANGES = [1, 0, 1, 0, 1, 0, 1, 0];

interface Segment {
  marker: number;
  /** From the marker to the next one, so a scan includes its entropy-coded data. */
  bytes: Uint8Array;
  payload: Uint8Array;
}

/** Skips entropy-coded data, with its stuffed bytes and restart markers, and fill bytes. */
function findMarker(bytes: Uint8Array, start: number): number {
  for (let offset = bytes.indexOf(0xff, start); offset >= 0; offset = bytes.indexOf(0xff, offset + 1)) {
    const code = bytes[offset + 1];
    const isRestart = code >= MARKERS.firstRestart && code <= MARKERS.lastRestart;
    if (code > 0 && code < 0xff && !isRestart) return offset;
  }
  throw createDamagedImageError('the JPEG data is truncated');
}

/** Stops at the end marker: phones append depth maps and whole videos after it. */
function splitSegments(bytes: Uint8Array): Segment[] {
  const view = createDataView(bytes);
  const segments: Segment[] = [];
  let offset = findMarker(bytes, 2);
  while (bytes[offset + 1] !== MARKERS.end) {
    const marker = bytes[offset + 1];
    const payloadEnd = offset + 2 + view.getUint16(offset + 2);
    const nextOffset = findMarker(bytes, payloadEnd);
    const end = marker === MARKERS.scan ? nextOffset : payloadEnd;
    segments.push({ marker, bytes: bytes.subarray(offset, end), payload: bytes.subarray(offset + 4, payloadEnd) });
    offset = nextOffset;
  }
  return segments;
}

function findPayloads(segments: Segment[], appMarker: number, prefix: string): Uint8Array[] {
  return segments
    .filter(({ marker, payload }) => marker === appMarker && hasAsciiAt(payload, prefix, 0))
    .map(({ payload }) => payload);
}

/** Of the application and comment segments, only the two that select the colour transform stay. */
function isNeededForDecoding({ marker, payload }: Segment): boolean {
  if (marker === APP_MARKERS.jfif) return payload.length === JFIF_LENGTH_WITHOUT_THUMBNAIL;
  return marker < APP_MARKERS.jfif || marker === APP_MARKERS.adobe;
}

function removeMetadata(segments: Segment[]): Uint8Array {
  const body = segments.filter(isNeededForDecoding).map(({ bytes }) => bytes);
  return concatBytes([Uint8Array.of(0xff, MARKERS.start), ...body, Uint8Array.of(0xff, MARKERS.end)]);
}

function readJfifDpi(segments: Segment[]): Point | undefined {
  const [jfif] = findPayloads(segments, APP_MARKERS.jfif, 'JFIF\0');
  const scale = jfif?.length >= JFIF_LENGTH_WITHOUT_THUMBNAIL && JFIF_UNITS_PER_INCH[jfif[7]];
  if (!scale) return undefined;
  const view = createDataView(jfif);
  return { x: view.getUint16(8) * scale, y: view.getUint16(10) * scale };
}

/** Each part has a sequence number and the part count after its prefix. */
function readIccProfile(segments: Segment[]): Uint8Array {
  const parts = findPayloads(segments, APP_MARKERS.icc, ICC_PREFIX);
  parts.sort((first, second) => first[ICC_PREFIX.length] - second[ICC_PREFIX.length]);
  return concatBytes(parts.map((part) => part.subarray(ICC_PREFIX.length + 2)));
}

export function readJpegFrames(bytes: Uint8Array): StoredFrame[] {
  const segments = splitSegments(bytes);
  if (!segments.some(({ marker }) => marker === MARKERS.scan)) throw createDamagedImageError('the JPEG has no scan');
  const frameHeader = segments.find(({ marker }) => FRAME_MARKERS.includes(marker))?.payload;
  if (frameHeader?.[0] !== 8) throw createUnsupportedImageError('a lossless, arithmetic-coded or 12-bit JPEG');
  const view = createDataView(frameHeader);
  const size = { width: view.getUint16(3), height: view.getUint16(1) };
  const componentCount = frameHeader[5];
  if (![1, 3, 4].includes(componentCount)) throw createUnsupportedImageError(`componentCount ${componentCount}`);
  const isCmyk = componentCount === 4;
  // Adobe's applications store CMYK inverted, and every writer of their marker follows them.
  const isInverted = isCmyk && findPayloads(segments, APP_MARKERS.adobe, 'Adobe').length > 0;
  const exif = readExif(findPayloads(segments, APP_MARKERS.exif, EXIF_PREFIX)[0]);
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
