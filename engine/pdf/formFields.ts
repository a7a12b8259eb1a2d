import type { PDFDict, PDFDocument } from 'pdf-lib';
import { getDictionaries, getDictionary } from './objects';

/** Returns every node of the field tree, widgets included, parents before their children. */
export function listFormFields(document: PDFDocument): PDFDict[] {
  const fields = new Set(getDictionaries(getDictionary(document.catalog, 'AcroForm'), 'Fields'));
  for (const field of fields) getDictionaries(field, 'Kids').forEach((kid) => fields.add(kid));
  return [...fields];
}
