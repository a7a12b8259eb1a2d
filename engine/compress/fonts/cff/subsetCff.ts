import { STANDARD_ENCODING, listCandidateNames } from '@/engine/compress/fonts/encodings';
import type { GlyphUse } from '@/engine/compress/fonts/GlyphUse';
import { addEntries, agreeOnSharedKeys } from '@/engine/compress/fonts/maps';
import { decodeLatin1 } from '@/engine/runtime/bytes';
import { DictionaryKey, NOTDEF_NAME, type CffFont, type CffGlyph, type GlyphKey } from './CffFont';
import { Operator } from './charstringSyntax';
import type { FlatCharstring } from './SubroutineInliner';
import { writeCff } from './writeCff';

/** A parsed CFF or Type 1 program whose charstrings are decoded on demand. */
export interface GlyphSource extends Omit<CffFont, 'glyphs'> {
  /** By glyph ID, starting with .notdef. */
  glyphKeys: GlyphKey[];
  readGlyph(glyphId: number): CffGlyph & FlatCharstring;
}

export interface CffSubset extends CffFont {
  retainsGlyphIds: boolean;
  /** Some shown code selects no glyph, and must not come to select one through a merge. */
  hasMissingGlyph: boolean;
}

const BLANK_GLYPH: CffGlyph = { charstring: Uint8Array.of(Operator.EndChar), subfontIndex: 0 };

/** `expectedKeys` are those that the standard selects, and `candidateKeys` those that some viewer may. */
function selectGlyphKeys(source: GlyphSource, use: GlyphUse): { expectedKeys: GlyphKey[]; candidateKeys: GlyphKey[] } {
  if (source.topDictionary.has(DictionaryKey.Ros)) {
    if (use.hasSimpleFont) throw new Error('a simple font uses a CID-keyed program');
    return { expectedKeys: use.selectors, candidateKeys: use.selectors };
  }
  const getBuiltInName = (code: number): string =>
    (source.encoding ? source.encoding.get(code) : STANDARD_ENCODING[code]) ?? '';
  return {
    expectedKeys: use.characters.map(({ code, name }) => name ?? getBuiltInName(code)),
    candidateKeys: use.characters.flatMap(({ code, name }) => [
      getBuiltInName(code),
      ...listCandidateNames(code, name),
    ]),
  };
}

/** `isOpenType`: the program is in an OpenType wrapper, where viewers disagree on whether a CID is a glyph ID. */
export function createCffSubset(source: GlyphSource, use: GlyphUse, isOpenType = false): CffSubset {
  const { glyphKeys, readGlyph, ...font } = source;
  const idsByKey = new Map(glyphKeys.map((key, id) => [key, id]));
  if (idsByKey.size < glyphKeys.length) throw new Error('two glyphs have the same name or CID');
  const { expectedKeys, candidateKeys } = selectGlyphKeys(source, use);
  const missingKeys = expectedKeys.filter((key) => !idsByKey.has(key));
  // Viewers look for a missing name through its Unicode value, which can lead to any glyph.
  const needsAllGlyphs = use.needsAllGlyphs || (use.hasSimpleFont && missingKeys.some((key) => key && key !== 'space'));
  const retainsGlyphIds = isOpenType || (use.hasCompositeFont && !font.topDictionary.has(DictionaryKey.Ros));

  const usedIds = new Set([0, ...(needsAllGlyphs ? glyphKeys : candidateKeys).map((key) => idsByKey.get(key) ?? 0)]);
  if (retainsGlyphIds) use.selectors.filter((id) => id < glyphKeys.length).forEach((id) => usedIds.add(id));
  const usedGlyphs = new Map<number, CffGlyph>();
  for (const id of usedIds) {
    const glyph = readGlyph(id);
    usedGlyphs.set(id, glyph);
    glyph.componentCodes.forEach((code) => usedIds.add(idsByKey.get(STANDARD_ENCODING[code] ?? NOTDEF_NAME) ?? 0));
  }

  const glyphs = new Map<GlyphKey, CffGlyph>();
  glyphKeys.forEach((key, id) => {
    if (retainsGlyphIds || usedIds.has(id)) glyphs.set(key, usedGlyphs.get(id) ?? BLANK_GLYPH);
  });
  const encoding =
    font.encoding && new Map([...font.encoding].filter(([, name]) => name !== NOTDEF_NAME && glyphs.has(name)));
  return { ...font, glyphs, encoding, retainsGlyphIds, hasMissingGlyph: needsAllGlyphs || missingKeys.length > 0 };
}

export function writeCffSubset(subset: CffSubset): Uint8Array {
  if (subset.retainsGlyphIds || !subset.encoding) return writeCff(subset);
  // Encoded glyphs go first, because not every viewer reads the supplement of an encoding.
  const leadingKeys = new Set<GlyphKey>([NOTDEF_NAME, ...subset.encoding.values()]);
  const entries = [...subset.glyphs].sort(
    ([first], [second]) => Number(leadingKeys.has(second)) - Number(leadingKeys.has(first)),
  );
  return writeCff({ ...subset, glyphs: new Map(entries) });
}

function getRenderingKey({ topDictionary, subfonts, encoding }: CffFont): string {
  const dictionaries = [
    topDictionary,
    ...subfonts.flatMap((subfont) => [subfont.fontDictionary, subfont.privateDictionary]),
  ];
  return JSON.stringify([encoding === null, dictionaries.map((dictionary) => [...dictionary])]);
}

function getGlyphText({ charstring, subfontIndex }: CffGlyph): string {
  return `${subfontIndex} ${decodeLatin1(charstring)}`;
}

/** Adds the glyphs of `source` to `target`. Returns false, having changed nothing, unless all would render as before. */
export function mergeCff(target: CffSubset, source: CffSubset): boolean {
  if ([target, source].some((subset) => subset.retainsGlyphIds || subset.hasMissingGlyph)) return false;
  if (target.encoding && source.encoding && !agreeOnSharedKeys(target.encoding, source.encoding, String)) return false;
  if (!agreeOnSharedKeys(target.glyphs, source.glyphs, getGlyphText)) return false;
  if (getRenderingKey(target) !== getRenderingKey(source)) return false;
  addEntries(target.glyphs, source.glyphs);
  if (target.encoding && source.encoding) addEntries(target.encoding, source.encoding);
  return true;
}
