/** Operands by operator. A string ID is replaced by its string, and entries that hold offsets are left out. */
export type CffDictionary = Map<number, (number | string)[]>;

/** A glyph's name or, in a CID-keyed font, its CID. */
export type GlyphKey = string | number;

export interface CffGlyph {
  /** Type 2, without subroutine calls. */
  charstring: Uint8Array;
  subfontIndex: number;
}

/** An element of a CID-keyed font's FDArray. A name-keyed font has one, whose `fontDictionary` is empty. */
export interface CffSubfont {
  fontDictionary: CffDictionary;
  privateDictionary: CffDictionary;
}

/** A Compact Font Format program (Adobe Technical Note 5176). */
export interface CffFont {
  name: string;
  topDictionary: CffDictionary;
  subfonts: CffSubfont[];
  /** In glyph ID order, starting with .notdef. */
  glyphs: Map<GlyphKey, CffGlyph>;
  /** Glyph names by code. Null for the standard encoding, and in a CID-keyed font. */
  encoding: Map<number, string> | null;
}

export const NOTDEF_NAME = '.notdef';

/** A two-byte operator is 0x0c00 plus its second byte. */
export enum DictionaryKey {
  Version = 0,
  Notice = 1,
  FullName = 2,
  FamilyName = 3,
  Weight = 4,
  FontBBox = 5,
  BlueValues = 6,
  OtherBlues = 7,
  FamilyBlues = 8,
  FamilyOtherBlues = 9,
  StdHW = 10,
  StdVW = 11,
  UniqueId = 13,
  Xuid = 14,
  Charset = 15,
  Encoding = 16,
  CharStrings = 17,
  Private = 18,
  Subrs = 19,
  Copyright = 0x0c00,
  ItalicAngle = 0x0c02,
  CharstringType = 0x0c06,
  FontMatrix = 0x0c07,
  BlueScale = 0x0c09,
  BlueShift = 0x0c0a,
  BlueFuzz = 0x0c0b,
  StemSnapH = 0x0c0c,
  StemSnapV = 0x0c0d,
  ForceBold = 0x0c0e,
  LanguageGroup = 0x0c11,
  PostScript = 0x0c15,
  BaseFontName = 0x0c16,
  Ros = 0x0c1e,
  UidBase = 0x0c23,
  FdArray = 0x0c24,
  FdSelect = 0x0c25,
  FontName = 0x0c26,
}
