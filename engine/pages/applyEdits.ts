import { PDFNumber, type PDFDict } from 'pdf-lib';
import { intersectRects, normalizeRotation, transformRect, type Rect } from '@/domain/geometry';
import { createEditedPages, type EditedPage } from '@/domain/pages/editedPage';
import type { ApplyEditsRequest } from '@/domain/pages/operations';
import { resolveEdit } from '@/domain/pages/pageSelection';
import { reduceEdits } from '@/domain/pages/reduceEdits';
import { getDictionary } from '@/engine/pdf/objects';
import { getBox, getPageGeometry } from '@/engine/pdf/pageGeometry';
import type { PdfFile } from '@/engine/pdf/PdfFile';
import { loadPdfForRewrite } from '@/engine/pdf/storage';
import type { OperationContext } from '@/engine/runtime/operation';
import { deleteEntries, setEntry } from './content/dictionaries';
import { assertNoDynamicForm } from './dynamicForm';
import { PageSelector } from './PageSelector';

type EditRequest = Omit<ApplyEditsRequest, 'outputUri'>;

/** `file` has the rotations, crops and stamps of `pages`, but still every source page in its source order. */
export interface EditedSource {
  file: PdfFile;
  pages: EditedPage[];
}

const PRINT_BOX_KEYS = ['BleedBox', 'TrimBox', 'ArtBox'];

function setBox(page: PDFDict, key: string, { x, y, width, height }: Rect): void {
  setEntry(page, key, page.context.obj([x, y, x + width, y + height].map((value) => Number(value.toFixed(3)))));
}

function applyGeometry(page: PDFDict, { cropRect, rotation }: EditedPage): void {
  if (!cropRect && rotation === 0) return;
  const geometry = getPageGeometry(page);
  setEntry(page, 'Rotate', PDFNumber.of(normalizeRotation(geometry.rotation + rotation)));
  deleteEntries(page, ['Thumb']);
  if (!cropRect) return;
  const cropBox = transformRect(cropRect, geometry.displayToUserMatrix);
  setBox(page, 'CropBox', cropBox);
  for (const key of PRINT_BOX_KEYS) {
    const box = getBox(page, key);
    if (box) setBox(page, key, intersectRects(box, cropBox) ?? cropBox);
  }
}

export async function loadEditedSource(request: EditRequest, context: OperationContext): Promise<EditedSource> {
  const file = await loadPdfForRewrite(context.host, request);
  const { document } = file;
  if (request.edits.length > 0) {
    assertNoDynamicForm(document);
    // Adobe Reader would draw a static XFA form's fields on the unedited pages. They are also in /Fields.
    deleteEntries(getDictionary(document.catalog, 'AcroForm'), ['XFA']);
  }
  const nodes = document.getPages().map((page) => page.node);
  let pages = createEditedPages(nodes.map((node) => getPageGeometry(node).displaySize));
  for (const edit of request.edits) pages = reduceEdits(pages, [resolveEdit(edit, pages.length)]);
  pages.forEach((page) => applyGeometry(nodes[page.sourceIndex], page));
  if (pages.some((page) => page.stamps.length > 0)) {
    // Imported on demand, because text shaping would slow the start of every other page command.
    const { applyStampEdits } = await import('@/engine/stamp/applyStampEdits');
    await applyStampEdits(file, pages, context);
  }
  return { file, pages };
}

/** Returns the source of `request` with all of its edits applied. */
export async function loadEditedPdf(request: EditRequest, context: OperationContext): Promise<PdfFile> {
  const { file, pages } = await loadEditedSource(request, context);
  const hasSourceOrder = pages.every((page, pageIndex) => page.sourceIndex === pageIndex);
  if (hasSourceOrder && pages.length === file.document.getPageCount()) return file;
  return new PageSelector(file, context.signal).selectPages(pages.map((page) => page.sourceIndex));
}
