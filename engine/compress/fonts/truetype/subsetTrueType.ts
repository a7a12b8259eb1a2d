import { createView } from '@/engine/fonts/binary';
import { MAC_ROMAN_ENCODING, getCodePoint, listCandidateNames } from '@/engine/compress/fonts/encodings';
import type { GlyphUse, ShownCharacter } from '@/engine/compress/fonts/GlyphUse';
import { MACINTOSH_PLATFORM_ID, isUnicodeMap, readCharacterMaps, writeCharacterMaps, type CharacterMap } from './cmap';
import { getGlyphCount, readGlyphs, writeGlyphs, type Glyph } from '@/engine/fonts/truetype/glyphs';
import { compactNameTable } from '@/engine/fonts/truetype/nameTable';
import { readTables, writeTables, type Tables } from '@/engine/fonts/truetype/sfnt';

/** The used part of a TrueType program. Glyphs keep their IDs, so content streams need no change. */
export interface TrueTypeSubset {
  tables: Tables;
  glyphs: Map<number, Glyph>;
  characterMaps: CharacterMap[];
  /** Some shown CID selects no glyph, and must not come to select one through a merge. */
  hasMissingGlyph: boolean;
}

export const HINTING_TAGS = ['cvt ', 'fpgm', 'prep', 'gasp'];
const SUBSET_TAGS = ['head', 'hhea', 'maxp', 'loca', 'glyf', 'hmtx', 'cmap', 'name', 'OS/2', 'post', ...HINTING_TAGS];
/** Where symbolic fonts put their 256 codes (ISO 32000-2, 9.6.5.4). */
const SYMBOL_RANGE_STARTS = [0, 0xf000, 0xf100, 0xf200];
const POST_HEADER_LENGTH = 32;
const POST_FORMAT_WITHOUT_NAMES = 3;

/** Returns each code under which some viewer looks `character` up in `map`. */
function listLookupCodes({ code, name }: ShownCharacter, map: CharacterMap): number[] {
  const isMacintosh = map.platformId === MACINTOSH_PLATFORM_ID;
  const namedCodes = listCandidateNames(code, name).flatMap((candidate) => [
    getCodePoint(candidate) ?? -1,
    isMacintosh ? MAC_ROMAN_ENCODING.indexOf(candidate) : -1,
  ]);
  return [...SYMBOL_RANGE_STARTS.map((start) => start + code), ...namedCodes];
}

/** Returns null if a map lacks a shown code. Viewers then try glyph names, glyph 0, or the code as a glyph ID. */
function selectGlyphs(use: GlyphUse, maps: CharacterMap[]): Set<number> | null {
  if (use.hasSimpleFont && maps.length === 0) return null;
  const glyphIds = new Set(use.selectors);
  for (const character of use.characters) {
    for (const map of maps) {
      const matches = listLookupCodes(character, map).flatMap((code) => map.glyphIds.get(code) ?? []);
      const codePoint = getCodePoint(character.name ?? '') ?? character.code;
      if (isUnicodeMap(map) ? !map.glyphIds.has(codePoint) : matches.length === 0) return null;
      matches.forEach((id) => glyphIds.add(id));
    }
  }
  return glyphIds;
}

/** A lookup that fails is recorded as glyph 0, so that a merge cannot make it succeed. */
function subsetCharacterMap(map: CharacterMap, glyphs: Map<number, Glyph>, characters: ShownCharacter[]): CharacterMap {
  const glyphIds = new Map(characters.flatMap((character) => listLookupCodes(character, map)).map((code) => [code, 0]));
  map.glyphIds.forEach((id, code) => glyphs.has(id) && glyphIds.set(code, id));
  return { ...map, glyphIds };
}

/** Returns null when it is not certain which glyphs viewers select. */
export function readTrueTypeSubset(bytes: Uint8Array, use: GlyphUse): TrueTypeSubset | null {
  const hasUnknownName = use.characters.some(({ name }) => name !== undefined && getCodePoint(name) === undefined);
  if (use.needsAllGlyphs || hasUnknownName) return null;
  const tables = readTables(bytes, SUBSET_TAGS);
  const cmap = use.hasSimpleFont || use.needsUnicodeMap ? tables.get('cmap') : undefined;
  const maps = cmap ? readCharacterMaps(cmap) : [];
  const glyphIds = selectGlyphs(use, maps);
  if (!glyphIds) return null;
  const existingIds = [...glyphIds].filter((id) => id < getGlyphCount(tables));
  const glyphs = readGlyphs(tables, existingIds);
  const characterMaps = maps.map((map) => subsetCharacterMap(map, glyphs, use.characters));
  return { tables, glyphs, characterMaps, hasMissingGlyph: existingIds.length < glyphIds.size };
}

function removeGlyphNames(post: Uint8Array): Uint8Array {
  const header = post.slice(0, POST_HEADER_LENGTH);
  createView(header).setUint32(0, POST_FORMAT_WITHOUT_NAMES << 16);
  return header;
}

export function writeTrueTypeSubset({ tables: sourceTables, glyphs, characterMaps }: TrueTypeSubset): Uint8Array {
  const tables = new Map(sourceTables);
  const [name, post] = [tables.get('name'), tables.get('post')];
  writeGlyphs(tables, glyphs);
  if (name) tables.set('name', compactNameTable(name));
  if (post) tables.set('post', removeGlyphNames(post));
  if (characterMaps.length > 0) tables.set('cmap', writeCharacterMaps(characterMaps));
  else tables.delete('cmap');
  // Word processors often embed a font for one space.
  if ([...glyphs.values()].every(({ outline }) => outline.length === 0))
    HINTING_TAGS.forEach((tag) => tables.delete(tag));
  return writeTables(tables);
}

/** Keeps every glyph and every way to select one. Viewers find vertical variants in `GSUB`. */
export function removeUnusedTables(bytes: Uint8Array): Uint8Array {
  return writeTables(readTables(bytes, [...SUBSET_TAGS, 'GSUB', 'CFF ']));
}
