import {
  PDFArray,
  PDFDict,
  PDFName,
  PDFNull,
  PDFPageLeaf,
  PDFRef,
  PDFStream,
  type PDFDocument,
  type PDFObject,
} from 'pdf-lib';
import { MAX_NESTING_DEPTH } from '@/domain/limits';
import { areBytesEqual } from '@/engine/runtime/bytes';
import { getName, replaceLeaves } from './objects';
import { getReachableObjects } from './reachability';

/** The objects under these keys are values: two equal ones are interchangeable. */
const VALUE_KEYS = new Set(
  ['Resources', 'DR', 'Group', 'MediaBox', 'CropBox', 'Metadata', 'DestOutputProfile', 'A'].map(PDFName.of),
);
/** Equal dictionaries of these types, or with these keys, are still distinct: two layers can have the same name. */
const IDENTITY_TYPES = new Set(['Catalog', 'Pages', 'Page', 'Annot', 'OCG', 'StructElem', 'Filespec', 'Thread']);
const IDENTITY_KEYS = ['Parent', 'P', 'Kids', 'Rect', 'T', 'StructParent', 'StructParents'].map(PDFName.of);
const FNV_PRIME = 0x01000193;

function hasIdentity(object: PDFObject): boolean {
  const dictionary = object instanceof PDFStream ? object.dict : object;
  if (!(dictionary instanceof PDFDict)) return false;
  return IDENTITY_TYPES.has(getName(dictionary, 'Type') ?? '') || IDENTITY_KEYS.some((key) => dictionary.has(key));
}

/** Each page keeps its own array of streams, because editors append to it. */
function getContentValue(page: PDFPageLeaf): PDFObject {
  const contents = page.lookup(PDFName.Contents);
  return contents instanceof PDFArray ? contents : (page.get(PDFName.Contents) ?? PDFNull);
}

function hashBytes(bytes: Uint8Array): number {
  let hash = 0;
  for (let index = 0; index < bytes.length; index++) hash = Math.imul(hash ^ bytes[index], FNV_PRIME);
  return hash;
}

/** Numbers byte arrays so that equal ones get one ID. Bytes are read only when two arrays have the same length. */
class ByteInterner {
  private readonly firstByLength = new Map<number, Uint8Array>();
  private readonly othersByHash = new Map<number, Uint8Array[]>();

  getId(bytes: Uint8Array): string {
    const first = this.firstByLength.get(bytes.length);
    if (!first) this.firstByLength.set(bytes.length, bytes);
    if (!first || areBytesEqual(first, bytes)) return String(bytes.length);
    const hash = hashBytes(bytes);
    const bucket = this.othersByHash.get(hash) ?? [];
    this.othersByHash.set(hash, bucket);
    const index = bucket.findIndex((other) => areBytesEqual(other, bytes));
    return `${hash}:${index < 0 ? bucket.push(bytes) - 1 : index}`;
  }
}

/** Compares objects bottom-up, so that two fonts are equal once their equal programs have been found. */
class DuplicateFinder {
  readonly replacements = new Map<PDFRef, PDFRef>();
  private readonly visitedRefs = new Set<PDFRef>();
  private readonly refsByKey = new Map<string, PDFRef>();
  private readonly interner = new ByteInterner();

  constructor(private readonly objects: Map<PDFRef, PDFObject>) {}

  /** Returns a text that is equal for equal objects, and records the duplicates below `object`. */
  getKey(object: PDFObject, depth = 0): string {
    if (object instanceof PDFRef) return this.getCanonicalRef(object, depth + 1).tag;
    if (object instanceof PDFArray) return `[${object.asArray().map((element) => this.getKey(element, depth + 1))}]`;
    if (object instanceof PDFDict) return this.getEntriesKey(object.entries(), depth + 1);
    if (!(object instanceof PDFStream)) return `${object} `;
    const entries = object.dict.entries().filter(([key]) => key !== PDFName.Length);
    return this.getEntriesKey(entries, depth + 1) + this.interner.getId(object.getContents());
  }

  private getEntriesKey(entries: [PDFName, PDFObject][], depth: number): string {
    return `<<${entries.map(([key, value]) => `${key} ${this.getKey(value, depth)}`).sort()}>>`;
  }

  /** A reference within a cycle stands for itself. */
  private getCanonicalRef(ref: PDFRef, depth: number): PDFRef {
    if (this.visitedRefs.has(ref) || depth > MAX_NESTING_DEPTH) return this.replacements.get(ref) ?? ref;
    this.visitedRefs.add(ref);
    const object = this.objects.get(ref);
    if (!object || hasIdentity(object)) return ref;
    const key = this.getKey(object, depth);
    const canonicalRef = this.refsByKey.get(key);
    if (canonicalRef) this.replacements.set(ref, canonicalRef);
    else this.refsByKey.set(key, ref);
    return canonicalRef ?? ref;
  }
}

/**
 * Makes equal fonts, images, content streams and other resources one object. Equality is by content, never by name.
 * Pages may share objects afterwards, so edit them first. Returns, for each removed reference, the one that replaced it.
 */
export function deduplicateObjects(document: PDFDocument): Map<PDFRef, PDFRef> {
  const objects = getReachableObjects(document.context);
  const finder = new DuplicateFinder(objects);
  for (const object of objects.values()) {
    const dictionary = object instanceof PDFStream ? object.dict : object;
    if (!(dictionary instanceof PDFDict)) continue;
    for (const [key, value] of dictionary.entries()) if (VALUE_KEYS.has(key)) finder.getKey(value);
    if (dictionary instanceof PDFPageLeaf) finder.getKey(getContentValue(dictionary));
  }
  const { replacements } = finder;
  const replaceRef = (leaf: PDFObject): PDFObject => (leaf instanceof PDFRef ? (replacements.get(leaf) ?? leaf) : leaf);
  if (replacements.size > 0) objects.forEach((object) => replaceLeaves(object, replaceRef));
  return replacements;
}
