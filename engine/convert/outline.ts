import { PDFName, type PDFArray, type PDFDocument } from 'pdf-lib';
import { writeOutline, type OutlineItem } from '@/engine/pages/content/outline';
import { createTextString } from '@/engine/pdf/syntax/strings';

export interface Bookmark {
  title: string;
  /** A bookmark is nested under the nearest one before it that has a lower level. */
  level: number;
  destination: PDFArray;
}

export function writeBookmarks({ context, catalog }: PDFDocument, bookmarks: Bookmark[]): void {
  const items: OutlineItem[] = [];
  const ancestors = [{ level: -Infinity, children: items }];
  for (const { title, level, destination } of bookmarks) {
    while (ancestors[0].level >= level) ancestors.shift();
    const children: OutlineItem[] = [];
    const dictionary = context.obj({ Title: createTextString(title), Dest: destination });
    ancestors[0].children.push({ dictionary, isOpen: false, children });
    ancestors.unshift({ level, children });
  }
  const outlineRef = writeOutline(context, items);
  if (outlineRef) catalog.set(PDFName.of('Outlines'), outlineRef);
}
