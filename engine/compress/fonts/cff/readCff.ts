import { createView, getRange } from '@/engine/fonts/binary';
import { decodeLatin1 } from '@/engine/runtime/bytes';
import { DictionaryKey, type CffDictionary, type CffSubfont, type GlyphKey } from './CffFont';
import { StepBudget } from './charstringSyntax';
import { readDictionary } from './dictionary';
import { readCharset, readEncoding, readSubfontIndexes } from './glyphTables';
import { STANDARD_STRINGS } from './standardStrings';
import { SubroutineInliner } from './SubroutineInliner';
import type { GlyphSource } from './subsetCff';

type RawDictionary = Map<number, number[]>;

const { Version, Notice, FullName, FamilyName, Weight, Copyright, PostScript, BaseFontName, FontName, Ros } =
  DictionaryKey;
const { Charset, Encoding, CharStrings, Private, Subrs, FdArray, FdSelect, UniqueId, Xuid, UidBase } = DictionaryKey;
const STRING_KEYS = [Version, Notice, FullName, FamilyName, Weight, Copyright, PostScript, BaseFontName, FontName, Ros];
/** Offsets, and the identifiers under which a printer would cache a subset as if it were the whole font. */
const OMITTED_KEYS = [Charset, Encoding, CharStrings, Private, Subrs, FdArray, FdSelect, UniqueId, Xuid, UidBase];
const ROS_SUPPLEMENT_INDEX = 2;
const MAX_SUBFONT_COUNT = 256;

function readIndex(bytes: Uint8Array, start: number): { items: Uint8Array[]; end: number } {
  const view = createView(bytes);
  const count = view.getUint16(start);
  if (count === 0) return { items: [], end: start + 2 };
  const offsetSize = view.getUint8(start + 2);
  const getOffset = (index: number): number => {
    let offset = 0;
    for (let byteIndex = 0; byteIndex < offsetSize; byteIndex++) {
      offset = offset * 256 + view.getUint8(start + 3 + index * offsetSize + byteIndex);
    }
    return start + 2 + (count + 1) * offsetSize + offset;
  };
  const items = Array.from({ length: count }, (_, index) => getRange(bytes, getOffset(index), getOffset(index + 1)));
  return { items, end: getOffset(count) };
}

function getRequiredOffset(dictionary: RawDictionary, key: DictionaryKey): number {
  const offset = dictionary.get(key)?.[0];
  if (!offset) throw new Error(`the CFF font has no ${DictionaryKey[key]}`);
  return offset;
}

class CffReader {
  private readonly name: string;
  private readonly top: RawDictionary;
  private readonly strings: Uint8Array[];
  private readonly globalSubroutines: Uint8Array[];

  constructor(private readonly bytes: Uint8Array) {
    if (bytes[0] !== 1) throw new Error(`CFF major version ${bytes[0]} is not supported`);
    const names = readIndex(bytes, bytes[2]);
    const topDictionaries = readIndex(bytes, names.end);
    const strings = readIndex(bytes, topDictionaries.end);
    if (names.items.length !== 1) throw new Error(`expected 1 CFF font, found ${names.items.length}`);
    this.name = decodeLatin1(names.items[0]);
    this.top = readDictionary(topDictionaries.items[0]);
    this.strings = strings.items;
    this.globalSubroutines = readIndex(bytes, strings.end).items;
    if (this.top.get(DictionaryKey.CharstringType)?.[0] === 1) throw new Error('CharstringType 1 is not supported');
  }

  readSource(): GlyphSource {
    const { bytes, top } = this;
    const isCidKeyed = top.has(Ros);
    const charstrings = readIndex(bytes, getRequiredOffset(top, CharStrings)).items;
    const charset = readCharset(bytes, top.get(Charset)?.[0] ?? 0, charstrings.length, isCidKeyed);
    const subfonts = isCidKeyed ? this.readFdArray() : [{ ...this.readSubfont(top), fontDictionary: new Map() }];
    const subfontIndexes = isCidKeyed
      ? readSubfontIndexes(bytes, getRequiredOffset(top, FdSelect), charset.length)
      : [];
    const encoding = isCidKeyed ? null : readEncoding(bytes, top.get(Encoding)?.[0] ?? 0, charset);
    const budget = new StepBudget(bytes.length);
    return {
      name: this.name,
      topDictionary: this.resolveEntries(top),
      subfonts: subfonts.map(({ fontDictionary, privateDictionary }) => ({ fontDictionary, privateDictionary })),
      encoding: encoding && new Map([...encoding].map(([code, stringId]) => [code, this.getString(stringId)])),
      glyphKeys: charset.map<GlyphKey>((id) => (isCidKeyed ? id : this.getString(id))),
      readGlyph: (glyphId) => {
        const subfontIndex = subfontIndexes[glyphId] ?? 0;
        const inliner = new SubroutineInliner(this.globalSubroutines, subfonts[subfontIndex].subroutines, budget);
        return { ...inliner.flattenCharstring(charstrings[glyphId]), subfontIndex };
      },
    };
  }

  private getString(stringId: number): string {
    if (stringId in STANDARD_STRINGS) return STANDARD_STRINGS[stringId];
    const string = this.strings[stringId - STANDARD_STRINGS.length];
    if (!string) throw new RangeError(`CFF string ID ${stringId} is out of range`);
    return decodeLatin1(string);
  }

  private resolveEntries(dictionary: RawDictionary): CffDictionary {
    const entries: CffDictionary = new Map();
    for (const [key, operands] of dictionary) {
      const resolveOperand = (operand: number, index: number): number | string =>
        STRING_KEYS.includes(key) && index < ROS_SUPPLEMENT_INDEX ? this.getString(operand) : operand;
      if (!OMITTED_KEYS.includes(key)) entries.set(key, operands.map(resolveOperand));
    }
    return entries;
  }

  private readFdArray(): (CffSubfont & { subroutines: Uint8Array[] })[] {
    const { items } = readIndex(this.bytes, getRequiredOffset(this.top, FdArray));
    return items.slice(0, MAX_SUBFONT_COUNT).map((item) => this.readSubfont(readDictionary(item)));
  }

  private readSubfont(dictionary: RawDictionary): CffSubfont & { subroutines: Uint8Array[] } {
    const [length, offset] = dictionary.get(Private) ?? [0, 0];
    const privateEntries = readDictionary(getRange(this.bytes, offset, offset + length));
    const subroutinesOffset = privateEntries.get(Subrs)?.[0];
    return {
      fontDictionary: this.resolveEntries(dictionary),
      privateDictionary: this.resolveEntries(privateEntries),
      subroutines: subroutinesOffset ? readIndex(this.bytes, offset + subroutinesOffset).items : [],
    };
  }
}

/** Throws on a damaged font and on the features that are not supported. */
export function readCff(bytes: Uint8Array): GlyphSource {
  return new CffReader(bytes).readSource();
}
