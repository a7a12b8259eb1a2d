import type { BilevelBitmap } from '@/engine/codecs/bitmap';
import { ArithmeticEncoder } from './ArithmeticEncoder';
import { GENERIC_CONTEXT_COUNT, NOMINAL_ADAPTIVE_PIXELS, encodeGenericRegion } from './genericRegion';
import { SEGMENT_TYPES, encodeAdaptivePixels, encodeRegionInformation, serializePage, type Segment } from './segments';

/** Arithmetic coding, template 0, no typical prediction. */
const GENERIC_REGION_FLAGS = 0;

function createGenericSegment(bitmap: BilevelBitmap): Segment {
  const adaptivePixels = NOMINAL_ADAPTIVE_PIXELS;
  const encoder = new ArithmeticEncoder();
  encodeGenericRegion(encoder, new Uint8Array(GENERIC_CONTEXT_COUNT), bitmap, adaptivePixels);
  return {
    type: SEGMENT_TYPES.immediateGenericRegion,
    fields: [...encodeRegionInformation(bitmap), GENERIC_REGION_FLAGS, ...encodeAdaptivePixels(adaptivePixels)],
    codedData: encoder.finishStream(),
  };
}

/** Returns the data of a JBIG2Decode stream that decodes to exactly `bitmap`. */
export function encodeJbig2(bitmap: BilevelBitmap): Uint8Array {
  return serializePage(bitmap, [createGenericSegment(bitmap)]);
}
