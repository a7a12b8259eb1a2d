import { PDFName, PDFNumber, PDFStream, type PDFDict, type PDFRef } from 'pdf-lib';
import type { SelectedFont } from '@/engine/pdf/content/graphicsState';
import type { DocumentContent } from '@/engine/pdf/content/scanDocument';
import { getDictionary, getElements, getName, getRef, getStream } from '@/engine/pdf/objects';
import { tryDecodeStream } from '@/engine/compress/structure/storedData';
import { MAC_ROMAN_ENCODING, WIN_ANSI_ENCODING, type Encoding } from './encodings';
import type { GlyphUse } from './GlyphUse';
import type { ProgramFormat } from './rewritePrograms';
import { getDescendantFont, listShownCodes } from './shownCodes';

export interface ProgramUser {
  font: PDFDict;
  /** The CIDFont of a composite font. */
  descendant: PDFDict | undefined;
  descriptor: PDFDict;
  /** What each shown CID selects in the program. Fonts with the same `descendant` share the map. */
  selectorsByCid: Map<number, number>;
}

export interface EmbeddedProgram {
  ref: PDFRef;
  stream: PDFStream;
  format: ProgramFormat;
  users: ProgramUser[];
  use: GlyphUse;
}

export const PROGRAM_KEYS = ['FontFile', 'FontFile2', 'FontFile3'];
/** The valid combinations of font subtype, descriptor key and stream subtype (ISO 32000-2, table 124). */
const FORMATS = new Map<string, ProgramFormat>([
  ['Type1 FontFile', 'type1'],
  ['TrueType FontFile2', 'trueType'],
  ['CIDFontType2 FontFile2', 'trueType'],
  ['Type1 FontFile3 Type1C', 'cff'],
  ['CIDFontType0 FontFile3 CIDFontType0C', 'cff'],
  ['Type1 FontFile3 OpenType', 'openType'],
  ['CIDFontType0 FontFile3 OpenType', 'openType'],
]);
const BASE_ENCODINGS = new Map<string | undefined, Encoding>([
  [undefined, []],
  ['WinAnsiEncoding', WIN_ANSI_ENCODING],
  ['MacRomanEncoding', MAC_ROMAN_ENCODING],
]);

function readEncoding(font: PDFDict): Encoding | undefined {
  const dictionary = getDictionary(font, 'Encoding');
  const names = BASE_ENCODINGS.get(getName(dictionary, 'BaseEncoding') ?? getName(font, 'Encoding'))?.slice();
  let code = 0;
  for (const element of getElements(dictionary, 'Differences')) {
    if (element instanceof PDFNumber) code = element.asNumber();
    else if (names && element instanceof PDFName) names[code++] = element.decodeText();
  }
  return names;
}

function addSimpleUse(use: GlyphUse, font: SelectedFont): void {
  const encoding = readEncoding(font.dictionary);
  use.hasSimpleFont = true;
  use.needsAllGlyphs ||= !encoding;
  for (const code of listShownCodes(font) ?? []) use.characters.push({ code, name: encoding?.[code] });
}

function addCompositeUse({ use, format }: EmbeddedProgram, font: SelectedFont, user: ProgramUser): void {
  const cids = listShownCodes(font);
  const mapStream = getStream(user.descendant, 'CIDToGIDMap');
  const map = mapStream && format === 'trueType' ? tryDecodeStream(mapStream) : undefined;
  use.hasCompositeFont = true;
  use.needsUnicodeMap ||= !getStream(font.dictionary, 'ToUnicode');
  use.needsAllGlyphs ||= !cids || (mapStream !== undefined && cids.some((cid) => 2 * cid + 1 >= (map?.length ?? 0)));
  for (const cid of cids ?? []) {
    const selector = map ? (map[2 * cid] << 8) | map[2 * cid + 1] : cid;
    user.selectorsByCid.set(cid, selector);
    use.selectors.push(selector);
  }
}

function createEmptyUse(): GlyphUse {
  return {
    hasSimpleFont: false,
    characters: [],
    hasCompositeFont: false,
    selectors: [],
    needsUnicodeMap: false,
    needsAllGlyphs: false,
  };
}

/** Returns the font programs whose every use is known. */
export function listEmbeddedPrograms({ graph, unknownObjects }: DocumentContent): EmbeddedProgram[] {
  const programs = new Map<PDFRef, EmbeddedProgram>();
  const mislabelledRefs = new Set<PDFRef>();
  for (const font of graph.fonts.values()) {
    const descendant = getDescendantFont(font.dictionary);
    const descriptor = getDictionary(descendant ?? font.dictionary, 'FontDescriptor');
    const keys = PROGRAM_KEYS.filter((key) => getRef(descriptor, key));
    for (const key of keys) {
      const ref = getRef(descriptor, key);
      const stream = graph.context.lookup(ref);
      if (!descriptor || !ref || !(stream instanceof PDFStream) || unknownObjects.has(stream)) continue;
      const labels = `${getName(descendant ?? font.dictionary, 'Subtype')} ${key}`;
      const format = FORMATS.get(labels) ?? FORMATS.get(`${labels} ${getName(stream.dict, 'Subtype')}`);
      const program: EmbeddedProgram | undefined =
        programs.get(ref) ?? (format && { ref, stream, format, users: [], use: createEmptyUse() });
      if (!program || program.format !== format || keys.length > 1) {
        mislabelledRefs.add(ref);
        continue;
      }
      const sibling = program.users.find((other) => other.descendant === descendant);
      const user = {
        font: font.dictionary,
        descendant,
        descriptor,
        selectorsByCid: sibling?.selectorsByCid ?? new Map(),
      };
      if (descendant) addCompositeUse(program, font, user);
      else addSimpleUse(program.use, font);
      program.users.push(user);
      programs.set(ref, program);
    }
  }
  return [...programs.values()].filter(({ ref }) => !mislabelledRefs.has(ref));
}
