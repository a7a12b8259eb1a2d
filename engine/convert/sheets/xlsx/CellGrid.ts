import { sumWidths } from '@/engine/convert/layout/words';
import type { IndexRange } from './cellRange';
import type { Cell } from './cellValues';
import type { Sheet } from './readWorkbook';

export interface GridColumn {
  /** In the sheet. */
  index: number;
  width: number;
}

/** A cell at its position among the printed rows and columns. */
export interface GridCell extends Cell {
  columnPosition: number;
  columnSpan: number;
  rowSpan: number;
}

/** Returns the first position in the ascending `indexes` whose value is at least `index`. */
export function findPosition(indexes: number[], index: number): number {
  let [low, high] = [0, indexes.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (indexes[middle] < index) low = middle + 1;
    else high = middle;
  }
  return low;
}

function findSpan(indexes: number[], { first, last }: IndexRange): { start: number; length: number } {
  const start = findPosition(indexes, first);
  return { start, length: findPosition(indexes, last + 1) - start };
}

/** Some rows and columns of a sheet, with its merged cells clipped to them. */
export class CellGrid {
  /** By row position and column position. Null marks the positions that a merged cell covers after its first. */
  private readonly mergedCells: (GridCell | null)[][] = [];
  readonly columnIndexes: number[];

  constructor(
    readonly sheet: Sheet,
    readonly rowIndexes: number[],
    readonly columns: GridColumn[],
  ) {
    this.columnIndexes = columns.map(({ index }) => index);
    for (const merge of sheet.merges) this.addMergedCell(merge.rows, merge.columns);
  }

  listCells(rowPosition: number): GridCell[] {
    const sheetCells = this.sheet.rows.get(this.rowIndexes[rowPosition])?.cells ?? [];
    const cells: GridCell[] = [];
    this.columnIndexes.forEach((columnIndex, columnPosition) => {
      const mergedCell = this.mergedCells[rowPosition]?.[columnPosition];
      const [cell, previous] = [sheetCells[columnIndex], cells.at(-1)];
      if (mergedCell) cells.push(mergedCell);
      if (mergedCell !== undefined || !cell) return;
      const { spans, format, isNumber } = cell;
      if (format.isCenteredAcross && spans.length === 0 && previous?.format.isCenteredAcross) {
        previous.columnSpan = columnPosition + 1 - previous.columnPosition;
      } else {
        cells.push({ spans, format, isNumber, columnPosition, columnSpan: 1, rowSpan: 1 });
      }
    });
    return cells;
  }

  measureColumns(startPosition: number, endPosition: number): number {
    return sumWidths(this.columns.slice(startPosition, endPosition));
  }

  getRowHeight(rowIndex: number): number {
    return this.sheet.rows.get(rowIndex)?.height ?? this.sheet.defaultRowHeight;
  }

  private addMergedCell(rowRange: IndexRange, columnRange: IndexRange): void {
    const [rows, columns] = [findSpan(this.rowIndexes, rowRange), findSpan(this.columnIndexes, columnRange)];
    const cell = this.sheet.rows.get(rowRange.first)?.cells[columnRange.first];
    if (!cell || rows.length <= 0 || columns.length <= 0) return;
    for (let rowPosition = rows.start; rowPosition < rows.start + rows.length; rowPosition++) {
      const row = (this.mergedCells[rowPosition] ??= []);
      for (let offset = 0; offset < columns.length; offset++) row[columns.start + offset] = null;
    }
    // The right and bottom borders are stored with the last cell of the range.
    const { style } = cell.format;
    const lastBorders = this.sheet.rows.get(rowRange.last)?.cells[columnRange.last]?.format.style.borders;
    const borders = {
      ...style.borders,
      right: lastBorders?.right ?? style.borders?.right,
      bottom: lastBorders?.bottom ?? style.borders?.bottom,
    };
    this.mergedCells[rows.start][columns.start] = {
      ...cell,
      format: { ...cell.format, style: { ...style, borders }, isCenteredAcross: false },
      columnPosition: columns.start,
      columnSpan: columns.length,
      rowSpan: rows.length,
    };
  }
}
