import { SlimleafError } from '@/domain/errors';
import { intersectRects, invertMatrix, normalizeRotation, transformRect } from '@/domain/geometry';
import { fromFractions, getDisplaySize, getSourceToDisplayMatrix, type EditedPage } from './editedPage';
import type { CropEdit, Edit, ReorderEdit } from './edits';
import { assertPageIndex } from './pageRanges';

/** The smallest page that ISO 32000-1, annex C, allows. */
const MIN_PAGE_POINTS = 3;

function omitPages(pages: EditedPage[], pageIndexes: number[]): EditedPage[] {
  const omittedIndexes = new Set(pageIndexes);
  return pages.filter((_, pageIndex) => !omittedIndexes.has(pageIndex));
}

function updatePages(
  pages: EditedPage[],
  pageIndexes: number[],
  updatePage: (page: EditedPage, pageIndex: number) => EditedPage,
): EditedPage[] {
  const updatedIndexes = new Set(pageIndexes);
  return pages.map((page, pageIndex) => (updatedIndexes.has(pageIndex) ? updatePage(page, pageIndex) : page));
}

function reorderPages(pages: EditedPage[], { pageIndexes, payload: { targetIndex } }: ReorderEdit): EditedPage[] {
  const otherPages = omitPages(pages, pageIndexes);
  assertPageIndex(targetIndex, otherPages.length + 1);
  const movedPages = [...new Set(pageIndexes)].map((pageIndex) => pages[pageIndex]);
  return [...otherPages.slice(0, targetIndex), ...movedPages, ...otherPages.slice(targetIndex)];
}

function deletePages(pages: EditedPage[], pageIndexes: number[]): EditedPage[] {
  const remainingPages = omitPages(pages, pageIndexes);
  if (remainingPages.length === 0) {
    throw new SlimleafError('noPagesLeft', `cannot delete all ${pages.length} pages: a PDF needs at least one`);
  }
  return remainingPages;
}

function cropPage(page: EditedPage, pageIndex: number, { rect, unit }: CropEdit['payload']): EditedPage {
  const uncroppedPage = { ...page, cropRect: null };
  const { width, height } = getDisplaySize(uncroppedPage);
  const rectInPoints = unit === 'point' ? rect : fromFractions(rect, { width, height });
  const visibleRect = intersectRects(rectInPoints, { x: 0, y: 0, width, height });
  if (visibleRect?.width === width && visibleRect.height === height) return uncroppedPage;
  if (!visibleRect || Math.min(visibleRect.width, visibleRect.height) < MIN_PAGE_POINTS) {
    const message = `the crop leaves under ${MIN_PAGE_POINTS} points of page ${pageIndex + 1}, which is ${width} x ${height}`;
    throw new SlimleafError('emptyCrop', message, { page: pageIndex + 1 });
  }
  return { ...page, cropRect: transformRect(visibleRect, invertMatrix(getSourceToDisplayMatrix(uncroppedPage))) };
}

function reduceEdit(pages: EditedPage[], edit: Edit): EditedPage[] {
  edit.pageIndexes.forEach((pageIndex) => assertPageIndex(pageIndex, pages.length));
  switch (edit.type) {
    case 'reorder':
      return reorderPages(pages, edit);
    case 'delete':
      return deletePages(pages, edit.pageIndexes);
    case 'rotate':
      return updatePages(pages, edit.pageIndexes, (page) => ({
        ...page,
        rotation: normalizeRotation(page.rotation + edit.payload.degrees),
      }));
    case 'crop':
      return updatePages(pages, edit.pageIndexes, (page, pageIndex) => cropPage(page, pageIndex, edit.payload));
    default:
      return updatePages(pages, edit.pageIndexes, (page) => ({ ...page, stamps: [...page.stamps, edit] }));
  }
}

/**
 * Returns the pages after `edits`. The editor displays this list and the engine saves it, so the two agree.
 * A page that no edit changes keeps its object identity.
 */
export function reduceEdits(pages: EditedPage[], edits: readonly Edit[]): EditedPage[] {
  return edits.reduce(reduceEdit, pages);
}
