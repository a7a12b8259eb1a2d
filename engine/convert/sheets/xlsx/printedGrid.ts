import { HEADER_SEARCH_ROW_COUNT, findHeaderRowIndex } from '@/engine/convert/sheets/headerRow';
import { isWithin, type CellRange, type IndexRange } from './cellRange';
import type { Sheet } from './readWorkbook';

/** The rows and columns of a print area that appear in the PDF, by their indexes in the sheet. */
export interface PrintedGrid {
  rowIndexes: number[];
  columnIndexes: number[];
}

/** A longer run of unused rows or columns is shortened, so that one stray cell cannot add thousands of empty pages. */
const MAX_UNUSED_ROW_RUN = 20;
const MAX_UNUSED_COLUMN_RUN = 12;
/** Empty cells with borders are printed this far past the last value, which keeps the blanks of a form. */
const MAX_BORDERED_ROW_RUN = 100;
const MAX_BORDERED_COLUMN_RUN = 30;
/** More blank rows than this suggest several tables, each with its own header. */
const MAX_BLANK_ROW_FRACTION = 0.02;

function listIndexes(usedIndexes: Set<number>, maxUnusedRun: number): number[] {
  const sorted = [...usedIndexes].sort((first, second) => first - second);
  return sorted.flatMap((index, position) => {
    const length = Math.min(maxUnusedRun + 1, (sorted[position + 1] ?? index + 1) - index);
    return length === 1 ? index : Array.from({ length }, (_, offset) => index + offset);
  });
}

function findMaximum(indexes: Set<number>): number {
  return [...indexes].reduce((maximum, index) => Math.max(maximum, index), 0);
}

export function getPrintedGrid(sheet: Sheet, area: CellRange): PrintedGrid {
  const [usedRows, usedColumns] = [new Set<number>(), new Set<number>()];
  const markUsed = (rowIndex: number, columnIndex: number): void => {
    if (!isWithin(rowIndex, area.rows) || !isWithin(columnIndex, area.columns)) return;
    usedRows.add(rowIndex);
    usedColumns.add(columnIndex);
  };
  for (const [rowIndex, { cells }] of sheet.rows) {
    cells.forEach((cell, columnIndex) => cell?.spans.length && markUsed(rowIndex, columnIndex));
  }
  for (const { rows, columns } of sheet.merges) {
    if (sheet.rows.get(rows.first)?.cells[columns.first]?.spans.length) markUsed(rows.last, columns.last);
  }
  for (const { rowIndex, columnIndex } of sheet.drawings.flatMap(({ start, end }) => [start, end]))
    markUsed(rowIndex, columnIndex);

  const [rowLimit, columnLimit] = [
    findMaximum(usedRows) + MAX_BORDERED_ROW_RUN,
    findMaximum(usedColumns) + MAX_BORDERED_COLUMN_RUN,
  ];
  for (const [rowIndex, { cells }] of sheet.rows) {
    if (rowIndex > rowLimit) continue;
    cells.forEach(
      (cell, columnIndex) =>
        cell?.format.style.borders && columnIndex <= columnLimit && markUsed(rowIndex, columnIndex),
    );
  }
  return {
    rowIndexes: listIndexes(usedRows, MAX_UNUSED_ROW_RUN).filter((index) => sheet.rows.get(index)?.height !== 0),
    columnIndexes: listIndexes(usedColumns, MAX_UNUSED_COLUMN_RUN).filter((index) => sheet.columnWidths[index] > 0),
  };
}

/** Returns the print titles, or else the frozen rows, or else the header of a sheet that is one unbroken list. */
export function findRepeatedRows(sheet: Sheet, { rowIndexes, columnIndexes }: PrintedGrid): IndexRange | undefined {
  if (sheet.titleRows) return sheet.titleRows;
  if (sheet.frozenRowCount > 0) return { first: 0, last: sheet.frozenRowCount - 1 };
  const getTexts = (rowIndex: number): string[] =>
    columnIndexes.map((columnIndex) => sheet.rows.get(rowIndex)?.cells[columnIndex]?.spans[0]?.text ?? '');
  const position = findHeaderRowIndex(rowIndexes.slice(0, HEADER_SEARCH_ROW_COUNT).map(getTexts));
  const blankRowCount = rowIndexes.slice(position).filter((rowIndex) => !getTexts(rowIndex).some(Boolean)).length;
  const isList = position >= 0 && blankRowCount <= rowIndexes.length * MAX_BLANK_ROW_FRACTION;
  return isList ? { first: rowIndexes[position], last: rowIndexes[position] } : undefined;
}
