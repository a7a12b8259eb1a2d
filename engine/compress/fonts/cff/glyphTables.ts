// The tables of a CFF font that give each glyph its name or CID, its code and its subfont.
import { createView, getRange } from '@/engine/fonts/binary';

const LAST_PREDEFINED_CHARSET = 2;
const ISO_ADOBE_GLYPH_COUNT = 229;
const EXPERT_ENCODING_OFFSET = 1;
export const HAS_SUPPLEMENT = 0x80;

/** Returns the string ID or CID of each glyph. */
export function readCharset(bytes: Uint8Array, start: number, glyphCount: number, isCidKeyed: boolean): number[] {
  if (start <= LAST_PREDEFINED_CHARSET) {
    const isIdentity = isCidKeyed || (start === 0 && glyphCount <= ISO_ADOBE_GLYPH_COUNT);
    if (!isIdentity) throw new Error(`predefined charset ${start} is not supported`);
    return Array.from({ length: glyphCount }, (_, id) => id);
  }
  const view = createView(bytes);
  // The format is also the size of the count that follows each ID.
  const format = view.getUint8(start);
  if (format > 2) throw new Error(`charset format ${format} is not supported`);
  const ids = [0];
  for (let offset = start + 1; ids.length < glyphCount; offset += 2 + format) {
    const firstId = view.getUint16(offset);
    const extraCount = getRange(bytes, offset + 2, offset + 2 + format).reduce((count, byte) => count * 256 + byte, 0);
    for (let index = 0; index <= extraCount && ids.length < glyphCount; index++) ids.push(firstId + index);
  }
  return ids;
}

/** Returns string IDs by code, or null for the standard encoding. */
export function readEncoding(bytes: Uint8Array, start: number, charset: number[]): Map<number, number> | null {
  if (start === 0) return null;
  if (start === EXPERT_ENCODING_OFFSET) throw new Error('the expert encoding is not supported');
  const view = createView(bytes);
  const hasRanges = (view.getUint8(start) & ~HAS_SUPPLEMENT) === 1;
  const stringIds = new Map<number, number>();
  let offset = start + 2;
  let glyphId = 1;
  for (let index = 0; index < view.getUint8(start + 1); index++) {
    const firstCode = view.getUint8(offset++);
    const lastCode = firstCode + (hasRanges ? view.getUint8(offset++) : 0);
    for (let code = firstCode; code <= lastCode && glyphId < charset.length; code++)
      stringIds.set(code, charset[glyphId++]);
  }
  const supplementCount = view.getUint8(start) & HAS_SUPPLEMENT ? view.getUint8(offset++) : 0;
  for (let index = 0; index < supplementCount; index++, offset += 3) {
    stringIds.set(view.getUint8(offset), view.getUint16(offset + 1));
  }
  return stringIds;
}

/** Reads FDSelect. */
export function readSubfontIndexes(bytes: Uint8Array, start: number, glyphCount: number): Uint8Array {
  const view = createView(bytes);
  if (view.getUint8(start) === 0) return getRange(bytes, start + 1, start + 1 + glyphCount);
  const indexes = new Uint8Array(glyphCount);
  for (let rangeIndex = 0; rangeIndex < view.getUint16(start + 1); rangeIndex++) {
    const offset = start + 3 + 3 * rangeIndex;
    indexes.fill(view.getUint8(offset + 2), view.getUint16(offset), view.getUint16(offset + 3));
  }
  return indexes;
}
