import type { PDFContext } from 'pdf-lib';
import type { Font } from './Font';
import { FontSubset } from './FontSubset';

/** Collects one subset per font for a document. Call `writeFonts` after the last text and before saving. */
export class FontEmbedder {
  private readonly subsets = new Map<Font, FontSubset>();

  constructor(private readonly context: PDFContext) {}

  getSubset(font: Font): FontSubset {
    const subset = this.subsets.get(font) ?? new FontSubset(this.context, font, `F${this.subsets.size}`);
    this.subsets.set(font, subset);
    return subset;
  }

  writeFonts(): void {
    for (const subset of this.subsets.values()) subset.writeObjects();
  }
}
