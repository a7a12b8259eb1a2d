import type { Edit } from './edits';
import { parsePageIndexes, parsePageOrder } from './pageRanges';

/** Typed page numbers, such as "2,5-". The engine resolves them, so the caller need not open the file to count pages. */
interface PageList {
  pageList: string;
}

type WithPageList<Type> = Type extends Edit ? Omit<Type, 'pageIndexes'> & PageList : never;

export type PageSelection = { pageIndexes: number[] } | PageList;

export type RequestedEdit = Edit | WithPageList<Edit>;

export const ALL_PAGES = '1-';

export function resolvePageSelection(selection: PageSelection, pageCount: number): number[] {
  return 'pageList' in selection ? parsePageIndexes(selection.pageList, pageCount) : selection.pageIndexes;
}

/** The page list of a reorder names every page. */
export function resolveEdit(edit: RequestedEdit, pageCount: number): Edit {
  if (!('pageList' in edit)) return edit;
  const { pageList, ...fields } = edit;
  const parseList = edit.type === 'reorder' ? parsePageOrder : parsePageIndexes;
  return { ...fields, pageIndexes: parseList(pageList, pageCount) };
}
