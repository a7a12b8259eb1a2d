import type { EditedPage } from '@/domain/pages/editedPage';
import type { Edit } from '@/domain/pages/edits';
import { formatPageNumber, type PageNumberStyle } from './pageNumbers';
import type { Watermark } from './watermark';

/** What is drawn over one page's content. */
export type PageStamp =
  { type: 'watermark'; watermark: Watermark } | { type: 'number'; style: PageNumberStyle; text: string };

/** Returns the pending watermarks of `page`, then its number. The preview and the saved file both draw this list. */
export function listPageStamps(page: EditedPage, pageIndex: number, pageCount: number): PageStamp[] {
  const stamps = page.stamps
    .filter((edit) => edit.type === 'watermark')
    .map((edit): PageStamp => ({ type: 'watermark', watermark: edit.payload }));
  const style = findNumberStyle(page.stamps);
  if (!style || (style.skipsFirstPage && pageIndex === 0)) return stamps;
  return [...stamps, { type: 'number', style, text: formatPageNumber(style, pageIndex, pageCount) }];
}

export function findNumberStyle(edits: Edit[]): PageNumberStyle | undefined {
  return edits.filter((edit) => edit.type === 'number').at(-1)?.payload;
}
