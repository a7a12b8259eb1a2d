import type { Item } from './Canvas';
import { BLACK } from './model';

/** Its items are positioned from its own top. */
export interface FootnoteArea {
  items: Item[];
  height: number;
}

export const FOOTNOTE_SEPARATOR_HEIGHT = 12;
const SEPARATOR_RECT = { x: 0, y: FOOTNOTE_SEPARATOR_HEIGHT / 2, width: 144, height: 0.5 };

/** The footnotes at the bottom of a section's pages. */
export class Footnotes {
  /** By page index. */
  readonly areas = new Map<number, FootnoteArea>();

  constructor(private readonly pageHeight: number) {}

  /** Returns the share of the page's height that its footnotes take. */
  getPageFraction(pageIndex: number): number {
    return (this.areas.get(pageIndex)?.height ?? 0) / this.pageHeight;
  }

  /** `freeHeight` is the space below the page's text. A note that does not fit there goes to a later page. */
  addNote(note: FootnoteArea, pageIndex: number, freeHeight: number): void {
    const separator: Item = { kind: 'border', color: BLACK, ...SEPARATOR_RECT };
    const area = this.areas.get(pageIndex) ?? { items: [separator], height: FOOTNOTE_SEPARATOR_HEIGHT };
    const isPageEmpty = freeHeight >= this.pageHeight && !this.areas.has(pageIndex);
    if (area.height + note.height > freeHeight && !isPageEmpty)
      return this.addNote(note, pageIndex + 1, this.pageHeight);
    for (const item of note.items) area.items.push({ ...item, y: area.height + item.y });
    area.height += note.height;
    this.areas.set(pageIndex, area);
  }
}
