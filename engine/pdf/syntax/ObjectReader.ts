import { PDFNull, PDFRef, PDFStream, type PDFContext, type PDFObject } from 'pdf-lib';
import { assertNestingDepth } from '@/domain/limits';
import { createDamageError } from '@/engine/pdf/errors';
import { forEachRef, getNumber, replaceLeaves } from '@/engine/pdf/objects';
import { decodeStream } from '@/engine/pdf/streams';
import type { CrossReferenceEntry } from './crossReference';
import { matchObjectHeader, parseObjectBody, type ResolveObject } from './indirectObject';
import { Lexer } from './Lexer';
import { ObjectParser } from './ObjectParser';

export type DecryptObject = (object: PDFObject, ref: PDFRef) => PDFObject;

interface ObjectStream {
  data: Uint8Array;
  memberOffsets: Map<number, number>;
}

/** Reads indirect objects from a file through its cross-reference entries. */
export class ObjectReader {
  /** How many references named an object that the file does not define. */
  danglingRefCount = 0;
  private readonly objectStreams = new Map<number, ObjectStream>();
  private readonly numbersInProgress = new Set<number>();

  constructor(
    private readonly bytes: Uint8Array,
    private readonly entries: Map<number, CrossReferenceEntry>,
    private readonly context: PDFContext,
    private readonly decryptObject: DecryptObject = (object) => object,
  ) {}

  /** Assigns to the context every object reachable from `root`. */
  loadReachableObjects(root: PDFObject): void {
    const refs = new Set<PDFRef>();
    const addRef = (ref: PDFRef): unknown => refs.add(ref);
    forEachRef(root, addRef);
    for (const ref of refs) {
      const object = this.readObject(ref);
      this.context.assign(ref, object);
      forEachRef(object, addRef);
    }
  }

  /** Returns a copy of `object` with every reference replaced by its target. */
  readDirectObject(object: PDFObject, depth = 0): PDFObject {
    assertNestingDepth(depth);
    return replaceLeaves(object.clone(), (leaf) =>
      leaf instanceof PDFRef ? this.readDirectObject(this.readObject(leaf), depth + 1) : leaf,
    );
  }

  readObject(ref: PDFRef): PDFObject {
    const { objectNumber } = ref;
    const entry = this.entries.get(objectNumber);
    if (!entry || entry.type === 'free') return PDFNull;
    if (this.numbersInProgress.has(objectNumber)) throw createDamageError(`object ${objectNumber} depends on itself`);
    this.numbersInProgress.add(objectNumber);
    try {
      assertNestingDepth(this.numbersInProgress.size);
      return entry.type === 'compressed'
        ? this.readCompressedObject(objectNumber, entry.streamNumber)
        : this.readUncompressedObject(ref, entry.offset);
    } finally {
      this.numbersInProgress.delete(objectNumber);
    }
  }

  /** Adds an entry for each member of an object stream, unless the file defines that object later. */
  indexObjectStream(streamNumber: number): void {
    const streamEntry = this.entries.get(streamNumber);
    if (streamEntry?.type !== 'uncompressed') return;
    for (const objectNumber of this.getObjectStream(streamNumber).memberOffsets.keys()) {
      const entry = this.entries.get(objectNumber);
      const isDefinedLater = entry?.type === 'uncompressed' && entry.offset >= streamEntry.offset;
      if (!isDefinedLater) this.entries.set(objectNumber, { type: 'compressed', streamNumber });
    }
  }

  /** A reference to an undefined object is null. Viewers ignore a wrong generation number, so it is corrected. */
  readonly createReference = (objectNumber: number): PDFObject => {
    const entry = this.entries.get(objectNumber);
    if (entry?.type === 'uncompressed') return (entry.ref ??= PDFRef.of(objectNumber, entry.generationNumber));
    if (entry?.type === 'compressed') return (entry.ref ??= PDFRef.of(objectNumber));
    this.danglingRefCount++;
    return PDFNull;
  };

  private readonly resolveObject: ResolveObject = (object) =>
    object instanceof PDFRef ? this.readObject(object) : object;

  private readUncompressedObject(ref: PDFRef, offset: number): PDFObject {
    const parser = new ObjectParser(new Lexer(this.bytes, offset), this.context, this.createReference);
    if (matchObjectHeader(parser.lexer)?.objectNumber !== ref.objectNumber) {
      throw createDamageError(`object ${ref.objectNumber} is not at offset ${offset}`);
    }
    return this.decryptObject(parseObjectBody(parser, this.resolveObject), ref);
  }

  private readCompressedObject(objectNumber: number, streamNumber: number): PDFObject {
    const { data, memberOffsets } = this.getObjectStream(streamNumber);
    const offset = memberOffsets.get(objectNumber);
    if (offset === undefined) throw createDamageError(`object ${objectNumber} is not in object stream ${streamNumber}`);
    return new ObjectParser(new Lexer(data, offset), this.context, this.createReference).parseObject();
  }

  private getObjectStream(streamNumber: number): ObjectStream {
    const objectStream = this.objectStreams.get(streamNumber) ?? this.readObjectStream(streamNumber);
    this.objectStreams.set(streamNumber, objectStream);
    return objectStream;
  }

  private readObjectStream(streamNumber: number): ObjectStream {
    const stream = this.resolveObject(this.createReference(streamNumber));
    if (!(stream instanceof PDFStream)) throw createDamageError(`object stream ${streamNumber} is missing`);
    const data = decodeStream(stream);
    const firstOffset = getNumber(stream.dict, 'First') ?? 0;
    const lexer = new Lexer(data.subarray(0, firstOffset));
    const memberOffsets = new Map<number, number>();
    for (let objectNumber = lexer.matchInteger(); objectNumber !== undefined; objectNumber = lexer.matchInteger()) {
      memberOffsets.set(objectNumber, firstOffset + (lexer.matchInteger() ?? 0));
    }
    return { data, memberOffsets };
  }
}
