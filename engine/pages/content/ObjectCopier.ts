import { PDFArray, PDFDict, PDFRawStream, PDFRef, PDFStream, type PDFContext, type PDFObject } from 'pdf-lib';

export type ObjectFilter = (object: PDFObject) => boolean;

/**
 * Copies objects into another document. An object that `isKept` rejects is left out of the dictionary or array
 * that holds it, so nothing that only it refers to is copied. Stream contents are shared with the source.
 */
export class ObjectCopier {
  private readonly targetRefs = new Map<PDFRef, PDFRef>();
  /** A queue in place of recursion: a chain of references can be longer than the call stack allows. */
  private readonly pendingCopies: [targetRef: PDFRef, object: PDFObject][] = [];

  constructor(
    private readonly source: PDFContext,
    readonly target: PDFContext,
    private readonly isKept: ObjectFilter,
  ) {}

  /** Returns undefined if `object` itself is rejected. */
  copyObject<Type extends PDFObject>(object: Type | undefined): Type | undefined {
    const copy = object && this.copyValue(object);
    for (let pending = this.pendingCopies.pop(); pending; pending = this.pendingCopies.pop()) {
      this.target.assign(pending[0], this.copyDirectObject(pending[1]));
    }
    return copy as Type | undefined;
  }

  private copyValue(value: PDFObject): PDFObject | undefined {
    if (value instanceof PDFRef) return this.targetRefs.get(value) ?? this.enqueueCopy(value);
    return this.isKept(value) ? this.copyDirectObject(value) : undefined;
  }

  private enqueueCopy(ref: PDFRef): PDFRef | undefined {
    const object = this.source.lookup(ref);
    if (!object || !this.isKept(object)) return undefined;
    const targetRef = this.target.nextRef();
    this.targetRefs.set(ref, targetRef);
    this.pendingCopies.push([targetRef, object]);
    return targetRef;
  }

  private copyDirectObject(object: PDFObject): PDFObject {
    if (object instanceof PDFDict) return this.copyDictionary(object);
    if (object instanceof PDFArray) return this.copyArray(object);
    if (object instanceof PDFStream) return PDFRawStream.of(this.copyDictionary(object.dict), object.getContents());
    // An indirect object can itself be a reference.
    return object instanceof PDFRef ? (this.copyValue(object) ?? this.target.obj(null)) : object;
  }

  private copyDictionary(dictionary: PDFDict): PDFDict {
    const copy = PDFDict.withContext(this.target);
    for (const [key, value] of dictionary.entries()) {
      const valueCopy = this.copyValue(value);
      if (valueCopy) copy.set(key, valueCopy);
    }
    return copy;
  }

  private copyArray(array: PDFArray): PDFArray {
    const copy = PDFArray.withContext(this.target);
    for (let index = 0; index < array.size(); index++) {
      const elementCopy = this.copyValue(array.get(index));
      if (elementCopy) copy.push(elementCopy);
    }
    return copy;
  }
}
