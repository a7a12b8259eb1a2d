import type { PDFContext, PDFObject, PDFRef } from 'pdf-lib';
import { forEachRef } from './objects';

/** Returns, breadth first, the indirect objects reachable from the trailer: those that saving writes. */
export function getReachableObjects(context: PDFContext): Map<PDFRef, PDFObject> {
  const objects = new Map<PDFRef, PDFObject>();
  const addObject = (ref: PDFRef): void => {
    const object = objects.has(ref) ? undefined : context.lookup(ref);
    if (object) objects.set(ref, object);
  };
  forEachRef(context.trailerInfo.Root, addObject);
  forEachRef(context.trailerInfo.Info, addObject);
  for (const object of objects.values()) forEachRef(object, addObject);
  return objects;
}
