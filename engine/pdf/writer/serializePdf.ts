import { PDFNull, PDFRef, PDFStream, type PDFDict, type PDFObject } from 'pdf-lib';
import { getPdfaPart } from '@/engine/pdf/conformance';
import type { PdfFile } from '@/engine/pdf/PdfFile';
import { claimsLegacyPdfx } from '@/engine/pdf/pdfx';
import { getReachableObjects } from '@/engine/pdf/reachability';
import { createByteString } from '@/engine/pdf/syntax/strings';
import { encodeLatin1, getTotalLength } from '@/engine/runtime/bytes';
import { formatStreamSection, formatTableSection, type SectionEntries } from './crossReferenceSection';
import { formatIndirectObject, formatObject } from './formatObject';
import { createObjectStream, groupMembers, type ObjectStreamMember } from './objectStreams';

export interface SerializedPdf {
  chunks: Uint8Array[];
  sizeBytes: number;
  /** The output bytes of each object, by its reference in memory. An object stream is divided among its members. */
  objectSizes: Map<PDFRef, number>;
}

const OBJECT_STREAM_VERSION = '1.5';
const BINARY_MARKER = '%\xe2\xe3\xcf\xd3';

class PdfSerializer {
  private readonly output: SerializedPdf = { chunks: [], sizeBytes: 0, objectSizes: new Map() };
  private readonly entries: SectionEntries = new Map([[0, [0, 0, 0]]]);
  private readonly outputRefs = new Map<PDFRef, PDFRef>();
  private lastObjectNumber = 0;

  constructor(
    private readonly file: PdfFile,
    private readonly flateLevel?: number,
  ) {}

  serializeFile(): SerializedPdf {
    const { document, encryption, version } = this.file;
    // PDF/A-1 and PDF/X before PDF/X-4 are based on PDF 1.4, which has no object streams.
    const usesObjectStreams = getPdfaPart(document) !== 1 && !claimsLegacyPdfx(document);
    const outputVersion = usesObjectStreams && version < OBJECT_STREAM_VERSION ? OBJECT_STREAM_VERSION : version;
    this.appendChunks([encodeLatin1(`%PDF-${outputVersion}\n${BINARY_MARKER}\n`)]);

    // Acrobat cannot open an encrypted file whose catalog is in an object stream.
    const isCompressed = (object: PDFObject): boolean =>
      usesObjectStreams && !(object instanceof PDFStream) && !(encryption && object === document.catalog);
    const objects = [...getReachableObjects(document.context)];
    const compressedObjects = objects.filter(([, object]) => isCompressed(object));
    const uncompressedObjects = objects.filter(([, object]) => !isCompressed(object));
    // Consecutive numbers within each kind make the cross-reference stream compress better.
    for (const [ref] of [...uncompressedObjects, ...compressedObjects]) this.outputRefs.set(ref, this.allocateRef());

    for (const [ref, object] of uncompressedObjects) {
      this.output.objectSizes.set(ref, this.appendObject(this.renumberLeaf(ref) as PDFRef, object));
    }
    this.appendObjectStreams(compressedObjects);
    this.appendCrossReference(usesObjectStreams);
    return this.output;
  }

  private readonly renumberLeaf = (leaf: PDFObject): PDFObject =>
    leaf instanceof PDFRef ? (this.outputRefs.get(leaf) ?? PDFNull) : leaf;

  private allocateRef(): PDFRef {
    return PDFRef.of(++this.lastObjectNumber);
  }

  private appendChunks(chunks: Uint8Array[]): number {
    const length = getTotalLength(chunks);
    this.output.chunks.push(...chunks);
    this.output.sizeBytes += length;
    return length;
  }

  private appendObject(ref: PDFRef, object: PDFObject, encryption = this.file.encryption): number {
    this.entries.set(ref.objectNumber, [1, this.output.sizeBytes, 0]);
    return this.appendChunks(formatIndirectObject(ref, object, encryption, this.renumberLeaf));
  }

  private appendObjectStreams(objects: [PDFRef, PDFObject][]): void {
    const members = objects.map<ObjectStreamMember>(([sourceRef, object]) => ({
      sourceRef,
      objectNumber: (this.renumberLeaf(sourceRef) as PDFRef).objectNumber,
      text: formatObject(object, this.renumberLeaf),
    }));
    for (const group of groupMembers(members)) {
      const ref = this.allocateRef();
      const streamSize = this.appendObject(ref, createObjectStream(group, this.file.document.context, this.flateLevel));
      const textLength = group.reduce((total, member) => total + member.text.length, 0);
      group.forEach((member, index) => {
        this.entries.set(member.objectNumber, [2, ref.objectNumber, index]);
        this.output.objectSizes.set(member.sourceRef, (streamSize * member.text.length) / textLength);
      });
    }
  }

  private appendCrossReference(isStream: boolean): void {
    const { encryption } = this.file;
    let encryptionRef: PDFRef | undefined;
    if (encryption) {
      encryptionRef = this.allocateRef();
      this.appendObject(encryptionRef, encryption.dictionary, null);
    }
    const streamRef = isStream ? this.allocateRef() : undefined;
    const trailer = this.createTrailer(encryptionRef);
    const offset = this.output.sizeBytes;
    this.appendChunks(
      streamRef
        ? formatStreamSection(this.entries, trailer, offset, streamRef)
        : formatTableSection(this.entries, trailer, offset),
    );
  }

  private createTrailer(encryptionRef: PDFRef | undefined): PDFDict {
    const { document, encryption } = this.file;
    const { Root, Info, ID } = document.context.trailerInfo;
    const fileId = encryption && createByteString(encryption.fileId);
    return document.context.obj({
      Size: this.lastObjectNumber + 1,
      Root: Root && this.renumberLeaf(Root),
      Info: Info && this.renumberLeaf(Info),
      ID: fileId ? [fileId, fileId] : ID,
      Encrypt: encryptionRef,
    });
  }
}

/** Writes the reachable objects, renumbered, and changes nothing in `file`. `flateLevel` is for the object streams. */
export async function serializePdf(file: PdfFile, flateLevel?: number): Promise<SerializedPdf> {
  await file.document.flush();
  return new PdfSerializer(file, flateLevel).serializeFile();
}
