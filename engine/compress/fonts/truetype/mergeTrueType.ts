import { createView } from '@/engine/fonts/binary';
import { assertNestingDepth } from '@/domain/limits';
import { decodeLatin1 } from '@/engine/runtime/bytes';
import { agreeOnSharedKeys, addEntries } from '@/engine/compress/fonts/maps';
import type { CharacterMap } from './cmap';
import { BLANK_GLYPH, listComponentOffsets, type Glyph } from '@/engine/fonts/truetype/glyphs';
import { getTable } from '@/engine/fonts/truetype/sfnt';
import { HINTING_TAGS, type TrueTypeSubset } from './subsetTrueType';

const MAX_GLYPH_COUNT = 0xffff;
const HEAD_MIN_OFFSETS = [36, 38];
const HEAD_MAX_OFFSETS = [40, 42];
const MAXP_LIMITS_OFFSET = 6;

/** Covers all that affects a glyph from outside it: hinting programs, flags, units per em, ascent and descent. */
function getRenderingKey({ tables }: TrueTypeSubset): string {
  const fields = [getTable(tables, 'head').subarray(16, 20), getTable(tables, 'hhea').subarray(4, 8)];
  const programs = HINTING_TAGS.map((tag) => tables.get(tag) ?? new Uint8Array());
  return JSON.stringify([
    getTable(tables, 'maxp').length,
    ...[...fields, ...programs].map((part) => decodeLatin1(part)),
  ]);
}

function getGlyphKey({ outline, advanceWidth, leftSideBearing }: Glyph): string {
  return `${advanceWidth} ${leftSideBearing} ${decodeLatin1(outline)}`;
}

function areMapsCompatible(first: CharacterMap[], second: CharacterMap[]): boolean {
  if (first.length !== second.length) return first.length === 0 || second.length === 0;
  return first.every(
    ({ platformId, encodingId, glyphIds }, index) =>
      platformId === second[index].platformId &&
      encodingId === second[index].encodingId &&
      agreeOnSharedKeys(glyphIds, second[index].glyphIds, String),
  );
}

/** Widens the bounding box and the interpreter limits of `target` to cover `source`. */
function uniteLimits(target: TrueTypeSubset, source: TrueTypeSubset): void {
  const [head, maxp] = ['head', 'maxp'].map((tag) => {
    target.tables.set(tag, getTable(target.tables, tag).slice());
    return createView(getTable(target.tables, tag));
  });
  const [sourceHead, sourceMaxp] = ['head', 'maxp'].map((tag) => createView(getTable(source.tables, tag)));
  for (const offset of HEAD_MIN_OFFSETS)
    head.setInt16(offset, Math.min(head.getInt16(offset), sourceHead.getInt16(offset)));
  for (const offset of HEAD_MAX_OFFSETS)
    head.setInt16(offset, Math.max(head.getInt16(offset), sourceHead.getInt16(offset)));
  for (let offset = MAXP_LIMITS_OFFSET; offset + 2 <= maxp.byteLength; offset += 2) {
    maxp.setUint16(offset, Math.max(maxp.getUint16(offset), sourceMaxp.getUint16(offset)));
  }
}

/** Gives each glyph of `source` the ID of an equal glyph of `target`, or else a free one. */
function relocateGlyphs(target: TrueTypeSubset, source: TrueTypeSubset): Map<number, number> {
  const idsByKey = new Map([...target.glyphs].filter(([id]) => id > 0).map(([id, glyph]) => [getGlyphKey(glyph), id]));
  const relocations = new Map<number, number>();
  let freeId = 1;
  const relocateGlyph = (sourceId: number, depth: number): number => {
    const knownId = relocations.get(sourceId);
    if (knownId !== undefined) return knownId;
    assertNestingDepth(depth);
    const sourceGlyph = source.glyphs.get(sourceId) ?? BLANK_GLYPH;
    const glyph = { ...sourceGlyph, outline: sourceGlyph.outline.slice() };
    const view = createView(glyph.outline);
    for (const offset of listComponentOffsets(glyph.outline)) {
      view.setUint16(offset, relocateGlyph(view.getUint16(offset), depth + 1));
    }
    while (target.glyphs.has(freeId)) freeId++;
    const id = idsByKey.get(getGlyphKey(glyph)) ?? freeId;
    target.glyphs.set(id, glyph);
    relocations.set(sourceId, id);
    return id;
  };
  for (const id of source.glyphs.keys()) relocateGlyph(id, 0);
  return relocations;
}

/** Adds the glyphs of `source` to `target`. Returns null, having changed nothing, unless all would render as before. */
export function mergeTrueType(
  target: TrueTypeSubset,
  source: TrueTypeSubset,
): { relocations?: Map<number, number> } | null {
  if (target.hasMissingGlyph || source.hasMissingGlyph) return null;
  if (!areMapsCompatible(target.characterMaps, source.characterMaps)) return null;
  const retainsIds = agreeOnSharedKeys(target.glyphs, source.glyphs, getGlyphKey);
  // Only /CIDToGIDMap can follow a glyph to a new ID, and viewers give glyph 0 a meaning of its own.
  const isRelocatable = source.characterMaps.length === 0 && !source.glyphs.has(0);
  if (!(retainsIds || isRelocatable) || target.glyphs.size + source.glyphs.size >= MAX_GLYPH_COUNT) return null;
  if (getRenderingKey(target) !== getRenderingKey(source)) return null;
  uniteLimits(target, source);
  if (!retainsIds) return { relocations: relocateGlyphs(target, source) };
  addEntries(target.glyphs, source.glyphs);
  if (target.characterMaps.length === 0) target.characterMaps = source.characterMaps;
  else source.characterMaps.forEach((map, index) => addEntries(target.characterMaps[index].glyphIds, map.glyphIds));
  return {};
}
