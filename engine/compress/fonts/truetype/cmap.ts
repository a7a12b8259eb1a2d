import { createView, encodeUint16s, encodeUint32s } from '@/engine/fonts/binary';
import { concatBytes } from '@/engine/runtime/bytes';

/** One subtable of the `cmap` table. */
export interface CharacterMap {
  platformId: number;
  encodingId: number;
  /** By character code. Glyph 0 means no mapping, and is neither read nor written. */
  glyphIds: Map<number, number>;
}

type AddMapping = (code: number, glyphId: number) => void;

interface Segment {
  firstCode: number;
  lastCode: number;
  firstGlyphId: number;
}

const UNICODE_PLATFORM_ID = 0;
const VARIATION_SEQUENCES_ENCODING_ID = 5;
export const MACINTOSH_PLATFORM_ID = 1;
const WINDOWS_PLATFORM_ID = 3;
const WINDOWS_UNICODE_ENCODING_IDS = [1, 10];
const LAST_BMP_CODE = 0xffff;
/** Ranges can overlap and subtables can repeat, so a short table can describe billions of mappings. */
const MAX_MAPPING_COUNT = 1_000_000;

export function isUnicodeMap({ platformId, encodingId }: CharacterMap): boolean {
  if (platformId === WINDOWS_PLATFORM_ID) return WINDOWS_UNICODE_ENCODING_IDS.includes(encodingId);
  return platformId === UNICODE_PLATFORM_ID;
}

function readSegmentedSubtable(view: DataView, addMapping: AddMapping): void {
  const arrayLength = view.getUint16(6);
  let previousLastCode = -1;
  for (let offset = 0; offset < arrayLength; offset += 2) {
    const lastCode = Math.min(view.getUint16(14 + offset), LAST_BMP_CODE - 1);
    const firstCode = view.getUint16(16 + arrayLength + offset);
    const delta = view.getUint16(16 + 2 * arrayLength + offset);
    const rangePosition = 16 + 3 * arrayLength + offset;
    const rangeOffset = view.getUint16(rangePosition);
    if (firstCode <= previousLastCode) throw new Error(`cmap segments overlap at code ${firstCode}`);
    previousLastCode = lastCode;
    for (let code = firstCode; code <= lastCode; code++) {
      const base = rangeOffset === 0 ? code : view.getUint16(rangePosition + rangeOffset + 2 * (code - firstCode));
      addMapping(code, rangeOffset !== 0 && base === 0 ? 0 : (base + delta) & 0xffff);
    }
  }
}

function readGroupedSubtable(view: DataView, addMapping: AddMapping): void {
  for (let index = 0; index < view.getUint32(12); index++) {
    const [firstCode, lastCode, firstGlyphId] = [16, 20, 24].map((offset) => view.getUint32(offset + 12 * index));
    for (let code = firstCode; code <= lastCode; code++) addMapping(code, firstGlyphId + code - firstCode);
  }
}

function readSubtable(view: DataView, addMapping: AddMapping): void {
  const format = view.getUint16(0);
  if (format === 0) {
    for (let code = 0; code < 256; code++) addMapping(code, view.getUint8(6 + code));
  } else if (format === 6) {
    const [firstCode, codeCount] = [view.getUint16(6), view.getUint16(8)];
    for (let index = 0; index < codeCount; index++) addMapping(firstCode + index, view.getUint16(10 + 2 * index));
  } else if (format === 4) {
    readSegmentedSubtable(view, addMapping);
  } else if (format === 12) {
    readGroupedSubtable(view, addMapping);
  } else if (format !== 14) {
    // Format 14 holds variation sequences, which PDF text cannot select.
    throw new Error(`cmap format ${format} is not supported`);
  }
}

export function readCharacterMaps(table: Uint8Array): CharacterMap[] {
  const view = createView(table);
  let mappingCount = 0;
  return Array.from({ length: view.getUint16(2) }, (_, index) => {
    const glyphIds = new Map<number, number>();
    readSubtable(createView(table.subarray(view.getUint32(8 + 8 * index))), (code, glyphId) => {
      if (++mappingCount > MAX_MAPPING_COUNT) throw new Error(`cmap exceeds ${MAX_MAPPING_COUNT} mappings`);
      if (glyphId !== 0) glyphIds.set(code, glyphId);
    });
    return { platformId: view.getUint16(4 + 8 * index), encodingId: view.getUint16(6 + 8 * index), glyphIds };
  }).filter(
    ({ platformId, encodingId }) =>
      platformId !== UNICODE_PLATFORM_ID || encodingId !== VARIATION_SEQUENCES_ENCODING_ID,
  );
}

function listSegments(glyphIds: Map<number, number>): Segment[] {
  const segments: Segment[] = [];
  for (const [code, glyphId] of [...glyphIds].sort(([first], [second]) => first - second)) {
    if (glyphId === 0) continue;
    const last = segments.at(-1);
    if (last && code === last.lastCode + 1 && glyphId - last.firstGlyphId === code - last.firstCode)
      last.lastCode = code;
    else segments.push({ firstCode: code, lastCode: code, firstGlyphId: glyphId });
  }
  return segments;
}

function writeSegmentedSubtable(mappedSegments: Segment[]): Uint8Array {
  const segments = [...mappedSegments, { firstCode: LAST_BMP_CODE, lastCode: LAST_BMP_CODE, firstGlyphId: 0 }];
  const length = 16 + 8 * segments.length;
  if (length > 0xffff) throw new Error(`${segments.length} segments do not fit cmap format 4`);
  const entrySelector = Math.floor(Math.log2(segments.length));
  const searchRange = 2 << entrySelector;
  const header = [4, length, 0, 2 * segments.length, searchRange, entrySelector, 2 * segments.length - searchRange];
  return encodeUint16s([
    ...header,
    ...segments.map((segment) => segment.lastCode),
    0,
    ...segments.map((segment) => segment.firstCode),
    ...segments.map((segment) => segment.firstGlyphId - segment.firstCode),
    ...segments.map(() => 0),
  ]);
}

/** Uses the format that is customary on each platform, because some viewers read no other. */
function writeSubtable({ platformId, glyphIds }: CharacterMap): Uint8Array {
  const segments = listSegments(glyphIds);
  const [firstCode, lastCode] = [segments[0]?.firstCode ?? 0, segments.at(-1)?.lastCode ?? 0];
  if (platformId === MACINTOSH_PLATFORM_ID && lastCode < 256) {
    const values = Array.from({ length: lastCode - firstCode + 1 }, (_, index) => glyphIds.get(firstCode + index) ?? 0);
    return encodeUint16s([6, 10 + 2 * values.length, 0, firstCode, values.length, ...values]);
  }
  if (lastCode < LAST_BMP_CODE) return writeSegmentedSubtable(segments);
  const groups = segments.flatMap((segment) => [segment.firstCode, segment.lastCode, segment.firstGlyphId]);
  return encodeUint32s([12 << 16, 16 + 4 * groups.length, 0, segments.length, ...groups]);
}

export function writeCharacterMaps(maps: CharacterMap[]): Uint8Array {
  const subtables = maps.map(writeSubtable);
  const header = [maps.length];
  let offset = 4 + 8 * maps.length;
  maps.forEach(({ platformId, encodingId }, index) => {
    header.push((platformId << 16) | encodingId, offset);
    offset += subtables[index].length;
  });
  return concatBytes([encodeUint32s(header), ...subtables]);
}
