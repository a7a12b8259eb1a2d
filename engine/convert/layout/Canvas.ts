import type { PDFRef } from 'pdf-lib';
import type { Rect } from '@/domain/geometry';
import { assertPageCount } from '@/domain/limits';
import type { TextDirection } from '@/engine/fonts/shapeLine';
import { Footnotes } from './Footnotes';
import { SIDES, type Borders, type Color, type SpanStyle } from './model';
import type { TextShaper } from './TextShaper';

export interface TextItem extends Rect {
  kind: 'text';
  text: string;
  style: SpanStyle;
  /** From `y`. */
  baseline: number;
  direction: TextDirection;
  /** Multiplies the font size. */
  scale: number;
  /** Clockwise about (`x`, `y`). */
  rotation: 0 | 90 | 270;
}

export interface FillItem extends Rect {
  kind: 'background' | 'border';
  color: Color;
}

export interface ImageItem extends Rect {
  kind: 'image';
  ref: PDFRef;
  link?: string;
}

export interface AnchorItem extends Rect {
  kind: 'anchor';
  name: string;
}

export type Item = TextItem | FillItem | ImageItem | AnchorItem;

/** Absorbs rounding at page boundaries. */
const EPSILON = 0.01;

/** The content areas of a section's pages, stacked without gaps: page N covers y from N to N + 1 times `pageHeight`. */
export class Canvas {
  readonly items: Item[] = [];
  /** The pages that are part of the output even without text or images. */
  readonly keptPageIndexes = new Set<number>();
  /** The space at the top of each page that is reserved for repeated table headers. */
  topInset = 0;

  constructor(
    readonly shaper: TextShaper,
    readonly pageHeight: number,
    readonly isPaginated = true,
    readonly footnotes = new Footnotes(pageHeight),
  ) {}

  /** Returns an empty canvas without page boundaries, on which content is measured before it is positioned. */
  createScratch(): Canvas {
    return new Canvas(this.shaper, this.pageHeight - this.topInset, false);
  }

  getPageIndex(y: number): number {
    return Math.max(0, Math.floor((y + EPSILON) / this.pageHeight));
  }

  /** Returns the index of the page on which content that ends at `bottom` ends. */
  getEndPageIndex(bottom: number): number {
    return this.getPageIndex(bottom - 2 * EPSILON);
  }

  /** Returns the top of the next page, or `y` if it is at the top of a page. */
  findPageStart(y: number): number {
    return this.findSpace(y, Infinity);
  }

  /** Returns the first position from `y` at which content of `height` does not cross a page boundary. */
  findSpace(y: number, height: number): number {
    if (!this.isPaginated) return y;
    const pageIndex = this.getPageIndex(y);
    assertPageCount(pageIndex + 1);
    const contentTop = pageIndex * this.pageHeight + this.topInset;
    const top = y <= contentTop + EPSILON ? contentTop : y;
    const footnoteFraction = this.footnotes.getPageFraction(pageIndex);
    if (top === contentTop && footnoteFraction === 0) return top;
    const contentBottom = (pageIndex + 1 - footnoteFraction) * this.pageHeight;
    return top + height <= contentBottom + EPSILON ? top : this.findSpace(contentTop + this.pageHeight, height);
  }

  /** Keeps each page that the range from `top` to `bottom` touches. */
  keepPages(top: number, bottom: number): void {
    for (let pageIndex = this.getPageIndex(top); pageIndex <= this.getEndPageIndex(bottom); pageIndex++) {
      assertPageCount(pageIndex + 1);
      this.keptPageIndexes.add(pageIndex);
    }
  }

  /** Takes over `items`, and moves them by the offset. */
  addItems(items: Item[], offsetX: number, offsetY: number): void {
    for (const item of items) {
      item.x += offsetX;
      item.y += offsetY;
      this.items.push(item);
    }
  }

  /** Takes over `items`, and scales them about the origin. */
  addScaledItems(items: Item[], scale: number): void {
    for (const item of items) {
      item.x *= scale;
      item.y *= scale;
      item.width *= scale;
      item.height *= scale;
      if (item.kind === 'text') {
        item.baseline *= scale;
        item.scale *= scale;
      }
      this.items.push(item);
    }
  }

  /** Each border is centred on its edge, so that the borders of adjoining cells coincide. */
  addBorders({ x, y, width, height }: Rect, borders: Borders = {}): void {
    for (const side of SIDES) {
      const border = borders[side];
      if (!border) continue;
      const isHorizontal = side === 'top' || side === 'bottom';
      this.items.push({
        kind: 'border',
        color: border.color,
        x: (side === 'right' ? x + width : x) - border.width / 2,
        y: (side === 'bottom' ? y + height : y) - (isHorizontal ? border.width / 2 : 0),
        width: border.width + (isHorizontal ? width : 0),
        height: isHorizontal ? border.width : height,
      });
    }
  }

  /** Returns the items of each page, positioned from the top of that page. */
  splitIntoPages(): Item[][] {
    const pages: Item[][] = [];
    const addToPage = (item: Item, pageIndex: number): void => {
      item.y -= pageIndex * this.pageHeight;
      (pages[pageIndex] ??= []).push(item);
    };
    for (const item of this.items) {
      const [firstIndex, lastIndex] = [this.getPageIndex(item.y), this.getEndPageIndex(item.y + item.height)];
      assertPageCount(lastIndex + 1);
      if (firstIndex >= lastIndex || !('color' in item)) {
        addToPage(item, firstIndex);
      } else if (item.kind === 'border' && item.width > item.height) {
        addToPage(item, this.getPageIndex(item.y + item.height / 2));
      } else {
        for (let pageIndex = firstIndex; pageIndex <= lastIndex; pageIndex++) {
          const y = Math.max(item.y, pageIndex * this.pageHeight);
          const bottom = Math.min(item.y + item.height, (pageIndex + 1) * this.pageHeight);
          addToPage({ ...item, y, height: bottom - y }, pageIndex);
        }
      }
    }
    for (const [pageIndex, { items, height }] of this.footnotes.areas) {
      for (const item of items) (pages[pageIndex] ??= []).push({ ...item, y: this.pageHeight - height + item.y });
    }
    for (const pageIndex of this.keptPageIndexes) pages[pageIndex] ??= [];
    return Array.from(pages, (items) => items ?? []);
  }
}
