import { fitSize } from '@/domain/geometry';
import { sumNumbers } from '@/engine/convert/layout/columnWidths';
import {
  NO_EDGES,
  createTextSpan,
  type Block,
  type CellStyle,
  type Inline,
  type Paragraph,
  type Table,
  type TableCell,
  type TableRow,
} from '@/engine/convert/layout/model';
import { RULED_ROW, createRowDecoration } from '@/engine/convert/sheets/rowDecoration';
import { findPosition, type CellGrid, type GridCell } from './CellGrid';
import { isWithin, type IndexRange } from './cellRange';
import { MARGIN_FONT } from './printSettings';
import type { Drawing } from './readDrawings';
import { getOverflow, listOccupiedCells, type Overflow } from './textOverflow';

const LINE_HEIGHT = 1.15;
const MIN_ROTATED_LINE_WIDTH = 80;
const MIN_TEXT_BOX_WIDTH = 60;
const DRAWING_CELL: CellStyle = { padding: NO_EDGES, verticalAlignment: 'top' };

function createBlocks({ spans, format, isNumber }: GridCell, rowHeight: number): Block[] {
  if (spans.length === 0) return [];
  const { rotation, alignment = isNumber ? 'right' : undefined } = format;
  const style = { lineHeight: LINE_HEIGHT, alignment: rotation === 0 ? alignment : 'left' } as const;
  const paragraph: Paragraph = { kind: 'paragraph', inlines: spans, style };
  if (rotation === 0) return [paragraph];
  const maxLineWidth = Math.max(rowHeight, MIN_ROTATED_LINE_WIDTH);
  return [
    {
      kind: 'rotatedParagraph',
      paragraph,
      rotation,
      maxLineWidth,
      alignment: alignment === 'left' || alignment === 'right' ? alignment : 'center',
    },
  ];
}

function createTableCell(cell: GridCell, overflow: Overflow | undefined, rowHeight: number): TableCell {
  const { columnPosition: columnIndex, columnSpan, rowSpan } = cell;
  let { style } = cell.format;
  if (overflow && overflow.left + overflow.right > 0) {
    const { padding } = style;
    style = {
      ...style,
      padding: { ...padding, left: padding.left - overflow.left, right: padding.right - overflow.right },
    };
  }
  return { blocks: createBlocks(cell, rowHeight), style, columnIndex, columnSpan, rowSpan };
}

/** Returns an empty cell with the drawing over it, which spans the drawing's rows to keep them on one page. */
function createDrawingCell(grid: CellGrid, { start, end, content }: Drawing): TableCell {
  const [firstRow, lastRow] = [start, end].map(({ rowIndex }) => findPosition(grid.rowIndexes, rowIndex));
  const [firstColumn, lastColumn] = [start, end].map(({ columnIndex }) =>
    findPosition(grid.columnIndexes, columnIndex),
  );
  const rowHeights = grid.rowIndexes.slice(firstRow, lastRow).map((rowIndex) => grid.getRowHeight(rowIndex));
  const bounds = {
    width: Math.max(1, grid.measureColumns(firstColumn, lastColumn) + end.x - start.x),
    height: Math.max(1, sumNumbers(rowHeights) + end.y - start.y),
  };
  const inline: Inline =
    typeof content === 'string'
      ? createTextSpan(content, MARGIN_FONT)
      : { kind: 'image', ref: content.ref, ...fitSize(content, bounds) };
  const blocks: Block[] = [{ kind: 'paragraph', inlines: [inline], style: { lineHeight: LINE_HEIGHT } }];
  const overlay: Block = {
    kind: 'overlay',
    x: start.x,
    y: start.y,
    width: Math.max(bounds.width, MIN_TEXT_BOX_WIDTH),
    blocks,
  };
  return {
    blocks: [overlay],
    style: DRAWING_CELL,
    columnIndex: firstColumn,
    columnSpan: 1,
    rowSpan: Math.max(1, lastRow - firstRow + 1),
  };
}

/** Bare data is hard to follow across a page, so it gets a light rule under each row. */
function needsRules({ sheet }: CellGrid): boolean {
  if (!sheet.showsGridLines || sheet.merges.some(({ rows }) => rows.last > rows.first)) return false;
  return ![...sheet.rows.values()].some(({ cells }) => cells.some((cell) => cell?.format.style.borders));
}

export function createSheetTable(grid: CellGrid, repeatedRows: IndexRange | undefined): Table {
  const { sheet, rowIndexes, columnIndexes, columns } = grid;
  const drawings = sheet.drawings.filter(({ start }) => columnIndexes.includes(start.columnIndex));
  const ruleCells = needsRules(grid) ? [createRowDecoration(RULED_ROW, columns.length)] : [];

  function* createRows(): Generator<TableRow> {
    for (const [rowPosition, rowIndex] of rowIndexes.entries()) {
      const minHeight = grid.getRowHeight(rowIndex);
      const gridCells = grid.listCells(rowPosition);
      const occupiedCells = listOccupiedCells(gridCells);
      const overflows = new Map(occupiedCells.map((cell, index) => [cell, getOverflow(grid, occupiedCells, index)]));
      yield {
        cells: [
          ...gridCells.map((cell) => createTableCell(cell, overflows.get(cell), minHeight)),
          ...drawings
            .filter(({ start }) => start.rowIndex === rowIndex)
            .map((drawing) => createDrawingCell(grid, drawing)),
          ...(occupiedCells.length > 0 ? ruleCells : []),
        ],
        minHeight,
        isHeader: repeatedRows && isWithin(rowIndex, repeatedRows),
        hasPageBreakBefore: sheet.print.pageBreakRowIndexes.has(rowIndex),
      };
    }
  }
  return {
    kind: 'table',
    rows: { [Symbol.iterator]: createRows },
    columnWidths: columns.map(({ width }) => width),
    maxScale: sheet.print.scale,
  };
}
