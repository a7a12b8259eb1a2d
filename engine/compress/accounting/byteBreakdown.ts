import { PDFDict, PDFName, PDFPageLeaf, PDFStream, type PDFDocument, type PDFObject, type PDFRef } from 'pdf-lib';
import type { ByteBreakdown } from '@/domain/compress/result';
import { forEachRef, getEntry, getName } from '@/engine/pdf/objects';
import type { SerializedPdf } from '@/engine/pdf/writer/serializePdf';

type Category = Exclude<keyof ByteBreakdown, 'other'>;

/** Streams such as font programs have no type of their own: the key that refers to them tells. */
const FONT_KEYS = ['FontFile', 'FontFile2', 'FontFile3', 'ToUnicode', 'CIDToGIDMap', 'CharProcs', 'Widths', 'W'];

function getOwnCategory(object: PDFObject | undefined): Category | undefined {
  if (object instanceof PDFDict) return getName(object, 'Type')?.startsWith('Font') ? 'fonts' : undefined;
  if (!(object instanceof PDFStream)) return undefined;
  if (getName(object.dict, 'Subtype') === 'Image') return 'images';
  return getEntry(object.dict, 'BBox') || getEntry(object.dict, 'ShadingType') ? 'content' : undefined;
}

function categorizeObjects({ context }: PDFDocument, refs: Iterable<PDFRef>): Map<PDFRef, Category> {
  const categories = new Map<PDFRef, Category>();
  const categorizeEntry = (dictionary: PDFDict, key: string, category: Category): void => {
    const entry = dictionary.get(PDFName.of(key));
    const value = context.lookup(entry);
    forEachRef(entry, (ref) => categories.set(ref, category));
    if (!(value instanceof PDFStream)) forEachRef(value, (ref) => categories.set(ref, category));
  };
  for (const ref of refs) {
    const object = context.lookup(ref);
    const category = getOwnCategory(object);
    if (category) categories.set(ref, category);
    if (object instanceof PDFStream && getName(object.dict, 'Type') === 'EmbeddedFile')
      categories.set(ref, 'attachments');
    if (!(object instanceof PDFDict)) continue;
    if (category === 'fonts') FONT_KEYS.forEach((key) => categorizeEntry(object, key, 'fonts'));
    else if (object instanceof PDFPageLeaf) categorizeEntry(object, 'Contents', 'content');
    else if (getEntry(object, 'EF')) categorizeEntry(object, 'EF', 'attachments');
  }
  return categories;
}

/** `serialized` is the serialized form of `document`. */
export function getByteBreakdown(document: PDFDocument, { objectSizes, sizeBytes }: SerializedPdf): ByteBreakdown {
  const totals = { images: 0, fonts: 0, content: 0, attachments: 0 };
  for (const [ref, category] of categorizeObjects(document, objectSizes.keys())) {
    totals[category] += objectSizes.get(ref) ?? 0;
  }
  const [images, fonts, content, attachments] = Object.values(totals).map(Math.floor);
  return { images, fonts, content, attachments, other: sizeBytes - images - fonts - content - attachments };
}
