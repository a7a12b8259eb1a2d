import type { PDFDict, PDFObject } from 'pdf-lib';
import { getDictionary } from '@/engine/pdf/objects';
import { deleteEntries, setEntry } from './dictionaries';

const ARTWORK_CATEGORIES = ['XObject', 'Pattern', 'Shading'];

/**
 * Whether a page or form may list resources that only another one uses. It is false when each has a font
 * dictionary of its own and no image, form or pattern is listed twice.
 */
export function hasSharedResources(dictionaries: PDFDict[]): boolean {
  const listedObjects = new Set<PDFObject>();
  for (const dictionary of dictionaries) {
    const resources = getDictionary(dictionary, 'Resources') ?? getDictionary(dictionary, 'DR');
    if (!resources) continue;
    const fonts = getDictionary(resources, 'Font');
    const artwork = ARTWORK_CATEGORIES.flatMap((category) => getDictionary(resources, category)?.values() ?? []);
    const objects = fonts ? [fonts, ...artwork] : artwork;
    if (objects.some((object) => listedObjects.has(object))) return true;
    objects.forEach((object) => listedObjects.add(object));
  }
  return false;
}

/** LibreOffice makes the resources of all pages the form's default resources, where nothing counts as unused. */
export function unshareFormResources(catalog: PDFDict): void {
  const form = getDictionary(catalog, 'AcroForm');
  const resources = getDictionary(form, 'DR')?.clone();
  setEntry(resources, 'Font', getDictionary(resources, 'Font')?.clone());
  deleteEntries(resources, [...ARTWORK_CATEGORIES, 'ExtGState']);
  setEntry(form, 'DR', resources);
}
