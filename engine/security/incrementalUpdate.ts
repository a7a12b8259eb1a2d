import { PDFName, PDFStream, type PDFObject, type PDFRef } from 'pdf-lib';
import { getNumber } from '@/engine/pdf/objects';
import type { ParsedPdf } from '@/engine/pdf/parsePdf';
import type { SectionLocation } from '@/engine/pdf/syntax/crossReference';
import {
  formatStreamSection,
  formatTableSection,
  type SectionEntries,
} from '@/engine/pdf/writer/crossReferenceSection';
import { formatIndirectObject, formatObject } from '@/engine/pdf/writer/formatObject';
import { concatBytes, encodeLatin1, getTotalLength } from '@/engine/runtime/bytes';

export interface SerializedUpdate {
  /** What to append to the file. */
  bytes: Uint8Array;
  /** The offset in `bytes` of each object written. */
  objectOffsets: Map<PDFRef, number>;
}

/** The contents of a parsed stream are never modified, so its dictionary stands for it. */
function formatSnapshot(object: PDFObject): string {
  return formatObject(object instanceof PDFStream ? object.dict : object);
}

/** Appends the objects that change after its creation, and leaves every earlier byte as it is (ISO 32000-2, 7.5.6). */
export class IncrementalUpdate {
  private readonly snapshots = new Map<PDFRef, string>();

  private constructor(
    readonly file: ParsedPdf,
    private readonly previousSection: SectionLocation,
  ) {
    const { context } = file.document;
    for (const [ref, object] of context.enumerateIndirectObjects()) this.snapshots.set(ref, formatSnapshot(object));
    const declaredSize = getNumber(file.crossReference.trailer, 'Size') ?? 0;
    context.largestObjectNumber = Math.max(context.largestObjectNumber, declaredSize - 1);
  }

  /** Returns null if the parser had to repair the file: an update would build on a structure that is wrong. */
  static beginUpdate(file: ParsedPdf): IncrementalUpdate | null {
    const { lastSection, entries } = file.crossReference;
    const isStored = ([ref]: [PDFRef, PDFObject]): boolean => entries.has(ref.objectNumber);
    const isIntact = lastSection && file.headerOffset === 0;
    return isIntact && file.document.context.enumerateIndirectObjects().every(isStored)
      ? new IncrementalUpdate(file, lastSection)
      : null;
  }

  serializeUpdate(): SerializedUpdate {
    const { bytes, document, encryption } = this.file;
    const chunks: Uint8Array[] = [encodeLatin1('\n')];
    const entries: SectionEntries = new Map();
    const objectOffsets = new Map<PDFRef, number>();
    for (const [ref, object] of document.context.enumerateIndirectObjects()) {
      if (this.snapshots.get(ref) === formatSnapshot(object)) continue;
      const offset = getTotalLength(chunks);
      objectOffsets.set(ref, offset);
      entries.set(ref.objectNumber, [1, bytes.length + offset, ref.generationNumber]);
      chunks.push(...formatIndirectObject(ref, object, encryption));
    }
    chunks.push(...this.formatSection(entries, bytes.length + getTotalLength(chunks)));
    return { bytes: concatBytes(chunks), objectOffsets };
  }

  /** Acrobat rejects a table that follows a cross-reference stream, so the section is of the previous one's kind. */
  private formatSection(entries: SectionEntries, offset: number): Uint8Array[] {
    const { context } = this.file.document;
    const previousTrailer = this.file.crossReference.trailer;
    const streamRef = this.previousSection.isStream ? context.nextRef() : null;
    const trailer = context.obj({
      Size: context.largestObjectNumber + 1,
      Prev: this.previousSection.offset,
      Root: context.trailerInfo.Root,
      Info: context.trailerInfo.Info,
      ID: previousTrailer.get(PDFName.of('ID')),
      Encrypt: previousTrailer.get(PDFName.of('Encrypt')),
    });
    return streamRef
      ? formatStreamSection(entries, trailer, offset, streamRef)
      : formatTableSection(entries.set(0, [0, 0, 0]), trailer, offset);
  }
}
