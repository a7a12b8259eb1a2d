import { clampNumber } from '@/domain/numbers';
import type { Canvas, FillItem, Item } from './Canvas';
import { FOOTNOTE_SEPARATOR_HEIGHT, type FootnoteArea } from './Footnotes';
import { MIN_WIDTH_FRACTION } from './columnWidths';
import {
  ALIGNMENT_FRACTIONS,
  NO_EDGES,
  resolveLength,
  type Block,
  type Box,
  type PageBreak,
  type Paragraph,
  type RotatedParagraph,
  type Side,
  type Table,
} from './model';
import { layOutLines, type Line } from './paragraphLayout';
import { layOutTable, type Column } from './tableLayout';

/** A heading moves to the next page unless it and about three lines fit. */
const KEEP_WITH_NEXT_HEIGHT = 80;
const TYPICAL_LINE_HEIGHT = 16;
const MARKER_GAP = 5;

function insetColumn({ x, width }: Column, left: number, right: number): Column {
  const scale = Math.min(1, (width * (1 - MIN_WIDTH_FRACTION)) / Math.max(left + right, 1));
  return { x: x + left * scale, width: width - (left + right) * scale };
}

function getBorderColumn({ margin = NO_EDGES, width, alignment = 'left' }: Box, column: Column): Column {
  const available = insetColumn(column, margin.left, margin.right);
  if (width === undefined) return available;
  const boxWidth = clampNumber(
    resolveLength(width, column.width),
    available.width * MIN_WIDTH_FRACTION,
    available.width,
  );
  return { x: available.x + (available.width - boxWidth) * ALIGNMENT_FRACTIONS[alignment], width: boxWidth };
}

/** Stacks blocks from the top down. */
export class BlockFlow {
  /** The top of the page that the latest page break started. */
  private pageBreakY = 0;
  private pendingMargin = 0;
  private readonly pendingAnchorNames: string[] = [];
  private readonly pendingMarkers: { line: Line; x: number }[] = [];

  constructor(
    private readonly canvas: Canvas,
    private y: number,
    /** Only the flow of a section's body places footnotes. */
    private readonly footnoteColumn?: Column,
  ) {}

  addBlock(block: Block, column: Column): void {
    switch (block.kind) {
      case 'paragraph':
        return this.addParagraph(block, column);
      case 'rotatedParagraph':
        return this.addRotatedParagraph(block, column);
      case 'box':
        return this.addBox(block, column);
      case 'table':
        return this.addTable(block, column);
      case 'overlay':
        layOutBlocks(block.blocks, this.canvas, { x: column.x + block.x, width: block.width }, this.y + block.y);
        return;
      case 'anchor':
        this.pendingAnchorNames.push(block.name);
        return;
      case 'pageBreak':
        return this.addPageBreak(block);
    }
  }

  /** Returns the bottom of the content, with its last margin. */
  finishFlow(): number {
    const y = Math.max(0, this.y - TYPICAL_LINE_HEIGHT);
    this.addAnchors(y);
    return this.y + this.pendingMargin;
  }

  /** Applies the pending margin, and moves to the next page if `height` does not fit below it. */
  private reserveSpace(height: number): void {
    const top = this.canvas.findSpace(this.y, this.pendingMargin + height);
    const fitsWithMargin = top <= this.y && this.pendingMargin + height <= this.canvas.pageHeight;
    this.y = fitsWithMargin ? top + this.pendingMargin : top;
    this.pendingMargin = 0;
  }

  private addPageBreak({ keepsBlankPage }: PageBreak): void {
    const { canvas } = this;
    if (keepsBlankPage && canvas.isPaginated) {
      const pageBottom = this.pageBreakY + canvas.pageHeight;
      canvas.keepPages(this.pageBreakY, pageBottom);
      this.y = Math.max(this.y, pageBottom);
    }
    this.y = this.pageBreakY = canvas.findPageStart(this.y);
    this.pendingMargin = 0;
  }

  private addAnchors(y: number): void {
    for (const name of this.pendingAnchorNames.splice(0)) {
      this.canvas.items.push({ kind: 'anchor', name, x: 0, y, width: 0, height: 0 });
    }
  }

  private startContent(height: number, baseline?: number): void {
    this.reserveSpace(height);
    this.addAnchors(this.y);
    for (const { line, x } of this.pendingMarkers.splice(0)) {
      this.canvas.addItems(line.items, x, this.y + Math.max(0, (baseline ?? 0) - line.baseline));
    }
  }

  private wrapParagraph(paragraph: Paragraph, width: number): Line[] {
    const { pageHeight, topInset, shaper } = this.canvas;
    return layOutLines(paragraph, { width, height: pageHeight - topInset }, shaper);
  }

  private addParagraph(paragraph: Paragraph, { x, width }: Column): void {
    const lines = this.wrapParagraph(paragraph, width);
    lines.forEach((line, index) => {
      // Neither the first nor the last line of a paragraph is left alone on a page.
      const isKeptWithNext = index === 0 || index === lines.length - 2;
      const pairHeight = line.height + (isKeptWithNext ? (lines[index + 1]?.height ?? 0) : 0);
      const notes = this.layOutFootnotes(line.items);
      const notesHeight = notes.reduce((total, { height }) => total + height + FOOTNOTE_SEPARATOR_HEIGHT, 0);
      this.startContent(notesHeight + (pairHeight < KEEP_WITH_NEXT_HEIGHT ? pairHeight : line.height), line.baseline);
      this.canvas.addItems(line.items, x, this.y);
      this.y += line.height;
      this.addFootnotes(notes);
    });
  }

  private addTable(table: Table, column: Column): void {
    const firstItemIndex = this.canvas.items.length;
    this.startContent(TYPICAL_LINE_HEIGHT);
    const top = this.y;
    this.y = layOutTable(table, this.canvas, column, top, layOutBlocks);
    if (table.keepsBlankPages) this.canvas.keepPages(top, this.y);
    this.addFootnotes(this.layOutFootnotes(this.canvas.items.slice(firstItemIndex)));
  }

  private layOutFootnotes(items: Item[]): FootnoteArea[] {
    return items.flatMap((item) => {
      if (!this.footnoteColumn || item.kind !== 'text' || !item.style.footnote) return [];
      const scratch = this.canvas.createScratch();
      return { items: scratch.items, height: layOutBlocks(item.style.footnote, scratch, this.footnoteColumn, 0) };
    });
  }

  private addFootnotes(notes: FootnoteArea[]): void {
    const { canvas } = this;
    const pageIndex = canvas.getEndPageIndex(this.y);
    for (const note of notes) canvas.footnotes.addNote(note, pageIndex, (pageIndex + 1) * canvas.pageHeight - this.y);
  }

  private addRotatedParagraph(
    { paragraph, rotation, maxLineWidth, alignment }: RotatedParagraph,
    column: Column,
  ): void {
    const lines = this.wrapParagraph(paragraph, maxLineWidth);
    const height = lines.reduce((longest, { width }) => Math.max(longest, width), 0);
    const width = lines.reduce((total, line) => total + line.height, 0);
    const left = column.x + (column.width - width) * ALIGNMENT_FRACTIONS[alignment];
    this.startContent(height);
    let lineTop = 0;
    for (const line of lines) {
      for (const item of line.items.filter((lineItem) => lineItem.kind === 'text')) {
        const x = left + (rotation === 90 ? width - lineTop : lineTop);
        this.canvas.items.push({ ...item, rotation, x, y: this.y + (rotation === 90 ? item.x : height - item.x) });
      }
      lineTop += line.height;
    }
    this.y += height;
  }

  private addMarker({ span, direction }: NonNullable<Box['marker']>, { x, width }: Column): void {
    const style = { lineHeight: 1, direction, alignment: 'left' } as const;
    const [line] = this.wrapParagraph({ kind: 'paragraph', inlines: [span], style }, Number.MAX_SAFE_INTEGER);
    this.pendingMarkers.push({ line, x: direction === 'rtl' ? x + width + MARKER_GAP : x - MARKER_GAP - line.width });
  }

  private addBox(box: Box, column: Column): void {
    const { margin = NO_EDGES, padding = NO_EDGES, borders, backgroundColor } = box;
    const getInset = (side: Side): number => padding[side] + (borders?.[side]?.width ?? 0);
    const isDecorated = backgroundColor !== undefined || borders !== undefined;
    const borderColumn = getBorderColumn(box, column);
    const contentColumn = insetColumn(borderColumn, getInset('left'), getInset('right'));

    this.pendingMargin = Math.max(this.pendingMargin, margin.top);
    if (box.isKeptWithNext) this.reserveSpace(KEEP_WITH_NEXT_HEIGHT);
    else if (isDecorated || getInset('top') > 0) this.reserveSpace(getInset('top') + 2 * TYPICAL_LINE_HEIGHT);
    const rect = { ...borderColumn, y: this.y, height: 0 };
    // Added before the content, so that the backgrounds of nested boxes are painted over it.
    const background: FillItem | null = backgroundColor
      ? { kind: 'background', color: backgroundColor, ...rect }
      : null;
    if (background) this.canvas.items.push(background);

    this.y += getInset('top');
    if (box.marker) this.addMarker(box.marker, contentColumn);
    for (const block of box.blocks) this.addBlock(block, contentColumn);
    if (box.marker && this.pendingMarkers.length > 0) {
      this.startContent(TYPICAL_LINE_HEIGHT);
      this.y += TYPICAL_LINE_HEIGHT;
    }
    if (getInset('bottom') > 0) this.addBottomInset(getInset('bottom'));

    rect.height = this.y - rect.y;
    if (background) background.height = rect.height;
    this.canvas.addBorders(rect, borders);
    this.pendingMargin = Math.max(this.pendingMargin, margin.bottom);
  }

  /** Padding stops at the end of the page, so that it never starts a page of its own. */
  private addBottomInset(inset: number): void {
    const { canvas } = this;
    const pageEnd = canvas.isPaginated ? (canvas.getEndPageIndex(this.y) + 1) * canvas.pageHeight - 1 : Infinity;
    this.y = Math.max(this.y, Math.min(this.y + this.pendingMargin + inset, pageEnd));
    this.pendingMargin = 0;
  }
}

/** Adds the items of `blocks` to `canvas`, starting at `top`, and returns their bottom. */
export function layOutBlocks(blocks: Block[], canvas: Canvas, column: Column, top: number): number {
  const flow = new BlockFlow(canvas, top);
  for (const block of blocks) flow.addBlock(block, column);
  return flow.finishFlow();
}
