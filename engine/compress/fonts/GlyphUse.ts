/** A code that a simple font shows. */
export interface ShownCharacter {
  code: number;
  /** From the font dictionary's /Encoding. Undefined where the program's built-in encoding applies. */
  name: string | undefined;
}

/** What all the font dictionaries that share a program need from it. */
export interface GlyphUse {
  hasSimpleFont: boolean;
  characters: ShownCharacter[];
  hasCompositeFont: boolean;
  /** What composite fonts select, after /CIDToGIDMap: CIDs in a CID-keyed CFF program, otherwise glyph IDs. */
  selectors: number[];
  /** A composite font has no /ToUnicode, so a viewer may extract its text through the program's `cmap` table. */
  needsUnicodeMap: boolean;
  /** An encoding could not be resolved, so `characters` and `selectors` are incomplete. */
  needsAllGlyphs: boolean;
}

/** A program that replaces one or more of the source programs. */
export interface RewrittenProgram {
  bytes: Uint8Array;
  sources: ProgramSource[];
}

export interface ProgramSource {
  index: number;
  /** New glyph IDs by source glyph ID. Absent when every glyph kept its ID. */
  relocations?: Map<number, number>;
}

/** Its `bytes` are Flate data. */
export interface DeflatedProgram extends RewrittenProgram {
  decodedLength: number;
}
