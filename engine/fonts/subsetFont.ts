import { readGlyphs, writeGlyphs } from '@/engine/fonts/truetype/glyphs';
import { compactNameTable } from '@/engine/fonts/truetype/nameTable';
import { getTable, readTables, writeTables } from '@/engine/fonts/truetype/sfnt';

/** The tables that a CIDFont needs (ISO 32000-2, 9.9), and those with the copyright and the embedding permission. */
const EMBEDDED_TAGS = ['head', 'hhea', 'maxp', 'loca', 'glyf', 'hmtx', 'cvt ', 'fpgm', 'prep', 'name', 'OS/2'];

/** Returns a TrueType font with only `glyphIds` and their components. Every glyph keeps its ID. */
export function subsetFont(fontBytes: Uint8Array, glyphIds: Iterable<number>): Uint8Array {
  const tables = readTables(fontBytes, EMBEDDED_TAGS);
  writeGlyphs(tables, readGlyphs(tables, glyphIds));
  tables.set('name', compactNameTable(getTable(tables, 'name')));
  return writeTables(tables);
}
