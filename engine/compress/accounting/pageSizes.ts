import { PDFArray, PDFDict, PDFName, PDFPageLeaf, PDFRef, PDFStream, type PDFObject } from 'pdf-lib';
import { collectNodes } from '@/engine/pdf/content/ContentNode';
import type { DocumentContent, PageContent } from '@/engine/pdf/content/scanDocument';

/** These lead away from the page: to its parent, to other fields, to link targets, or to other pages' resources. */
const OUTWARD_KEYS = new Set(['Parent', 'P', 'B', 'A', 'AA', 'Dest', 'V', 'Resources'].map(PDFName.of));

/** Returns the indirect objects that the page uses. Of a resource dictionary, only the entries that it names count. */
function collectPageRefs({ graph }: DocumentContent, page: PageContent): Set<PDFRef> {
  const objects = new Set<PDFObject | undefined>([page.dictionary]);
  for (const node of collectNodes([page.node, ...page.appearances.map((appearance) => appearance.node)])) {
    if (!node.isScanned) objects.add(node.resources);
    // Compression may have replaced an image with a form that paints its cropped part or its layers.
    for (const { imageRef } of node.images) {
      objects.add(graph.context.lookup(imageRef, PDFStream).dict.get(PDFName.Resources));
    }
    node.usedNames.forEach((names, definitions) => names.forEach((name) => objects.add(definitions.get(name))));
  }
  const refs = new Set<PDFRef>();
  const addObject = (object: PDFObject): void => {
    if (object instanceof PDFRef || object instanceof PDFDict || object instanceof PDFArray) objects.add(object);
  };
  for (const object of objects) {
    if (object instanceof PDFRef) {
      refs.add(object);
      objects.add(graph.context.lookup(object));
    } else if (object instanceof PDFArray) {
      object.asArray().forEach(addObject);
    } else if (object instanceof PDFStream) {
      objects.add(object.dict);
    } else if (object instanceof PDFDict && (object === page.dictionary || !(object instanceof PDFPageLeaf))) {
      for (const [key, value] of object.entries()) {
        if (!OUTWARD_KEYS.has(key)) addObject(value);
      }
    }
  }
  return refs;
}

/** Returns the bytes of each page. An object that several pages use counts equally toward each. */
export function measurePageSizes(content: DocumentContent, objectSizes: Map<PDFRef, number>): number[] {
  const refsByPage = content.pages.map((page) => [...collectPageRefs(content, page)]);
  const pageCounts = new Map<PDFRef, number>();
  for (const refs of refsByPage) refs.forEach((ref) => pageCounts.set(ref, (pageCounts.get(ref) ?? 0) + 1));
  const getShare = (ref: PDFRef): number => (objectSizes.get(ref) ?? 0) / (pageCounts.get(ref) ?? 1);
  return refsByPage.map((refs) => Math.round(refs.reduce((total, ref) => total + getShare(ref), 0)));
}
