// A Type 1 font is a PostScript program. Like viewers, this reads it by its conventional layout without running it.
import { getRange } from '@/engine/fonts/binary';
import { DictionaryKey, NOTDEF_NAME, type CffDictionary } from '@/engine/compress/fonts/cff/CffFont';
import { StepBudget } from '@/engine/compress/fonts/cff/charstringSyntax';
import type { GlyphSource } from '@/engine/compress/fonts/cff/subsetCff';
import { decodeLatin1 } from '@/engine/runtime/bytes';
import { encodeType2Charstring } from './encodeType2';
import { CHARSTRING_KEY, DEFAULT_PREFIX_LENGTH, decryptInPlace, decryptProgram } from './encryption';
import { Type1Interpreter } from './Type1Interpreter';

type KeyName = keyof typeof DictionaryKey;

interface PrivatePart {
  /** The PostScript text between the binary strings. */
  text: string;
  subroutines: Map<number, Uint8Array>;
  charstrings: Map<string, Uint8Array>;
}

const TOP_KEYS: KeyName[] = ['ItalicAngle', 'FontMatrix', 'FontBBox'];
const PRIVATE_ARRAY_KEYS: KeyName[] = [
  'BlueValues',
  'OtherBlues',
  'FamilyBlues',
  'FamilyOtherBlues',
  'StemSnapH',
  'StemSnapV',
];
const PRIVATE_NUMBER_KEYS: KeyName[] = ['BlueScale', 'BlueShift', 'BlueFuzz', 'StdHW', 'StdVW', 'LanguageGroup'];
const DEFAULT_FONT_MATRIX = '0.001,0,0,0.001,0,0';

/** Returns the number or the array of numbers that `key` is defined as, and nothing if it is not defined. */
function readNumbers(text: string, key: string): number[] {
  const match = new RegExp(`/${key}(?:\\s*[[{]([-+.\\deE\\s]*)[\\]}]|\\s+([-+.\\d][-+.\\deE]*))`).exec(text);
  return (match?.[1] ?? match?.[2])?.match(/\S+/g)?.map(Number) ?? [];
}

function readEntries(text: string, keys: KeyName[], convertNumbers = (numbers: number[]) => numbers): CffDictionary {
  const entries = keys.map((key) => [DictionaryKey[key], convertNumbers(readNumbers(text, key))] as const);
  return new Map(entries.filter(([, numbers]) => numbers.length > 0));
}

function readTopDictionary(clearText: string): CffDictionary {
  const dictionary = readEntries(clearText, TOP_KEYS);
  const matrix = dictionary.get(DictionaryKey.FontMatrix);
  if (matrix?.length !== 6 || dictionary.get(DictionaryKey.FontBBox)?.length !== 4) {
    throw new Error('the Type 1 font has no literal FontMatrix or FontBBox');
  }
  if (matrix.join() === DEFAULT_FONT_MATRIX) dictionary.delete(DictionaryKey.FontMatrix);
  const notice = /\/Notice\s*\((.{1,1000})\)\s*(?:readonly\s+)?def/.exec(clearText)?.[1];
  if (notice) dictionary.set(DictionaryKey.Notice, [notice.replaceAll('\\050', '(').replaceAll('\\051', ')')]);
  return dictionary;
}

function readPrivateDictionary(text: string): CffDictionary {
  const toDeltas = (numbers: number[]): number[] => numbers.map((value, index) => value - (numbers[index - 1] ?? 0));
  return new Map([
    ...readEntries(text, PRIVATE_ARRAY_KEYS, toDeltas),
    ...readEntries(text, PRIVATE_NUMBER_KEYS, (numbers) => numbers.slice(0, 1)),
    [DictionaryKey.ForceBold, [Number(/\/ForceBold\s+true/.test(text))]],
  ]);
}

function readBuiltInEncoding(clearText: string): Map<number, string> | null {
  if (/\/Encoding\s+StandardEncoding/.test(clearText)) return null;
  if (!/\/Encoding\s+\d+\s+array/.test(clearText)) throw new Error('the form of the Type 1 Encoding is not supported');
  const entries = [...clearText.matchAll(/dup\s+(8#)?(\d+)\s*\/([^\s/]+)\s+put/g)];
  const codedNames = entries.map(
    ([, octalPrefix, code, name]) => [parseInt(code, octalPrefix ? 8 : 10), name] as const,
  );
  return new Map(codedNames.filter(([code]) => code < 256));
}

function readPrivatePart(bytes: Uint8Array): PrivatePart {
  const source = decodeLatin1(bytes);
  const [prefixLength = DEFAULT_PREFIX_LENGTH] = readNumbers(source, 'lenIV');
  const part: PrivatePart = { text: '', subroutines: new Map(), charstrings: new Map() };
  const entryPattern = /(?:dup\s+(\d+)|\/([^\s/]+))\s+(\d+)\s+(?:RD|-\|) /g;
  let textStart = 0;
  for (let match = entryPattern.exec(source); match; match = entryPattern.exec(source)) {
    const [, index, name, length] = match;
    const data = getRange(bytes, entryPattern.lastIndex, entryPattern.lastIndex + Number(length));
    const code = prefixLength < 0 ? data : decryptInPlace(data, CHARSTRING_KEY, prefixLength);
    // Synthetic and hybrid fonts define two sets, and choose between them when they run.
    if (part.charstrings.has(name) || part.subroutines.has(Number(index)))
      throw new Error(`${match[0]}is defined twice`);
    if (name) part.charstrings.set(name, code);
    else part.subroutines.set(Number(index), code);
    part.text += source.slice(textStart, match.index);
    textStart = entryPattern.lastIndex += data.length;
  }
  return part;
}

/** Returns the font in the terms of CFF. Throws on a damaged font and on the features that are not supported. */
export function readType1(bytes: Uint8Array): GlyphSource {
  const { clearText, privateBytes } = decryptProgram(bytes);
  const { text, subroutines, charstrings } = readPrivatePart(privateBytes);
  if (readNumbers(clearText, 'PaintType')[0] || /\/(?:WeightVector|Metrics)\b/.test(clearText + text)) {
    throw new Error('stroked and multiple master fonts, and fonts with a Metrics dictionary, are not supported');
  }
  const glyphKeys = [...new Set([NOTDEF_NAME, ...charstrings.keys()])];
  const budget = new StepBudget(bytes.length);
  return {
    name: /\/FontName\s*\/([^\s/]+)/.exec(clearText)?.[1] ?? 'Untitled',
    topDictionary: readTopDictionary(clearText),
    subfonts: [{ fontDictionary: new Map(), privateDictionary: readPrivateDictionary(text) }],
    encoding: readBuiltInEncoding(clearText),
    glyphKeys,
    readGlyph: (glyphId) => {
      const outline = new Type1Interpreter(subroutines, budget).readOutline(charstrings.get(glyphKeys[glyphId]));
      return { charstring: encodeType2Charstring(outline), componentCodes: outline.accent.slice(2), subfontIndex: 0 };
    },
  };
}
