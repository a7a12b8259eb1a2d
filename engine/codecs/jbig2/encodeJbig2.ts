// Segment syntax of ITU-T T.88, clause 7, in the embedded organization that PDF uses.
import type { BilevelBitmap } from '@/engine/codecs/bitmap';
import { encodeUint32 } from '@/engine/codecs/integers';
import { concatBytes } from '@/engine/runtime/bytes';
import { selectAdaptivePixels } from './adaptivePixels';
import { encodeGenericRegion } from './genericRegion';

const SEGMENT_TYPES = { immediateGenericRegion: 38, pageInformation: 48 };
const NO_REFERRED_SEGMENTS = 0;
const PAGE_NUMBER = 1;
const PAGE_IS_LOSSLESS = 0x01;
const NO_STRIPES = [0, 0];
const OR_OPERATOR = 0;
/** Arithmetic coding, template 0, no typical prediction. */
const GENERIC_REGION_FLAGS = 0;

function createSegment(segmentNumber: number, type: number, fields: number[], codedData: Uint8Array): Uint8Array[] {
  const header = [...encodeUint32(segmentNumber), type, NO_REFERRED_SEGMENTS, PAGE_NUMBER];
  return [Uint8Array.of(...header, ...encodeUint32(fields.length + codedData.length), ...fields), codedData];
}

/** Returns the data of a JBIG2Decode stream that decodes to exactly `bitmap`. */
export function encodeJbig2(bitmap: BilevelBitmap): Uint8Array {
  const adaptivePixels = selectAdaptivePixels(bitmap);
  // The zeros are the page's resolution, which PDF ignores, and the region's position.
  const extent = [bitmap.width, bitmap.height, 0, 0].flatMap(encodeUint32);
  const regionFields = [...extent, OR_OPERATOR, GENERIC_REGION_FLAGS, ...adaptivePixels.flatMap(({ x, y }) => [x, y])];
  return concatBytes([
    ...createSegment(0, SEGMENT_TYPES.pageInformation, [...extent, PAGE_IS_LOSSLESS, ...NO_STRIPES], new Uint8Array()),
    ...createSegment(
      1,
      SEGMENT_TYPES.immediateGenericRegion,
      regionFields,
      encodeGenericRegion(bitmap, adaptivePixels),
    ),
  ]);
}
