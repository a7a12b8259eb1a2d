import type { PDFDocument } from 'pdf-lib';
import { SlimleafError } from '@/domain/errors';
import { getBoolean, getDictionary, getEntry } from '@/engine/pdf/objects';

/** A dynamic XFA form is laid out by the viewer. Its only PDF page is a "Please wait" notice. */
export function assertNoDynamicForm({ catalog }: PDFDocument): void {
  if (getEntry(getDictionary(catalog, 'AcroForm'), 'XFA') && getBoolean(catalog, 'NeedsRendering')) {
    const message = 'the PDF is a dynamic XFA form without fixed pages; print it to a PDF from Adobe Reader first';
    throw new SlimleafError('dynamicForm', message);
  }
}
