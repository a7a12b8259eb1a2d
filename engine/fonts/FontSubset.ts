import { PDFString, type PDFContext, type PDFRef } from 'pdf-lib';
import { encodeUint16s } from '@/engine/fonts/binary';
import { createFlateStream } from '@/engine/pdf/streams';
import { encodeLatin1 } from '@/engine/runtime/bytes';
import type { Font } from './Font';
import { subsetFont } from './subsetFont';
import { formatHexCode, formatToUnicodeCMap } from './toUnicode';
import { createSubsetTag } from './subsetTag';

export const GLYPH_UNITS_PER_EM = 1000;
const SYMBOLIC_FLAG = 1 << 2;
const ITALIC_FLAG = 1 << 6;
/** /StemV is required, but viewers read it only to substitute a font that is not embedded. */
const NOMINAL_STEM_WIDTH = 80;

/**
 * The glyphs of one font that a document uses, written as a Type 0 font. Each pair of glyph and text has its own CID,
 * so that a glyph shared by several characters extracts as the character that was typed.
 */
export class FontSubset {
  readonly ref: PDFRef;
  /** Indexed by CID. CID 0 is reserved for the missing glyph. */
  private readonly entries = [{ glyphId: 0, text: '' }];
  /** By glyph ID, then by text. */
  private readonly hexCodes: Map<string, string>[] = [];

  constructor(
    private readonly context: PDFContext,
    private readonly font: Font,
    readonly resourceName: string,
  ) {
    this.ref = context.nextRef();
  }

  /** Returns the glyph's character code as four hexadecimal digits. */
  encodeGlyph(glyphId: number, text: string): string {
    const hexCodesByText = (this.hexCodes[glyphId] ??= new Map());
    let hexCode = hexCodesByText.get(text);
    if (!hexCode) {
      hexCode = formatHexCode(this.entries.length);
      this.entries.push({ glyphId, text });
      hexCodesByText.set(text, hexCode);
    }
    return hexCode;
  }

  /** Returns the width that the font dictionary declares, in glyph units. */
  getGlyphWidth(glyphId: number): number {
    return Math.round(this.font.getGlyphAdvance(glyphId) * GLYPH_UNITS_PER_EM);
  }

  writeObjects(): void {
    const glyphIds = this.entries.map(({ glyphId }) => glyphId);
    const fontProgram = subsetFont(this.font.getBytes(), glyphIds);
    const cidToGlyphIdMap = encodeUint16s(glyphIds);
    const fontName = `${createSubsetTag(cidToGlyphIdMap)}+${this.font.name}`;
    const descendantFont = this.context.obj({
      Type: 'Font',
      Subtype: 'CIDFontType2',
      BaseFont: fontName,
      CIDSystemInfo: { Registry: PDFString.of('Adobe'), Ordering: PDFString.of('Identity'), Supplement: 0 },
      FontDescriptor: this.registerDescriptor(fontName, fontProgram),
      W: [0, glyphIds.map((glyphId) => this.getGlyphWidth(glyphId))],
      CIDToGIDMap: this.registerStream(cidToGlyphIdMap),
    });
    const fontDictionary = this.context.obj({
      Type: 'Font',
      Subtype: 'Type0',
      BaseFont: fontName,
      Encoding: 'Identity-H',
      DescendantFonts: [this.context.register(descendantFont)],
      ToUnicode: this.registerStream(encodeLatin1(formatToUnicodeCMap(this.entries.map(({ text }) => text)))),
    });
    this.context.assign(this.ref, fontDictionary);
  }

  private registerStream(bytes: Uint8Array, entries: Record<string, number> = {}): PDFRef {
    return this.context.register(createFlateStream(this.context.obj(entries), bytes));
  }

  private registerDescriptor(fontName: string, fontProgram: Uint8Array): PDFRef {
    const { ascent, descent, capHeight, italicAngle, boundingBox } = this.font.metrics;
    const toGlyphUnits = (ems: number): number => Math.round(ems * GLYPH_UNITS_PER_EM);
    return this.context.register(
      this.context.obj({
        Type: 'FontDescriptor',
        FontName: fontName,
        Flags: SYMBOLIC_FLAG | (italicAngle === 0 ? 0 : ITALIC_FLAG),
        FontBBox: boundingBox.map(toGlyphUnits),
        ItalicAngle: italicAngle,
        Ascent: toGlyphUnits(ascent),
        Descent: toGlyphUnits(-descent),
        CapHeight: toGlyphUnits(capHeight),
        StemV: NOMINAL_STEM_WIDTH,
        FontFile2: this.registerStream(fontProgram, { Length1: fontProgram.length }),
      }),
    );
  }
}
