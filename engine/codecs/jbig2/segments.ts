// Segment syntax of ITU-T T.88, clause 7, in the embedded organization that PDF uses.
import type { Point, Size } from '@/domain/geometry';
import { encodeUint32 } from '@/engine/codecs/integers';
import { concatBytes } from '@/engine/runtime/bytes';

export const SEGMENT_TYPES = { immediateGenericRegion: 38, pageInformation: 48 };
const PAGE_NUMBER = 1;
const PAGE_IS_LOSSLESS = 0x01;

export interface Segment {
  type: number;
  /** The bytes that precede the coded data. */
  fields: number[];
  codedData: Uint8Array;
}

/** The region covers the page and is combined with it by OR. */
export function encodeRegionInformation({ width, height }: Size): number[] {
  return [...[width, height, 0, 0].flatMap(encodeUint32), 0];
}

export function encodeAdaptivePixels(pixels: readonly Point[]): number[] {
  return pixels.flatMap(({ x, y }) => [x & 0xff, y & 0xff]);
}

function createPageSegment({ width, height }: Size): Segment {
  const fields = [...[width, height, 0, 0].flatMap(encodeUint32), PAGE_IS_LOSSLESS, 0, 0];
  return { type: SEGMENT_TYPES.pageInformation, fields, codedData: new Uint8Array() };
}

export function serializePage(size: Size, segments: readonly Segment[]): Uint8Array {
  const chunks = [createPageSegment(size), ...segments].flatMap(({ type, fields, codedData }, segmentNumber) => {
    const header = [...encodeUint32(segmentNumber), type, 0, PAGE_NUMBER];
    return [Uint8Array.from([...header, ...encodeUint32(fields.length + codedData.length), ...fields]), codedData];
  });
  return concatBytes(chunks);
}
