import type { PDFRef } from 'pdf-lib';
import type { ParsedPdf } from '@/engine/pdf/parsePdf';

/** An object extends to the next one. That includes any cross-reference section or replaced object between them. */
function measureExtents({ bytes, headerOffset, crossReference }: ParsedPdf): Map<number, number> {
  const locations = [...crossReference.entries]
    .flatMap(([objectNumber, entry]) => (entry.type === 'uncompressed' ? { objectNumber, offset: entry.offset } : []))
    .sort((first, second) => first.offset - second.offset);
  const sectionOffset = crossReference.lastSection?.offset ?? 0;
  const bodyEnd = sectionOffset > (locations.at(-1)?.offset ?? 0) ? sectionOffset : bytes.length - headerOffset;
  return new Map(
    locations.map(({ objectNumber, offset }, index) => [
      objectNumber,
      (locations[index + 1]?.offset ?? bodyEnd) - offset,
    ]),
  );
}

/**
 * Returns the bytes that each object takes in the file as read. An object stream is divided among its members.
 * `replacements`, from `deduplicateObjects`, adds the size of each duplicate to the object that replaced it.
 */
export function measureSourceObjects(file: ParsedPdf, replacements: Map<PDFRef, PDFRef>): Map<PDFRef, number> {
  const { entries } = file.crossReference;
  const extents = measureExtents(file);
  const memberCounts = new Map<number, number>();
  for (const entry of entries.values()) {
    if (entry.type === 'compressed')
      memberCounts.set(entry.streamNumber, (memberCounts.get(entry.streamNumber) ?? 0) + 1);
  }
  const sizes = new Map<PDFRef, number>();
  for (const [ref] of file.document.context.enumerateIndirectObjects()) {
    const entry = entries.get(ref.objectNumber);
    const containerNumber = entry?.type === 'compressed' ? entry.streamNumber : ref.objectNumber;
    const size = (extents.get(containerNumber) ?? 0) / (memberCounts.get(containerNumber) ?? 1);
    const keptRef = replacements.get(ref) ?? ref;
    sizes.set(keptRef, (sizes.get(keptRef) ?? 0) + size);
  }
  return sizes;
}
