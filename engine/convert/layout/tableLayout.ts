import { Canvas, type Item } from './Canvas';
import { computeColumnWidths, sumNumbers } from './columnWidths';
import { ALIGNMENT_FRACTIONS, type Block, type Table, type TableCell, type TableRow } from './model';

/** A horizontal extent. */
export interface Column {
  x: number;
  width: number;
}

type LayOutBlocks = (blocks: Block[], canvas: Canvas, column: Column, top: number) => number;

interface CellLayout {
  cell: TableCell;
  items: Item[];
  top: number;
  contentBottom: number;
  lastRowIndex: number;
}

/** As fractions of the page height. Taller rows are split between pages, and a taller header is not repeated. */
const MAX_UNSPLIT_FRACTION = 0.5;
const MAX_HEADER_FRACTION = 0.3;
const MIN_CONTENT_WIDTH = 1;

/** Yields runs of rows that belong together, because cells span them. */
function* groupRows(rows: Iterable<TableRow>): Generator<TableRow[]> {
  let group: TableRow[] = [];
  let groupLength = 0;
  for (const row of rows) {
    const rowSpan = row.cells.reduce((longest, cell) => Math.max(longest, cell.rowSpan), 1);
    groupLength = Math.max(groupLength, group.length + rowSpan);
    if (group.push(row) < groupLength) continue;
    yield group;
    group = [];
    groupLength = 0;
  }
  if (group.length > 0) yield group;
}

class TableLayout {
  constructor(
    /** The left edge of each column, then the right edge of the last. */
    private readonly columnEdges: number[],
    private readonly layOutBlocks: LayOutBlocks,
  ) {}

  /** Returns the bottom of the table. */
  addRows(rows: Iterable<TableRow>, canvas: Canvas, top: number): number {
    const outerInset = canvas.topInset;
    const headerRows: TableRow[] = [];
    let y = top;
    for (const group of groupRows(rows)) {
      const firstNewPageIndex = canvas.getEndPageIndex(y) + 1;
      const firstItemIndex = canvas.items.length;
      y = this.addGroup(group, canvas, group[0].hasPageBreakBefore ? canvas.findPageStart(y) : y);
      if (canvas.topInset > outerInset && firstNewPageIndex <= canvas.getEndPageIndex(y)) {
        // The header goes before the group's text, to be first in reading order, and over its backgrounds.
        const groupItems = canvas.items.splice(firstItemIndex);
        canvas.addItems(
          groupItems.filter(({ kind }) => kind !== 'text'),
          0,
          0,
        );
        for (let pageIndex = firstNewPageIndex; pageIndex <= canvas.getEndPageIndex(y); pageIndex++) {
          canvas.addItems(this.measureGroup(headerRows, canvas).items, 0, pageIndex * canvas.pageHeight + outerInset);
        }
        canvas.addItems(
          groupItems.filter(({ kind }) => kind === 'text'),
          0,
          0,
        );
      }
      if (canvas.isPaginated && group.some(({ isHeader }) => isHeader)) {
        const topInset = canvas.topInset + this.measureGroup(group, canvas).height;
        if (topInset > canvas.pageHeight * MAX_HEADER_FRACTION) continue;
        headerRows.push(...group);
        canvas.topInset = topInset;
      }
    }
    return y;
  }

  private measureGroup(group: TableRow[], canvas: Canvas): { items: Item[]; height: number } {
    const scratch = canvas.createScratch();
    return { items: scratch.items, height: this.layOutGroup(group, scratch, 0) };
  }

  private addGroup(group: TableRow[], canvas: Canvas, y: number): number {
    const { items, height } = this.measureGroup(group, canvas);
    const maxUnsplitHeight =
      group.length > 1 ? canvas.pageHeight - canvas.topInset : canvas.pageHeight * MAX_UNSPLIT_FRACTION;
    if (canvas.isPaginated && height > maxUnsplitHeight) return this.layOutGroup(group, canvas, canvas.findSpace(y, 0));
    // A header is not left at the bottom of a page without room for a row below it.
    const top = canvas.findSpace(y, group[0].isHeader ? 2 * height : height);
    canvas.addItems(items, 0, top);
    return top + height;
  }

  private getCellColumn({ columnIndex, columnSpan }: TableCell): Column {
    const x = this.columnEdges[columnIndex];
    return { x, width: this.columnEdges[columnIndex + columnSpan] - x };
  }

  private layOutCell(cell: TableCell, canvas: Canvas, top: number, lastRowIndex: number): CellLayout {
    const { padding } = cell.style;
    const { x, width } = this.getCellColumn(cell);
    const column = { x: x + padding.left, width: Math.max(MIN_CONTENT_WIDTH, width - padding.left - padding.right) };
    const firstItemIndex = canvas.items.length;
    const contentBottom = this.layOutBlocks(cell.blocks, canvas, column, top + padding.top) + padding.bottom;
    return { cell, items: canvas.items.splice(firstItemIndex), top, contentBottom, lastRowIndex };
  }

  /** Returns the bottom of the group. */
  private layOutGroup(group: TableRow[], canvas: Canvas, groupTop: number): number {
    const rowBottoms = group.map(() => groupTop);
    const layouts = group.flatMap(({ cells, minHeight = 0 }, rowIndex) => {
      const top = rowBottoms[rowIndex - 1] ?? groupTop;
      rowBottoms[rowIndex] = Math.max(rowBottoms[rowIndex], top + minHeight);
      return cells.map((cell) => {
        const layout = this.layOutCell(cell, canvas, top, Math.min(rowIndex + cell.rowSpan, group.length) - 1);
        rowBottoms[layout.lastRowIndex] = Math.max(rowBottoms[layout.lastRowIndex], layout.contentBottom);
        return layout;
      });
    });
    for (const layout of layouts) this.addCell(layout, canvas, rowBottoms[layout.lastRowIndex]);
    return rowBottoms[group.length - 1];
  }

  private addCell({ cell, items, top, contentBottom }: CellLayout, canvas: Canvas, bottom: number): void {
    const { backgroundColor, borders, verticalAlignment } = cell.style;
    const { x, width } = this.getCellColumn(cell);
    const height = bottom - top;
    if (backgroundColor) canvas.items.push({ kind: 'background', color: backgroundColor, x, y: top, width, height });
    canvas.addBorders({ x, y: top, width, height }, borders);
    // Content that was laid out across pages cannot move.
    const freeHeight = canvas.isPaginated ? 0 : bottom - contentBottom;
    canvas.addItems(items, 0, freeHeight * ALIGNMENT_FRACTIONS[verticalAlignment]);
  }
}

/** Adds the items of `table` to `canvas`, starting at `top`, and returns its bottom. */
export function layOutTable(
  table: Table,
  canvas: Canvas,
  column: Column,
  top: number,
  layOutBlocks: LayOutBlocks,
): number {
  const widths = table.columnWidths ?? computeColumnWidths(table, column.width, canvas.shaper);
  const tableWidth = sumNumbers(widths);
  const scale = Math.min(table.maxScale ?? 1, column.width / tableWidth);
  const left = column.x + (column.width - tableWidth * scale) * ALIGNMENT_FRACTIONS[table.alignment ?? 'left'];
  const columnEdges = [left / scale];
  widths.forEach((width, index) => columnEdges.push(columnEdges[index] + width));

  const unscaled = new Canvas(canvas.shaper, canvas.pageHeight / scale, canvas.isPaginated, canvas.footnotes);
  unscaled.topInset = canvas.topInset / scale;
  const bottom = new TableLayout(columnEdges, layOutBlocks).addRows(table.rows, unscaled, top / scale);
  canvas.addScaledItems(unscaled.items, scale);
  return bottom * scale;
}
