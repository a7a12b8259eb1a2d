import { encodeUint16s } from '@/engine/fonts/binary';
import { concatBytes, encodeLatin1, getTotalLength } from '@/engine/runtime/bytes';
import { DictionaryKey, type CffDictionary, type CffFont, type GlyphKey } from './CffFont';
import { encodeOperator } from './charstringSyntax';
import { encodeDictionaryNumber, encodeLongInteger } from './dictionary';
import { HAS_SUPPLEMENT } from './glyphTables';
import { STANDARD_STRINGS } from './standardStrings';

type OffsetEntry = [key: DictionaryKey, operands: number[]];

/** Version 1.0, the header's length and the size of an offset. */
const HEADER = Uint8Array.of(1, 0, 4, 4);

class StringTable {
  private readonly ids = new Map(STANDARD_STRINGS.map((string, id) => [string, id]));

  /** Returns the ID of a string, and a number as it is. */
  toNumber(value: string | number): number {
    if (typeof value === 'number') return value;
    const id = this.ids.get(value) ?? this.ids.size;
    this.ids.set(value, id);
    return id;
  }

  listCustomStrings(): Uint8Array[] {
    return [...this.ids.keys()].slice(STANDARD_STRINGS.length).map(encodeLatin1);
  }
}

function writeIndex(items: Uint8Array[]): Uint8Array {
  if (items.length === 0) return encodeUint16s([0]);
  const offsets = [1];
  items.forEach((item, index) => offsets.push(offsets[index] + item.length));
  const offsetSize = Math.ceil(offsets[items.length].toString(16).length / 2);
  const header = [items.length >> 8, items.length & 255, offsetSize];
  for (const offset of offsets) {
    for (let shift = 8 * (offsetSize - 1); shift >= 0; shift -= 8) header.push((offset >> shift) & 255);
  }
  return concatBytes([Uint8Array.from(header), ...items]);
}

function writeDictionary(
  dictionary: CffDictionary,
  strings: StringTable,
  offsetEntries: OffsetEntry[] = [],
): Uint8Array {
  const parts: number[][] = [];
  for (const [key, operands] of dictionary) {
    parts.push(...operands.map((operand) => encodeDictionaryNumber(strings.toNumber(operand))), encodeOperator(key));
  }
  for (const [key, operands] of offsetEntries) parts.push(...operands.map(encodeLongInteger), encodeOperator(key));
  return Uint8Array.from(parts.flat());
}

/** The main table gives one code to each of the glyphs from ID 1 on. The supplement holds all other codes. */
function writeEncoding(encoding: Map<number, string>, glyphKeys: GlyphKey[], strings: StringTable): Uint8Array {
  const codesByName = new Map<GlyphKey, number>([...encoding].map(([code, name]) => [name, code]));
  const codes: number[] = [];
  for (const key of glyphKeys.slice(1, 256)) {
    const code = codesByName.get(key);
    if (code === undefined) break;
    codes.push(code);
  }
  const supplement = [...encoding]
    .filter(([code]) => !codes.includes(code))
    .map(([code, name]) => [code, ...encodeUint16s([strings.toNumber(name)])]);
  if (supplement.length === 0) return Uint8Array.of(0, codes.length, ...codes);
  return Uint8Array.of(HAS_SUPPLEMENT, codes.length, ...codes, supplement.length, ...supplement.flat());
}

function writeGlyphTables(font: CffFont, strings: StringTable): Map<DictionaryKey, Uint8Array> {
  const glyphKeys = [...font.glyphs.keys()];
  const glyphs = [...font.glyphs.values()];
  const charset = encodeUint16s(glyphKeys.slice(1).map((key) => strings.toNumber(key)));
  const tables = new Map<DictionaryKey, Uint8Array>([
    [DictionaryKey.Charset, concatBytes([Uint8Array.of(0), charset])],
  ]);
  if (font.encoding) tables.set(DictionaryKey.Encoding, writeEncoding(font.encoding, glyphKeys, strings));
  if (font.topDictionary.has(DictionaryKey.Ros)) {
    tables.set(DictionaryKey.FdSelect, Uint8Array.from([0, ...glyphs.map((glyph) => glyph.subfontIndex)]));
  }
  return tables.set(DictionaryKey.CharStrings, writeIndex(glyphs.map((glyph) => glyph.charstring)));
}

/** Returns all that follows the global subroutines, laid out from `start`, and the Top DICT entries that locate it. */
function writeBody(
  font: CffFont,
  strings: StringTable,
  start: number,
): { parts: Uint8Array[]; entries: OffsetEntry[] } {
  const parts: Uint8Array[] = [];
  const appendPart = (part: Uint8Array): number => {
    const offset = start + getTotalLength(parts);
    parts.push(part);
    return offset;
  };
  const entries = [...writeGlyphTables(font, strings)].map<OffsetEntry>(([key, table]) => [key, [appendPart(table)]]);
  const privateEntries = font.subfonts.map<OffsetEntry>(({ privateDictionary }) => {
    const bytes = writeDictionary(privateDictionary, strings);
    return [DictionaryKey.Private, [bytes.length, appendPart(bytes)]];
  });
  if (!font.topDictionary.has(DictionaryKey.Ros)) return { parts, entries: [...entries, ...privateEntries] };
  const fontDictionaries = font.subfonts.map(({ fontDictionary }, index) =>
    writeDictionary(fontDictionary, strings, [privateEntries[index]]),
  );
  return { parts, entries: [...entries, [DictionaryKey.FdArray, [appendPart(writeIndex(fontDictionaries))]]] };
}

function writePrologue(font: CffFont, strings: StringTable, offsetEntries: OffsetEntry[]): Uint8Array[] {
  const topDictionary = writeDictionary(font.topDictionary, strings, offsetEntries);
  const indexes = [[encodeLatin1(font.name)], [topDictionary], strings.listCustomStrings(), []];
  return [HEADER, ...indexes.map(writeIndex)];
}

export function writeCff(font: CffFont): Uint8Array {
  const strings = new StringTable();
  // Offsets have a fixed size, so a layout from offset 0 gives the prologue's length.
  const start = getTotalLength(writePrologue(font, strings, writeBody(font, strings, 0).entries));
  const { parts, entries } = writeBody(font, strings, start);
  return concatBytes([...writePrologue(font, strings, entries), ...parts]);
}
