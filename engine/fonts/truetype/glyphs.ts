// The `glyf`, `loca` and `hmtx` tables.
import { createView, encodeUint16s, encodeUint32s, getRange } from '@/engine/fonts/binary';
import { getTable, type Tables } from './sfnt';

export interface Glyph {
  /** Empty for a blank glyph. */
  outline: Uint8Array;
  advanceWidth: number;
  leftSideBearing: number;
}

const MAXP_GLYPH_COUNT_OFFSET = 4;
const HHEA_METRIC_COUNT_OFFSET = 34;
const HEAD_LOCA_FORMAT_OFFSET = 50;
const GLYPH_HEADER_LENGTH = 10;
const MAX_SHORT_LOCA_OFFSET = 0x1fffe;
const ARGUMENTS_ARE_WORDS = 0x1;
const HAS_SCALE = 0x8;
const HAS_MORE_COMPONENTS = 0x20;
const HAS_X_AND_Y_SCALE = 0x40;
const HAS_MATRIX = 0x80;

export const BLANK_GLYPH: Glyph = { outline: new Uint8Array(), advanceWidth: 0, leftSideBearing: 0 };

export function getGlyphCount(tables: Tables): number {
  return createView(getTable(tables, 'maxp')).getUint16(MAXP_GLYPH_COUNT_OFFSET);
}

/** Returns the offsets in `outline` of the glyph IDs of a composite glyph's components. */
export function listComponentOffsets(outline: Uint8Array): number[] {
  const view = createView(outline);
  const offsets: number[] = [];
  let hasComponent = outline.length > 0 && view.getInt16(0) < 0;
  for (let offset = GLYPH_HEADER_LENGTH; hasComponent;) {
    const flags = view.getUint16(offset);
    offsets.push(offset + 2);
    offset += flags & ARGUMENTS_ARE_WORDS ? 8 : 6;
    if (flags & HAS_SCALE) offset += 2;
    else if (flags & HAS_X_AND_Y_SCALE) offset += 4;
    else if (flags & HAS_MATRIX) offset += 8;
    hasComponent = (flags & HAS_MORE_COMPONENTS) !== 0;
  }
  return offsets;
}

/** Returns the glyphs `glyphIds` and their components, by ID. Throws if one is missing or truncated. */
export function readGlyphs(tables: Tables, glyphIds: Iterable<number>): Map<number, Glyph> {
  const [head, hhea, loca, hmtx] = ['head', 'hhea', 'loca', 'hmtx'].map((tag) => createView(getTable(tables, tag)));
  const isLongLoca = head.getUint16(HEAD_LOCA_FORMAT_OFFSET) !== 0;
  const metricCount = hhea.getUint16(HHEA_METRIC_COUNT_OFFSET);
  const getOffset = (index: number): number => (isLongLoca ? loca.getUint32(4 * index) : 2 * loca.getUint16(2 * index));
  const glyphs = new Map<number, Glyph>();
  const pendingIds = new Set(glyphIds);
  for (const id of pendingIds) {
    const outline = getRange(getTable(tables, 'glyf'), getOffset(id), getOffset(id + 1));
    glyphs.set(id, {
      outline,
      advanceWidth: hmtx.getUint16(4 * Math.min(id, metricCount - 1)),
      leftSideBearing: hmtx.getInt16(id < metricCount ? 4 * id + 2 : 2 * (metricCount + id)),
    });
    for (const offset of listComponentOffsets(outline)) pendingIds.add(createView(outline).getUint16(offset));
  }
  return glyphs;
}

function setTableField(tables: Tables, tag: string, offset: number, value: number): void {
  const table = getTable(tables, tag).slice();
  createView(table).setUint16(offset, value);
  tables.set(tag, table);
}

/** Replaces the glyphs in `tables`. The IDs that `glyphsById` lacks become blank glyphs, which deflate to nothing. */
export function writeGlyphs(tables: Tables, glyphsById: Map<number, Glyph>): void {
  const glyphCount = [...glyphsById.keys()].reduce((max, id) => Math.max(max, id), 0) + 1;
  const glyphs = Array.from({ length: glyphCount }, (_, id) => glyphsById.get(id) ?? BLANK_GLYPH);
  const offsets = [0];
  glyphs.forEach(({ outline }, id) => offsets.push(offsets[id] + outline.length + (outline.length % 2)));
  // FreeType takes an empty table for a missing one.
  const glyf = new Uint8Array(Math.max(1, offsets[glyphCount]));
  const metrics = new Array<number>(2 * glyphCount).fill(0);
  for (const [id, glyph] of glyphsById) {
    glyf.set(glyph.outline, offsets[id]);
    metrics[2 * id] = glyph.advanceWidth;
    metrics[2 * id + 1] = glyph.leftSideBearing;
  }
  const isLongLoca = glyf.length > MAX_SHORT_LOCA_OFFSET;
  tables.set('glyf', glyf);
  tables.set('loca', isLongLoca ? encodeUint32s(offsets) : encodeUint16s(offsets.map((offset) => offset / 2)));
  tables.set('hmtx', encodeUint16s(metrics));
  setTableField(tables, 'head', HEAD_LOCA_FORMAT_OFFSET, Number(isLongLoca));
  setTableField(tables, 'hhea', HHEA_METRIC_COUNT_OFFSET, glyphCount);
  setTableField(tables, 'maxp', MAXP_GLYPH_COUNT_OFFSET, glyphCount);
}
